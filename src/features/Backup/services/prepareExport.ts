import { formatCount } from "@/common/format";

import { getBackupErrorMessage, SECTION_NAMES, SECTIONS } from "./backupFormat";
import { type ExportPart, splitIntoParts } from "./formatBackup";
import { formatList } from "./nameFormatting";
import { getSectionStatus, type StoredBackup } from "./storedBackup";

interface PreparedExport {
  /** Empty if there is nothing that can be exported. */
  parts: ExportPart[];
  description: string;
  /** Why the export is refused or incomplete. */
  warning: string | null;
}

const describeContent = (stored: StoredBackup): string => {
  const { macros, remaps, calibration } = stored;
  const names = [
    getSectionStatus(stored, "settings") !== "corrupt" && "settings",
    macros.length > 0 && formatCount(macros.length, "macro"),
    remaps.length > 0 && formatCount(remaps.length, "key remap"),
    calibration !== null && "calibration",
  ].filter((name) => name !== false);
  return names.length === 0
    ? "There is nothing to back up."
    : `Your ${formatList(names)}, as text. Clips are never included.`;
};

const describeCorruption = (stored: StoredBackup): string | null => {
  const names = SECTIONS.filter(
    (section) => getSectionStatus(stored, section) === "corrupt",
  ).map((section) => SECTION_NAMES[section]);
  return names.length === 0
    ? null
    : `Some of your ${formatList(names)} got damaged. This backup has only what could be recovered, so keep any older backup too.`;
};

export const prepareExport = (stored: StoredBackup): PreparedExport => {
  try {
    return {
      parts: splitIntoParts(stored),
      description: describeContent(stored),
      warning: describeCorruption(stored),
    };
  } catch (error) {
    return {
      parts: [],
      description: "A backup made now would be incomplete.",
      warning: getBackupErrorMessage(error),
    };
  }
};
