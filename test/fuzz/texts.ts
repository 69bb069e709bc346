import type { Random } from "./random";

// Scripts whose clusters depend on the Unicode version, such as Khmer and
// Devanagari, are left out: the three runtimes segment them differently.
export const INLINE_PIECES = [
  ..."a Word getURL x_1 don't 42 é e\u0301 straße 漢字 𝒜".split(" "),
  // A space follows each final sigma: unlike ICU, the JDK looks past digits for
  // another letter, so it lower-cases "ΟΣ4a" to "οσ4a" and not to "ος4a".
  ...["ΟΔΟΣ ", "λόγος "],
  ..."😀 👨‍👩‍👧 👍🏽 🇩🇪 ❤️ , ( / @".split(" "),
  ...[" ", "  ", "\t", "\u00a0", "- ", "* [x] ", "9) ", "# ", "###### "],
];

/** Text with its own case rules or direction. A space follows each final sigma. */
export const SCRIPT_PIECES = [
  ..."İstanbul ılık IŞIK iş i\u0307 ǆ ĳs ẞ Привет ЁЖ її ქართული ᲥᲐᲠ".split(" "),
  ..."άλφα ΐ ή Μάιος ΆΛΦΑ α\u0301ι".split(" ").map((word) => `${word} `),
  ..."שלום שָׁלוֹם مرحبا عَرَبِيّ می\u200cروم ١٢٣ ؟ \u200f".split(" "),
];

export const LINE_BREAKS = ["\n", "\n\n", "\r\n"];

/** Each is longer than the iOS window; the last is longer than Android's too. */
export const LONG_PIECES = [
  "w".repeat(70),
  " ".repeat(70),
  "👍🏽e\u0301".repeat(15),
  "lorem ipsum ".repeat(90),
];

const SENTENCE_ENDS = [". ", '?" ', "。"];

const createPiece = (random: Random) => {
  if (random.getBoolean(0.03)) return random.pickItem(LONG_PIECES);
  if (random.getBoolean(0.2)) return random.pickItem(LINE_BREAKS);
  if (random.getBoolean(0.2)) return random.pickItem(SCRIPT_PIECES);
  return random.pickItem(
    random.getBoolean(0.1) ? SENTENCE_ENDS : INLINE_PIECES,
  );
};

export const createText = (random: Random, maxPieceCount = 10) =>
  random.createList(maxPieceCount, () => createPiece(random)).join("");

/** Returns a field's text with a ‸ cursor or a «selection». */
export const createNotation = (random: Random) =>
  createText(random) +
  (random.getBoolean(0.35) ? `«${createText(random)}»` : "‸") +
  createText(random);
