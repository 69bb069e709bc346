import type { ReactElement } from "react";
import { View } from "react-native";

import { useRecord } from "@/context/RecordsContext";
import { EXERCISE_IDS, type ExerciseId } from "@/records/practice";

import { usePracticeStyles } from "../styles/usePracticeStyles";

type ProgressSegmentsProps = { currentId?: ExerciseId };

/** A progress bar with one segment per exercise. */
export const ProgressSegments = ({
  currentId,
}: ProgressSegmentsProps): ReactElement => {
  const styles = usePracticeStyles();
  const { completedIds } = useRecord("practice");
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Exercises done"
      aria-valuemin={0}
      aria-valuemax={EXERCISE_IDS.length}
      aria-valuenow={completedIds.length}
      style={styles.progress}
    >
      {EXERCISE_IDS.map((id) => (
        <View
          key={id}
          style={[
            styles.segment,
            id === currentId && styles.currentSegment,
            completedIds.includes(id) && styles.completedSegment,
          ]}
        />
      ))}
    </View>
  );
};
