import { isDeepStrictEqual } from "node:util";

import { NO_OFFSET } from "@/records/dateOffset";
import { formatDatePattern, parseDatePattern } from "@/records/datePattern";
import { MACRO_FIELDS } from "@/records/macroRules";
import { CURSOR_MARK } from "@/records/macros";
import type { DateOffset, DateToken, TemplatePart } from "@/schema/template";

import { SnippetError } from "./errors";
import { quoteText } from "./quoteText";

/** Bounds the work on snippets that include each other many times over. */
const MAX_INCLUDE_COUNT = 500;

/** Text between two date fields that belongs in one pattern with them. */
const DATE_SEPARATOR_PATTERN = /^[ ,./:_T-]{1,3}$/;

/** Collects the parts of one expansion, and notes on what was approximated. */
export class ExpansionBuilder {
  readonly parts: TemplatePart[] = [];
  readonly notes = new Set<string>();
  private readonly includeStack: string[] = [];
  private includeCount = 0;
  private unitCount = 0;

  /** Joins adjacent text, and adjacent stops. */
  addPart(part: TemplatePart): void {
    this.unitCount += part.type === "text" ? part.text.length : 1;
    if (this.unitCount > MACRO_FIELDS.expansion.maxUnits) {
      throw new SnippetError(MACRO_FIELDS.expansion.lengthError);
    }
    const previous = this.parts.at(-1);
    if (part.type === "text" && previous?.type === "text") {
      previous.text += part.text;
    } else if (part.type !== "stop" || previous?.type !== "stop") {
      this.parts.push({ ...part });
    }
  }

  addText(text: string): void {
    if (text === "") return;
    this.addPart({ type: "text", text: text.replace(/\r\n?/g, "\n") });
  }

  addStop(): void {
    this.addPart({ type: "stop" });
  }

  /** Adds text in which each cursor mark is a stop. */
  addTextWithStops(text: string): void {
    for (const [index, segment] of text.split(CURSOR_MARK).entries()) {
      if (index > 0) this.addStop();
      this.addText(segment);
    }
  }

  /** Extends the previous date if at most a separator lies between the two. */
  addDate(pattern: string, offset: DateOffset = NO_OFFSET): void {
    const tokens = parseDatePattern(pattern);
    const last = this.parts.at(-1);
    const separator: DateToken[] =
      last?.type === "text" && DATE_SEPARATOR_PATTERN.test(last.text)
        ? [{ type: "literal", text: last.text }]
        : [];
    const previousIndex = -1 - separator.length;
    const previous = this.parts.at(previousIndex);
    const canMerge =
      previous?.type === "date" &&
      isDeepStrictEqual(previous.offset, offset) &&
      // "MM" followed by "MM" would read as "MMMM".
      (separator.length > 0 ||
        !formatDatePattern(previous.tokens.slice(-1)).endsWith(pattern[0]));
    if (canMerge) {
      this.parts.splice(previousIndex);
      tokens.unshift(...previous.tokens, ...separator);
    }
    this.addPart({ type: "date", offset, tokens });
  }

  /** Runs `addContent`, which adds the snippet or variable called `name`. */
  include(name: string, addContent: () => void): void {
    if (this.includeStack.includes(name)) {
      throw new SnippetError(`${quoteText(name)} includes itself.`);
    }
    this.includeCount += 1;
    if (this.includeCount > MAX_INCLUDE_COUNT) {
      throw new SnippetError("It includes too many snippets or variables.");
    }
    this.includeStack.push(name);
    addContent();
    this.includeStack.pop();
  }
}
