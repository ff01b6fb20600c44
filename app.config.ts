import type { ExpoConfig } from "expo/config";
import { version } from "./package.json";

const APPLICATION_ID = "app.pierside.boarding";
const BRAND_COLOR = "#0b5cab";
/** The eMRTD application of ICAO 9303 Part 10. */
const PASSPORT_APPLICATION_ID = "A0000002471001";

const config: ExpoConfig = {
  name: "Pierside",
  slug: "pierside",
  scheme: "pierside",
  version,
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    infoPlist: { NSLocalNetworkUsageDescription: "Pierside syncs with its server on the ship’s network." },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: { foregroundImage: "./assets/adaptive-icon.png", backgroundColor: "#ffffff" },
    blockedPermissions: [
      "android.permission.ACCESS_WIFI_STATE",
      "android.permission.DOWNLOAD_WITHOUT_NOTIFICATION",
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.READ_MEDIA_IMAGES",
      "android.permission.RECORD_AUDIO",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.WAKE_LOCK",
      "android.permission.WRITE_EXTERNAL_STORAGE",
    ],
  },
  plugins: [
    [
      "@sentry/react-native/expo",
      { organization: process.env.SENTRY_ORG ?? "", project: process.env.SENTRY_PROJECT ?? "" },
    ],
    ["expo-router", { sitemap: false }],
    [
      "expo-splash-screen",
      { image: "./assets/splash-icon.png", imageWidth: 120, backgroundColor: BRAND_COLOR },
    ],
    ["expo-sqlite", { useSQLCipher: true }],
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-camera",
      {
        cameraPermission: "Pierside uses the camera to read booking QR codes and passports.",
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    ["expo-mlkit-ocr", { iosEngine: "vision" }],
    [
      "react-native-nfc-manager",
      {
        nfcPermission: "Pierside reads the passport’s chip to confirm the passenger’s identity.",
        selectIdentifiers: [PASSPORT_APPLICATION_ID],
        includeNdefEntitlement: false,
      },
    ],
  ],
  experiments: { reactCompiler: true, typedRoutes: true },
};

export default config;
