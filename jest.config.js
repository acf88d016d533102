const { availableParallelism } = require("node:os");

const NATIVE_DIRECTORIES = "src/(components|context|hooks|navigation|screens|services)/";

const TRANSFORMED_PACKAGES = [
  "react-native",
  "@react-native",
  "@react-navigation",
  "standard-navigation",
  "expo",
  "@expo",
  "@shopify/flash-list",
  "@reduxjs",
  "immer",
  "react-redux",
];

const sharedOptions = {
  roots: ["<rootDir>/src", "<rootDir>/dev", "<rootDir>/test"],
  testMatch: ["**/*.test.js"],
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSFORMED_PACKAGES.join("|")})`,
    "/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/",
  ],
  moduleNameMapper: {
    "^lucide-react-native/icons/(.*)$": "<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js",
  },
};

function defineNativeProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: [`<rootDir>/${NATIVE_DIRECTORIES}**/*.test.js`],
    // Screens are tested as they ship, compiled by React Compiler.
    transform: {
      "\\.[jt]sx?$": [
        "babel-jest",
        { caller: { name: "metro", bundler: "jest", platform, supportsReactCompiler: true } },
      ],
    },
    resolver: "react-native-worklets/jest/resolver",
    setupFiles: ["react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: ["<rootDir>/test/setupNative.js"],
  };
}

module.exports = {
  testTimeout: 30_000,
  // Each screen test file loads the whole app, and Node does not free those modules.
  workerIdleMemoryLimit: "1500MB",
  maxWorkers: Math.min(availableParallelism(), 4),
  projects: [
    { ...sharedOptions, displayName: "logic", preset: "jest-expo/node", testPathIgnorePatterns: [NATIVE_DIRECTORIES] },
    defineNativeProject("ios"),
    defineNativeProject("android"),
  ],
};
