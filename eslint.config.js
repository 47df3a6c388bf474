import expo from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";

// Top to bottom: a layer of the app may import only from the layers after it.
const APP_LAYERS = ["navigation", "screens", "components", "state", "services", "data"].map((name) => `src/${name}`);
const PROGRAMS = ["src", "scanner", "server"];
const TESTS = ["**/*.test.{js,jsx}", "**/test-support/**"];

const zones = [
  ...APP_LAYERS.slice(1).map((target, index) => ({ target, from: APP_LAYERS.slice(0, index + 1) })),
  { target: "src/components", from: ["src/state", "src/data"] },
  { target: "src/theme.js", from: APP_LAYERS },
  ...PROGRAMS.map((target) => ({ target, from: PROGRAMS.filter((other) => other !== target) })),
  { target: ["core", "locales"], from: PROGRAMS },
];

export default defineConfig([
  globalIgnores(["dist/", "data/", "**/generated/", "test-results/", ".expo/"]),
  expo,
  {
    languageOptions: { ecmaVersion: "latest" },
    rules: {
      eqeqeq: ["error", "always", { null: "ignore" }],
      "no-unused-vars": ["error", { ignoreRestSiblings: true }],
      "prefer-const": "error",
      // These parse every imported package on each run, and misread packages that use export maps.
      "import/default": "off",
      "import/named": "off",
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "import/no-unresolved": ["error", { ignore: ["^[^.]", "/generated/"] }],
    },
  },
  {
    files: [...PROGRAMS, "core", "locales"].map((folder) => `${folder}/**`),
    ignores: TESTS,
    rules: { "import/no-restricted-paths": ["error", { zones }] },
  },
  {
    files: ["src/data/**", "core/**"],
    rules: { "no-restricted-imports": ["error", { patterns: ["react", "react-*", "expo", "expo-*"] }] },
  },
  {
    files: ["{bench,bin,e2e,scripts,server,test}/**", "*.{js,cjs}", ...TESTS],
    languageOptions: { globals: globals.node },
  },
  // Playwright's fixtures call a function named `use`, which is not React's hook.
  { files: ["e2e/**"], rules: { "react-hooks/rules-of-hooks": "off" } },
  { files: ["**/*.test.jsx", "test/jest/**"], languageOptions: { globals: globals.jest } },
]);
