import { readdirSync } from "node:fs";
import { join } from "node:path";

import { PROJECT_ROOT } from "../native/tools";
import { emitKotlinDecoders, emitKotlinRunnerCodecs } from "./kotlin/codecs";
import { emitKotlinConstants } from "./kotlin/constants";
import { emitKotlinSettings } from "./kotlin/settings";
import { emitKotlinTypes } from "./kotlin/types";
import { type Codecs, listReachable, type Schema } from "./model";
import { emitSwiftDecoders, emitSwiftRunnerCodecs } from "./swift/codecs";
import { emitSwiftConstants } from "./swift/constants";
import { emitSwiftSettings } from "./swift/settings";
import { emitSwiftTypes } from "./swift/types";

const SOURCE_DIRECTORIES = ["src/schema", "src/keyboard/config/parameters"];

/** These hold the vocabulary in which the schema is written. */
const EXCLUDED_FILES = ["primitives.ts", "settingDefinitions.ts"];

/** What the replay runners receive and send. These codecs don't ship. */
const RUNNER_INPUT_TYPES = ["EngineEvent"];
const RUNNER_OUTPUT_TYPES = ["Effect", "Drawing", "EngineEvent"];

const SWIFT_DIRECTORY = "native/ios/Keyboard/Engine/Schema";
const KOTLIN_DIRECTORY = "native/android/engine/schema";

export const listSchemaFiles = (): string[] =>
  SOURCE_DIRECTORIES.flatMap((directory) =>
    readdirSync(join(PROJECT_ROOT, directory))
      .filter((name) => name.endsWith(".ts") && !EXCLUDED_FILES.includes(name))
      .sort()
      .map((name) => join(PROJECT_ROOT, directory, name)),
  );

/** Returns the text of each generated file, by its path in the project. */
export const generateSources = (schema: Schema): Record<string, string> => {
  const resources = listReachable(schema, schema.resourceNames);
  const runnerCodecs: Codecs = {
    decoded: listReachable(schema, RUNNER_INPUT_TYPES).filter(
      (declaration) => !resources.includes(declaration),
    ),
    encoded: listReachable(schema, RUNNER_OUTPUT_TYPES),
  };
  return {
    [`${SWIFT_DIRECTORY}/SchemaTypes.swift`]: emitSwiftTypes(schema),
    [`${SWIFT_DIRECTORY}/SchemaConstants.swift`]: emitSwiftConstants(schema),
    [`${SWIFT_DIRECTORY}/SchemaSettings.swift`]: emitSwiftSettings(schema),
    [`${SWIFT_DIRECTORY}/SchemaDecoders.swift`]: emitSwiftDecoders(
      schema,
      resources,
    ),
    "native/ios/Runner/Schema/SchemaCodecs.swift": emitSwiftRunnerCodecs(
      schema,
      runnerCodecs,
    ),
    [`${KOTLIN_DIRECTORY}/Types.kt`]: emitKotlinTypes(schema),
    [`${KOTLIN_DIRECTORY}/Constants.kt`]: emitKotlinConstants(schema),
    [`${KOTLIN_DIRECTORY}/SettingsParser.kt`]: emitKotlinSettings(schema),
    [`${KOTLIN_DIRECTORY}/Decoders.kt`]: emitKotlinDecoders(resources),
    "native/android/runner/schema/Codecs.kt":
      emitKotlinRunnerCodecs(runnerCodecs),
  };
};
