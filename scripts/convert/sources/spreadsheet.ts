import { parseTemplate } from "@/records/macroTemplate";

import { FileError, SnippetError } from "../errors";
import type { ExpansionBuilder } from "../expansionBuilder";
import type { Snippet, SnippetFile } from "../snippetFile";
import { parseTable, type Row, type Table } from "./table";
import {
  addTextExpanderContent,
  hasAmbiguousMacro,
  hasDistinctiveMacro,
} from "./textExpander";

export type TableFormat = "spreadsheet" | "textexpander";

/** Abbreviation, content and label. */
const TEXT_EXPANDER_COLUMN_COUNT = 3;

const getTrigger = (table: Table, { cells }: Row): string =>
  (cells[table.triggerColumn] ?? "").trim();

const getContent = (table: Table, { cells }: Row): string =>
  cells[table.expansionColumn] ?? "";

const detectFormat = (table: Table, contents: string[]): TableFormat => {
  const hasExportColumns =
    table.header === null
      ? table.columnCount - table.triggerColumn >= TEXT_EXPANDER_COLUMN_COUNT
      : ["abbreviation", "label"].every((name) =>
          table.columnNames.includes(name),
        );
  return contents.some(hasDistinctiveMacro) ||
    (hasExportColumns && contents.some(hasAmbiguousMacro))
    ? "textexpander"
    : "spreadsheet";
};

const listNotes = (table: Table, format: TableFormat): string[] => {
  if (table.header !== null) {
    return table.header.rowNumber === 1
      ? []
      : [
          `Row ${table.header.rowNumber} is the header; the rows above it were not converted.`,
        ];
  }
  const hasUnusedCells = table.rows.some(({ cells }) =>
    cells.slice(table.expansionColumn + 1, table.columnCount).some(Boolean),
  );
  return format === "spreadsheet" && hasUnusedCells
    ? ["Only the first two columns were converted."]
    : [];
};

/** Returns undefined if the table has no such column or the cell is empty. */
const getOption = (
  table: Table,
  { cells }: Row,
  name: string,
): boolean | undefined => {
  const cell = cells[table.columnNames.indexOf(name.toLowerCase())]?.trim();
  return cell ? /^(?:true|yes|y|on|x|1)$/i.test(cell) : undefined;
};

/** Reads a CSV or TSV file, detecting its format unless `forcedFormat` is set. */
export const readSpreadsheet = (
  text: string,
  forcedFormat?: TableFormat,
): SnippetFile => {
  const table = parseTable(text);
  if (table === null) {
    throw new FileError(
      "Unknown format. Expected a file from espanso, Apple Text Replacements, Gboard, TextExpander or VS Code, or a CSV or TSV file whose columns are trigger and expansion.",
    );
  }
  const contents = table.rows.map((row) => getContent(table, row));
  const format = forcedFormat ?? detectFormat(table, contents);
  const contentsByTrigger = new Map(
    table.rows.map((row) => [getTrigger(table, row), getContent(table, row)]),
  );

  const addRow = (builder: ExpansionBuilder, row: Row): void => {
    const content = getContent(table, row);
    const columnCount =
      format === "textexpander"
        ? Math.max(table.columnCount, TEXT_EXPANDER_COLUMN_COUNT)
        : table.columnCount;
    if (row.cells.slice(columnCount).some(Boolean)) {
      throw new SnippetError(
        "It has more cells than the other rows. Put its text in double quotes.",
      );
    }
    if (format === "textexpander") {
      addTextExpanderContent(builder, content, contentsByTrigger);
    } else if (getOption(table, row, "variables")) {
      for (const part of parseTemplate(content)) builder.addPart(part);
    } else {
      builder.addTextWithStops(content);
    }
  };

  const snippets = table.rows.map((row): Snippet => ({
    location: `row ${row.rowNumber}`,
    triggers: [getTrigger(table, row)],
    buildExpansion: (builder) => addRow(builder, row),
    enabled: getOption(table, row, "enabled"),
    immediate: getOption(table, row, "immediate"),
    propagateCase: getOption(table, row, "propagateCase"),
    variables: getOption(table, row, "variables"),
  }));

  const notes = listNotes(table, format);
  const isAmbiguous =
    contents.some(hasAmbiguousMacro) && !contents.some(hasDistinctiveMacro);
  if (forcedFormat === undefined && isAmbiguous) {
    notes.push(
      format === "spreadsheet"
        ? "Codes such as %Y were kept as text. To convert them, pass --format textexpander."
        : "Codes such as %Y were converted. To keep them as text, pass --format spreadsheet.",
    );
  }
  return {
    description:
      format === "spreadsheet" ? "a spreadsheet" : "a TextExpander export",
    snippets,
    notes,
  };
};
