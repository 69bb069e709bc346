import {
  type Codecs,
  type Declaration,
  type Field,
  isRecursive,
  type Schema,
  type StructDeclaration,
  type UnionDeclaration,
  type Variant,
} from "../model";
import { indentLines } from "../text";
import type { FieldValue } from "../values";
import {
  escapeName,
  formatBlock,
  formatCall,
  formatCase,
  formatFile,
  formatMemberName,
  formatString,
  formatType,
  INDENT_WIDTH,
} from "./syntax";

const SCHEMA_KEY = `/// One key type for all codecs, so that the coders' generic code is instantiated once.
struct SchemaKey: CodingKey, ExpressibleByStringLiteral {
  let stringValue: String
  var intValue: Int? { nil }

  init(stringValue: String) { self.stringValue = stringValue }
  init(stringLiteral: String) { self.stringValue = stringLiteral }
  init?(intValue: Int) { nil }
}`;

const DECODING_CONTAINER =
  "let container = try decoder.container(keyedBy: SchemaKey.self)";
const ENCODING_CONTAINER =
  "var container = encoder.container(keyedBy: SchemaKey.self)";

/** Enums, arrays and dictionaries get their codecs from the standard library. */
type CodedDeclaration = StructDeclaration | UnionDeclaration;

const needsCodec = (item: Declaration): item is CodedDeclaration =>
  item.kind === "struct" || item.kind === "union";

const formatSwitchCase = (label: string, lines: string[]): string =>
  [`${label}:`, ...indentLines(lines, INDENT_WIDTH)].join("\n");

const formatFieldDecoding = ({
  name,
  type,
  isFlattened,
}: Field): FieldValue => {
  if (isFlattened) return [name, `try ${formatType(type)}(from: decoder)`];
  const call =
    type.kind === "nullable"
      ? `decodeIfPresent(${formatType(type.value)}.self`
      : `decode(${formatType(type)}.self`;
  return [name, `try container.${call}, forKey: ${formatString(name)})`];
};

const formatVariantDecoding = (variant: Variant): string => {
  const assignment = `self = .${formatMemberName(variant.name)}`;
  return variant.kind === "named"
    ? formatSwitchCase(`case ${variant.tags.map(formatString).join(", ")}`, [
        `${assignment}(try ${variant.name}(from: decoder))`,
      ])
    : formatSwitchCase(`case ${formatString(variant.name)}`, [
        formatCase(assignment, variant.fields.map(formatFieldDecoding)),
      ]);
};

const formatDecoderBody = (declaration: CodedDeclaration): string[] =>
  declaration.kind === "struct"
    ? [formatCall("self.init", declaration.fields.map(formatFieldDecoding))]
    : [
        'switch try container.decode(String.self, forKey: "type") {',
        ...declaration.variants.map(formatVariantDecoding),
        formatSwitchCase("case let tag", [
          formatCall("throw DecodingError.dataCorruptedError", [
            ["forKey", '"type"'],
            ["in", "container"],
            ["debugDescription", `"Unknown ${declaration.name} type \\(tag)"`],
          ]),
        ]),
        "}",
      ];

const formatDecoder = (
  schema: Schema,
  declaration: CodedDeclaration,
): string => {
  const isClass =
    declaration.kind === "struct" && isRecursive(schema, declaration);
  return formatBlock(`extension ${declaration.name}: Decodable`, [
    formatBlock(
      `${isClass ? "convenience " : ""}init(from decoder: any Decoder) throws`,
      [DECODING_CONTAINER, ...formatDecoderBody(declaration)],
    ),
  ]);
};

/** `prefix` precedes each field's name in the expression that reads it. */
const formatObjectEncoding = (
  tag: string | null,
  fields: Field[],
  prefix: string,
): string[] => [
  ENCODING_CONTAINER,
  ...(tag === null
    ? []
    : [`try container.encode(${formatString(tag)}, forKey: "type")`]),
  ...fields.map(({ name, isFlattened }) => {
    const value = prefix + escapeName(name);
    return isFlattened
      ? `try ${value}.encode(to: encoder)`
      : `try container.encode(${value}, forKey: ${formatString(name)})`;
  }),
];

const formatVariantEncoding = (variant: Variant): string => {
  const label = `case .${formatMemberName(variant.name)}`;
  if (variant.kind === "named") {
    return formatSwitchCase(`${label}(let value)`, [
      "try value.encode(to: encoder)",
    ]);
  }
  const bindings = variant.fields.map(({ name }) => `let ${escapeName(name)}`);
  return formatSwitchCase(
    bindings.length === 0 ? label : `${label}(${bindings.join(", ")})`,
    formatObjectEncoding(variant.name, variant.fields, ""),
  );
};

const formatEncoder = (declaration: CodedDeclaration): string =>
  formatBlock(`extension ${declaration.name}: Encodable`, [
    formatBlock(
      "func encode(to encoder: any Encoder) throws",
      declaration.kind === "struct"
        ? formatObjectEncoding(declaration.tag, declaration.fields, "self.")
        : [
            "switch self {",
            ...declaration.variants.map(formatVariantEncoding),
            "}",
          ],
    ),
  ]);

const formatDecoders = (
  schema: Schema,
  declarations: Declaration[],
): string[] =>
  declarations.filter(needsCodec).map((item) => formatDecoder(schema, item));

export const emitSwiftDecoders = (
  schema: Schema,
  declarations: Declaration[],
): string => formatFile([SCHEMA_KEY, ...formatDecoders(schema, declarations)]);

export const emitSwiftRunnerCodecs = (schema: Schema, codecs: Codecs): string =>
  formatFile([
    ...formatDecoders(schema, codecs.decoded),
    ...codecs.encoded.filter(needsCodec).map(formatEncoder),
  ]);
