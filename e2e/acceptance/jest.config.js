import { createPlatformProject } from "@kolikry/mobile/test/support/platformProject.js";

const project = createPlatformProject("android");

export default {
  ...project,
  setupFilesAfterEnv: [...project.setupFilesAfterEnv, "<rootDir>/setup.js"],
  // With a cold cache, the first test also compiles the modules that it uses.
  testTimeout: 180_000,
};
