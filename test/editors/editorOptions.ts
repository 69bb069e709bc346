/** How the host app's editor behaves. docs/scenarios.md describes each option. */
export interface EditorOptions {
  /** From a call by the keyboard until the app handles it. */
  delayMs: number;
  /** From a reply or a callback by the app until the keyboard receives it. */
  replyDelayMs: number;
  /** In UTF-16 units. */
  maxLength: number | null;
  /** The characters that the field accepts, or null for all. */
  acceptsOnly: string | null;
  /** Keeps only digits and puts a space after every fourth, like a card number. */
  groupsDigits: boolean;
  clearsOnSend: boolean;
  /** Moves the focus to an empty field at `maxLength`, like a one-time code. */
  advancesFocus: boolean;
  /** Turns inserted line breaks into spaces. */
  isSingleLine: boolean;
  hidesText: boolean;
  /** iOS web views count graphemes instead of UTF-16 units. */
  movesByGrapheme: boolean;
  /** iOS: the text before the cursor can include earlier lines. */
  contextSpansLines: boolean;
  /**
   * iOS: where a move starts while text is selected. `edge` is the end in the
   * move's direction, and `none` ignores the move.
   */
  selectionMoveOrigin: "edge" | "start" | "end" | "none";
  /** Android: added to `delayMs` for key events. */
  keyDelayMs: number;
  /** Android: false before Android 12, when no read returns a position. */
  hasSurroundingText: boolean;
  /** Android: reports a focus move as a restart of the same field. */
  restartsOnFocusMove: boolean;
  /** Android: turns a committed line break into the Enter key. */
  isChromium: boolean;
  /** Android: the graphemes at which lines wrap, for the Up and Down key events. */
  rowLength: number | null;
  /** Android: false if the keyboard can place the cursor but select nothing. */
  acceptsSelection: boolean;
}

export const DEFAULT_EDITOR_OPTIONS: EditorOptions = {
  delayMs: 10,
  replyDelayMs: 5,
  maxLength: null,
  acceptsOnly: null,
  groupsDigits: false,
  clearsOnSend: false,
  advancesFocus: false,
  isSingleLine: false,
  hidesText: false,
  movesByGrapheme: false,
  contextSpansLines: false,
  selectionMoveOrigin: "edge",
  keyDelayMs: 30,
  hasSurroundingText: true,
  restartsOnFocusMove: false,
  isChromium: false,
  rowLength: null,
  acceptsSelection: true,
};
