import { expect, type Page, test } from "@playwright/test";

import {
  expectNotesText,
  getNotesField,
  getNotesKeyboard,
  openDevPage,
  setNotesText,
} from "./support/devPage";
import {
  chooseFromPopup,
  getElementCenter,
  getKey,
  getOverlays,
  pressKey,
  swipeKey,
  typeText,
} from "./support/keyboard";
import { Touchscreen } from "./support/touchscreen";

test.beforeEach(({ page }) =>
  openDevPage(page, { settings: { longPressMs: 800 } }),
);

test("a swipe down types the corner symbol", async ({ page }) => {
  await swipeKey(getNotesKeyboard(page), "2", 24);
  await expectNotesText(page, "@‸");
});

test("a mouse can hold, slide and release", async ({ page }) => {
  const keyboard = getNotesKeyboard(page);
  await getKey(keyboard, "n").hover();
  await page.mouse.down();
  const { x, y } = await getElementCenter(getOverlays(keyboard).getByText("ñ"));
  await page.mouse.move(x, y);
  await page.mouse.up();
  await expectNotesText(page, "ñ‸");
});

test("a swipe up types the capital", async ({ page }) => {
  await swipeKey(getNotesKeyboard(page), "g", -24);
  await expectNotesText(page, "G‸");
});

test("a swipe down on delete deletes nothing", async ({ page }) => {
  const keyboard = getNotesKeyboard(page);
  await setNotesText(page, "ab");
  await swipeKey(keyboard, "delete", 24);
  await typeText(keyboard, "c");
  await expectNotesText(page, "abc‸");
});

test("hold, slide and release types an accent", async ({ page }) => {
  await chooseFromPopup(getNotesKeyboard(page), "e", "ê");
  await expectNotesText(page, "ê‸");
});

test("a release outside the popup types nothing", async ({ page }) => {
  const keyboard = getNotesKeyboard(page);
  const touchscreen = await pressKey(keyboard, "e");
  await expect(getOverlays(keyboard)).toContainText("ê");
  await touchscreen.moveBy(0, -250);
  await touchscreen.release();
  await expect(getOverlays(keyboard)).toBeEmpty();
  await expectNotesText(page, "‸");
});

test("a cancelled touch types nothing", async ({ page }) => {
  const keyboard = getNotesKeyboard(page);
  const touchscreen = await pressKey(keyboard, "e");
  await touchscreen.cancel();
  await typeText(keyboard, "x");
  await expectNotesText(page, "x‸");
});

test("a held delete key repeats", async ({ page }) => {
  await setNotesText(page, "one two three four five six");
  await pressKey(getNotesKeyboard(page), "delete");
  await expectNotesText(page, "‸");
});

test("a held spacebar moves the cursor one character per 8 pt", async ({
  page,
}) => {
  await setNotesText(page, "abcdef");
  const touchscreen = await pressKey(getNotesKeyboard(page), "space");
  await page.waitForTimeout(1_000);
  await touchscreen.moveBy(-26, 0);
  await touchscreen.release();
  await expectNotesText(page, "abc‸def");
});

test("a slide on the spacebar moves the cursor without a hold", async ({
  page,
}) => {
  await setNotesText(page, "abcdef");
  await pressKey(getNotesKeyboard(page), "space", -34);
  await expectNotesText(page, "abcd‸ef");
});

test("a slide left from delete removes the marked words on release", async ({
  page,
}) => {
  const keyboard = getNotesKeyboard(page);
  await setNotesText(page, "one two three");
  const touchscreen = await pressKey(keyboard, "delete", -50);
  await expect(getOverlays(keyboard)).toContainText("delete: two three");
  await touchscreen.release();
  await expectNotesText(page, "one ‸");
});

test("a mouse can hold the delete key", async ({ page }) => {
  await setNotesText(page, "one two three four five six");
  await getKey(getNotesKeyboard(page), "delete").hover();
  await page.mouse.down();
  await expectNotesText(page, "‸");
});

test("a mouse can slide the cursor in a note that scrolls", async ({
  page,
}) => {
  const blankLines = "\n".repeat(60);
  await setNotesText(page, `${blankLines}abcdef`);
  const { x, y } = await getElementCenter(
    getKey(getNotesKeyboard(page), "space"),
  );
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.waitForTimeout(1_000);
  await page.mouse.move(x - 26, y, { steps: 4 });
  await page.mouse.up();
  await expectNotesText(page, `${blankLines}abc‸def`);
});

test.describe("a swipe up from the spacebar that ends over the field", () => {
  /** Longer than the delay after which a tap on the field restores the keyboard. */
  const RESTORE_TIMEOUT_MS = 500;

  const locateSwipe = async (page: Page) => ({
    start: await getElementCenter(getKey(getNotesKeyboard(page), "space")),
    end: await getElementCenter(getNotesField(page)),
  });

  const swipeByTouch = async (page: Page) => {
    const { start, end } = await locateSwipe(page);
    await swipeKey(getNotesKeyboard(page), "space", end.y - start.y);
  };

  const swipeByMouse = async (page: Page) => {
    const { start, end } = await locateSwipe(page);
    await page.mouse.move(start.x, start.y);
    await page.mouse.down();
    await page.mouse.move(start.x, end.y);
    await page.mouse.up();
  };

  for (const [device, swipe] of [
    ["touch", swipeByTouch],
    ["mouse", swipeByMouse],
  ] as const) {
    test(`by ${device} leaves the keyboard hidden`, async ({ page }) => {
      await swipe(page);
      await page.waitForTimeout(RESTORE_TIMEOUT_MS);
      await expect(getNotesKeyboard(page)).toBeHidden();
    });
  }

  test("is undone by a tap on the field", async ({ page }) => {
    await swipeByTouch(page);
    await expect(getNotesKeyboard(page)).toBeHidden();
    await getNotesField(page).tap();
    await typeText(getNotesKeyboard(page), "a");
    await expectNotesText(page, "a‸");
  });
});

test.describe("two fingers", () => {
  const cases = [
    {
      name: "type in touch-down order",
      keyIds: ["t", "h"],
      releaseOrder: [0, 1],
      expected: "th1‸",
    },
    {
      name: "keep that order when the second lifts first",
      keyIds: ["t", "h"],
      releaseOrder: [1, 0],
      expected: "th1‸",
    },
    {
      name: "type a capital while shift is held",
      keyIds: ["shift", "h"],
      releaseOrder: [1, 0],
      expected: "H1‸",
    },
    {
      name: "type from a panel that opens under the second",
      keyIds: ["symbols", "q"],
      releaseOrder: [0, 1],
      expected: "!1‸",
    },
  ];
  for (const { name, keyIds, releaseOrder, expected } of cases) {
    test(name, async ({ page }) => {
      const keyboard = getNotesKeyboard(page);
      const touchscreen = await Touchscreen.connect(page);
      const points = await Promise.all(
        keyIds.map((keyId) => getElementCenter(getKey(keyboard, keyId))),
      );
      await Promise.all([
        ...points.map((point, pointerId) =>
          touchscreen.press(point, pointerId),
        ),
        ...releaseOrder.map((pointerId) => touchscreen.release(pointerId)),
      ]);
      await expect(getOverlays(keyboard)).toBeEmpty();
      await typeText(keyboard, "1");
      await expectNotesText(page, expected);
    });
  }
});
