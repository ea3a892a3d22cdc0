// These ship ES modules or JSX, so Jest has to compile them.
const COMPILED_PACKAGES = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "@react-navigation",
  "standard-navigation",
  "@shopify",
  "@gorhom",
  "ky",
  "victory-native",
  "d3-",
  "internmap",
];

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ["<rootDir>/src"],
  testEnvironment: "<rootDir>/testing/environment.js",
  transform: { "\\.mjs$": "babel-jest" },
  setupFiles: [
    "react-native-gesture-handler/jestSetup",
    "@shopify/react-native-skia/jestSetup",
  ],
  setupFilesAfterEnv: ["<rootDir>/testing/setUp.js"],
  moduleNameMapper: {
    "^~/(.*)$": "<rootDir>/src/$1",
    "^~testing/(.*)$": "<rootDir>/testing/$1",
  },
  transformIgnorePatterns: [
    `/node_modules/(?!${COMPILED_PACKAGES.join("|")})`,
    "/node_modules/@react-native/babel-preset/",
  ],
});

module.exports = {
  projects: [project("ios"), project("android")],
  // On a cold cache, modules are compiled during the first test.
  testTimeout: 120_000,
};
