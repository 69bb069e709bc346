import type { SharedStore } from "@/services/sharedStore";

import { clamp, LIMITS, type NumberRange } from "./limits";
import {
  isFiniteNumber,
  type JsonObject,
  type StoredRecord,
  toJsonObject,
  writeRecord,
} from "./record";

export const LAYOUTS = ["standard", "coding", "markdown"] as const;
export const THEMES = ["auto", "light", "dark"] as const;

export type Layout = (typeof LAYOUTS)[number];
export type Theme = (typeof THEMES)[number];

export interface Settings {
  layout: Layout;
  rowMode: number;
  heightPct: number;
  theme: Theme;
  haptics: boolean;
  sound: boolean;
  popups: boolean;
  longPressMs: number;
  /** Turns off macros, double space and letter-pair weighting. */
  raw: boolean;
  /** Adds text that was copied in other apps to the clip history. */
  captureClipboard: boolean;
}

export const DEFAULT_SETTINGS: Settings = {
  layout: "standard",
  rowMode: 6,
  heightPct: 100,
  theme: "auto",
  haptics: true,
  sound: false,
  popups: true,
  longPressMs: 400,
  raw: false,
  captureClipboard: false,
};

const parseInteger = (value: unknown, range: NumberRange): number | null =>
  isFiniteNumber(value) ? Math.round(clamp(value, range.min, range.max)) : null;

const parseBoolean = (value: unknown): boolean | null =>
  typeof value === "boolean" ? value : null;

/** Clamps numbers; a missing or invalid field takes its value from `base`. */
export const parseSettings = (
  fields: JsonObject,
  base: Settings = DEFAULT_SETTINGS,
): Settings => ({
  layout: LAYOUTS.find((layout) => layout === fields.layout) ?? base.layout,
  rowMode: parseInteger(fields.rowMode, LIMITS.rowMode) ?? base.rowMode,
  heightPct: parseInteger(fields.heightPct, LIMITS.heightPct) ?? base.heightPct,
  theme: THEMES.find((theme) => theme === fields.theme) ?? base.theme,
  haptics: parseBoolean(fields.haptics) ?? base.haptics,
  sound: parseBoolean(fields.sound) ?? base.sound,
  popups: parseBoolean(fields.popups) ?? base.popups,
  longPressMs:
    parseInteger(fields.longPressMs, LIMITS.longPressMs) ?? base.longPressMs,
  raw: parseBoolean(fields.raw) ?? base.raw,
  captureClipboard:
    parseBoolean(fields.captureClipboard) ?? base.captureClipboard,
});

/**
 * Writes `changes` over the settings in `previous`. `changedAt` holds a
 * timestamp per field, which decides merges with the keyboard's quick settings.
 */
export const writeSettings = (
  store: SharedStore,
  previous: StoredRecord,
  changes: JsonObject,
  timestamp: string,
): boolean => {
  const changedAt = { ...toJsonObject(previous.fields.changedAt) };
  for (const name of Object.keys(changes)) changedAt[name] = timestamp;
  return writeRecord(store, previous, {
    ...parseSettings(changes, parseSettings(previous.fields)),
    updatedAt: timestamp,
    changedAt,
  });
};
