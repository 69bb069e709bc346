import type { StaticScreenProps } from "@react-navigation/native";
import { type ReactElement, useState } from "react";

import type { ExerciseId } from "@/records/practice";

import { Exercise } from "../components/Exercise";

type ExerciseScreenProps = StaticScreenProps<{ exerciseId: ExerciseId }>;

export const ExerciseScreen = ({
  route,
}: ExerciseScreenProps): ReactElement => {
  const { exerciseId } = route.params;
  const [restartCount, setRestartCount] = useState(0);
  return (
    <Exercise
      key={`${exerciseId}:${restartCount}`}
      exerciseId={exerciseId}
      onRestart={() => setRestartCount(restartCount + 1)}
    />
  );
};
