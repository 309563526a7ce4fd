import { AndroidConfig, type ConfigPlugin, withAndroidStyles } from "expo/config-plugins";

/** Some makers' Android inverts an app's light theme in dark mode, unless the app refuses. */
const withoutForcedDark: ConfigPlugin = config =>
  withAndroidStyles(config, android => {
    android.modResults = AndroidConfig.Styles.assignStylesValue(android.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
      name: "android:forceDarkAllowed",
      value: "false",
      targetApi: "29",
    });
    return android;
  });

export default withoutForcedDark;
