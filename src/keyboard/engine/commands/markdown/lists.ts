import { MARKDOWN } from "@/keyboard/config/parameters/markdown";

import {
  countColumns,
  countDigits,
  getMargin,
  getNextListMarker,
  isBlankLine,
  type Line,
  replaceWithSpaces,
} from "../markdownSyntax";

/** Returns whether the parent or a sibling of `line` may precede `earlierLines`. */
export const needsEarlierItem = (line: Line, earlierLines: Line[]): boolean => {
  const earliest = earlierLines.at(-1);
  if (earliest === undefined) return true;
  const isNested = earliest.indent !== "" && earliest.column >= line.column;
  return (
    earlierLines.length < MARKDOWN.maxListLines &&
    (isNested || isBlankLine(earliest))
  );
};

/**
 * Finds the nearest line before `index` that starts at or before `maxColumn`. Returns
 * its index if it is a list item, quoted only if `line` is, and otherwise null.
 */
export const findEarlierItem = (
  lines: Line[],
  index: number,
  line: Line,
  maxColumn: number,
): number | null => {
  for (
    let itemIndex = index - 1;
    itemIndex >= 0 && maxColumn >= 0;
    itemIndex -= 1
  ) {
    const item = lines[itemIndex];
    if (item.column > maxColumn || isBlankLine(item)) continue;
    const isSameBlock =
      item.containers.includes(">") === line.containers.includes(">");
    return isSameBlock && item.listMarker !== "" ? itemIndex : null;
  }
  return null;
};

/** A line is nested in `item` from this column on. */
export const getContentColumn = (item: Line): number =>
  countColumns(getMargin(item));

/** Further right, a list marker would be code or plain text. */
export const isChildColumn = (item: Line, column: number): boolean => {
  const depth = column - getContentColumn(item);
  return depth >= 0 && depth < MARKDOWN.tabWidth;
};

/** Returns the indentation that aligns `line` with the end of `margin`. */
export const getAlignedIndent = (line: Line, margin: string): string =>
  replaceWithSpaces(margin.slice(line.containers.length), "\t");

/** Returns the marker that follows a numbered sibling of `line`, or else `firstMarker`. */
export const getNumberedMarker = (
  lines: Line[],
  index: number,
  line: Line,
  firstMarker: string,
): string => {
  const column = countColumns(line.containers + line.indent);
  const itemIndex = findEarlierItem(lines, index, line, column);
  if (itemIndex === null) return firstMarker;
  const item = lines[itemIndex];
  return column < getContentColumn(item) && countDigits(item.listMarker) > 0
    ? getNextListMarker(item.listMarker)
    : firstMarker;
};
