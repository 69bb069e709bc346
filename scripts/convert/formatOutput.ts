import {
  encodeBlock,
  MAX_BLOCK_BYTES,
} from "@/features/Backup/services/backupBlock";
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  MAX_IMPORT_BYTES,
} from "@/features/Backup/services/backupFormat";

import type { ConvertedMacro } from "./convertText";
import { FileError } from "./errors";

/** Returns a backup that the app imports, as JSON or as a mail-safe block. */
export const formatOutput = (
  macros: ConvertedMacro[],
  isBlock: boolean,
): string => {
  const backup = { format: BACKUP_FORMAT, version: BACKUP_VERSION, macros };
  const json = JSON.stringify(backup, null, isBlock ? 0 : 2);
  const maxBytes = isBlock ? MAX_BLOCK_BYTES : MAX_IMPORT_BYTES;
  if (Buffer.byteLength(json) >= maxBytes) {
    throw new FileError(
      `The result is too large for one ${isBlock ? "block" : "import"}: the limit is ${maxBytes / 1e3} kB. Split the file.`,
    );
  }
  return isBlock ? encodeBlock(json) : json;
};
