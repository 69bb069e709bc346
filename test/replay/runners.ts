import { buildNativeRunner } from "../../scripts/native/runners";
import { ProcessRunner } from "./processRunner";
import type { Runner } from "./protocol";
import { TypeScriptRunner } from "./typescriptRunner";

/** Builds a native engine first if its sources have changed. */
export const startRunner = (engine: string): Runner => {
  if (engine === "ts") return new TypeScriptRunner();
  if (engine === "swift" || engine === "kotlin")
    return new ProcessRunner(buildNativeRunner(engine));
  throw new Error(`Unknown engine "${engine}": expected ts, swift or kotlin`);
};
