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
  // The preset transforms no .mjs file, and the d3 packages ship only those.
  transform: { "\\.mjs$": expoPreset.transform["\\.[jt]sx?$"] },
  transformIgnorePatterns: [
    nodeModulesPattern.replace("(?!(", `(?!(${ES_MODULE_PACKAGES.join("|")}|`),
    ...otherIgnorePatterns,
  ],
};
