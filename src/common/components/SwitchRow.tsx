import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { TouchableRipple } from "react-native-paper";

import { SPACING } from "../styles/theme";
import { AppText } from "./AppText";
import { SwitchIndicator } from "./SwitchIndicator";

const styles = StyleSheet.create({
  row: {
    alignItems: "center",
    flexDirection: "row",
    gap: SPACING,
    minHeight: 56,
    padding: SPACING,
  },
  text: { flex: 1, gap: 2 },
});

export type SwitchRowProps = {
  label: string;
  description?: string;
  value: boolean;
  disabled?: boolean;
  onValueChange: (value: boolean) => void;
};

/** The whole row is the switch. Render it in `<Card hasPadding={false}>`. */
export const SwitchRow = ({
  label,
  description,
  value,
  disabled = false,
  onValueChange,
}: SwitchRowProps): ReactElement => (
  <TouchableRipple
    role="switch"
    aria-label={label}
    aria-checked={value}
    accessibilityHint={description}
    disabled={disabled}
    onPress={() => onValueChange(!value)}
  >
    <View style={styles.row}>
      <View style={styles.text}>
        <AppText variant="heading">{label}</AppText>
        {description !== undefined && (
          <AppText variant="secondary">{description}</AppText>
        )}
      </View>
      <SwitchIndicator value={value} disabled={disabled} />
    </View>
  </TouchableRipple>
);
