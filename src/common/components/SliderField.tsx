import Slider from "@react-native-community/slider";
import { type ReactElement, useState } from "react";
import { type NativeSyntheticEvent, StyleSheet, View } from "react-native";

import { usePalette } from "@/context/ThemeContext";
import { clamp } from "@/records/numbers";
import type { RangeSetting } from "@/schema/settingDefinitions";

import { MIN_TOUCH_SIZE } from "../styles/theme";
import { AppText } from "./AppText";

const STEP_COUNT_BY_KEY: Record<string, number | undefined> = {
  ArrowLeft: -1,
  ArrowRight: 1,
  Home: -Infinity,
  End: Infinity,
};

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
  },
  slider: { height: MIN_TOUCH_SIZE },
});

export type SliderFieldProps = {
  label: string;
  description?: string;
  range: RangeSetting;
  value: number;
  valueText: string;
  /** Called at each step. Returns false if the value was not saved. */
  onValueChange: (value: number) => boolean;
};

export const SliderField = ({
  label,
  description,
  range: { min, max, step },
  value,
  valueText,
  onValueChange,
}: SliderFieldProps): ReactElement => {
  const palette = usePalette();
  // The slider moves its thumb only when its `value` prop changes. Clearing
  // `unsavedValue` on release therefore returns the thumb to the saved value.
  const [unsavedValue, setUnsavedValue] = useState<number | null>(null);

  // React Native's TypeScript declarations omit `onKeyDown`.
  const keyHandlers = {
    onKeyDown: (event: NativeSyntheticEvent<{ key: string }>): void => {
      const stepCount = STEP_COUNT_BY_KEY[event.nativeEvent.key];
      if (stepCount === undefined) return;
      event.preventDefault();
      onValueChange(clamp(value + stepCount * step, min, max));
    },
  };

  return (
    <View>
      <View aria-hidden style={styles.header}>
        <AppText variant="heading">{label}</AppText>
        <AppText variant="value">{valueText}</AppText>
      </View>
      {description !== undefined && (
        <AppText variant="secondary">{description}</AppText>
      )}
      <Slider
        role="slider"
        accessibilityLabel={label}
        accessibilityValue={{ text: valueText }}
        aria-valuemin={min}
        aria-valuemax={max}
        aria-valuenow={value}
        aria-valuetext={valueText}
        tabIndex={0}
        tapToSeek
        minimumValue={min}
        maximumValue={max}
        step={step}
        value={unsavedValue ?? value}
        minimumTrackTintColor={palette.primary}
        maximumTrackTintColor={palette.disabledKeyText}
        thumbTintColor={palette.primary}
        style={styles.slider}
        onValueChange={(nextValue) =>
          setUnsavedValue(onValueChange(nextValue) ? null : nextValue)
        }
        onSlidingComplete={() => setUnsavedValue(null)}
        {...keyHandlers}
      />
    </View>
  );
};
