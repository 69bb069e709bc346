import { join } from "node:path";

import ts from "typescript";

import { PROJECT_ROOT } from "../native/tools";

const PRIMITIVES_PATH = join(PROJECT_ROOT, "src/schema/primitives.ts");

/** The checker erases a plain alias, so the generator reads a branded one. */
const BRANDED_PRIMITIVES = "export type Integer = number & { integer?: true };";

export const isIntegerType = (type: ts.Type): boolean =>
  type.isIntersection() && type.getProperty("integer") !== undefined;

export const createProgram = (paths: string[]): ts.Program => {
  const options: ts.CompilerOptions = {
    strict: true,
    target: ts.ScriptTarget.ES2022,
    module: ts.ModuleKind.Preserve,
    lib: ["lib.es2023.d.ts"],
    types: [],
    paths: { "@/*": [join(PROJECT_ROOT, "src/*")] },
  };
  const host = ts.createCompilerHost(options);
  host.readFile = (path) =>
    join(path) === PRIMITIVES_PATH ? BRANDED_PRIMITIVES : ts.sys.readFile(path);
  return ts.createProgram(paths, options, host);
};
