import type { ReactElement } from "react";
import { View } from "react-native";

import { AppIcon, type IconName } from "@/common/components/AppIcon";
import { AppText } from "@/common/components/AppText";

import { useBackupStyles } from "../styles/useBackupStyles";

type CardTitleProps = { icon: IconName; title: string; description: string };

export const CardTitle = ({
  icon,
  title,
  description,
}: CardTitleProps): ReactElement => {
  const styles = useBackupStyles();
  return (
    <View style={styles.titleRow}>
      <AppIcon name={icon} size={28} />
      <View style={styles.fill}>
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        <AppText variant="secondary">{description}</AppText>
      </View>
    </View>
  );
};
