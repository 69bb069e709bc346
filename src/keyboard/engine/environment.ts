import type { KeyboardResources } from "@/keyboard/config/resources";
import type { Host } from "@/schema/events";
import type { LanguageConfig } from "@/schema/language";
import type { Settings } from "@/schema/settings";
import type { Graphemes } from "@/services/graphemes";
import type { SharedStore } from "@/services/sharedStore";

export interface EngineDependencies {
  /** Use it only through `getSharedStore`, which applies Full Access. */
  sharedStore: SharedStore;
  /** The keyboard's private store. */
  localStore: SharedStore;
  graphemes: Graphemes;
  resources: KeyboardResources;
}

/** The inputs that every part of the engine reads. */
export interface Environment {
  readonly dependencies: EngineDependencies;
  /** Added to an event's time to get the wall-clock time. */
  readonly epochOffset: number;
  /** Added to UTC to get the local time. */
  readonly utcOffsetMinutes: number;
  /** The latest time of any event so far. */
  time: number;
  host: Host;
  settings: Settings;
  /** The active language. Only `Languages` sets it. */
  language: LanguageConfig;
}

export const getEpochMs = ({ epochOffset, time }: Environment): number =>
  Math.floor(epochOffset + time);
