import { expect, test } from "@playwright/test";

import { createBackupText } from "@test/features/backup/backupHelpers";
import { createMacro } from "@test/fixtures/records";

import {
  getAppButton,
  getAppField,
  getAppText,
  navigateBack,
  openHome,
  openScreen,
  showNotesKeyboard,
} from "./support/app";
import { expectNotesText } from "./support/devPage";
import { typeText } from "./support/keyboard";

test("a copied backup brings a deleted macro back to the keyboard", async ({
  page,
}) => {
  await openHome(page, {
    macros: { items: [createMacro("sig", "Best regards")] },
  });
  await openScreen(page, "Backup");
  await getAppButton(page, "Copy").tap();
  await navigateBack(page);
  await openScreen(page, "Macros");
  await getAppButton(page, "Edit sig").tap();
  await getAppButton(page, "Delete").tap();
  await navigateBack(page);

  await openScreen(page, "Backup");
  await getAppButton(page, "Paste").tap();
  await getAppButton(page, "Preview").tap();
  await getAppButton(page, "Import").tap();
  await typeText(await showNotesKeyboard(page), "sig ");
  await expectNotesText(page, "Best regards ‸");
});

test("Back closes the preview first, then asks before discarding the text", async ({
  page,
}) => {
  const text = createBackupText({ settings: { heightPct: 120 } });
  await openHome(page);
  await openScreen(page, "Backup");
  await getAppField(page, "Backup text").fill(text);
  await getAppButton(page, "Preview").tap();
  await expect(getAppText(page, "Height: 100% → 120%")).toBeVisible();
  await navigateBack(page);
  await expect(getAppField(page, "Backup text")).toHaveValue(text);
  await navigateBack(page);
  await getAppButton(page, "Discard").tap();
  await expect(getAppField(page, "Backup text")).toBeHidden();
});
