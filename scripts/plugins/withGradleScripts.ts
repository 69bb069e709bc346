import { type ConfigPlugin, withAppBuildGradle } from "expo/config-plugins";

const SCRIPT_NAMES = [
  "keyboardSources.gradle",
  "releaseOptimization.gradle",
  "releaseSigning.gradle",
];

/** Applies this directory's Gradle scripts at the end of app/build.gradle. */
const withGradleScripts: ConfigPlugin = (config) =>
  withAppBuildGradle(config, (modConfig) => {
    for (const scriptName of SCRIPT_NAMES) {
      const statement = `apply from: "../../scripts/plugins/${scriptName}"`;
      if (!modConfig.modResults.contents.includes(statement)) {
        modConfig.modResults.contents += `\n${statement}\n`;
      }
    }
    return modConfig;
  });

export default withGradleScripts;
