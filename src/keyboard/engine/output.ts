import type { Effect } from "@/schema/effects";

/** What every part of the engine can send to the host or show to the user. */
export interface Output {
  /** The effects of the event in progress. */
  effects: Effect[];
  /** Shown until the next press. */
  notice: string | null;
}
