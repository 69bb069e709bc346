import { LAYOUT_NAMES } from "@/keyboard/config/parameters/strings";
import type { SettingName, Settings } from "@/schema/settings";

interface SettingLabel<Value> {
  label: string;
  /** Not needed for a switch. */
  formatValue?: (value: Value) => string;
}

const THEME_NAMES = { auto: "Auto", light: "Light", dark: "Dark" };

/** How a setting's control and a backup's preview name it and its values. */
export const SETTING_LABELS: {
  [Name in SettingName]: SettingLabel<Settings[Name]>;
} = {
  layout: { label: "Layout", formatValue: (layout) => LAYOUT_NAMES[layout] },
  rowMode: { label: "Rows", formatValue: (count) => `${count} rows` },
  heightPct: { label: "Height", formatValue: (percent) => `${percent}%` },
  theme: { label: "Theme", formatValue: (theme) => THEME_NAMES[theme] },
  haptics: { label: "Haptics" },
  sound: { label: "Sound" },
  popups: { label: "Key popups" },
  longPressMs: { label: "Long-press time", formatValue: (ms) => `${ms} ms` },
  raw: { label: "Raw mode" },
  captureClipboard: { label: "Keep what I copy in other apps" },
};

export const formatSetting = <Name extends SettingName>(
  name: Name,
  value: Settings[Name],
): string => {
  if (typeof value === "boolean") return value ? "On" : "Off";
  return SETTING_LABELS[name].formatValue?.(value) ?? String(value);
};
