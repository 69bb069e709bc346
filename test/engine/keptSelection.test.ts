import { EDIT_NOTICES } from "@/keyboard/config/parameters/editNotices";
import { EDITING } from "@/keyboard/config/parameters/editing";
import { isStandaloneUnit } from "@/records/characters";

import type { Scenario } from "../replay/scenario";
import { intlGraphemes } from "../standIns/graphemes";
import { activateEditKey } from "./editKeys";
import { startKeyboard } from "./keyboard";

const LONGEST_TEXT = `${"x".repeat(49)}\n`.repeat(EDITING.maxKeptUnits / 50);

const pressKeys = (scenario: Partial<Scenario>, keyIds: string[]) => {
  const keyboard = startKeyboard({ host: "ios", ...scenario });
  for (const keyId of keyIds) {
    activateEditKey(keyboard, keyId);
    keyboard.phone.runUntilIdle();
  }
  return keyboard.phone;
};

describe("the bar", () => {
  test("shows the text and its length in graphemes", () => {
    const phone = pressKeys({ text: "ab👍🏽‸" }, ["select", "left", "left"]);
    expect(phone.drawing.status).toBe("2 selected: b👍🏽");
  });

  test("shows no selected character of a password", () => {
    const phone = pressKeys({ text: "secret‸", field: "password" }, [
      "select",
      "left",
    ]);
    expect(phone.drawing.status).toBe("1 selected: •••");
  });

  test("shows no password word that a slide from Delete marks", () => {
    const { phone, driver } = startKeyboard({
      text: "secret‸",
      field: "password",
    });
    driver.pressKey("delete");
    phone.advanceTime(150);
    driver.movePointer([-50, 0]);
    expect(phone.drawing.status).toBeNull();
  });

  test("shows a selection that an Android editor ignores", () => {
    const phone = pressKeys(
      { host: "android", text: "ab‸", editor: { acceptsSelection: false } },
      ["select", "left"],
    );
    expect(phone.drawing.status).toBe("1 selected: b");
  });
});

describe("the length limit", () => {
  test("admits a text of exactly that length", () => {
    const phone = pressKeys({ text: `${LONGEST_TEXT}‸` }, [
      "expandSelection",
      "cut",
    ]);
    expect([phone.field.value, phone.clipboard.text]).toEqual([
      "",
      LONGEST_TEXT,
    ]);
  });

  test("refuses to expand further, and returns the cursor", () => {
    const text = `x${LONGEST_TEXT}‸`;
    const phone = pressKeys({ text }, ["expandSelection"]);
    expect(phone.drawing.notice).toBe(EDIT_NOTICES.oversizedSelection);
    expect(phone.field.getText()).toBe(text);
  });

  test("keeps the earlier selection after a move that is too long", () => {
    const line = "x".repeat(EDITING.maxKeptUnits);
    const phone = pressKeys({ text: `${line}y‸` }, [
      "select",
      "left",
      "lineStart",
      "delete",
    ]);
    expect(phone.field.getText()).toBe(`${line}‸`);
  });

  test("does not apply on Android", () => {
    const text = LONGEST_TEXT.repeat(3);
    const phone = pressKeys({ host: "android", text: `${text}‸` }, [
      "expandSelection",
    ]);
    expect(phone.field.selected).toBe(text);
  });
});

test("the segmenter joins no standalone unit with a letter or with itself", () => {
  const units = Array.from({ length: 0x10000 }, (_, unit) => unit)
    .filter(isStandaloneUnit)
    .map((unit) => String.fromCharCode(unit));
  const text = units.map((unit) => `a${unit}${unit}`).join("");
  const joined = intlGraphemes.split(text).filter(({ length }) => length > 1);
  expect(joined).toEqual([]);
});
