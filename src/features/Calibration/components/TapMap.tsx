import { type ReactElement, useMemo } from "react";
import { View } from "react-native";

import { AppButton } from "@/common/components/AppButton";
import { AppText } from "@/common/components/AppText";
import { Card } from "@/common/components/Card";
import { KeyboardDiagram } from "@/common/keyboard/KeyboardDiagram";
import { useSettings } from "@/context/SettingsContext";
import type { KeyDrawing } from "@/schema/drawing";
import { getCenter } from "@/keyboard/engine/geometry";
import type { KeyOffset } from "@/records/calibration";
import { LIMITS } from "@/records/limits";

import { removeToolRows } from "../services/keyboardSettings";
import { describeOffsets } from "../services/messages";
import { useCalibrationStyles } from "../styles/useCalibrationStyles";

type TapMapProps = {
  offsets: KeyOffset[];
  onReset: () => void;
};

/** Marks the mean touch position of each sampled key. */
export const TapMap = ({ offsets, onReset }: TapMapProps): ReactElement => {
  const styles = useCalibrationStyles();
  const { settings } = useSettings();
  const mapSettings = useMemo(
    () => ({ ...removeToolRows(settings), heightPct: LIMITS.heightPct.min }),
    [settings],
  );

  const renderDot = ({ id, cell }: KeyDrawing): ReactElement | null => {
    const offset = offsets.find(({ keyId }) => keyId === id);
    if (offset === undefined) return null;
    const center = getCenter(cell);
    const left = center.x + offset.dx * cell.width;
    const top = center.y + offset.dy * cell.height;
    return <View key={id} style={[styles.dot, { left, top }]} />;
  };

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
          renderKey={(_key, variant) => (
            <View style={styles.mapKey}>{variant}</View>
          )}
          renderOverlay={(keys) => keys.map(renderDot)}
        />
      </View>
      <AppText variant="secondary">{describeOffsets(offsets)}</AppText>
    </Card>
  );
};
