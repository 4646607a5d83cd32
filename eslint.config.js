const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const typescriptEslint = require("typescript-eslint");

const TEST_FILES = ["**/*.test.ts", "**/*.test.tsx", "src/testing/**"];

// Metro keeps unused exports, so each of these entry points adds unused code to the bundle.
const HEAVY_IMPORTS = [
  { regex: "^zod(?!/v3$)", message: "Import zod/v3: Zod 4 bundles all of its locales." },
  {
    regex: "^@hookform/resolvers/",
    message: "Use @/utils/createFormResolver: these adapters bundle react-hook-form twice.",
  },
  { regex: "^date-fns(/locale)?$", message: "Import by subpath, such as date-fns/format." },
];

/** Forbids files under the `target` directories of src/ to import the `from` directories. */
function forbidImports(target, from) {
  return { target: target.map((name) => `src/${name}`), from: from.map((name) => `src/${name}`) };
}

module.exports = defineConfig([
  globalIgnores(["android", "ios", "build", "server", "**/.expo", "**/dist", "src/api/generated"]),
  expoConfig,
  {
    rules: {
      // tsc reports these, and the rules parse node_modules, which triples the lint time.
      "import/default": "off",
      "import/export": "off",
      "import/named": "off",
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "import/order": [
        "error",
        {
          groups: ["builtin", "external", "internal", ["parent", "sibling", "index"]],
          "newlines-between": "always",
        },
      ],
    },
    settings: { "import/resolver": { typescript: true } },
  },
  {
    files: ["**/*.ts", "**/*.tsx"],
    ignores: [...TEST_FILES, "e2e/**/*.spec.ts", "**/*.check.ts"],
    languageOptions: {
      parser: typescriptEslint.parser,
      parserOptions: { project: "./tsconfig.json" },
    },
    rules: {
      "@typescript-eslint/explicit-function-return-type": [
        "error",
        { allowExpressions: true, allowTypedFunctionExpressions: true },
      ],
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-floating-promises": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
    },
  },
  {
    files: ["src/**"],
    ignores: TEST_FILES,
    rules: {
      "no-restricted-imports": ["error", { patterns: HEAVY_IMPORTS }],
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-restricted-paths": [
        "error",
        {
          zones: [
            { target: "src", from: ["dev", "e2e", "benchmarks", "src/testing"] },
            forbidImports(["navigation", "features", "components", "api", "hooks"], ["native"]),
            forbidImports(["features", "native"], ["navigation"]),
            forbidImports(
              ["components", "api", "services", "storage", "hooks"],
              ["features", "navigation"],
            ),
            forbidImports(
              ["theme", "utils"],
              ["api", "components", "features", "hooks", "navigation", "services"],
            ),
          ],
        },
      ],
    },
  },
  {
    files: ["src/features/**", "src/navigation/**"],
    ignores: TEST_FILES,
    rules: {
      "no-restricted-imports": [
        "error",
        {
          paths: [{ name: "react-native-paper", message: "Use the UI kit in @/components." }],
          patterns: HEAVY_IMPORTS,
        },
      ],
    },
  },
]);
