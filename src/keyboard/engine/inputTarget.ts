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
  /** The touch's own timestamp. */
  time: number;
  /** A later repetition of a held key. */
  isRepeat: boolean;
}

/** The receiver of typed characters and text commands. */
export interface InputTarget {
  handleInput(input: KeyInput): void;
  getTextBeforeCursor(): string;
  /** Keeps the next space from counting as the second of a pair. */
  cancelDoubleSpace(): void;
}
