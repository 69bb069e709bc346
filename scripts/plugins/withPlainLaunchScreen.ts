import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidStyles,
} from "expo/config-plugins";

/** Removes the template's placeholder image from Android's launch screen. */
const withPlainLaunchScreen: ConfigPlugin = (config) =>
  withAndroidStyles(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.Styles.removeStylesItem({
      xml: modConfig.modResults,
      parent: { name: "Theme.App.SplashScreen", parent: "AppTheme" },
      name: "android:windowBackground",
    });
    return modConfig;
  });

export default withPlainLaunchScreen;
