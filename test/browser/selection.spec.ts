import { expect, type Page, test } from "@playwright/test";

import {
  expectNotesText,
  getNotesField,
  getNotesKeyboard,
  openDevPage,
  pressControl,
  setNotesText,
} from "./support/devPage";
import { tapKeys } from "./support/keyboard";

const TEXT = "one\ntwo";

const selectLastLine = async (page: Page) => {
  await setNotesText(page, TEXT, TEXT.length, TEXT.length);
  await tapKeys(getNotesKeyboard(page), "tools", "select", "lineStart", "left");
};

test.beforeEach(({ page }) => openDevPage(page));

test("Select makes a real selection on Android", async ({ page }) => {
  await pressControl(page, "Android");
  await selectLastLine(page);
  await expect(getNotesField(page)).toHaveJSProperty("selectionStart", 3);
  await expect(getNotesField(page)).toHaveJSProperty("selectionEnd", 7);
});

test("the bar shows the selection on iOS", async ({ page }) => {
  await selectLastLine(page);
  await expect(getNotesKeyboard(page)).toContainText("4 selected");
});

test("Cut removes a kept selection on iOS", async ({ page }) => {
  await selectLastLine(page);
  await tapKeys(getNotesKeyboard(page), "cut");
  await expectNotesText(page, "one‸");
});
