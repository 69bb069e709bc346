import type { Constant, Schema } from "../model";
import { formatItems } from "../text";
import { formatValue, type LiteralSyntax } from "../values";
import {
  addComment,
  formatBlock,
  formatCall,
  formatCase,
  formatFile,
  formatMemberName,
  formatString,
  formatType,
  INDENT_WIDTH,
} from "./syntax";

const LITERAL_SYNTAX: LiteralSyntax = {
  nullLiteral: "nil",
  formatString,
  formatList: (items) => formatItems("[", items, "]", INDENT_WIDTH),
  formatMap: (entries) => {
    const items = entries.map(([key, value]) => `${key}: ${value}`);
    return items.length === 0
      ? "[:]"
      : formatItems("[", items, "]", INDENT_WIDTH);
  },
  formatEnum: (typeName, value) => `${typeName}.${formatMemberName(value)}`,
  formatStruct: formatCall,
  formatInlineVariant: (typeName, tag, fields) =>
    formatCase(`${typeName}.${formatMemberName(tag)}`, fields),
  formatNamedVariant: (typeName, memberName, value) =>
    `${typeName}.${formatMemberName(memberName)}(${value})`,
};

export const emitSwiftConstants = (schema: Schema): string => {
  const formatConstant = (keyword: string, constant: Constant): string => {
    const { name, comment, type, value } = constant;
    const source = formatValue(schema, LITERAL_SYNTAX, type, value, name);
    return addComment(
      comment,
      `${keyword} ${formatMemberName(name)}: ${formatType(type)} = ${source}`,
    );
  };
  return formatFile([
    ...schema.constantGroups.map(({ name, comment, members }) =>
      addComment(
        comment,
        formatBlock(
          `enum ${name}`,
          members.map((member) => formatConstant("static let", member)),
        ),
      ),
    ),
    ...schema.constants.map((constant) => formatConstant("let", constant)),
  ]);
};
