import { formatCount } from "@/common/format";

import { getBackupErrorMessage, SECTION_NAMES, SECTIONS } from "./backupFormat";
import { formatBackup } from "./formatBackup";
import {
  type BackupServices,
  readStoredBackup,
  type StoredBackup,
} from "./storedBackup";

interface PreparedExport {
  /** Empty if the export is refused. */
  parts: string[];
  description: string;
  /** Why the export is refused or incomplete. */
  warning: string | null;
}

const describeContent = ({
  macros,
  remaps,
  calibration,
}: StoredBackup): string => {
  const names = [
    "Your settings",
    macros.length > 0 && formatCount(macros.length, "macro"),
    remaps.length > 0 && formatCount(remaps.length, "key remap"),
    calibration !== null && "calibration",
  ].filter(Boolean);
  const list = names.join(", ").replace(/, (?=[^,]*$)/, " and ");
  return `${list}, as text. Clips are never included.`;
};

const describeDamage = ({ records }: StoredBackup): string | null => {
  const names = SECTIONS.filter(
    (section) => records[section].status === "damaged",
  ).map((section) => SECTION_NAMES[section]);
  return names.length === 0
    ? null
    : `Damaged entries in your ${names.join(" and ")} are left out.`;
};

export const prepareExport = (services: BackupServices): PreparedExport => {
  const stored = readStoredBackup(services);
  try {
    return {
      parts: formatBackup(stored),
      description: describeContent(stored),
      warning: describeDamage(stored),
    };
  } catch (error) {
    return {
      parts: [],
      description: "A backup made now would be incomplete.",
      warning: getBackupErrorMessage(error),
    };
  }
};
