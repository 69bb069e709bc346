import { MARKDOWN } from "@/keyboard/config/parameters/markdown";

import { countIndent, countLeading, splitLines } from "./lines";

/** UTF-16 indexes into a text. `end` is exclusive. */
export interface TextRange {
  readonly start: number;
  readonly end: number;
}

/**
 * A line without its line break. The fields from `containers` to `content` are its
 * parts in order. Each marker includes the spaces after it.
 */
export interface Line {
  readonly start: number;
  readonly end: number;
  readonly text: string;
  /** The markers of quotes and outer list items, such as `> - ` in `> - 1. a`. */
  readonly containers: string;
  readonly indent: string;
  readonly listMarker: string;
  readonly heading: string;
  readonly taskBox: string;
  readonly content: string;
  /** The column at the end of `indent`. */
  readonly column: number;
}

const { bullets, numberSuffixes, taskBoxes, tabWidth } = MARKDOWN;

export const countDigits = (text: string): number =>
  countLeading(text, (unit) => unit >= "0" && unit <= "9");

export const countHeadingLevel = (text: string): number =>
  countLeading(text, (unit) => unit === "#");

export const countColumns = (prefix: string): number => {
  let column = 0;
  for (const unit of prefix)
    column += unit === "\t" ? tabWidth - (column % tabWidth) : 1;
  return column;
};

/** A rule such as `* * *` looks like nested bullets. */
const isRule = (text: string): boolean => {
  const marks = text.replaceAll(" ", "");
  return (
    marks.length >= 3 &&
    bullets.includes(marks[0]) &&
    countLeading(marks, (unit) => unit === marks[0]) === marks.length
  );
};

/** Returns the first `length` units and the spaces after them, or "" if none follow. */
const takeMarker = (text: string, length: number): string => {
  const spaceCount = countIndent(text.slice(length));
  return length > 0 && spaceCount > 0 ? text.slice(0, length + spaceCount) : "";
};

const matchListMarker = (text: string): string => {
  if (bullets.includes(text.charAt(0))) return takeMarker(text, 1);
  const digitCount = countDigits(text);
  const isNumbered =
    digitCount > 0 &&
    digitCount <= MARKDOWN.maxNumberDigits &&
    numberSuffixes.includes(text.charAt(digitCount));
  return isNumbered ? takeMarker(text, digitCount + 1) : "";
};

const matchHeading = (text: string): string => {
  const level = countHeadingLevel(text);
  if (level > MARKDOWN.maxHeadingLevel) return "";
  return level === text.length ? text : takeMarker(text, level);
};

/** Matches a quote marker, or a list marker that another marker follows. */
const matchContainer = (text: string): string => {
  if (text.startsWith(">")) return text.startsWith("> ") ? "> " : ">";
  const marker = matchListMarker(text);
  const rest = text.slice(marker.length);
  return rest.startsWith(">") || matchListMarker(rest) !== "" ? marker : "";
};

export const parseLine = (text: string, start: number): Line => {
  let rest = text;
  const takePart = (part: string): string => {
    rest = rest.slice(part.length);
    return part;
  };
  const takeIndent = (): string => takePart(rest.slice(0, countIndent(rest)));

  let containers = "";
  let indent = takeIndent();
  const hasMarkers = !isRule(rest);
  while (hasMarkers) {
    const container = takePart(matchContainer(rest));
    if (container === "") break;
    containers += indent + container;
    indent = takeIndent();
  }
  const listMarker = takePart(hasMarkers ? matchListMarker(rest) : "");
  const heading = takePart(matchHeading(rest));
  const taskBox = takePart(
    taskBoxes.find((box) => listMarker !== "" && rest.startsWith(box)) ?? "",
  );
  return {
    start,
    end: start + text.length,
    text,
    containers,
    indent,
    listMarker,
    heading,
    taskBox,
    content: rest,
    column: countColumns(containers + indent),
  };
};

/** Returns the part of the prefix that decides where nested lines start. */
export const getMargin = (line: Line): string =>
  line.containers + line.indent + line.listMarker;

export const formatPrefix = (line: Line): string =>
  getMargin(line) + line.heading + line.taskBox;

export const getContentStart = (line: Line): number =>
  line.end - line.content.length;

/** A line with nothing but quote markers is blank too. */
export const isBlankLine = (line: Line): boolean =>
  line.content === "" && line.listMarker === "" && line.heading === "";

/** Replaces each unit of `margin` with a space, unless `keptUnits` contains it. */
export const replaceWithSpaces = (margin: string, keptUnits: string): string =>
  [...margin].map((unit) => (keptUnits.includes(unit) ? unit : " ")).join("");

/** Returns the margin that keeps a later line inside the same quotes and items. */
export const getContinuation = (margin: string): string =>
  replaceWithSpaces(margin, ">\t");

/** Returns the marker of the item after the one that has `listMarker`. */
export const getNextListMarker = (listMarker: string): string => {
  const digitCount = countDigits(listMarker);
  if (digitCount === 0) return listMarker;
  const number = Number(listMarker.slice(0, digitCount));
  return `${number + 1}${listMarker.slice(digitCount)}`;
};

/** Returns the fence that `line` opens or closes a code block with, or "". */
export const getFence = (line: string): string => {
  const text = line.slice(countIndent(line));
  const length = countLeading(text, (unit) => unit === text[0]);
  const isFence =
    length >= MARKDOWN.fence.length &&
    MARKDOWN.fenceCharacters.includes(text[0]) &&
    !text.includes(MARKDOWN.codeDelimiter, length);
  return isFence ? text.slice(0, length) : "";
};

/** Returns the fence that is open after `line`, given the one open before it. */
export const getOpenFence = (openFence: string, line: string): string => {
  const fence = getFence(line);
  if (openFence === "") return fence;
  return fence.startsWith(openFence) ? "" : openFence;
};

const listBacktickRunLengths = (text: string): number[] => {
  const lengths: number[] = [];
  let length = 0;
  for (let index = 0; index <= text.length; index += 1) {
    if (text[index] === MARKDOWN.codeDelimiter) {
      length += 1;
    } else if (length > 0) {
      lengths.push(length);
      length = 0;
    }
  }
  return lengths;
};

/** Returns at least `minLength` backticks, and more than any run in `code`. */
export const getCodeDelimiter = (code: string, minLength: number): string =>
  MARKDOWN.codeDelimiter.repeat(
    listBacktickRunLengths(code).reduce(
      (length, runLength) => Math.max(length, runLength + 1),
      minLength,
    ),
  );

/** A span closes with a run of as many backticks as opened it. */
const endsInCodeSpan = (line: string): boolean => {
  let openLength = 0;
  for (const runLength of listBacktickRunLengths(line)) {
    if (openLength === 0) openLength = runLength;
    else if (runLength === openLength) openLength = 0;
  }
  return openLength > 0;
};

const isIndentedCode = (line: string): boolean => {
  const indentLength = countIndent(line);
  return (
    countColumns(line.slice(0, indentLength)) >= tabWidth &&
    matchListMarker(line.slice(indentLength)) === ""
  );
};

/** `text` must not end with a line break. */
export const endsInCodeOrTable = (text: string): boolean => {
  const lines = splitLines(text);
  const line = lines[lines.length - 1];
  return (
    line.includes(MARKDOWN.tableDelimiter) ||
    isIndentedCode(line) ||
    endsInCodeSpan(line) ||
    lines.reduce(getOpenFence, "") !== ""
  );
};
