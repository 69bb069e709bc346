import { parse } from "papaparse";

import type { Snippet, SnippetFile } from "../snippetFile";

const HEADER_PREFIX = "# Gboard Dictionary";
const FORMAT_PREFIX = `${HEADER_PREFIX} format:`;

/** A shortcut, a word, an optional language tag and an optional fourth column. */
const ROW_PATTERN = /^[^\t]*\t[^\t]+\t([a-z]{2,3}(?:[-_]\w+)?)?(?:\t[^\t]*)?$/;

const HEADER_PATTERN = new RegExp(`^"?${HEADER_PREFIX}`, "m");

/** A shortcut can start with "#" too, but then a word follows it. */
const isEntry = ([firstCell, ...otherCells]: string[]): boolean =>
  firstCell.startsWith("#")
    ? !firstCell.startsWith(HEADER_PREFIX) && otherCells.some(Boolean)
    : (firstCell + otherCells.join("")).trim() !== "";

export const isGboard = (text: string): boolean => {
  if (HEADER_PATTERN.test(text)) return true;
  const matches = text
    .split("\n")
    .filter((line) => isEntry(line.split("\t")))
    .map((line) => ROW_PATTERN.exec(line));
  return (
    matches.every((match) => match !== null) &&
    matches.some(([, languageTag = ""]) => /^..$|[-_]/.test(languageTag))
  );
};

/** Gboard writes tabs and no quoting. A spreadsheet may save it otherwise. */
const splitRows = (text: string): string[][] => {
  const hasTabs = text.includes("\t");
  const hasMoreSemicolons = text.split(";").length > text.split(",").length;
  const csvDelimiter = hasMoreSemicolons ? ";" : ",";
  return parse<string[]>(text, {
    delimiter: hasTabs ? "\t" : csvDelimiter,
    newline: "\n",
    fastMode: hasTabs && !text.includes(`"${HEADER_PREFIX}`),
  }).data;
};

export const readGboard = (text: string): SnippetFile => {
  const rows = splitRows(text);
  const columnNames = rows
    .find(([firstCell]) => firstCell.startsWith(FORMAT_PREFIX))
    ?.map((cell) => cell.replace(FORMAT_PREFIX, "").trim().toLowerCase()) ?? [
    "shortcut",
    "word",
  ];
  const snippets = rows.flatMap((cells, index): Snippet[] => {
    if (!isEntry(cells)) return [];
    const getCell = (name: string): string =>
      cells[columnNames.indexOf(name)] ?? "";
    return [
      {
        location: `line ${index + 1}`,
        triggers: [getCell("shortcut").trim()],
        buildExpansion: (builder) => builder.addText(getCell("word")),
      },
    ];
  });
  return { description: "a Gboard dictionary", snippets, notes: [] };
};
