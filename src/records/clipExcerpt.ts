import { LIMITS } from "@/schema/limits";

import { alignToCodePoint } from "./characters";

/** The length of `\uXXXX`, the longest JSON escape sequence. */
const ESCAPE_UNITS = 6;

/** Fits a clip's other fields and a fully escaped end of its excerpt. */
const MARGIN_UNITS = 256 + ESCAPE_UNITS * LIMITS.clipExcerptUnits;

/** How far the cut before the end margin may move to avoid escape sequences. */
const SEARCH_UNITS = 128;

export const createExcerpt = (text: string): string => {
  const unitCount = LIMITS.clipExcerptUnits;
  if (text.length <= 2 * unitCount) return text;
  const start = text.slice(0, alignToCodePoint(text, unitCount));
  const end = text.slice(alignToCodePoint(text, text.length - unitCount));
  return `${start}…${end}`;
};

/** Returns an index after `start` that splits no escape sequence or code point. */
const findCutIndex = (json: string, start: number): number => {
  let index = start;
  while (index < json.length && json[index] === "\\") index += 1;
  // The next backslash begins an escape, and an earlier one ends by `maxIndex`.
  const maxIndex = Math.min(json.length, index + ESCAPE_UNITS);
  while (index < maxIndex && json[index] !== "\\") index += 1;
  return alignToCodePoint(json, index);
};

/**
 * Removes the middle of a long clip's JSON. `text` is its only long field, so in
 * any field order the result is the same clip with a shorter text.
 */
export const shortenClipJson = (json: string): string => {
  if (json.length <= 2 * MARGIN_UNITS + SEARCH_UNITS) return json;
  const headEnd = findCutIndex(json, MARGIN_UNITS);
  const tailStart = findCutIndex(
    json,
    json.length - MARGIN_UNITS - SEARCH_UNITS,
  );
  if (headEnd >= tailStart || json.length - tailStart < MARGIN_UNITS) {
    return json;
  }
  return json.slice(0, headEnd) + json.slice(tailStart);
};
