import { DEFAULT_SETTINGS, type Settings } from "@/records/settings";

export type SettingName = keyof Settings;

export const SETTING_NAMES = Object.keys(DEFAULT_SETTINGS) as SettingName[];

export const SETTING_LABELS: Record<SettingName, string> = {
  layout: "Layout",
  rowMode: "Rows",
  heightPct: "Height",
  theme: "Theme",
  haptics: "Haptics",
  sound: "Sound",
  popups: "Key popups",
  longPressMs: "Long-press time",
  raw: "Raw mode",
  captureClipboard: "Keep what I copy in other apps",
};

const UNITS: Partial<Record<SettingName, string>> = {
  heightPct: "%",
  longPressMs: " ms",
};

export const formatSetting = (
  name: SettingName,
  value: Settings[SettingName],
): string => {
  if (typeof value === "boolean") return value ? "On" : "Off";
  if (typeof value === "number") return `${value}${UNITS[name] ?? ""}`;
  return value[0].toUpperCase() + value.slice(1);
};
