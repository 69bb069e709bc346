import { expect, type Page, test } from "@playwright/test";

import {
  getPreview,
  openHome,
  openScreen,
  showNotesKeyboard,
} from "./support/app";
import { expectNotesText, getApp } from "./support/devPage";
import { swipeKey, tapKeys } from "./support/keyboard";

const expectPreviewText = (page: Page, expected: string) =>
  expect
    .poll(() => page.getByTestId("preview-text").textContent())
    .toBe(expected.replaceAll(" ", "\u00a0"));

test.beforeEach(async ({ page }) => {
  await openHome(page);
  await openScreen(page, "Typing");
});

test("the indent can be tried although Standard has no Tab key", async ({
  page,
}) => {
  await getApp(page).getByRole("radio", { name: "4 spaces" }).tap();
  await tapKeys(getPreview(page), "tab", "a");
  await expectPreviewText(page, "    a");
});

test("a longer swipe distance turns a short swipe into a tap", async ({
  page,
}) => {
  await getApp(page)
    .getByRole("slider", { name: "Swipe distance" })
    .press("End");
  await tapKeys(getPreview(page), "1");
  await swipeKey(getPreview(page), "2", 24);
  await expectPreviewText(page, "12");
});

test("automatic capitals reach the system keyboard", async ({ page }) => {
  await getApp(page).getByRole("switch", { name: "Automatic capitals" }).tap();
  await tapKeys(await showNotesKeyboard(page), "h", "i");
  await expectNotesText(page, "Hi‸");
});
