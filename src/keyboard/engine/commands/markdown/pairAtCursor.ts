import { isWhitespace } from "@/records/characters";
import type { Graphemes } from "@/services/graphemes";

import { getContentStart } from "../markdownSyntax";
import type { Excerpt } from "../plans/excerpt";
import {
  createInsertionPlan,
  createPlan,
  createRemoval,
  normalizeEdits,
  type Plan,
} from "../plans/plan";
import { getDelimiterKind, listEmphasisInsertions } from "./emphasis";
import { findRun, type InlineElement, parseInline } from "./inlineSyntax";

/**
 * Returns where the cursor leaves `pair`. From the pair's edge it enters instead, since
 * a second pair next to it would not parse.
 */
const findStepTarget = (
  { text, cursor }: Excerpt,
  pair: InlineElement,
  delimiter: string,
): number => {
  if (cursor === pair.start) return pair.contentStart;
  if (cursor === pair.end) return pair.contentEnd;
  const opening = findRun(text, pair.start, "*");
  const closing = findRun(text, cursor, "*");
  // In `***a***`, either of bold and italic can end first.
  const sharesMarkers =
    opening.end - opening.start === 3 && closing.end >= pair.end;
  return sharesMarkers
    ? Math.min(cursor + delimiter.length, closing.end)
    : pair.end;
};

/**
 * Returns the index of the literal `delimiter` that was meant to pair with the one after
 * the cursor, or null. The pair is empty, or its text starts or ends with a space.
 */
const findLiteralOpener = (
  { text, cursor }: Excerpt,
  literals: number[],
  delimiter: string,
): number | null => {
  const { length } = delimiter;
  const run = findRun(text, cursor, delimiter[0]);
  const isLiteral = literals.some(
    (index) => index >= run.start && index < run.end,
  );
  if (!isLiteral || cursor < length || run.end - cursor < length) return null;
  if (run.start < cursor) {
    // `**` on each side is an empty bold pair, and holds no italic one.
    const depth = Math.min(cursor - run.start, run.end - cursor);
    return depth === length || depth === 3 ? cursor - length : null;
  }
  const opener = text.lastIndexOf(delimiter, cursor - length);
  // As in `2 * 3`.
  const isOperator =
    isWhitespace(text.charAt(opener - 1)) &&
    isWhitespace(text.charAt(opener + length));
  return delimiter[0] === "*" && literals.includes(opener) && !isOperator
    ? opener
    : null;
};

/** Inserts a pair of `delimiter`, or steps out of the one around the cursor. */
export const planPairAtCursor = (
  graphemes: Graphemes,
  excerpt: Excerpt,
  delimiter: string,
): Plan => {
  const { text, cursor } = excerpt;
  const line = excerpt.lines[excerpt.firstIndex];
  const { elements, literals } = parseInline(text, [
    { start: getContentStart(line), end: line.end },
  ]);
  const pair = elements.find(
    ({ kind, start, end }) =>
      kind === getDelimiterKind(delimiter) && start <= cursor && cursor <= end,
  );
  if (pair !== undefined)
    return {
      ...createPlan(excerpt, []),
      cursor: findStepTarget(excerpt, pair, delimiter),
    };

  const opener = findLiteralOpener(excerpt, literals, delimiter);
  if (opener === null)
    return createInsertionPlan(excerpt, [delimiter], delimiter);
  // The markers move to where they are valid, or vanish if there is no text.
  const content = { start: opener + delimiter.length, end: cursor };
  const closerEnd = cursor + delimiter.length;
  return createPlan(
    { ...excerpt, cursor: closerEnd },
    normalizeEdits(text, [
      createRemoval(opener, content.start),
      ...listEmphasisInsertions(graphemes, text, content, delimiter),
      createRemoval(cursor, closerEnd),
    ]),
  );
};
