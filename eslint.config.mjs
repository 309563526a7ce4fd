import js from "@eslint/js";
import { createTypeScriptImportResolver } from "eslint-import-resolver-typescript";
import importX from "eslint-plugin-import-x";
import reactHooks from "eslint-plugin-react-hooks";
import { defineConfig } from "eslint/config";
import globals from "globals";
import typescript from "typescript-eslint";

const SOURCE = ["{app,src,domain,server,bench,scripts}/**/*.{ts,tsx}", "index*.{ts,tsx}"];

/** Each of these may import only from those after it, and from src/lib. */
const APP_LAYERS = ["components", "hooks", "store", "api"].map(name => `src/${name}`);

const ZONES = [
  { target: "domain", from: ["app", "src", "server"] },
  { target: "server", from: ["app", "src"] },
  { target: "src", from: ["app", "server"] },
  { target: "app", from: "server" },
  ...APP_LAYERS.slice(1).map((target, above) => ({ target, from: APP_LAYERS.slice(0, above + 1) })),
  { target: "src/lib", from: "src", except: ["./lib"] },
  { target: "server/db", from: "server", except: ["./db", "./common"] },
];

export default defineConfig(
  { ignores: ["dist", ".expo", "test-results", "ios", "android"] },
  js.configs.recommended,
  typescript.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: {
      "@typescript-eslint/no-unused-vars": [
        "error",
        { argsIgnorePattern: "^_", ignoreRestSiblings: true },
      ],
    },
  },
  {
    // Config files and Jest's mock factories cannot use `import`.
    files: ["**/*.js", "test/**"],
    languageOptions: { globals: globals.jest },
    rules: { "@typescript-eslint/no-require-imports": "off" },
  },
  { files: ["public/**"], languageOptions: { globals: globals.browser } },
  { files: ["{app,src}/**"], extends: [reactHooks.configs.flat.recommended] },
  {
    files: SOURCE,
    plugins: { "import-x": importX },
    settings: {
      ...importX.flatConfigs.typescript.settings,
      "import-x/resolver-next": [createTypeScriptImportResolver()],
      "import-x/ignore": ["node_modules"],
    },
    rules: {
      "@typescript-eslint/consistent-type-imports": ["error", { disallowTypeAnnotations: false }],
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "import-x/no-cycle": ["error", { ignoreExternal: true, includeTypes: true }],
      "import-x/no-restricted-paths": ["error", { zones: ZONES }],
    },
  },
  {
    files: ["{app,src,domain}/**"],
    rules: {
      "no-restricted-imports": [
        "error",
        {
          patterns: [
            {
              regex: "^es-toolkit(/\\w+)?$",
              message: "Name the function, as in es-toolkit/array/compact, or Metro bundles all.",
            },
          ],
        },
      ],
    },
  },
  {
    files: ["{app,src}/**"],
    ignores: ["src/api/**"],
    rules: {
      "no-restricted-syntax": [
        "error",
        {
          selector:
            "Property[key.name='path'] > :matches(Literal[value=/^\\u002f/], TemplateLiteral[quasis.0.value.raw=/^\\u002f/])",
          message: "Only src/api holds the server's paths. Add a typed call there.",
        },
      ],
    },
  }
);
