import type { ReactElement } from "react";
import { View } from "react-native";
import { TouchableRipple } from "react-native-paper";

import { AppIcon } from "@/common/components/AppIcon";
import { AppText } from "@/common/components/AppText";
import { MacroOptionsText } from "@/common/components/MacroOptionsText";
import { formatOneLine, truncateText } from "@/common/textPreview";
import type { Macro } from "@/schema/records";

import { useBackupStyles } from "../styles/useBackupStyles";

const EXCERPT_UNITS = 160;

type MacroCheckboxProps = {
  macro: Macro;
  isChecked: boolean;
  disabled: boolean;
  onToggle: () => void;
};

export const MacroCheckbox = ({
  macro,
  isChecked,
  disabled,
  onToggle,
}: MacroCheckboxProps): ReactElement => {
  const styles = useBackupStyles();
  return (
    <TouchableRipple
      role="checkbox"
      aria-checked={isChecked}
      disabled={disabled}
      onPress={onToggle}
    >
      <View style={styles.macroRow}>
        <View style={disabled && styles.disabled}>
          <AppIcon
            name={isChecked ? "checkbox-marked" : "checkbox-blank-outline"}
          />
        </View>
        <View style={styles.fill}>
          <AppText variant="secondary">
            <AppText style={styles.trigger}>{macro.trigger}</AppText>
            {!macro.enabled && " (turned off)"}
          </AppText>
          <AppText variant="secondary" style={styles.expansion}>
            {formatOneLine(truncateText(macro.expansion, EXCERPT_UNITS))}
          </AppText>
          <MacroOptionsText macro={macro} />
        </View>
      </View>
    </TouchableRipple>
  );
};
