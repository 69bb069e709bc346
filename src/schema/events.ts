import type { Appearance } from "@/keyboard/config/palette";
import type { ReturnAction } from "@/schema/keyboardConfig";

/** A `pin` is a numeric password. */
export type FieldKind =
  "text" | "password" | "pin" | "url" | "email" | "number" | "terminal";

/** What the shell knows about the platform, the screen and the focused field. */
export interface Host {
  /** The keyboard's width in pt. */
  width: number;
  screenHeight: number;
  isLandscape: boolean;
  appearance: Appearance;
  fieldKind: FieldKind;
  returnAction: ReturnAction;
  hasFullAccess: boolean;
  isLocked: boolean;
  /** False if the field asks keyboards not to learn from it. */
  allowsLearning: boolean;
  /** The location of the next-keyboard key. */
  globe: "none" | "bottomRow" | "toolsPanel";
  /** True on iOS: the shared store needs Full Access. */
  gatesSharedStore: boolean;
  /** True on iOS: a long selection may be reported without its middle. */
  truncatesSelection: boolean;
  /** False on iOS. */
  acceptsKeyEvents: boolean;
  /** False on iOS: nothing can be drawn above the keyboard's top edge. */
  allowsOverflow: boolean;
  /** The most that one undo or redo may erase, or null. iOS erases slowly. */
  maxUndoUnits: number | null;
}

/**
 * The text around the cursor. A shell sends one after `open`, after applying
 * an effect list that edits text or moves the cursor (even if nothing changed),
 * and whenever the host changes the text or the selection. It may arrive late.
 */
export interface FieldReport {
  /** False if the host exposes no text, as in a terminal. */
  isReadable: boolean;
  before: string;
  /** Null if there is a selection but its text is unavailable. */
  selected: string | null;
  after: string;
  /** True only if `before` is known to begin at the start of the text. */
  reachesStart: boolean;
  /** True only if `after` is known to stop at the end of the text. */
  reachesEnd: boolean;
}

/** Why the engine asked for the clipboard; the shell returns it unchanged. */
export type ClipboardPurpose = "paste" | "capture" | "ignore";

/** Coordinates are in pt from the keyboard's top left corner. */
export type EventPayload =
  /** The keyboard appears, or another field gains focus. */
  | { type: "open"; host: Host; epochMs: number }
  | { type: "hostChange"; host: Host }
  | { type: "close" }
  | { type: "touchDown"; pointerId: number; x: number; y: number }
  | { type: "touchMove"; pointerId: number; x: number; y: number }
  | { type: "touchUp"; pointerId: number; x: number; y: number }
  | { type: "touchCancel"; pointerId: number }
  /** A screen reader activates a key, or one of its `actions`. */
  | { type: "activateKey"; keyId: string; actionIndex: number | null }
  | { type: "fieldReport"; report: FieldReport }
  | { type: "clipboardText"; purpose: ClipboardPurpose; text: string }
  | {
      type: "clipboardMetadata";
      purpose: ClipboardPurpose;
      changeToken: string;
      isSensitive: boolean;
    }
  /** The time from `Engine.getWakeTime` has come. */
  | { type: "wake" };

/** `time` is in ms on one monotonic clock. */
export type EngineEvent = EventPayload & { time: number };
