const PACKAGES_TO_COMPILE = [
  "(jest-)?react-native",
  "@react-native",
  "@react-navigation",
  "@shopify/flash-list",
  "@?expo",
  "gifted-charts-core",
  "standard-navigation",
];

const onPlatform = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  roots: ["<rootDir>/src"],
  testMatch: ["**/*.test.jsx"],
  setupFiles: ["react-native-gesture-handler/jestSetup", "<rootDir>/test/jest/native.js"],
  moduleNameMapper: { "/generated/": "<rootDir>/test/jest/asset.js" },
  transformIgnorePatterns: [`/node_modules/(?!${PACKAGES_TO_COMPILE.join("|")})`],
});

module.exports = { projects: ["ios", "android"].map(onPlatform), testTimeout: 300_000, maxWorkers: 2 };
