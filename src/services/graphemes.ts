/** Extended grapheme cluster segmentation by the platform's own library. */
export interface Graphemes {
  split(text: string): string[];
  /** Returns "" when `text` is empty. */
  getFirst(text: string): string;
  /** Returns "" when `text` is empty. */
  getLast(text: string): string;
}
