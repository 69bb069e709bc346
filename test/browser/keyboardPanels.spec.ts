import { expect, test } from "@playwright/test";

import {
  expectNotesText,
  getNotesKeyboard,
  openDevPage,
  setNotesText,
} from "./support/devPage";
import {
  chooseFromPopup,
  getElementCenter,
  getElementHeight,
  getKey,
  tapKeys,
} from "./support/keyboard";

test.beforeEach(({ page }) => openDevPage(page));

test("the symbols panel types a symbol and returns to the letters", async ({
  page,
}) => {
  await tapKeys(getNotesKeyboard(page), "symbols", "{", "symbols", "a");
  await expectNotesText(page, "{a‸");
});

test("delete removes a whole emoji", async ({ page }) => {
  await tapKeys(getNotesKeyboard(page), "emoji", "😀", "😃", "delete");
  await expectNotesText(page, "😀‸");
});

test("recent emoji survive a reload", async ({ page }) => {
  const keyboard = getNotesKeyboard(page);
  await tapKeys(keyboard, "emoji", "😃");
  await page.reload();
  await tapKeys(keyboard, "emoji");
  await expect(getKey(keyboard, "😃")).toBeVisible();
  await expect(getKey(keyboard, "😀")).toBeHidden();
});

test("the cursor pad moves up and keeps the column", async ({ page }) => {
  await setNotesText(page, "first\nab");
  await tapKeys(getNotesKeyboard(page), "tools", "up");
  await expectNotesText(page, "fi‸rst\nab");
});

test("the tools panel switches to Markdown", async ({ page }) => {
  await tapKeys(getNotesKeyboard(page), "tools", "layout:markdown", "bold");
  await expectNotesText(page, "**‸**");
});

test("the List key's menu starts a task list", async ({ page }) => {
  const keyboard = getNotesKeyboard(page);
  await setNotesText(page, "milk");
  await tapKeys(keyboard, "tools", "layout:markdown");
  await chooseFromPopup(keyboard, "list", "Task");
  await expectNotesText(page, "- [ ] milk‸");
});

test("the empty side of a one-handed keyboard types nothing", async ({
  page,
}) => {
  const keyboard = getNotesKeyboard(page);
  const { x, y } = await getElementCenter(getKey(keyboard, "q"));
  await tapKeys(keyboard, "tools", "settings", "position:right", "letters");
  await page.touchscreen.tap(x, y);
  await tapKeys(keyboard, "w");
  await expectNotesText(page, "w‸");
});

test("a height set in the settings panel survives a reload", async ({
  page,
}) => {
  const keyboard = getNotesKeyboard(page);
  const initialHeight = await getElementHeight(keyboard);
  await tapKeys(keyboard, "tools", "settings", "taller", "taller");
  await page.reload();
  await expect
    .poll(() => getElementHeight(keyboard))
    .toBeCloseTo(initialHeight * 1.1, 0);
});

test("paste inserts what copy copied", async ({ page }) => {
  const keyboard = getNotesKeyboard(page);
  await setNotesText(page, "one two", 0, 3);
  await tapKeys(keyboard, "copy");
  await setNotesText(page, "x");
  await tapKeys(keyboard, "paste");
  await expectNotesText(page, "xone‸");
});

test("the clips panel pastes an earlier copy", async ({ page }) => {
  const keyboard = getNotesKeyboard(page);
  for (const text of ["older", "newer"]) {
    await setNotesText(page, text, 0, text.length);
    await tapKeys(keyboard, "copy");
  }
  await tapKeys(keyboard, "clips", "clip:1");
  await expectNotesText(page, "older‸");
});
