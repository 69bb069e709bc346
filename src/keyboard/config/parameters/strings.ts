import type { CommentStyle, Layout, Position } from "@/schema/settings";

export const LAYOUT_NAMES: Record<Layout, string> = {
  standard: "Standard",
  coding: "Coding",
  markdown: "Markdown",
};

export const POSITION_NAMES: Record<Position, string> = {
  full: "Full width",
  left: "Left hand",
  right: "Right hand",
  split: "Split",
};

export const COMMENT_MARKERS: Record<CommentStyle, string> = {
  slashes: "//",
  hash: "#",
  dashes: "--",
};

/** Each fits on one line of a 320 pt keyboard. */
export const NOTICES = {
  noFullAccess: "This needs Full Access. See the Setup Guide.",
  password: "This is off in password fields.",
  deviceLocked: "Unlock your phone to use the clipboard.",
  terminal: "This is off in terminals.",
  minHeight: "The keyboard is at its shortest.",
  maxHeight: "The keyboard is at its tallest.",
  clipUnavailable: "That clip is no longer available.",
  saveFailed: "Couldn't save. Try again.",
  storeFull: "Couldn't save: storage is full.",
};

/** In a key's label or spoken name, these stand for the current values. */
export const PLACEHOLDERS = {
  height: "{height}",
  page: "{page}",
  language: "{language}",
  query: "{query}",
};

/** These start the bar that shows marked text. */
export const STATUS_PREFIXES = {
  deletion: "Release to delete",
  selection: "selected",
};

export const GESTURE_NAMES = {
  capital: "Capital",
  cursorLeft: "Cursor left",
  cursorRight: "Cursor right",
  deleteWord: "Delete word",
};

export const TRACKPAD_LABEL = "‹  Cursor  ›";

/** What keys show for characters that have no shape of their own. */
export const CHARACTER_LABELS: Record<string, string> = {
  "\u200c": "›‹",
  // Arabic marks are clearer on a tatweel than on a dotted circle.
  ...Object.fromEntries(
    [
      ..."\u064b\u064c\u064d\u064e\u064f\u0650\u0651\u0652\u0653\u0654\u0655\u0670",
    ].map((mark) => [mark, `\u0640${mark}`]),
  ),
};

/** A combining mark is shown on this. */
export const MARK_BASE = "◌";

export const WHITESPACE_NAMES = {
  space: "Space",
  tab: "Tab",
  lineBreak: "Line break",
};

/** Screen readers skip punctuation at their default verbosity. */
export const CHARACTER_NAMES: Record<string, string> = {
  "!": "Exclamation mark",
  '"': "Quotation mark",
  "#": "Hash",
  $: "Dollar",
  "%": "Percent",
  "&": "Ampersand",
  "'": "Apostrophe",
  "(": "Left parenthesis",
  ")": "Right parenthesis",
  "*": "Asterisk",
  "+": "Plus",
  ",": "Comma",
  "-": "Minus",
  ".": "Period",
  "/": "Slash",
  ":": "Colon",
  ";": "Semicolon",
  "<": "Less than",
  "=": "Equals",
  ">": "Greater than",
  "?": "Question mark",
  "@": "At sign",
  "[": "Left bracket",
  "\\": "Backslash",
  "]": "Right bracket",
  "^": "Caret",
  _: "Underscore",
  "`": "Backtick",
  "{": "Left brace",
  "|": "Vertical bar",
  "}": "Right brace",
  "~": "Tilde",
  "…": "Ellipsis",
  "–": "En dash",
  "—": "Em dash",
  "‘": "Left single quote",
  "’": "Right single quote",
  "“": "Left double quote",
  "”": "Right double quote",
  "„": "Low double quote",
  "«": "Left guillemet",
  "»": "Right guillemet",
  "\u200c": "Half-space",
  "،": "Arabic comma",
  "؛": "Arabic semicolon",
  "؟": "Arabic question mark",
  "¡": "Inverted exclamation mark",
  "¿": "Inverted question mark",
};
