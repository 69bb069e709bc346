import type { CaseExceptions } from "@/schema/language";

import type { LanguageDefinition } from "./definitions";

const GEORGIAN_LETTERS = "აბგდევზთიკლმნოპჟრსტუფქღყშჩცძწჭხჯჰ";

const GREEK_ACCENTED_VOWELS = "άέήίόύώΆΈΉΊΌΎΏ";

/** Only the accent shows that these pairs are not diphthongs. */
const GREEK_HIATUSES = [
  "άι",
  "άυ",
  "έι",
  "έυ",
  "όι",
  "όυ",
  "ύι",
  "Άι",
  "Άυ",
  "Έι",
  "Όι",
];

const ACUTE_ACCENT = "\u0301";
const DOT_ABOVE = "\u0307";
const DIALYTIKA = "\u0308";

const toUnaccentedCapitals = (text: string): string =>
  text
    .normalize("NFD")
    .replace(ACUTE_ACCENT, "")
    .toUpperCase()
    .normalize("NFC");

const createTable = (
  keys: Iterable<string>,
  getValue: (key: string) => string,
): Record<string, string> =>
  Object.fromEntries([...keys].map((key) => [key, getValue(key)]));

/**
 * Greek and Georgian letters follow their own rules whichever language is
 * active, since no other language shares them.
 */
export const compileCaseExceptions = ({
  caseExceptions,
}: LanguageDefinition): CaseExceptions => {
  const capitals = {
    // Unicode maps these to Mtavruli, which is a style for headings.
    ...createTable(GEORGIAN_LETTERS, (letter) => letter),
    ...createTable("ΐΰ", toUnaccentedCapitals),
  };
  return {
    upperCase: {
      ...capitals,
      ...createTable(GREEK_ACCENTED_VOWELS, toUnaccentedCapitals),
      ...createTable(GREEK_HIATUSES, (pair) =>
        toUnaccentedCapitals(pair + DIALYTIKA),
      ),
      ...caseExceptions?.upperCase,
    },
    lowerCase: { İ: "i", [`I${DOT_ABOVE}`]: "i", ...caseExceptions?.lowerCase },
    titleCase: { ...capitals, ß: "Ss", ...caseExceptions?.titleCase },
  };
};
