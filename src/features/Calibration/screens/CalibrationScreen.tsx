import type { ReactElement } from "react";

import { RecordNotice } from "@/common/components/RecordNotice";
import { Screen } from "@/common/components/Screen";
import { SyncNotice } from "@/common/components/SyncNotice";
import { formatCount } from "@/common/format";
import { isContentKnown } from "@/common/storedRecords";
import { useOverlays } from "@/context/OverlayContext";

import { CalibrationKeyboard } from "../components/CalibrationKeyboard";
import { SentenceCard } from "../components/SentenceCard";
import { TapMap } from "../components/TapMap";
import { useCalibration } from "../hooks/useCalibration";
import { applySamples } from "../services/calibrationStore";

export const CalibrationScreen = (): ReactElement => {
  const { showConfirmation } = useOverlays();
  const {
    stored,
    unsavedSamples,
    progress,
    recordTouch,
    reloadCalibration,
    resetCalibration,
  } = useCalibration();
  const { items, sampleCount } = applySamples(stored, unsavedSamples);

  const confirmReset = (): void =>
    showConfirmation({
      title: "Reset calibration?",
      message: `This deletes ${formatCount(sampleCount, "sample")}. The keyboard goes back to its default aim.`,
      confirmLabel: "Delete samples",
      onConfirm: resetCalibration,
    });

  const recordNotice = (
    <RecordNotice
      status={stored.status}
      subject="calibration samples"
      onRetry={reloadCalibration}
    />
  );
  if (!isContentKnown(stored.record)) return <Screen>{recordNotice}</Screen>;

  return (
    <>
      <Screen>
        <SentenceCard progress={progress} sampleCount={sampleCount} />
        {recordNotice}
        <SyncNotice />
        <TapMap offsets={items} onReset={confirmReset} />
      </Screen>
      <CalibrationKeyboard onTouch={recordTouch} />
    </>
  );
};
