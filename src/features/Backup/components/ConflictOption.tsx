import type { ReactElement } from "react";
import { View } from "react-native";
import { TouchableRipple } from "react-native-paper";

import { AppIcon } from "@/common/components/AppIcon";
import { AppText } from "@/common/components/AppText";
import { MacroOptionsText } from "@/common/components/MacroOptionsText";
import type { Macro } from "@/schema/records";

import { formatDifference } from "../services/planDescriptions";
import { useBackupStyles } from "../styles/useBackupStyles";

type ConflictOptionProps = {
  label: string;
  macro: Macro;
  /** The other side of the conflict. */
  otherMacro: Macro;
  isSelected: boolean;
  onSelect: () => void;
};

export const ConflictOption = ({
  label,
  macro,
  otherMacro,
  isSelected,
  onSelect,
}: ConflictOptionProps): ReactElement => {
  const styles = useBackupStyles();
  return (
    <TouchableRipple
      role="radio"
      aria-checked={isSelected}
      style={[styles.option, isSelected && styles.selectedOption]}
      onPress={onSelect}
    >
      <View style={styles.optionContent}>
        <AppIcon name={isSelected ? "radiobox-marked" : "radiobox-blank"} />
        <View style={styles.fill}>
          <AppText style={styles.boldText}>
            {macro.enabled ? label : `${label} (turned off)`}
          </AppText>
          <AppText variant="secondary" style={styles.expansion}>
            {formatDifference(macro.expansion, otherMacro.expansion)}
          </AppText>
          <MacroOptionsText macro={macro} />
        </View>
      </View>
    </TouchableRipple>
  );
};
