import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/common/components/AppText";
import { Card } from "@/common/components/Card";
import { LAYOUT_NAMES } from "@/keyboard/config/parameters/strings";
import { getVisibleText } from "@/keyboard/engine/layout/variants";

import {
  findDefaultCharacters,
  listAlternates,
} from "../services/keyDescriptions";
import type { KeyAddress, KeyOutputs } from "../services/remapRecords";
import { useRemapStyles } from "../styles/useRemapStyles";

const SIDE_SWIPE_DIRECTIONS = ["right", "left"];

type KeySummaryProps = KeyAddress & KeyOutputs & { languageId: string };

/** Shows what each gesture on the key types with the given outputs. */
export const KeySummary = ({
  languageId,
  layout,
  keyId,
  primary,
  longPress,
}: KeySummaryProps): ReactElement => {
  const styles = useRemapStyles();
  const alternates = listAlternates(languageId, keyId, { primary, longPress });
  const sideOutputs = findDefaultCharacters(languageId, keyId)?.sideOutputs;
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
        {sideOutputs?.map((output, index) => (
          <AppText key={output} variant="secondary">
            Swipe {SIDE_SWIPE_DIRECTIONS[index]}:{" "}
            <AppText style={styles.outputs}>{getVisibleText(output)}</AppText>
          </AppText>
        ))}
        <AppText variant="secondary">
          Hold:{" "}
          <AppText style={styles.outputs}>
            {alternates.map(getVisibleText).join(" ")}
          </AppText>
        </AppText>
      </View>
    </Card>
  );
};
