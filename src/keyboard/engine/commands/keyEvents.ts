import type { KeyEvent } from "@/keyboard/blueprint/types";

import { UNKNOWN_CONTEXT } from "../field/context";
import { type KeyboardState, resetEditing } from "../state";

/** A key event can do anything to the text, so the model is discarded. */
export const sendKeyEvent = (state: KeyboardState, event: KeyEvent): void => {
  state.effects.push({ type: "sendKey", ...event });
  state.field.context = UNKNOWN_CONTEXT;
  state.field.pendingEchoes = [];
  state.field.isDirty = true;
  resetEditing(state);
};
