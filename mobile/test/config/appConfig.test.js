import { execFileSync } from "node:child_process";
import { existsSync, readFileSync } from "node:fs";
import path from "node:path";
import { readReleaseSettings } from "../../config/releaseSettings.js";
import packageJson from "../../package.json";

const APP_DIRECTORY = path.resolve(__dirname, "../..");
const ENVIRONMENT = {
  APP_IDENTIFIER: "com.example.kolikry",
  EXPO_PUBLIC_API_URL: "https://api.example.com/",
  EXPO_PUBLIC_SUPPORT_EMAIL: "support@example.com",
  GOOGLE_MAPS_ANDROID_KEY: "map-key",
};

function introspectConfig() {
  const args = [require.resolve("expo/bin/cli"), "config", "--type", "introspect", "--json"];
  const env = { ...process.env, ...ENVIRONMENT, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };
  return JSON.parse(execFileSync(process.execPath, args, { cwd: APP_DIRECTORY, env }));
}

/** Returns the permissions that Gradle merges in from the manifest of `packageName`. */
function readLibraryPermissions(packageName) {
  const packageDirectory = path.join(APP_DIRECTORY, "../node_modules", packageName);
  const manifestPath = path.join(packageDirectory, "android/src/main/AndroidManifest.xml");
  if (!existsSync(manifestPath)) return [];
  const matches = readFileSync(manifestPath, "utf8").matchAll(/<uses-permission\s+\S+="(.+?)"/g);
  return [...matches].map(([, name]) => name);
}

describe("release settings", () => {
  test("every missing variable is named", () => {
    expect(() => readReleaseSettings({})).toThrow(
      "APP_IDENTIFIER, EXPO_PUBLIC_API_URL, EXPO_PUBLIC_SUPPORT_EMAIL",
    );
  });

  test.each([
    ["EXPO_PUBLIC_API_URL", "http://api.example.com"],
    ["EXPO_PUBLIC_API_URL", "api.example.com"],
    ["APP_BUILD_NUMBER", "1.2"],
  ])("%s=%s is refused", (name, value) => {
    expect(() => readReleaseSettings({ ...ENVIRONMENT, [name]: value })).toThrow(name);
  });
});

describe("the generated native configuration", () => {
  const config = introspectConfig();
  const { android, ios } = config._internal.modResults;
  const { manifest } = android.manifest;
  const iosPermissionKeys = Object.keys(ios.infoPlist).filter((key) =>
    /UsageDescription$/.test(key),
  );

  test("carries the settings of the environment", () => {
    expect(config).toMatchObject({
      android: { package: "com.example.kolikry" },
      ios: { bundleIdentifier: "com.example.kolikry" },
      extra: {
        apiUrl: "https://api.example.com",
        supportEmail: "support@example.com",
        hasMapKey: true,
      },
    });
  });

  test("gives the map key to Google Maps", () => {
    expect(manifest.application[0]["meta-data"]).toContainEqual({
      $: { "android:name": "com.google.android.geo.API_KEY", "android:value": "map-key" },
    });
  });

  test("asks Android only for the permissions that the app uses", () => {
    const permissions = new Set(
      Object.keys(packageJson.dependencies).flatMap(readLibraryPermissions),
    );
    for (const { $: attributes } of manifest["uses-permission"]) {
      if (attributes["tools:node"] === "remove") permissions.delete(attributes["android:name"]);
      else permissions.add(attributes["android:name"]);
    }

    expect([...permissions].map((name) => name.replace("android.permission.", "")).sort()).toEqual([
      "ACCESS_COARSE_LOCATION",
      "ACCESS_FINE_LOCATION",
      "ACCESS_NETWORK_STATE",
      "ACCESS_WIFI_STATE",
      "CAMERA",
      "FOREGROUND_SERVICE",
      "FOREGROUND_SERVICE_LOCATION",
      "INTERNET",
      "MODIFY_AUDIO_SETTINGS",
      "POST_NOTIFICATIONS",
      "RECEIVE_BOOT_COMPLETED",
      "VIBRATE",
      "WRITE_EXTERNAL_STORAGE",
    ]);
  });

  test("opts out of Android backup", () => {
    expect(manifest.application[0].$["android:allowBackup"]).toBe("false");
  });

  test("asks iOS only for the permissions that the app uses", () => {
    expect(iosPermissionKeys.toSorted()).toEqual([
      "NSCameraUsageDescription",
      "NSLocationWhenInUseUsageDescription",
      "NSPhotoLibraryUsageDescription",
    ]);
  });

  test.each(["fr", "en"])("explains each iOS permission in %s", (locale) => {
    expect(Object.keys(config.locales[locale].ios).sort()).toEqual(iosPermissionKeys.toSorted());
  });

  test("runs only location in the iOS background", () => {
    expect(ios.infoPlist.UIBackgroundModes).toEqual(["location"]);
  });

  test("needs no iOS entitlement", () => {
    expect(ios.entitlements).toEqual({});
  });

  test("allows no plain HTTP to the internet", () => {
    expect(manifest.application[0].$["android:usesCleartextTraffic"]).toBeUndefined();
    expect(ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  });
});
