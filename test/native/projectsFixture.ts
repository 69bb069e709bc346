import { execFileSync } from "node:child_process";
import {
  cpSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  realpathSync,
  rmSync,
  symlinkSync,
} from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { PROJECT_ROOT } from "../../scripts/native/tools";
import { writeNativeResources } from "../../scripts/resources/nativeResources";

const INPUT_PATHS = [
  "app.config.ts",
  "assets",
  "native",
  "package.json",
  "scripts",
  "src",
  "tsconfig.json",
];

const listResourceFileNames = () => {
  const directory = mkdtempSync(join(tmpdir(), "precision-keyboard-"));
  writeNativeResources(directory);
  const fileNames = readdirSync(directory).sort();
  rmSync(directory, { recursive: true });
  return fileNames;
};

export const RESOURCE_FILE_NAMES = listResourceFileNames();

/**
 * Generates the project of `platform` before the file's tests. It works in a
 * temporary copy, so the checkout's ios/ and android/ keep their build caches.
 */
export const setUpGeneratedProject = (platform) => {
  let rootDirectory;
  const resolvePath = (path) => join(rootDirectory, path);

  beforeAll(() => {
    rootDirectory = realpathSync(
      mkdtempSync(join(tmpdir(), "precision-keyboard-")),
    );
    for (const path of INPUT_PATHS) {
      cpSync(join(PROJECT_ROOT, path), resolvePath(path), { recursive: true });
    }
    // The checkout may hold the output of an earlier run.
    rmSync(resolvePath("native/ios/Keyboard/Generated"), {
      recursive: true,
      force: true,
    });
    symlinkSync(
      join(PROJECT_ROOT, "node_modules"),
      resolvePath("node_modules"),
      "junction",
    );
    execFileSync("npm", ["run", "native:generate", "--", platform], {
      cwd: rootDirectory,
      stdio: "pipe",
    });
  });

  afterAll(() => rmSync(rootDirectory, { recursive: true }));

  return {
    resolvePath,
    readText: (path) => readFileSync(resolvePath(path), "utf8"),
    listPaths: (directory) =>
      readdirSync(resolvePath(directory), { recursive: true }).sort(),
  };
};

/** Runs an expo-modules-autolinking command as CocoaPods and Gradle do. */
export const runAutolinking = (command, platform) =>
  JSON.parse(
    execFileSync(
      process.execPath,
      [
        require.resolve("expo/bin/autolinking"),
        command,
        "--platform",
        platform,
        "--json",
      ],
      { cwd: PROJECT_ROOT, encoding: "utf8" },
    ),
  );

export const resolveBridge = (platform) =>
  runAutolinking("resolve", platform).modules.find(
    ({ packageName }) => packageName === "keyboard-bridge",
  );
