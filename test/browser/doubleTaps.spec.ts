import { expect, type Locator, test } from "@playwright/test";

import { createMacros, createRemap } from "@test/fixtures/records";

import {
  getAppButton,
  getAppField,
  getAppText,
  getBackButton,
  openHome,
  openScreen,
} from "./support/app";
import { getApp } from "./support/devPage";

const CLIPS = {
  "clip:1": { text: "older", pinned: true, sequence: 1 },
  "clip:2": { text: "newer", pinned: true, sequence: 2 },
};

/** Taps one point twice, exactly 150 ms apart on the page's clock. */
const doubleTap = async (control: Locator) => {
  const page = control.page();
  await control.tap({ trial: true });
  const { x, y, width, height } = (await control.boundingBox())!;
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 3_000));
  for (let index = 0; index < 2; index += 1) {
    await page.touchscreen.tap(x + width / 2, y + height / 2);
    await page.clock.runFor(150);
  }
  // Finishes the animations that either tap started.
  await page.clock.runFor(1_000);
  await page.clock.resume();
};

test.beforeEach(({ page }) => page.clock.install());

test("a double tap on a clip's bin deletes one clip", async ({ page }) => {
  await openHome(page, CLIPS);
  await openScreen(page, "Clipboard History");
  await doubleTap(getAppButton(page, "Delete newer"));
  await expect(getAppText(page, "0 recent, 1 pinned")).toBeVisible();
});

test("a later tap on the same point deletes the next clip", async ({
  page,
}) => {
  await openHome(page, CLIPS);
  await openScreen(page, "Clipboard History");
  await getAppButton(page, "Delete newer").tap();
  await getAppButton(page, "Delete older").tap();
  await expect(getAppText(page, "Nothing copied yet.")).toBeVisible();
});

test("a double tap on a remap's bin deletes one remap", async ({ page }) => {
  const items = [createRemap("a", "å"), createRemap("b", "β")];
  await openHome(page, { remaps: { items } });
  await openScreen(page, "Key Remaps");
  await doubleTap(getAppButton(page, "Delete remap of a on Standard"));
  await expect(getApp(page).getByLabel(/^Delete remap/)).toHaveCount(1);
});

test("a double tap on Continue stops at Home", async ({ page }) => {
  await openHome(page);
  await openScreen(page, "Setup Guide");
  await doubleTap(getAppButton(page, "Continue"));
  await expect(getAppField(page, "Try the keyboard")).toBeVisible();
});

test("a double tap on Save leaves the list below it alone", async ({
  page,
}) => {
  const items = [..."abcdefgh"].map((keyId) => createRemap(keyId, "å"));
  await openHome(page, { remaps: { items } });
  await openScreen(page, "Key Remaps");
  await getAppButton(page, "Remap a").tap();
  await doubleTap(getAppButton(page, "Save"));
  await expect(getAppButton(page, "Remap a")).toBeVisible();
});

test("a double tap on a diagram key focuses no field of the editor", async ({
  page,
}) => {
  await openHome(page);
  await openScreen(page, "Key Remaps");
  await doubleTap(getAppButton(page, "Remap t"));
  await expect(getAppField(page, "Primary output")).toBeVisible();
  await expect(getApp(page).locator("input:focus")).toHaveCount(0);
});

test("a double tap on Back closes one screen", async ({ page }) => {
  await openHome(page);
  await openScreen(page, "Macros");
  await getAppButton(page, "Add macro").tap();
  await doubleTap(getBackButton(page));
  await expect(getAppButton(page, "Add macro")).toBeVisible();
});

test("a double tap on Back leaves the discard question open", async ({
  page,
}) => {
  await openHome(page);
  await openScreen(page, "Macros");
  await getAppButton(page, "Add macro").tap();
  await getAppField(page, "Trigger").fill("draft");
  await doubleTap(getBackButton(page));
  await expect(getAppText(page, "Discard changes?")).toBeVisible();
});

test("a double tap on a switch that clears a notice changes one macro", async ({
  page,
}) => {
  await openHome(page, { macros: { items: createMacros(3), repaired: true } });
  await openScreen(page, "Macros");
  await doubleTap(getApp(page).getByLabel("Enable m0"));
  await expect(getApp(page).getByLabel("Enable m1")).toBeChecked();
});

test("a double tap on Paste keeps the pasted backup", async ({ page }) => {
  await openHome(page);
  await openScreen(page, "Backup");
  await getAppButton(page, "Copy").tap();
  await doubleTap(getAppButton(page, "Paste"));
  await expect(getAppField(page, "Backup text")).toHaveValue(/BEGIN/);
});

test("a double tap on Import leaves its confirmation showing", async ({
  page,
}) => {
  await openHome(page);
  await openScreen(page, "Backup");
  await getAppField(page, "Backup text").fill('{"settings":{"raw":true}}');
  await doubleTap(getAppButton(page, "Preview"));
  await doubleTap(getAppButton(page, "Import"));
  await expect(getAppText(page, "Backup imported.")).toBeVisible();
});

test("a double tap on a language's bin removes one language", async ({
  page,
}) => {
  await openHome(page, { settings: { languages: ["el", "de", "fr"] } });
  await openScreen(page, "Languages");
  await doubleTap(getAppButton(page, "Remove Deutsch"));
  await expect(
    getApp(page).getByRole("button", { name: /^Preview / }),
  ).toHaveCount(2);
});

test("a double tap on Skip skips one exercise", async ({ page }) => {
  await openHome(page);
  await openScreen(page, "Practice");
  await openScreen(page, "Symbols");
  await doubleTap(getAppButton(page, "Skip"));
  await expect(page.getByTestId("highlight-h")).toBeVisible();
});

test("a double tap on Not now opens no screen", async ({ page }) => {
  await openHome(page);
  await doubleTap(getAppButton(page, "Not now"));
  await expect(getAppButton(page, "Not now")).toBeHidden();
  await expect(getAppField(page, "Try the keyboard")).toBeVisible();
});
