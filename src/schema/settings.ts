import {
  defineBoolean,
  defineChoice,
  defineIdList,
  defineRange,
} from "./settingDefinitions";

export const LAYOUTS = ["standard", "coding", "markdown"] as const;
export const THEMES = ["auto", "light", "dark"] as const;
export const POSITIONS = ["full", "left", "right", "split"] as const;
export const INDENTS = ["tab", "2", "4"] as const;
export const COMMENT_STYLES = ["slashes", "hash", "dashes"] as const;
export const CLIP_EXPIRIES = ["never", "hour", "day"] as const;

export type Position = (typeof POSITIONS)[number];
export type Indent = (typeof INDENTS)[number];
export type CommentStyle = (typeof COMMENT_STYLES)[number];
export type ClipExpiry = (typeof CLIP_EXPIRIES)[number];
export type Layout = (typeof LAYOUTS)[number];
export type Theme = (typeof THEMES)[number];

/** The type, defaults and parser of all three engines follow from this table. */
export const SETTING_DEFINITIONS = {
  layout: defineChoice(LAYOUTS, "standard"),
  rowMode: defineRange({ min: 5, max: 6, step: 1 }, 6),
  heightPct: defineRange({ min: 75, max: 140, step: 5 }, 100),
  /** Replaces `heightPct` on a phone in landscape. */
  landscapeHeightPct: defineRange({ min: 75, max: 140, step: 5 }, 100),
  position: defineChoice(POSITIONS, "full"),
  theme: defineChoice(THEMES, "auto"),
  haptics: defineBoolean(true),
  sound: defineBoolean(false),
  popups: defineBoolean(true),
  longPressMs: defineRange({ min: 200, max: 800, step: 50 }, 400),
  /** Ids such as `de` or `en:dvorak`. If empty: English, then the phone's. */
  languages: defineIdList({ maxCount: 40 }, []),
  doubleSpace: defineBoolean(true),
  letterPairs: defineBoolean(true),
  autoCapitals: defineBoolean(false),
  /** In pt. */
  swipeDistance: defineRange({ min: 12, max: 40, step: 2 }, 18),
  trackpadSpeedPct: defineRange({ min: 50, max: 200, step: 25 }, 100),
  /** A slide on the spacebar starts the trackpad without a hold. */
  spaceSlide: defineBoolean(true),
  /** The spacebar takes the comma key's width. */
  wideSpacebar: defineBoolean(false),
  indent: defineChoice(INDENTS, "tab"),
  commentStyle: defineChoice(COMMENT_STYLES, "slashes"),
  /** Turns off macros, double space, automatic capitals and letter pairs. */
  raw: defineBoolean(false),
  /** Adds text that was copied in other apps to the clip history. */
  captureClipboard: defineBoolean(false),
  /** When unpinned clips are removed. */
  clipExpiry: defineChoice(CLIP_EXPIRIES, "never"),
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
