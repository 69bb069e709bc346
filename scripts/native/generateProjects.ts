// Usage: npm run native:generate -- [ios | android]
import { join } from "node:path";

import { writeNativeResources } from "../resources/nativeResources";
import { PLATFORMS, runExpoOffline } from "./expoCli";
import { PROJECT_ROOT } from "./tools";

const RESOURCE_DIRECTORIES = {
  // Xcode copies the resources of a target's subdirectories to the bundle's root.
  ios: "native/ios/Keyboard/Generated",
  android: "android/app/src/main/assets/keyboard",
};

const requestedPlatform = process.argv.at(2);
const platforms = PLATFORMS.filter(
  (platform) =>
    requestedPlatform === undefined || platform === requestedPlatform,
);
if (platforms.length === 0) {
  throw new Error(`Expected "ios" or "android", got "${requestedPlatform}"`);
}

for (const platform of platforms) {
  runExpoOffline(["prebuild", "--no-install", "--platform", platform]);
  writeNativeResources(join(PROJECT_ROOT, RESOURCE_DIRECTORIES[platform]));
}
