import type { ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";

import { AppText } from "@/common/components/AppText";
import { Card } from "@/common/components/Card";

import { GESTURE_LABELS } from "../services/gestures";
import type { KeyEntry } from "../services/keyReference";
import { MIN_TILE_WIDTH, usePracticeStyles } from "../styles/usePracticeStyles";
import { KeyCap } from "./KeyCap";

type ReferenceCardProps = { entries: KeyEntry[] };

/** Keys with gestures get a row each; the others share a grid. */
export const ReferenceCard = ({
  entries,
}: ReferenceCardProps): ReactElement => {
  const styles = usePracticeStyles();
  const minWidth =
    MIN_TILE_WIDTH * Math.min(useWindowDimensions().fontScale, 1.5);
  const gestureEntries = entries.filter(({ gestures }) => gestures.length > 0);
  const tapEntries = entries.filter(({ gestures }) => gestures.length === 0);
  return (
    <Card>
      {gestureEntries.map(({ id, name, variant, gestures }) => (
        <View key={id} accessible role="group" style={styles.entry}>
          <KeyCap variant={variant} />
          <View style={styles.fill}>
            <AppText style={styles.keyName}>{name}</AppText>
            {gestures.map(({ gesture, result }) => (
              <AppText key={result} variant="secondary">
                <AppText style={styles.gestureName}>
                  {GESTURE_LABELS[gesture].name}:
                </AppText>{" "}
                {result}
              </AppText>
            ))}
          </View>
        </View>
      ))}
      {tapEntries.length > 0 && (
        <View style={styles.tiles}>
          {tapEntries.map(({ id, name, variant }) => (
            <View key={id} style={[styles.row, styles.tile, { minWidth }]}>
              <KeyCap variant={variant} />
              <AppText style={[styles.fill, styles.keyName]}>{name}</AppText>
            </View>
          ))}
        </View>
      )}
    </Card>
  );
};
