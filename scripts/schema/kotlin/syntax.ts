import type { TypeReference } from "../model";
import {
  formatItems,
  GENERATED_NOTICE,
  indentLines,
  joinSections,
  UNPRINTABLE_PATTERN,
} from "../text";
import type { FieldValue } from "../values";

export const ENGINE_PACKAGE = "app.precisionkeyboard.engine.schema";

const INDENT_WIDTH = 4;

const KEYWORDS = (
  "as break class continue do else false for fun if in interface is null " +
  "object package return super this throw true try typealias typeof val var " +
  "when while"
).split(" ");

export const escapeName = (name: string): string =>
  KEYWORDS.includes(name) ? `\`${name}\`` : name;

/** Qualifies the names in `hiddenNames`, which nested classes shadow. */
export const formatType = (
  type: TypeReference,
  hiddenNames: string[] = [],
): string => {
  const qualifyName = (packageName: string, name: string): string =>
    hiddenNames.includes(name) ? `${packageName}.${name}` : name;
  const formatCollection = (name: string, types: TypeReference[]): string => {
    const typeArguments = types.map((item) => formatType(item, hiddenNames));
    return `${qualifyName("kotlin.collections", name)}<${typeArguments.join(", ")}>`;
  };
  switch (type.kind) {
    case "boolean":
      return qualifyName("kotlin", "Boolean");
    case "integer":
      return qualifyName("kotlin", "Int");
    case "number":
      return qualifyName("kotlin", "Double");
    case "string":
      return qualifyName("kotlin", "String");
    case "nullable":
      return `${formatType(type.value, hiddenNames)}?`;
    case "list":
      return formatCollection("List", [type.value]);
    case "map":
      return formatCollection("Map", [type.key, type.value]);
    case "named":
      return qualifyName(ENGINE_PACKAGE, type.name);
  }
};

const escapeUnits = (character: string): string =>
  character
    .split("")
    .map((unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, "0")}`)
    .join("");

export const formatString = (value: string): string => {
  const escaped = value
    .replace(/["\\$]/g, "\\$&")
    .replaceAll("\n", "\\n")
    .replace(UNPRINTABLE_PATTERN, escapeUnits);
  return `"${escaped}"`;
};

export const formatCall = (callee: string, items: string[]): string =>
  formatItems(`${callee}(`, items, ")", INDENT_WIDTH);

/** A variant without fields is an object, which has no constructor. */
export const formatInstance = (name: string, fields: FieldValue[]): string =>
  fields.length === 0
    ? name
    : formatCall(
        name,
        fields.map(([field, value]) => `${escapeName(field)} = ${value}`),
      );

export const formatBlock = (header: string, lines: string[]): string =>
  [`${header} {`, ...indentLines(lines, INDENT_WIDTH), "}"].join("\n");

export const addComment = (comment: string, source: string): string => {
  if (comment === "") return source;
  // Kotlin's block comments nest.
  const lines = comment.replaceAll("/*", "/ *").split("\n");
  if (lines.length === 1) return `/** ${lines[0]} */\n${source}`;
  const body = lines.map((line) => ` * ${line}`.trimEnd());
  return ["/**", ...body, " */", source].join("\n");
};

export const formatFile = (
  sections: string[],
  packageName = ENGINE_PACKAGE,
): string =>
  joinSections([
    `${GENERATED_NOTICE}\n@file:Suppress("ktlint")`,
    `package ${packageName}`,
    ...sections,
  ]);
