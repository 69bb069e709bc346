import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { AppText } from "@/common/components/AppText";
import { Card } from "@/common/components/Card";
import { NavigationRow } from "@/common/components/NavigationRow";
import { Screen } from "@/common/components/Screen";
import { useRecord } from "@/context/RecordsContext";
import { EXERCISE_IDS, type ExerciseId } from "@/records/practice";

import { ProgressSegments } from "../components/ProgressSegments";
import { EXERCISES } from "../services/exercises";

export const PracticeScreen = (): ReactElement => {
  const navigation = useNavigation();
  const { completedIds } = useRecord("practice");
  const nextId = EXERCISE_IDS.find((id) => !completedIds.includes(id));
  const startLabel = completedIds.length === 0 ? "Start" : "Continue";

  const openExercise = (exerciseId: ExerciseId): void =>
    navigation.navigate("Exercise", { exerciseId });

  return (
    <Screen
      actions={[
        {
          label: nextId ? startLabel : "Practice again",
          mode: nextId ? "contained" : "outlined",
          onPress: () => openExercise(nextId ?? EXERCISE_IDS[0]),
        },
      ]}
    >
      <Card>
        <AppText variant="subtitle" role="heading">
          {nextId
            ? `${completedIds.length} of ${EXERCISE_IDS.length} done`
            : "All done"}
        </AppText>
        <ProgressSegments />
        <AppText variant="secondary">
          {nextId
            ? "Short exercises on the real keyboard. Nothing you type in them is saved."
            : "These gestures work in every app."}
        </AppText>
      </Card>
      <Card hasPadding={false}>
        <NavigationRow
          icon="book-open-variant"
          title="Keys & Gestures"
          summary="What every key does"
          onPress={() => navigation.navigate("Reference")}
        />
      </Card>
      <Card hasPadding={false}>
        {EXERCISE_IDS.map((id) => (
          <NavigationRow
            key={id}
            icon={EXERCISES[id].icon}
            title={EXERCISES[id].title}
            summary={EXERCISES[id].summary}
            isDone={completedIds.includes(id)}
            onPress={() => openExercise(id)}
          />
        ))}
      </Card>
    </Screen>
  );
};
