import type { Drawing } from "@/schema/drawing";
import type { Effect } from "@/schema/effects";
import type { EngineEvent } from "@/schema/events";

// A runner reads one request per line and writes one response per line, as JSON.

export type StoreName = "shared" | "local";

export type Request =
  | EngineEvent
  /** Starts a new engine over empty stores. */
  | { type: "reset" }
  /** Writes an entry as another process would; null removes it. */
  | { type: "setEntry"; store: StoreName; key: string; value: string | null }
  /** Makes that many upcoming reads (`get`, `keys`) and writes throw. */
  | {
      type: "setFailures";
      store: StoreName;
      readCount: number;
      writeCount: number;
    };

export interface StoreWrite {
  store: StoreName;
  key: string;
  /** Null for a removal. */
  value: string | null;
}

export interface Response {
  effects: Effect[];
  /** The engine's successful writes, in order. */
  writes: StoreWrite[];
  wakeTime: number | null;
  /** `keys` is empty if `keysRevision` equals that of the last drawing sent. */
  drawing: Drawing | null;
}

export interface Runner {
  sendRequest(request: Request): Response;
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
  /** The keyboard config's load time, or 0 until it loads. No duration includes it. */
  blueprintLoadMs: number;
  /** Swift's peak resident size, or the used heap (collected if `events` is empty). */
  memoryBytes: number;
}
