const { defineConfig } = require("eslint/config");
const expo = require("eslint-config-expo/flat");
const globals = require("globals");

const SOURCE = ["app/**/*.tsx", "src/**/*.{ts,tsx}"];
const PURE = ["src/utils/**/*.ts", "src/core/**/*.ts"];
const SCREENS = "./src/domains/*/{components,hooks}/**";
const DEVICE = [
  "@react-native-async-storage/async-storage",
  "expo-clipboard",
  "expo-constants",
  "expo-crypto",
  "expo-file-system",
  "expo-haptics",
  "expo-sharing",
];

/** What each layer may not import. */
const layers = [
  [["./app/**"], ["./src/{components,services,store,theme,utils}/**"]],
  [["./src/store/**"], [SCREENS, "./src/{components,theme}/**"]],
  [["./src/services/**"], [SCREENS, "./src/{components,store,theme}/**"]],
  [["./src/components/**"], ["./src/{domains,services,store}/**"]],
  [["./src/{theme,utils}/**"], ["./src/{components,domains,services,store}/**"]],
  [["./src/core/**"], [SCREENS, "./src/{components,services,store,theme}/**"]],
];

module.exports = defineConfig([
  { ignores: [".expo", "android", "dist", "dist-phones", "ios", "test-results"] },
  expo,
  {
    rules: {
      "import/order": [
        "error",
        {
          alphabetize: { order: "asc", caseInsensitive: true },
          groups: ["builtin", "external", "internal", "parent", "sibling"],
          "newlines-between": "always",
          pathGroups: [{ pattern: "{@,@testing}/**", group: "internal" }],
        },
      ],
    },
  },
  {
    files: SOURCE,
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-explicit-any": "error",
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-restricted-paths": [
        "error",
        { zones: layers.map(([target, from]) => ({ target, from })) },
      ],
      "no-restricted-globals": ["error", "fetch", "XMLHttpRequest", "WebSocket", "EventSource"],
    },
  },
  {
    files: SOURCE,
    ignores: ["src/services/**"],
    rules: { "no-restricted-imports": ["error", { paths: DEVICE }] },
  },
  {
    files: PURE,
    rules: {
      "no-restricted-imports": [
        "error",
        { paths: DEVICE, patterns: ["react*", "expo*", "@expo/*"] },
      ],
    },
  },
  {
    files: SOURCE,
    ignores: ["src/theme/**"],
    rules: {
      "no-restricted-syntax": [
        "error",
        { selector: "Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]", message: "Use the palette." },
      ],
    },
  },
  { files: ["**/*.js"], languageOptions: { globals: globals.node } },
  { files: ["{bench,e2e}/**"], languageOptions: { globals: globals.browser } },
  { files: ["**/*.test.js", "testing/**"], languageOptions: { globals: globals.jest } },
]);
