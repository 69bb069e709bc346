import { type ReactElement, use } from "react";
import { View } from "react-native";

import { AppIcon } from "@/common/components/AppIcon";
import { AppText } from "@/common/components/AppText";
import { Card } from "@/common/components/Card";
import { useAnnouncement } from "@/common/hooks/useAnnouncement";
import { VisibleHeightContext } from "@/common/hooks/useFieldScrolling";
import { usePalette } from "@/context/ThemeContext";
import type { ExerciseId } from "@/records/practice";

import { EXERCISES } from "../services/exercises";
import { GESTURE_LABELS } from "../services/gestures";
import type { Step } from "../services/steps";
import { usePracticeStyles } from "../styles/usePracticeStyles";
import { ProgressSegments } from "./ProgressSegments";

/** The heights that the area above the keyboard needs for each. */
const MIN_HEIGHTS = { progress: 110, largeCard: 230 };

type StepCardProps = {
  exerciseId: ExerciseId;
  steps: Step[];
  stepIndex: number;
};

/** The current instruction or, after the last step, the exercise's tip. */
export const StepCard = ({
  exerciseId,
  steps,
  stepIndex,
}: StepCardProps): ReactElement => {
  const styles = usePracticeStyles();
  const palette = usePalette();
  const visibleHeight = use(VisibleHeightContext);
  const isLarge = visibleHeight >= MIN_HEIGHTS.largeCard;
  const step = steps.at(stepIndex);
  const heading = step?.instruction ?? "Well done!";
  const caption = step
    ? `Step ${stepIndex + 1} of ${steps.length}`
    : EXERCISES[exerciseId].tip;
  useAnnouncement(heading);
  return (
    <>
      {visibleHeight >= MIN_HEIGHTS.progress && (
        <ProgressSegments currentId={exerciseId} />
      )}
      <Card style={isLarge ? styles.largeCard : styles.row}>
        <View
          style={[
            styles.badge,
            isLarge && styles.largeBadge,
            !step && styles.completedBadge,
          ]}
        >
          <AppIcon
            name={step ? GESTURE_LABELS[step.gesture].icon : "check-bold"}
            size={isLarge ? 44 : 28}
            color={step ? palette.onPrimaryTint : palette.successText}
          />
        </View>
        <View accessible aria-live="polite" style={!isLarge && styles.fill}>
          <AppText variant="heading" style={isLarge && styles.largeHeading}>
            {heading}
          </AppText>
          {(!step || steps.length > 1) && (
            <AppText variant="secondary" style={isLarge && styles.centeredText}>
              {caption}
            </AppText>
          )}
        </View>
      </Card>
    </>
  );
};
