import type { Editor } from "../field/editor";
import type { MacroIndex } from "../macros/triggers";
import {
  createPreviousEdit,
  type EditAction,
  type PreviousEdit,
} from "./action";
import { createStructureState, type StructureState } from "./structureState";

/** Runs key presses in order, each as soon as the text that it needs is confirmed. */
export interface CommandQueue {
  readonly editor: Editor;
  macros: MacroIndex;
  actions: EditAction[];
  previousEdit: PreviousEdit;
  structure: StructureState;
  /** The next letter is a capital, although Shift was not pressed. */
  hasAutomaticCapital: boolean;
  /** The Select key is on, so every move extends the selection. */
  isSelecting: boolean;
  /** The result of the last Copy or Cut, for a Paste that was queued behind it. */
  copiedText: string | null;
  /** The round trips that the first action has waited for. */
  roundTripCount: number;
}

export const createCommandQueue = (
  editor: Editor,
  macros: MacroIndex,
): CommandQueue => ({
  editor,
  macros,
  actions: [],
  previousEdit: createPreviousEdit(),
  structure: createStructureState(),
  hasAutomaticCapital: false,
  isSelecting: false,
  copiedText: null,
  roundTripCount: 0,
});
