import type {
  Codecs,
  Declaration,
  Field,
  TypeReference,
  Variant,
} from "../model";
import { toPascalCase } from "../text";
import type { FieldValue } from "../values";
import {
  ENGINE_PACKAGE,
  escapeName,
  formatBlock,
  formatCall,
  formatFile,
  formatInstance,
  formatString,
} from "./syntax";

// The codecs convert to and from the maps and lists of the engine's JsonCodec.

const RUNNER_PACKAGE = "app.precisionkeyboard.runner.schema";

/** Returns an expression that converts the JSON value `json` to `type`. */
const formatDecoding = (type: TypeReference, json: string): string => {
  switch (type.kind) {
    case "boolean":
      return `${json} as Boolean`;
    case "integer":
      return `(${json} as Number).toInt()`;
    case "number":
      return `(${json} as Number).toDouble()`;
    case "string":
      return `${json} as String`;
    case "nullable":
      return `${json}?.let { ${formatDecoding(type.value, "it")} }`;
    case "list":
      return `(${json} as List<*>).map { ${formatDecoding(type.value, "it")} }`;
    case "map": {
      const key = formatDecoding(type.key, "it.key");
      const value = formatDecoding(type.value, "it.value");
      return `(${json} as Map<*, *>).entries.associate { Pair(${key}, ${value}) }`;
    }
    case "named":
      return `decode${type.name}(${json})`;
  }
};

const formatFieldDecoding = ({
  name,
  type,
  isFlattened,
}: Field): FieldValue => [
  name,
  formatDecoding(
    type,
    isFlattened ? "fields" : `fields[${formatString(name)}]`,
  ),
];

const formatVariantDecoding = (unionName: string, variant: Variant): string => {
  if (variant.kind === "named") {
    const tags = variant.tags.map(formatString).join(", ");
    return `${tags} -> decode${variant.name}(fields)`;
  }
  const instance = formatInstance(
    `${unionName}.${toPascalCase(variant.name)}`,
    variant.fields.map(formatFieldDecoding),
  );
  return `${formatString(variant.name)} -> ${instance}`;
};

const formatDecoder = (declaration: Declaration): string => {
  const { name } = declaration;
  const header = `fun decode${name}(json: Any?): ${name}`;
  const formatObjectDecoder = (result: string): string =>
    formatBlock(header, ["val fields = json as Map<*, *>", `return ${result}`]);
  switch (declaration.kind) {
    case "alias":
      return `${header} = ${formatDecoding(declaration.type, "json")}`;
    case "enum":
      return `${header} = requireNotNull(${name}.fromJsonName(json)) { "Unknown ${name} $json" }`;
    case "struct":
      return formatObjectDecoder(
        formatInstance(name, declaration.fields.map(formatFieldDecoding)),
      );
    case "union":
      return formatObjectDecoder(
        formatBlock('when (val tag = fields["type"])', [
          ...declaration.variants.map((item) =>
            formatVariantDecoding(name, item),
          ),
          `else -> throw IllegalArgumentException("Unknown ${name} type $tag")`,
        ]),
      );
  }
};

/** Returns an expression that converts `value` of `type` to a JSON value. */
const formatEncoding = (type: TypeReference, value: string): string => {
  const mapValues = (
    receiver: string,
    call: string,
    item: TypeReference,
    parameter: string,
  ): string => {
    const encoded = formatEncoding(item, parameter);
    return encoded === parameter
      ? receiver
      : `${receiver}${call} { ${encoded} }`;
  };
  switch (type.kind) {
    case "nullable":
      return mapValues(value, "?.let", type.value, "it");
    case "list":
      return mapValues(value, ".map", type.value, "it");
    case "map": {
      const withKeys = mapValues(value, ".mapKeys", type.key, "it.key");
      return mapValues(withKeys, ".mapValues", type.value, "it.value");
    }
    case "named":
      return `encode${type.name}(${value})`;
    default:
      return value;
  }
};

const formatObjectEncoding = (tag: string | null, fields: Field[]): string => {
  const formatField = ({ name, type }: Field): string =>
    formatEncoding(type, `value.${escapeName(name)}`);
  const entries = fields
    .filter((field) => !field.isFlattened)
    .map((field) => `${formatString(field.name)} to ${formatField(field)}`);
  if (tag !== null) entries.unshift(`"type" to ${formatString(tag)}`);
  return [
    ...fields.filter((field) => field.isFlattened).map(formatField),
    formatCall("mapOf", entries),
  ].join(" + ");
};

const formatVariantEncoding = (unionName: string, variant: Variant): string =>
  variant.kind === "named"
    ? `is ${variant.name} -> encode${variant.name}(value)`
    : `is ${unionName}.${toPascalCase(variant.name)} -> ${formatObjectEncoding(variant.name, variant.fields)}`;

const formatEncoder = (declaration: Declaration): string => {
  const { name } = declaration;
  const header = `fun encode${name}(value: ${name})`;
  switch (declaration.kind) {
    case "alias":
      return `${header}: Any? = ${formatEncoding(declaration.type, "value")}`;
    case "enum":
      return `${header}: String = value.jsonName`;
    case "struct":
      return `${header}: Map<String, Any?> = ${formatObjectEncoding(declaration.tag, declaration.fields)}`;
    case "union":
      return formatBlock(
        `${header}: Map<String, Any?> = when (value)`,
        declaration.variants.map((item) => formatVariantEncoding(name, item)),
      );
  }
};

export const emitKotlinDecoders = (declarations: Declaration[]): string =>
  formatFile(declarations.map(formatDecoder));

export const emitKotlinRunnerCodecs = ({ decoded, encoded }: Codecs): string =>
  formatFile(
    [
      `import ${ENGINE_PACKAGE}.*`,
      ...decoded.map(formatDecoder),
      ...encoded.map(formatEncoder),
    ],
    RUNNER_PACKAGE,
  );
