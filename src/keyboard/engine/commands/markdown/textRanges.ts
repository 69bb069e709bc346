import { MARKDOWN } from "@/keyboard/config/parameters/markdown";
import { isWhitespace } from "@/records/characters";

import { countLeading } from "../lines";
import {
  getContentStart,
  getOpenFence,
  type Line,
  type TextRange,
} from "../markdownSyntax";
import { createRemoval, type TextEdit } from "../plans/plan";
import type { InlineElement } from "./inlineSyntax";

/** The text that can take inline markers: no line prefixes, fenced code or rules. */
export interface Prose {
  /** One for each line or table cell. */
  readonly ranges: TextRange[];
  /** One for each paragraph, heading or table cell. */
  readonly blocks: TextRange[];
}

const isTableRow = (line: Line): boolean =>
  line.content.startsWith(MARKDOWN.tableDelimiter);

/** An escaped `|` stays in its cell, masked by text of the same length. */
const splitCells = (line: Line): string[] =>
  isTableRow(line)
    ? line.content.replaceAll("\\|", "..").split(MARKDOWN.tableDelimiter)
    : [line.content];

/** Also matches a heading's underline and a table's `:--` cell. */
const isBlankOrRule = (text: string): boolean =>
  countLeading(text, (unit) => "-=*_: \t".includes(unit)) === text.length;

const continuesParagraph = (previous: Line, line: Line): boolean =>
  previous.heading + line.heading + line.listMarker === "" &&
  previous.containers === line.containers &&
  !isTableRow(line);

export const findProse = (lines: Line[]): Prose => {
  const ranges: TextRange[] = [];
  const blocks: TextRange[] = [];
  let openFence = "";
  lines.forEach((line, index) => {
    const wasInCode = openFence !== "";
    openFence = getOpenFence(openFence, line.content);
    if (wasInCode || openFence !== "") return;
    let start = getContentStart(line);
    for (const cell of splitCells(line)) {
      const range = { start, end: start + cell.length };
      start = range.end + 1;
      if (isBlankOrRule(cell)) continue;
      ranges.push(range);
      const block = blocks.at(-1);
      if (
        index > 0 &&
        block?.end === lines[index - 1].end &&
        continuesParagraph(lines[index - 1], line)
      )
        blocks[blocks.length - 1] = { start: block.start, end: range.end };
      else blocks.push(range);
    }
  });
  return { ranges, blocks };
};

/** Returns the parts of `ranges` within `bounds`, without their outer whitespace. */
export const clipRanges = (
  text: string,
  ranges: TextRange[],
  bounds: TextRange,
): TextRange[] =>
  ranges.flatMap((range) => {
    let start = Math.max(range.start, bounds.start);
    let end = Math.min(range.end, bounds.end);
    while (start < end && isWhitespace(text[start])) start += 1;
    while (start < end && isWhitespace(text[end - 1])) end -= 1;
    return start < end ? [{ start, end }] : [];
  });

export const overlapsRange = (
  element: InlineElement,
  range: TextRange,
): boolean => element.start < range.end && element.end > range.start;

/** Returns the smallest range that contains `range` and `element`. */
export const includeElement = (
  range: TextRange,
  element: InlineElement,
): TextRange => ({
  start: Math.min(range.start, element.start),
  end: Math.max(range.end, element.end),
});

/** Shrinks `range` off the markers of elements whose content lies outside it. */
export const excludeStrayMarkers = (
  range: TextRange,
  elements: InlineElement[],
): TextRange => {
  let { start, end } = range;
  for (const element of elements) {
    if (element.contentEnd <= start && start < element.end) start = element.end;
    if (element.start < end && end <= element.contentStart) end = element.start;
  }
  return { start, end };
};

/** Grows `range` until markers around it would split none of `elements`. */
export const expandRange = (
  range: TextRange,
  elements: InlineElement[],
): TextRange => {
  let expanded = range;
  for (const element of elements) {
    const canContain =
      element.kind !== "code" &&
      element.contentStart <= expanded.start &&
      expanded.end <= element.contentEnd;
    if (overlapsRange(element, expanded) && !canContain)
      expanded = includeElement(expanded, element);
  }
  return expanded;
};

export const listMarkerRemovals = (element: InlineElement): TextEdit[] => [
  createRemoval(element.start, element.contentStart),
  createRemoval(element.contentEnd, element.end),
];

/** Cuts out of `range` the markers of each element that it contains only in part. */
export const splitAtMarkers = (
  range: TextRange,
  elements: InlineElement[],
): TextRange[] => {
  const markers = elements
    .filter(
      (element) =>
        overlapsRange(element, range) &&
        (element.start < range.start || element.end > range.end),
    )
    .flatMap(listMarkerRemovals)
    .sort((first, second) => first.start - second.start);
  const parts: TextRange[] = [];
  let { start } = range;
  for (const marker of markers) {
    parts.push({ start, end: Math.min(marker.start, range.end) });
    start = Math.max(start, marker.end);
  }
  parts.push({ start, end: range.end });
  return parts.filter((part) => part.start < part.end);
};

/** As a replacement, it sorts after a marker that is inserted at `index`. */
export const createEscape = (text: string, index: number): TextEdit => ({
  start: index,
  end: index + 1,
  inserted: `\\${text[index]}`,
});
