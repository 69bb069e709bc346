import { expect, type Page, test } from "@playwright/test";

import {
  getAppButton,
  getAppText,
  navigateBack,
  openHome,
  openScreen,
} from "./support/app";
import { getKey, tapKeys, typeText } from "./support/keyboard";

const getKeyboard = (page: Page) => page.getByTestId("calibration-keyboard");

test.beforeEach(async ({ page }) => {
  const macro = { id: "1", trigger: "the", expansion: "zzz", enabled: true };
  const remap = {
    id: "1",
    layout: "standard",
    keyId: "q",
    primary: "ä",
    longPress: [],
  };
  await openHome(page, {
    macros: { items: [macro] },
    remaps: { items: [remap] },
  });
  await openScreen(page, "Calibration");
});

test("macros and remaps do not affect the sentence", async ({ page }) => {
  await expect(getKey(getKeyboard(page), "q")).toHaveAccessibleName("q");
  await typeText(getKeyboard(page), "the qu");
  await expect(getAppText(page, "6 samples")).toBeVisible();
});

test("a tap on a neighbouring key is a sample", async ({ page }) => {
  await typeText(getKeyboard(page), "rhe");
  await expect(getAppText(page, "3 samples")).toBeVisible();
});

test("a distant tap is rejected with a message", async ({ page }) => {
  await typeText(getKeyboard(page), "p");
  await expect(
    getAppText(page, "Too far away to count. Tap “t”."),
  ).toBeVisible();
  await expect(getAppText(page, "0 samples")).toBeVisible();
});

test("function keys do not leave the letters", async ({ page }) => {
  await tapKeys(getKeyboard(page), "emoji", "t", "symbols", "h", "tools", "e");
  await expect(getAppText(page, "3 samples")).toBeVisible();
});

test("leaving mid-sentence keeps the samples", async ({ page }) => {
  await typeText(getKeyboard(page), "the");
  await navigateBack(page);
  await expect(getAppButton(page, "Calibration, 3 samples")).toBeVisible();
});
