const TEST_OPTIONS = {
  // A module is compiled and evaluated on its first use, and a test uses few of those it imports.
  lazyImports: () => true,
  // The profile of the phone bundles. Under Jest the preset would otherwise compile to ES5.
  unstable_transformProfile: "hermes-stable",
};

export default {
  presets: ["babel-preset-expo"],
  env: { test: { presets: [["babel-preset-expo", TEST_OPTIONS]] } },
};
