import type { FieldKind, Host } from "@/schema/events";
import type { Macro } from "@/schema/records";

import type { EditorOptions } from "../editors/editorOptions";
import type { HostName } from "./hosts";
import type { StoreName } from "./protocol";
import type { ScenarioResult } from "./results";
import type { Offset } from "./touchDriver";

/** docs/scenarios.md describes this format. */
export interface Scenario {
  name: string;
  steps: Step[];
  text?: string;
  field?: FieldKind;
  host?: HostName;
  traits?: Partial<Host>;
  editor?: Partial<EditorOptions>;
  settings?: Record<string, unknown>;
  macros?: (Pick<Macro, "trigger" | "expansion"> & Partial<Macro>)[];
  remaps?: {
    layout: string;
    keyId: string;
    primary: string;
    longPress?: string[];
  }[];
  calibration?: Record<string, { dx: number; dy: number; n: number }>;
  stores?: Partial<Record<StoreName, Record<string, unknown>>>;
  fullAccess?: boolean;
  clipboard?: string;
  /** An ISO 8601 time with its UTC offset. */
  now?: string;
  expect?: Partial<ScenarioResult>;
}

export type Step =
  | { tap: string; at?: Offset }
  | { type: string }
  | { swipe: string; at?: Offset; by?: Offset; ms?: number }
  | { hold: string; at?: Offset; ms: number }
  | { down: string; at?: Offset; finger?: number; lateMs?: number }
  | { move: Offset; finger?: number; lateMs?: number }
  | { choose: string; finger?: number }
  | { up: number; lateMs?: number }
  | { cancel: number }
  | { wait: number }
  | { host: string }
  | { focus: string }
  | { stall: number }
  | { reopen: true }
  | { traits: Partial<Host> }
  | { clipboard: string; sensitive?: boolean }
  | { activate: string; action?: number };
