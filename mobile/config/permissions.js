/** The texts of the iOS permission prompts, by language. Android provides its own. */
export const IOS_PERMISSION_TEXTS = {
  fr: {
    NSLocationWhenInUseUsageDescription:
      "Kolikry utilise votre position pour vous proposer des courses proches quand vous êtes en ligne, même écran verrouillé.",
    NSCameraUsageDescription:
      "Kolikry utilise l’appareil photo pour les documents et la photo de votre dossier.",
    NSPhotoLibraryUsageDescription:
      "Kolikry accède aux photos que vous choisissez pour votre dossier.",
  },
  en: {
    NSLocationWhenInUseUsageDescription:
      "Kolikry uses your position to offer you nearby deliveries while you are online, even with the screen locked.",
    NSCameraUsageDescription:
      "Kolikry uses the camera for the documents and the photo in your application.",
    NSPhotoLibraryUsageDescription:
      "Kolikry reads the photos that you choose for your application.",
  },
};

/** Android permissions that the project template or a library declares, but the app never uses. */
export const BLOCKED_ANDROID_PERMISSIONS = [
  "android.permission.READ_EXTERNAL_STORAGE",
  "android.permission.SYSTEM_ALERT_WINDOW",
  // From expo-secure-store's biometric support.
  "android.permission.USE_BIOMETRIC",
  "android.permission.USE_FINGERPRINT",
  // From expo-notifications' push support.
  "com.google.android.c2dm.permission.RECEIVE",
  // From expo-notifications' launcher badge support.
  "android.permission.READ_APP_BADGE",
  "com.anddoes.launcher.permission.UPDATE_COUNT",
  "com.htc.launcher.permission.READ_SETTINGS",
  "com.htc.launcher.permission.UPDATE_SHORTCUT",
  "com.huawei.android.launcher.permission.CHANGE_BADGE",
  "com.huawei.android.launcher.permission.READ_SETTINGS",
  "com.huawei.android.launcher.permission.WRITE_SETTINGS",
  "com.majeur.launcher.permission.UPDATE_BADGE",
  "com.oppo.launcher.permission.READ_SETTINGS",
  "com.oppo.launcher.permission.WRITE_SETTINGS",
  "com.sec.android.provider.badge.permission.READ",
  "com.sec.android.provider.badge.permission.WRITE",
  "com.sonyericsson.home.permission.BROADCAST_BADGE",
  "com.sonymobile.home.permission.PROVIDER_INSERT_BADGE",
  "me.everything.badger.permission.BADGE_COUNT_READ",
  "me.everything.badger.permission.BADGE_COUNT_WRITE",
];
