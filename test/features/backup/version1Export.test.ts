import { createMacro } from "@test/fixtures/records";
import * as fc from "fast-check";

import { parseText, readFixture } from "./backupHelpers";
import {
  applySmartPunctuation,
  LOSSLESS_TRANSFORMS,
  quoteLines,
  wrapAtColumn,
  wrapAtSpaces,
  wrapKeepingSpaces,
  wrapSplittingWords,
} from "./mailTransforms";

// Every later release must import this fixture, so it is never edited.
const text = readFixture("backupVersion1.txt");

const SENTENCE = "Thanks for writing. I am away -> back on Monday, Zoë.";
const WRAPPERS = [
  wrapAtColumn,
  wrapAtSpaces,
  wrapKeepingSpaces,
  wrapSplittingWords,
];

/** Adds a macro with the trigger "first" as version 1 would have exported it. */
const prependMacro = (expansion: string) =>
  text.replace(
    '"macros": [\n',
    (line) =>
      `${line}    ${JSON.stringify(createMacro("first", expansion))},\n`,
  );

const removeLine = (content: string) =>
  text
    .split("\n")
    .filter((line) => !line.includes(content))
    .join("\n");

test("a version 1 export parses", () => {
  expect(parseText(text)).toMatchObject({
    settings: { layout: "coding", heightPct: 115 },
    macros: [
      { trigger: "sig", expansion: "Best regards,\nZoë 👩🏽‍💻" },
      { trigger: ";log", expansion: 'console.log("$|$");' },
      { trigger: "brb", enabled: false },
    ],
    remaps: [{ layout: "coding", keyId: "q", primary: "ä" }],
    skippedItems: [],
    warnings: [],
  });
});

test("its calibration moves from key ids to positions", () => {
  expect(parseText(text).calibration).toEqual({
    sampleCount: 258,
    items: [
      { row: 3, x: 0.25, dx: 0.12, dy: -0.08, n: 200 },
      { row: 3, x: 0.45, dx: -0.05, dy: 0.2, n: 31 },
    ],
  });
});

test.each(Object.entries(LOSSLESS_TRANSFORMS))(
  "%s makes no difference",
  (_name, transformText) => {
    expect(parseText(transformText(text))).toEqual(parseText(text));
  },
);

test.each(WRAPPERS)("%p at 76 columns leaves the macros intact", (wrapText) => {
  expect(parseText(wrapText(text)).macros).toEqual(parseText(text).macros);
});

test.each<[string, (text: string) => string]>([
  ["wrapped at spaces", wrapAtSpaces],
  ["wrapped after spaces", wrapKeepingSpaces],
  ["wrapped and then quoted", (text) => quoteLines(wrapAtSpaces(text))],
  ["quoted and then wrapped", (text) => wrapAtSpaces(quoteLines(text))],
])("a long macro that is %s needs no warning", (_name, transformText) => {
  const original = prependMacro(Array(9).fill(SENTENCE).join(" "));
  expect(parseText(transformText(original))).toEqual(parseText(original));
});

test("a wrapped macro is either exact or named in a warning", () => {
  const word = fc.oneof(
    fc.constantFrom(">", "-", "e-mail", "]", "},", '"a":', "\\", "\n"),
    fc.constantFrom("привет", "👩🏽", "x".repeat(90)),
    fc.stringMatching(/^[a-z]{1,12}$/),
  );
  fc.assert(
    fc.property(
      fc.array(word, { minLength: 1, maxLength: 60, size: "max" }),
      fc.constantFrom(...WRAPPERS),
      fc.integer({ min: 60, max: 80 }),
      fc.constantFrom("", "> ", ">"),
      (words, wrapText, width, prefix) => {
        const expansion = words.join(" ");
        const { macros, warnings } = parseText(
          quoteLines(wrapText(prependMacro(expansion), width), prefix),
        );
        if (warnings.join().includes('"first"')) {
          expect(macros[0].expansion.replaceAll(" ", "")).toBe(words.join(""));
        } else {
          expect(macros[0].expansion).toBe(expansion);
        }
      },
    ),
    { seed: 1, numRuns: 1_000 },
  );
});

test.each([
  "a@b.example<mailto:a@b.example>",
  "b.example <http://b.example>",
  "https://eur01.safelinks.protection.outlook.com/?url=b.example",
])("the rewritten address %s is named in a warning", (expansion) => {
  expect(parseText(prependMacro(expansion)).warnings).toEqual([
    expect.stringContaining('rewritten an address or link in "first"'),
  ]);
});

test("one kept space does not join the words at other breaks", () => {
  const original = prependMacro(Array(9).fill(SENTENCE).join(" "));
  const variant = wrapAtSpaces(original).replace('"settings":', "$& ");
  expect(parseText(variant).macros).toEqual(parseText(original).macros);
});

test("a lost character is named in a warning", () => {
  expect(parseText(text.replace("ë", "\ufffd")).warnings).toEqual([
    expect.stringContaining('lost on the way in "sig"'),
  ]);
});

test.each(['"settings"', '"coding:q"', '";log"', '"brb"'])(
  "a missing %s line gives a warning",
  (content) => {
    expect(parseText(removeLine(content)).warnings).toEqual([
      expect.stringMatching(/lines are missing/i),
    ]);
  },
);

test("curly quotes are straightened, with a warning", () => {
  expect(parseText(applySmartPunctuation(text))).toEqual({
    ...parseText(text),
    warnings: [expect.stringContaining("quotation marks were made curly")],
  });
});

test("a syntax error has its position in the pasted text", () => {
  const variant = `Hi\n${quoteLines(text.replace('"part": 1,', '"part": 1'))}`;
  expect(() => parseText(variant)).toThrow("line 7, column 5.");
});

test("an export truncated at any index after its format is cut off", () => {
  for (let length = 50; length < text.length; length += 1) {
    expect(() => parseText(text.slice(0, length))).toThrow("cut off");
  }
});
