import type { ReactElement } from "react";
import { View } from "react-native";
import { TouchableRipple } from "react-native-paper";

import { AppIcon, type IconName } from "@/common/components/AppIcon";
import { AppText } from "@/common/components/AppText";
import { useGuardedPress } from "@/context/DoubleTapGuard";

import { useMacrosStyles } from "../styles/useMacrosStyles";

type VariableChipProps = { label: string; icon: IconName; onPress: () => void };

/** Paper's Chip is 32 pt tall, which is too small a target. */
export const VariableChip = ({
  label,
  icon,
  onPress,
}: VariableChipProps): ReactElement => {
  const styles = useMacrosStyles();
  const handlePress = useGuardedPress(onPress);
  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={label}
      accessibilityHint="Inserts it in the expansion."
      style={styles.chip}
      onPress={handlePress}
    >
      <View style={styles.chipContent}>
        <AppIcon name={icon} size={18} />
        <AppText>{label}</AppText>
      </View>
    </TouchableRipple>
  );
};
