import { EDIT_NOTICES } from "@/keyboard/config/parameters/editNotices";

import { OBJECT_REPLACEMENT_CHARACTER } from "../field/selection";
import {
  countIndent,
  getLineBreakAt,
  isBlank,
  removeIndentLevel,
} from "./lines";
import { countColumns, type Line, type TextRange } from "./markdownSyntax";
import { type Excerpt, listSelectedLines } from "./plans/excerpt";
import {
  createInsertion,
  createPlan,
  createPrefixPlan,
  createRefusal,
  createRemoval,
  type Plan,
  type TextEdit,
} from "./plans/plan";

const getLinesRange = (
  { lines }: Excerpt,
  firstIndex: number,
  lastIndex: number,
): TextRange => ({
  start: lines[firstIndex].start,
  end: lines[lastIndex].end,
});

export const planDuplicate = (excerpt: Excerpt): Plan => {
  const { start, end } = getLinesRange(
    excerpt,
    excerpt.firstIndex,
    excerpt.lastIndex,
  );
  const copy = excerpt.text.slice(start, end) + excerpt.lineBreak;
  if (copy.includes(OBJECT_REPLACEMENT_CHARACTER))
    return createRefusal(excerpt, EDIT_NOTICES.lineHasAttachment);
  return {
    ...createPlan(excerpt, [createInsertion(start, copy)]),
    copiesLines: true,
  };
};

/**
 * Swaps the selected lines with the adjacent one. The lower part is copied above the
 * upper one, since the cursor can return from a failed insertion that precedes it.
 */
export const planMove = (excerpt: Excerpt, isUpward: boolean): Plan => {
  const { text, lines, selection, firstIndex, lastIndex } = excerpt;
  const adjacentIndex = isUpward ? firstIndex - 1 : lastIndex + 1;
  if (adjacentIndex < 0 || adjacentIndex === lines.length)
    return createPlan(excerpt, []);
  const moved = getLinesRange(excerpt, firstIndex, lastIndex);
  const adjacent = getLinesRange(excerpt, adjacentIndex, adjacentIndex);
  const upper = isUpward ? adjacent : moved;
  const lower = isUpward ? moved : adjacent;
  const copy =
    text.slice(lower.start, lower.end) + text.slice(upper.end, lower.start);
  if (copy.includes(OBJECT_REPLACEMENT_CHARACTER))
    return createRefusal(excerpt, EDIT_NOTICES.lineHasAttachment);

  const plan = createPlan(excerpt, [
    createInsertion(upper.start, copy),
    createRemoval(upper.end, lower.end),
  ]);
  const offset = isUpward ? upper.start - lower.start : copy.length;
  const newEnd = moved.end + offset;
  // A selection may end after the last line's break.
  const moveIndex = (index: number): number =>
    index <= moved.end
      ? index + offset
      : newEnd + getLineBreakAt(plan.text, newEnd).length;
  return {
    ...plan,
    cursor: moveIndex(excerpt.cursor),
    span: { start: moveIndex(selection.start), end: moveIndex(selection.end) },
    copiesLines: true,
  };
};

/** A blank line gets a marker only if it is the only line. */
export const listMarkedLines = (excerpt: Excerpt): Line[] => {
  const lines = listSelectedLines(excerpt);
  return lines.filter(({ text }) => lines.length === 1 || !isBlank(text));
};

/** Returns the shortest indentation among `lines`. */
export const getCommonIndent = (lines: Line[]): string => {
  const indents = lines.map(({ text }) => text.slice(0, countIndent(text)));
  return indents.reduce(
    (shortest, indent) => (indent.length < shortest.length ? indent : shortest),
    indents.at(0) ?? "",
  );
};

/** Removes `marker` at `index` of the line, and one space after it. */
export const createMarkerRemoval = (
  line: Line,
  index: number,
  marker: string,
): TextEdit => {
  const end = index + marker.length;
  return createRemoval(
    line.start + index,
    line.start + (line.text[end] === " " ? end + 1 : end),
  );
};

/** Uncomments if every line is a comment. Otherwise the markers go in one column. */
export const planComment = (excerpt: Excerpt, marker: string): Plan => {
  const lines = listMarkedLines(excerpt);
  const isCommented = lines.every(({ text }) =>
    text.startsWith(marker, countIndent(text)),
  );
  const indent = getCommonIndent(lines);
  return createPrefixPlan(
    excerpt,
    lines.map((line) =>
      isCommented
        ? createMarkerRemoval(line, countIndent(line.text), marker)
        : createInsertion(line.start + indent.length, `${marker} `),
    ),
  );
};

export const planTab = (excerpt: Excerpt, indent: string): Plan =>
  createPrefixPlan(
    excerpt,
    listMarkedLines(excerpt).map(({ start }) => createInsertion(start, indent)),
  );

export const planBackTab = (excerpt: Excerpt, indent: string): Plan =>
  createPrefixPlan(
    excerpt,
    listSelectedLines(excerpt).map(({ start, end, text }) =>
      createRemoval(
        start,
        end - removeIndentLevel(text, countColumns(indent)).length,
      ),
    ),
  );
