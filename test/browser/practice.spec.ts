import { expect, type Page, test } from "@playwright/test";

import {
  getAppButton,
  getAppText,
  openHome,
  openScreen,
  resizeApp,
} from "./support/app";
import { BrowserTouchDriver } from "./support/browserTouchDriver";
import { getSystemSwitch, pressControl } from "./support/devPage";
import {
  chooseFromPopup,
  getKey,
  getOverlays,
  pressKey,
} from "./support/keyboard";

const getKeyboard = (page: Page) => page.getByTestId("practice-keyboard");

/** Waits until the double-tap guard no longer covers the outlined key. */
const waitForHighlight = async (page: Page, keyId: string) => {
  await page.getByTestId(`highlight-${keyId}`).waitFor();
  await getKey(getKeyboard(page), keyId).hover();
};

const slideLeft = async (page: Page, keyId: string, feedback: string) => {
  const touchscreen = await pressKey(getKeyboard(page), keyId, -56);
  await expect(getOverlays(getKeyboard(page))).toContainText(feedback);
  await touchscreen.release();
};

test("all exercises can be done by touch, with Raw on and without Full Access", async ({
  page,
}) => {
  await openHome(page, { settings: { raw: true } });
  await getSystemSwitch(page, "Full Access").uncheck();
  await getAppButton(page, "Start practice").tap();
  await getAppButton(page, "Start").tap();
  const driver = await BrowserTouchDriver.connect(getKeyboard(page));
  const openNextExercise = async (instruction: RegExp) => {
    await getAppButton(page, "Next").tap();
    await getAppText(page, instruction).waitFor();
  };

  await driver.swipeDown("2");
  await driver.swipeDown("m");
  await openNextExercise(/^Swipe up/);
  await driver.swipeUp("h");
  await openNextExercise(/^Hold “e”/);
  await chooseFromPopup(getKeyboard(page), "e", "é");
  await openNextExercise(/^Slide left on the spacebar/);
  await slideLeft(page, "space", "Cursor");
  await openNextExercise(/^Tap Word left/);
  await driver.tapKeys("wordLeft", "deleteWord");
  await slideLeft(page, "delete", "Release to delete");
  await openNextExercise(/^Open Tools/);
  await driver.tapKeys("tools", "select", "left", "expandSelection", "delete");
  await openNextExercise(/^Tap Delete to line start/);
  await driver.tapKeys("deleteLine", "undo");
  await driver.swipeDown("undo");
  await openNextExercise(/^Type “brb”/);
  await driver.tapKeys(..."brb", "space");
  await openNextExercise(/^Swipe down on the emoji key/);
  await driver.swipeDown("emoji");
  await driver.tapKeys(..."fire🔥");
  await getAppButton(page, "Finish").tap();

  await expect(getAppText(page, "All done")).toBeVisible();
});

test("progress survives a force-quit", async ({ page }) => {
  await openHome(page);
  await openScreen(page, "Practice");
  await openScreen(page, "Capitals");
  await waitForHighlight(page, "h");
  await (await BrowserTouchDriver.connect(getKeyboard(page))).swipeUp("h");
  await getAppText(page, "Well done!").waitFor();
  await pressControl(page, "Force-quit");
  await expect(getAppText(page, "8 exercises to go.")).toBeVisible();
});

for (const size of [
  { width: 320, height: 568 },
  { width: 740, height: 400 },
]) {
  test(`the instruction is visible above the tallest keyboard at ${size.width} pt`, async ({
    page,
  }) => {
    await openHome(page, {
      settings: { layout: "markdown", heightPct: 140, landscapeHeightPct: 140 },
    });
    await resizeApp(page, size);
    await openScreen(page, "Practice");
    await openScreen(page, "Trackpad");
    await expect(getKeyboard(page)).toBeInViewport({ ratio: 0.99 });
    await expect(getAppText(page, /^Slide left/)).toBeInViewport({ ratio: 1 });
  });
}

test("the reference names a key's swipe", async ({ page }) => {
  await openHome(page);
  await openScreen(page, "Practice");
  await openScreen(page, "Keys & Gestures");
  await expect(getAppText(page, "Swipe down: Redo")).toBeVisible();
});
