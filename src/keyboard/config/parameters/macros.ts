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
  oversizedClipboard: "Not expanded: the clipboard is too long.",
  terminalLineBreak: "Not expanded: a line break would run it.",
};

/** What may stand between a sentence's end and the next one's first letter. */
export const SENTENCE_GAP = {
  /** Directly before the letter. */
  openers: [..."\"'“‘„‚«»‹([¿¡*_~"],
  /** Before the last space: closing marks, and the markers that start a line. */
  separators: [..."\"'”’“»«›)]*_~#>-+[•—–"],
};
