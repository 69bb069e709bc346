import type { Integer } from "./primitives";

/** Lengths count graphemes unless the name says UTF-16 units. */
export const LIMITS = {
  macroCount: 200,
  triggerLength: 16,
  expansionLength: 2_000,
  /** Of `Macro.template`. It fits over 40 dates or 300 stops. */
  templateUnits: 16_000,
  longPressCount: 8,
  keyOutputUnits: 32,
  clipCount: 30,
  pinCount: 100,
  clipLength: 20_000,
  /** A grapheme can have any size. This fits `clipLength` flags. */
  clipUnits: 80_000,
  /** What a clip's excerpt keeps of each end of its text. */
  clipExcerptUnits: 128,
  recentEmojiCount: 32,
  samplesPerKey: 200,
} satisfies Record<string, Integer>;

/** Stored counters stay exact integers in every runtime. */
export const MAX_COUNTER = 1e15;
