import { MARKDOWN } from "@/keyboard/config/parameters/markdown";

import { isBlank } from "../lines";
import {
  getCodeDelimiter,
  getContentStart,
  getContinuation,
  getFence,
  getMargin,
  parseLine,
} from "../markdownSyntax";
import {
  type Excerpt,
  isEmptyRange,
  listSelectedLines,
} from "../plans/excerpt";
import {
  createInsertion,
  createInsertionPlan,
  createPlan,
  createRemoval,
  type Plan,
} from "../plans/plan";

/** Returns the line break that an insertion at the cursor needs to start a line. */
const getLeadingBreak = ({ cursor, lines, firstIndex }: Excerpt): string =>
  cursor > lines[firstIndex].start ? "\n" : "";

const getTrailingBreak = ({ cursor, lines, firstIndex }: Excerpt): string =>
  cursor < lines[firstIndex].end ? "\n" : "";

/** Without a blank line above it, a rule turns the text above into a heading. */
export const planRule = (excerpt: Excerpt): Plan =>
  createInsertionPlan(excerpt, [getLeadingBreak(excerpt) + MARKDOWN.rule], "");

/** Blank lines keep the text around the table from joining it. */
export const planTable = (excerpt: Excerpt): Plan => {
  const { lines, firstIndex } = excerpt;
  const leadingBreak = getLeadingBreak(excerpt);
  const followsText =
    leadingBreak !== "" ||
    (firstIndex > 0 && !isBlank(lines[firstIndex - 1].text));
  const segments = [...MARKDOWN.tableSegments];
  if (followsText) segments[0] = `${leadingBreak}\n${segments[0]}`;
  return createInsertionPlan(
    excerpt,
    segments,
    `\n${getTrailingBreak(excerpt)}`,
  );
};

/** Returns null unless fences directly surround the selected lines. */
const planFenceRemoval = (excerpt: Excerpt): Plan | null => {
  const { lines, firstIndex, lastIndex } = excerpt;
  if (firstIndex === 0 || lastIndex === lines.length - 1) return null;
  const above = lines[firstIndex - 1];
  const below = lines[lastIndex + 1];
  const fence = getFence(above.content);
  if (fence === "" || below.content !== fence) return null;
  const { start, text } = lines[firstIndex];
  const margin = getContinuation(getMargin(above));
  return createPlan(excerpt, [
    createRemoval(
      getContentStart(above),
      text.startsWith(margin) ? start + margin.length : start,
    ),
    createRemoval(lines[lastIndex].end, below.end),
  ]);
};

/** Returns the margin of the quote or item that contains the whole selection, or "". */
const findSharedMargin = (excerpt: Excerpt): string => {
  const [first, ...others] = listSelectedLines(excerpt);
  const head = parseLine(
    excerpt.text.slice(first.start, excerpt.selection.start),
    first.start,
  );
  const margin = getContinuation(getMargin(head));
  const isShared =
    head.containers + head.listMarker !== "" &&
    others.every(({ text }) => text.startsWith(margin));
  return isShared ? margin : "";
};

const planFences = (excerpt: Excerpt): Plan => {
  const { text, lines, selection, firstIndex, lastIndex } = excerpt;
  const { start } = selection;
  const end = Math.min(selection.end, lines[lastIndex].end);
  const fence = getCodeDelimiter(text.slice(start, end), MARKDOWN.fence.length);
  const margin = findSharedMargin(excerpt);
  const newLine = excerpt.lineBreak + margin;
  const leading =
    start > lines[firstIndex].start + margin.length ? newLine : "";
  const trailing = end < lines[lastIndex].end ? newLine : "";
  const opening = leading + fence + newLine;
  const closing = newLine + fence;
  const span = { start: start + opening.length, end: end + opening.length };
  return {
    ...createPlan(excerpt, [
      createInsertion(start, opening),
      createInsertion(end, closing + trailing),
    ]),
    span,
    cursor: span.end + closing.length,
  };
};

export const planCodeBlock = (excerpt: Excerpt): Plan => {
  const { fence } = MARKDOWN;
  if (!isEmptyRange(excerpt.selection))
    return planFenceRemoval(excerpt) ?? planFences(excerpt);
  return createInsertionPlan(
    excerpt,
    [`${getLeadingBreak(excerpt)}${fence}\n`, `\n${fence}`],
    getTrailingBreak(excerpt),
  );
};
