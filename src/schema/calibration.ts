import type { Integer } from "./primitives";

/** The mean offset of `n` taps that were aimed at one key position. */
export interface KeyOffset {
  /** Counted upward from the spacebar's row, which is 0. */
  row: Integer;
  /** The key's centre, as a fraction of the row's width. */
  x: number;
  /** From the key's centre, as a fraction of its cell's width. */
  dx: number;
  /** From the key's centre, as a fraction of its cell's height. */
  dy: number;
  n: number;
}
