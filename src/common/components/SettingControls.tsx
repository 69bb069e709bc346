import type { ReactElement } from "react";

import {
  SETTING_DEFINITIONS,
  type SettingName,
  type Settings,
} from "@/schema/settings";

import { useSettings } from "../hooks/useSettings";
import { formatSetting, SETTING_LABELS } from "../settingLabels";
import { SegmentedPicker } from "./SegmentedPicker";
import { SliderField, type SliderFieldProps } from "./SliderField";
import { SwitchRow, type SwitchRowProps } from "./SwitchRow";

/** `name` is a setting whose values have the type `Value`. */
type SettingProps<Value> = {
  name: {
    [Name in SettingName]: Settings[Name] extends Value ? Name : never;
  }[SettingName];
};

export const SettingSwitch = ({
  name,
  ...props
}: SettingProps<boolean> & Partial<SwitchRowProps>): ReactElement => {
  const { settings, updateSettings } = useSettings();
  return (
    <SwitchRow
      label={SETTING_LABELS[name].label}
      value={settings[name]}
      onValueChange={(value) => updateSettings({ [name]: value })}
      {...props}
    />
  );
};

export const SettingSlider = ({
  name,
  ...props
}: SettingProps<number> & Partial<SliderFieldProps>): ReactElement => {
  const { settings, updateSettings } = useSettings();
  return (
    <SliderField
      label={SETTING_LABELS[name].label}
      range={SETTING_DEFINITIONS[name]}
      value={settings[name]}
      valueText={formatSetting(name, settings[name])}
      onValueChange={(value) => updateSettings({ [name]: value })}
      {...props}
    />
  );
};

type PickerSettingName = SettingProps<string | number>["name"];

const listOptions = (name: PickerSettingName): readonly (string | number)[] => {
  const definition = SETTING_DEFINITIONS[name];
  if (definition.type === "choice") return definition.values;
  const { min, max, step } = definition;
  const length = (max - min) / step + 1;
  return Array.from({ length }, (_, index) => min + index * step);
};

type SettingPickerProps<Name extends PickerSettingName> = {
  name: Name;
  description?: string;
  /** Replaces the save. */
  onValueChange?: (value: Settings[Name]) => void;
};

export const SettingPicker = <Name extends PickerSettingName>({
  name,
  ...props
}: SettingPickerProps<Name>): ReactElement => {
  const { settings, updateSettings } = useSettings();
  return (
    <SegmentedPicker
      label={SETTING_LABELS[name].label}
      options={listOptions(name) as readonly Settings[Name][]}
      value={settings[name]}
      formatOption={(value) => formatSetting(name, value)}
      onValueChange={(value) => updateSettings({ [name]: value })}
      {...props}
    />
  );
};
