import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/common/components/AppText";
import { Card } from "@/common/components/Card";
import { LAYOUT_NAMES } from "@/keyboard/config/parameters/strings";

import { listAlternates } from "../services/keyDescriptions";
import type { KeyAddress, KeyOutputs } from "../services/remapRecords";
import { useRemapStyles } from "../styles/useRemapStyles";

type KeySummaryProps = KeyAddress & KeyOutputs;

/** Shows what each gesture on the key types with the given outputs. */
export const KeySummary = ({
  layout,
  keyId,
  primary,
  longPress,
}: KeySummaryProps): ReactElement => {
  const styles = useRemapStyles();
  const alternates = listAlternates({ layout, keyId }, { primary, longPress });
  return (
    <Card style={styles.summary}>
      <View aria-hidden style={styles.keyCap}>
        <AppText style={styles.keyCapHint}>{alternates[0]}</AppText>
        <AppText style={styles.keyCapLabel}>{primary}</AppText>
      </View>
      <View style={styles.summaryText}>
        <AppText variant="heading" role="heading">
          The “{keyId}” key on {LAYOUT_NAMES[layout]}
        </AppText>
        <AppText variant="secondary">
          Swipe down: <AppText style={styles.outputs}>{alternates[0]}</AppText>
        </AppText>
        <AppText variant="secondary">
          Hold: <AppText style={styles.outputs}>{alternates.join(" ")}</AppText>
        </AppText>
      </View>
    </Card>
  );
};
