import type { Environment } from "../environment";
import type { Output } from "../output";
import type { TextContext } from "./context";
import { createField, type Field } from "./field";
import { createHistory, type History } from "./history";
import type { Stop } from "./stops";

/** The text before a paste, a macro or a double space. */
export interface Checkpoint {
  /** Without `selected`, and with `erased` at the end of `before`. */
  readonly context: TextContext;
  readonly selected: string;
  readonly erased: string;
  readonly insertedUnits: number;
  /** The host itself had confirmed `context`. */
  readonly isConfirmed: boolean;
}

/** What the editing primitives read and change. */
export interface Editor {
  readonly environment: Environment;
  readonly output: Output;
  readonly field: Field;
  history: History;
  stops: Stop[];
  /** Shown if the running command aborts because the text differs. */
  mismatchNotice: string | null;
  /** The last deleted or overwritten text. It outlives the history. */
  recoverableText: string | null;
  /** It outlives the history, until another command runs or the host moves the cursor. */
  checkpoint: Checkpoint | null;
  /** Set by `invalidateEdits`, and cleared by the command queue. */
  wasInvalidated: boolean;
}

export const createEditor = (
  environment: Environment,
  output: Output,
): Editor => ({
  environment,
  output,
  field: createField(environment.time),
  history: createHistory(),
  stops: [],
  mismatchNotice: null,
  recoverableText: null,
  checkpoint: null,
  wasInvalidated: false,
});

/** Drops everything that assumes the text and the cursor are as expected. */
export const invalidateEdits = (editor: Editor): void => {
  editor.history = createHistory();
  editor.stops = [];
  editor.mismatchNotice = null;
  editor.field.keptSelection = null;
  editor.field.publishedSelection = null;
  editor.wasInvalidated = true;
};
