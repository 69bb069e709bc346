import type { ClickSound } from "@/schema/keyboardConfig";

import type { ClipboardPurpose } from "./events";
import type { Integer } from "./primitives";

/**
 * A controller applies the effects of one event in order, as one batch. The
 * engine never follows a move with an erase, or a text edit with a move, until
 * a report has confirmed the first.
 */
export type Effect =
  /** Replaces the selection, if any, and leaves the cursor after `text`. */
  | { type: "insert"; text: string }
  /** Removes `text`, which directly precedes the cursor. */
  | { type: "erase"; text: string }
  | { type: "eraseSelection" }
  /** The platform's own backspace, for when no preceding text is visible. */
  | { type: "backspace" }
  /**
   * Moves the cursor by UTF-16 units; iOS passes `offset` on unchanged. There is
   * a selection only if `Host.setsSelection` is false.
   */
  | { type: "move"; offset: Integer }
  /** Sent only if `Host.setsSelection` is true. */
  | { type: "collapseSelection"; toEnd: boolean }
  /**
   * Selects from the anchor, `anchorOffset` UTF-16 units from the cursor, to the
   * cursor. Sent only if `Host.setsSelection` is true and nothing is selected. A
   * controller that does not know the cursor's position ignores it.
   */
  | { type: "select"; anchorOffset: Integer }
  /** Performs the field's action, such as Send or Search. */
  | { type: "performReturnAction" }
  /**
   * `key` is one printable ASCII character, or one of: space, delete,
   * deleteForward, enter, tab, escape, left, right, up, down, home, end, pageUp,
   * pageDown, f1 to f12.
   */
  | {
      type: "sendKey";
      key: string;
      ctrl: boolean;
      alt: boolean;
      shift: boolean;
    }
  | { type: "copy"; text: string }
  /** The controller answers with a `clipboardText` event. */
  | { type: "readClipboardText"; purpose: ClipboardPurpose }
  /** The controller answers with a `clipboardMetadata` event. */
  | { type: "readClipboardMetadata"; purpose: ClipboardPurpose }
  | { type: "haptic" }
  | { type: "click"; sound: ClickSound }
  | { type: "dismiss" }
  | { type: "nextKeyboard" };
