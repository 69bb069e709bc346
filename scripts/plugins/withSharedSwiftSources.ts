import { readdirSync, writeFileSync } from "node:fs";
import { join } from "node:path";

import {
  type ConfigPlugin,
  IOSConfig,
  withFinalizedMod,
} from "expo/config-plugins";

const TARGET_NAME = "KeyboardExtension";
const GROUP_NAME = "Shared";
/** Relative to the generated ios directory. */
const SOURCE_DIRECTORY = "../native/bridge/ios/Shared";

/**
 * Compiles the bridge's shared Swift files into the keyboard extension too.
 * Linking the bridge's pod instead would load React Native in the extension.
 * This is a finalized mod because the target does not exist in earlier ones.
 */
const withSharedSwiftSources: ConfigPlugin = (config) =>
  withFinalizedMod(config, [
    "ios",
    (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      const project = IOSConfig.XcodeUtils.getPbxproj(projectRoot);
      const [targetUuid] = IOSConfig.Target.findNativeTargetByName(
        project,
        TARGET_NAME,
      );
      const fileNames = readdirSync(
        join(platformProjectRoot, SOURCE_DIRECTORY),
      ).filter((fileName) => fileName.endsWith(".swift"));

      IOSConfig.XcodeUtils.ensureGroupRecursively(project, GROUP_NAME);
      for (const fileName of fileNames) {
        IOSConfig.XcodeUtils.addBuildSourceFileToGroup({
          filepath: `${SOURCE_DIRECTORY}/${fileName}`,
          groupName: GROUP_NAME,
          project,
          targetUuid,
        });
      }
      // Xcode's default optimizes each of the module's files on its own.
      project.updateBuildProperty(
        "SWIFT_COMPILATION_MODE",
        "wholemodule",
        "Release",
        TARGET_NAME,
      );
      writeFileSync(project.filepath, project.writeSync());
      return modConfig;
    },
  ]);

export default withSharedSwiftSources;
