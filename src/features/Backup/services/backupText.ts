import { parseJson, toJsonObject, toText } from "@/records/json";

import { decodeBlock, findBlockMarker } from "./backupBlock";
import { BackupError, MAX_IMPORT_BYTES } from "./backupFormat";
import {
  type BackupJson,
  extractBackupJson,
  findJsonAnchor,
} from "./backupJson";
import { formatList, formatName } from "./nameFormatting";

/** Signs that the text of a macro was changed in transit. */
const MACRO_CHECKS = [
  {
    // A link target that was appended to an address, or a link scanner's URL.
    pattern:
      /<(?:mailto|tel):|(?:[\w/]|\.\w{2,20}\/? )<https?:\/\/|safelinks\.protection\.outlook\.com|urldefense\.(?:proofpoint\.)?com/,
    finding: "A mail app seems to have rewritten an address or link",
  },
  { pattern: /\ufffd/, finding: "A character was lost on the way" },
];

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

const listMacroWarnings = (values: unknown): string[] => {
  const macros = Array.isArray(values) ? values.map(toJsonObject) : [];
  return MACRO_CHECKS.flatMap(({ pattern, finding }) => {
    const names = macros
      .filter(({ trigger, expansion }) =>
        [trigger, expansion].some((text) => pattern.test(toText(text))),
      )
      .map(({ trigger }) => formatName(toText(trigger)));
    return names.length === 0
      ? []
      : `${finding} in ${formatList(names)}. Check the text, and correct it after you import.`;
  });
};

/**
 * Finds the backup in pasted text, as a block or as plain JSON, and ignores
 * whatever surrounds it. Throws a BackupError that names the cause of a refusal.
 */
export const extractBackup = (pastedText: string): BackupJson => {
  assertWithinSizeLimit(pastedText);
  if (pastedText.trim() === "") throw new BackupError("Paste the text first.");

  // A marker after the start of JSON can be part of an expansion.
  const markerIndex = findBlockMarker(pastedText);
  if (
    markerIndex >= 0 &&
    findJsonAnchor(pastedText.slice(0, markerIndex)) < 0
  ) {
    const fields = toJsonObject(parseJson(decodeBlock(pastedText)));
    return { fields, warnings: [] };
  }
  const { fields, warnings } = extractBackupJson(pastedText);
  return {
    fields,
    warnings: [...warnings, ...listMacroWarnings(fields.macros)],
  };
};
