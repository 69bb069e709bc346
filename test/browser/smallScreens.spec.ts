import { expect, type Page, test } from "@playwright/test";

import { createMacro, createMacros } from "@test/fixtures/records";

import {
  getAppButton,
  getAppField,
  getAppText,
  getPreview,
  openHome,
  openScreen,
  resizeApp,
} from "./support/app";
import { getApp, getAppKeyboard, getSystemSwitch } from "./support/devPage";
import { getElementHeight, typeText } from "./support/keyboard";

const openSmallPhone = async (page: Page, records?: Record<string, object>) => {
  await openHome(page, records);
  await resizeApp(page);
};

test.describe("at 320 pt, the tallest keyboard", () => {
  test.beforeEach(async ({ page }) => {
    await openSmallPhone(page, {
      settings: { layout: "markdown", heightPct: 140 },
    });
    await openScreen(page, "Layout & Size");
  });

  test("leaves the slider and the whole preview visible", async ({ page }) => {
    await expect(getPreview(page)).toBeInViewport({ ratio: 0.99 });
    await expect(getApp(page).getByRole("slider").first()).toBeInViewport({
      ratio: 1,
    });
  });

  test("can be tried at full size", async ({ page }) => {
    const screenHeight = await getElementHeight(page.getByTestId("app-phone"));
    await getAppButton(page, "Try it").tap();
    await expect
      .poll(() => getElementHeight(getPreview(page)))
      .toBeCloseTo(0.7 * screenHeight, 0);
    await typeText(getPreview(page), "a b");
    await expect(page.getByTestId("preview-text")).toHaveText("a b");
    await expect(getAppButton(page, "Done")).toBeInViewport({ ratio: 1 });
  });
});

test.describe("at 320 pt", () => {
  test("a remap's error stays above the keyboard", async ({ page }) => {
    await openSmallPhone(page);
    await openScreen(page, "Key Remaps");
    await getAppButton(page, "Remap q").tap();
    await getAppField(page, "Long-press outputs").tap();
    await typeText(getAppKeyboard(page), "123456789");
    await expect(getAppText(page, "Enter at most 8")).toBeInViewport({
      ratio: 1,
    });
  });

  test("the Expansion error stays above the keyboard", async ({ page }) => {
    await openSmallPhone(page);
    await openScreen(page, "Macros");
    await getAppButton(page, "Add macro").tap();
    await getAppField(page, "Trigger").fill("sig");
    await getAppField(page, "Expansion").fill("word ".repeat(401));
    await getAppButton(page, "Save").tap();
    await expect(getAppKeyboard(page)).toBeVisible();
    await expect(getAppText(page, "Expansion can be")).toBeInViewport({
      ratio: 1,
    });
  });

  test("a 16-character trigger is shown whole", async ({ page }) => {
    const trigger = "signature-work-1";
    await openSmallPhone(page, {
      macros: { items: [createMacro(trigger, "Ada")] },
    });
    await openScreen(page, "Macros");
    const clippedWidth = await getAppText(page, trigger).evaluate(
      ({ scrollWidth, clientWidth }) => scrollWidth - clientWidth,
    );
    expect(clippedWidth).toBe(0);
    await expect(getAppText(page, trigger)).toBeInViewport({ ratio: 1 });
  });
});

test("in landscape, Clear search can be tapped above the keyboard", async ({
  page,
}) => {
  await openHome(page, { macros: { items: createMacros(8) } });
  await getSystemSwitch(page, "Landscape").check();
  await openScreen(page, "Macros");
  await getAppField(page, "Search macros").fill("m1");
  await expect(getAppKeyboard(page)).toBeVisible();
  await getAppButton(page, "Clear search").tap();
  await expect(getAppField(page, "Search macros")).toHaveValue("");
});
