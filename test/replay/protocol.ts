import type { Drawing } from "@/schema/drawing";
import type { Effect } from "@/schema/effects";
import type { EngineEvent, EventPayload, Host } from "@/schema/events";

import type { KeyEvent } from "../editors/keyEvents";

// A runner reads one request per line and writes one response per line, as
// JSON. At the controller level it may first write any number of calls, one per
// line, and reads the line `{"result": …}` after each.

export type StoreName = "shared" | "local";

/** What a runner drives: a bare engine, or the native controller around it. */
export const LEVELS = ["engine", "controller"] as const;
export type Level = (typeof LEVELS)[number];

type SetupRequest =
  /** Starts a new keyboard over empty stores. */
  | { type: "reset"; level: Level }
  /** Writes an entry as another process would; null removes it. */
  | { type: "setEntry"; store: StoreName; key: string; value: string | null }
  /** Makes that many upcoming reads (`get`, `keys`) and writes throw. */
  | {
      type: "setFailures";
      store: StoreName;
      readCount: number;
      writeCount: number;
    };

/** What an Android app declares about its focused field. */
interface EditorInfo {
  inputType: number;
  imeOptions: number;
  fieldId: number;
  packageName: string;
  initialSelStart: number;
  initialSelEnd: number;
}

type InputPayload = Extract<
  EventPayload,
  { type: `touch${string}` | "activateKey" }
>;

/** Each is one turn of the keyboard's run loop. */
export type ControllerPayload =
  /** `timestamp` is the time of the input itself, which may be delivered late. */
  | (InputPayload & { timestamp: number })
  | { type: "hostChange"; host: Host }
  | { type: "close" }
  /** Runs every timer that is due. */
  | { type: "wake" }
  // iOS
  | { type: "open"; host: Host; epochMs: number; utcOffsetMinutes: number }
  | { type: "textDidChange" }
  // Android
  | {
      type: "open";
      host: Host;
      epochMs: number;
      utcOffsetMinutes: number;
      isRestart: boolean;
      editorInfo: EditorInfo;
    }
  | { type: "updateSelection"; start: number; end: number }
  /** Runs the oldest queued task, and keeps its result. */
  | { type: "runBackgroundTask" }
  /** Delivers the oldest kept result on the main thread. */
  | { type: "finishBackgroundTask" };

export type EngineRequest = SetupRequest | EngineEvent;

/** `time` sets the controller's clock. */
export type Request = EngineRequest | (ControllerPayload & { time: number });

type ClipboardCall =
  | { call: "copyText"; text: string }
  | { call: "readClipboardText" }
  | { call: "readClipboardMetadata" };

type ProxyCall =
  | { call: "documentIdentifier" }
  | { call: "documentContextBeforeInput" }
  | { call: "selectedText" }
  | { call: "documentContextAfterInput" }
  | { call: "hasText" }
  | { call: "insertText"; text: string }
  | { call: "deleteBackward" }
  | { call: "adjustTextPosition"; offset: number };

/** `connection` counts the `open` requests up to the one that made it. */
export type ConnectionCall = { connection: number } & (
  | { call: "beginBatchEdit" }
  | { call: "endBatchEdit" }
  | { call: "commitText"; text: string; newCursorPosition: number }
  | { call: "deleteSurroundingText"; beforeLength: number; afterLength: number }
  | { call: "setSelection"; start: number; end: number }
  | ({ call: "sendKey" } & KeyEvent)
  | { call: "performEditorAction"; actionId: number }
  | { call: "getTextBeforeCursor"; length: number }
  | { call: "getTextAfterCursor"; length: number }
  | { call: "getSelectedText" }
  | { call: "getSurroundingText"; beforeLength: number; afterLength: number }
);

export type Call =
  ClipboardCall | ProxyCall | ConnectionCall | { call: "postBackgroundTask" };

export type CallHandler = (call: Call) => unknown;

export interface StoreWrite {
  store: StoreName;
  key: string;
  /** Null for a removal. */
  value: string | null;
}

export interface Response {
  /** At the controller level, the events that the controller gave its engine. */
  events?: EngineEvent[];
  /** The effects of every event, in order. */
  effects: Effect[];
  /** The engine's successful writes, in order. */
  writes: StoreWrite[];
  /** The engine's wake time, or the time of the controller's earliest timer. */
  wakeTime: number | null;
  /** `keys` is empty if `keysRevision` equals that of the last drawing sent. */
  drawing: Drawing | null;
}

export interface Runner {
  sendRequest(request: Request, answerCall?: CallHandler): Response;
  close(): void;
}

/** Benchmarks send this instead of a `Request`, and get a `Measurement`. */
export interface MeasureRequest {
  type: "measure";
  events: EngineEvent[];
}

export interface Measurement {
  /** Per event: `handleEvent`, `getWakeTime` and `getDrawing`, without decoding. */
  durationsMs: number[];
  /** The time to load any config outside of events. No duration includes it. */
  configLoadMs?: number;
  /** Swift's peak resident size, or the used heap (collected if `events` is empty). */
  memoryBytes: number;
}
