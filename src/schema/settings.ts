import { defineBoolean, defineChoice, defineRange } from "./settingDefinitions";

export const LAYOUTS = ["standard", "coding", "markdown"] as const;
export const THEMES = ["auto", "light", "dark"] as const;

export type Layout = (typeof LAYOUTS)[number];
export type Theme = (typeof THEMES)[number];

/** The type, defaults and parser of all three engines follow from this table. */
export const SETTING_DEFINITIONS = {
  layout: defineChoice(LAYOUTS, "standard"),
  rowMode: defineRange({ min: 5, max: 6, step: 1 }, 6),
  heightPct: defineRange({ min: 75, max: 140, step: 5 }, 100),
  theme: defineChoice(THEMES, "auto"),
  haptics: defineBoolean(true),
  sound: defineBoolean(false),
  popups: defineBoolean(true),
  longPressMs: defineRange({ min: 200, max: 800, step: 50 }, 400),
  /** Turns off macros, double space and letter-pair weighting. */
  raw: defineBoolean(false),
  /** Adds text that was copied in other apps to the clip history. */
  captureClipboard: defineBoolean(false),
};

export type SettingName = keyof typeof SETTING_DEFINITIONS;

export type Settings = {
  [Name in SettingName]: (typeof SETTING_DEFINITIONS)[Name]["defaultValue"];
};

export const DEFAULT_SETTINGS: Settings = Object.fromEntries(
  Object.entries(SETTING_DEFINITIONS).map(([name, { defaultValue }]) => [
    name,
    defaultValue,
  ]),
) as Settings;
