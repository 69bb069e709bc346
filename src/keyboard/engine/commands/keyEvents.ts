import type { KeyEvent } from "@/keyboard/blueprint/types";

import { discardContext, type KeyboardState } from "../state";

/** A key event can do anything to the text, so the model is discarded. */
export const sendKeyEvent = (state: KeyboardState, event: KeyEvent): void => {
  state.effects.push({ type: "sendKey", ...event });
  state.field.isDirty = true;
  discardContext(state);
};
