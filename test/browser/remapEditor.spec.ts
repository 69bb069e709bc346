import { expect, test } from "@playwright/test";

import {
  getAppButton,
  getAppField,
  getAppText,
  navigateBack,
  openHome,
  openScreen,
} from "./support/app";

test.beforeEach(async ({ page }) => {
  await openHome(page);
  await openScreen(page, "Key Remaps");
  await getAppButton(page, "Remap 1").tap();
});

test("leaving without changes does not ask", async ({ page }) => {
  await navigateBack(page);
  await expect(getAppText(page, "No keys remapped.")).toBeVisible();
});

test("Keep editing keeps the draft", async ({ page }) => {
  await getAppField(page, "Primary output").fill("ä");
  await navigateBack(page);
  await getAppButton(page, "Keep editing").tap();
  await expect(getAppField(page, "Primary output")).toHaveValue("ä");
});

test("Discard leaves without saving", async ({ page }) => {
  await getAppField(page, "Primary output").fill("ä");
  await navigateBack(page);
  await getAppButton(page, "Discard").tap();
  await expect(getAppText(page, "No keys remapped.")).toBeVisible();
});

test("Save moves the focus to the invalid field", async ({ page }) => {
  await getAppField(page, "Long-press outputs").fill("123456789");
  await getAppField(page, "Primary output").fill("ä");
  await getAppButton(page, "Save").tap();
  await expect(getAppField(page, "Long-press outputs")).toBeFocused();
  await expect(getAppText(page, "Enter at most 8")).toBeInViewport();
});
