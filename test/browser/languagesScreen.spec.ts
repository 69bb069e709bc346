import { expect, test } from "@playwright/test";

import { GESTURES } from "@/keyboard/config/parameters/gestures";

import {
  getAppButton,
  getAppField,
  getAppText,
  getPreview,
  openHome,
  openScreen,
  showNotesKeyboard,
} from "./support/app";
import { getApp, getAppKeyboard, getSystemSwitch } from "./support/devPage";
import {
  getElementCenter,
  getKey,
  pressKey,
  typeText,
} from "./support/keyboard";

test("a language found by search reaches the system keyboard", async ({
  page,
}) => {
  await openHome(page);
  await openScreen(page, "Languages");
  await getAppButton(page, "Add language").tap();
  await getAppField(page, "Search languages").tap();
  await typeText(getAppKeyboard(page), "espanol");
  await getAppButton(page, "Add Spanish").tap();
  await getAppButton(page, "Move Español up").tap();
  await expect(getKey(await showNotesKeyboard(page), "ñ")).toBeVisible();
});

test("the preview follows the arrangement", async ({ page }) => {
  await openHome(page);
  await openScreen(page, "Languages");
  const expectedCenter = await getElementCenter(getKey(getPreview(page), "q"));
  await getApp(page).getByRole("radio", { name: "AZERTY" }).tap();
  await expect
    .poll(() => getElementCenter(getKey(getPreview(page), "a")))
    .toEqual(expectedCenter);
});

test("a swipe on the preview's spacebar selects the next language", async ({
  page,
}) => {
  await openHome(page, {
    settings: { languages: ["en", "de"], longPressMs: 800 },
  });
  await openScreen(page, "Languages");
  await getKey(getPreview(page), "space").hover();
  const touchscreen = await pressKey(getPreview(page), "space");
  await touchscreen.moveBy(0, 26);
  // A shorter touch types a space.
  await page.waitForTimeout(GESTURES.minSlideMs);
  await touchscreen.release();
  await expect(
    getApp(page).getByRole("radio", { checked: true }),
  ).toContainText("QWERTZ");
});

test("the phone's languages reach the app and the system keyboard", async ({
  page,
}) => {
  await openHome(page);
  await getSystemSwitch(page, "Multilingual phone").check();
  await expect(getAppText(page, /English.*Deutsch.*Українська/)).toBeVisible();
  await expect(getKey(await showNotesKeyboard(page), "space")).toContainText(
    "English",
  );
});
