import { LIMITS } from "@/schema/limits";
import type { Macro } from "@/schema/records";
import type {
  DateOffset,
  DateToken,
  StoredTemplate,
  TemplateMarkup,
  TemplatePart,
} from "@/schema/template";

import { formatDateOffset, parseDateOffset } from "./dateOffset";
import { formatDatePattern, parseDatePattern } from "./datePattern";
import { applyMarkup, computeChecksum, CURSOR_MARK } from "./macros";
import { TemplateError } from "./templateError";

// The syntax of an expansion whose macro has `variables` set. docs/macros.md
// describes it. A backslash has no meaning, so paths and code need no escaping.

const DEFAULT_PATTERNS = { date: "yyyy-MM-dd", time: "HH:mm" };

/**
 * A stop, a variable with its content, or an unclosed variable. In a run of
 * opening braces, the last two open the variable.
 */
const MARKUP_PATTERN = /\$\|\$|\{\{((?:'[^']*'|[^'{}])*)\}\}|\{\{(?!\{)/g;
const QUOTED_TEXT_PATTERN = /^'((?:[^']|'')*)'$/;
const LITERAL_BRACES_HINT = "To type the braces themselves, write {{'{{'}}.";

const showsTimeOfDay = (tokens: DateToken[]): boolean =>
  tokens.some(
    (token) =>
      token.type === "number" &&
      ["hour24", "hour12", "minute", "second"].includes(token.field),
  );

/** `source` is what follows the name: an offset, then a colon and a pattern. */
const parseDate = (name: "date" | "time", source: string): TemplatePart => {
  const [offsetSource] = source.split(":", 1);
  const pattern = source.includes(":")
    ? source.slice(offsetSource.length + 1)
    : DEFAULT_PATTERNS[name];
  if (pattern.trim() === "") {
    throw new TemplateError(
      `Add a pattern after the colon, as in {{${name}:${DEFAULT_PATTERNS[name]}}}.`,
    );
  }
  const offset = parseDateOffset(offsetSource);
  const tokens = parseDatePattern(pattern);
  if (
    name === "date" &&
    offsetSource.includes("m") &&
    !showsTimeOfDay(tokens)
  ) {
    throw new TemplateError("In an offset, m means minutes. Use M for months.");
  }
  return { type: "date", offset, tokens };
};

/** `content` is the text between the braces. */
const parseVariable = (content: string): TemplatePart => {
  const quotedText = QUOTED_TEXT_PATTERN.exec(content.trim())?.[1];
  if (quotedText !== undefined) {
    return { type: "text", text: quotedText.replaceAll("''", "'") };
  }
  const source = content.trimStart();
  const [name] = source.split(/\W/, 1);
  const options = source.slice(name.length);
  if (name === "date" || name === "time") return parseDate(name, options);
  if (name !== "clipboard") {
    throw new TemplateError(
      `{{${content}}} isn't a variable. Use {{date}}, {{time}} or {{clipboard}}. ${LITERAL_BRACES_HINT}`,
    );
  }
  if (options.trim() !== "") {
    throw new TemplateError("{{clipboard}} takes no offset or pattern.");
  }
  return { type: "clipboard" };
};

const parseMarkup = (match: RegExpExecArray): TemplatePart => {
  const [markup, content] = match;
  if (markup === CURSOR_MARK) return { type: "stop" };
  if (content !== undefined) return parseVariable(content);
  throw new TemplateError(
    /^\{\{[^{}]*\}\}/.test(match.input.slice(match.index))
      ? "A quote between {{ and }} isn't closed. Write an apostrophe as ''."
      : `A {{ has no closing }}. ${LITERAL_BRACES_HINT}`,
  );
};

/** Drops empty text parts and joins adjacent ones. */
const mergeTextParts = (parts: TemplatePart[]): TemplatePart[] => {
  const merged: TemplatePart[] = [];
  for (const part of parts) {
    const previous = merged[merged.length - 1];
    if (part.type !== "text") merged.push(part);
    else if (previous?.type === "text") previous.text += part.text;
    else if (part.text !== "") merged.push({ ...part });
  }
  return merged;
};

const findMarkup = (expansion: string): TemplateMarkup[] =>
  [...expansion.matchAll(MARKUP_PATTERN)].map((match) => ({
    start: match.index,
    end: match.index + match[0].length,
    part: parseMarkup(match),
  }));

/** Throws a TemplateError that names the first mistake in `expansion`. */
export const parseTemplate = (expansion: string): TemplatePart[] =>
  mergeTextParts(applyMarkup(expansion, findMarkup(expansion)));

/** Returns the value for `Macro.template`, or the first mistake in `expansion`. */
const compileTemplate = (expansion: string): string | TemplateError => {
  try {
    const template: StoredTemplate = { markup: findMarkup(expansion) };
    const json = JSON.stringify(template);
    return json.length > LIMITS.templateUnits
      ? new TemplateError(
          "That's too many variables for one macro. Remove some.",
        )
      : json;
  } catch (error) {
    if (error instanceof TemplateError) return error;
    throw error;
  }
};

/** Returns the message for the user, or null if there is no mistake. */
export const findTemplateError = ({
  expansion,
  variables,
}: Pick<Macro, "expansion" | "variables">): string | null => {
  const result = variables ? compileTemplate(expansion) : null;
  return result instanceof TemplateError ? result.message : null;
};

/** Derives `template` and `checksum`. An expansion with a mistake gets none. */
export const compileMacro = <
  Source extends Pick<Macro, "expansion" | "variables">,
>(
  source: Source,
): Source & Pick<Macro, "template" | "checksum"> => {
  const { expansion, variables } = source;
  const template = variables ? compileTemplate(expansion) : null;
  return typeof template === "string"
    ? { ...source, template, checksum: computeChecksum(expansion + template) }
    : { ...source, template: "", checksum: 0 };
};

/**
 * Returns a template that types `text` as it is. A final "$|" is quoted too,
 * because it would form a stop with a "$" after it.
 */
export const escapeTemplateText = (text: string): string =>
  text.replace(/\{{2,}|\$\|(?:\$|$)/g, "{{'$&'}}");

const formatDate = (offset: DateOffset, tokens: DateToken[]): string => {
  const offsetSource = formatDateOffset(offset);
  const pattern = formatDatePattern(tokens);
  const isTime =
    pattern === DEFAULT_PATTERNS.time || offsetSource.includes("m");
  const name = isTime ? "time" : "date";
  return pattern === DEFAULT_PATTERNS[name]
    ? `{{${name}${offsetSource}}}`
    : `{{${name}${offsetSource}:${pattern}}}`;
};

const formatPart = (part: TemplatePart): string => {
  switch (part.type) {
    case "text":
      return escapeTemplateText(part.text);
    case "stop":
      return CURSOR_MARK;
    case "clipboard":
      return "{{clipboard}}";
    case "date":
      return formatDate(part.offset, part.tokens);
  }
};

/** The inverse of `parseTemplate`. */
export const formatTemplate = (parts: TemplatePart[]): string =>
  mergeTextParts(parts).map(formatPart).join("");
