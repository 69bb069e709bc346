import type { Stop } from "../../field/stops";
import type { TextRange } from "../markdownSyntax";
import { type Excerpt, isEmptyRange } from "./excerpt";

/** Replaces a range of an excerpt's text. */
export interface TextEdit {
  readonly start: number;
  readonly end: number;
  readonly inserted: string;
}

/** What a command does to an excerpt. All but `edits` describe the result. */
export interface Plan {
  /** In reading order, without overlaps. */
  readonly edits: TextEdit[];
  readonly text: string;
  readonly cursor: number;
  /** What a following command acts on. It may be empty. */
  readonly span: TextRange;
  /** Their positions are indexes into `text`. */
  readonly stops: Stop[];
  /** The insertions are the user's own lines, not markers. */
  readonly copiesLines: boolean;
  /** Each edit makes sense without the others, unlike the two markers of a pair. */
  readonly isDivisible: boolean;
  /** Why the command changes nothing. */
  readonly notice: string | null;
}

export const createInsertion = (index: number, inserted: string): TextEdit => ({
  start: index,
  end: index,
  inserted,
});

export const createRemoval = (start: number, end: number): TextEdit => ({
  start,
  end,
  inserted: "",
});

export const applyEdits = (text: string, edits: TextEdit[]): string => {
  let result = "";
  let index = 0;
  for (const { start, end, inserted } of edits) {
    result += text.slice(index, start) + inserted;
    index = end;
  }
  return result + text.slice(index);
};

/** Returns `index` after `edits`. With `staysBefore`, it precedes text inserted at it. */
export const mapIndex = (
  edits: TextEdit[],
  index: number,
  staysBefore: boolean,
): number => {
  let offset = 0;
  for (const { start, end, inserted } of edits) {
    if (index < start || (index === start && staysBefore)) break;
    offset += inserted.length - (Math.min(end, index) - start);
  }
  return index + offset;
};

/** Leaves out the units at both ends that `edit` would only retype. */
const trimEdit = (text: string, edit: TextEdit): TextEdit => {
  let { start, end, inserted } = edit;
  while (start < end && inserted.startsWith(text[start])) {
    inserted = inserted.slice(1);
    start += 1;
  }
  while (start < end && inserted.endsWith(text[end - 1])) {
    inserted = inserted.slice(0, -1);
    end -= 1;
  }
  return { start, end, inserted };
};

/** Sorts edits of markers, joins those that touch, and drops what changes nothing. */
export const normalizeEdits = (text: string, edits: TextEdit[]): TextEdit[] => {
  const sorted = [...edits].sort(
    (first, second) => first.start - second.start || first.end - second.end,
  );
  const joined: TextEdit[] = [];
  for (const edit of sorted) {
    const last = joined.at(-1);
    if (last?.end === edit.start) {
      const inserted = last.inserted + edit.inserted;
      joined[joined.length - 1] = { ...last, end: edit.end, inserted };
    } else {
      joined.push(edit);
    }
  }
  return joined
    .map((edit) => trimEdit(text, edit))
    .filter(({ start, end, inserted }) => start < end || inserted !== "");
};

/** The span excludes markers inserted at its edges, and the cursor follows them. */
export const createPlan = (
  { text, selection, cursor }: Excerpt,
  edits: TextEdit[],
): Plan => ({
  edits,
  text: applyEdits(text, edits),
  cursor: mapIndex(edits, cursor, false),
  span: {
    start: mapIndex(edits, selection.start, false),
    end: mapIndex(edits, selection.end, true),
  },
  stops: [],
  copiesLines: false,
  isDivisible: false,
  notice: null,
});

export const createRefusal = (excerpt: Excerpt, notice: string): Plan => ({
  ...createPlan(excerpt, []),
  notice,
});

/** For edits of line prefixes. A span that began a line still does. */
export const createPrefixPlan = (excerpt: Excerpt, edits: TextEdit[]): Plan => {
  const plan = {
    ...createPlan(excerpt, normalizeEdits(excerpt.text, edits)),
    isDivisible: true,
  };
  if (isEmptyRange(excerpt.selection)) return plan;
  const start = mapIndex(plan.edits, excerpt.selection.start, true);
  const end = mapIndex(plan.edits, excerpt.selection.end, false);
  return { ...plan, span: { start, end } };
};

/**
 * Inserts `segments` and `suffix` at the cursor, with the excerpt's line ending for each LF.
 * The cursor goes after the first segment, and each later one ends at a stop.
 */
export const createInsertionPlan = (
  excerpt: Excerpt,
  segments: string[],
  suffix: string,
): Plan => {
  const { cursor, lineBreak } = excerpt;
  let inserted = "";
  const stops: Stop[] = [];
  for (const segment of segments) {
    inserted += segment.replaceAll("\n", lineBreak);
    stops.push({ position: cursor + inserted.length, placeholder: "" });
  }
  inserted += suffix.replaceAll("\n", lineBreak);
  return {
    ...createPlan(excerpt, [createInsertion(cursor, inserted)]),
    cursor: stops[0].position,
    stops: stops.slice(1),
  };
};
