import { formatCount } from "@/common/format";
import { getSampleCount } from "@/common/storedRecords";
import { LAYOUT_NAMES } from "@/keyboard/config/parameters/strings";
import type { Macro } from "@/records/macros";
import { RECORD_KEYS, type RecordStatus } from "@/records/record";
import { loadKeyOffsets, loadMacros, loadRemaps } from "@/records/recovery";
import type { Settings } from "@/records/settings";
import type { KeyboardStatus } from "@/services/keyboardSystem";
import type { Services } from "@/services/services";

const UNREADABLE_SUMMARY = "Couldn't be read";

const ERROR_SUMMARIES: Partial<Record<RecordStatus, string>> = {
  unreadable: UNREADABLE_SUMMARY,
  newer: "Needs a newer version",
  damaged: "Damaged. Open to check",
};

/** Returns `summary` unless `status` is an error. */
export const summarizeRecord = (
  status: RecordStatus,
  summary: string,
): string => ERROR_SUMMARIES[status] ?? summary;

export const summarizeLayout = ({ layout, rowMode, raw }: Settings): string =>
  `${LAYOUT_NAMES[layout]}, ${rowMode} rows${raw ? ", raw mode" : ""}`;

export const summarizeFeedback = (
  { haptics, sound, popups }: Settings,
  { hasFullAccess }: KeyboardStatus,
): string => {
  const summary = [
    haptics && hasFullAccess && "haptics",
    sound && "sound",
    popups && "popups",
  ]
    .filter(Boolean)
    .join(", ");
  if (summary === "") return "All off";
  return summary[0].toUpperCase() + summary.slice(1);
};

export const summarizeSetup = (status: KeyboardStatus): string => {
  if (!status.isEnabled) return "Keyboard not enabled";
  return status.hasFullAccess ? "All set" : "Enabled, without Full Access";
};

const summarizeRemaps = ({ store, graphemes }: Services): string => {
  const { status, items } = loadRemaps(store, graphemes);
  const subject =
    items.length === 0 ? "No keys" : formatCount(items.length, "key");
  return summarizeRecord(status, `${subject} remapped`);
};

const formatMacroCount = (macros: Macro[]): string => {
  if (macros.length === 0) return "No macros";
  const total = formatCount(macros.length, "macro");
  const disabledCount = macros.filter((macro) => !macro.enabled).length;
  return disabledCount === 0 ? total : `${total}, ${disabledCount} off`;
};

const summarizeMacros = ({ store }: Services): string => {
  const { status, items } = loadMacros(store);
  return summarizeRecord(status, formatMacroCount(items));
};

/** Counts the store's keys, because the clips' texts can total megabytes. */
const summarizeClips = ({ store, keyboardSystem }: Services): string => {
  if (!keyboardSystem.getStatus().hasFullAccess) return "Needs Full Access";
  try {
    const clipCount = store
      .keys()
      .filter((key) => key.startsWith(RECORD_KEYS.clipPrefix)).length;
    return clipCount === 0 ? "Empty" : formatCount(clipCount, "item");
  } catch {
    return UNREADABLE_SUMMARY;
  }
};

const summarizeCalibration = ({ store }: Services): string => {
  const offsets = loadKeyOffsets(store);
  const sampleCount = getSampleCount(offsets);
  return summarizeRecord(
    offsets.status,
    sampleCount === 0 ? "Not calibrated" : formatCount(sampleCount, "sample"),
  );
};

interface RecordSummaries {
  remaps: string;
  macros: string;
  clips: string;
  calibration: string;
}

export const readRecordSummaries = (services: Services): RecordSummaries => ({
  remaps: summarizeRemaps(services),
  macros: summarizeMacros(services),
  clips: summarizeClips(services),
  calibration: summarizeCalibration(services),
});
