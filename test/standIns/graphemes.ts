import { alignToCodePoint } from "@/records/characters";
import type { Graphemes } from "@/services/graphemes";

const segmenter = new Intl.Segmenter("en", { granularity: "grapheme" });

const getGraphemeAt = (text: string, index: number): string =>
  segmenter.segment(text).containing(index)?.segment ?? "";

/** Node 20 copies the whole input for each segment, so it gets short chunks. */
const CHUNK_UNITS = 256;

const splitText = (text: string): string[] => {
  const graphemes: string[] = [];
  let start = 0;
  while (start < text.length) {
    const end = alignToCodePoint(text, start + CHUNK_UNITS);
    // The previous chunk's last grapheme may continue in this one.
    const chunk = (graphemes.pop() ?? "") + text.slice(start, end);
    for (const { segment } of segmenter.segment(chunk)) graphemes.push(segment);
    start = end;
  }
  return graphemes;
};

const mayBeCutOff = (grapheme: string): boolean =>
  grapheme.length > CHUNK_UNITS / 2;

/** Stands in for the native bridge's segmentation. */
export const intlGraphemes: Graphemes = {
  split: splitText,
  getFirst: (text) => {
    const grapheme = getGraphemeAt(text.slice(0, CHUNK_UNITS), 0);
    return mayBeCutOff(grapheme) ? getGraphemeAt(text, 0) : grapheme;
  },
  getLast: (text) => {
    const chunk = text.slice(-CHUNK_UNITS);
    const grapheme = getGraphemeAt(chunk, chunk.length - 1);
    // Regional indicators pair up from the start of their run.
    return mayBeCutOff(grapheme) || /\p{RI}/u.test(grapheme)
      ? getGraphemeAt(text, text.length - 1)
      : grapheme;
  },
};
