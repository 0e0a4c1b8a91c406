export default {
  preset: "jest-expo/android",
  setupFiles: ["react-native-gesture-handler/jestSetup"],
  setupFilesAfterEnv: ["@kolikry/mobile/test/support/setup.js", "<rootDir>/setup.js"],
  // The first test also compiles React Native's lazily required modules.
  testTimeout: 180_000,
};
