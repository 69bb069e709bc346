import type { Constant, Schema } from "../model";
import { toConstantCase, toPascalCase } from "../text";
import { formatValue, type LiteralSyntax } from "../values";
import {
  addComment,
  formatBlock,
  formatCall,
  formatFile,
  formatInstance,
  formatString,
  formatType,
} from "./syntax";

const LITERAL_SYNTAX: LiteralSyntax = {
  nullLiteral: "null",
  formatString,
  formatList: (items) => formatCall("listOf", items),
  formatMap: (entries) =>
    formatCall(
      "mapOf",
      entries.map(([key, value]) => `${key} to ${value}`),
    ),
  formatEnum: (typeName, value) => `${typeName}.${toConstantCase(value)}`,
  formatStruct: formatInstance,
  formatInlineVariant: (typeName, tag, fields) =>
    formatInstance(`${typeName}.${toPascalCase(tag)}`, fields),
  formatNamedVariant: (_typeName, _memberName, value) => value,
};

const PRIMITIVE_KINDS = ["boolean", "integer", "number", "string"];

export const emitKotlinConstants = (schema: Schema): string => {
  const formatConstant = ({ name, comment, type, value }: Constant): string => {
    const keyword = PRIMITIVE_KINDS.includes(type.kind) ? "const val" : "val";
    const source = formatValue(schema, LITERAL_SYNTAX, type, value, name);
    return addComment(
      comment,
      `${keyword} ${toConstantCase(name)}: ${formatType(type)} = ${source}`,
    );
  };
  return formatFile([
    ...schema.constantGroups.map(({ name, comment, members }) =>
      addComment(
        comment,
        formatBlock(`object ${name}`, members.map(formatConstant)),
      ),
    ),
    ...schema.constants.map(formatConstant),
  ]);
};
