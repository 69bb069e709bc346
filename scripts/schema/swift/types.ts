import {
  type Declaration,
  type EnumDeclaration,
  type Field,
  isRecursive,
  type Schema,
  type StructDeclaration,
  type Variant,
} from "../model";
import { toCamelCase } from "../text";
import type { FieldValue } from "../values";
import {
  addComment,
  escapeName,
  formatBlock,
  formatCall,
  formatCase,
  formatFile,
  formatMemberName,
  formatString,
  formatType,
} from "./syntax";

const listParameters = (fields: Field[]): FieldValue[] =>
  fields.map(({ name, type }) => [name, formatType(type)]);

const formatProperties = (keyword: string, fields: Field[]): string[] =>
  fields.map(({ name, comment, type }) =>
    addComment(comment, `${keyword} ${escapeName(name)}: ${formatType(type)}`),
  );

const formatEnum = ({ name, values }: EnumDeclaration): string =>
  formatBlock(
    `enum ${name}: String, CaseIterable, Codable, CodingKeyRepresentable`,
    values.map((value) => {
      const rawValue =
        toCamelCase(value) === value ? "" : ` = ${formatString(value)}`;
      return `case ${formatMemberName(value)}${rawValue}`;
    }),
  );

/** A struct cannot contain itself. The class is compared by identity. */
const formatClass = ({ name, fields }: StructDeclaration): string =>
  formatBlock(`final class ${name}: Hashable`, [
    ...formatProperties("let", fields),
    "",
    formatBlock(
      formatCall("init", listParameters(fields)),
      fields.map((field) => `self.${field.name} = ${escapeName(field.name)}`),
    ),
    "",
    `static func == (first: ${name}, second: ${name}) -> Bool { first === second }`,
    "",
    "func hash(into hasher: inout Hasher) { hasher.combine(ObjectIdentifier(self)) }",
  ]);

const formatVariant = (variant: Variant): string => {
  const header = `case ${formatMemberName(variant.name)}`;
  return addComment(
    variant.comment,
    variant.kind === "named"
      ? `${header}(${variant.name})`
      : formatCase(header, listParameters(variant.fields)),
  );
};

const formatDeclaration = (
  schema: Schema,
  declaration: Declaration,
): string => {
  const { name } = declaration;
  switch (declaration.kind) {
    case "alias":
      return `typealias ${name} = ${formatType(declaration.type)}`;
    case "enum":
      return formatEnum(declaration);
    case "struct":
      if (isRecursive(schema, declaration)) return formatClass(declaration);
      return formatBlock(
        `struct ${name}: Hashable`,
        formatProperties("var", declaration.fields),
      );
    case "union": {
      const keyword = isRecursive(schema, declaration)
        ? "indirect enum"
        : "enum";
      return formatBlock(
        `${keyword} ${name}: Hashable`,
        declaration.variants.map(formatVariant),
      );
    }
  }
};

export const emitSwiftTypes = (schema: Schema): string =>
  formatFile(
    schema.declarations.map((declaration) =>
      addComment(declaration.comment, formatDeclaration(schema, declaration)),
    ),
  );
