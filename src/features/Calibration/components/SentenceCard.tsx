import type { ReactElement } from "react";
import { Text, View } from "react-native";

import { AppText } from "@/common/components/AppText";
import { Card } from "@/common/components/Card";
import { formatCount } from "@/common/format";
import { useAnnouncement } from "@/common/hooks/useAnnouncement";

import type { Progress } from "../services/calibrationStore";
import { describeProgress } from "../services/messages";
import { getSentence } from "../services/sentences";
import { useCalibrationStyles } from "../styles/useCalibrationStyles";

type SentenceCardProps = {
  progress: Progress;
  sampleCount: number;
};

export const SentenceCard = ({
  progress,
  sampleCount,
}: SentenceCardProps): ReactElement => {
  const styles = useCalibrationStyles();
  const { characterIndex, completedSentenceCount, rejection } = progress;
  const sentence = getSentence(completedSentenceCount);
  const typedPct = Math.round((100 * characterIndex) / sentence.length);
  const message = describeProgress(progress);
  useAnnouncement(message);
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText variant="heading" role="heading">
          Type this sentence
        </AppText>
        <AppText variant="value">{formatCount(sampleCount, "sample")}</AppText>
      </View>
      <AppText style={styles.sentence} testID="calibration-sentence">
        <Text style={styles.typedText}>
          {sentence.slice(0, characterIndex)}
        </Text>
        <Text style={styles.nextCharacter}>{sentence[characterIndex]}</Text>
        {sentence.slice(characterIndex + 1)}
      </AppText>
      <View
        accessible
        role="progressbar"
        aria-label="Sentence progress"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={typedPct}
        style={styles.progressTrack}
      >
        <View style={[styles.progressFill, { width: `${typedPct}%` }]} />
      </View>
      <AppText
        variant="secondary"
        accessibilityLiveRegion="polite"
        style={rejection !== null && styles.rejection}
      >
        {message}
      </AppText>
    </Card>
  );
};
