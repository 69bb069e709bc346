import type { EditCommand } from "@/schema/editCommands";

export interface EditAction {
  command: EditCommand;
  /** The text to type or insert, the delimiter to wrap in, or the key to send. */
  argument: string;
  /** The modifiers for `sendKey`. */
  ctrl: boolean;
  alt: boolean;
  time: number;
  /** A later repetition of a held key, which extends the same undo step. */
  isRepeat: boolean;
}

export interface Expansion {
  /** The trigger and its terminator. */
  typed: string;
  beforeCursor: string;
  afterCursor: string;
}

export interface CaseForm {
  text: string;
  /** The cursor's offset from the end of `text`, in UTF-16 units. */
  cursorOffset: number;
}

export interface CaseCycle {
  forms: CaseForm[];
  index: number;
}

/**
 * What one edit passes to the next. Each edit starts with an empty memory, so a
 * value survives only as long as consecutive edits set it.
 */
export interface PreviousEdit {
  /** The UTF-16 units before the cursor that were typed key by key. */
  typedUnits: number;
  lastCharacter: string;
  lastSpaceTime: number | null;
  expansion: Expansion | null;
  caseCycle: CaseCycle | null;
  /** The column, in graphemes, that up and down keep. */
  goalColumn: number | null;
}

export const createPreviousEdit = (): PreviousEdit => ({
  typedUnits: 0,
  lastCharacter: "",
  lastSpaceTime: null,
  expansion: null,
  caseCycle: null,
  goalColumn: null,
});

export const createAction = (
  command: EditCommand,
  time: number,
  argument = "",
): EditAction => ({
  command,
  argument,
  ctrl: false,
  alt: false,
  time,
  isRepeat: false,
});
