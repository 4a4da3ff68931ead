const { defineConfig } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const jestPlugin = require("eslint-plugin-jest");

const MISSING_IN_HERMES = "Hermes does not implement this API.";

const DEV_IMPORTS = {
  group: ["**/dev/**"],
  message: "Production code must not import dev/.",
};

const BARREL_IMPORTS = ["@expo/vector-icons", "date-fns"].map((name) => ({
  name,
  message: "Import the single module to keep the bundle small.",
}));

module.exports = defineConfig([
  { ignores: ["**/dist/", "**/.expo/", "screenshots/", "test-results/"] },
  expoConfig,
  {
    rules: {
      "no-shadow": "error",
      "no-nested-ternary": "error",
      "prefer-const": "error",
      "no-restricted-properties": [
        "error",
        {
          object: "Math",
          property: "random",
          message: "Draw through createDrawRecorder.",
        },
        { property: "toSorted", message: MISSING_IN_HERMES },
        { object: "Object", property: "groupBy", message: MISSING_IN_HERMES },
        ...["Segmenter", "PluralRules", "ListFormat", "RelativeTimeFormat"].map(
          (property) => ({
            object: "Intl",
            property,
            message: MISSING_IN_HERMES,
          }),
        ),
      ],
    },
  },
  {
    files: ["index.js", "App.js", "src/**", "modules/**"],
    ignores: ["**/*.test.js"],
    rules: {
      "no-restricted-imports": [
        "error",
        { paths: BARREL_IMPORTS, patterns: [DEV_IMPORTS] },
      ],
    },
  },
  {
    files: ["src/domain/**"],
    ignores: ["**/*.test.js"],
    rules: {
      "no-restricted-imports": [
        "error",
        {
          paths: BARREL_IMPORTS,
          patterns: [
            {
              regex: "^(?!\\./|\\.\\./config/|date-fns/|fast-deep-equal$)",
              message:
                "Domain code imports only domain/, config/ and pure libraries.",
            },
          ],
        },
      ],
    },
  },
  {
    files: ["**/*.test.js", "dev/testing/**"],
    ...jestPlugin.configs["flat/recommended"],
  },
  {
    files: [
      "**/*.config.js",
      "**/*.test.js",
      "e2e/**",
      "benchmarks/**",
      "dev/scripts/**",
    ],
    languageOptions: { globals: { __dirname: "readonly", Buffer: "readonly" } },
  },
]);
