import type { ReactElement } from "react";

import { AppText } from "@/common/components/AppText";
import { useAnnouncement } from "@/common/hooks/useAnnouncement";

import { describeProgress } from "../services/messages";
import type { Progress } from "../services/progress";
import { useCalibrationStyles } from "../styles/useCalibrationStyles";

type ProgressMessageProps = {
  progress: Progress;
};

export const ProgressMessage = ({
  progress,
}: ProgressMessageProps): ReactElement => {
  const styles = useCalibrationStyles();
  const message = describeProgress(progress);
  useAnnouncement(message);
  return (
    <AppText
      variant="secondary"
      accessibilityLiveRegion="polite"
      style={[styles.message, progress.rejection !== null && styles.rejection]}
    >
      {message}
    </AppText>
  );
};
