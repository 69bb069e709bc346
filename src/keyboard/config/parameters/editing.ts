import type { Integer } from "@/schema/primitives";

/** Units are UTF-16 units. */
export const EDITING = {
  /** The text that a controller reports, and the engine keeps, on each side. */
  contextUnits: 1_024 as Integer,
  /** A host may cut a context of at least this length at any position. */
  minWindowUnits: 32 as Integer,
  /** A busy iOS host has taken 810 ms, and Android abandons a read after 2 s. */
  acknowledgementTimeoutMs: 2_000,
  /** By then an idle iOS host has replaced the proxy's copy with its own text. */
  localCopyDelayMs: 40,
  /**
   * iOS answers no move past the end of the text, so silence for this long, and
   * for this multiple of the host's slowest answer, marks the end.
   */
  minSilenceTimeoutMs: 300,
  silenceLatencyFactor: 4,
  /** The silence that commands wait for after an unexpected answer to a move. */
  resynchronizationMs: 1_000,
  /** The attempts to have the text confirmed for one key press. */
  maxRoundTrips: 3 as Integer,
  maxPendingAcknowledgements: 64 as Integer,
  /** Each marker takes two reports, so a command on more lines is refused. */
  maxMarkedLines: 1_000 as Integer,
  /** The longest selection that the keyboard keeps for a host that sets none. */
  maxKeptUnits: 10_000 as Integer,
  /** A line up to this length is taken to fit in one row of the editor. */
  minRowUnits: 32 as Integer,
  undoStepCount: 100 as Integer,
  /** Older steps are dropped past this total; the newest is always kept. */
  undoUnits: 2_000_000 as Integer,
  /** The graphemes of the recoverable text that Undo's offer shows. */
  recoveryExcerptLength: 16 as Integer,
  doubleSpaceMs: 400,
  /** The interval in which a second tap confirms a paste of several lines. */
  minPasteConfirmationMs: 500,
  maxPasteConfirmationMs: 10_000,
};

export const PUNCTUATION = {
  /** After a non-space these join words, so they are not a macro boundary. */
  joiners: [...".@/\\-'"],
  /** These fire no macro, because names and contractions continue after them. */
  nonTerminators: [..."_@/\\-'’"],
  /** A card, phone or date field may add and remove these by itself. */
  digitSeparators: [..." -/()+"],
  fullStop: ".",
  /** The case key takes these as part of a word. */
  apostrophes: [..."'’"],
  /** These end a sentence when whitespace follows. */
  sentenceEnds: [...".!?…؟।"],
  /** These end a sentence by themselves. */
  fullWidthSentenceEnds: [..."。！？"],
};
