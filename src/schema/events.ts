import type { Appearance } from "./drawing";
import type { ReturnAction } from "@/schema/keyboardConfig";

import type { Integer } from "./primitives";

/** A `pin` is a numeric password. */
export type FieldKind =
  "text" | "password" | "pin" | "url" | "email" | "number" | "terminal";

/** How the field treats an inserted line break. */
export type LineBreakHandling =
  | "literal"
  /** On its own it is an Enter key, but with other text it is literal: Chromium. */
  | "literalInText"
  /** It does whatever Return does: iOS, and single-line fields. */
  | "returnKey";

/** What the controller knows about the platform, the screen and the focused field. */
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
  /** The phone's languages as BCP 47 tags, the preferred one first. */
  systemLanguages: string[];
  /** False in the app's own trigger and remap fields: no macros or double space. */
  allowsRewrites: boolean;
  lineBreakHandling: LineBreakHandling;
  /** The location of the next-keyboard key. */
  globe: "none" | "bottomRow" | "toolsPanel";
  /** True on iOS: the shared store needs Full Access. */
  gatesSharedStore: boolean;
  /** True on iOS: a long selection may be reported without its middle. */
  truncatesSelection: boolean;
  /** False on iOS, where the engine leaves a selection with a `move`. */
  setsSelection: boolean;
  /** True on iOS, whose web views count a `move` in graphemes. */
  mayMoveByGrapheme: boolean;
  /** False on iOS. */
  acceptsKeyEvents: boolean;
  /** False on iOS: nothing can be drawn above the keyboard's top edge. */
  allowsOverflow: boolean;
  /** The most that one undo or redo may erase, or null. iOS erases slowly. */
  maxUndoUnits: Integer | null;
}

/** What a report proves. A batch is the field effects of one event. */
export type ReportSource =
  /**
   * The host's own text, read after it applied every batch so far. One follows
   * `open`, `fieldRestart` and the latest batch. iOS cannot provide it.
   */
  | "acknowledgement"
  /**
   * The host's own text, read because it signalled a change, even if the text
   * looks the same. On iOS it may predate the latest batches.
   */
  | "notification"
  /**
   * iOS only: the proxy's copy, which shows edits before the host has accepted
   * them. One follows `open` and the latest batch by `EDITING.localCopyDelayMs`,
   * and one precedes each key press unless that delay is still running.
   */
  | "localCopy";

/** The text around the cursor. The engine does all waiting and comparing. */
export interface FieldReport {
  source: ReportSource;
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

/** Why the engine asked for the clipboard; the controller returns it unchanged. */
export type ClipboardPurpose = "paste" | "macro" | "capture" | "ignore";

/** Coordinates are in pt from the keyboard's top left corner. */
export type EventPayload =
  /** The keyboard appears, or another field gains focus. */
  | { type: "open"; host: Host; epochMs: number; utcOffsetMinutes: Integer }
  | { type: "hostChange"; host: Host }
  /** Android restarted input: the app replaced the text, or the field changed. */
  | { type: "fieldRestart" }
  | { type: "close" }
  | { type: "touchDown"; pointerId: Integer; x: number; y: number }
  | { type: "touchMove"; pointerId: Integer; x: number; y: number }
  | { type: "touchUp"; pointerId: Integer; x: number; y: number }
  | { type: "touchCancel"; pointerId: Integer }
  /** A screen reader activates a key, or one of its `actions`. */
  | { type: "activateKey"; keyId: string; actionIndex: Integer | null }
  | { type: "fieldReport"; report: FieldReport }
  /** `text` is null if it exceeds what the keyboard's process can hold. */
  | { type: "clipboardText"; purpose: ClipboardPurpose; text: string | null }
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
