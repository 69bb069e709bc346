import { expect, test } from "@playwright/test";

import { GESTURES } from "@/keyboard/config/parameters/gestures";

import {
  expectNotesText,
  getNotesKeyboard,
  openDevPage,
} from "./support/devPage";
import {
  getKey,
  pressKey,
  swipeKeySideways,
  typeText,
} from "./support/keyboard";

test.beforeEach(({ page }) =>
  openDevPage(page, { settings: { languages: ["cs", "ru"] } }),
);

test("side swipes type the letters that have no key", async ({ page }) => {
  await swipeKeySideways(getNotesKeyboard(page), "e", 24);
  await swipeKeySideways(getNotesKeyboard(page), "e", -24);
  await expectNotesText(page, "ěé‸");
});

test("a swipe down on the spacebar switches language", async ({ page }) => {
  const keyboard = getNotesKeyboard(page);
  const touchscreen = await pressKey(keyboard, "space", 0, 30);
  await page.waitForTimeout(GESTURES.minSlideMs);
  await touchscreen.release();
  await expect(getKey(keyboard, "space")).toContainText("Русский");
  await typeText(keyboard, "да");
  await expectNotesText(page, "да‸");
});
