import { type JsonObject, toJsonObject } from "@/records/json";

import { findBlockMarker } from "./backupBlock";
import {
  BACKUP_FORMAT,
  BackupError,
  MULTIPLE_BACKUPS_MESSAGE,
  suggestSection,
} from "./backupFormat";
import { isSameJson } from "./jsonEquality";
import { JsonSyntaxError, parseJsonAt } from "./jsonParser";
import {
  isVersion1Export,
  parseVersion1Export,
  type RecoveredJson,
} from "./version1Export";

// Finds a backup that is plain JSON, among whatever else a message holds.

/** Text that occurs in a backup, even a malformed one, but not in a greeting. */
const ANCHOR_PATTERN =
  /precision-keyboard-backup["'“”’&]|["'“”‘’„](?:macros?|settings|remaps|calibration|trigger)["'“”‘’]\s*[:[{]|\b(?:macros?|remaps)\s*:\s*\[/i;
const CURLY_NAME_PATTERN = /[“”„]\w+[“”]\s*:/;
const STRAIGHT_NAME_PATTERN = /"\w+"\s*:/;
/** A no-break space outside a string shows that a mail app substituted them. */
const SUBSTITUTED_SPACE_PATTERN = /(?:^|":)[> ]*\u00a0/m;

/** What remains of a literal or an escape sequence where text is cut off. */
const PARTIAL_TOKEN_PATTERN = /^[\w\\.-]*$/;

/** Bounds the work on text that is full of braces. */
const MAX_CANDIDATE_COUNT = 1_000;

const NOT_A_BACKUP_MESSAGE =
  "This isn't a Precision Keyboard backup, or its beginning is missing.";

export interface BackupJson {
  fields: JsonObject;
  /** Sentences about changes that the text may have suffered in transit. */
  warnings: string[];
}

/** Returns the index of the first text that is typical of backup JSON, or -1. */
export const findJsonAnchor = (text: string): number =>
  text.search(ANCHOR_PATTERN);

const isBackupObject = (fields: JsonObject): boolean =>
  fields.format === undefined
    ? Object.keys(fields).some((name) => suggestSection(name) !== null)
    : fields.format === BACKUP_FORMAT;

const parseCandidate = (
  text: string,
  start: number,
): RecoveredJson | JsonSyntaxError => {
  if (isVersion1Export(text, start)) return parseVersion1Export(text, start);
  const parsed = parseJsonAt(text, start);
  return parsed instanceof JsonSyntaxError
    ? parsed
    : { ...parsed, warnings: [] };
};

const countLines = (text: string): number => text.split("\n").length;

const describeSyntaxError = (text: string, error: JsonSyntaxError): string => {
  const lines = text.slice(0, error.index).split("\n");
  if (PARTIAL_TOKEN_PATTERN.test(text.slice(error.index).trim())) {
    const lineCount = countLines(text.trimEnd());
    return `This backup is cut off at line ${lineCount}, or a closing bracket is missing. Copy all of it, down to the last }.`;
  }
  const column = [...lines[lines.length - 1]].length + 1;
  return `This backup isn't valid JSON at line ${lines.length}, column ${column}. ${error.message}`;
};

/** Whether the brace at `start` closes before `end`, as one in a greeting may. */
const isClosedBefore = (text: string, start: number, end: number): boolean =>
  /^\{[^{}]*\}/.test(text.slice(start, end));

/**
 * Returns the first backup at or after `searchStart`, or null. Throws a
 * BackupError if the JSON around the first anchor is malformed.
 */
const findBackup = (
  text: string,
  searchStart: number,
): RecoveredJson | null => {
  const anchorOffset = findJsonAnchor(text.slice(searchStart));
  if (anchorOffset < 0) return null;
  const anchorIndex = searchStart + anchorOffset;

  let lastError: JsonSyntaxError | null = null;
  let start = text.indexOf("{", searchStart);
  for (let count = 0; count < MAX_CANDIDATE_COUNT; count += 1) {
    if (start < 0 || (start > anchorIndex && lastError !== null)) break;
    const result = parseCandidate(text, start);
    if (result instanceof JsonSyntaxError) {
      const enclosesAnchor =
        start < anchorIndex && !isClosedBefore(text, start, anchorIndex);
      if (enclosesAnchor) lastError = result;
      start = text.indexOf("{", result.index);
    } else if (isBackupObject(toJsonObject(result.value))) {
      return result;
    } else {
      start = text.indexOf("{", result.end);
    }
  }
  if (lastError === null) return null;
  throw new BackupError(describeSyntaxError(text, lastError));
};

/**
 * Returns the end of the last copy of `first` in `text`. Throws a BackupError
 * if a different backup follows.
 */
const skipCopies = (text: string, first: RecoveredJson): number => {
  let end = first.end;
  let next = findBackup(text, end);
  while (next !== null && isSameJson(next.value, first.value)) {
    end = next.end;
    next = findBackup(text, end);
  }
  if (next !== null || findBlockMarker(text.slice(end)) >= 0) {
    throw new BackupError(MULTIPLE_BACKUPS_MESSAGE);
  }
  return end;
};

/** Parses text that is a list of macros with no object around it. */
const parseMacroList = (text: string): RecoveredJson => {
  const parsed = parseJsonAt(text, 0);
  if (parsed instanceof JsonSyntaxError) {
    throw new BackupError(describeSyntaxError(text, parsed));
  }
  return { value: { macros: parsed.value }, end: parsed.end, warnings: [] };
};

const parseNormalizedText = (text: string): BackupJson => {
  const isMacroList = /^\s*\[\s*\{/.test(text) && text.includes('"trigger"');
  const backup = isMacroList ? parseMacroList(text) : findBackup(text, 0);
  if (backup === null) throw new BackupError(NOT_A_BACKUP_MESSAGE);

  const end = skipCopies(text, backup);
  const warnings = [...backup.warnings];
  if (findJsonAnchor(text.slice(end)) >= 0) {
    warnings.push(
      `The backup ends on line ${countLines(text.slice(0, end))}. What follows looks like more of it, but can't be imported.`,
    );
  }
  return { fields: toJsonObject(backup.value), warnings };
};

/** Throws a BackupError that names the cause if `pastedText` has no backup. */
export const extractBackupJson = (pastedText: string): BackupJson => {
  let text = pastedText.replace(/\r\n?/g, "\n");
  if (SUBSTITUTED_SPACE_PATTERN.test(text)) {
    text = text.replaceAll("\u00a0", " ");
  }
  if (STRAIGHT_NAME_PATTERN.test(text) || !CURLY_NAME_PATTERN.test(text)) {
    return parseNormalizedText(text);
  }
  const { fields, warnings } = parseNormalizedText(text.replace(/[“”„]/g, '"'));
  return {
    fields,
    warnings: [
      ...warnings,
      "This text's quotation marks were made curly, so apostrophes and dashes in its macros may have changed too.",
    ],
  };
};
