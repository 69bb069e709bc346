import { parseDateOffset } from "@/records/dateOffset";
import { type JsonObject, toJsonObject, toText } from "@/records/json";
import type { DateOffset } from "@/schema/template";

import { SnippetError } from "../errors";
import type { ExpansionBuilder } from "../expansionBuilder";
import { quoteText } from "../quoteText";
import { type SnippetFile, toArray } from "../snippetFile";
import { STRFTIME_PATTERNS } from "../strftime";
import { parseEspansoYaml } from "./espansoYaml";

const SECONDS_PER_DAY = 86_400;
/** RFC 2822, which espanso uses for a date with no format. */
const DEFAULT_DATE_FORMAT = "%a, %-d %b %Y %T %z";

const LITERAL_CODES: Record<string, string | undefined> = {
  "%": "%",
  n: "\n",
  t: "\t",
};

/** The fields that make a match more than text. */
const UNSUPPORTED_FIELDS = {
  regex: "Its trigger is a regular expression.",
  form: "It opens a form.",
  image_path: "It inserts an image.",
  html: "It inserts formatted text.",
};

interface MatchFile {
  matchesByTrigger: Map<string, JsonObject>;
  globalVariables: JsonObject[];
}

interface Scope {
  builder: ExpansionBuilder;
  file: MatchFile;
  match: JsonObject;
}

/** The text must be a YAML mapping from its first line on. */
export const isEspanso = (text: string): boolean =>
  /^ *["']?(?:matches|global_vars)["']? *:/m.test(text) &&
  /^(?:---|%YAML|["']?[\w.-]+["']? *:(?:\s|$))/.test(
    text.replace(/^[ \t]*#.*/gm, "").trimStart(),
  );

const isTrue = (value: unknown): boolean =>
  /^(?:true|yes|on)$/i.test(toText(value));

const listTriggers = (match: JsonObject): string[] =>
  toArray(match.trigger ?? match.triggers ?? match.regex).map(toText);

const parseOffset = (source: string): DateOffset => {
  const seconds = Number(source);
  if (!Number.isSafeInteger(seconds)) {
    throw new SnippetError("Its date offset isn't a whole number of seconds.");
  }
  const sign = seconds < 0 ? "-" : "+";
  return parseDateOffset(
    seconds % SECONDS_PER_DAY === 0
      ? `${sign}${Math.abs(seconds) / SECONDS_PER_DAY}d`
      : `${sign}${Math.abs(seconds)}s`,
  );
};

const addDate = (builder: ExpansionBuilder, params: JsonObject): void => {
  const format = toText(params.format) || DEFAULT_DATE_FORMAT;
  if (params.tz !== undefined) {
    throw new SnippetError("Its date is in a fixed time zone.");
  }
  if (format.includes("{{")) {
    throw new SnippetError("Its date format depends on another variable.");
  }
  if (params.locale !== undefined) {
    builder.notes.add(
      "Its date follows the keyboard's language, not its locale.",
    );
  }
  const offset = parseOffset(toText(params.offset));
  for (const [lexeme, code] of format.matchAll(/%([-_:.\d]*[^])|[^%]+|%/g)) {
    const pattern = STRFTIME_PATTERNS[code];
    const text = code === undefined ? lexeme : LITERAL_CODES[code];
    if (pattern !== undefined) builder.addDate(pattern, offset);
    else if (text !== undefined) builder.addText(text);
    else {
      throw new SnippetError(
        `Its date code ${quoteText(lexeme)} has no equivalent.`,
      );
    }
  }
};

const addVariable = (scope: Scope, name: string): void => {
  const { builder, file, match } = scope;
  const variable = [
    ...toArray(match.vars).map(toJsonObject),
    ...file.globalVariables,
  ].find((candidate) => candidate.name === name && candidate.type !== "global");
  if (variable === undefined) {
    throw new SnippetError(
      `Its variable ${quoteText(name)} isn't defined in this file.`,
    );
  }
  const params = toJsonObject(variable.params);
  switch (variable.type) {
    case "date":
      return addDate(builder, params);
    case "clipboard":
      return builder.addPart({ type: "clipboard" });
    case "echo":
    case "dummy":
      return variable.inject_vars === "false"
        ? builder.addText(toText(params.echo))
        : builder.include(`{{${name}}}`, () =>
            addContent(scope, toText(params.echo)),
          );
    case "match":
      return addNestedMatch(scope, toText(params.trigger));
    default:
      throw new SnippetError(
        `It needs a ${quoteText(toText(variable.type))} variable.`,
      );
  }
};

const addContent = (scope: Scope, content: string): void => {
  // Splitting on a pattern with one group alternates text and variable names.
  const segments = content.split(/\{\{\s*([\p{L}\p{N}_]+)(?:\.\w+)?\s*\}\}/u);
  for (const [index, segment] of segments.entries()) {
    if (index % 2 === 1) {
      addVariable(scope, segment);
    } else {
      scope.builder.addTextWithStops(
        segment.replaceAll("\\{\\{", "{{").replaceAll("\\}\\}", "}}"),
      );
    }
  }
};

const addMatch = (scope: Scope): void => {
  const { builder, match } = scope;
  for (const [field, reason] of Object.entries(UNSUPPORTED_FIELDS)) {
    if (match[field] !== undefined) throw new SnippetError(reason);
  }
  const content = match.replace ?? match.markdown;
  if (typeof content !== "string") {
    throw new SnippetError('It has no "replace" text.');
  }
  if (match.replace === undefined) {
    builder.notes.add("Its Markdown is typed as plain text.");
  }
  addContent(scope, content);
};

const addNestedMatch = (scope: Scope, trigger: string): void => {
  const match = scope.file.matchesByTrigger.get(trigger);
  if (match === undefined) {
    throw new SnippetError(
      `It includes ${quoteText(trigger)}, which isn't in this file.`,
    );
  }
  scope.builder.include(trigger, () => addMatch({ ...scope, match }));
};

export const readEspanso = (text: string): SnippetFile => {
  const { fields, getLocation } = parseEspansoYaml(text);
  const matches = toArray(fields.matches || []).map(toJsonObject);
  const file: MatchFile = {
    matchesByTrigger: new Map(
      matches.flatMap((match) =>
        listTriggers(match).map((trigger) => [trigger, match] as const),
      ),
    ),
    globalVariables: toArray(fields.global_vars).map(toJsonObject),
  };
  return {
    description: "an espanso match file",
    snippets: matches.map((match, index) => ({
      location: getLocation(index),
      triggers: listTriggers(match),
      buildExpansion: (builder) => addMatch({ builder, file, match }),
      immediate: !isTrue(match.right_word ?? match.word),
      propagateCase: isTrue(match.propagate_case),
    })),
    notes:
      fields.imports === undefined
        ? []
        : ['The files under "imports" were not read. Convert each on its own.'],
  };
};
