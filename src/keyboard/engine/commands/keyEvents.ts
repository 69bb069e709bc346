import type { KeyEvent } from "@/schema/editCommands";

import { discardContext, type Editor } from "../field/editor";

/** A key event can do anything to the text, so the model is discarded. */
export const sendKeyEvent = (editor: Editor, event: KeyEvent): void => {
  editor.output.effects.push({ type: "sendKey", ...event });
  editor.field.isDirty = true;
  discardContext(editor);
};
