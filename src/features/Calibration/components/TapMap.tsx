import { type ReactElement, useMemo } from "react";
import { View } from "react-native";

import { AppButton } from "@/common/components/AppButton";
import { AppText } from "@/common/components/AppText";
import { Card } from "@/common/components/Card";
import { KeyboardDiagram } from "@/common/keyboard/KeyboardDiagram";
import type { KeyOffset } from "@/schema/calibration";
import type { KeyDrawing } from "@/schema/drawing";
import { SETTING_DEFINITIONS, type Settings } from "@/schema/settings";

import { removeToolRows } from "../services/keyboardSettings";
import { describeOffsets } from "../services/messages";
import { getMeanTouchPoints } from "../services/samples";
import { useCalibrationStyles } from "../styles/useCalibrationStyles";

type TapMapProps = {
  settings: Settings;
  offsets: KeyOffset[];
  onReset: () => void;
};

/** Marks the mean touch position of each sampled key. */
export const TapMap = ({
  settings,
  offsets,
  onReset,
}: TapMapProps): ReactElement => {
  const styles = useCalibrationStyles();
  const mapSettings = useMemo(
    () => ({
      ...removeToolRows(settings),
      heightPct: SETTING_DEFINITIONS.heightPct.min,
    }),
    [settings],
  );

  const renderDots = (keys: KeyDrawing[]): ReactElement[] =>
    getMeanTouchPoints(keys, offsets).map(({ x, y }, index) => (
      <View key={index} style={[styles.dot, { left: x, top: y }]} />
    ));

  return (
    <Card style={styles.mapCard}>
      <View style={styles.header}>
        <AppText variant="heading" role="heading">
          Where your taps land
        </AppText>
        <AppButton
          label="Reset"
          mode="text"
          isDestructive
          disabled={offsets.length === 0}
          style={styles.resetButton}
          onPress={onReset}
        />
      </View>
      <View
        accessible
        role="img"
        aria-label="Keyboard with a dot at your average tap on each key"
      >
        <KeyboardDiagram
          settings={mapSettings}
          renderKey={(_key, keyElement) => (
            <View style={styles.mapKey}>{keyElement}</View>
          )}
          renderOverlay={renderDots}
        />
      </View>
      <AppText variant="secondary">{describeOffsets(offsets)}</AppText>
    </Card>
  );
};
