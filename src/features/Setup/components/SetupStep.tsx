import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/common/components/AppText";
import { Card } from "@/common/components/Card";

import { useSetupStyles } from "../styles/useSetupStyles";

type SetupStepProps = {
  stepNumber: number;
  title: string;
  instruction: string;
  /** The step's status or control. */
  children: ReactElement | false;
};

export const SetupStep = ({
  stepNumber,
  title,
  instruction,
  children,
}: SetupStepProps): ReactElement => {
  const styles = useSetupStyles();
  return (
    <Card hasPadding={false}>
      <View style={styles.step}>
        <View style={styles.badge}>
          <AppText
            variant="heading"
            maxFontSizeMultiplier={1.4}
            style={styles.badgeText}
          >
            {stepNumber}
          </AppText>
        </View>
        <View style={styles.stepText}>
          <AppText variant="heading" role="heading">
            {title}
          </AppText>
          <AppText variant="secondary">{instruction}</AppText>
        </View>
      </View>
      {children && <View style={styles.stepFooter}>{children}</View>}
    </Card>
  );
};
