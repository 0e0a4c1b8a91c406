import { availableParallelism } from "node:os";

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
  // By default Jest leaves one core idle, which is half of a 2-core machine.
  maxWorkers: Math.max(2, availableParallelism() - 1),
  // The first test of a file also compiles React Native's lazily required modules.
  testTimeout: 60_000,
  projects: [createProject("android", []), createProject("ios", PLATFORM_INDEPENDENT_TESTS)],
};
