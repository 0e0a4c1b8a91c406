import { fileURLToPath } from "node:url";
import expoPreset from "jest-expo/jest-preset.js";

// The preset would compile these files, although they are plain CommonJS.
const PREBUILT_FILE_PATTERNS = [
  "/node_modules/.+/lib/commonjs/.+\\.js$",
  "/node_modules/expo/virtual/streams\\.js$",
  "/node_modules/react-native/Libraries/Renderer/implementations/",
];

/** Returns the Jest options that render the app's screens on `platform`, "android" or "ios". */
export function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    transformIgnorePatterns: [...expoPreset.transformIgnorePatterns, ...PREBUILT_FILE_PATTERNS],
    setupFiles: ["react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: [fileURLToPath(new URL("setupScreens.js", import.meta.url))],
  };
}
