import type { Keyboard } from "./keyboard";

/** The key and action index of each command that takes a swipe or a hold. */
const KEY_ACTIONS: Record<string, [string, number]> = {
  continueLine: ["return", 0],
  redo: ["undo", 0],
  backTab: ["tab", 0],
  removeHeading: ["heading", 0],
  taskList: ["list", 0],
  numberedList: ["list", 1],
  quote: ["list", 2],
  table: ["list", 3],
};

/**
 * Runs a key, or a swipe's or hold's command, from whichever panel has it. Tab is
 * taken from the Coding layout if the Markdown layout is showing. No time passes.
 */
export const activateEditKey = (keyboard: Keyboard, name: string) => {
  const { phone, driver } = keyboard;
  const [keyId, actionIndex] = KEY_ACTIONS[name] ?? [name, null];
  if (keyId === "tab" && driver.findKey("heading") !== undefined) {
    for (const step of ["layout:coding", name, "layout:markdown"])
      activateEditKey(keyboard, step);
    return;
  }
  if (driver.findKey(keyId) === undefined)
    phone.sendEvent({ type: "activateKey", keyId: "tools", actionIndex: null });
  phone.sendEvent({ type: "activateKey", keyId, actionIndex });
};
