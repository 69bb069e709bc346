import { formatRecord, listClipTexts } from "@test/fixtures/records";
import { intlGraphemes } from "@test/standIns/graphemes";
import { MemoryStore } from "@test/standIns/memoryStore";
import * as fc from "fast-check";

import { createExcerpt } from "@/records/clipExcerpt";
import { addClip, readClipSummaries } from "@/records/clips";
import { LIMITS } from "@/schema/limits";

const METADATA = {
  pinned: true,
  copiedAt: "2027-01-05T09:30:00.000Z",
  sequence: 7,
};

const summarizeEntry = (json: string) =>
  readClipSummaries(new MemoryStore({ "clip:1": json }));

afterEach(() => jest.restoreAllMocks());

describe("a clip's summary", () => {
  test("has both ends of a long text", () => {
    const text = "a".repeat(5_000) + "z".repeat(5_000);
    expect(summarizeEntry(formatRecord({ text, ...METADATA }))).toMatchObject([
      { excerpt: `${"a".repeat(128)}…${"z".repeat(128)}` },
    ]);
  });

  test("is that of the whole record, for any escapes and any field order", () => {
    const run = fc
      .tuple(
        fc.constantFrom("abcdefg", "u", "\\", '"', "\n", "\u0001", "😀", "字"),
        fc.integer({ min: 1, max: 300 }),
      )
      .map(([unit, count]) => unit.repeat(count));
    const names = ["version", "text", ...Object.keys(METADATA)];
    fc.assert(
      fc.property(
        fc.array(run, { minLength: 1, maxLength: 40, size: "max" }),
        fc.shuffledSubarray(names, { minLength: names.length }),
        (runs, fieldOrder) => {
          const text = runs.join("");
          const json = JSON.stringify(
            { version: 1, text, ...METADATA },
            fieldOrder,
          );
          expect(summarizeEntry(json)).toEqual([
            { id: "1", ...METADATA, excerpt: createExcerpt(text) },
          ]);
        },
      ),
      { seed: 1, numRuns: 2_000 },
    );
  });

  test("has a pin that lies between the text and a long unknown field", () => {
    const { copiedAt, sequence } = METADATA;
    const text = "a".repeat(5_000);
    const json = formatRecord({
      copiedAt,
      sequence,
      text,
      pinned: true,
      note: text,
    });
    expect(summarizeEntry(json)).toMatchObject([{ pinned: true }]);
  });

  test("is read without parsing the middle of a long text", () => {
    const text = "123\n".repeat(5_000);
    const json = formatRecord({ text, ...METADATA });
    const parse = jest.spyOn(JSON, "parse");
    summarizeEntry(json);
    const parsedText = parse.mock.calls.map(([source]) => source).join("");
    expect(parsedText.length).toBeLessThan(2_500);
  });
});

describe("adding a clip", () => {
  const addTexts = (...texts: string[]) => {
    const store = new MemoryStore();
    const results = texts.map((text) => addClip(store, intlGraphemes, text, 0));
    return { results, storedTexts: listClipTexts(store) };
  };
  const padding = "x".repeat(5_000);

  test("keeps two texts that differ only in the middle", () => {
    const texts = ["1", "2"].map((middle) => padding + middle + padding);
    expect(addTexts(...texts).storedTexts).toEqual([texts[1], texts[0]]);
  });

  test("moves a long duplicate to the top", () => {
    expect(addTexts(padding, "b", padding).storedTexts).toEqual([padding, "b"]);
  });

  test("accepts the most flags that the length limit allows", () => {
    expect(addTexts("🇩🇪".repeat(LIMITS.clipLength)).results).toEqual(["saved"]);
  });

  test("refuses one grapheme that is over the UTF-16 limit", () => {
    const text = "e" + "\u0301".repeat(LIMITS.clipUnits);
    expect(addTexts(text).results).toEqual(["tooLong"]);
  });
});
