import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/common/components/AppText";
import { Card } from "@/common/components/Card";
import { useKeyboardStatus } from "@/common/hooks/useKeyboardStatus";
import { useHeightInEffect } from "@/common/keyboard/useHeightInEffect";
import { useKeyboardHost } from "@/common/keyboard/useKeyboardHost";
import { formatSetting } from "@/common/settingLabels";
import { useRecord } from "@/context/RecordsContext";

import { useHomeStyles } from "../styles/useHomeStyles";

export const Overview = (): ReactElement => {
  const styles = useHomeStyles();
  const { settings } = useRecord("settings");
  const { hasFullAccess, isSyncBlocked } = useKeyboardStatus();
  const heightPct = useHeightInEffect(useKeyboardHost());
  const items = [
    { label: "Layout", value: formatSetting("layout", settings.layout) },
    { label: "Rows", value: `${settings.rowMode}` },
    { label: "Height", value: formatSetting("heightPct", heightPct) },
    { label: "Full Access", value: hasFullAccess ? "On" : "Off" },
  ];
  return (
    <Card style={styles.overview}>
      {items.map(({ label, value }) => (
        <View key={label} accessible role="group" style={styles.overviewItem}>
          <AppText variant="secondary">{label}</AppText>
          <AppText
            variant="subtitle"
            style={isSyncBlocked ? styles.inactiveValue : styles.activeValue}
          >
            {value}
          </AppText>
        </View>
      ))}
      {isSyncBlocked && (
        <AppText variant="secondary" style={styles.overviewCaption}>
          Not applied. The keyboard uses its defaults and what you choose in its
          Tools panel.
        </AppText>
      )}
    </Card>
  );
};
