/** Replaces the UTF-16 range from `start` to `end` with `text`. */
export interface Replacement {
  start: number;
  end: number;
  text: string;
}

const segmenter = new Intl.Segmenter("en", { granularity: "grapheme" });

const countCommonPrefix = (first: string, second: string): number => {
  const maxCount = Math.min(first.length, second.length);
  let count = 0;
  while (
    count < maxCount &&
    first.charCodeAt(count) === second.charCodeAt(count)
  ) {
    count += 1;
  }
  return count;
};

const countCommonSuffix = (first: string, second: string): number => {
  const maxCount = Math.min(first.length, second.length);
  let count = 0;
  while (
    count < maxCount &&
    first.charCodeAt(first.length - 1 - count) ===
      second.charCodeAt(second.length - 1 - count)
  ) {
    count += 1;
  }
  return count;
};

/**
 * Returns the smallest replacement that turns `previous` into `next`. Its range
 * covers whole graphemes, because a browser cannot select part of one.
 */
export const findReplacement = (
  previous: string,
  next: string,
): Replacement => {
  const prefixEnd = countCommonPrefix(previous, next);
  const suffixStart =
    previous.length -
    countCommonSuffix(previous.slice(prefixEnd), next.slice(prefixEnd));
  const graphemes = segmenter.segment(previous);
  const start = graphemes.containing(prefixEnd)?.index ?? previous.length;
  const last = graphemes.containing(suffixStart - 1);
  const end = last === undefined ? 0 : last.index + last.segment.length;
  const suffixLength = previous.length - end;
  return { start, end, text: next.slice(start, next.length - suffixLength) };
};
