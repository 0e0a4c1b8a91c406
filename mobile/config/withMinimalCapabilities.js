import configPlugins from "expo/config-plugins.js";

const { withAndroidManifest, withEntitlementsPlist, withInfoPlist, withPlugins } = configPlugins;

const STORAGE_PERMISSION = "android.permission.WRITE_EXTERNAL_STORAGE";
const ANDROID_9_API_LEVEL = "28";

/** expo-notifications adds the push entitlement, but every notification here is local. */
function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (mod) => {
    delete mod.modResults["aps-environment"];
    return mod;
  });
}

/** expo-task-manager adds the "fetch" mode, but the only task here is the location task. */
function withoutBackgroundFetch(config) {
  return withInfoPlist(config, (mod) => {
    const modes = mod.modResults.UIBackgroundModes;
    mod.modResults.UIBackgroundModes = modes.filter((mode) => mode !== "fetch");
    return mod;
  });
}

/** expo-image-picker cannot open the camera without this permission, up to Android 9. */
function withLegacyStoragePermission(config) {
  return withAndroidManifest(config, (mod) => {
    const permissions = mod.modResults.manifest["uses-permission"];
    const permission = permissions.find(({ $ }) => $["android:name"] === STORAGE_PERMISSION);
    permission.$["android:maxSdkVersion"] = ANDROID_9_API_LEVEL;
    permission.$["tools:replace"] = "android:maxSdkVersion";
    return mod;
  });
}

/** Config plugin. It must be listed first, because mods run in reverse order. */
export function withMinimalCapabilities(config) {
  return withPlugins(config, [
    withoutPushEntitlement,
    withoutBackgroundFetch,
    withLegacyStoragePermission,
  ]);
}
