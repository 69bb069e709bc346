import type { ReactElement } from "react";
import { View } from "react-native";
import { TouchableRipple } from "react-native-paper";

import { useBlockSecondTap } from "@/context/DoubleTapGuard";

import { createStyleHook } from "../styles/createStyleHook";
import { MIN_TOUCH_SIZE } from "../styles/theme";
import { AppText } from "./AppText";

const useStyles = createStyleHook((palette) => ({
  picker: { gap: 8 },
  group: {
    borderColor: palette.disabledKeyText,
    borderRadius: MIN_TOUCH_SIZE / 2 + 1,
    borderWidth: 1,
    flexDirection: "row",
    overflow: "hidden",
  },
  segment: {
    flex: 1,
    justifyContent: "center",
    minHeight: MIN_TOUCH_SIZE,
    padding: 4,
  },
  divided: { borderLeftColor: palette.disabledKeyText, borderLeftWidth: 1 },
  selectedSegment: { backgroundColor: palette.primary },
  label: { fontWeight: "600", textAlign: "center" },
  selectedLabel: { color: palette.onPrimary },
}));

export type PickerProps<Value> = {
  label: string;
  options: readonly Value[];
  value: Value;
  formatOption: (option: Value) => string;
  onValueChange: (value: Value) => void;
};

type SegmentedPickerProps<Value> = PickerProps<Value> & {
  description?: string;
};

/** A radio group. Paper's SegmentedButtons is below the minimum touch size. */
export const SegmentedPicker = <Value extends string | number>({
  label,
  description,
  options,
  value,
  formatOption,
  onValueChange,
}: SegmentedPickerProps<Value>): ReactElement => {
  const styles = useStyles();
  const blockSecondTap = useBlockSecondTap();
  const handlePress = (option: Value): void => {
    // A choice can grow the keyboard preview over this control.
    blockSecondTap();
    onValueChange(option);
  };
  return (
    <View style={styles.picker}>
      <View>
        <AppText variant="heading">{label}</AppText>
        {description !== undefined && (
          <AppText variant="secondary">{description}</AppText>
        )}
      </View>
      <View role="radiogroup" aria-label={label} style={styles.group}>
        {options.map((option, index) => (
          <TouchableRipple
            key={option}
            role="radio"
            aria-checked={option === value}
            style={[
              styles.segment,
              index > 0 && styles.divided,
              option === value && styles.selectedSegment,
            ]}
            onPress={() => handlePress(option)}
          >
            <AppText
              adjustsFontSizeToFit
              numberOfLines={1}
              style={[styles.label, option === value && styles.selectedLabel]}
            >
              {formatOption(option)}
            </AppText>
          </TouchableRipple>
        ))}
      </View>
    </View>
  );
};
