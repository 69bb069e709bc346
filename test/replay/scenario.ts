import type { FieldKind, Host } from "@/schema/events";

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
  settings?: Record<string, unknown>;
  macros?: { trigger: string; expansion: string; enabled?: boolean }[];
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
  expect?: Partial<ScenarioResult>;
}

export type Step =
  | { tap: string; at?: Offset }
  | { type: string }
  | { swipe: string; by?: Offset; ms?: number }
  | { hold: string; ms: number }
  | { down: string; at?: Offset; finger?: number }
  | { move: Offset; finger?: number }
  | { choose: string; finger?: number }
  | { up: number }
  | { cancel: number }
  | { wait: number }
  | { host: string }
  | { reopen: true }
  | { traits: Partial<Host> }
  | { clipboard: string; sensitive?: boolean }
  | { activate: string; action?: number };
