import {
  createRemap,
  FAMILY_EMOJI,
  formatRecord,
} from "@test/fixtures/records";
import { intlGraphemes } from "@test/standIns/graphemes";
import { MemoryStore } from "@test/standIns/memoryStore";
import * as fc from "fast-check";

import { takeGraphemes } from "@/records/graphemeCount";
import { findMacroFieldError } from "@/records/macroRules";
import { loadRemaps } from "@/records/recovery";
import { isValidKeyOutput } from "@/records/remapRules";

describe.each([
  "3164",
  "2800",
  "FE0F",
  "115F",
  "FFA0",
  "034F",
  "17B4",
  "E0100",
])("U+%s alone", (hex) => {
  const text = String.fromCodePoint(parseInt(hex, 16));

  test("is refused as a key's output", () => {
    expect(isValidKeyOutput(intlGraphemes, text)).toBe(false);
  });

  test("is refused as a trigger", () => {
    expect(findMacroFieldError(intlGraphemes, "trigger", text)).toBe(
      "Trigger can't contain invisible characters.",
    );
  });

  test("leaves a stored remap whole", () => {
    const items = [{ ...createRemap("q", "ä"), longPress: [text, "λ"] }];
    const store = new MemoryStore({ remaps: formatRecord({ items }) });
    expect(loadRemaps(store, intlGraphemes)).toMatchObject({
      status: "valid",
      items,
    });
  });
});

test.each(["❤️", "1️⃣", "⠁", "ㄱ", "\u0301"])(
  "%s is a valid key output",
  (text) => {
    expect(isValidKeyOutput(intlGraphemes, text)).toBe(true);
  },
);

describe("takeGraphemes", () => {
  test("agrees with segmenting the whole text", () => {
    const run = fc
      .tuple(
        fc.constantFrom("a", "\u0301", "🇩", "\r\n", "😀", FAMILY_EMOJI),
        fc.integer({ min: 1, max: 600 }),
      )
      .map(([unit, count]) => unit.repeat(Math.ceil(count / unit.length)));
    fc.assert(
      fc.property(
        fc.array(run, { maxLength: 6 }),
        fc.nat(2_000),
        (runs, maxCount) => {
          const text = runs.join("");
          expect(takeGraphemes(intlGraphemes, text, maxCount)).toEqual(
            intlGraphemes.split(text).slice(0, maxCount),
          );
        },
      ),
      { seed: 1, numRuns: 200 },
    );
  });

  test("splits only short chunks after a long grapheme", () => {
    const split = jest.fn(intlGraphemes.split);
    const text = "e" + "\u0301".repeat(40_000) + "a".repeat(20_000);
    takeGraphemes({ ...intlGraphemes, split }, text, 20_001);
    const lengths = split.mock.calls.map(([chunk]) => chunk.length);
    expect(Math.max(...lengths)).toBe(256);
  });
});
