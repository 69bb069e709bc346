import { formatCount } from "@/common/format";
import { formatOneLine } from "@/common/textPreview";
import { LAYOUT_NAMES } from "@/keyboard/config/parameters/strings";
import { alignToCodePoint } from "@/records/characters";

import type { BackupSection } from "./backupFormat";
import type { ImportPlan } from "./importPlan";
import type { BackupPart } from "./parseBackup";
import { formatSetting, SETTING_LABELS } from "./settingLabels";

interface SectionDescription {
  section: BackupSection;
  title: string;
  details: string;
}

const MAX_LISTED_TRIGGERS = 12;
const EXCERPT_UNITS = 70;
/** The amount of equal text that an excerpt shows before a difference. */
const CONTEXT_UNITS = 24;

export const formatPartName = ({ part, partCount }: BackupPart): string =>
  partCount > 1 ? `Part ${part} of ${partCount}` : "Backup";

const describeSettings = ({ settings }: ImportPlan): SectionDescription => ({
  section: "settings",
  title: `Change ${formatCount(settings.length, "setting")}`,
  details: settings
    .map(
      ({ name, current, incoming }) =>
        `${SETTING_LABELS[name]}: ${formatSetting(name, current)} → ${formatSetting(name, incoming)}`,
    )
    .join("\n"),
});

const describeNewMacros = ({ newMacros }: ImportPlan): SectionDescription => {
  const triggers = newMacros
    .slice(0, MAX_LISTED_TRIGGERS)
    .map(({ trigger }) => trigger);
  const unlistedCount = newMacros.length - triggers.length;
  return {
    section: "macros",
    title: `Add ${formatCount(newMacros.length, "macro")}`,
    details:
      triggers.join(", ") +
      (unlistedCount > 0 ? ` and ${unlistedCount} more` : ""),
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

/** Describes each section that `plan` changes, apart from macro conflicts. */
export const describeSections = (plan: ImportPlan): SectionDescription[] =>
  [
    describeSettings(plan),
    describeNewMacros(plan),
    describeRemaps(plan),
    describeCalibration(plan),
  ].filter(({ details }) => details !== "");

/** Returns an excerpt of `text` that includes its first difference from `other`. */
export const formatDifference = (text: string, other: string): string => {
  let index = 0;
  while (index < text.length && text[index] === other[index]) index += 1;
  if (text === other || index <= CONTEXT_UNITS)
    return formatOneLine(text, EXCERPT_UNITS);
  const start = alignToCodePoint(text, index - CONTEXT_UNITS);
  return `…${formatOneLine(text.slice(start), EXCERPT_UNITS)}`;
};
