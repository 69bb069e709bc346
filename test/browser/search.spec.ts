import { test } from "@playwright/test";

import {
  expectNotesText,
  getNotesKeyboard,
  openDevPage,
  setNotesText,
} from "./support/devPage";
import { swipeKey, tapKeys, typeText } from "./support/keyboard";

test("a search types the chosen emoji and not the query", async ({ page }) => {
  await openDevPage(page);
  await setNotesText(page, "");
  const keyboard = getNotesKeyboard(page);
  await swipeKey(keyboard, "emoji", 24);
  await typeText(keyboard, "fire");
  await tapKeys(keyboard, "🔥");
  await expectNotesText(page, "🔥‸");
});
