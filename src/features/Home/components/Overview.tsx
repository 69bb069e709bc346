import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/common/components/AppText";
import { Card } from "@/common/components/Card";
import { LAYOUT_NAMES } from "@/keyboard/config/parameters/strings";
import type { Settings } from "@/records/settings";

import { useHomeStyles } from "../styles/useHomeStyles";

type OverviewProps = {
  settings: Settings;
  hasFullAccess: boolean;
};

export const Overview = ({
  settings,
  hasFullAccess,
}: OverviewProps): ReactElement => {
  const styles = useHomeStyles();
  const items = [
    { label: "Layout", value: LAYOUT_NAMES[settings.layout] },
    { label: "Rows", value: `${settings.rowMode}` },
    { label: "Height", value: `${settings.heightPct}%` },
    { label: "Full Access", value: hasFullAccess ? "On" : "Off" },
  ];
  return (
    <Card style={styles.overview}>
      {items.map(({ label, value }) => (
        <View key={label} accessible role="group" style={styles.overviewItem}>
          <AppText variant="secondary">{label}</AppText>
          <AppText variant="subtitle" style={styles.overviewValue}>
            {value}
          </AppText>
        </View>
      ))}
    </Card>
  );
};
