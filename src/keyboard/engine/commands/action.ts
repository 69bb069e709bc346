import type { TextDirection } from "@/schema/editCommands";

import type { Replacement } from "../field/history";
import type { KeyInput } from "../inputTarget";

/** A key press in the command queue. */
export interface EditAction extends KeyInput {
  /** A space that follows another in time, with no other touch between them. */
  isQuickSpace: boolean;
}

/** What must be confirmed before an action starts. Each includes the previous. */
export type Precondition =
  | "nothing"
  /** Every text edit. */
  | "text"
  /** Every move. */
  | "cursor"
  /** By a local copy that nothing contradicts, to erase text that was just typed. */
  | "localCopy"
  /** By the host itself. */
  | "host";

export interface CaseForm {
  text: string;
  /** The cursor's offset from the end of `text`, in UTF-16 units. */
  cursorOffset: number;
}

export interface CaseCycle {
  /** The position of the text, and the known text before it. */
  start: number;
  preceding: string;
  forms: CaseForm[];
  index: number;
}

/** A move to the left or right, and what that meant in reading order. */
interface SideMove {
  side: TextDirection;
  direction: TextDirection;
}

/** A paste that a terminal would run, and that awaits a second tap. */
export interface HeldPaste {
  text: string;
  time: number;
}

/** The clipboard, as the first queued action's macro has asked for it. */
export interface ClipboardRead {
  /** Null once the read has been answered or has timed out. */
  deadline: number | null;
  /** Null unless the read has succeeded. */
  text: string | null;
}

/**
 * What one edit passes to the next. Each edit reads the previous one's and fills
 * in a new one, so a value survives only as long as consecutive edits set it.
 */
export interface PreviousEdit {
  /** The UTF-16 units before the cursor that were typed key by key. */
  typedUnits: number;
  /** An immediate macro's text directly precedes those units. */
  followsExpansion: boolean;
  /** The typed character, if it directly precedes the cursor. */
  lastCharacter: string;
  /** A double space has just become a full stop. */
  hasAddedFullStop: boolean;
  /** In a block that the Code block key opened, whose fence iOS no longer shows. */
  isInCodeBlock: boolean;
  /** From the trigger and its terminator to the macro's text. */
  expansion: Replacement | null;
  wasFiredByFullStop: boolean;
  clipboardRead: ClipboardRead | null;
  /** `decideCapital` has judged the text that this edit left. */
  isCapitalDecided: boolean;
  caseCycle: CaseCycle | null;
  /** The column, in graphemes, that up and down keep. */
  goalColumn: number | null;
  sideMove: SideMove | null;
  /** Undo has just offered `Editor.recoverableText`. */
  hasOfferedRecovery: boolean;
  heldPaste: HeldPaste | null;
}

export const createPreviousEdit = (): PreviousEdit => ({
  typedUnits: 0,
  followsExpansion: false,
  lastCharacter: "",
  hasAddedFullStop: false,
  isInCodeBlock: false,
  expansion: null,
  wasFiredByFullStop: false,
  clipboardRead: null,
  isCapitalDecided: false,
  caseCycle: null,
  goalColumn: null,
  sideMove: null,
  hasOfferedRecovery: false,
  heldPaste: null,
});
