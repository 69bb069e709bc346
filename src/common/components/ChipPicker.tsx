import type { ReactElement } from "react";
import { View } from "react-native";
import { TouchableRipple } from "react-native-paper";

import { createStyleHook } from "../styles/createStyleHook";
import { MIN_TOUCH_SIZE, SPACING } from "../styles/theme";
import { AppText } from "./AppText";
import type { PickerProps } from "./SegmentedPicker";

const useStyles = createStyleHook((palette) => ({
  group: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  chip: {
    borderColor: palette.disabledKeyText,
    borderRadius: MIN_TOUCH_SIZE / 2,
    borderWidth: 1,
    justifyContent: "center",
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING,
  },
  selectedChip: {
    backgroundColor: palette.primary,
    borderColor: palette.primary,
  },
  label: { fontWeight: "600" },
  selectedLabel: { color: palette.onPrimary },
}));

/** A radio group that wraps, for many or long options. `label` is only spoken. */
export const ChipPicker = <Value extends string>(
  props: PickerProps<Value>,
): ReactElement => {
  const { label, options, value, formatOption, onValueChange } = props;
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => (
        <TouchableRipple
          key={option}
          borderless
          role="radio"
          aria-checked={option === value}
          style={[styles.chip, option === value && styles.selectedChip]}
          onPress={() => onValueChange(option)}
        >
          <AppText
            style={[styles.label, option === value && styles.selectedLabel]}
          >
            {formatOption(option)}
          </AppText>
        </TouchableRipple>
      ))}
    </View>
  );
};
