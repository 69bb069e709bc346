import type { SettingDefinition } from "@/schema/settingDefinitions";

// The language-neutral form of the schema, which the emitters translate.

export type TypeReference =
  | { kind: "boolean" | "integer" | "number" | "string" }
  | { kind: "nullable"; value: TypeReference }
  | { kind: "list"; value: TypeReference }
  /** A total map has a value for every case of its enum key. */
  | { kind: "map"; key: TypeReference; value: TypeReference; isTotal: boolean }
  | { kind: "named"; name: string };

interface Named {
  name: string;
  /** The JSDoc text, or "". */
  comment: string;
}

export interface Field extends Named {
  type: TypeReference;
  /** Its properties are in the owner's JSON object, not in one of their own. */
  isFlattened: boolean;
}

export interface EnumDeclaration extends Named {
  kind: "enum";
  values: string[];
}

export interface StructDeclaration extends Named {
  kind: "struct";
  /** The value of a constant `type` property, which exists only in JSON. */
  tag: string | null;
  fields: Field[];
}

/** `name` is the tag of an inline variant, or the type that a named one wraps. */
export type Variant =
  | (Named & { kind: "inline"; fields: Field[] })
  | (Named & { kind: "named"; tags: string[] });

export interface UnionDeclaration extends Named {
  kind: "union";
  variants: Variant[];
}

interface AliasDeclaration extends Named {
  kind: "alias";
  type: TypeReference;
}

export type Declaration =
  EnumDeclaration | StructDeclaration | UnionDeclaration | AliasDeclaration;

export interface Constant extends Named {
  type: TypeReference;
  value: unknown;
}

/** An object constant without a named type. Each member is a constant. */
interface ConstantGroup extends Named {
  members: Constant[];
}

export interface Setting extends Field {
  definition: SettingDefinition;
}

export interface Schema {
  declarations: Declaration[];
  /** The names of the types that have the JSDoc tag `@resource`. */
  resourceNames: string[];
  constants: Constant[];
  constantGroups: ConstantGroup[];
  settingDefinitions: Record<string, SettingDefinition>;
}

/** A declaration that Swift and Kotlin cannot express. */
export class SchemaError extends Error {}

export const getDeclaration = (schema: Schema, name: string): Declaration => {
  const declaration = schema.declarations.find((item) => item.name === name);
  if (declaration === undefined) {
    throw new SchemaError(`The schema declares no type named ${name}.`);
  }
  return declaration;
};

export const listSettings = (schema: Schema): Setting[] => {
  const declaration = getDeclaration(schema, "Settings");
  if (declaration.kind !== "struct") {
    throw new SchemaError("Settings must be an object type.");
  }
  return declaration.fields.map((field) => ({
    ...field,
    definition: schema.settingDefinitions[field.name],
  }));
};

const listMemberTypes = (declaration: Declaration): TypeReference[] => {
  switch (declaration.kind) {
    case "enum":
      return [];
    case "alias":
      return [declaration.type];
    case "struct":
      return declaration.fields.map(({ type }) => type);
    case "union":
      return declaration.variants.flatMap((variant) =>
        variant.kind === "inline"
          ? variant.fields.map(({ type }) => type)
          : { kind: "named", name: variant.name },
      );
  }
};

const listTypeNames = (type: TypeReference): string[] => {
  switch (type.kind) {
    case "named":
      return [type.name];
    case "nullable":
    case "list":
      return listTypeNames(type.value);
    case "map":
      return [...listTypeNames(type.key), ...listTypeNames(type.value)];
    default:
      return [];
  }
};

const listDependencyNames = (declaration: Declaration): string[] =>
  listMemberTypes(declaration).flatMap(listTypeNames);

/** Returns the declarations of `rootNames` and of every type that they use. */
export const listReachable = (
  schema: Schema,
  rootNames: string[],
): Declaration[] => {
  const names = new Set(rootNames);
  for (const name of names) {
    for (const dependency of listDependencyNames(
      getDeclaration(schema, name),
    )) {
      names.add(dependency);
    }
  }
  return schema.declarations.filter(({ name }) => names.has(name));
};

export const isRecursive = (
  schema: Schema,
  declaration: Declaration,
): boolean =>
  listReachable(schema, listDependencyNames(declaration)).includes(declaration);

/** The declarations for which one file has a decoder or an encoder. */
export interface Codecs {
  decoded: Declaration[];
  encoded: Declaration[];
}
