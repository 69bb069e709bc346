import { expect, type Page, test } from "@playwright/test";

import {
  dragSlider,
  getAppButton,
  getAppField,
  getAppText,
  openHome,
  openScreen,
  showNotesKeyboard,
} from "./support/app";
import {
  expectNotesText,
  getApp,
  getSystemSwitch,
  setNotesText,
} from "./support/devPage";
import {
  getElementHeight,
  getKey,
  pressKey,
  swipeKey,
  tapKeys,
  typeText,
} from "./support/keyboard";

const addMacro = async (page: Page, trigger: string, expansion: string) => {
  await getAppButton(page, "Add macro").tap();
  await getAppField(page, "Trigger").fill(trigger);
  await getAppField(page, "Expansion").fill(expansion);
  await getAppButton(page, "Save").tap();
};

/** From here on, time passes only by `page.clock.runFor`. */
const pauseClock = async (page: Page) => {
  await page.clock.install({ time: 0 });
  await page.clock.pauseAt(600_000);
};

test.beforeEach(({ page }) => openHome(page));

test('check 1: "teh" stays "teh"', async ({ page }) => {
  const keyboard = await showNotesKeyboard(page);
  await typeText(keyboard, "teh");
  await expectNotesText(page, "teh‸");
  await typeText(keyboard, " ");
  await expectNotesText(page, "teh ‸");
});

test('check 2: a swipe down on "2" inserts "@"', async ({ page }) => {
  await expect(getAppText(page, "Standard, 6 rows")).toBeVisible();
  await swipeKey(await showNotesKeyboard(page), "2", 24);
  await expectNotesText(page, "@‸");
});

test("check 3: a macro expands, and delete restores its trigger", async ({
  page,
}) => {
  await openScreen(page, "Macros");
  await expect(
    getAppText(page, "No macros yet. Add a trigger and its expansion."),
  ).toBeVisible();
  await addMacro(page, "sig", "Best regards");

  const keyboard = await showNotesKeyboard(page);
  await typeText(keyboard, "sig ");
  await expectNotesText(page, "Best regards ‸");
  await tapKeys(keyboard, "delete");
  await expectNotesText(page, "sig ‸");
});

test("check 4: a duplicate trigger blocks Save", async ({ page }) => {
  await openScreen(page, "Macros");
  await addMacro(page, "sig", "Best regards");
  await addMacro(page, "sig", "Cheers");
  await expect(getAppText(page, "Trigger already used.")).toBeVisible();

  await typeText(await showNotesKeyboard(page), "sig ");
  await expectNotesText(page, "Best regards ‸");
});

test("check 5: word-left twice moves before the first of two words", async ({
  page,
}) => {
  const keyboard = await showNotesKeyboard(page);
  await typeText(keyboard, "one two");
  await tapKeys(keyboard, "wordLeft", "wordLeft");
  await expectNotesText(page, "‸one two");
});

test("check 6: Bold leaves the cursor between its delimiters", async ({
  page,
}) => {
  await openScreen(page, "Layout & Size");
  await getApp(page).getByRole("radio", { name: "Markdown" }).tap();
  await tapKeys(await showNotesKeyboard(page), "bold");
  await expectNotesText(page, "**‸**");
});

test("check 7: a double space inserts a period and shifts", async ({
  page,
}) => {
  await pauseClock(page);
  const keyboard = await showNotesKeyboard(page);
  await tapKeys(keyboard, "shift", "h", "i", "space");
  await page.clock.runFor(350);
  await tapKeys(keyboard, "space");
  await expectNotesText(page, "Hi. ‸");
  await expect(getKey(keyboard, "shift")).toHaveAccessibleName(
    "Shift, shifted",
  );
});

test("check 8: the height stops at 140% and the keyboard grows", async ({
  page,
}) => {
  const initialHeight = await getElementHeight(await showNotesKeyboard(page));
  await openScreen(page, "Layout & Size");
  const slider = getApp(page).getByRole("slider", {
    name: "Height",
    exact: true,
  });
  await dragSlider(page, 1.1);
  await expect(slider).toHaveAttribute("aria-valuenow", "140");
  await slider.press("ArrowRight");
  await expect(slider).toHaveAttribute("aria-valuenow", "140");

  const keyboard = await showNotesKeyboard(page);
  await expect
    .poll(() => getElementHeight(keyboard))
    .toBeCloseTo(initialHeight * 1.4, 0);
});

test("check 9: without Full Access, typing works and the clipboard is off", async ({
  page,
}) => {
  await getSystemSwitch(page, "Full Access").uncheck();
  const keyboard = await showNotesKeyboard(page);
  await typeText(keyboard, "ok");
  await expectNotesText(page, "ok‸");
  await expect(getKey(keyboard, "copy")).toBeDisabled();
  await expect(getKey(keyboard, "paste")).toBeDisabled();

  await openScreen(page, "Clipboard History");
  await expect(getAppText(page, "turn on Allow Full Access")).toBeVisible();
});

test('check 10: "q" types "ä" until it is reset', async ({ page }) => {
  await openScreen(page, "Key Remaps");
  await getAppButton(page, "Remap q").tap();
  await getAppField(page, "Primary output").fill("ä");
  await getAppButton(page, "Save").tap();
  await typeText(await showNotesKeyboard(page), "q");
  await expectNotesText(page, "ä‸");

  await getAppButton(page, "Remap q").tap();
  await getAppButton(page, "Reset to default").tap();
  await expect(getAppText(page, "No keys remapped.")).toBeVisible();
  await typeText(await showNotesKeyboard(page), "q");
  await expectNotesText(page, "äq‸");
});

test("check 11: the calibration sample count survives a force-quit", async ({
  page,
}) => {
  await openScreen(page, "Calibration");
  let expectedCount = 0;
  for (let index = 0; index < 3; index += 1) {
    const sentence = await page.getByTestId("calibration-sentence").innerText();
    await typeText(page.getByTestId("calibration-keyboard"), sentence);
    expectedCount += sentence.length;
  }
  await expect(getAppText(page, `${expectedCount} samples`)).toBeVisible();

  // Unlike unmounting, a reload gives the app no chance to save.
  await page.reload();
  await typeText(await showNotesKeyboard(page), "a");
  await expectNotesText(page, "a‸");
  await openScreen(page, "Calibration");
  await expect(page.getByTestId("calibration-sentence")).toBeVisible();
  await expect(getAppText(page, `${expectedCount} samples`)).toBeVisible();
});

test("check 12: a held delete removes characters, then words", async ({
  page,
}) => {
  await setNotesText(page, "aa bb cc dd ee ff gg hh ii jj 0123456789");
  await pauseClock(page);
  await pressKey(await showNotesKeyboard(page), "delete");

  await page.clock.runFor(450);
  await expectNotesText(page, "aa bb cc dd ee ff gg hh ii jj 012345678‸");
  await page.clock.runFor(1_000);
  await expectNotesText(page, "aa bb cc dd ee ff gg hh ii jj‸");
  await page.clock.runFor(200);
  await expectNotesText(page, "aa bb cc dd ee ff gg hh ii ‸");
  await page.clock.runFor(1_350);
  await expectNotesText(page, "aa bb ‸");
});
