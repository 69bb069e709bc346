import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/common/components/AppText";
import { Card } from "@/common/components/Card";
import { formatCount } from "@/common/format";

import type { SkippedItem } from "../services/parseBackup";
import { useBackupStyles } from "../styles/useBackupStyles";
import { CardTitle } from "./CardTitle";
import { PagedList } from "./PagedList";

type SkippedCardProps = { items: SkippedItem[] };

export const SkippedCard = ({ items }: SkippedCardProps): ReactElement => {
  const styles = useBackupStyles();
  return (
    <Card>
      <CardTitle
        icon="alert-outline"
        title={`Skip ${formatCount(items.length, "item")}`}
        description="You can correct the text and import it again."
      />
      <PagedList
        items={items}
        subject="skipped items"
        renderItem={({ label, reason }, index) => (
          <View key={index} accessible style={styles.skippedItem}>
            <AppText style={styles.boldText}>{label}</AppText>
            <AppText variant="secondary">{reason}</AppText>
          </View>
        )}
      />
    </Card>
  );
};
