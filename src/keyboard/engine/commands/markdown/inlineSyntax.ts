import { MARKDOWN } from "@/keyboard/config/parameters/markdown";
import { getLastCodePoint, isWhitespace } from "@/records/characters";

import type { TextRange } from "../markdownSyntax";

// The part of CommonMark's inline syntax that decides where a marker can go.
// Reference links, autolinks and HTML count as plain text.

export type InlineKind = "italic" | "bold" | "code" | "link" | "escape";

/** Its markers are what precedes `contentStart` and follows `contentEnd`. */
export interface InlineElement {
  readonly kind: InlineKind;
  readonly start: number;
  readonly contentStart: number;
  readonly contentEnd: number;
  readonly end: number;
}

export interface InlineSyntax {
  /** In the order in which they end, so an element precedes those that contain it. */
  readonly elements: InlineElement[];
  /** The indexes of delimiters, brackets and backslashes that are plain text. */
  readonly literals: number[];
}

/** A run of `*` or `_`. The range shrinks as its units are matched. */
interface DelimiterRun {
  start: number;
  end: number;
  readonly unit: string;
  readonly originalLength: number;
  readonly canOpen: boolean;
  readonly canClose: boolean;
}

const isSpaceOrEdge = (character: string): boolean =>
  character === "" || isWhitespace(character);

/** CommonMark counts symbols as punctuation. */
const isPunctuationOrSymbol = (character: string): boolean =>
  /^[\p{P}\p{S}]/u.test(character);

/** Returns the run of `unit` that touches `index`. It may be empty. */
export const findRun = (
  text: string,
  index: number,
  unit: string,
): TextRange => {
  let start = index;
  let end = index;
  while (start > 0 && text[start - 1] === unit) start -= 1;
  while (end < text.length && text[end] === unit) end += 1;
  return { start, end };
};

/** CommonMark's flanking rule: whether delimiters at `run` can open, or else close. */
export const canDelimit = (
  text: string,
  run: TextRange,
  unit: string,
  isOpening: boolean,
): boolean => {
  const before = getLastCodePoint(
    text.slice(Math.max(0, run.start - 2), run.start),
  );
  const after = text.slice(run.end, run.end + 2);
  const inner = isOpening ? after : before;
  const outer = isOpening ? before : after;
  if (isSpaceOrEdge(inner)) return false;
  if (isSpaceOrEdge(outer) || isPunctuationOrSymbol(outer)) return true;
  return unit === "*" && !isPunctuationOrSymbol(inner);
};

const createElement = (
  kind: InlineKind,
  start: number,
  end: number,
  markerLength: number,
): InlineElement => ({
  kind,
  start,
  contentStart: start + markerLength,
  contentEnd: end - markerLength,
  end,
});

/** Includes CommonMark's rule of 3, for runs that can both open and close. */
const canPair = (opener: DelimiterRun, closer: DelimiterRun): boolean =>
  opener.unit === closer.unit &&
  (!(opener.canClose || closer.canOpen) ||
    (opener.originalLength + closer.originalLength) % 3 !== 0 ||
    closer.originalLength % 3 === 0);

/** Matches `closer` with the nearest of `openers`, and removes those that it spans. */
const closeEmphasis = (
  openers: DelimiterRun[],
  closer: DelimiterRun,
  elements: InlineElement[],
): void => {
  const minIndex = Math.max(0, openers.length - MARKDOWN.maxOpenDelimiters);
  for (
    let index = openers.length - 1;
    index >= minIndex && closer.start < closer.end;
    index -= 1
  ) {
    const opener = openers[index];
    if (!canPair(opener, closer)) continue;
    while (opener.start < opener.end && closer.start < closer.end) {
      const length = Math.min(
        2,
        opener.end - opener.start,
        closer.end - closer.start,
      );
      opener.end -= length;
      closer.start += length;
      elements.push(
        createElement(
          length === 2 ? "bold" : "italic",
          opener.end,
          closer.start,
          length,
        ),
      );
    }
    openers.splice(opener.start < opener.end ? index + 1 : index);
  }
};

/** The markers of the result include the spaces that pad the code. */
const findCodeSpan = (
  text: string,
  opener: TextRange,
  blockEnd: number,
): InlineElement | null => {
  const length = opener.end - opener.start;
  let index = opener.end + 1;
  while (index < blockEnd) {
    const end = text[index] === "`" ? findRun(text, index, "`").end : index;
    if (end - index === length) {
      const isPadded =
        index - opener.end > 2 &&
        text[opener.end] === " " &&
        text[index - 1] === " ";
      return createElement(
        "code",
        opener.start,
        end,
        isPadded ? length + 1 : length,
      );
    }
    index = end + 1;
  }
  return null;
};

const parseBlock = (
  text: string,
  block: TextRange,
  { elements, literals }: InlineSyntax,
): void => {
  const runs: DelimiterRun[] = [];
  const openers: DelimiterRun[] = [];
  const brackets: number[] = [];
  const lastParenthesis =
    block.start + text.slice(block.start, block.end).lastIndexOf(")");

  // Each of these returns the index at which parsing continues.
  const addLiterals = (start: number, end: number): number => {
    for (let index = start; index < end; index += 1) literals.push(index);
    return end;
  };
  const addElement = (element: InlineElement): number => {
    elements.push(element);
    return element.end;
  };
  const parseBackslash = (start: number): number => {
    const escaped = text.charAt(start + 1);
    return escaped <= "~" && isPunctuationOrSymbol(escaped)
      ? addElement(createElement("escape", start, start + 2, 1))
      : addLiterals(start, start + 1);
  };
  const parseBackticks = (start: number): number => {
    const { end } = findRun(text, start, "`");
    const span = findCodeSpan(text, { start, end }, block.end);
    return span === null ? addLiterals(start, end) : addElement(span);
  };
  const parseDelimiters = (start: number): number => {
    const unit = text[start];
    const { end } = findRun(text, start, unit);
    const run: DelimiterRun = {
      start,
      end,
      unit,
      originalLength: end - start,
      canOpen: canDelimit(text, { start, end }, unit, true),
      canClose: canDelimit(text, { start, end }, unit, false),
    };
    runs.push(run);
    if (run.canClose) closeEmphasis(openers, run, elements);
    if (run.canOpen && run.start < run.end) openers.push(run);
    return end;
  };
  const parseClosingBracket = (contentEnd: number): number => {
    const bracket = brackets.pop();
    if (bracket === undefined) return addLiterals(contentEnd, contentEnd + 1);
    if (text[contentEnd + 1] !== "(" || contentEnd > lastParenthesis)
      return contentEnd + 1;
    while ((openers.at(-1)?.start ?? -1) > bracket) openers.pop();
    return addElement({
      kind: "link",
      start: text[bracket - 1] === "!" ? bracket - 1 : bracket,
      contentStart: bracket + 1,
      contentEnd,
      end: text.indexOf(")", contentEnd) + 1,
    });
  };

  let index = block.start;
  while (index < block.end) {
    const unit = text[index];
    if (unit === "[") brackets.push(index);
    if (unit === "\\") index = parseBackslash(index);
    else if (unit === "`") index = parseBackticks(index);
    else if (unit === "*" || unit === "_") index = parseDelimiters(index);
    else if (unit === "]") index = parseClosingBracket(index);
    else index += 1;
  }
  for (const { start, end } of runs) addLiterals(start, end);
  for (const bracket of brackets) literals.push(bracket);
};

/** No element spans two of `blocks`. */
export const parseInline = (
  text: string,
  blocks: TextRange[],
): InlineSyntax => {
  const syntax: InlineSyntax = { elements: [], literals: [] };
  for (const block of blocks) parseBlock(text, block, syntax);
  return syntax;
};
