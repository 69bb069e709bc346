// Compiles and runs native/android/test, the tests of the shell's SDK-free core.
import { delimiter, join } from "node:path";

import { writeNativeResources } from "../blueprint/nativeResources";
import { isOutdated, listSourceFiles, PROJECT_ROOT, runTool } from "./tools";

const GSON_JAR = process.env.GSON_JAR ?? "/usr/share/java/gson.jar";

const buildDirectory = join(PROJECT_ROOT, "build", "android-shell");
const resourceDirectory = join(buildDirectory, "resources");
const testJar = join(buildDirectory, "tests.jar");
// The tests reuse the runner's JSON codec and in-memory store.
const sources = ["engine", "runner", "shell/core", "test"].flatMap((name) =>
  listSourceFiles(`native/android/${name}`, ".kt"),
);

writeNativeResources(resourceDirectory);
if (isOutdated(testJar, sources)) {
  const options = ["-J-XX:TieredStopAtLevel=1", "-Werror", "-include-runtime"];
  runTool("kotlinc", [
    ...options,
    "-classpath",
    GSON_JAR,
    "-d",
    testJar,
    ...sources,
  ]);
}
runTool("java", [
  ...["-classpath", testJar + delimiter + GSON_JAR],
  "app.precisionkeyboard.test.MainKt",
  resourceDirectory,
]);
