export const MACROS = {
  /** Keys wait this long for the clipboard. iOS may ask for permission first. */
  clipboardTimeoutMs: 10_000,
};

/** Why a macro did not fire. Each fits on one line of a 320 pt keyboard. */
export const MACRO_NOTICES = {
  staleTemplate: "Open this macro in the app and save it again.",
  noFullAccess: "This macro's clipboard needs Full Access.",
  emptyClipboard: "Not expanded: no text on the clipboard.",
  unreadableClipboard: "Not expanded: can't read the clipboard.",
  terminalLineBreak: "Not expanded: a line break would run it.",
};
