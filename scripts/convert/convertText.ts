import { intlGraphemes } from "@test/standIns/graphemes";

import { formatCount } from "@/common/format";
import {
  findMacroFieldError,
  getTriggerKey,
  type MacroField,
} from "@/records/macroRules";
import { CURSOR_MARK } from "@/records/macros";
import { formatTemplate } from "@/records/macroTemplate";
import { TemplateError } from "@/records/templateError";
import type { TemplatePart } from "@/schema/template";
import { LIMITS } from "@/schema/limits";

import { SnippetError } from "./errors";
import { ExpansionBuilder } from "./expansionBuilder";
import { type Format, readSnippetFile } from "./formats";
import { quoteText } from "./quoteText";
import type { Snippet } from "./snippetFile";

/** An option is present only if it differs from its default. */
export interface ConvertedMacro {
  trigger: string;
  expansion: string;
  enabled?: false;
  immediate?: true;
  propagateCase?: true;
  variables?: true;
}

export interface Conversion {
  macros: ConvertedMacro[];
  /** One line for each trigger that was not converted, with the reason. */
  skipped: string[];
  /** One line for each thing that was approximated or left unread. */
  notes: string[];
  summary: string;
}

const assertValidField = (field: MacroField, text: string): void => {
  if (text.includes("\ufffd")) {
    throw new SnippetError(
      "It has a character that couldn't be decoded. Save the file as UTF-8, or name its encoding, as in --encoding windows-1252.",
    );
  }
  const message = findMacroFieldError(intlGraphemes, field, text);
  if (message !== null) throw new SnippetError(message);
};

/**
 * Returns the expansion for a macro without `variables`, in which only the
 * first cursor mark has a meaning, or null if `parts` need the option.
 */
const formatPlainExpansion = (parts: TemplatePart[]): string | null => {
  let expansion = "";
  let stopIndex = -1;
  for (const part of parts) {
    if (part.type === "text") {
      expansion += part.text;
    } else if (part.type === "stop" && stopIndex < 0) {
      stopIndex = expansion.length;
      expansion += CURSOR_MARK;
    } else {
      return null;
    }
  }
  return expansion.indexOf(CURSOR_MARK) === stopIndex ? expansion : null;
};

const convertSnippet = (
  snippet: Snippet,
  trigger: string,
): { macro: ConvertedMacro; notes: string[] } => {
  if (trigger === "") throw new SnippetError("It has no trigger.");
  const builder = new ExpansionBuilder();
  snippet.buildExpansion(builder);
  const plainExpansion = snippet.variables
    ? null
    : formatPlainExpansion(builder.parts);
  const expansion = plainExpansion ?? formatTemplate(builder.parts);
  assertValidField("trigger", trigger);
  assertValidField("expansion", expansion);

  const macro: ConvertedMacro = { trigger, expansion };
  if (snippet.enabled === false) macro.enabled = false;
  if (snippet.immediate) macro.immediate = true;
  if (snippet.propagateCase) macro.propagateCase = true;
  if (plainExpansion === null) macro.variables = true;
  return { macro, notes: [...builder.notes] };
};

/** Throws a FileError if `text` cannot be read as a file of snippets. */
export const convertText = (text: string, format?: Format): Conversion => {
  const file = readSnippetFile(text, format);
  const macrosByTrigger = new Map<string, ConvertedMacro>();
  const skipped: string[] = [];
  const notes = [...file.notes];

  for (const snippet of file.snippets) {
    const { location, triggers } = snippet;
    for (const trigger of triggers.length > 0 ? triggers : [""]) {
      const label =
        trigger === "" ? location : `${quoteText(trigger)} (${location})`;
      try {
        if (macrosByTrigger.has(getTriggerKey(trigger))) {
          throw new SnippetError("An earlier entry has the same trigger.");
        }
        const result = convertSnippet(snippet, trigger);
        macrosByTrigger.set(getTriggerKey(trigger), result.macro);
        if (result.notes.length > 0)
          notes.push(`${label}: ${result.notes.join(" ")}`);
      } catch (error) {
        if (!(
          error instanceof SnippetError || error instanceof TemplateError
        )) {
          throw error;
        }
        skipped.push(`${label}: ${error.message}`);
      }
    }
  }

  const macros = [...macrosByTrigger.values()];
  if (macros.length > LIMITS.macroCount) {
    notes.push(
      `The app holds ${LIMITS.macroCount} macros. Its import lets you choose which.`,
    );
  }
  const summary = `Read as ${file.description}: ${formatCount(macros.length, "macro")} converted, ${skipped.length} skipped.`;
  return { macros, skipped, notes, summary };
};
