import type { Integer } from "@/schema/primitives";

/** Distances are in letter-key widths. Costs are negative log probabilities. */
export const TAP_RESOLUTION = {
  sigma: 0.32,
  /** Measured from the cell, so it is 1.2 from the centre of a letter key. */
  candidateRadius: 0.7,
  /** The sure zone's inset, as a fraction of the cell's shorter side. */
  sureZoneInset: 0.24,
  /** Wider keyboards are scored in the proportions of `referenceWidth`. */
  maxPortraitWidth: 480,
  referenceWidth: 390,
  /** Vertical distances are in widths of a key in a row of this many. */
  referenceColumnCount: 10,
  /** The height of a letter row in pt, at a height scale of 1. */
  referenceRowHeight: 50,
  /** Typing ends this long after the last touch-down that was part of it. */
  typingTimeoutMs: 1_500,
  /** The cost of every text key while pair costs do not apply. */
  uniformCost: 3.2,
  /**
   * The cost of a probability of 0.01. Without this limit, rare letters would
   * lose taps as they do under autocorrect.
   */
  maxPairCost: 4.6,
  /** A digit can cost more after a letter, but not against a function key. */
  maxCostOnFunctionKey: 5,
  /** The encoding of `PairRow.costs`. */
  zeroCostUnit: 35 as Integer,
  costStep: 0.1,
  /** How many UTF-16 units of a word are searched for a rare pair. */
  maxWordUnits: 32 as Integer,
};

/** The higher the cost of a function key, the more of its edge it yields. */
export const SLIP_COSTS = {
  /** One character is lost, and the key is often pressed in mid-typing. */
  minor: 4.7,
  /** Typing is interrupted. This is the default. */
  moderate: 5.9,
  /** Text is erased, rewritten, revealed or sent. */
  severe: 6.7,
};

export const TAP_KEY_IDS = {
  minorSlip: ["delete"],
  severeSlip: [
    "deleteWord",
    "deleteLine",
    "cut",
    "expandSelection",
    "paste",
    "undo",
    "escape",
    "ctrl",
  ],
  /** Its slip is severe unless it only breaks the line. */
  returnKey: "return",
  /** These open a panel whose keys the next tap is aimed at. */
  endsTyping: ["tools", "clips", "emoji"],
};
