import { EDIT_NOTICES } from "@/keyboard/config/parameters/editNotices";
import { MARKDOWN } from "@/keyboard/config/parameters/markdown";
import { isWhitespace } from "@/records/characters";
import type { Graphemes } from "@/services/graphemes";

import { countLeading } from "../lines";
import { getCodeDelimiter, type TextRange } from "../markdownSyntax";
import { type Excerpt, parseLines } from "../plans/excerpt";
import {
  applyEdits,
  createInsertion,
  createPlan,
  createRefusal,
  mapIndex,
  normalizeEdits,
  type Plan,
  type TextEdit,
} from "../plans/plan";
import {
  canDelimit,
  findRun,
  type InlineElement,
  type InlineKind,
  type InlineSyntax,
  parseInline,
} from "./inlineSyntax";
import {
  clipRanges,
  createEscape,
  expandRange,
  findProse,
  includeElement,
  listMarkerRemovals,
  overlapsRange,
} from "./textRanges";

/** The parsed lines on which one delimiter is toggled. */
interface Toggle {
  readonly graphemes: Graphemes;
  readonly delimiter: string;
  readonly text: string;
  readonly proseRanges: TextRange[];
  readonly syntax: InlineSyntax;
}

export const getDelimiterKind = (delimiter: string): InlineKind => {
  if (delimiter === MARKDOWN.codeDelimiter) return "code";
  return delimiter.length === 2 ? "bold" : "italic";
};

const isSpaceOrDelimiter = (unit: string): boolean =>
  unit === "*" || unit === "_" || isWhitespace(unit);

/**
 * Puts `delimiter` around as much of `range` as the flanking rule allows. Returns no
 * edits if no text remains.
 */
export const listEmphasisInsertions = (
  graphemes: Graphemes,
  text: string,
  range: TextRange,
  delimiter: string,
): TextEdit[] => {
  let { start, end } = range;
  while (start < end) {
    const run = findRun(text, start, "*");
    if (canDelimit(text, run, "*", true)) break;
    start = run.end + graphemes.getFirst(text.slice(run.end, end)).length;
  }
  while (start < end) {
    const run = findRun(text, end, "*");
    // A final backslash would escape the delimiter, and may be a hard line break.
    if (canDelimit(text, run, "*", false) && text[end - 1] !== "\\") break;
    end = run.start - graphemes.getLast(text.slice(start, run.start)).length;
  }
  const content = text.slice(start, end);
  return countLeading(content, isSpaceOrDelimiter) === content.length
    ? []
    : [createInsertion(start, delimiter), createInsertion(end, delimiter)];
};

const countElements = ({ elements }: InlineSyntax): number =>
  elements.filter(({ kind }) => kind !== "escape").length;

const parseResult = (text: string, edits: TextEdit[]): InlineSyntax => {
  const result = applyEdits(text, edits);
  return parseInline(result, findProse(parseLines(result)).blocks);
};

/** Returns the literals of `syntax` that `edits` turn into markers in `result`. */
const listCapturedLiterals = (
  syntax: InlineSyntax,
  edits: TextEdit[],
  result: InlineSyntax,
): number[] => {
  const literals = new Set(result.literals);
  return syntax.literals.filter(
    (index) => !literals.has(mapIndex(edits, index, false)),
  );
};

/**
 * Removes the markers of `pairs` and emphasizes `ranges`. It escapes each literal that
 * would pair with a new marker. Returns null if the result would parse differently.
 */
const replacePairs = (
  { graphemes, delimiter, text, proseRanges, syntax }: Toggle,
  pairs: InlineElement[],
  ranges: TextRange[],
): TextEdit[] | null => {
  const insertions = ranges
    .flatMap((range) => clipRanges(text, proseRanges, range))
    .flatMap((range) =>
      listEmphasisInsertions(graphemes, text, range, delimiter),
    );
  const markerEdits = [...pairs.flatMap(listMarkerRemovals), ...insertions];
  let edits = normalizeEdits(text, markerEdits);
  let result = parseResult(text, edits);
  const captured = listCapturedLiterals(syntax, edits, result);
  if (captured.length > 0) {
    const escapes = captured.map((index) => createEscape(text, index));
    edits = normalizeEdits(text, [...markerEdits, ...escapes]);
    result = parseResult(text, edits);
  }
  const isAsIntended =
    listCapturedLiterals(syntax, edits, result).length === captured.length &&
    countElements(result) ===
      countElements(syntax) - pairs.length + insertions.length / 2;
  return isAsIntended ? edits : null;
};

/** Returns whether all the text of `ranges` lies in `pairs`. */
const isCovered = (
  text: string,
  ranges: TextRange[],
  pairs: InlineElement[],
): boolean => {
  const isInPair = new Array<boolean>(text.length).fill(false);
  for (const { start, end } of pairs) isInPair.fill(true, start, end);
  for (const { start, end } of ranges) {
    for (let index = start; index < end; index += 1)
      if (!isInPair[index] && !isSpaceOrDelimiter(text[index])) return false;
  }
  return pairs.length > 0;
};

/** Emphasis that reaches beyond `selection` stays there. Adjacent emphasis is joined. */
const toggleEmphasis = (
  toggle: Toggle,
  selection: TextRange,
): TextEdit[] | null => {
  const { delimiter, text, proseRanges, syntax } = toggle;
  const range = expandRange(
    selection,
    syntax.elements.filter(({ kind }) => kind !== getDelimiterKind(delimiter)),
  );
  const pairs = syntax.elements.filter(
    ({ kind, start, end }) =>
      kind === getDelimiterKind(delimiter) &&
      start <= range.end &&
      end >= range.start,
  );
  const union = pairs.reduce(includeElement, range);
  if (!isCovered(text, clipRanges(text, proseRanges, selection), pairs)) {
    const edits = replacePairs(toggle, pairs, [union]);
    // With no edits, only punctuation that cannot take the marker is outside `pairs`.
    if (edits === null || edits.length > 0) return edits;
  }
  // Emphasis cannot end inside a link that it contains.
  const plain = syntax.elements
    .filter(
      (element) =>
        element.kind === "link" &&
        overlapsRange(element, range) &&
        element.start >= union.start,
    )
    .reduce(includeElement, range);
  return replacePairs(toggle, pairs, [
    { start: union.start, end: plain.start },
    { start: plain.end, end: union.end },
  ]);
};

const toggleCode = (
  { text, proseRanges, syntax }: Toggle,
  selection: TextRange,
): TextEdit[] => {
  const spans = syntax.elements.filter(
    (element) => element.kind === "code" && overlapsRange(element, selection),
  );
  if (isCovered(text, clipRanges(text, proseRanges, selection), spans))
    return spans.flatMap(listMarkerRemovals);

  // An adjacent backtick or backslash would change the new delimiter.
  let { start } = selection;
  while (start > 0 && "`\\".includes(text[start - 1])) start -= 1;
  const range = expandRange(
    { start, end: findRun(text, selection.end, "`").end },
    syntax.elements,
  );
  // An earlier literal backtick would pair with a delimiter of its own length.
  const firstIndex =
    syntax.literals.find((index) => text[index] === "`") ?? range.start;
  const delimiter = getCodeDelimiter(
    text.slice(Math.min(firstIndex, range.start), range.end),
    1,
  );
  return clipRanges(text, proseRanges, range).flatMap((code) => {
    const padding =
      text[code.start] === "`" || text[code.end - 1] === "`" ? " " : "";
    return [
      createInsertion(code.start, delimiter + padding),
      createInsertion(code.end, padding + delimiter),
    ];
  });
};

/** Marks each selected line with `delimiter`, or removes it if all the text has it. */
export const planSelectionWrap = (
  graphemes: Graphemes,
  excerpt: Excerpt,
  delimiter: string,
): Plan => {
  const { text } = excerpt;
  const { ranges: proseRanges, blocks } = findProse(excerpt.lines);
  const selected = clipRanges(text, proseRanges, excerpt.selection);
  if (selected.length === 0)
    return createRefusal(excerpt, EDIT_NOTICES.unmarkableSelection);
  const selection = {
    start: selected[0].start,
    end: selected[selected.length - 1].end,
  };
  const syntax = parseInline(text, blocks);
  const toggle = { graphemes, delimiter, text, proseRanges, syntax };
  const edits =
    delimiter === MARKDOWN.codeDelimiter
      ? toggleCode(toggle, selection)
      : toggleEmphasis(toggle, selection);
  if (edits === null || edits.length === 0)
    return createRefusal(excerpt, EDIT_NOTICES.unmarkableSelection);

  // The cursor also leaves the elements that end with the selection.
  let { cursor } = excerpt;
  for (const { kind, contentEnd, end } of syntax.elements)
    if (kind !== "link" && contentEnd === cursor) cursor = end;
  return createPlan({ ...excerpt, cursor }, edits);
};
