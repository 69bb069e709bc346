import {
  COMMENT_MARKERS,
  LAYOUT_NAMES,
} from "@/keyboard/config/parameters/strings";
import {
  type LanguageChoice,
  parseLanguageIds,
} from "@/keyboard/engine/languages/languageIds";
import type { SettingName, Settings } from "@/schema/settings";

interface SettingLabel<Value> {
  label: string;
  /** Not needed for a switch. */
  formatValue?: (value: Value) => string;
}

const THEME_NAMES = { auto: "Auto", light: "Light", dark: "Dark" };
const POSITION_NAMES = {
  full: "Full",
  left: "Left",
  right: "Right",
  split: "Split",
};
const INDENT_NAMES = { tab: "Tab", "2": "2 spaces", "4": "4 spaces" };
const CLIP_EXPIRY_NAMES = { never: "Never", hour: "1 hour", day: "1 day" };

const formatPercent = (percent: number): string => `${percent}%`;

/** The left-to-right mark keeps adjacent right-to-left names in order. */
export const formatLanguages = (languages: LanguageChoice[]): string =>
  languages.map(({ name }) => name).join("\u200e, ");

/** How a setting's control and a backup's preview name it and its values. */
export const SETTING_LABELS: {
  [Name in SettingName]: SettingLabel<Settings[Name]>;
} = {
  layout: { label: "Layout", formatValue: (layout) => LAYOUT_NAMES[layout] },
  rowMode: { label: "Rows", formatValue: (count) => `${count} rows` },
  heightPct: { label: "Height", formatValue: formatPercent },
  landscapeHeightPct: {
    label: "Height in landscape",
    formatValue: formatPercent,
  },
  position: {
    label: "Position",
    formatValue: (position) => POSITION_NAMES[position],
  },
  theme: { label: "Theme", formatValue: (theme) => THEME_NAMES[theme] },
  haptics: { label: "Haptics" },
  sound: { label: "Sound" },
  popups: { label: "Key popups" },
  longPressMs: { label: "Long-press time", formatValue: (ms) => `${ms} ms` },
  languages: {
    label: "Languages",
    formatValue: (ids) =>
      formatLanguages(parseLanguageIds(ids)) || "Same as the phone",
  },
  doubleSpace: { label: "Double-space period" },
  letterPairs: { label: "Letter-pair weighting" },
  autoCapitals: { label: "Automatic capitals" },
  swipeDistance: {
    label: "Swipe distance",
    formatValue: (distance) => `${distance} pt`,
  },
  trackpadSpeedPct: { label: "Trackpad speed", formatValue: formatPercent },
  spaceSlide: { label: "Slide on space" },
  wideSpacebar: { label: "Wide spacebar" },
  indent: { label: "Indent", formatValue: (indent) => INDENT_NAMES[indent] },
  commentStyle: {
    label: "Comment style",
    formatValue: (style) => COMMENT_MARKERS[style],
  },
  raw: { label: "Raw mode" },
  captureClipboard: { label: "Keep what I copy in other apps" },
  clipExpiry: {
    label: "Remove unpinned clips after",
    formatValue: (expiry) => CLIP_EXPIRY_NAMES[expiry],
  },
};

export const formatSetting = <Name extends SettingName>(
  name: Name,
  value: Settings[Name],
): string => {
  if (typeof value === "boolean") return value ? "On" : "Off";
  return SETTING_LABELS[name].formatValue?.(value) ?? String(value);
};
