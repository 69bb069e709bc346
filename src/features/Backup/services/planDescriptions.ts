import { formatCount } from "@/common/format";
import { formatSetting, SETTING_LABELS } from "@/common/settingLabels";
import { formatOneLine, truncateText } from "@/common/textPreview";
import { LAYOUT_NAMES } from "@/keyboard/config/parameters/strings";
import { alignToCodePoint } from "@/records/characters";

import type { BackupSection } from "./backupFormat";
import {
  hasDifferences,
  type ImportPlan,
  listChangedSettings,
  listSections,
} from "./importPlan";
import type { ParsedBackup } from "./parseBackup";

interface SectionDescription {
  section: BackupSection;
  title: string;
  details: string;
}

const EXCERPT_UNITS = 70;
/** The amount of equal text that an excerpt shows before a difference. */
const CONTEXT_UNITS = 24;

/** Converted snippets are a backup only in format, so they are named "Macros". */
export const formatBackupName = (backup: ParsedBackup): string => {
  const { part, partCount } = backup;
  if (partCount > 1) return `Part ${part} of ${partCount}`;
  const sections = listSections(backup);
  return sections.length === 1 && sections[0] === "macros"
    ? "Macros"
    : "Backup";
};

export const describePlan = (
  backup: ParsedBackup,
  plan: ImportPlan,
): string => {
  if (hasDifferences(plan)) return "Nothing changes until you import.";
  const hasSkippedItems = backup.skippedItems.length > 0;
  if (listSections(backup).length === 0) {
    return hasSkippedItems
      ? "Nothing in this text can be imported."
      : "This backup is empty.";
  }
  return hasSkippedItems
    ? "You already have the part of this backup that can be imported."
    : "You already have everything in this backup.";
};

export const describeImport = (backup: ParsedBackup): string => {
  const skippedCount = backup.skippedItems.length;
  return skippedCount === 0
    ? `${formatBackupName(backup)} imported.`
    : `${formatBackupName(backup)} imported, with ${formatCount(skippedCount, "item")} skipped.`;
};

const describeSettings = (plan: ImportPlan): SectionDescription => {
  const changes = listChangedSettings(plan);
  if (changes.length === 0 && plan.settings.length > 0) {
    return {
      section: "settings",
      title: `Reapply ${formatCount(plan.settings.length, "setting")}`,
      details:
        "This only undoes changes made on the keyboard that haven't reached the app.",
    };
  }
  return {
    section: "settings",
    title: `Change ${formatCount(changes.length, "setting")}`,
    details: changes
      .map(
        ({ name, current, incoming }) =>
          `${SETTING_LABELS[name].label}: ${formatSetting(name, current)} → ${formatSetting(name, incoming)}`,
      )
      .join("\n"),
  };
};

const describeRemaps = ({ remaps }: ImportPlan): SectionDescription => ({
  section: "remaps",
  title: `Remap ${formatCount(remaps.length, "key")}`,
  details: remaps
    .map(({ current, incoming: { layout, keyId, primary, longPress } }) =>
      [
        `${LAYOUT_NAMES[layout]}: ${keyId} → ${primary}`,
        longPress.length > 0 ? `, hold for ${longPress.join(" ")}` : "",
        current ? ` (replaces your ${current.primary})` : "",
      ].join(""),
    )
    .join("\n"),
});

const describeCalibration = ({
  calibration,
}: ImportPlan): SectionDescription => ({
  section: "calibration",
  title: calibration?.current ? "Replace calibration" : "Add calibration",
  details: [calibration?.current, calibration?.incoming]
    .flatMap((value) => (value ? formatCount(value.sampleCount, "sample") : []))
    .join(" → "),
});

/** Describes each section that `plan` writes, apart from macros. */
export const describeSections = (plan: ImportPlan): SectionDescription[] =>
  [
    describeSettings(plan),
    describeRemaps(plan),
    describeCalibration(plan),
  ].filter(({ details }) => details !== "");

/** Returns an excerpt of `text` that includes its first difference from `other`. */
export const formatDifference = (text: string, other: string): string => {
  let index = 0;
  while (index < text.length && text[index] === other[index]) index += 1;
  if (text === other || index <= CONTEXT_UNITS)
    return formatOneLine(truncateText(text, EXCERPT_UNITS));
  const start = alignToCodePoint(text, index - CONTEXT_UNITS);
  return formatOneLine(`…${truncateText(text.slice(start), EXCERPT_UNITS)}`);
};
