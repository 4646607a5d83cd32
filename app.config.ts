import type { ExpoConfig } from "expo/config";

import en from "./assets/locales/en.json";
import ko from "./assets/locales/ko.json";

const APPLICATION_ID = process.env.HAIRPIN_APPLICATION_ID ?? "app.hairpin.rider";
const BACKGROUND_COLOR = "#161826";
const WIDGET_NAME = "RideWidget";
const WIDGET_DESCRIPTIONS = {
  en: en.android.widget_description,
  ko: ko.android.widget_description,
};
const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_KEY;
const iosGoogleMapsApiKey = process.env.GOOGLE_MAPS_IOS_KEY;
const sentryDsn = process.env.SENTRY_DSN;

const config: ExpoConfig = {
  name: "Hairpin",
  slug: "hairpin",
  scheme: "hairpin",
  version: "0.1.0",
  platforms: ["android", "ios"],
  orientation: "portrait",
  userInterfaceStyle: "dark",
  backgroundColor: BACKGROUND_COLOR,
  icon: "./assets/icon.png",
  locales: { en: "./assets/locales/en.json", ko: "./assets/locales/ko.json" },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    // A cloud backup would copy the routes in the local database off the phone.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/monochrome-icon.png",
      backgroundColor: "#2b2741",
    },
    // expo-task-manager schedules persisted jobs, which crash without this permission.
    permissions: ["android.permission.RECEIVE_BOOT_COMPLETED"],
    blockedPermissions: ["android.permission.SYSTEM_ALERT_WINDOW"],
  },
  plugins: [
    // Mods run in reverse order, so a plugin that changes another's output comes first.
    "./plugins/withoutBackgroundFetch",
    "./plugins/withoutPushNotifications",
    ["./plugins/withWidgetDescription", WIDGET_DESCRIPTIONS],
    [
      "expo-widgets",
      {
        bundleIdentifier: `${APPLICATION_ID}.widget`,
        groupIdentifier: `group.${APPLICATION_ID}`,
        widgets: [
          {
            name: WIDGET_NAME,
            displayName: "Hairpin",
            description: WIDGET_DESCRIPTIONS.en,
            ios: { supportedFamilies: ["systemSmall"], contentMarginsDisabled: true },
          },
        ],
      },
    ],
    [
      "react-native-android-widget",
      {
        widgets: [
          {
            name: WIDGET_NAME,
            label: "Hairpin",
            description: "@string/widget_description",
            previewImage: "./assets/widget-preview.png",
            minWidth: "110dp",
            minHeight: "110dp",
            targetCellWidth: 2,
            targetCellHeight: 2,
            resizeMode: "horizontal|vertical",
          },
        ],
      },
    ],
    [
      "expo-splash-screen",
      { image: "./assets/splash-icon.png", imageWidth: 120, backgroundColor: BACKGROUND_COLOR },
    ],
    [
      "expo-location",
      {
        locationWhenInUsePermission:
          "Hairpin records your route and distance during a ride that you start.",
        // A ride that the rider starts keeps recording in the background without "Always".
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: false,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    [
      "expo-image-picker",
      {
        cameraPermission: "Hairpin uses the camera for photos of your bikes and rides.",
        photosPermission: "Hairpin adds the photos that you choose to your bikes, rides and posts.",
        microphonePermission: false,
      },
    ],
    ["expo-secure-store", { faceIDPermission: false }],
    ["expo-localization", { supportedLocales: ["en", "ko"] }],
    ["react-native-maps", { androidGoogleMapsApiKey, iosGoogleMapsApiKey }],
    // The plugin adds a build step that uploads source maps, which fails without a Sentry project.
    ...(sentryDsn ? ["@sentry/react-native/expo"] : []),
  ],
  extra: {
    apiUrl: process.env.HAIRPIN_API_URL?.replace(/\/+$/, ""),
    sentryDsn,
    hasMapsKey: { android: Boolean(androidGoogleMapsApiKey), ios: Boolean(iosGoogleMapsApiKey) },
  },
};

export default config;
