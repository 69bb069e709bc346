import { join } from "node:path";

import { writeNativeResources } from "../blueprint/nativeResources";
import { buildKotlinRunner } from "./kotlinRunner";
import { buildSwiftRunner } from "./swiftRunner";
import { PROJECT_ROOT } from "./tools";

/**
 * Builds an engine's runner if needed. Returns the command that starts it, whose
 * last argument is the directory of the blueprint and the emoji catalogue.
 */
export const buildNativeRunner = (engine: "swift" | "kotlin"): string[] => {
  const buildDirectory = join(PROJECT_ROOT, "build", engine);
  const resourceDirectory = join(buildDirectory, "resources");
  writeNativeResources(resourceDirectory);
  const buildRunner = engine === "swift" ? buildSwiftRunner : buildKotlinRunner;
  return [...buildRunner(buildDirectory), resourceDirectory];
};
