import ts from "typescript";

import {
  type Declaration,
  type Field,
  SchemaError,
  type TypeReference,
  type Variant,
} from "./model";
import { isIntegerType } from "./program";
import { toPascalCase } from "./text";

export type TypeDeclarationNode =
  ts.InterfaceDeclaration | ts.TypeAliasDeclaration;

const TAG_PROPERTY = "type";

const listUnionMembers = (type: ts.Type): ts.Type[] =>
  type.isUnion() ? type.types : [type];

const hasFlag = (type: ts.Type, flags: ts.TypeFlags): boolean =>
  (type.flags & flags) !== 0;

/** Lists inherited properties first, so that a `Rect` begins with `x` and `y`. */
const listProperties = (type: ts.Type): ts.Symbol[] => {
  const isInherited = ({ name }: ts.Symbol): boolean =>
    (type.getBaseTypes() ?? []).some((base) => base.getProperty(name));
  const properties = type.getProperties();
  return [
    ...properties.filter(isInherited),
    ...properties.filter((property) => !isInherited(property)),
  ];
};

const createUnsupportedError = (path: string, reason: string): SchemaError =>
  new SchemaError(
    `${path} cannot be expressed in Swift and Kotlin: ${reason}.`,
  );

/** Returns the last JSDoc comment in `source`, without its markers and tags. */
const parseComment = (source: string): string =>
  ([...source.matchAll(/\/\*\*(.*?)\*\//gs)].at(-1)?.[1] ?? "")
    .replace(/^ *\* ?/gm, "")
    .replace("@resource", "")
    .trim();

export const readComment = (node: ts.Node | undefined): string =>
  parseComment(
    node?.getFullText().slice(0, node.getLeadingTriviaWidth()) ?? "",
  );

/**
 * Converts TypeScript types to references, and collects the declarations that
 * they need. A `path`, such as "Host.globe", locates an error and gives an
 * anonymous type its name.
 */
export class TypeReader {
  readonly declarations: Declaration[] = [];
  private readonly checker: ts.TypeChecker;
  private readonly typeIds = new Map<ts.Type, number>();
  /** `T | null` flattens a union `T`, so its name is found by its members. */
  private readonly nodesBySignature = new Map<string, TypeDeclarationNode[]>();
  private readonly signaturesByName = new Map<string, string>();

  constructor(program: ts.Program) {
    this.checker = program.getTypeChecker();
    const nodes = program
      .getSourceFiles()
      .filter((file) => !file.isDeclarationFile)
      .flatMap((file) => file.statements)
      .filter(
        (node) =>
          ts.isInterfaceDeclaration(node) || ts.isTypeAliasDeclaration(node),
      );
    for (const node of nodes) {
      const signature = this.getSignature(
        listUnionMembers(this.checker.getTypeAtLocation(node)),
      );
      const others = this.nodesBySignature.get(signature) ?? [];
      this.nodesBySignature.set(signature, [...others, node]);
    }
  }

  readDeclaration(node: TypeDeclarationNode): void {
    const name = node.name.text;
    if (node.typeParameters) {
      throw createUnsupportedError(name, "it is generic");
    }
    const type = this.readType(this.checker.getTypeAtLocation(node), name);
    if (type.kind !== "named" || type.name !== name) {
      const comment = readComment(node);
      this.declarations.push({ kind: "alias", name, comment, type });
    }
  }

  readType(type: ts.Type, path: string): TypeReference {
    const members = listUnionMembers(type);
    if (members.some((member) => hasFlag(member, ts.TypeFlags.Undefined))) {
      throw createUnsupportedError(path, "it is optional; use `T | null`");
    }
    return this.readMembers(members, path, type.aliasSymbol?.name);
  }

  private readFields(type: ts.Type, path: string): Field[] {
    const hasTag = this.listTags(type).length === 1;
    return this.readProperties(type, path, hasTag);
  }

  private readProperties(
    type: ts.Type,
    path: string,
    omitsTag: boolean,
  ): Field[] {
    return listProperties(type)
      .filter(({ name }) => !omitsTag || name !== TAG_PROPERTY)
      .map((property) => ({
        name: property.name,
        comment: readComment(property.declarations?.[0]),
        type: this.readType(
          this.checker.getTypeOfSymbol(property),
          `${path}.${property.name}`,
        ),
        isFlattened: false,
      }));
  }

  private readMembers(
    members: ts.Type[],
    path: string,
    aliasName?: string,
  ): TypeReference {
    const nonNull = members.filter((type) => !hasFlag(type, ts.TypeFlags.Null));
    if (nonNull.length === 0) {
      throw createUnsupportedError(path, "its only value is null");
    }
    if (nonNull.length < members.length) {
      return { kind: "nullable", value: this.readMembers(nonNull, path) };
    }

    const areAll = (flags: ts.TypeFlags): boolean =>
      members.every((type) => hasFlag(type, flags));
    if (areAll(ts.TypeFlags.BooleanLike)) return { kind: "boolean" };
    if (members.every(isIntegerType)) return { kind: "integer" };
    if (areAll(ts.TypeFlags.NumberLike)) return { kind: "number" };
    if (members.length > 1 && members.every((type) => type.isStringLiteral())) {
      return this.readEnum(members, path, aliasName);
    }
    if (areAll(ts.TypeFlags.StringLike)) return { kind: "string" };
    return members.length > 1
      ? this.readUnion(members, path, aliasName)
      : this.readObject(members[0], path, aliasName);
  }

  private readEnum(
    members: ts.StringLiteralType[],
    path: string,
    aliasName?: string,
  ): TypeReference {
    // The checker's order depends on unrelated files.
    const values = members.map(({ value }) => value).sort();
    const invalid = values.find((value) => !/^[A-Za-z\d][\w:-]*$/.test(value));
    if (invalid !== undefined) {
      throw createUnsupportedError(path, `"${invalid}" is not an identifier`);
    }
    return this.declareType(members, path, aliasName, (name, comment) => ({
      kind: "enum",
      name,
      comment,
      values,
    }));
  }

  private readObject(
    type: ts.Type,
    path: string,
    aliasName?: string,
  ): TypeReference {
    const { checker } = this;
    const isData =
      hasFlag(type, ts.TypeFlags.Object | ts.TypeFlags.Intersection) &&
      type.getCallSignatures().length === 0;
    if (!isData) {
      const reason = `\`${checker.typeToString(type)}\` is not plain data`;
      throw createUnsupportedError(path, reason);
    }

    const elementType = type.getNumberIndexType();
    if (elementType !== undefined && checker.isArrayLikeType(type)) {
      const value = this.readType(elementType, `${path}.item`);
      return { kind: "list", value };
    }
    return (
      this.readMap(type, path) ??
      this.declareType([type], path, aliasName, (name, comment) => {
        const tags = this.listTags(type);
        const tag = tags.length === 1 ? tags[0] : null;
        const fields = this.readFields(type, name);
        if (fields.length === 0) {
          throw createUnsupportedError(path, "it has no fields");
        }
        return { kind: "struct", name, comment, tag, fields };
      })
    );
  }

  /** Returns null unless `type` is a `Record`, or a `Partial` of one. */
  private readMap(type: ts.Type, path: string): TypeReference | null {
    const { checker } = this;
    const readValue = (valueType: ts.Type): TypeReference =>
      this.readMembers(
        listUnionMembers(valueType).filter(
          (member) => !hasFlag(member, ts.TypeFlags.Undefined),
        ),
        `${path}.value`,
      );

    const [index] = checker.getIndexInfosOfType(type);
    if (index !== undefined) {
      if (!hasFlag(index.keyType, ts.TypeFlags.StringLike)) {
        throw createUnsupportedError(path, "its keys are not strings");
      }
      const key = { kind: "string" } as const;
      return { kind: "map", key, value: readValue(index.type), isTotal: false };
    }

    // The properties of a Record with literal keys have no declarations.
    const properties = type.getProperties();
    const valueTypes = properties.map((item) => checker.getTypeOfSymbol(item));
    const isRecord =
      new Set(valueTypes).size === 1 &&
      properties.every(({ declarations }) => !declarations?.length);
    if (!isRecord) return null;
    const keys = properties.map(({ name }) =>
      checker.getStringLiteralType(name),
    );
    const key = this.readMembers(keys, `${path}.key`);
    const isOptional = (properties[0].flags & ts.SymbolFlags.Optional) !== 0;
    const isTotal = key.kind === "named" && !isOptional;
    return { kind: "map", key, value: readValue(valueTypes[0]), isTotal };
  }

  private readUnion(
    members: ts.Type[],
    path: string,
    aliasName?: string,
  ): TypeReference {
    const memberTags = members.map((member) => this.listTags(member));
    if (memberTags.some(({ length }) => length === 0)) {
      throw createUnsupportedError(
        path,
        "a union must have only string literals, or only objects with a literal `type`",
      );
    }
    const tags = memberTags.flat();
    const duplicate = tags.find((tag, index) => tags.indexOf(tag) < index);
    if (duplicate !== undefined) {
      throw createUnsupportedError(
        path,
        `two members have the type "${duplicate}"`,
      );
    }

    return this.declareType(members, path, aliasName, (name, comment, node) => {
      const source = node && ts.isTypeAliasDeclaration(node) ? node.type : null;
      if (source !== null && ts.isIntersectionTypeNode(source)) {
        const fields = this.readEnvelopeFields(source, name);
        return { kind: "struct", name, comment, tag: null, fields };
      }
      const variants =
        source !== null && ts.isUnionTypeNode(source)
          ? this.readDeclaredVariants(source, name)
          : members.flatMap((type) => this.readInlineVariants(type, name, ""));
      return { kind: "union", name, comment, variants };
    });
  }

  /** `Union & { … }` becomes a struct with the union in a `payload` field. */
  private readEnvelopeFields(
    node: ts.IntersectionTypeNode,
    path: string,
  ): Field[] {
    return node.types.flatMap((partNode) => {
      const part = this.checker.getTypeFromTypeNode(partNode);
      if (!part.isUnion()) return this.readFields(part, path);
      const type = this.readType(part, `${path}.payload`);
      return { name: "payload", comment: "", type, isFlattened: true };
    });
  }

  private readDeclaredVariants(
    node: ts.UnionTypeNode,
    path: string,
  ): Variant[] {
    const { text } = node.getSourceFile();
    return node.types.flatMap((memberNode, index) => {
      // A member's comment precedes its `|`, so it belongs to no node.
      const commentStart = index === 0 ? node.pos : node.types[index - 1].end;
      const comment = parseComment(text.slice(commentStart, memberNode.pos));
      const type = this.checker.getTypeFromTypeNode(memberNode);
      const reference = ts.isTypeReferenceNode(memberNode)
        ? this.readType(type, memberNode.getText())
        : null;
      const members = listUnionMembers(type);
      if (reference?.kind !== "named") {
        return members.flatMap((member) =>
          this.readInlineVariants(member, path, comment),
        );
      }
      const tags = members.flatMap((member) => this.listTags(member)).sort();
      return { kind: "named", name: reference.name, comment, tags };
    });
  }

  private readInlineVariants(
    type: ts.Type,
    path: string,
    comment: string,
  ): Variant[] {
    return this.listTags(type).map((tag) => ({
      kind: "inline",
      name: tag,
      comment,
      fields: this.readProperties(type, `${path}.${tag}`, true),
    }));
  }

  /** Returns the literal values of the `type` property, if it has only those. */
  private listTags(type: ts.Type): string[] {
    const property = type.getProperty(TAG_PROPERTY);
    if (property === undefined) return [];
    const members = listUnionMembers(this.checker.getTypeOfSymbol(property));
    return members.every((member) => member.isStringLiteral())
      ? members.map(({ value }) => value).sort()
      : [];
  }

  /** Equal for equal sets of union members. */
  private getSignature(members: ts.Type[]): string {
    const ids = members.map((type) => {
      if (type.isStringLiteral()) return JSON.stringify(type.value);
      if (!this.typeIds.has(type)) this.typeIds.set(type, this.typeIds.size);
      return this.typeIds.get(type);
    });
    return ids.sort().join();
  }

  /** Calls `createDeclaration` on the first use of a type. */
  private declareType(
    members: ts.Type[],
    path: string,
    aliasName: string | undefined,
    createDeclaration: (
      name: string,
      comment: string,
      node: TypeDeclarationNode | undefined,
    ) => Declaration,
  ): TypeReference {
    const signature = this.getSignature(members);
    const nodes = this.nodesBySignature.get(signature) ?? [];
    const node =
      nodes.find(({ name }) => name.text === aliasName) ?? nodes.at(0);
    const name = node?.name.text ?? toPascalCase(path);
    const knownSignature = this.signaturesByName.get(name);
    if (knownSignature === undefined) {
      this.signaturesByName.set(name, signature);
      this.declarations.push(createDeclaration(name, readComment(node), node));
    } else if (knownSignature !== signature) {
      throw createUnsupportedError(path, `another type is named ${name}`);
    }
    return { kind: "named", name };
  }
}
