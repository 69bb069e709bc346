import { findClosedObjects, parseJson } from "@/records/jsonObjects";
import {
  isFiniteNumber,
  type JsonObject,
  toJsonObject,
} from "@/records/record";

import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  BackupError,
  MAX_IMPORT_BYTES,
} from "./backupFormat";

/** Indentation and reply marks. A JSON string holds no raw line break. */
const LINE_PREFIX = /\n[>\t\p{Zs}]+/gu;

export const assertWithinSizeLimit = (text: string): void => {
  // A UTF-16 unit takes at least one byte, so huge text is never encoded.
  if (
    text.length > MAX_IMPORT_BYTES ||
    new TextEncoder().encode(text).length > MAX_IMPORT_BYTES
  ) {
    throw new BackupError(
      `This text is over the limit of ${MAX_IMPORT_BYTES / 1e6} MB, so it can't be a backup.`,
    );
  }
};

const endsInsideString = (line: string): boolean =>
  line.replace(/\\./g, "").split('"').length % 2 === 0;

/** Names the likeliest reason why `text` holds no valid JSON backup. */
const describeDamage = (text: string, closedSource?: string): string => {
  if (!text.includes(`"${BACKUP_FORMAT}"`)) {
    return "This backup's quotation marks were changed on the way. Send it again as plain text.";
  }
  if (closedSource === undefined) {
    return "This backup is cut off. Copy all of it, from the first { to the last }.";
  }
  if (closedSource.split(/[\r\n]/).some(endsInsideString)) {
    return "This backup's long lines were split on the way, as some mail and chat apps do. Send it again as a note or a file.";
  }
  return "This backup is damaged: it isn't valid JSON. Export it again.";
};

/**
 * Finds the backup in pasted text, ignoring whatever surrounds it, and checks
 * its version. Throws a BackupError that names the cause of a refusal.
 */
export const extractBackupFields = (pastedText: string): JsonObject => {
  assertWithinSizeLimit(pastedText);
  if (pastedText.trim() === "") throw new BackupError("Paste a backup first.");
  if (!pastedText.includes(BACKUP_FORMAT)) {
    throw new BackupError(
      "This isn't a Precision Keyboard backup, or its beginning is missing.",
    );
  }

  // An export escapes no-break spaces, so a raw one was a space when it was sent.
  const text = pastedText.replace(LINE_PREFIX, "\n").replaceAll("\u00a0", " ");
  const sources = findClosedObjects(text).filter((source) =>
    source.includes(BACKUP_FORMAT),
  );
  if (new Set(sources).size > 1) {
    throw new BackupError(
      "This text holds more than one backup or part. Import them one at a time.",
    );
  }
  const fields = toJsonObject(parseJson(sources[0] ?? ""));
  if (fields.format !== BACKUP_FORMAT)
    throw new BackupError(describeDamage(text, sources[0]));

  const { version } = fields;
  if (version === BACKUP_VERSION) return fields;
  throw new BackupError(
    isFiniteNumber(version) && version > BACKUP_VERSION
      ? "A newer version of Precision Keyboard made this backup. Update the app to import it."
      : "This backup is damaged: it has no valid version number.",
  );
};
