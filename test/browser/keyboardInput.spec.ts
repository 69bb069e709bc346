import { expect, test } from "@playwright/test";

import {
  expectNotesText,
  getNotesField,
  getNotesKeyboard,
  openDevPage,
  setNotesText,
} from "./support/devPage";
import {
  getElementCenter,
  getKey,
  pressKey,
  tapKeys,
  typeText,
} from "./support/keyboard";

const MACRO = {
  id: "1",
  trigger: "sig",
  expansion: "Best regards",
  enabled: true,
};

test.beforeEach(({ page }) =>
  openDevPage(page, { macros: { items: [MACRO] } }),
);

test("taps type exactly their keys and leave the field focused", async ({
  page,
}) => {
  await typeText(getNotesKeyboard(page), "teh 42");
  await expectNotesText(page, "teh 42‸");
  await expect(getNotesField(page)).toBeFocused();
});

test("clicks type exactly their keys and leave the field focused", async ({
  page,
}) => {
  for (const keyId of "teeh")
    await getKey(getNotesKeyboard(page), keyId).click();
  await expectNotesText(page, "teeh‸");
  await expect(getNotesField(page)).toBeFocused();
});

test("each of 40 taps without a pause types once", async ({ page }) => {
  const { x, y } = await getElementCenter(getKey(getNotesKeyboard(page), "a"));
  for (let index = 0; index < 40; index += 1) await page.touchscreen.tap(x, y);
  await expectNotesText(page, `${"a".repeat(40)}‸`);
});

test("a click after a long touch types", async ({ page }) => {
  const keyboard = getNotesKeyboard(page);
  const touchscreen = await pressKey(keyboard, "2");
  await page.waitForTimeout(1_500);
  await touchscreen.release();
  await getKey(keyboard, "a").click();
  await expectNotesText(page, "@a‸");
});

test("a screen reader's click types the named key", async ({ page }) => {
  await getNotesKeyboard(page)
    .getByRole("button", { name: "Period" })
    .evaluate((key: HTMLElement) => key.click());
  await expectNotesText(page, ".‸");
});

for (const physicalKey of ["Enter", "Space"]) {
  test(`${physicalKey} activates the focused key`, async ({ page }) => {
    await getKey(getNotesKeyboard(page), "a").press(physicalKey);
    await expectNotesText(page, "a‸");
  });
}

test("the keyboard's own edits keep a macro's undo", async ({ page }) => {
  const keyboard = getNotesKeyboard(page);
  await typeText(keyboard, "sig ");
  await expectNotesText(page, "Best regards ‸");
  await tapKeys(keyboard, "delete");
  await expectNotesText(page, "sig ‸");
});

test("an edit by a physical keyboard ends a macro's undo", async ({ page }) => {
  const keyboard = getNotesKeyboard(page);
  await typeText(keyboard, "sig ");
  await page.keyboard.type("x");
  await tapKeys(keyboard, "delete");
  await expectNotesText(page, "Best regards ‸");
});

test("a command sees a selection made by a script", async ({ page }) => {
  await setNotesText(page, "one two three", 4, 7);
  await tapKeys(getNotesKeyboard(page), "cycleCase");
  await expectNotesText(page, "one Two‸ three");
});

test("a command sees a value that was set without an event", async ({
  page,
}) => {
  await getNotesField(page).evaluate((field: HTMLTextAreaElement) => {
    field.value = "one two";
    document
      .querySelector<HTMLElement>("[data-testid=key-deleteWord]")!
      .click();
  });
  await expectNotesText(page, "one ‸");
});

for (const lineIndex of [60, 120]) {
  test(`the field scrolls to a cursor on line ${lineIndex} of 120`, async ({
    page,
  }) => {
    const field = getNotesField(page);
    await setNotesText(page, "\n".repeat(120), lineIndex);
    await field.evaluate((element) => element.scrollTo(0, 0));
    await typeText(getNotesKeyboard(page), "a");
    const [firstLine, endLine] = await field.evaluate((element) => {
      const lineHeight = parseFloat(getComputedStyle(element).lineHeight);
      const { scrollTop, clientHeight } = element;
      return [scrollTop / lineHeight, (scrollTop + clientHeight) / lineHeight];
    });
    expect(firstLine).toBeLessThan(lineIndex);
    expect(endLine).toBeGreaterThan(lineIndex + 1);
  });
}

test("scrolling to the cursor keeps the open panel", async ({ page }) => {
  const blankLines = "\n".repeat(120);
  await setNotesText(page, blankLines);
  await tapKeys(getNotesKeyboard(page), "symbols", "#", "$");
  await expectNotesText(page, `${blankLines}#$‸`);
});

for (const [name, deleted, kept] of [
  ["a surrogate", "😀", "😁"],
  ["a base letter", "e\u0301", "e\u0300"],
  ["a regional indicator", "🇩🇪", "🇩🇰"],
]) {
  test(`delete keeps a following grapheme that shares ${name}`, async ({
    page,
  }) => {
    await setNotesText(page, deleted + kept, deleted.length);
    await tapKeys(getNotesKeyboard(page), "delete");
    await expectNotesText(page, `‸${kept}`);
  });
}

test("a change of case keeps a combining accent", async ({ page }) => {
  await setNotesText(page, "e\u0301te", 0, 4);
  await tapKeys(getNotesKeyboard(page), "cycleCase");
  await expectNotesText(page, "E\u0301te‸");
});
