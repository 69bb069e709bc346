import ts from "typescript";

import {
  type Constant,
  type Schema,
  SchemaError,
  type TypeReference,
} from "./model";
import { createProgram } from "./program";
import { toPascalCase } from "./text";
import { readComment, TypeReader } from "./typeReader";

/** Returns the exports of the TypeScript file at `path`. */
export type ModuleLoader = (path: string) => Record<string, unknown>;

const SETTINGS_CONSTANT = "SETTING_DEFINITIONS";

/** Names that would hide a type of Swift's or Kotlin's standard library. */
const RESERVED_NAMES = (
  "Any Array Calendar Character Data Date Error List Locale Map Pair Range " +
  "Result Set String Type Unit"
).split(" ");

const isExported = (node: ts.Statement): boolean =>
  ts.canHaveModifiers(node) &&
  (ts.getModifiers(node) ?? []).some(
    ({ kind }) => kind === ts.SyntaxKind.ExportKeyword,
  );

/** `satisfies Record<string, Integer>` marks all numbers of an object. */
const satisfiesIntegers = ({ initializer }: ts.VariableDeclaration): boolean =>
  initializer !== undefined &&
  ts.isSatisfiesExpression(initializer) &&
  /^Record<.*\bInteger\b/s.test(initializer.type.getText());

const convertToIntegers = (type: TypeReference): TypeReference => {
  if (type.kind === "number") return { kind: "integer" };
  return "value" in type
    ? { ...type, value: convertToIntegers(type.value) }
    : type;
};

const checkNames = ({ declarations, constantGroups }: Schema): void => {
  const names = [...declarations, ...constantGroups].map(({ name }) => name);
  for (const [index, name] of names.entries()) {
    if (RESERVED_NAMES.includes(name)) {
      throw new SchemaError(`${name} is a standard type in Swift or Kotlin.`);
    }
    if (names.indexOf(name) < index) {
      throw new SchemaError(
        `Two types or constants would be named ${name} in Swift and Kotlin.`,
      );
    }
  }
};

/** Reads the exported types and constants of the files at `paths`. */
export const readSchema = (
  paths: string[],
  loadModule: ModuleLoader,
): Schema => {
  const program = createProgram(paths);
  const checker = program.getTypeChecker();
  const reader = new TypeReader(program);
  const schema: Schema = {
    declarations: reader.declarations,
    resourceNames: [],
    constants: [],
    constantGroups: [],
    settingDefinitions: {},
  };

  const readMember = (
    property: ts.Symbol,
    groupName: string,
    values: object,
  ): Constant => ({
    name: property.name,
    comment: readComment(property.declarations?.[0]),
    type: reader.readType(
      checker.getTypeOfSymbol(property),
      `${groupName}.${property.name}`,
    ),
    value: Reflect.get(values, property.name),
  });

  /** Only the ranges become constants; the rest is compiled into the parser. */
  const readSettingRanges = (
    type: ts.Type,
    definitions: object,
  ): Constant[] => {
    schema.settingDefinitions = { ...definitions };
    return type
      .getProperties()
      .filter(({ name }) => schema.settingDefinitions[name].type === "range")
      .map((property) => readMember(property, SETTINGS_CONSTANT, definitions));
  };

  const readConstant = (
    node: ts.VariableDeclaration,
    comment: string,
  ): void => {
    const name = node.name.getText();
    const value = loadModule(node.getSourceFile().fileName)[name];
    if (typeof value === "function") return;

    const type = checker.getTypeAtLocation(node);
    const isObjectLiteral =
      type.getSymbol()?.name === ts.InternalSymbolName.Object;
    if (!isObjectLiteral || typeof value !== "object" || value === null) {
      const reference = reader.readType(type, name);
      schema.constants.push({ name, comment, type: reference, value });
      return;
    }
    const members =
      name === SETTINGS_CONSTANT
        ? readSettingRanges(type, value)
        : type.getProperties().map((item) => readMember(item, name, value));
    if (satisfiesIntegers(node)) {
      for (const member of members)
        member.type = convertToIntegers(member.type);
    }
    schema.constantGroups.push({ name: toPascalCase(name), comment, members });
  };

  const statements = paths
    .flatMap((path) => program.getSourceFile(path)?.statements ?? [])
    .filter(isExported);
  for (const node of statements) {
    if (ts.isInterfaceDeclaration(node) || ts.isTypeAliasDeclaration(node)) {
      reader.readDeclaration(node);
      const tagNames = ts.getJSDocTags(node).map(({ tagName }) => tagName.text);
      if (tagNames.includes("resource"))
        schema.resourceNames.push(node.name.text);
    } else if (ts.isVariableStatement(node)) {
      for (const declaration of node.declarationList.declarations) {
        readConstant(declaration, readComment(node));
      }
    } else if (ts.isEnumDeclaration(node) || ts.isClassDeclaration(node)) {
      throw new SchemaError(
        `${node.name?.text} is an enum or a class; use a union or an interface.`,
      );
    }
  }

  schema.declarations.sort((first, second) =>
    first.name < second.name ? -1 : 1,
  );
  checkNames(schema);
  return schema;
};
