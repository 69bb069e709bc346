import { parse, type ParseConfig } from "papaparse";

import { FileError } from "../errors";

/** Besides the tab. */
const DELIMITERS = [",", ";", "|"];

/** Column names in lower case with only their letters, the likeliest first. */
const TRIGGER_NAMES = [
  ...["trigger", "abbreviation", "abbr", "shortcut", "keyword", "hotstring"],
  ...["shorthand", "short", "prefix", "key", "replace"],
];
const EXPANSION_NAMES = [
  ...["expansion", "content", "phrase", "replacement", "expandedtext", "with"],
  ...[
    "expandsto",
    "snippet",
    "text",
    "fulltext",
    "body",
    "value",
    "replace",
    "word",
  ],
];

const MAX_TITLE_ROW_COUNT = 5;
const MAX_COLUMN_NAME_UNITS = 100;

export interface Row {
  /** One-based, as a spreadsheet shows it. */
  rowNumber: number;
  cells: string[];
}

export interface Table {
  /** The rows below the header, or all of them if there is none. */
  rows: Row[];
  header: Row | null;
  /** The header's cells as in TRIGGER_NAMES. Empty if there is no header. */
  columnNames: string[];
  columnCount: number;
  triggerColumn: number;
  expansionColumn: number;
}

interface Candidate {
  rows: Row[];
  header: Row | null;
  /** The number of the first row with unbalanced quotes. */
  malformedRowNumber: number | null;
  /** The first cells of the rows that look like a trigger and an expansion. */
  triggers: string[];
}

const isFilled = (cell: string): boolean => cell.trim() !== "";

const listColumnNames = ({ cells }: Row): string[] =>
  cells.map((cell) =>
    cell
      .slice(0, MAX_COLUMN_NAME_UNITS)
      .toLowerCase()
      .replace(/\(.*\)|\P{L}/gu, ""),
  );

const findColumn = (columnNames: string[], knownNames: string[]): number =>
  knownNames
    .map((knownName) =>
      columnNames.findIndex((name) =>
        [knownName, `${knownName}s`].includes(name),
      ),
    )
    .find((index) => index >= 0) ?? -1;

const isHeader = (row: Row): boolean => {
  const names = listColumnNames(row);
  const columns = [TRIGGER_NAMES, EXPANSION_NAMES].map((knownNames) =>
    findColumn(names, knownNames),
  );
  return !columns.includes(-1) && columns[0] !== columns[1];
};

const parseCandidate = (text: string, dialect: ParseConfig): Candidate => {
  const { data, errors } = parse<string[]>(text, { ...dialect, newline: "\n" });
  const rows = data
    .map((cells, index) => ({ rowNumber: index + 1, cells }))
    .filter(({ cells }) => cells.some(isFilled));
  return {
    rows,
    header: rows.slice(0, MAX_TITLE_ROW_COUNT + 1).find(isHeader) ?? null,
    malformedRowNumber: errors.length > 0 ? (errors[0].row ?? 0) + 1 : null,
    triggers: rows
      .map(({ cells }) => cells.filter(isFilled))
      // In "a;,text" the semicolon belongs to the trigger.
      .filter(
        ([first, second]) =>
          /^ *\S+ *$/.test(first) && /^[^,;]/.test(second ?? ""),
      )
      .map(([first]) => first),
  };
};

/** Negative if `first` is the likelier reading of the file. */
const compareCandidates = (first: Candidate, second: Candidate): number =>
  Number(second.header !== null) - Number(first.header !== null) ||
  second.triggers.length - first.triggers.length ||
  Number(first.malformedRowNumber !== null) -
    Number(second.malformedRowNumber !== null) ||
  // In "sig;Hello, world" the earlier delimiter is the real one.
  first.triggers.join("").length - second.triggers.join("").length;

/**
 * Removes the space after each delimiter if most cells have one. Otherwise it
 * is content, unless a quoted cell follows it.
 */
const removePadding = (text: string, delimiter: string): string => {
  const cellPattern = new RegExp(
    `(^|[${delimiter}])( ?)(?:((?:"[^"]*")+)|[^${delimiter}\\n]+)`,
    "gm",
  );
  let paddedSurplus = 0;
  for (const [, start, padding, quotedCell] of text.matchAll(cellPattern)) {
    if (start === delimiter && quotedCell === undefined) {
      paddedSurplus += padding === "" ? -1 : 1;
    }
  }
  return text.replace(
    cellPattern,
    (match: string, start: string, padding: string, quotedCell?: string) =>
      paddedSurplus > 0 || quotedCell !== undefined
        ? start + match.slice(start.length + padding.length)
        : match,
  );
};

const chooseCandidate = (text: string): Candidate => {
  const quotedTabs = parseCandidate(text, { delimiter: "\t" });
  // Tab-separated text often has no quoting, and then a quote is content.
  const tabs =
    quotedTabs.malformedRowNumber === null
      ? quotedTabs
      : parseCandidate(text, { delimiter: "\t", fastMode: true });
  const others = DELIMITERS.filter((delimiter) => text.includes(delimiter)).map(
    (delimiter) =>
      parseCandidate(removePadding(text, delimiter), { delimiter }),
  );
  return [tabs, ...others].sort(compareCandidates)[0];
};

/** Returns null if `text` is not a table of triggers and expansions. */
export const parseTable = (text: string): Table | null => {
  // Excel's delimiter hint is not a row.
  const { rows, header, malformedRowNumber, triggers } = chooseCandidate(
    text.replace(/^sep=.\n/i, ""),
  );
  const wideRows = rows.filter(({ cells }) => cells.length > 1);
  const isTable =
    wideRows.length * 2 >= rows.length &&
    new Set(triggers).size * 4 > wideRows.length;
  if (header === null && !isTable) return null;
  if (malformedRowNumber !== null) {
    throw new FileError(
      `Row ${malformedRowNumber} has a quotation mark that isn't closed or doubled.`,
    );
  }

  if (header !== null) {
    const columnNames = listColumnNames(header);
    return {
      rows: rows
        .slice(rows.indexOf(header))
        .filter(({ cells }) => cells.join() !== header.cells.join()),
      header,
      columnNames,
      columnCount: columnNames.length,
      triggerColumn: findColumn(columnNames, TRIGGER_NAMES),
      expansionColumn: findColumn(columnNames, EXPANSION_NAMES),
    };
  }
  const cellCounts = wideRows
    .map(({ cells }) => cells.length)
    .sort((first, second) => first - second);
  const triggerColumn = wideRows.reduce(
    (column, { cells }) => Math.min(column, cells.findIndex(isFilled)),
    Infinity,
  );
  return {
    rows,
    header,
    columnNames: [],
    columnCount: cellCounts[Math.floor((cellCounts.length - 1) / 2)],
    triggerColumn,
    expansionColumn: triggerColumn + 1,
  };
};
