// Lets Expo load the TypeScript files that this config imports or names.
import "tsx/cjs";

import type { ExpoConfig } from "expo/config";

import { PALETTES } from "./src/keyboard/config/palette";

const APP_IDENTIFIER = "app.precisionkeyboard";
const BUILD_NUMBER = 2;

const config: ExpoConfig = {
  name: "Precision Keyboard",
  slug: "precision-keyboard",
  version: "1.1.0",
  platforms: ["ios", "android"],
  orientation: "default",
  userInterfaceStyle: "automatic",
  primaryColor: PALETTES.light.primary,
  icon: "./assets/icon.png",
  updates: { enabled: false },
  ios: {
    bundleIdentifier: APP_IDENTIFIER,
    buildNumber: String(BUILD_NUMBER),
    appleTeamId: process.env.APPLE_TEAM_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    entitlements: {
      "com.apple.security.application-groups": [`group.${APP_IDENTIFIER}`],
    },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: [
        {
          NSPrivacyAccessedAPIType: "NSPrivacyAccessedAPICategoryUserDefaults",
          // The app group's defaults and the app's own.
          NSPrivacyAccessedAPITypeReasons: ["1C8F.1", "CA92.1"],
        },
      ],
    },
  },
  android: {
    package: APP_IDENTIFIER,
    versionCode: BUILD_NUMBER,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/icon-foreground.png",
      monochromeImage: "./assets/icon-monochrome.png",
      backgroundColor: PALETTES.dark.background,
    },
    // Expo's template and libraries declare these; the app uses none.
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.VIBRATE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
    ],
  },
  plugins: [
    [
      "expo-build-properties",
      {
        // Without it, an app built with the iOS 27 SDK crashes at launch.
        ios: { enableSceneSupport: true },
        android: {
          enableMinifyInReleaseBuilds: true,
          enableShrinkResourcesInReleaseBuilds: true,
          // R8's optimizer breaks the reflection that converts Expo modules' arguments.
          extraProguardRules: "-keep class expo.modules.** { *; }",
        },
      },
    ],
    // The app is in English, and a mirrored layout would reverse its keyboards.
    ["expo-localization", { supportsRTL: false }],
    ["@bacons/apple-targets", { root: "./native/ios" }],
    "./scripts/plugins/withSharedSwiftSources.ts",
    "./scripts/plugins/withInputMethod.ts",
    "./scripts/plugins/withDataExtractionRules.ts",
    "./scripts/plugins/withOfflineRelease.ts",
    "./scripts/plugins/withGradleScripts.ts",
    "./scripts/plugins/withPlainLaunchScreen.ts",
  ],
};

export default config;
