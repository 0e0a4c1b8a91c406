const REQUIRED_VARIABLES = ["APP_IDENTIFIER", "EXPO_PUBLIC_API_URL", "EXPO_PUBLIC_SUPPORT_EMAIL"];

/** Returns the settings of a release build. Throws if `environment` lacks one or has a bad one. */
export function readReleaseSettings(environment) {
  const missingNames = REQUIRED_VARIABLES.filter((name) => !environment[name]);
  if (missingNames.length > 0) {
    throw new Error(`Missing environment variables: ${missingNames.join(", ")}.`);
  }

  const apiUrl = environment.EXPO_PUBLIC_API_URL.replace(/\/+$/, "");
  if (!apiUrl.startsWith("https://") || !URL.canParse(apiUrl)) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an https:// URL, but is "${apiUrl}".`);
  }

  const buildNumber = Number(environment.APP_BUILD_NUMBER ?? 1);
  if (!Number.isInteger(buildNumber) || buildNumber < 1) {
    throw new Error(
      `APP_BUILD_NUMBER must be a positive integer, but is "${environment.APP_BUILD_NUMBER}".`,
    );
  }

  return {
    identifier: environment.APP_IDENTIFIER,
    buildNumber,
    apiUrl,
    supportEmail: environment.EXPO_PUBLIC_SUPPORT_EMAIL,
    androidMapKey: environment.GOOGLE_MAPS_ANDROID_KEY,
  };
}
