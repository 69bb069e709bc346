import { expect, test } from "@playwright/test";

import { getAppButton, openHome, openScreen } from "./support/app";
import {
  expectNotesText,
  getNotesKeyboard,
  setNotesText,
} from "./support/devPage";
import { tapKeys } from "./support/keyboard";

test("an older clip from the keyboard can be copied again and pasted", async ({
  page,
}) => {
  await openHome(page);
  for (const text of ["first", "second"]) {
    await setNotesText(page, text, 0, text.length);
    await tapKeys(getNotesKeyboard(page), "copy");
  }
  await openScreen(page, "Clipboard History");
  await expect(getAppButton(page, "Copy second")).toBeVisible();
  await getAppButton(page, "Copy first").tap();

  await setNotesText(page, "");
  await tapKeys(getNotesKeyboard(page), "paste");
  await expectNotesText(page, "first‸");
});
