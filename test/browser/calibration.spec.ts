import { expect, type Page, test } from "@playwright/test";

import {
  getAppButton,
  getAppText,
  navigateBack,
  openHome,
  openScreen,
} from "./support/app";
import { getSystemSwitch } from "./support/devPage";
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

test("a swapped pair gives no samples", async ({ page }) => {
  await typeText(getKeyboard(page), "the qiuck");
  await expect(getAppText(page, "7 samples")).toBeVisible();
});

test("a near miss on a function key is a sample", async ({ page }) => {
  await typeText(getKeyboard(page), "the");
  const emojiKey = getKey(getKeyboard(page), "emoji");
  const { width, height } = (await emojiKey.boundingBox())!;
  await emojiKey.tap({ position: { x: width - 2, y: height / 2 } });
  await typeText(getKeyboard(page), "q");
  await expect(getAppText(page, "5 samples")).toBeVisible();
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

test("the sentence and its message are in view in landscape", async ({
  page,
}) => {
  await getSystemSwitch(page, "Landscape").check();
  await typeText(getKeyboard(page), "p");
  await expect(page.getByTestId("calibration-sentence")).toBeInViewport({
    ratio: 0.99,
  });
  await expect(getAppText(page, "Too far away")).toBeInViewport({
    ratio: 0.99,
  });
});

test("Home shows the samples after a Retry", async ({ page }) => {
  await typeText(getKeyboard(page), "the");
  // Writes fail as on a full disk until `setItem` is restored.
  const originalSetItem = await page.evaluateHandle(() => {
    const { setItem } = Storage.prototype;
    Storage.prototype.setItem = () => {
      throw new Error("Simulated quota error");
    };
    return setItem;
  });
  await navigateBack(page);
  await expect(getAppText(page, "storage is full")).toBeVisible();
  await expect(getAppButton(page, "Calibration, Not calibrated")).toBeVisible();
  await originalSetItem.evaluate((setItem) => {
    Storage.prototype.setItem = setItem;
  });
  await getAppButton(page, "Retry").tap();
  await expect(getAppButton(page, "Calibration, 3 samples")).toBeVisible();
});
