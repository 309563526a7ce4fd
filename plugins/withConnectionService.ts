import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from "expo/config-plugins";

const PERMISSIONS = [
  "android.permission.FOREGROUND_SERVICE",
  "android.permission.FOREGROUND_SERVICE_SPECIAL_USE",
  // React Native takes a wake lock for the service's task, and the library does not declare this.
  "android.permission.WAKE_LOCK",
];

const SERVICE = {
  $: {
    "android:name": "com.asterinet.react.bgactions.RNBackgroundActionsTask",
    "android:exported": "false",
    // Android 15 stops a dataSync service after six hours, which is less than a shift.
    "android:foregroundServiceType": "specialUse",
  },
  property: {
    $: {
      "android:name": "android.app.PROPERTY_SPECIAL_USE_FGS_SUBTYPE",
      "android:value": "Holds the connection to the company's own server, to deliver work at once",
    },
  },
} as const;

/** Declares the foreground service of react-native-background-actions, which has no plugin. */
const withConnectionService: ConfigPlugin = config =>
  withAndroidManifest(AndroidConfig.Permissions.withPermissions(config, PERMISSIONS), android => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(android.modResults);
    const others = (application.service ?? []).filter(
      service => service.$["android:name"] !== SERVICE.$["android:name"]
    );
    application.service = [...others, SERVICE];
    return android;
  });

export default withConnectionService;
