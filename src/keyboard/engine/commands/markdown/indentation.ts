import { MARKDOWN } from "@/keyboard/config/parameters/markdown";

import { countIndent, removeIndentLevel } from "../lines";
import {
  countColumns,
  countDigits,
  formatPrefix,
  getMargin,
  type Line,
} from "../markdownSyntax";
import type { Excerpt } from "../plans/excerpt";
import type { Plan } from "../plans/plan";
import {
  findEarlierItem,
  getAlignedIndent,
  getContentColumn,
  getNumberedMarker,
  isChildColumn,
} from "./lists";
import { planPrefixes } from "./prefixes";

/** Nests `line` in the item above it, in line with that item's other children. */
const findDeeperIndent = (lines: Line[], index: number, line: Line): string => {
  const deeper = line.indent + MARKDOWN.indent;
  const itemIndex = findEarlierItem(lines, index, line, line.column);
  if (itemIndex === null) return deeper;
  const item = lines[itemIndex];
  if (line.column >= getContentColumn(item)) {
    const staysItem = isChildColumn(item, line.column + MARKDOWN.indent.length);
    return line.listMarker === "" || staysItem ? deeper : line.indent;
  }
  const child = lines
    .slice(itemIndex + 1, index)
    .find(
      ({ listMarker, column }) =>
        listMarker !== "" && isChildColumn(item, column),
    );
  return getAlignedIndent(
    line,
    child === undefined ? getMargin(item) : child.containers + child.indent,
  );
};

/** Aligns `line` with its parent item. Text that is indented further loses one level. */
const findShallowerIndent = (
  lines: Line[],
  index: number,
  line: Line,
): string => {
  const parentIndex = findEarlierItem(lines, index, line, line.column - 1);
  if (parentIndex !== null) {
    const parent = lines[parentIndex];
    if (line.listMarker !== "" || line.column <= getContentColumn(parent))
      return getAlignedIndent(line, parent.containers + parent.indent);
  }
  return removeIndentLevel(line.indent, MARKDOWN.indent.length);
};

/** An item moves within its quote. Any other line moves together with its quote. */
const getMovablePart = (line: Line): Line => {
  if (line.listMarker !== "") return line;
  const indent = line.text.slice(0, countIndent(line.text));
  return { ...line, containers: "", indent, column: countColumns(indent) };
};

/** A nested list must start at 1, or it continues the paragraph above it. */
const renumberItem = (lines: Line[], index: number, item: Line): Line => {
  const digitCount = countDigits(item.listMarker);
  const column = countColumns(item.containers + item.indent);
  if (digitCount === 0 || findEarlierItem(lines, index, item, column) === null)
    return item;
  const firstMarker = `1${item.listMarker.slice(digitCount)}`;
  return {
    ...item,
    listMarker: getNumberedMarker(lines, index, item, firstMarker),
  };
};

/** Lines at or below the level of an earlier selected line move as far as it does. */
export const planIndentation = (excerpt: Excerpt, isDeeper: boolean): Plan => {
  const findIndent = isDeeper ? findDeeperIndent : findShallowerIndent;
  let oldIndent = "";
  let newIndent = "";
  return planPrefixes(excerpt, (lines, index) => {
    const line = getMovablePart(lines[index]);
    if (oldIndent === newIndent || !line.indent.startsWith(oldIndent)) {
      oldIndent = line.indent;
      newIndent = findIndent(lines, index, line);
    }
    const indent = newIndent + line.indent.slice(oldIndent.length);
    if (line.listMarker === "")
      return indent + formatPrefix(lines[index]).slice(line.indent.length);
    const changesList = line.indent === oldIndent && indent !== oldIndent;
    const item = { ...line, indent };
    return formatPrefix(changesList ? renumberItem(lines, index, item) : item);
  });
};
