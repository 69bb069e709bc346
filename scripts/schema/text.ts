// Identifiers and source text, for both emitters.

export const GENERATED_NOTICE =
  "// Generated from the TypeScript schema by `npm run schema:generate`. Do not edit.";

/** An identifier cannot start with a digit, so "2" gives "value" and "2". */
const splitWords = (name: string): string[] =>
  name
    .replace(/^\d/, "value $&")
    .replace(/([a-z0-9])([A-Z])/g, "$1 $2")
    .split(/[^A-Za-z0-9]+/)
    .filter((word) => word !== "")
    .map((word) => word.toLowerCase());

export const toPascalCase = (name: string): string =>
  splitWords(name)
    .map((word) => word[0].toUpperCase() + word.slice(1))
    .join("");

export const toCamelCase = (name: string): string =>
  toPascalCase(name).replace(/^./, (first) => first.toLowerCase());

export const toConstantCase = (name: string): string =>
  splitWords(name).join("_").toUpperCase();

export const indentLines = (lines: string[], width: number): string[] =>
  lines
    .flatMap((line) => line.split("\n"))
    .map((line) => (line === "" ? "" : " ".repeat(width) + line));

const MAX_INLINE_LENGTH = 80;

/** Separates `items` with commas, on one line if they fit and else one a line. */
export const formatItems = (
  opening: string,
  items: string[],
  closing: string,
  indentWidth: number,
): string => {
  const inline = opening + items.join(", ") + closing;
  if (inline.length <= MAX_INLINE_LENGTH && !inline.includes("\n")) {
    return inline;
  }
  const body = indentLines([items.join(",\n")], indentWidth);
  return [opening, ...body, closing].join("\n");
};

/** Joins top-level declarations into the text of a file. */
export const joinSections = (sections: string[]): string =>
  `${sections.join("\n\n")}\n`;

/** Matches what would be invisible or ambiguous in a string literal. */
export const UNPRINTABLE_PATTERN = /(?! )[\p{C}\p{Z}\p{M}]/gu;
