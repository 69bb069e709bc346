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

export const CALIBRATION = {
  /** The mean offset of all keys counts as this many samples of each key. */
  meanOffsetWeight: 3,
  /** The largest correction, as a fraction of a letter key's size. */
  maxOffset: 0.3,
  /**
   * An offset's weight falls to 0 at this fraction of the row's width. It is the
   * narrowest letter key, so an offset reaches no neighbour in its own arrangement.
   */
  offsetRadius: 1 / 12,
  /** Only the spacebar is sampled in this row. */
  spacebarRow: 0 as Integer,
  /** An offset in this row has no key, and counts only toward the mean. */
  unknownRow: -1 as Integer,
  maxRow: 9 as Integer,
};

/** Version 1 of the record named the keys of QWERTY on the Standard layout. */
export const VERSION_1_KEYS = {
  /** Rows 1 to 3, each centred. */
  letterRows: ["zxcvbnm", "asdfghjkl", "qwertyuiop"],
  keysPerRow: 10,
  spacebarId: "space",
  spacebarX: 0.6,
};
