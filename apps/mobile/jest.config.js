// Dates in tests are shown in the zone of the app's main audience, on any machine.
process.env.TZ = "Europe/London";

// Packages that ship Flow need Babel. SWC compiles the other packages many times faster.
const FLOW_PACKAGES =
  "react-native/|@react-native/|@react-native-community/|react-native-view-shot/";
const ESM_PACKAGES =
  "expo(?!-router/build/)|@expo|react-native-|@react-native-|@gorhom/|@shopify/|@?tamagui/|standard-navigation/";

// Lazy imports, like Metro's inline requires, skip the modules that a test file never uses.
function createSwcTransform(parser) {
  return [
    "@swc/jest",
    {
      jsc: {
        parser,
        target: "es2022",
        transform: { react: { runtime: "automatic" }, useDefineForClassFields: false },
      },
      module: { type: "commonjs", lazy: { patterns: [".*"] } },
    },
  ];
}

function createProject(platform) {
  const { watchPlugins: _watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const swcPath = `/node_modules/(?!.*/node_modules/)(?!${FLOW_PACKAGES}).+`;
  return {
    ...preset,
    displayName: platform,
    testMatch: ["<rootDir>/test/**/*.test.ts?(x)"],
    resolver: "react-native-worklets/jest/resolver",
    globals: { EXPO_OS: platform },
    moduleNameMapper: {
      "^@/(.*)$": "<rootDir>/$1",
      "^axios$": require.resolve("axios"),
      "^lucide-react-native/icons/(.*)$": require
        .resolve("lucide-react-native/icons/x")
        .replace(/x\.js$/, () => "$1.js"),
    },
    transform: {
      [`${swcPath}\\.ts$`]: createSwcTransform({ syntax: "typescript" }),
      [`${swcPath}\\.tsx$`]: createSwcTransform({ syntax: "typescript", tsx: true }),
      [`${swcPath}\\.js$`]: createSwcTransform({ syntax: "ecmascript", jsx: true }),
      ...preset.transform,
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${FLOW_PACKAGES}|${ESM_PACKAGES})`,
      "/node_modules/@react-native/babel-preset/",
    ],
    setupFiles: [
      "<rootDir>/test/support/platform.js",
      ...preset.setupFiles,
      "react-native-gesture-handler/jestSetup",
    ],
    setupFilesAfterEnv: [
      "<rootDir>/test/support/native-mocks.ts",
      "<rootDir>/test/support/setup.ts",
    ],
    clearMocks: true,
    // Fake timers let findBy and waitFor skip retry delays, and keep the clock from ticking by itself.
    fakeTimers: { enableGlobally: true, now: Date.parse("2027-01-15T07:17:30Z") },
  };
}

module.exports = {
  projects: ["ios", "android"].map(createProject),
  // The first test in a file also pays for transforming the modules of its route.
  testTimeout: 120_000,
};
