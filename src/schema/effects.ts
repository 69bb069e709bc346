import type { ClickSound } from "@/schema/keyboardConfig";

import type { ClipboardPurpose } from "./events";

/** A shell applies the effects of one event in order, as one batch edit. */
export type Effect =
  /** Replaces the selection, if any, and leaves the cursor after `text`. */
  | { type: "insert"; text: string }
  /** Removes `text`, which directly precedes the cursor. */
  | { type: "erase"; text: string }
  | { type: "eraseSelection" }
  /** The platform's own backspace, for when no preceding text is visible. */
  | { type: "backspace" }
  /** Moves the cursor by UTF-16 units. There is no selection. */
  | { type: "move"; offset: number }
  | { type: "collapseSelection"; toEnd: boolean }
  /** Performs the field's action, such as Send or Search. */
  | { type: "performReturnAction" }
  /**
   * `key` is one printable ASCII character, or one of: space, delete,
   * deleteForward, enter, tab, escape, left, right, up, down, home, end.
   */
  | { type: "sendKey"; key: string; ctrl: boolean; alt: boolean }
  | { type: "copy"; text: string }
  /** The shell answers with a `clipboardText` event. */
  | { type: "readClipboardText"; purpose: ClipboardPurpose }
  /** The shell answers with a `clipboardMetadata` event. */
  | { type: "readClipboardMetadata"; purpose: ClipboardPurpose }
  | { type: "haptic" }
  | { type: "click"; sound: ClickSound }
  | { type: "dismiss" }
  | { type: "nextKeyboard" };
