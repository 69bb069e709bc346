import { expect, test } from "@playwright/test";

import { createMacro } from "@test/fixtures/records";

import {
  getAppButton,
  getAppField,
  getAppText,
  openHome,
  openScreen,
} from "./support/app";
import { getAppKeyboard, getSystemSwitch } from "./support/devPage";

test.use({ viewport: { width: 1280, height: 900 } });

const FIELDS = [
  { label: "Try the keyboard" },
  { label: "Expansion", screenTitle: "Macros", buttonName: "Add macro" },
  { label: "Primary output", screenTitle: "Key Remaps", buttonName: "Remap q" },
];

for (const { label, screenTitle, buttonName } of FIELDS) {
  test(`a 5 MB paste into "${label}" is rejected whole`, async ({ page }) => {
    await openHome(page);
    if (screenTitle) await openScreen(page, screenTitle);
    if (buttonName) await getAppButton(page, buttonName).tap();
    await getAppField(page, label).fill("x");
    await page.keyboard.insertText("word ".repeat(1_000_000));
    await expect(getAppText(page, "too long to paste")).toBeVisible();
    await expect(getAppField(page, label)).toHaveValue("x");
  });
}

test("Save stays in view above the keyboard", async ({ page }) => {
  await openHome(page);
  await openScreen(page, "Macros");
  await getAppButton(page, "Add macro").tap();
  await getAppField(page, "Trigger").tap();
  await expect(getAppKeyboard(page)).toBeVisible();
  await expect(getAppButton(page, "Save")).toBeInViewport({ ratio: 0.9 });
});

test("the snackbar appears above Save", async ({ page }) => {
  await openHome(page, { macros: { items: [createMacro("sig")] } });
  await openScreen(page, "Macros");
  await getAppButton(page, "Edit sig").tap();
  await getAppButton(page, "Delete").tap();
  await getAppButton(page, "Add macro").tap();
  await expect(async () => {
    const undoBox = (await getAppButton(page, "Undo").boundingBox())!;
    const saveBox = (await getAppButton(page, "Save").boundingBox())!;
    expect(undoBox.y + undoBox.height).toBeLessThan(saveBox.y);
  }).toPass({ timeout: 5_000 });
});

test("in landscape, a multiline field fits above the keyboard", async ({
  page,
}) => {
  await openHome(page);
  await getSystemSwitch(page, "Landscape").check();
  await getAppField(page, "Try the keyboard").tap();
  await expect(getAppKeyboard(page)).toBeVisible();
  await expect(getAppField(page, "Try the keyboard")).toBeInViewport({
    ratio: 0.95,
  });
});

test("a multiline field scrolls below its label", async ({ page }) => {
  await openHome(page);
  const field = getAppField(page, "Try the keyboard");
  await field.fill("line\n".repeat(20));
  await expect(async () => {
    const labelBox = (await getAppText(page, "Try the keyboard")
      .first()
      .boundingBox())!;
    const fieldBox = (await field.boundingBox())!;
    expect(labelBox.y + labelBox.height).toBeLessThan(fieldBox.y);
  }).toPass({ timeout: 5_000 });
});

test("a physical keyboard loses no character right after a focus change", async ({
  page,
}) => {
  const labels = ["Trigger", "Expansion"];
  const roundCount = 10;
  await openHome(page);
  await openScreen(page, "Macros");
  await getAppButton(page, "Add macro").tap();
  for (let round = 0; round < roundCount; round += 1) {
    const field = getAppField(page, labels[round % labels.length]);
    // The label of an empty field animates on focus, so a render is pending.
    await field.pressSequentially("abcdefghij");
    expect(await field.inputValue()).toBe("abcdefghij");
    await field.clear();
  }
});
