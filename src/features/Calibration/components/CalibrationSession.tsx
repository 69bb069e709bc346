import type { ReactElement } from "react";

import { LanguagePicker } from "@/common/components/LanguagePicker";
import { RecordNotice } from "@/common/components/RecordNotice";
import { Screen } from "@/common/components/Screen";
import { SyncNotice } from "@/common/components/SyncNotice";
import { formatCount } from "@/common/format";
import type { LanguageSelection } from "@/common/hooks/useLanguageSelection";
import { KeyboardDock } from "@/common/keyboard/KeyboardDock";
import { isContentKnown } from "@/common/storedRecords";
import { useOverlays } from "@/context/OverlayContext";
import { useRecord } from "@/context/RecordsContext";

import { useCalibration } from "../hooks/useCalibration";
import { applySamples } from "../services/calibrationStore";
import { CalibrationKeyboard } from "./CalibrationKeyboard";
import { ProgressMessage } from "./ProgressMessage";
import { SentenceCard } from "./SentenceCard";
import { TapMap } from "./TapMap";

const SUBJECT = "calibration samples";

type CalibrationSessionProps = {
  selection: LanguageSelection;
};

/** Trains in the language that is selected when it mounts. */
export const CalibrationSession = ({
  selection,
}: CalibrationSessionProps): ReactElement => {
  const { selectedLanguage, settings } = selection;
  const { showConfirmation } = useOverlays();
  const stored = useRecord("calibration");
  const { unsavedSamples, progress, recordTouch, resetCalibration } =
    useCalibration(selectedLanguage.language.tag);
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
        <SentenceCard progress={progress} sampleCount={sampleCount} />
        <LanguagePicker selection={selection} />
        {recordNotice}
        <SyncNotice subject={SUBJECT} />
        <TapMap settings={settings} offsets={items} onReset={confirmReset} />
      </Screen>
      <KeyboardDock>
        <ProgressMessage progress={progress} />
        <CalibrationKeyboard settings={settings} onTouch={recordTouch} />
      </KeyboardDock>
    </>
  );
};
