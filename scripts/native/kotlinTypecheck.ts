import { listUnexplainedErrors } from "./kotlinDiagnostics";
import { KOTLIN_BRIDGE_DIRECTORY, KOTLINC_JVM_OPTIONS } from "./kotlin";
import { captureToolOutput } from "./tools";

const EXPO_DIRECTORY = "node_modules/expo-modules-core/android/src";
const REACT_NATIVE_DIRECTORY =
  "node_modules/react-native/ReactAndroid/src/main/java/com/facebook/react";

/** Everything that Gradle compiles into the app, and the libraries that it calls. */
const SOURCE_PATHS = [
  "native/android/controller",
  "native/android/engine",
  "native/android/platform",
  KOTLIN_BRIDGE_DIRECTORY,
  `${EXPO_DIRECTORY}/main/java`,
  `${EXPO_DIRECTORY}/withoutCompose`,
  `${REACT_NATIVE_DIRECTORY}/ReactApplication.kt`,
  `${REACT_NATIVE_DIRECTORY}/ReactHost.kt`,
];

/** Returns the errors in the Kotlin sources that Android's absence does not explain. */
export const typecheckKotlin = (): string[] =>
  listUnexplainedErrors(
    captureToolOutput("kotlinc", [
      ...KOTLINC_JVM_OPTIONS,
      "-J-Xmx2g",
      "-Xrender-internal-diagnostic-names",
      "-nowarn",
      ...["-d", "build/kotlin/typecheck"],
      ...SOURCE_PATHS,
    ]),
  );
