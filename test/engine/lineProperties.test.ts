import * as fc from "fast-check";

import type { EditorOptions } from "../editors/editorOptions";
import { HOST_NAMES, type HostName } from "../replay/hosts";
import { activateEditKey } from "./editKeys";
import { startKeyboard } from "./keyboard";
import { createPropertyParameters } from "./propertyParameters";

const PARAMETERS = createPropertyParameters(50);

/** Few distinct lines, so that equal neighbours are common. */
const LINES = ["", "a", "a", "b!", "  - a", "😀 b", `!${"ab ".repeat(30)}`];

/** Has the cursor at the end of a line that is not empty. */
const documents = fc
  .tuple(
    fc.array(fc.constantFrom(...LINES), { maxLength: 3 }),
    fc.constantFrom(...LINES.slice(1)),
    fc.array(fc.constantFrom(...LINES), { maxLength: 3 }),
  )
  .map(([above, line, below]) => [...above, `${line}‸`, ...below]);

const createKeyList = (keyIds: string[]) =>
  fc.array(fc.constantFrom(...keyIds), { minLength: 1, maxLength: 5 });

const LINE_KEYS = ["duplicateLine", "moveLineUp", "moveLineDown"];

/** A naive editor that sees all the lines. */
const applyLineKey = (lines: string[], keyId: string) => {
  const index = lines.findIndex((line) => line.includes("‸"));
  if (keyId === "duplicateLine")
    return lines.toSpliced(index, 0, lines[index].replace("‸", ""));
  const target = keyId === "moveLineUp" ? Math.max(0, index - 1) : index + 1;
  return lines.toSpliced(index, 1).toSpliced(target, 0, lines[index]);
};

const timings = fc.record({
  delayMs: fc.constantFrom(10, 60, 250),
  pauseMs: fc.constantFrom(60_000, 0, 45, 150, 400),
});

const pressKeys = (
  host: HostName,
  text: string,
  keyIds: string[],
  {
    pauseMs,
    stallMs = 0,
    ...editor
  }: Partial<EditorOptions> & { pauseMs: number; stallMs?: number },
) => {
  const keyboard = startKeyboard({
    host,
    text,
    editor,
    settings: { layout: "markdown" },
  });
  const { phone } = keyboard;
  phone.runUntilIdle();
  for (const keyId of keyIds) {
    activateEditKey(keyboard, keyId);
    phone.advanceTime(pauseMs);
    if (stallMs > 0) phone.stallApp(stallMs);
  }
  phone.runUntilIdle();
  return phone.field;
};

const countOccurrences = (text: string, part: string) =>
  text.split(part).length - 1;

describe.each(HOST_NAMES)("on the %s host", (host) => {
  test("lines duplicate and move as in a whole-document editor", () => {
    const property = fc.property(
      documents,
      createKeyList(LINE_KEYS),
      timings,
      (lines, keyIds, timing) => {
        expect(
          pressKeys(host, lines.join("\n"), keyIds, timing).getText(),
        ).toBe(keyIds.reduce(applyLineKey, lines).join("\n"));
      },
    );
    fc.assert(property, PARAMETERS);
  });

  test("one undo takes back a line command", () => {
    const keyIds = fc.constantFrom(...LINE_KEYS, "comment");
    const property = fc.property(
      documents,
      keyIds,
      timings,
      (lines, keyId, timing) => {
        const text = lines.join("\n");
        expect(pressKeys(host, text, [keyId, "undo"], timing).getText()).toBe(
          text,
        );
      },
    );
    fc.assert(property, PARAMETERS);
  });

  test("a text with CRLF gets no other line ending", () => {
    const keyLists = createKeyList([
      ...LINE_KEYS,
      "continueLine",
      "codeBlock",
      "rule",
    ]);
    const property = fc.property(
      documents,
      keyLists,
      timings,
      (lines, keyIds, timing) => {
        const { value } = pressKeys(
          host,
          [...lines, "a"].join("\r\n"),
          keyIds,
          timing,
        );
        expect(value.replaceAll("\r\n", "")).not.toMatch(/[\r\n]/);
      },
    );
    fc.assert(property, PARAMETERS);
  });

  test("a full, filtering or stalled field loses no character", () => {
    const faults = fc.record({
      freeUnits: fc.constantFrom(0, 1, 3, 1_000),
      acceptsOnly: fc.constantFrom("ab !-\n😀", "ab -\n", "ab !-"),
      stallMs: fc.constantFrom(0, 200, 810),
    });
    const property = fc.property(
      documents,
      createKeyList(LINE_KEYS),
      timings,
      faults,
      (lines, keyIds, timing, { freeUnits, ...fault }) => {
        const text = lines.join("\n");
        const maxLength = text.replace("‸", "").length + freeUnits;
        const { value } = pressKeys(host, text, keyIds, {
          ...timing,
          ...fault,
          maxLength,
        });
        const lost = [..."ab !-\n😀"].filter(
          (character) =>
            countOccurrences(value, character) <
            countOccurrences(text, character),
        );
        expect({ value, lost }).toMatchObject({ lost: [] });
      },
    );
    fc.assert(property, PARAMETERS);
  });
});
