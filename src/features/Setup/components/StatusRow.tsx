import type { ReactElement } from "react";
import { View } from "react-native";

import { AppIcon } from "@/common/components/AppIcon";
import { AppText } from "@/common/components/AppText";
import { usePalette } from "@/context/ThemeContext";

import { useSetupStyles } from "../styles/useSetupStyles";

type StatusRowProps = {
  label: string;
  isOn: boolean;
};

export const StatusRow = ({ label, isOn }: StatusRowProps): ReactElement => {
  const styles = useSetupStyles();
  const palette = usePalette();
  const valueText = isOn ? "Yes" : "No";
  return (
    <View accessible role="status" style={styles.status}>
      <View style={styles.statusIcon}>
        <AppIcon
          name={isOn ? "check-circle" : "minus-circle-outline"}
          size={22}
          color={isOn ? palette.successText : palette.secondaryText}
        />
      </View>
      <AppText style={styles.stepText}>{label}</AppText>
      <AppText variant="heading" style={isOn && styles.positiveStatus}>
        {valueText}
      </AppText>
    </View>
  );
};
