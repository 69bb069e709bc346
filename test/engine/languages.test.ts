import { LANGUAGE_CATALOG } from "@/keyboard/config/languages/catalog";
import { LANGUAGE_IDS } from "@/keyboard/config/languages/compileLanguage";
import { LANGUAGE_DEFINITIONS } from "@/keyboard/config/languages/definitions";
import { LANGUAGE_NOTICES } from "@/keyboard/config/parameters/languages";
import type { Key } from "@/keyboard/engine/layout/types";
import { LAYOUTS, type Settings } from "@/schema/settings";

import alphabets from "../fixtures/alphabets.json";
import { type Keyboard, readEntry, startKeyboard } from "./keyboard";
import { getLetterFrequency } from "./letterFrequency";
import { createTapKeyboard } from "./tapKeyboard";

/** Each language's letters and marks: the exemplar characters of Unicode CLDR 48. */
const ALPHABETS: Record<string, string> = alphabets;

const ASCII_SYMBOLS = "0123456789!\"#$%&'()*+,-./:;<=>?@[\\]^_`{|}~";

/** Unicode maps these letters to several code points. */
const SINGLE_CAPITALS: Record<string, string | undefined> = {
  ß: "ẞ",
  ΐ: "Ϊ",
  ΰ: "Ϋ",
};

/** A few occurrences in the counted text, which is sampling noise. */
const FREQUENCY_TOLERANCE = 0.0001;

const ARRANGEMENTS = LANGUAGE_CATALOG.flatMap(({ tag, arrangements }) =>
  arrangements.map(({ languageId }) => [languageId, tag]),
);

const listKeys = (languageId: string, settings: Partial<Settings> = {}) =>
  createTapKeyboard({ ...settings, languages: [languageId] }, { width: 320 })
    .layout.keys;

const listOneTouchOutputs = (keys: Key[]) =>
  keys.flatMap(({ outputs, sideOutputs, shiftedOutputs }) => [
    ...outputs.slice(0, 2),
    ...sideOutputs,
    shiftedOutputs[0],
  ]);

const findMissing = (expected: Iterable<string>, actual: string[]) =>
  [...expected].filter((character) => !actual.includes(character));

test("the catalogue has the languages of the alphabets", () => {
  expect(LANGUAGE_CATALOG.map(({ tag }) => tag).sort()).toEqual(
    Object.keys(ALPHABETS).sort(),
  );
});

test("every resource id is safe in a file name", () => {
  expect(LANGUAGE_IDS.filter((id) => !/^[a-z_-]+$/.test(id))).toEqual([]);
});

describe.each(ARRANGEMENTS)("%s", (languageId, tag) => {
  const keyboards = LAYOUTS.flatMap((layout) =>
    [5, 6].map((rowMode) => listKeys(languageId, { layout, rowMode })),
  );
  const findUnreachable = (
    characters: Iterable<string>,
    listOutputs: (keys: Key[]) => string[],
  ) => keyboards.flatMap((keys) => findMissing(characters, listOutputs(keys)));

  test("types every letter of its alphabet", () => {
    expect(
      findUnreachable(ALPHABETS[tag], (keys) =>
        keys.flatMap(({ outputs }) => outputs),
      ),
    ).toEqual([]);
  });

  test("types every capital under Shift", () => {
    const capitals = [...ALPHABETS[tag]].map((letter) =>
      tag === "ka"
        ? letter
        : (SINGLE_CAPITALS[letter] ??
          letter.toLocaleUpperCase(tag === "tr" ? tag : "en")),
    );
    expect(
      findUnreachable(capitals, (keys) =>
        keys.flatMap(({ shiftedOutputs }) => shiftedOutputs),
      ),
    ).toEqual([]);
  });

  test("types every ASCII symbol with one touch", () => {
    expect(findUnreachable(ASCII_SYMBOLS, listOneTouchOutputs)).toEqual([]);
  });

  test("has no key twice", () => {
    const repeatedIds = keyboards.flatMap((keys) =>
      keys
        .map(({ id }) => id)
        .filter((id, index, ids) => ids.indexOf(id) < index),
    );
    expect(repeatedIds).toEqual([]);
  });
});

describe.each(LANGUAGE_CATALOG)("$englishName", ({ tag }) => {
  test("types its own punctuation with one touch", () => {
    const { punctuation = "" } = LANGUAGE_DEFINITIONS[tag];
    expect(
      findMissing(
        punctuation,
        listOneTouchOutputs(listKeys(tag, { rowMode: 5 })),
      ),
    ).toEqual([]);
  });

  test("has the commoner of two side letters to the right", () => {
    const reversedPairs = listKeys(tag)
      .map(({ sideOutputs }) => sideOutputs)
      .filter(
        ([right, left]) =>
          left !== undefined &&
          getLetterFrequency(tag, left) >
            getLetterFrequency(tag, right) + FREQUENCY_TOLERANCE,
      );
    expect(reversedPairs).toEqual([]);
  });
});

test.each([
  ["en", "standard", 10],
  ["de", "standard", 11],
  ["ru", "standard", 11],
  ["en", "coding", 11],
  ["es", "coding", 12],
  ["ru", "coding", 13],
] as const)(
  "%s on %s fits into %i columns",
  (languageId, layout, columnCount) => {
    const letterWidths = listKeys(languageId, { layout })
      .filter(({ id }) => ALPHABETS[languageId].includes(id))
      .map(({ cell }) => cell.width);
    expect(Math.min(...letterWidths)).toBeCloseTo(320 / columnCount);
  },
);

describe("the language panel", () => {
  const openPanel = (languages: string[]): Keyboard => {
    const keyboard = startKeyboard({ settings: { languages } });
    for (const keyId of ["tools", "settings", "languages"])
      keyboard.driver.tapKey(keyId);
    return keyboard;
  };

  test("keeps the ids of a later release when it adds a language", () => {
    const { phone, driver } = openPanel(["vi", "en"]);
    driver.tapKey("language:de");
    expect(readEntry(phone, "shared", "settings").languages).toEqual([
      "en",
      "de",
      "vi",
    ]);
  });

  test("reports a full list", () => {
    const { phone, driver } = openPanel(
      Array.from({ length: 39 }, (_, index) => `x${index}`),
    );
    driver.tapKey("language:de");
    expect(phone.drawing.notice).toBe(LANGUAGE_NOTICES.tooManyLanguages);
  });

  test("ends with the other arrangements of the enabled languages", () => {
    const { phone, driver } = openPanel(["en"]);
    for (let page = 0; page < 3; page += 1) driver.tapKey("nextPage");
    driver.tapKey("language:en:colemak");
    driver.tapKey("a", [1, 0]);
    expect(phone.field.before).toBe("r");
  });
});

test("the drawing has the active language's tag", () => {
  const { phone, driver } = startKeyboard({
    settings: { languages: ["en", "de:dvorak"] },
  });
  driver.swipeKey("space");
  expect(phone.drawing.languageTag).toBe("de");
});
