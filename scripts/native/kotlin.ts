import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";

import { isOutdated, listSourceFiles, runTool } from "./tools";

const GSON_JAR = process.env.GSON_JAR ?? "/usr/share/java/gson.jar";

/** Each program's directories under native/android. */
const SOURCE_DIRECTORIES = {
  runner: ["engine", "runner"],
  // The tests reuse the runner's JSON codec and in-memory store.
  test: ["engine", "runner", "shell/core", "test"],
};

/** Returns the arguments with which `java` starts `program`. */
export const buildKotlinProgram = (
  program: keyof typeof SOURCE_DIRECTORIES,
  buildDirectory: string,
): string[] => {
  if (!existsSync(GSON_JAR)) {
    throw new Error(
      `Gson is not at ${GSON_JAR}. Install it or set GSON_JAR; see docs/testing.md.`,
    );
  }
  const jar = join(buildDirectory, `${program}.jar`);
  const sources = SOURCE_DIRECTORIES[program].flatMap((directory) =>
    listSourceFiles(`native/android/${directory}`, ".kt"),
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
    "-classpath",
    jar + delimiter + GSON_JAR,
    `app.precisionkeyboard.${program}.MainKt`,
  ];
};
