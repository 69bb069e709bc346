import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";

import { AppIcon, type IconName } from "./AppIcon";
import { AppText } from "./AppText";
import { Card } from "./Card";

const styles = StyleSheet.create({
  card: { alignItems: "center", paddingHorizontal: 20, paddingVertical: 28 },
  message: { fontSize: 16, lineHeight: 22, textAlign: "center" },
});

type EmptyStateProps = {
  icon: IconName;
  message: string;
  children?: ReactNode;
};

export const EmptyState = ({
  icon,
  message,
  children,
}: EmptyStateProps): ReactElement => (
  <Card style={styles.card}>
    <AppIcon name={icon} size={44} />
    <AppText style={styles.message}>{message}</AppText>
    {children}
  </Card>
);
