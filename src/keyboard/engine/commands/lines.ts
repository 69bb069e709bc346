import { EDIT_NOTICES } from "@/keyboard/config/parameters/editNotices";
import { EDITING } from "@/keyboard/config/parameters/editing";
import { isLineBreak, isWhitespace } from "@/records/characters";

import type { Output } from "../output";

/** Splits after each CR and LF, so the LF of a CRLF joins the line before it. */
export const splitLines = (text: string): string[] => {
  const lines: string[] = [];
  let start = 0;
  for (let index = 0; index < text.length; index += 1) {
    const startsCrlf = text[index] === "\r" && text[index + 1] === "\n";
    if (isLineBreak(text[index]) && !startsCrlf) {
      lines.push(text.slice(start, index + 1));
      start = index + 1;
    }
  }
  if (start < text.length || lines.length === 0) lines.push(text.slice(start));
  return lines;
};

/** Counts the leading UTF-16 units of `text` that `accepts` returns true for. */
export const countLeading = (
  text: string,
  accepts: (unit: string) => boolean,
): number => {
  let count = 0;
  while (count < text.length && accepts(text[count])) count += 1;
  return count;
};

/** Returns the line break that starts at `index`, or "". */
export const getLineBreakAt = (text: string, index: number): string => {
  if (text.startsWith("\r\n", index)) return "\r\n";
  return isLineBreak(text.charAt(index)) ? text[index] : "";
};

export const isBlank = (text: string): boolean =>
  countLeading(text, isWhitespace) === text.length;

export const countIndent = (line: string): number =>
  countLeading(line, (unit) => unit === " " || unit === "\t");

/** Removes one tab, or up to `width` spaces, from the start of `text`. */
export const removeIndentLevel = (text: string, width: number): string => {
  const spaceCount = countLeading(text, (unit) => unit === " ");
  return text.slice(text.startsWith("\t") ? 1 : Math.min(spaceCount, width));
};

/** Returns false, with a notice, if `text` has too many lines to mark one by one. */
export const checkLineCount = (output: Output, text: string): boolean => {
  const isWithinLimit = splitLines(text).length <= EDITING.maxMarkedLines;
  if (!isWithinLimit) output.notice = EDIT_NOTICES.tooManyLines;
  return isWithinLimit;
};
