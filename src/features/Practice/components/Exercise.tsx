import { useNavigation } from "@react-navigation/native";
import {
  type ReactElement,
  type ReactNode,
  useLayoutEffect,
  useState,
} from "react";
import { View } from "react-native";

import { AppButton } from "@/common/components/AppButton";
import { AppIconButton } from "@/common/components/AppIconButton";
import { Screen } from "@/common/components/Screen";
import { KeyboardDock } from "@/common/keyboard/KeyboardDock";
import { KeyboardToolbar } from "@/common/keyboard/KeyboardToolbar";
import { PreviewText } from "@/common/keyboard/PreviewText";
import { useKeyboardHost } from "@/common/keyboard/useKeyboardHost";
import { useRecord } from "@/context/RecordsContext";
import { useServices } from "@/context/ServicesContext";
import { getFrameStyle, KEYBOARD_ORIGIN } from "@/keyboard/view/BoxView";
import { KeyboardView } from "@/keyboard/view/KeyboardView";
import type { ExerciseId } from "@/records/practice";
import type { Drawing } from "@/schema/drawing";

import { useExerciseSession } from "../hooks/useExerciseSession";
import { EXERCISES, findNextExerciseId } from "../services/exercises";
import { findHighlightedKey } from "../services/steps";
import { usePracticeStyles } from "../styles/usePracticeStyles";
import { StepCard } from "./StepCard";

type ExerciseProps = { exerciseId: ExerciseId; onRestart: () => void };

/** One run of an exercise. Remount it to start another. */
export const Exercise = ({
  exerciseId,
  onRestart,
}: ExerciseProps): ReactElement => {
  const styles = usePracticeStyles();
  const navigation = useNavigation();
  const { haptics } = useServices();
  const host = useKeyboardHost();
  const { completedIds } = useRecord("practice");
  const [nextId] = useState(() => findNextExerciseId(exerciseId, completedIds));
  const { steps, stepIndex, dependencies, target, clipboard, handleGesture } =
    useExerciseSession(exerciseId);
  const { title } = EXERCISES[exerciseId];
  const isDone = stepIndex === steps.length;

  useLayoutEffect(() => {
    const openNextExercise = (): void => {
      if (nextId) navigation.navigate("Exercise", { exerciseId: nextId });
      else navigation.goBack();
    };
    const doneLabel = nextId ? "Next" : "Finish";
    navigation.setOptions({
      title,
      headerRight: () => (
        <AppButton
          mode={isDone ? "contained" : "text"}
          label={isDone ? doneLabel : "Skip"}
          style={styles.headerButton}
          onPress={openNextExercise}
        />
      ),
    });
  }, [isDone, navigation, nextId, styles, title]);

  const renderHighlight = (drawing: Drawing): ReactNode => {
    const key = isDone
      ? undefined
      : findHighlightedKey(steps[stepIndex], drawing);
    return (
      key && (
        <View
          style={[
            getFrameStyle(key.box.frame, KEYBOARD_ORIGIN),
            styles.highlight,
          ]}
          testID={`highlight-${key.id}`}
        />
      )
    );
  };

  return (
    <View style={styles.fill}>
      <Screen>
        <StepCard exerciseId={exerciseId} steps={steps} stepIndex={stepIndex} />
      </Screen>
      <KeyboardDock>
        <KeyboardToolbar>
          <PreviewText target={target} placeholder="" />
          <AppIconButton
            icon="restart"
            accessibilityLabel="Start over"
            onPress={onRestart}
          />
        </KeyboardToolbar>
        <KeyboardView
          dependencies={dependencies}
          host={host}
          target={target}
          clipboard={clipboard}
          haptics={haptics}
          testID="practice-keyboard"
          renderOverlay={renderHighlight}
          onGesture={handleGesture}
        />
      </KeyboardDock>
    </View>
  );
};
