import { mkdirSync, writeFileSync } from "node:fs";
import { join } from "node:path";

import { listUnexplainedErrors } from "./swiftDiagnostics";
import {
  captureToolOutput,
  listSourceFiles,
  PROJECT_ROOT,
  runTool,
} from "./tools";

const MODULE_DIRECTORY = join(PROJECT_ROOT, "build/swift/emptyModules");

const PLATFORM_MODULES = [
  "AudioToolbox",
  "CoreText",
  "ExpoModulesCore",
  "UIKit",
  "UniformTypeIdentifiers",
];

/** The source directories of the keyboard extension and of the bridge. */
const TARGET_DIRECTORIES = [
  ["native/ios/Keyboard", "native/bridge/ios/Shared"],
  ["native/bridge/ios"],
];

/** swiftc stops at a missing import. These modules declare nothing of their own. */
const buildEmptyModules = (): void => {
  const sourcePath = join(MODULE_DIRECTORY, "Empty.swift");
  mkdirSync(MODULE_DIRECTORY, { recursive: true });
  writeFileSync(sourcePath, "@_exported import Foundation\n");
  for (const name of PLATFORM_MODULES) {
    runTool("swiftc", [
      "-emit-module",
      ...["-module-name", name],
      ...["-o", join(MODULE_DIRECTORY, `${name}.swiftmodule`)],
      sourcePath,
    ]);
  }
};

const typecheckTarget = (directories: string[]): string[] =>
  listUnexplainedErrors(
    captureToolOutput("swiftc", [
      "-typecheck",
      "-whole-module-optimization",
      ...["-swift-version", "5"],
      ...["-diagnostic-style", "llvm"],
      // The feature is experimental in Swift 6.0, and upcoming from 6.1.
      ...["-enable-experimental-feature", "MemberImportVisibility"],
      ...["-enable-upcoming-feature", "MemberImportVisibility"],
      ...["-I", MODULE_DIRECTORY],
      ...directories.flatMap((path) => listSourceFiles(path, ".swift")),
    ]),
  );

/** Returns the type errors that no missing platform name explains. */
export const typecheckSwift = (): string[] => {
  buildEmptyModules();
  return [...new Set(TARGET_DIRECTORIES.flatMap(typecheckTarget))];
};
