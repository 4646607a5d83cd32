const expoPreset = require("jest-expo/jest-preset");

const [nodeModulesPattern, ...otherIgnorePatterns] = expoPreset.transformIgnorePatterns;
const ES_MODULE_PACKAGES = ["d3-.*", "internmap", "@shopify/flash-list", "@gorhom"];

module.exports = {
  preset: "jest-expo",
  resolver: "react-native-worklets/jest/resolver.js",
  roots: ["<rootDir>/src", "<rootDir>/scripts"],
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/src/$1" },
  setupFiles: ["react-native-gesture-handler/jestSetup.js"],
  setupFilesAfterEnv: ["<rootDir>/src/testing/setupJest.ts"],
  // The first render in a file also loads React Native's lazily required modules.
  testTimeout: 60_000,
  transformIgnorePatterns: [
    nodeModulesPattern.replace("(?!(", `(?!(${ES_MODULE_PACKAGES.join("|")}|`),
    ...otherIgnorePatterns,
  ],
};
