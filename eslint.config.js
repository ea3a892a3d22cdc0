import js from "@eslint/js";
import importPlugin from "eslint-plugin-import";
import react from "eslint-plugin-react";
import reactHooks from "eslint-plugin-react-hooks";
import globals from "globals";

// Top to bottom: a folder may import only the folders after it.
const SERVER_LAYERS = [
  "demo",
  "intake",
  "workflows",
  "watches",
  "inbox",
  "sources",
  "delivery",
  "accounts",
  "plans",
  "policy",
  "platform",
];
const APP_LAYERS = [
  "app",
  "layout",
  "navigation",
  "scenes",
  "containers",
  "hooks",
  "stores",
  "notifications",
  "billing",
  "network",
  "storage",
  "components",
  "i18n",
  "theme",
  "lib",
];

function importsRunDownward(root, layers, prefix) {
  return layers.slice(1).map((layer, index) => ({
    files: [`${root}/${layer}/**/*.js`],
    ignores: ["**/*.test.js"],
    rules: {
      "no-restricted-imports": [
        "error",
        {
          patterns: [
            {
              regex: `^${prefix}(${layers.slice(0, index + 1).join("|")})(/|$)`,
              message: `${layer}/ may import only the folders below it.`,
            },
          ],
        },
      ],
    },
  }));
}

export default [
  { ignores: ["app/dist", "app/dist-native", "app/.expo"] },
  js.configs.recommended,
  {
    plugins: { import: importPlugin },
    rules: {
      eqeqeq: ["error", "always", { null: "ignore" }],
      "no-unused-vars": ["error", { ignoreRestSiblings: true }],
      "prefer-const": "error",
      "import/first": "error",
      "import/no-duplicates": "error",
    },
  },
  {
    ignores: ["app/src/**", "app/public/**"],
    languageOptions: { globals: globals.node },
  },
  {
    files: ["server/**", "contract/**"],
    settings: { "import/ignore": ["node_modules"] },
    rules: {
      "import/named": "error",
      "import/no-unresolved": ["error", { ignore: ["^[^.]"] }],
      "no-console": "error",
    },
  },
  // These pass functions to the browser to run.
  {
    files: ["e2e/**", "bench/**"],
    languageOptions: { globals: globals.browser },
  },
  {
    files: ["app/public/**"],
    languageOptions: { globals: globals.serviceworker },
  },
  {
    files: ["app/**/*.js"],
    plugins: { react, "react-hooks": reactHooks },
    settings: { react: { version: "detect" } },
    languageOptions: {
      parserOptions: { ecmaFeatures: { jsx: true } },
      globals: {
        ...globals["shared-node-browser"],
        require: "readonly",
        process: "readonly",
        __DEV__: "readonly",
      },
    },
    rules: {
      ...react.configs.recommended.rules,
      ...react.configs["jsx-runtime"].rules,
      "react/prop-types": "off",
      "react-hooks/rules-of-hooks": "error",
      "react-hooks/exhaustive-deps": "error",
      "no-console": "error",
    },
  },
  { files: ["app/**/*.web.js"], languageOptions: { globals: globals.browser } },
  {
    files: ["app/**/*.test.js", "app/testing/**"],
    languageOptions: { globals: globals.jest },
  },
  ...importsRunDownward("server", SERVER_LAYERS, "(\\.\\./)+"),
  ...importsRunDownward("app/src", APP_LAYERS, "(~/|(\\.\\./)+)"),
];
