import { DEFAULT_LOCALE, LOCALES } from "@kolikry/domain";
import { COLORS } from "../constants/theme.js";
import { BLOCKED_ANDROID_PERMISSIONS, IOS_PERMISSION_TEXTS } from "./permissions.js";
import { withMinimalCapabilities } from "./withMinimalCapabilities.js";

const APP_VERSION = "1.0.0";

// Each `false` turns off a permission or a background mode that the plugin adds by default.
function listPlugins({ assetDirectory, androidMapKey }) {
  const notificationIcon = `${assetDirectory}/notification-icon.png`;
  return [
    withMinimalCapabilities,
    [
      "expo-location",
      {
        isAndroidForegroundServiceEnabled: true,
        isIosBackgroundLocationEnabled: true,
        androidForegroundServiceIcon: notificationIcon,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      "expo-notifications",
      { icon: notificationIcon, color: COLORS.brand, sounds: [`${assetDirectory}/offer.wav`] },
    ],
    [
      "expo-audio",
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    ["expo-image-picker", { microphonePermission: false }],
    ["expo-secure-store", { faceIDPermission: false }],
    ["expo-localization", { supportedLocales: LOCALES }],
    [
      "expo-splash-screen",
      {
        image: `${assetDirectory}/splash-icon.png`,
        imageWidth: 120,
        backgroundColor: COLORS.brand,
      },
    ],
    ["react-native-maps", { androidGoogleMapsApiKey: androidMapKey }],
  ];
}

/** Returns the Expo config. `assetDirectory` is relative to the project that calls this. */
export function createExpoConfig(settings) {
  const { identifier, apiUrl, supportEmail, androidMapKey } = settings;
  const { buildNumber = 1, assetDirectory = "./assets" } = settings;
  return {
    name: "Kolikry",
    slug: "kolikry",
    version: APP_VERSION,
    platforms: ["android", "ios"],
    orientation: "portrait",
    icon: `${assetDirectory}/icon.png`,
    primaryColor: COLORS.brand,
    locales: Object.fromEntries(
      LOCALES.map((locale) => [locale, { ios: IOS_PERMISSION_TEXTS[locale] }]),
    ),
    ios: {
      bundleIdentifier: identifier,
      buildNumber: String(buildNumber),
      userInterfaceStyle: "light",
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        CFBundleDevelopmentRegion: DEFAULT_LOCALE,
        // A debug build needs the local network to reach the bundler.
        NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
        ...IOS_PERMISSION_TEXTS[DEFAULT_LOCALE],
      },
    },
    android: {
      package: identifier,
      versionCode: buildNumber,
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: `${assetDirectory}/adaptive-icon.png`,
        monochromeImage: `${assetDirectory}/adaptive-icon.png`,
        backgroundColor: COLORS.brand,
      },
      // expo-task-manager schedules persisted jobs, which crash without this permission.
      permissions: ["android.permission.RECEIVE_BOOT_COMPLETED"],
      blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
    },
    plugins: listPlugins({ assetDirectory, androidMapKey }),
    extra: { apiUrl, supportEmail, appVersion: APP_VERSION, hasMapKey: Boolean(androidMapKey) },
  };
}
