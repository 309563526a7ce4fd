import type { ExpoConfig } from "expo/config";

// The canvas colours of src/theme.ts, which Expo's config loader cannot import.
const LIGHT_CANVAS = "#f1f4f3";
const DARK_CANVAS = "#1c1a17";

const config: ExpoConfig = {
  name: "Team Tasks",
  slug: "team-tasks",
  scheme: "teamtasks",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  ios: {
    bundleIdentifier: "com.example.teamtasks",
    supportsTablet: true,
    infoPlist: {
      NSLocalNetworkUsageDescription:
        "Team Tasks connects to your company's server on this network.",
    },
  },
  android: {
    package: "com.example.teamtasks",
    adaptiveIcon: {
      foregroundImage: "./assets/mark.png",
      monochromeImage: "./assets/mark.png",
      backgroundColor: "#0e4f49",
    },
    // A backup would take the text of scheduled reminders off a shared handheld.
    allowBackup: false,
    // Without them a reminder may ring an hour late. Android 12 grants the first at install, and
    // later versions the second.
    permissions: ["android.permission.SCHEDULE_EXACT_ALARM", "android.permission.USE_EXACT_ALARM"],
    blockedPermissions: [
      "android.permission.RECORD_AUDIO",
      "android.permission.SYSTEM_ALERT_WINDOW",
    ],
  },
  web: { output: "single", favicon: "./assets/favicon.png" },
  experiments: { baseUrl: "/app" },
  plugins: [
    // A plugin sees the changes of those listed after it, so ours come first.
    "./plugins/withConnectionService.ts",
    "./plugins/withServerDependenciesOnly.ts",
    "./plugins/withoutForcedDark.ts",
    "./plugins/withoutRemotePush.ts",
    // Built with Xcode 27, an app without scenes crashes at launch.
    ["expo-build-properties", { ios: { enableSceneSupport: true } }],
    "expo-background-task",
    // The app's own theme shows behind the buttons, in place of a scrim in the system's.
    ["expo-navigation-bar", { enforceContrast: false }],
    ["expo-router", { sitemap: false }],
    // Uploads a release build's source maps, without which a crash's stack cannot be read.
    ...(process.env.SENTRY_AUTH_TOKEN ? ["@sentry/react-native/expo"] : []),
    ["expo-secure-store", { faceIDPermission: false }],
    ["expo-notifications", { icon: "./assets/notification.png", color: "#0e4f49" }],
    [
      "expo-image-picker",
      {
        cameraPermission: "Team Tasks uses the camera to photograph an issue that you report.",
        photosPermission: "Team Tasks attaches the photos that you choose to an issue.",
        microphonePermission: false,
      },
    ],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash.png",
        imageWidth: 120,
        backgroundColor: LIGHT_CANVAS,
        dark: { backgroundColor: DARK_CANVAS },
      },
    ],
  ],
};

export default config;
