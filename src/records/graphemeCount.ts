import type { Graphemes } from "@/services/graphemes";

import { alignToCodePoint } from "./characters";

/** Segmenters take more than linear time, so they get text in short chunks. */
const CHUNK_UNITS = 256;

const sliceChunk = (text: string, start: number, unitCount: number): string =>
  text.slice(start, alignToCodePoint(text, start + unitCount));

/** Returns the grapheme at `start`, in time proportional to its length. */
const readLongGrapheme = (
  graphemes: Graphemes,
  text: string,
  start: number,
): string => {
  for (let unitCount = 2 * CHUNK_UNITS; ; unitCount *= 2) {
    const chunk = sliceChunk(text, start, unitCount);
    const grapheme = graphemes.getFirst(chunk);
    const isLastChunk = start + chunk.length === text.length;
    if (isLastChunk || grapheme.length < chunk.length) return grapheme;
  }
};

/** Returns the first `maxCount` graphemes, without segmenting the rest. */
export const takeGraphemes = (
  graphemes: Graphemes,
  text: string,
  maxCount: number,
): string[] => {
  const result: string[] = [];
  let start = 0;
  while (start < text.length && result.length < maxCount) {
    const chunk = sliceChunk(text, start, CHUNK_UNITS);
    const complete = graphemes.split(chunk);
    // The last grapheme of a chunk may continue in the next chunk.
    if (start + chunk.length < text.length) complete.pop();
    if (complete.length === 0) {
      complete.push(readLongGrapheme(graphemes, text, start));
    }
    for (const grapheme of complete) {
      result.push(grapheme);
      start += grapheme.length;
    }
  }
  return result.slice(0, maxCount);
};

export const exceedsLength = (
  graphemes: Graphemes,
  text: string,
  maxCount: number,
): boolean =>
  text.length > maxCount &&
  takeGraphemes(graphemes, text, maxCount + 1).length > maxCount;
