import { createPlatformProject } from "./test/support/platformProject.js";

const SERVICES_SETUP_FILE = "<rootDir>/test/support/setupServices.js";

// These tests import no React Native code, so they need no platform preset.
const NODE_PROJECT = {
  displayName: "node",
  testMatch: ["<rootDir>/test/{config,services,utils}/**/*.test.js"],
  testEnvironmentOptions: { customExportConditions: ["react-native"] },
  setupFilesAfterEnv: [SERVICES_SETUP_FILE],
};

const PLATFORM_PROJECTS = ["android", "ios"].map(createPlatformProject).map((project) => ({
  ...project,
  testMatch: ["<rootDir>/test/**/*.test.js"],
  testPathIgnorePatterns: ["<rootDir>/test/(config|services|utils)/"],
  // Jest runs `afterEach` hooks in the order of their definition, and screens must unmount first.
  setupFilesAfterEnv: [...project.setupFilesAfterEnv, SERVICES_SETUP_FILE],
}));

export default {
  // The "test" script runs one process per project instead of workers. Jest kills a worker that
  // takes over 500 ms to exit, and freeing React Native's heap takes longer on a busy CPU.
  maxWorkers: 1,
  // With a cold cache, a test also compiles the modules that it is the first to use.
  testTimeout: 180_000,
  projects: [NODE_PROJECT, ...PLATFORM_PROJECTS],
};
