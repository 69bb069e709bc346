import { formatCount } from "@/common/format";
import { formatSetting } from "@/common/settingLabels";
import type { Records } from "@/context/recordStores";
import type { RecordStatus } from "@/schema/records";

/** The second line of a row in Home's menu. */
export interface Summary {
  text: string;
  /** The status of the record that `text` describes. */
  status?: RecordStatus;
  /** True if `text` describes saved data that the keyboard has to read. */
  needsSync?: boolean;
}

const ERROR_TEXTS: Partial<Record<RecordStatus, string>> = {
  unreadable: "Couldn't be read",
  newer: "Needs a newer version",
  corrupt: "Damaged. Open to check",
};

export const formatSummary = (
  { text, status = "valid", needsSync = false }: Summary,
  isSyncBlocked: boolean,
): string =>
  ERROR_TEXTS[status] ??
  (needsSync && isSyncBlocked ? `${text} (not\u00a0applied)` : text);

export const summarizeLayout = ({
  settings: { settings, status },
}: Records): Summary => {
  const parts = [
    formatSetting("layout", settings.layout),
    formatSetting("rowMode", settings.rowMode),
  ];
  if (settings.raw) parts.push("raw mode");
  return { text: parts.join(", "), status, needsSync: status === "valid" };
};

export const summarizeFeedback = ({
  settings: { settings, status },
  keyboardStatus,
}: Records): Summary => {
  const names = [
    settings.haptics && keyboardStatus.hasFullAccess && "haptics",
    settings.sound && "sound",
    settings.popups && "popups",
  ];
  const list = names.filter(Boolean).join(", ") || "all off";
  const text = list[0].toUpperCase() + list.slice(1);
  return { text, status, needsSync: status === "valid" };
};

export const summarizeRemaps = ({ remaps }: Records): Summary => {
  const count = remaps.items.length;
  const text = `${count > 0 ? formatCount(count, "key") : "No keys"} remapped`;
  return { text, status: remaps.status, needsSync: count > 0 };
};

export const summarizeMacros = ({ macros }: Records): Summary => {
  const count = macros.items.length;
  const disabledCount = macros.items.filter(({ enabled }) => !enabled).length;
  const total = count > 0 ? formatCount(count, "macro") : "No macros";
  const text = disabledCount > 0 ? `${total}, ${disabledCount} off` : total;
  return { text, status: macros.status, needsSync: count > 0 };
};

export const summarizeClips = ({ clips, keyboardStatus }: Records): Summary => {
  if (!keyboardStatus.hasFullAccess) return { text: "Needs Full Access" };
  const count = clips.keys?.length ?? 0;
  const text = count > 0 ? formatCount(count, "item") : "Empty";
  return { text, status: clips.keys === null ? "unreadable" : "valid" };
};

export const summarizeCalibration = ({ calibration }: Records): Summary => {
  const count = calibration.sampleCount;
  const text = count > 0 ? formatCount(count, "sample") : "Not calibrated";
  return { text, status: calibration.status, needsSync: count > 0 };
};

export const summarizeSetup = ({ keyboardStatus }: Records): Summary => {
  const { isEnabled, hasFullAccess } = keyboardStatus;
  if (!isEnabled) return { text: "Keyboard not enabled" };
  return { text: hasFullAccess ? "All set" : "Enabled, without Full Access" };
};
