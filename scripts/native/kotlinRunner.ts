import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";

import { isOutdated, listSourceFiles, runTool } from "./tools";

const GSON_JAR = process.env.GSON_JAR ?? "/usr/share/java/gson.jar";

const SOURCE_DIRECTORIES = [
  "native/android/engine",
  "native/android/runner",
  // The runner does not use it, but only this build compiles it without the SDK.
  "native/android/shell/core",
];

/** Returns the command that starts the runner. */
export const buildKotlinRunner = (buildDirectory: string): string[] => {
  if (!existsSync(GSON_JAR)) {
    throw new Error(
      `Gson is not at ${GSON_JAR}. Install it or set GSON_JAR; see docs/testing.md.`,
    );
  }
  const jar = join(buildDirectory, "runner.jar");
  const sources = SOURCE_DIRECTORIES.flatMap((directory) =>
    listSourceFiles(directory, ".kt"),
  );
  if (isOutdated(jar, sources)) {
    runTool("kotlinc", [
      "-J-XX:TieredStopAtLevel=1",
      "-Werror",
      "-include-runtime",
      ...["-classpath", GSON_JAR],
      ...["-d", jar],
      ...sources,
    ]);
  }
  return [
    "java",
    "-classpath",
    jar + delimiter + GSON_JAR,
    "app.precisionkeyboard.runner.MainKt",
  ];
};
