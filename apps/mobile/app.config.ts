import type { ExpoConfig } from "expo/config";

const PAGE = "#191919";
const APP_ID = process.env.APP_ID ?? "org.example.githubissueclient";

const config: ExpoConfig = {
  name: "Github Issue Client",
  slug: "github-issue-client",
  scheme: "github-issue-client",
  version: "0.3.0",
  icon: "./assets/icon.png",
  userInterfaceStyle: "dark",
  backgroundColor: PAGE,
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    infoPlist: { ITSAppUsesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    // The cache holds private issues, which do not belong in a cloud backup.
    allowBackup: false,
    // Expo's template asks for these, and the app needs none.
    blockedPermissions: [
      "READ_EXTERNAL_STORAGE",
      "WRITE_EXTERNAL_STORAGE",
      "SYSTEM_ALERT_WINDOW",
    ].map((name) => `android.permission.${name}`),
    adaptiveIcon: {
      backgroundColor: PAGE,
      foregroundImage: "./assets/mark.png",
      monochromeImage: "./assets/mark.png",
    },
  },
  web: { output: "single", favicon: "./assets/icon.png" },
  plugins: [
    ["expo-router", { asyncRoutes: false }],
    ["expo-splash-screen", { backgroundColor: PAGE, image: "./assets/mark.png", imageWidth: 160 }],
    ["expo-secure-store", { faceIDPermission: false }],
    "expo-font",
    "expo-image",
    "expo-system-ui",
    "./plugins/with-no-ios-backup.ts",
    "./plugins/with-plain-punctuation.ts",
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
};

export default config;
