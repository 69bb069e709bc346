import type { Graphemes } from "@/services/graphemes";

const segmenter = new Intl.Segmenter("en", { granularity: "grapheme" });

const getGraphemeAt = (text: string, index: number): string =>
  segmenter.segment(text).containing(index)?.segment ?? "";

/** Stands in for the native bridge's segmentation. */
export const intlGraphemes: Graphemes = {
  split: (text) => Array.from(segmenter.segment(text), (part) => part.segment),
  getFirst: (text) => getGraphemeAt(text, 0),
  getLast: (text) => getGraphemeAt(text, text.length - 1),
};
