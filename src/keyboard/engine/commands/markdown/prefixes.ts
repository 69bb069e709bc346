import { MARKDOWN } from "@/keyboard/config/parameters/markdown";
import type { ListKind } from "@/schema/editCommands";

import {
  createMarkerRemoval,
  getCommonIndent,
  listMarkedLines,
} from "../lineCommands";
import { isBlank } from "../lines";
import {
  countHeadingLevel,
  formatPrefix,
  getContentStart,
  getMargin,
  isBlankLine,
  type Line,
  parseLine,
} from "../markdownSyntax";
import { type Excerpt, listSelectedLines } from "../plans/excerpt";
import {
  createInsertion,
  createPrefixPlan,
  type Plan,
  type TextEdit,
} from "../plans/plan";
import {
  findEarlierItem,
  getAlignedIndent,
  getNumberedMarker,
  isChildColumn,
} from "./lists";

/**
 * Gives each selected line the prefix that `getPrefix` returns, but no blank line among
 * others. In its `lines`, those before `index` already have their new prefix.
 */
export const planPrefixes = (
  excerpt: Excerpt,
  getPrefix: (lines: Line[], index: number) => string,
): Plan => {
  const { firstIndex, lastIndex } = excerpt;
  const lines = [...excerpt.lines];
  const edits: TextEdit[] = [];
  for (let index = firstIndex; index <= lastIndex; index += 1) {
    const line = lines[index];
    if (firstIndex < lastIndex && isBlankLine(line)) continue;
    const inserted = getPrefix(lines, index);
    edits.push({ start: line.start, end: getContentStart(line), inserted });
    lines[index] = parseLine(inserted + line.content, line.start);
  }
  return createPrefixPlan(excerpt, edits);
};

const hasBullet = (line: Line): boolean =>
  MARKDOWN.bullets.includes(line.listMarker.charAt(0));

const getListKind = (line: Line): ListKind | null => {
  if (line.listMarker === "") return null;
  if (line.taskBox !== "") return "task";
  return hasBullet(line) ? "bullet" : "numbered";
};

const addHeadingLevel = (line: Line): string => {
  const level = countHeadingLevel(line.heading);
  if (level === MARKDOWN.maxHeadingLevel) return formatPrefix(line);
  if (level > 0) return formatPrefix({ ...line, heading: `#${line.heading}` });
  // In "1. Introduction", the number is part of the title.
  if (line.column === 0 && getListKind(line) === "numbered")
    return `# ${formatPrefix(line)}`;
  return formatPrefix({ ...line, heading: "# " });
};

export const planHeading = (excerpt: Excerpt): Plan =>
  planPrefixes(excerpt, (lines, index) => addHeadingLevel(lines[index]));

export const planHeadingRemoval = (excerpt: Excerpt): Plan =>
  planPrefixes(excerpt, (lines, index) => {
    const line = lines[index];
    const heading =
      countHeadingLevel(line.heading) > 1 ? line.heading.slice(1) : "";
    return formatPrefix({ ...line, heading });
  });

/** Keeps `line` nested in `parent`, whose marker may have changed its width. */
const nestInItem = (line: Line, parent: Line): Line =>
  isChildColumn(parent, line.column)
    ? line
    : { ...line, indent: getAlignedIndent(line, getMargin(parent)) };

/** Removes the markers if every line is of `kind`, and otherwise sets them. */
export const planList = (excerpt: Excerpt, kind: ListKind): Plan => {
  const items = listSelectedLines(excerpt).filter((line) => !isBlankLine(line));
  if (items.length > 0 && items.every((line) => getListKind(line) === kind)) {
    return planPrefixes(excerpt, (lines, index) =>
      formatPrefix({ ...lines[index], listMarker: "", taskBox: "" }),
    );
  }
  // Another bullet than that of the selected items would split their list.
  const bullet = items.find(hasBullet)?.listMarker ?? `${MARKDOWN.bullets[0]} `;
  // The original columns decide which item is the parent of which.
  const outline = excerpt.lines.map((line, index) =>
    index < excerpt.firstIndex || isBlankLine(line)
      ? line
      : { ...line, listMarker: bullet },
  );
  return planPrefixes(excerpt, (lines, index) => {
    let line = lines[index];
    const parentIndex = findEarlierItem(outline, index, line, line.column - 1);
    if (parentIndex !== null) line = nestInItem(line, lines[parentIndex]);
    let { listMarker } = line;
    if (kind === "numbered")
      listMarker = getNumberedMarker(lines, index, line, "1. ");
    else if (!hasBullet(line)) listMarker = bullet;
    const taskBox =
      kind === "task" ? line.taskBox || MARKDOWN.taskBoxes[0] : "";
    return formatPrefix({ ...line, listMarker, taskBox });
  });
};

/** A quote contains lists and headings, so it replaces none of their markers. */
export const planQuote = (excerpt: Excerpt): Plan => {
  const lines = listSelectedLines(excerpt);
  const markedLines = listMarkedLines(excerpt);
  if (markedLines.every(({ containers }) => containers.includes(">"))) {
    return createPrefixPlan(
      excerpt,
      markedLines.map((line) =>
        createMarkerRemoval(line, line.text.indexOf(">"), ">"),
      ),
    );
  }
  const indent = getCommonIndent(markedLines);
  // An unmarked blank line would split the quote in two.
  return createPrefixPlan(
    excerpt,
    lines.map(({ start, text }) =>
      lines.length > 1 && isBlank(text)
        ? createInsertion(start, `${indent}>`)
        : createInsertion(start + indent.length, "> "),
    ),
  );
};
