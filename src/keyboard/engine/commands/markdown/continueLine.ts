import { MARKDOWN } from "@/keyboard/config/parameters/markdown";

import { removeIndentLevel } from "../lines";
import {
  formatPrefix,
  getContinuation,
  getNextListMarker,
  isBlankLine,
  type Line,
  parseLine,
} from "../markdownSyntax";
import type { Excerpt } from "../plans/excerpt";
import {
  createInsertionPlan,
  createPrefixPlan,
  type Plan,
} from "../plans/plan";
import { findEarlierItem } from "./lists";

/** Returns whether `line` has a list or quote marker, and nothing after it. */
export const isEmptyItem = (line: Line): boolean =>
  line.containers + line.listMarker !== "" &&
  line.heading === "" &&
  line.content === "";

const getNextPrefix = ({
  containers,
  indent,
  listMarker,
  taskBox,
}: Line): string =>
  getContinuation(containers) +
  indent +
  getNextListMarker(listMarker) +
  (taskBox === "" ? "" : MARKDOWN.taskBoxes[0]);

/** Returns the text that replaces an empty item, one level further out. */
const getOuterLevel = ({ lines, firstIndex, lineBreak }: Excerpt): string => {
  const line = lines[firstIndex];
  const { containers, listMarker } = line;
  if (listMarker !== "" && line.indent !== "") {
    const parentIndex = findEarlierItem(
      lines,
      firstIndex,
      line,
      line.column - 1,
    );
    if (parentIndex !== null) return getNextPrefix(lines[parentIndex]);
    return formatPrefix({
      ...line,
      indent: removeIndentLevel(line.indent, MARKDOWN.indent.length),
    });
  }
  const margin =
    listMarker === ""
      ? containers.slice(0, containers.lastIndexOf(">"))
      : containers;
  // Without a blank line, the next words would continue the item above.
  const needsBlankLine =
    firstIndex > 0 &&
    !isBlankLine(lines[firstIndex - 1]) &&
    margin === getContinuation(margin);
  const blankLine = margin.slice(0, margin.lastIndexOf(">") + 1);
  return needsBlankLine ? blankLine + lineBreak + margin : margin;
};

/** Breaks the line and repeats the indentation and markers before the cursor. */
export const planContinuation = (excerpt: Excerpt): Plan => {
  const { text, cursor } = excerpt;
  const { start, end } = excerpt.lines[excerpt.firstIndex];
  const head = parseLine(text.slice(start, cursor), start);
  if (cursor === end && isEmptyItem(head))
    return createPrefixPlan(excerpt, [
      { start, end, inserted: getOuterLevel(excerpt) },
    ]);
  return createInsertionPlan(excerpt, [`\n${getNextPrefix(head)}`], "");
};
