import { formatCount } from "@/common/format";
import { type JsonObject, toJsonObject, toText } from "@/records/json";

import { formatList, formatName } from "./nameFormatting";
import { JsonSyntaxError, type ParsedJson, parseJsonAt } from "./jsonParser";
import { inferSeparators, type WrappedLine } from "./lineWrapping";

// Version 1 exported plain JSON with one item on each line and no checksum.
// Its layout is fixed, so most changes that mail makes to it can be undone.

const HEADER_PATTERN =
  /\{[\s>]*"format":\s"precision-keyboard-backup",[\s>]*"version":\s1,[\s>]*"exportedAt"/;
const HEADER_UNITS = 200;
const STRING_SOURCE = String.raw`"[^"\\]*(?:\\.[^"\\]*)*"`;
const MACRO_PATTERN = new RegExp(
  `"trigger":(${STRING_SOURCE}),"expansion":(${STRING_SOURCE})`,
  "g",
);

export interface RecoveredJson extends ParsedJson {
  warnings: string[];
}

interface SourceLine extends WrappedLine {
  /** The index of `content` in the pasted text. */
  textIndex: number;
  /** The index of `content` in the concatenation of all contents. */
  joinedIndex: number;
}

export const isVersion1Export = (text: string, start: number): boolean =>
  text.slice(start, start + HEADER_UNITS).search(HEADER_PATTERN) === 0;

/** Splits the text from `start` to the next export into non-blank lines. */
const splitLines = (text: string, start: number): SourceLine[] => {
  const nextOffset = text.slice(start + 1).search(HEADER_PATTERN);
  const source = text
    .slice(start, nextOffset < 0 ? undefined : start + 1 + nextOffset)
    // The export escapes no-break spaces, so a raw one was a space.
    .replaceAll("\u00a0", " ");
  const replyPrefix =
    /\n([> \t]*> ??)(?: {2})*"format"/.exec(source)?.[1] ?? "";

  const lines: SourceLine[] = [];
  let joinedIndex = 0;
  for (const { 0: raw, index } of source.matchAll(/[^\n]+/g)) {
    if (raw.trim() === "" || raw.trim() === replyPrefix.trim()) continue;
    // One leading space can be part of an expansion; more is indentation.
    const content = raw
      .slice(raw.startsWith(replyPrefix) ? replyPrefix.length : 0)
      .replace(/^\s{2,}|^\t|^ (?="\w+": |\{"id":|[\]}],?$)/, "");
    const textIndex = start + index + raw.length - content.length;
    lines.push({ raw, content, textIndex, joinedIndex });
    joinedIndex += content.length;
  }
  return lines;
};

/** Converts an index in the joined contents to an index in the pasted text. */
const toTextIndex = (lines: SourceLine[], joinedIndex: number): number => {
  const earlierLines = lines.filter((line) => line.joinedIndex <= joinedIndex);
  const line = earlierLines[earlierLines.length - 1];
  return line.textIndex + joinedIndex - line.joinedIndex;
};

/** Returns the lines whose comma shows that the end of their list is missing. */
const findDanglingLines = (lines: SourceLine[]): SourceLine[] =>
  lines.filter(
    ({ content }, index) =>
      content.endsWith("},") && /^\],?$/.test(lines[index + 1]?.content ?? ""),
  );

/** Puts back the spaces that line breaks replaced in the expansions of `json`. */
const restoreSpaces = (
  json: string,
  lines: SourceLine[],
): { json: string; uncertainTriggers: string[] } => {
  const separators = inferSeparators(lines);
  const separatorsByIndex = new Map(
    lines.map((line, index) => [
      line.joinedIndex + line.content.length,
      separators[index],
    ]),
  );
  const uncertainTriggers = new Set<string>();
  const restoredJson = json.replace(
    MACRO_PATTERN,
    (match: string, trigger: string, expansion: string, matchIndex: number) => {
      const start = matchIndex + match.length - expansion.length;
      // An escape sequence is one token, so that no space lands inside it.
      const restored = expansion.replace(
        /\\u.{4}|\\.|[^]/g,
        (token: string, offset: number) => {
          const separator = separatorsByIndex.get(start + offset);
          if (separator === undefined || offset === 0) return token;
          if (!separator.isCertain) uncertainTriggers.add(JSON.parse(trigger));
          return separator.text + token;
        },
      );
      return `"trigger":${trigger},"expansion":${restored}`;
    },
  );
  return { json: restoredJson, uncertainTriggers: [...uncertainTriggers] };
};

/** A macro's id ends in the number of macros that existed when it was added. */
const countAbsentMacros = (macros: unknown[]): number =>
  macros.reduce<number>((count, macro) => {
    const id = toText(toJsonObject(macro).id);
    const earlierCount = Number(/^\d{13}-(\d{1,3})$/.exec(id)?.[1] ?? 0);
    return Math.max(count, earlierCount + 1 - macros.length);
  }, 0);

const listMissingLineWarnings = (
  { part, partCount, settings, macros, remaps }: JsonObject,
  hasDanglingLine: boolean,
): string[] => {
  // The export wrote settings in part 1, and never wrote an empty list.
  const hasEmptyList = [macros, remaps].some(
    (list) => Array.isArray(list) && list.length === 0,
  );
  if (hasDanglingLine || hasEmptyList || (part === 1 && !settings)) {
    return [
      "Lines are missing from this backup. Only what arrived is shown here.",
    ];
  }
  const absentCount =
    partCount === 1 && Array.isArray(macros) ? countAbsentMacros(macros) : 0;
  return absentCount === 0
    ? []
    : [
        `The phone that made this backup once had at least ${formatCount(absentCount, "more macro")}. Unless you deleted ${absentCount === 1 ? "it" : "them"}, lines are missing.`,
      ];
};

/** Parses the version 1 export at `start`, rejoining lines that were wrapped. */
export const parseVersion1Export = (
  text: string,
  start: number,
): RecoveredJson | JsonSyntaxError => {
  const lines = splitLines(text, start);
  const danglingLines = new Set(findDanglingLines(lines));
  const joinedText = lines
    .map((line) =>
      danglingLines.has(line) ? line.content.replace(/,$/, " ") : line.content,
    )
    .join("");
  const parsed = parseJsonAt(joinedText, 0);
  if (parsed instanceof JsonSyntaxError) {
    return new JsonSyntaxError(
      parsed.message,
      toTextIndex(lines, parsed.index),
    );
  }

  const { json, uncertainTriggers } = restoreSpaces(
    joinedText.slice(0, parsed.end),
    lines.filter(({ joinedIndex }) => joinedIndex < parsed.end),
  );
  const fields = toJsonObject(JSON.parse(json));
  const warnings = listMissingLineWarnings(fields, danglingLines.size > 0);
  if (uncertainTriggers.length > 0) {
    warnings.push(
      `This backup's lines were split on the way. Check ${formatList(uncertainTriggers.map(formatName))} for a missing or extra space.`,
    );
  }
  return {
    value: fields,
    end: toTextIndex(lines, parsed.end - 1) + 1,
    warnings,
  };
};
