import type { ReactElement } from "react";

import { RecordNotice } from "@/common/components/RecordNotice";
import { Screen } from "@/common/components/Screen";
import { SyncNotice } from "@/common/components/SyncNotice";
import { formatCount } from "@/common/format";
import { KeyboardDock } from "@/common/keyboard/KeyboardDock";
import { isContentKnown } from "@/common/storedRecords";
import { useOverlays } from "@/context/OverlayContext";
import { useRecord } from "@/context/RecordsContext";

import { CalibrationKeyboard } from "../components/CalibrationKeyboard";
import { ProgressMessage } from "../components/ProgressMessage";
import { SentenceCard } from "../components/SentenceCard";
import { TapMap } from "../components/TapMap";
import { useCalibration } from "../hooks/useCalibration";
import { applySamples } from "../services/calibrationStore";

const SUBJECT = "calibration samples";

export const CalibrationScreen = (): ReactElement => {
  const { showConfirmation } = useOverlays();
  const stored = useRecord("calibration");
  const { unsavedSamples, progress, recordTouch, resetCalibration } =
    useCalibration();
  const { items, sampleCount } = applySamples(stored, unsavedSamples);

  const confirmReset = (): void =>
    showConfirmation({
      title: "Reset calibration?",
      message: `This deletes ${formatCount(sampleCount, "sample")}. The keyboard goes back to its default aim.`,
      confirmLabel: "Delete samples",
      onConfirm: resetCalibration,
    });

  const recordNotice = (
    <RecordNotice status={stored.status} subject={SUBJECT} />
  );
  if (!isContentKnown(stored.record)) return <Screen>{recordNotice}</Screen>;

  return (
    <>
      <Screen>
        <SentenceCard
          textIndex={progress.textIndex}
          sampleCount={sampleCount}
        />
        {recordNotice}
        <SyncNotice subject={SUBJECT} />
        <TapMap offsets={items} onReset={confirmReset} />
      </Screen>
      <KeyboardDock>
        <ProgressMessage progress={progress} />
        <CalibrationKeyboard onTouch={recordTouch} />
      </KeyboardDock>
    </>
  );
};
