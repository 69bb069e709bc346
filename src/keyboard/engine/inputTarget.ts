import type { EditCommand, KeyEvent } from "@/schema/editCommands";

/** One press of a key whose command edits text or moves the cursor. */
export interface KeyInput {
  command: EditCommand;
  /** The text to type or insert, after remaps, shift and gestures. */
  text: string;
  /** The key's equivalent on a hardware keyboard, or null. */
  keyEvent: KeyEvent | null;
  ctrl: boolean;
  alt: boolean;
  /** Shift applies to a move, Tab or a key event: it selects, outdents or is sent. */
  shift: boolean;
  /** The touch's own timestamp. */
  time: number;
  /** A later repetition of a held key. */
  isRepeat: boolean;
}

/** The receiver of typed characters and text commands. */
export interface InputTarget {
  handleInput(input: KeyInput): void;
  getTextBeforeCursor(): string;
  /** Returns the known text that `deleteWords` with `count` would remove. */
  getLastWords(count: number): string;
  /** While it is true, Shift shows as shifted and letters are capitals. */
  hasAutomaticCapital(): boolean;
  /** Shift clears the capital, and restores it if that touch is cancelled. */
  setAutomaticCapital(isSet: boolean): void;
}
