import { join } from "node:path";

import { type ConfigPlugin, withDangerousMod, XML } from "expo/config-plugins";

const RELEASE_MANIFEST = {
  manifest: {
    $: {
      "xmlns:android": "http://schemas.android.com/apk/res/android",
      "xmlns:tools": "http://schemas.android.com/tools",
    },
    "uses-permission": [
      {
        $: {
          "android:name": "android.permission.INTERNET",
          "tools:node": "remove",
        },
      },
    ],
  },
};

/**
 * Removes the INTERNET permission from Android release builds.
 * `blockedPermissions` would also remove it from debug builds, which need Metro.
 */
const withOfflineRelease: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    "android",
    async (modConfig) => {
      const { platformProjectRoot } = modConfig.modRequest;
      await XML.writeXMLAsync({
        path: join(platformProjectRoot, "app/src/release/AndroidManifest.xml"),
        xml: RELEASE_MANIFEST,
      });
      return modConfig;
    },
  ]);

export default withOfflineRelease;
