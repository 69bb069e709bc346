import { join } from "node:path";

import { PROJECT_ROOT, runTool } from "./tools";

/** Returns the command that starts the runner. */
export const buildSwiftRunner = (buildDirectory: string): string[] => {
  const options = [
    ...["--package-path", join(PROJECT_ROOT, "native/ios")],
    ...["--scratch-path", buildDirectory],
    ...["--configuration", "release"],
  ];
  runTool("swift", ["build", ...options]);
  return ["swift", "run", ...options, "--skip-build", "Runner"];
};
