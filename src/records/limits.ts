export interface NumberRange {
  min: number;
  max: number;
  step: number;
}

/** Lengths count graphemes unless the name says UTF-16 units. */
export const LIMITS = {
  rowMode: { min: 5, max: 6, step: 1 },
  heightPct: { min: 75, max: 140, step: 5 },
  longPressMs: { min: 200, max: 800, step: 50 },
  macroCount: 200,
  triggerLength: 16,
  expansionLength: 2_000,
  longPressCount: 8,
  keyOutputUnits: 32,
  clipCount: 30,
  pinCount: 100,
  clipLength: 20_000,
  recentEmojiCount: 32,
  samplesPerKey: 200,
  /** Stored counters stay exact integers in every runtime. */
  counter: 1e15,
};

export const clamp = (value: number, min: number, max: number): number =>
  Math.max(min, Math.min(max, value));
