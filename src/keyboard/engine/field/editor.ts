import {
  createPreviousEdit,
  type EditAction,
  type PreviousEdit,
} from "../commands/action";
import type { MacroIndex } from "../commands/macros";
import type { Environment } from "../environment";
import type { Output } from "../output";
import { UNKNOWN_CONTEXT } from "./context";
import type { Field } from "./field";
import { createHistory, type History } from "./history";

/** The state of the commands that edit the focused field. */
export interface Editor {
  readonly environment: Environment;
  readonly output: Output;
  macros: MacroIndex;
  field: Field;
  history: History;
  previousEdit: PreviousEdit;
  /** Edits that arrived while a command was suspended. */
  queue: EditAction[];
  /** The next letter is a capital, although Shift was not pressed. */
  hasAutomaticCapital: boolean;
}

/** Drops everything that assumes the text and the cursor are unchanged. */
export const resetEditing = (editor: Editor): void => {
  editor.previousEdit = createPreviousEdit();
  editor.history = createHistory();
  editor.field.continuation = null;
};

/** Like `resetEditing`, for when no report describes the new text. */
export const discardContext = (editor: Editor): void => {
  resetEditing(editor);
  editor.field.context = UNKNOWN_CONTEXT;
};
