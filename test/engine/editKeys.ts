import type { Keyboard } from "./keyboard";

const SWIPED_KEYS: Record<string, string> = {
  continueLine: "return",
  redo: "undo",
};

/** Runs a key, or a swipe's command, from whichever panel has it. No time passes. */
export const activateEditKey = ({ phone, driver }: Keyboard, keyId: string) => {
  const activateKey = (id: string, actionIndex: number | null = null) =>
    phone.sendEvent({ type: "activateKey", keyId: id, actionIndex });
  if (keyId in SWIPED_KEYS) return activateKey(SWIPED_KEYS[keyId], 0);
  if (driver.findKey(keyId) === undefined) activateKey("tools");
  activateKey(keyId);
};
