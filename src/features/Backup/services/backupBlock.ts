import {
  BackupError,
  MULTIPLE_BACKUPS_MESSAGE,
  NEWER_BACKUP_MESSAGE,
} from "./backupFormat";
import { computeCrc32 } from "./crc32";
import { formatList } from "./nameFormatting";

// The transport encoding of an export; docs/backup.md describes it. The decoder
// reads only characters of the base64 alphabet, so whitespace, reply marks and
// punctuation may change freely. Hermes provides atob, btoa and TextEncoder,
// and Expo's runtime provides TextDecoder.

const BLOCK_VERSION = 2;
const MARKER_NAME = "PRECISION KEYBOARD BACKUP";

const LINE_NUMBER_LENGTH = 4;
const LINE_BYTES = 42;
const LINE_DATA_LENGTH = (LINE_BYTES / 3) * 4;
const LINE_CHECKSUM_LENGTH = 4;

/** Keeps a block under 200,000 characters, which Android can pass between apps. */
export const MAX_BLOCK_BYTES = 3_000 * LINE_BYTES;

/** These bound the work on text that only resembles blocks. */
const MAX_COPY_COUNT = 10;
const MAX_BODY_LENGTH = 400_000;

const MARKER_PATTERN = /(?:BEGIN|END)\W+PRECISION\W+KEYBOARD\W+BACKUP/;
const NON_BASE64_PATTERN = /[^A-Za-z0-9+/]+/g;

// These match the text after NON_BASE64_PATTERN has been removed from it.
const BEGIN_MARKER = "BEGINPRECISIONKEYBOARDBACKUP";
const END_MARKER = "ENDPRECISIONKEYBOARDBACKUP";
const VERSION_PATTERN = /^Version(\d+)/;
const HEADER_PATTERN = /^Version\d+lines(\d{1,4})checksum([0-9a-f]{8})/;

interface Block {
  lineCount: number;
  checksum: string;
  /** The base64 characters between the header and the end marker. */
  body: string;
  hasEndMarker: boolean;
}

interface IntactLine {
  data: string;
  /** The line's range in the block's `body`. */
  start: number;
  end: number;
}

const formatLineNumber = (lineNumber: number): string =>
  String(lineNumber).padStart(LINE_NUMBER_LENGTH, "0");

const computeLineChecksum = (label: string, data: string): string =>
  computeCrc32(label + data).slice(-LINE_CHECKSUM_LENGTH);

/** `json` must take at most MAX_BLOCK_BYTES in UTF-8. */
export const encodeBlock = (json: string): string => {
  const bytes = new TextEncoder().encode(json);
  const chunks: string[] = [];
  for (let start = 0; start < bytes.length; start += LINE_BYTES) {
    const chunk = bytes.subarray(start, start + LINE_BYTES);
    // JSON ignores trailing spaces, so every line can have the same length.
    chunks.push(btoa(String.fromCharCode(...chunk).padEnd(LINE_BYTES)));
  }
  return [
    `-----BEGIN ${MARKER_NAME}-----`,
    `Version ${BLOCK_VERSION}, lines ${chunks.length}, checksum ${computeCrc32(chunks.join(""))}`,
    ...chunks.map((data, index) => {
      const label = formatLineNumber(index + 1);
      return `${label} ${data}${computeLineChecksum(label, data)}`;
    }),
    `-----END ${MARKER_NAME}-----`,
  ].join("\n");
};

/** Returns the index of the first start or end marker in `text`, or -1. */
export const findBlockMarker = (text: string): number =>
  text.search(MARKER_PATTERN);

/** Parses the text after a start marker. Returns null if it has no header. */
const parseBlock = (source: string): Block | null => {
  if (Number(VERSION_PATTERN.exec(source)?.[1]) > BLOCK_VERSION) {
    throw new BackupError(NEWER_BACKUP_MESSAGE);
  }
  const header = HEADER_PATTERN.exec(source);
  if (header === null) return null;
  return {
    lineCount: Number(header[1]),
    checksum: header[2],
    body: source
      .slice(header[0].length, MAX_BODY_LENGTH)
      .split(END_MARKER, 1)[0],
    hasEndMarker: source.includes(END_MARKER),
  };
};

/** Returns the lines that match their checksums, by line number. */
const findIntactLines = (block: Block): Map<number, IntactLine> => {
  const pattern = new RegExp(
    `(\\d{${LINE_NUMBER_LENGTH}})(.{${LINE_DATA_LENGTH}})([0-9a-f]{${LINE_CHECKSUM_LENGTH}})`,
    "g",
  );
  const lines = new Map<number, IntactLine>();
  let match: RegExpExecArray | null;
  while ((match = pattern.exec(block.body)) !== null) {
    const [, label, data, checksum] = match;
    const start = match.index;
    if (checksum === computeLineChecksum(label, data)) {
      lines.set(Number(label), { data, start, end: pattern.lastIndex });
    } else {
      pattern.lastIndex = start + 1;
    }
  }
  return lines;
};

const describeLines = (lineNumbers: number[], state: string): string => {
  const labels = formatList(lineNumbers.map(formatLineNumber));
  return lineNumbers.length === 1
    ? `Line ${labels} of this backup is ${state}.`
    : `Lines ${labels} of this backup are ${state}.`;
};

/** Names the lines of `block` that are not in `lines`. Returns null if none. */
const findLineError = (
  block: Block,
  lines: Map<number, IntactLine>,
): string | null => {
  const missingNumbers: number[] = [];
  const changedNumbers: number[] = [];
  let gapNumbers: number[] = [];
  let gapStart = 0;
  const closeGap = (gapEnd: number): void => {
    // A changed line leaves characters between its intact neighbours.
    (gapEnd > gapStart ? changedNumbers : missingNumbers).push(...gapNumbers);
    gapNumbers = [];
  };

  for (let lineNumber = 1; lineNumber <= block.lineCount; lineNumber += 1) {
    const line = lines.get(lineNumber);
    if (line === undefined) {
      gapNumbers.push(lineNumber);
    } else {
      closeGap(line.start);
      gapStart = line.end;
    }
  }
  if (gapNumbers.length > 0 && !block.hasEndMarker) {
    return `This backup is cut off at line ${formatLineNumber(gapNumbers[0])} of ${formatLineNumber(block.lineCount)}. Copy all of it, down to its END line.`;
  }
  closeGap(block.body.length);

  const sentences = [
    missingNumbers.length > 0 && describeLines(missingNumbers, "missing"),
    changedNumbers.length > 0 && describeLines(changedNumbers, "changed"),
  ].filter(Boolean);
  return sentences.length === 0
    ? null
    : `${sentences.join(" ")} Copy it again from the original message.`;
};

const decodeBase64 = (base64: string): string =>
  new TextDecoder().decode(
    Uint8Array.from(atob(base64), (character) => character.charCodeAt(0)),
  );

/**
 * Returns the JSON of the block in `text`, which may repeat the block as a
 * mail thread does. Throws a BackupError if no copy is intact.
 */
export const decodeBlock = (text: string): string => {
  const sources = text.replace(NON_BASE64_PATTERN, "").split(BEGIN_MARKER);
  if (sources.length === 1) {
    throw new BackupError(
      "This backup's beginning is missing. Copy all of it, from its BEGIN line.",
    );
  }
  const blocks = sources.slice(1).flatMap((source) => parseBlock(source) ?? []);
  if (new Set(blocks.map(({ checksum }) => checksum)).size > 1) {
    throw new BackupError(MULTIPLE_BACKUPS_MESSAGE);
  }

  let firstLineError: string | null = null;
  for (const block of blocks.slice(0, MAX_COPY_COUNT)) {
    const lines = findIntactLines(block);
    const base64 = Array.from(
      { length: block.lineCount },
      (_, index) => lines.get(index + 1)?.data ?? "",
    ).join("");
    if (computeCrc32(base64) === block.checksum) return decodeBase64(base64);
    firstLineError ??= findLineError(block, lines);
  }
  throw new BackupError(
    firstLineError ??
      "This backup's checksum line, under BEGIN, is missing or doesn't match the rest. Copy it again from the original message.",
  );
};
