import { expect, test } from "@playwright/test";

import {
  dragSlider,
  getAppField,
  getAppText,
  getPreview,
  navigateBack,
  openHome,
  openScreen,
} from "./support/app";
import { getApp, getAppKeyboard } from "./support/devPage";
import {
  getElementHeight,
  getKey,
  getOverlays,
  pressKey,
  tapKeys,
} from "./support/keyboard";

test("Home shows a quick setting changed while typing in its field", async ({
  page,
}) => {
  await openHome(page);
  await getAppField(page, "Try the keyboard").tap();
  await tapKeys(getAppKeyboard(page), "tools", "settings", "taller");
  await expect(getApp(page).getByText("105%")).toBeVisible();
});

test("Home shows a setting changed while it was covered", async ({ page }) => {
  await openHome(page);
  await openScreen(page, "Layout & Size");
  await dragSlider(page, 0);
  await navigateBack(page);
  await expect(getAppText(page, "75%")).toBeVisible();
});

test("the preview follows the height slider", async ({ page }) => {
  await openHome(page);
  await openScreen(page, "Layout & Size");
  await getKey(getPreview(page), "a").waitFor();
  const initialHeight = await getElementHeight(getPreview(page));
  await dragSlider(page, 0);
  await expect
    .poll(() => getElementHeight(getPreview(page)))
    .toBeCloseTo(initialHeight * 0.75, 0);
});

test("the long-press slider steps with the arrow keys", async ({ page }) => {
  await openHome(page);
  await openScreen(page, "Feedback");
  const slider = getApp(page).getByRole("slider", { name: "Long-press time" });
  await slider.press("ArrowLeft");
  await expect(slider).toHaveAttribute("aria-valuetext", "350 ms");
});

test("a held key on the Feedback screen opens its popup", async ({ page }) => {
  await openHome(page);
  await openScreen(page, "Feedback");
  await pressKey(getPreview(page), "e");
  await expect(getOverlays(getPreview(page))).toContainText("é");
});
