import { expect, type Page, test } from "@playwright/test";

import {
  dragSlider,
  getAppButton,
  getAppField,
  getAppText,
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
  typeText,
} from "./support/keyboard";

const getPreview = (page: Page) => page.getByTestId("preview-keyboard");

const resizeToSmallPhone = async (page: Page) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.getByRole("navigation").getByText("App").tap();
};

test("Home shows a quick setting changed while typing in its field", async ({
  page,
}) => {
  await openHome(page);
  await getAppField(page, "Try the keyboard").tap();
  await tapKeys(getAppKeyboard(page), "tools", "taller");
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

test.describe("the tallest keyboard on a small phone", () => {
  test.beforeEach(async ({ page }) => {
    await openHome(page, { settings: { layout: "markdown", heightPct: 140 } });
    await resizeToSmallPhone(page);
    await openScreen(page, "Layout & Size");
  });

  test("leaves the slider and the whole preview visible", async ({ page }) => {
    await expect(getPreview(page)).toBeInViewport({ ratio: 0.99 });
    await expect(getApp(page).getByRole("slider")).toBeInViewport({ ratio: 1 });
  });

  test("can be tried at full size", async ({ page }) => {
    await getAppButton(page, "Try it").tap();
    await expect
      .poll(() => getElementHeight(getPreview(page)))
      .toBeGreaterThan(439);
    await typeText(getPreview(page), "a b");
    await expect(page.getByTestId("preview-text")).toHaveText("a b");
    await expect(getAppButton(page, "Done")).toBeInViewport({ ratio: 1 });
  });
});

test("a field's error stays above the keyboard on a small phone", async ({
  page,
}) => {
  await openHome(page);
  await resizeToSmallPhone(page);
  await openScreen(page, "Key Remaps");
  await getAppButton(page, "Remap q").tap();
  await getAppField(page, "Long-press outputs").tap();
  await typeText(getAppKeyboard(page), "123456789");
  await expect(getAppText(page, "Enter at most 8 characters.")).toBeInViewport({
    ratio: 1,
  });
});
