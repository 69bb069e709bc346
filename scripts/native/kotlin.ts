import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";

import { isOutdated, listSourceFiles, runTool } from "./tools";

const GSON_JAR = process.env.GSON_JAR ?? "/usr/share/java/gson.jar";

export const KOTLIN_BRIDGE_DIRECTORY =
  "native/bridge/android/src/main/java/app/precisionkeyboard/bridge";

/**
 * The compiler's JVM exits before its optimizing tier would pay off. Without that
 * tier the default code cache is 48 MB, which the compiler fills.
 */
export const KOTLINC_JVM_OPTIONS = [
  "-J-XX:TieredStopAtLevel=1",
  "-J-XX:ReservedCodeCacheSize=128m",
];

/** Everything that compiles without Android's SDK. */
const SOURCE_DIRECTORIES = [
  `${KOTLIN_BRIDGE_DIRECTORY}/shared`,
  "native/android/controller",
  "native/android/engine",
  "native/android/runner",
  "native/android/test",
];

/**
 * Builds the one jar that holds both programs, and returns the arguments with
 * which `java` starts `program`.
 */
export const buildKotlinProgram = (
  program: "runner" | "test",
  buildDirectory: string,
): string[] => {
  if (!existsSync(GSON_JAR)) {
    throw new Error(
      `Gson is not at ${GSON_JAR}. Install it or set GSON_JAR; see docs/testing.md.`,
    );
  }
  const jar = join(buildDirectory, "keyboard.jar");
  const sources = SOURCE_DIRECTORIES.flatMap((directory) =>
    listSourceFiles(directory, ".kt"),
  );
  if (isOutdated(jar, sources)) {
    runTool("kotlinc", [
      ...KOTLINC_JVM_OPTIONS,
      "-Werror",
      "-include-runtime",
      ...["-classpath", GSON_JAR],
      ...["-d", jar],
      ...sources,
    ]);
  }
  return [
    "-classpath",
    jar + delimiter + GSON_JAR,
    `app.precisionkeyboard.${program}.MainKt`,
  ];
};
