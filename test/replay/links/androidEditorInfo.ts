import type { FieldKind, Host } from "@/schema/events";

import type { EditorOptions } from "../../editors/editorOptions";

// The bits that an Android app declares, so that the Kotlin controller
// classifies the field by itself.

const INPUT_TYPES: Record<FieldKind, number> = {
  text: 0x1,
  password: 0x81,
  pin: 0x12,
  url: 0x11,
  email: 0x21,
  number: 0x2,
  terminal: 0x0,
};
const WEB_VARIATION = 0xa0;
const MULTI_LINE_FLAG = 0x2_0000;
const NO_SUGGESTIONS_FLAG = 0x8_0000;

/** `newline` is the flag that forbids an action on Enter. */
const ACTIONS: Record<Host["returnAction"], number> = {
  newline: 0x4000_0000,
  go: 2,
  search: 3,
  send: 4,
  next: 5,
  done: 6,
  previous: 7,
};
const NO_LEARNING_FLAG = 0x100_0000;
const NO_FULLSCREEN_FLAG = 0x200_0000;
const NO_EXTRACT_UI_FLAG = 0x1000_0000;

const getInputType = (host: Host, { isChromium }: EditorOptions) => {
  let inputType = INPUT_TYPES[host.fieldKind];
  if (host.fieldKind !== "text") return inputType;
  if (isChromium) inputType |= WEB_VARIATION;
  if (!host.allowsRewrites) inputType |= NO_SUGGESTIONS_FLAG;
  else if (host.lineBreakHandling !== "returnKey") inputType |= MULTI_LINE_FLAG;
  return inputType;
};

const getImeOptions = (host: Host, { isChromium }: EditorOptions) => {
  let imeOptions = ACTIONS[host.returnAction];
  if (!host.allowsLearning) imeOptions |= NO_LEARNING_FLAG;
  if (isChromium) imeOptions |= NO_FULLSCREEN_FLAG | NO_EXTRACT_UI_FLAG;
  return imeOptions;
};

/** Only the keyboard's own app has fields that forbid rewrites. */
export const describeAndroidField = (host: Host, options: EditorOptions) => ({
  inputType: getInputType(host, options),
  imeOptions: getImeOptions(host, options),
  packageName: host.allowsRewrites
    ? "com.example.notes"
    : "app.precisionkeyboard",
});
