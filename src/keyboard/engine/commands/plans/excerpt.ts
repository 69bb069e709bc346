import { isLineBreak } from "@/records/characters";

import { countLeading, getLineBreakAt } from "../lines";
import {
  getContentStart,
  type Line,
  parseLine,
  type TextRange,
} from "../markdownSyntax";

/** The whole lines that a command has read. All indexes count from their start. */
export interface Excerpt {
  readonly text: string;
  readonly lines: Line[];
  /** Empty at a bare cursor. */
  readonly selection: TextRange;
  /** At or after the end of `selection`. */
  readonly cursor: number;
  /** The first and last of `lines` that the command acts on. */
  readonly firstIndex: number;
  readonly lastIndex: number;
  /** The line ending that new lines get. */
  readonly lineBreak: string;
}

/** A text that ends with a line break has an empty last line. */
export const parseLines = (text: string): Line[] => {
  const lines: Line[] = [];
  let start = 0;
  for (;;) {
    const end =
      start + countLeading(text.slice(start), (unit) => !isLineBreak(unit));
    lines.push(parseLine(text.slice(start, end), start));
    if (end === text.length) return lines;
    start = end + getLineBreakAt(text, end).length;
  }
};

/** `precedingBreak` ends the line before the selection, and is "" on the first line. */
export const createExcerpt = (
  text: string,
  selection: TextRange,
  cursor: number,
  precedingBreak: string,
): Excerpt => {
  const lines = parseLines(text);
  // A selection that ends with a line break excludes the next line.
  const lastUnitIndex = Math.max(selection.start, selection.end - 1);
  const findLineIndex = (index: number): number =>
    lines.filter((line) => line.start <= index).length - 1;
  return {
    text,
    lines,
    selection,
    cursor,
    firstIndex: findLineIndex(selection.start),
    lastIndex: findLineIndex(lastUnitIndex),
    lineBreak: precedingBreak || getLineBreakAt(text, lines[0].end) || "\n",
  };
};

export const EMPTY_EXCERPT = createExcerpt("", { start: 0, end: 0 }, 0, "");

export const isEmptyRange = ({ start, end }: TextRange): boolean =>
  start >= end;

export const listSelectedLines = (excerpt: Excerpt): Line[] =>
  excerpt.lines.slice(excerpt.firstIndex, excerpt.lastIndex + 1);

/** Moves a bare cursor past the markers at the start of its line. */
export const skipLinePrefix = (excerpt: Excerpt): Excerpt => {
  if (!isEmptyRange(excerpt.selection)) return excerpt;
  const cursor = Math.max(
    excerpt.cursor,
    getContentStart(excerpt.lines[excerpt.firstIndex]),
  );
  return { ...excerpt, cursor, selection: { start: cursor, end: cursor } };
};
