import { formatCount } from "@/common/format";
import { formatLanguages, formatSetting } from "@/common/settingLabels";
import type { Records } from "@/context/recordStores";
import { POSITION_NAMES } from "@/keyboard/config/parameters/strings";
import { listEnabledLanguages } from "@/keyboard/engine/languages/languageIds";
import { EXERCISE_IDS } from "@/records/practice";
import type { RecordStatus } from "@/schema/records";

/** The second line of a row in Home's menu. */
export interface Summary {
  text: string;
  /** The status of the record that `text` describes. */
  status?: RecordStatus;
  /** True if `text` describes saved data that the keyboard has to read. */
  needsSync?: boolean;
}

const MAX_NAMED_LANGUAGES = 3;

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

/** Joins the `names` that are not false, with a capital first letter. */
const formatNames = (names: (string | false)[], emptyText: string): string => {
  const list = names.filter(Boolean).join(", ") || emptyText;
  return list[0].toUpperCase() + list.slice(1);
};

export const summarizeLanguages = ({
  settings: { settings, status },
  systemLanguages,
}: Records): Summary => {
  const languages = listEnabledLanguages(
    settings.languages,
    systemLanguages.tags,
  );
  const names = formatLanguages(languages.slice(0, MAX_NAMED_LANGUAGES));
  const otherCount = languages.length - MAX_NAMED_LANGUAGES;
  const text = otherCount > 0 ? `${names} and ${otherCount} more` : names;
  return { text, status, needsSync: settings.languages.length > 0 };
};

export const summarizeLayout = ({
  settings: { settings, status },
}: Records): Summary => {
  const parts = [
    formatSetting("layout", settings.layout),
    formatSetting("rowMode", settings.rowMode),
  ];
  if (settings.position !== "full")
    parts.push(POSITION_NAMES[settings.position].toLowerCase());
  return { text: parts.join(", "), status, needsSync: status === "valid" };
};

export const summarizeTyping = ({
  settings: { settings, status },
}: Records): Summary => {
  const names = [
    settings.doubleSpace && "double space",
    settings.autoCapitals && "capitals",
    settings.letterPairs && "letter pairs",
  ];
  const text = settings.raw ? "Raw mode" : formatNames(names, "No typing aids");
  return { text, status, needsSync: status === "valid" };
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
  const text = formatNames(names, "All off");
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

export const summarizePractice = ({ practice }: Records): Summary => {
  const count = practice.completedIds.length;
  const total = formatCount(EXERCISE_IDS.length, "exercise");
  return {
    text:
      count > 0
        ? `${count} of ${total} done`
        : `${total} and a guide to every key`,
  };
};

export const summarizeSetup = ({ keyboardStatus }: Records): Summary => {
  const { isEnabled, hasFullAccess } = keyboardStatus;
  if (!isEnabled) return { text: "Keyboard not enabled" };
  return { text: hasFullAccess ? "All set" : "Enabled, without Full Access" };
};
