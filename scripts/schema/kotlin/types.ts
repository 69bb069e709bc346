import {
  type Declaration,
  type EnumDeclaration,
  type Field,
  isRecursive,
  type Schema,
  type UnionDeclaration,
} from "../model";
import { toConstantCase, toPascalCase } from "../text";
import {
  addComment,
  escapeName,
  formatBlock,
  formatCall,
  formatFile,
  formatString,
  formatType,
} from "./syntax";

const formatClass = (
  header: string,
  fields: Field[],
  hiddenNames: string[] = [],
): string =>
  formatCall(
    header,
    fields.map(({ name, comment, type }) =>
      addComment(
        comment,
        `val ${escapeName(name)}: ${formatType(type, hiddenNames)}`,
      ),
    ),
  );

/** A type extends each union that has it as a named member. */
const formatSupertypes = (schema: Schema, name: string): string => {
  const unionNames = schema.declarations
    .filter((declaration) => declaration.kind === "union")
    .filter(({ variants }) =>
      variants.some((item) => item.kind === "named" && item.name === name),
    )
    .map((union) => union.name);
  return unionNames.length === 0 ? "" : ` : ${unionNames.join(", ")}`;
};

/** `jsonName` is stored, because R8 may rename an enum's entries. */
const formatEnum = ({ name, values }: EnumDeclaration): string =>
  formatBlock(`enum class ${name}(val jsonName: String)`, [
    ...values.map(
      (value) => `${toConstantCase(value)}(${formatString(value)}),`,
    ),
    ";",
    "",
    formatBlock("companion object", [
      `fun fromJsonName(value: Any?): ${name}? = entries.find { it.jsonName == value }`,
    ]),
  ]);

const formatVariants = ({ name, variants }: UnionDeclaration): string[] => {
  const inlineVariants = variants.filter((item) => item.kind === "inline");
  const classNames = inlineVariants.map((item) => toPascalCase(item.name));
  return inlineVariants.map(({ comment, fields }, index) => {
    const source =
      fields.length === 0
        ? `data object ${classNames[index]}`
        : formatClass(`data class ${classNames[index]}`, fields, classNames);
    return addComment(comment, `${source} : ${name}`);
  });
};

const formatDeclaration = (
  schema: Schema,
  declaration: Declaration,
): string => {
  const { name } = declaration;
  const supertypes = formatSupertypes(schema, name);
  switch (declaration.kind) {
    case "alias":
      return `typealias ${name} = ${formatType(declaration.type)}`;
    case "enum":
      return formatEnum(declaration);
    case "struct": {
      // A recursive type is compared by identity, as it is in Swift.
      const keyword = isRecursive(schema, declaration) ? "class" : "data class";
      return formatClass(`${keyword} ${name}`, declaration.fields) + supertypes;
    }
    case "union":
      return formatBlock(
        `sealed interface ${name}${supertypes}`,
        formatVariants(declaration),
      );
  }
};

export const emitKotlinTypes = (schema: Schema): string =>
  formatFile(
    schema.declarations.map((declaration) =>
      addComment(declaration.comment, formatDeclaration(schema, declaration)),
    ),
  );
