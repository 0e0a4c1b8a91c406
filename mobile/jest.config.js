// These suites load no platform code, so one project is enough for them.
const PLATFORM_INDEPENDENT_TESTS = [
  "<rootDir>/test/services/",
  "<rootDir>/test/config/",
  "<rootDir>/test/utils/",
];

function createProject(platform, testPathIgnorePatterns) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/test/**/*.test.js"],
    testPathIgnorePatterns,
    setupFiles: ["react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: ["<rootDir>/test/support/setup.js"],
  };
}

export default {
  // The first test of a file also compiles React Native's lazily required modules.
  testTimeout: 60_000,
  projects: [createProject("android", []), createProject("ios", PLATFORM_INDEPENDENT_TESTS)],
};
