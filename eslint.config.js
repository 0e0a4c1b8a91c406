import js from "@eslint/js";
import importPlugin from "eslint-plugin-import";
import react from "eslint-plugin-react";
import reactHooks from "eslint-plugin-react-hooks";
import globals from "globals";

const TOOLING_WORKSPACES = ["dev", "e2e", "bench"];
const PRODUCT_WORKSPACES = ["mobile", "server", "backoffice"];

/** Returns a config that forbids `files` of `workspace` to import higher layers. */
function restrictImports(workspace, files, forbiddenPatterns = []) {
  const forbiddenWorkspaces = [...TOOLING_WORKSPACES, ...PRODUCT_WORKSPACES].filter(
    (name) => name !== workspace,
  );
  const group = [...forbiddenWorkspaces.map((name) => `@kolikry/${name}*`), ...forbiddenPatterns];
  const message = "Imports point one way; see docs/architecture.md.";
  return {
    files,
    rules: { "no-restricted-imports": ["error", { patterns: [{ group, message }] }] },
  };
}

export default [
  { ignores: ["**/dist/", "**/.cache/", "**/.expo/", "**/android/", "**/ios/"] },
  js.configs.recommended,
  {
    files: ["**/*.{js,jsx}"],
    plugins: { import: importPlugin },
    languageOptions: {
      globals: globals.node,
      parserOptions: { ecmaVersion: "latest", ecmaFeatures: { jsx: true } },
    },
    settings: {
      "import/extensions": [".js", ".jsx"],
      "import/ignore": ["node_modules/(?!@kolikry)"],
      "import/resolver": { node: { extensions: [".js", ".jsx"] } },
    },
    rules: {
      curly: ["error", "multi-line"],
      eqeqeq: "error",
      "no-nested-ternary": "error",
      "no-shadow": "error",
      "no-unused-vars": ["error", { ignoreRestSiblings: true }],
      "prefer-const": "error",
      "import/named": "error",
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-duplicates": "error",
      "import/no-extraneous-dependencies": "error",
      "import/no-relative-packages": "error",
      "import/no-unresolved": ["error", { ignore: ["^(?!\\.|@kolikry)"] }],
    },
  },
  {
    files: ["{mobile,backoffice,dev/phone,dev/preview,e2e/acceptance}/**/*.{js,jsx}"],
    plugins: { react, "react-hooks": reactHooks },
    settings: { react: { version: "detect" } },
    rules: {
      ...react.configs.recommended.rules,
      ...react.configs["jsx-runtime"].rules,
      "react/prop-types": "off",
      "react-hooks/exhaustive-deps": "error",
      "react-hooks/rules-of-hooks": "error",
    },
  },
  {
    files: ["{backoffice,dev/preview,dev/screenshots,e2e/backoffice}/**/*.{js,jsx}"],
    languageOptions: { globals: globals.browser },
  },
  {
    files: ["{mobile/test,e2e/acceptance}/**/*.js"],
    languageOptions: { globals: globals.jest },
  },
  {
    files: ["mobile/**/*.js"],
    ignores: ["mobile/constants/**", "mobile/test/**"],
    languageOptions: { globals: { __DEV__: "readonly" } },
    rules: {
      "no-restricted-syntax": [
        "error",
        {
          selector: "Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\(|Montserrat)/i]",
          message: "Colour and font literals belong in mobile/constants/.",
        },
        {
          selector: "Property[key.name=/^font(Family|Size|Weight)$/] > Literal",
          message: "Font literals belong in mobile/constants/.",
        },
      ],
    },
  },
  restrictImports("domain", ["domain/**"]),
  restrictImports("backoffice", ["backoffice/**"]),
  restrictImports("mobile", ["mobile/**"]),
  restrictImports("mobile", ["mobile/{screens,components}/**"], ["**/services/*", "**/device/*"]),
  restrictImports("mobile", ["mobile/hooks/**"], ["**/screens/*", "**/device/*"]),
  restrictImports(
    "mobile",
    ["mobile/services/**"],
    ["react", "react-native*", "expo*", "**/device/*", "**/hooks/*", "**/screens/*"],
  ),
  restrictImports("server", ["server/**"]),
  restrictImports("server", ["server/src/*/routes.js"], ["**/queries.js"]),
  restrictImports("server", ["server/src/*/service.js"], ["**/routes.js"]),
  restrictImports("server", ["server/src/*/queries.js"], ["**/routes.js", "**/service.js"]),
];
