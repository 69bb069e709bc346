import { EDITING, PUNCTUATION } from "@/keyboard/config/parameters/editing";
import {
  alignToCodePoint,
  isLineBreak,
  isPunctuation,
  isWhitespace,
} from "@/records/characters";

/** The known text around the cursor. Anything beyond it is unknown. */
export interface TextContext {
  readonly before: string;
  /** Null if there is a selection but its text is unavailable. */
  readonly selected: string | null;
  readonly after: string;
  readonly reachesStart: boolean;
  readonly reachesEnd: boolean;
}

export const UNKNOWN_CONTEXT: TextContext = {
  before: "",
  selected: "",
  after: "",
  reachesStart: false,
  reachesEnd: false,
};

const { contextUnits, minWindowUnits } = EDITING;

/** Returns false if the known text contradicts `text` directly before the cursor. */
export const mayPrecedeCursor = (
  { before, reachesStart }: TextContext,
  text: string,
): boolean => before.endsWith(text) || (!reachesStart && text.endsWith(before));

/** Returns whether `text` ends with a line break, or with a whole sentence. */
const endsSentenceOrLine = (text: string): boolean => {
  const { sentenceEnds, fullWidthSentenceEnds } = PUNCTUATION;
  for (let index = text.length - 1; index >= 0; index -= 1) {
    const unit = text[index];
    if (isLineBreak(unit)) return index === text.length - 1;
    if (sentenceEnds.includes(unit) || fullWidthSentenceEnds.includes(unit))
      return true;
    if (!isWhitespace(unit) && !isPunctuation(unit)) return false;
  }
  return false;
};

// A host may report less than the engine knows, but it cuts a short context
// only between sentences or lines. Any other short report is a changed text.

const matchesBefore = (expected: TextContext, report: TextContext): boolean => {
  const omittedUnits = expected.before.length - report.before.length;
  if (omittedUnits === 0) return expected.before === report.before;
  if (omittedUnits < 0) {
    return !expected.reachesStart && report.before.endsWith(expected.before);
  }
  if (report.reachesStart || !expected.before.endsWith(report.before)) {
    return false;
  }
  if (report.before.length >= minWindowUnits) return true;
  return (
    report.before !== "" &&
    (isLineBreak(report.before) ||
      endsSentenceOrLine(expected.before.slice(0, omittedUnits)))
  );
};

const matchesAfter = (expected: TextContext, report: TextContext): boolean => {
  const omittedUnits = expected.after.length - report.after.length;
  if (omittedUnits === 0) return expected.after === report.after;
  if (omittedUnits < 0) {
    return !expected.reachesEnd && report.after.startsWith(expected.after);
  }
  if (report.reachesEnd || !expected.after.startsWith(report.after)) {
    return false;
  }
  if (report.after.length >= minWindowUnits) return true;
  return (
    isLineBreak(expected.after[report.after.length]) ||
    endsSentenceOrLine(report.after)
  );
};

/** Returns whether `report` can describe the same text as `expected`. */
export const matchesContext = (
  expected: TextContext,
  report: TextContext,
): boolean =>
  expected.selected === report.selected &&
  matchesBefore(expected, report) &&
  matchesAfter(expected, report);

/**
 * Combines two matching contexts. Every host reports at least the line break
 * before the cursor, so an empty `before` means the start of the text.
 */
export const mergeContexts = (
  known: TextContext,
  report: TextContext,
): TextContext => ({
  before:
    known.before.length > report.before.length ? known.before : report.before,
  selected: report.selected,
  after: known.after.length > report.after.length ? known.after : report.after,
  reachesStart:
    known.reachesStart || report.reachesStart || report.before === "",
  reachesEnd: known.reachesEnd || report.reachesEnd,
});

/** Bounds both sides, so a keystroke's cost is independent of the text's size. */
export const trimContext = (context: TextContext): TextContext => {
  const { before, after } = context;
  const start = alignToCodePoint(
    before,
    Math.max(0, before.length - contextUnits),
  );
  const end = alignToCodePoint(after, Math.min(after.length, contextUnits));
  return {
    before: before.slice(start),
    selected: context.selected,
    after: after.slice(0, end),
    reachesStart: context.reachesStart && start === 0,
    reachesEnd: context.reachesEnd && end === after.length,
  };
};

/** Returns the context after the cursor moves by `offset` UTF-16 units. */
export const shiftContext = (
  context: TextContext,
  offset: number,
): TextContext => {
  const text = context.before + context.after;
  const cursor = context.before.length + offset;
  if (cursor < 0 || cursor > text.length) return UNKNOWN_CONTEXT;
  return {
    ...context,
    before: text.slice(0, cursor),
    after: text.slice(cursor),
  };
};
