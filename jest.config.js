const UNTRANSPILED_PACKAGES = [
  "(jest-)?react-native",
  "@react-native",
  "@react-navigation",
  "expo",
  "@expo",
  "standard-navigation",
];

const createProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ["<rootDir>/**/*.test.js"],
  // The app's own files go through React Compiler, as they do in a build.
  transform: {
    "^(?!.*node_modules).*\\.js$": [
      "babel-jest",
      {
        caller: {
          name: "metro",
          bundler: "jest",
          platform,
          supportsReactCompiler: true,
        },
      },
    ],
  },
  resolver: "react-native-worklets/jest/resolver.js",
  setupFiles: ["react-native-gesture-handler/jestSetup.js"],
  setupFilesAfterEnv: ["<rootDir>/dev/testing/jestSetup.js"],
  transformIgnorePatterns: [
    `/node_modules/(?!(${UNTRANSPILED_PACKAGES.join("|")}))`,
    "/node_modules/react-native-worklets/plugin/",
    "/node_modules/@react-native/babel-preset/",
  ],
  // The prebuilt gesture-handler files lack the worklet transform.
  moduleNameMapper: {
    "^react-native-gesture-handler$": "react-native-gesture-handler/src",
    "^react-native-gesture-handler/ReanimatedSwipeable$":
      "react-native-gesture-handler/src/components/ReanimatedSwipeable",
  },
});

module.exports = {
  projects: ["ios", "android"].map(createProject),
  // The first test of a file also pays for transforming React Native.
  testTimeout: 120_000,
};
