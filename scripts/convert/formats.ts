import { FileError } from "./errors";
import type { SnippetFile } from "./snippetFile";
import { isPropertyList, readApple } from "./sources/apple";
import { isEspanso, readEspanso } from "./sources/espanso";
import { isGboard, readGboard } from "./sources/gboard";
import { readSpreadsheet } from "./sources/spreadsheet";
import { isJson, readVscode } from "./sources/vscode";

const READERS = {
  espanso: readEspanso,
  apple: readApple,
  gboard: readGboard,
  vscode: readVscode,
  textexpander: (text: string) => readSpreadsheet(text, "textexpander"),
  spreadsheet: (text: string) => readSpreadsheet(text, "spreadsheet"),
};

export type Format = keyof typeof READERS;

export const FORMATS = Object.keys(READERS) as Format[];

const CODE_FENCE_PATTERN = /^\s*```\w*(\n[^]*\n)```\s*$/;

const detectReader = (text: string): ((text: string) => SnippetFile) => {
  if (isPropertyList(text)) return readApple;
  if (isJson(text)) return readVscode;
  if (isEspanso(text)) return readEspanso;
  return isGboard(text) ? readGboard : readSpreadsheet;
};

/** Detects the format from the content unless `format` is set. */
export const readSnippetFile = (
  fileText: string,
  format?: Format,
): SnippetFile => {
  const text = fileText
    .replace(/\r\n?/g, "\n")
    .replace(CODE_FENCE_PATTERN, "$1");
  if (text.trim() === "") throw new FileError("The file is empty.");
  // readApple has its own advice for a binary property list.
  if (text.includes("\0") && !isPropertyList(text)) {
    throw new FileError(
      "Unknown format: it has NUL bytes, so it isn't a text file. If it is UTF-16, pass --encoding utf-16le.",
    );
  }
  const readText = format === undefined ? detectReader(text) : READERS[format];
  try {
    return readText(text);
  } catch (error) {
    // The XML and JSON parsers recurse, and so can overflow the stack.
    if (!(error instanceof RangeError)) throw error;
    throw new FileError("Unknown format: the file is nested too deeply.");
  }
};
