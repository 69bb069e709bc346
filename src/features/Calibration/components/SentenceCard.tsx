import type { ReactElement } from "react";
import { Text, View } from "react-native";

import { AppText } from "@/common/components/AppText";
import { Card } from "@/common/components/Card";
import { formatCount } from "@/common/format";
import { useViewport } from "@/context/ViewportContext";

import type { Progress } from "../services/progress";
import { locateCharacter } from "../services/sentences";
import { useCalibrationStyles } from "../styles/useCalibrationStyles";

/** On a shorter screen, the keyboard can cover all but the top of the card. */
const MIN_HEIGHT_FOR_WHOLE_CARD = 600;

/** The Hebrew and Arabic blocks. */
const RIGHT_TO_LEFT_PATTERN = /^[\u0590-\u06ff]/;

type SentenceCardProps = {
  progress: Progress;
  sampleCount: number;
};

export const SentenceCard = ({
  progress: { sentences, textIndex },
  sampleCount,
}: SentenceCardProps): ReactElement => {
  const styles = useCalibrationStyles();
  const { sentence, characterIndex } = locateCharacter(sentences, textIndex);
  const typedPct = Math.round((100 * characterIndex) / sentence.length);
  const isSentenceFirst = useViewport().height < MIN_HEIGHT_FOR_WHOLE_CARD;
  const header = (
    <View style={styles.header}>
      <AppText variant="heading" role="heading">
        Type this sentence
      </AppText>
      <AppText variant="value">{formatCount(sampleCount, "sample")}</AppText>
    </View>
  );
  return (
    <Card style={[styles.card, isSentenceFirst && styles.compactCard]}>
      {!isSentenceFirst && header}
      <AppText
        style={[
          styles.sentence,
          RIGHT_TO_LEFT_PATTERN.test(sentence) && styles.rightToLeft,
        ]}
        testID="calibration-sentence"
      >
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
      {isSentenceFirst && header}
    </Card>
  );
};
