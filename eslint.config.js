const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const globals = require("globals");

const HERMES_MESSAGE = "Hermes does not implement this API, so it throws on a phone.";
const APIS_MISSING_FROM_HERMES = [
  { object: "Intl", property: "Segmenter" },
  { object: "Intl", property: "PluralRules" },
  { object: "Intl", property: "RelativeTimeFormat" },
  { object: "Intl", property: "ListFormat" },
  { object: "Object", property: "groupBy" },
  { object: "Map", property: "groupBy" },
  { property: "toSorted" },
].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE }));

// Metro does not tree-shake, so each of these entry points adds up to megabytes to the bundle.
const BARREL_IMPORTS = [
  { name: "lucide-react-native", message: "Import one icon, such as lucide-react-native/icons/heart." },
  { name: "date-fns", message: "Import one function, such as date-fns/format." },
  { name: "date-fns/locale", message: "Import one locale, such as date-fns/locale/ja." },
  {
    name: "@expo-google-fonts/baloo-2",
    message: "Import one weight, such as @expo-google-fonts/baloo-2/800ExtraBold.",
  },
  { name: "zod", message: "Import zod/v3." },
];

module.exports = defineConfig([
  globalIgnores(["**/dist/", "**/.expo/", "android/", "ios/", "server/", "test-results/", "src/api/generated/"]),
  expoConfig,
  {
    rules: {
      eqeqeq: ["error", "always", { null: "ignore" }],
      "no-empty": "error",
      "no-var": "error",
      "prefer-const": "error",
      "no-unused-vars": ["error", { argsIgnorePattern: "^_", ignoreRestSiblings: true }],
      "import/no-extraneous-dependencies": ["error", { packageDir: __dirname }],
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["index.js", "App.js", "src/**", "modules/**"],
    ignores: ["**/*.test.js"],
    rules: {
      "no-restricted-properties": ["error", ...APIS_MISSING_FROM_HERMES],
      "no-restricted-globals": ["error", { name: "__DEV__", message: "Pass the behaviour in from dev/index.js." }],
      "no-restricted-imports": [
        "error",
        {
          paths: BARREL_IMPORTS,
          patterns: [
            { regex: "^\\..*/(dev|test|e2e)/", message: "The release must work with this directory deleted." },
          ],
        },
      ],
      "no-restricted-syntax": [
        "error",
        {
          selector: "BinaryExpression > Literal[value='web'], Property[key.name='web']",
          message: "Inject a service, with a stand-in in dev/browser, instead of testing for the web platform.",
        },
      ],
    },
  },
  {
    files: ["**/*.test.js", "test/**"],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
  {
    files: ["**/*.config.js", "e2e/**", "plugins/**", "scripts/**"],
    languageOptions: { globals: globals.node },
    // Playwright's fixtures call a parameter named `use`, which is not React's hook.
    rules: { "react-hooks/rules-of-hooks": "off" },
  },
]);
