import { mkdirSync } from "node:fs";
import { join } from "node:path";

import { PROJECT_ROOT, runTool } from "./tools";

const PACKAGE_DIRECTORY = join(PROJECT_ROOT, "native/ios");

/** Returns the options that every `swift` command on the package takes. */
export const prepareSwiftPackage = (buildDirectory: string): string[] => {
  // Package.swift excludes this ignored directory, and warns if it is missing.
  mkdirSync(join(PACKAGE_DIRECTORY, "Keyboard/Generated"), { recursive: true });
  return [
    ...["--package-path", PACKAGE_DIRECTORY],
    ...["--scratch-path", buildDirectory],
    ...["-Xswiftc", "-warnings-as-errors"],
  ];
};

/** Returns the arguments with which `swift` starts the runner. */
export const buildSwiftRunner = (buildDirectory: string): string[] => {
  const options = [
    ...prepareSwiftPackage(buildDirectory),
    "--configuration",
    "release",
  ];
  runTool("swift", ["build", ...options]);
  return ["run", ...options, "--skip-build", "Runner"];
};
