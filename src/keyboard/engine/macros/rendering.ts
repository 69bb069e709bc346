import { isLineBreak } from "@/records/characters";
import type { LanguageConfig } from "@/schema/language";
import type { TemplatePart } from "@/schema/template";

import { renderDate, type WallClock } from "./dateFormatting";
import { applyLetterCase, findInitial, type LetterCase } from "./letterCase";

/** How the lines after a template's first one begin. */
export interface LineFormat {
  lineBreak: string;
  indent: string;
}

export interface RenderContext {
  language: LanguageConfig;
  letterCase: LetterCase;
  clock: WallClock;
  /** Inserted as it is, whatever `letterCase` and `lineFormat` are. */
  clipboardText: string;
  /** With null, line breaks stay as they are stored. */
  lineFormat: LineFormat | null;
}

/** An empty line gets no indentation. */
const formatLines = (
  text: string,
  { lineBreak, indent }: LineFormat,
): string => {
  let result = "";
  let lineStart = 0;
  for (let index = 0; index < text.length; index += 1) {
    if (index < lineStart || !isLineBreak(text[index])) continue;
    result += text.slice(lineStart, index) + lineBreak;
    lineStart = index + (text.startsWith("\r\n", index) ? 2 : 1);
    if (lineStart === text.length || !isLineBreak(text[lineStart]))
      result += indent;
  }
  return result + text.slice(lineStart);
};

const renderPart = (
  part: TemplatePart,
  { language, clock, clipboardText, lineFormat }: RenderContext,
): string => {
  switch (part.type) {
    case "text":
      return lineFormat === null
        ? part.text
        : formatLines(part.text, lineFormat);
    case "date":
      return renderDate(language.dateNames, clock, part.offset, part.tokens);
    case "clipboard":
      return clipboardText;
    case "stop":
      return "";
  }
};

/** Returns the segments of the result. A stop lies between each two. */
export const renderParts = (
  parts: TemplatePart[],
  context: RenderContext,
): string[] => {
  const segments = [""];
  let { letterCase } = context;
  for (const part of parts) {
    if (part.type === "stop") segments.push("");
    const text = renderPart(part, context);
    segments[segments.length - 1] +=
      part.type === "clipboard"
        ? text
        : applyLetterCase(context.language, letterCase, text);
    if (letterCase === "capitalized" && findInitial(text) < text.length)
      letterCase = "unchanged";
  }
  return segments;
};
