// Jest loads React Native and the app again for each test file, and V8 optimizes them again.
// That costs more than a suite's tests do, so all screen suites run from this one file.
import { readdirSync } from "node:fs";

const suiteFileNames = readdirSync(__dirname).filter((fileName) => fileName.endsWith(".suite.js"));

// The preset's mocks record every call, which would retain each rendered tree.
afterEach(() => jest.clearAllMocks());

describe.each(suiteFileNames)("%s", (fileName) => {
  jest.requireActual(`./${fileName}`);
});
