import { readFileSync } from "node:fs";

import { listSourceFiles } from "../native/tools";

/**
 * Directories in `node_modules`, by file extension. The benchmarks' corpora are
 * from other packages. docs/accuracy.md credits each.
 */
const SOURCES = {
  ".ts": "expo/src",
  ".tsx": "react-native-paper/src",
  ".js": "eslint/lib/linter",
  ".swift": "expo-file-system/ios",
  ".kt": "react-native-gesture-handler/android",
  ".cpp": "react-native-reanimated/Common",
  ".rb": "expo-modules-autolinking/scripts",
  ".sh": "expo-modules-jsi/apple/scripts",
  ".css": "@expo/log-box/src",
  ".py": "flatted/python",
};

/** A longer source is thinned to about this length, so that none dominates. */
const UNITS_PER_LANGUAGE = 60_000;

const PRINTABLE_ASCII_PATTERN = /^[\t -~]+$/;

const sampleLines = (extension: string, directory: string): string[] => {
  const lines = listSourceFiles(`node_modules/${directory}`, extension)
    .sort()
    .flatMap((path) => readFileSync(path, "utf8").split("\n"))
    .filter((line) => PRINTABLE_ASCII_PATTERN.test(line));
  const interval = Math.ceil(lines.join("\n").length / UNITS_PER_LANGUAGE);
  return lines.filter((_, index) => index % interval === 0);
};

export const readCodeSample = (): string =>
  Object.entries(SOURCES)
    .flatMap(([extension, directory]) => sampleLines(extension, directory))
    .join("\n");
