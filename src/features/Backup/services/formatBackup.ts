import { omitMacroDefaults } from "@/records/macroRules";
import { formatTimestamp } from "@/records/record";

import { encodeBlock, MAX_BLOCK_BYTES } from "./backupBlock";
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  type BackupSection,
  SECTIONS,
} from "./backupFormat";
import {
  assertReadable,
  getSectionStatus,
  type StoredBackup,
} from "./storedBackup";

/** The smallest piece that a part can hold: one list item or one object. */
interface Entry {
  section: BackupSection;
  value: object;
}

export interface ExportPart {
  /** One-based. */
  part: number;
  partCount: number;
  entries: Entry[];
}

/** An upper bound on the JSON of a part without its entries. */
const HEADER_BYTES = 500;

const listEntries = (stored: StoredBackup): Entry[] => {
  const { settings, calibration, remaps, macros } = stored;
  const entries: Entry[] = [];
  // Corrupt settings parse as the defaults, which the user never chose.
  if (getSectionStatus(stored, "settings") !== "corrupt") {
    entries.push({ section: "settings", value: settings });
  }
  if (calibration !== null) {
    entries.push({ section: "calibration", value: calibration });
  }
  for (const value of remaps) entries.push({ section: "remaps", value });
  for (const macro of macros) {
    const value = omitMacroDefaults({ ...macro, template: "", checksum: 0 });
    entries.push({ section: "macros", value });
  }
  return entries;
};

/**
 * Splits the backup into parts that each fit in a block and import alone.
 * Throws a BackupError rather than omit a record that it cannot read.
 */
export const splitIntoParts = (stored: StoredBackup): ExportPart[] => {
  assertReadable(stored, SECTIONS);
  const encoder = new TextEncoder();
  const groups: Entry[][] = [];
  let freeBytes = 0;
  for (const entry of listEntries(stored)) {
    const byteCount = encoder.encode(`${JSON.stringify(entry.value)},`).length;
    if (byteCount > freeBytes) {
      groups.push([]);
      freeBytes = MAX_BLOCK_BYTES - HEADER_BYTES;
    }
    groups[groups.length - 1].push(entry);
    freeBytes -= byteCount;
  }
  return groups.map((entries, index) => ({
    part: index + 1,
    partCount: groups.length,
    entries,
  }));
};

/** Returns the text to share: a note for whoever finds it, and the block. */
export const formatPart = ({
  part,
  partCount,
  entries,
}: ExportPart): string => {
  const listValues = (section: BackupSection): object[] =>
    entries
      .filter((entry) => entry.section === section)
      .map(({ value }) => value);
  const json = JSON.stringify({
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    exportedAt: formatTimestamp(Date.now()),
    part,
    partCount,
    settings: listValues("settings")[0],
    calibration: listValues("calibration")[0],
    remaps: listValues("remaps"),
    macros: listValues("macros"),
  });
  return [
    `Precision Keyboard backup${partCount > 1 ? `, part ${part} of ${partCount}` : ""}.`,
    "To import it, paste all of this text in the app, under Backup.",
    "",
    encodeBlock(json),
  ].join("\n");
};
