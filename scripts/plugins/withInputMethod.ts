import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
} from "expo/config-plugins";

const SERVICE_NAME = "app.precisionkeyboard.shell.PrecisionKeyboardService";

const SERVICE = {
  $: {
    "android:name": SERVICE_NAME,
    "android:label": "@string/app_name",
    "android:permission": "android.permission.BIND_INPUT_METHOD",
    "android:exported": "true" as const,
  },
  "intent-filter": [
    { action: [{ $: { "android:name": "android.view.InputMethod" } }] },
  ],
  "meta-data": [
    {
      $: {
        "android:name": "android.view.im",
        "android:resource": "@xml/method",
      },
    },
  ],
};

/** Declares the keyboard's service in the Android manifest. */
const withInputMethod: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(
      modConfig.modResults,
    );
    const otherServices = (application.service ?? []).filter(
      (service) => service.$["android:name"] !== SERVICE_NAME,
    );
    application.service = [...otherServices, SERVICE];
    return modConfig;
  });

export default withInputMethod;
