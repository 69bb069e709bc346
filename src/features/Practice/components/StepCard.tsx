import type { ReactElement } from "react";
import { View } from "react-native";

import { AppIcon } from "@/common/components/AppIcon";
import { AppText } from "@/common/components/AppText";
import { Card } from "@/common/components/Card";
import { useAnnouncement } from "@/common/hooks/useAnnouncement";
import { usePalette } from "@/context/ThemeContext";

import { GESTURE_LABELS } from "../services/gestures";
import type { Step } from "../services/steps";
import { usePracticeStyles } from "../styles/usePracticeStyles";

type StepCardProps = { steps: Step[]; stepIndex: number; tip: string };

/** The current instruction or, after the last step, `tip`. */
export const StepCard = ({
  steps,
  stepIndex,
  tip,
}: StepCardProps): ReactElement => {
  const styles = usePracticeStyles();
  const palette = usePalette();
  const step = steps.at(stepIndex);
  const heading = step?.instruction ?? "Well done!";
  const caption = step ? `Step ${stepIndex + 1} of ${steps.length}` : tip;
  useAnnouncement(heading);
  return (
    <Card style={styles.row}>
      <View style={[styles.badge, !step && styles.completedBadge]}>
        <AppIcon
          name={step ? GESTURE_LABELS[step.gesture].icon : "check-bold"}
          size={28}
          color={step ? palette.onPrimaryTint : palette.successText}
        />
      </View>
      <View accessible aria-live="polite" style={styles.fill}>
        <AppText variant="heading">{heading}</AppText>
        {(!step || steps.length > 1) && (
          <AppText variant="secondary">{caption}</AppText>
        )}
      </View>
    </Card>
  );
};
