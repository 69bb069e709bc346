import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Switch } from "react-native-paper";

const styles = StyleSheet.create({
  indicator: { pointerEvents: "none" },
  disabled: { opacity: 0.35 },
});

type SwitchIndicatorProps = { value: boolean; disabled?: boolean };

/** Shows the state of an ancestor that has the switch role and takes the press. */
export const SwitchIndicator = ({
  value,
  disabled = false,
}: SwitchIndicatorProps): ReactElement => (
  <View aria-hidden style={[styles.indicator, disabled && styles.disabled]}>
    <Switch value={value} />
  </View>
);
