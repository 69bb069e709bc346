import { mkdirSync } from "node:fs";
import { join } from "node:path";

import { PROJECT_ROOT, runTool } from "./tools";

const PACKAGE_DIRECTORY = join(PROJECT_ROOT, "native/ios");

/** Returns the command that starts the runner. */
export const buildSwiftRunner = (buildDirectory: string): string[] => {
  // Package.swift excludes this ignored directory, and warns if it is missing.
  mkdirSync(join(PACKAGE_DIRECTORY, "Keyboard/Generated"), { recursive: true });
  const options = [
    ...["--package-path", PACKAGE_DIRECTORY],
    ...["--scratch-path", buildDirectory],
    ...["--configuration", "release"],
    ...["-Xswiftc", "-warnings-as-errors"],
  ];
  runTool("swift", ["build", ...options]);
  return ["swift", "run", ...options, "--skip-build", "Runner"];
};
