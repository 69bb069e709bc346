import {
  type Field,
  getDeclaration,
  type Schema,
  SchemaError,
  type TypeReference,
} from "./model";

/** How one language writes the parts of a constant. Arguments are source text. */
export interface LiteralSyntax {
  nullLiteral: string;
  formatString(value: string): string;
  formatList(items: string[]): string;
  formatMap(entries: [key: string, value: string][]): string;
  formatEnum(typeName: string, value: string): string;
  formatStruct(typeName: string, fields: FieldValue[]): string;
  formatInlineVariant(
    typeName: string,
    tag: string,
    fields: FieldValue[],
  ): string;
  formatNamedVariant(
    typeName: string,
    memberName: string,
    value: string,
  ): string;
}

export type FieldValue = [name: string, value: string];

const MAX_INTEGER = 2 ** 31 - 1;

const formatNumber = (
  value: unknown,
  isInteger: boolean,
  path: string,
): string => {
  const text = String(value);
  const isValid = isInteger
    ? Number.isInteger(value) && Math.abs(Number(value)) <= MAX_INTEGER
    : Number.isFinite(value);
  if (!isValid) {
    const expected = isInteger ? "a 32-bit integer" : "a finite number";
    throw new SchemaError(`${path} is ${text}, which is not ${expected}.`);
  }
  return isInteger || /[.e]/.test(text) ? text : `${text}.0`;
};

/** Returns the source of `value`. `path` names the constant in an error. */
export const formatValue = (
  schema: Schema,
  syntax: LiteralSyntax,
  type: TypeReference,
  value: unknown,
  path: string,
): string => {
  const formatChild = (childType: TypeReference, child: unknown): string =>
    formatValue(schema, syntax, childType, child, path);
  const object = value as Record<string, unknown>;
  const formatFields = (fields: Field[]): FieldValue[] =>
    fields.map((field) => [
      field.name,
      formatChild(field.type, field.isFlattened ? object : object[field.name]),
    ]);

  const formatNamed = (name: string): string => {
    const declaration = getDeclaration(schema, name);
    switch (declaration.kind) {
      case "alias":
        return formatChild(declaration.type, value);
      case "enum":
        return syntax.formatEnum(name, String(value));
      case "struct":
        return syntax.formatStruct(name, formatFields(declaration.fields));
      case "union": {
        const tag = String(object.type);
        const [variant] = declaration.variants.filter((item) =>
          item.kind === "inline" ? item.name === tag : item.tags.includes(tag),
        );
        return variant.kind === "inline"
          ? syntax.formatInlineVariant(name, tag, formatFields(variant.fields))
          : syntax.formatNamedVariant(
              name,
              variant.name,
              formatNamed(variant.name),
            );
      }
    }
  };

  switch (type.kind) {
    case "boolean":
      return String(value);
    case "integer":
    case "number":
      return formatNumber(value, type.kind === "integer", path);
    case "string":
      return syntax.formatString(String(value));
    case "nullable":
      return value === null
        ? syntax.nullLiteral
        : formatChild(type.value, value);
    case "list":
      return syntax.formatList(
        Object.values(object).map((item) => formatChild(type.value, item)),
      );
    case "map":
      return syntax.formatMap(
        Object.entries(object).map(([key, item]) => [
          formatChild(type.key, key),
          formatChild(type.value, item),
        ]),
      );
    case "named":
      return formatNamed(type.name);
  }
};
