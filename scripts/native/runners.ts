import { join } from "node:path";

import { writeNativeResources } from "../resources/nativeResources";
import { buildKotlinProgram } from "./kotlin";
import { buildSwiftRunner } from "./swift";
import { PROJECT_ROOT } from "./tools";

type NativeEngine = "swift" | "kotlin";

interface BuildDirectories {
  buildDirectory: string;
  /** Holds the keyboard config and the emoji catalogue. */
  resourceDirectory: string;
}

export const prepareBuild = (engine: NativeEngine): BuildDirectories => {
  const buildDirectory = join(PROJECT_ROOT, "build", engine);
  const resourceDirectory = join(buildDirectory, "resources");
  writeNativeResources(resourceDirectory);
  return { buildDirectory, resourceDirectory };
};

/** Builds an engine's runner if needed, and returns the command that starts it. */
export const buildNativeRunner = (engine: NativeEngine): string[] => {
  const { buildDirectory, resourceDirectory } = prepareBuild(engine);
  return engine === "swift"
    ? ["swift", ...buildSwiftRunner(buildDirectory), resourceDirectory]
    : [
        "java",
        ...buildKotlinProgram("runner", buildDirectory),
        resourceDirectory,
      ];
};
