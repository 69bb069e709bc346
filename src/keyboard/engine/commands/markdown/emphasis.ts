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
  excludeStrayMarkers,
  expandRange,
  findProse,
  includeElement,
  listMarkerRemovals,
  overlapsRange,
  splitAtMarkers,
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

const parseDocument = (text: string): InlineSyntax =>
  parseInline(text, findProse(parseLines(text)).blocks);

/** Returns the literals that `edits` turn into markers. */
const listCapturedLiterals = (
  { text, syntax }: Toggle,
  edits: TextEdit[],
): number[] => {
  if (syntax.literals.length === 0) return [];
  const literals = new Set(parseDocument(applyEdits(text, edits)).literals);
  return syntax.literals.filter(
    (index) => !literals.has(mapIndex(edits, index, false)),
  );
};

/** Identifies each element by offsets that leave out the units which a toggle changes. */
const listElementKeys = (text: string, elements: InlineElement[]): string[] => {
  const offsets = [0];
  for (let index = 0; index < text.length; index += 1)
    offsets.push(offsets[index] + ("*_\\".includes(text[index]) ? 0 : 1));
  return elements.map(
    ({ kind, start, end }) => `${kind} ${offsets[start]} ${offsets[end]}`,
  );
};

/** Returns whether `edits` leave exactly the elements `kept` and `addedCount` others. */
const yieldsElements = (
  text: string,
  edits: TextEdit[],
  kept: InlineElement[],
  addedCount: number,
): boolean => {
  const result = applyEdits(text, edits);
  const { elements } = parseDocument(result);
  const keys = new Set(listElementKeys(result, elements));
  return (
    elements.length === kept.length + addedCount &&
    listElementKeys(text, kept).every((key) => keys.has(key))
  );
};

/**
 * Removes the markers of `pairs` and emphasizes `ranges`. It escapes each literal that
 * would pair with a new marker. Returns null if the result would parse differently.
 */
const replacePairs = (
  toggle: Toggle,
  pairs: InlineElement[],
  ranges: TextRange[],
): TextEdit[] | null => {
  const { graphemes, delimiter, text, proseRanges, syntax } = toggle;
  const pairStarts = new Set(pairs.map(({ start }) => start));
  const kept = syntax.elements.filter(({ start }) => !pairStarts.has(start));
  const insertions = ranges
    .flatMap((range) => clipRanges(text, proseRanges, range))
    .flatMap((range) => splitAtMarkers(range, kept))
    .flatMap((range) =>
      listEmphasisInsertions(graphemes, text, range, delimiter),
    );
  const markerEdits = [...pairs.flatMap(listMarkerRemovals), ...insertions];
  const captured = listCapturedLiterals(
    toggle,
    normalizeEdits(text, markerEdits),
  );
  const escapes = captured.map((index) => createEscape(text, index));
  const edits = normalizeEdits(text, [...markerEdits, ...escapes]);
  // An escape splits its run, which can then pair up differently.
  const capturesOthers =
    captured.length > 0 &&
    listCapturedLiterals(toggle, edits).some(
      (index) => !captured.includes(index),
    );
  if (capturesOthers) return null;
  return yieldsElements(
    text,
    edits,
    kept,
    insertions.length / 2 + escapes.length,
  )
    ? edits
    : null;
};

/** Returns whether `pairs` contain all of `selection` but its spaces and markers. */
const isCovered = (
  { text, proseRanges, syntax }: Toggle,
  selection: TextRange,
  pairs: InlineElement[],
): boolean => {
  const isExempt = new Array<boolean>(text.length).fill(false);
  let filledStart = text.length;
  // In this order a pair precedes those nested in it, which are skipped.
  for (const { start, end } of [...pairs].reverse()) {
    if (start < filledStart) isExempt.fill(true, start, end);
    filledStart = Math.min(filledStart, start);
  }
  for (const { start, end } of syntax.elements.flatMap(listMarkerRemovals))
    isExempt.fill(true, start, end);
  for (const { start, end } of clipRanges(text, proseRanges, selection)) {
    for (let index = start; index < end; index += 1)
      if (!isExempt[index] && !isWhitespace(text[index])) return false;
  }
  return pairs.length > 0;
};

/** Emphasis that reaches beyond `selection` stays there. Adjacent emphasis is joined. */
const toggleEmphasis = (
  toggle: Toggle,
  selection: TextRange,
): TextEdit[] | null => {
  const { delimiter, syntax } = toggle;
  const toggledKind = getDelimiterKind(delimiter);
  const range = expandRange(
    selection,
    syntax.elements.filter(({ kind }) => kind === "code"),
  );
  const pairs = syntax.elements.filter(
    ({ kind, start, end }) =>
      kind === toggledKind && start <= range.end && end >= range.start,
  );
  const union = pairs.reduce(includeElement, range);
  if (!isCovered(toggle, selection, pairs)) {
    const edits = replacePairs(toggle, pairs, [union]);
    // With no edits, only punctuation that cannot take the marker is outside `pairs`.
    if (edits === null || edits.length > 0) return edits;
  }
  return replacePairs(toggle, pairs, [
    { start: union.start, end: range.start },
    { start: range.end, end: union.end },
  ]);
};

const toggleCode = (toggle: Toggle, selection: TextRange): TextEdit[] => {
  const { text, proseRanges, syntax } = toggle;
  const spans = syntax.elements.filter(
    (element) => element.kind === "code" && overlapsRange(element, selection),
  );
  if (isCovered(toggle, selection, spans))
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
  const syntax = parseInline(text, blocks);
  const selected = clipRanges(
    text,
    proseRanges,
    excludeStrayMarkers(excerpt.selection, syntax.elements),
  );
  if (selected.length === 0)
    return createRefusal(excerpt, EDIT_NOTICES.unmarkableSelection);
  const selection = {
    start: selected[0].start,
    end: selected[selected.length - 1].end,
  };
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
