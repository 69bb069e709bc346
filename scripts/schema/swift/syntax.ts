import type { TypeReference } from "../model";
import {
  formatItems,
  GENERATED_NOTICE,
  indentLines,
  joinSections,
  toCamelCase,
  UNPRINTABLE_PATTERN,
} from "../text";
import type { FieldValue } from "../values";

export const INDENT_WIDTH = 2;

const KEYWORDS = (
  "as break case catch class continue default defer do else enum extension " +
  "fallthrough false for func guard if import in init inout internal is let " +
  "nil operator private protocol public repeat rethrows return self static " +
  "struct subscript super switch throw throws true try typealias var where while"
).split(" ");

export const escapeName = (name: string): string =>
  KEYWORDS.includes(name) ? `\`${name}\`` : name;

/** The name of an enum case or a constant. */
export const formatMemberName = (name: string): string =>
  escapeName(toCamelCase(name));

export const formatType = (type: TypeReference): string => {
  switch (type.kind) {
    case "boolean":
      return "Bool";
    case "integer":
      return "Int";
    case "number":
      return "Double";
    // `String` would equate composed and decomposed characters.
    case "string":
      return "UTF16Text";
    case "nullable":
      return `${formatType(type.value)}?`;
    case "list":
      return `[${formatType(type.value)}]`;
    case "map": {
      const [key, value] = [type.key, type.value].map(formatType);
      // The subscript of the engine's `EnumMap` is not optional.
      return type.isTotal ? `EnumMap<${key}, ${value}>` : `[${key}: ${value}]`;
    }
    case "named":
      return type.name;
  }
};

export const formatString = (value: string): string => {
  const escaped = value
    .replace(/["\\]/g, "\\$&")
    .replaceAll("\n", "\\n")
    .replace(
      UNPRINTABLE_PATTERN,
      (character) => `\\u{${character.codePointAt(0)?.toString(16)}}`,
    );
  return `"${escaped}"`;
};

export const formatCall = (callee: string, fields: FieldValue[]): string =>
  formatItems(
    `${callee}(`,
    fields.map(([name, value]) => `${name}: ${value}`),
    ")",
    INDENT_WIDTH,
  );

/** An enum case has no parentheses unless it has associated values. */
export const formatCase = (name: string, fields: FieldValue[]): string =>
  fields.length === 0 ? name : formatCall(name, fields);

export const formatBlock = (header: string, lines: string[]): string =>
  [`${header} {`, ...indentLines(lines, INDENT_WIDTH), "}"].join("\n");

export const addComment = (comment: string, source: string): string =>
  comment === ""
    ? source
    : [...comment.split("\n").map((line) => `/// ${line}`.trim()), source].join(
        "\n",
      );

export const formatFile = (sections: string[]): string =>
  joinSections([
    `// swift-format-ignore-file\n${GENERATED_NOTICE}`,
    ...sections,
  ]);
