// Dates in tests are shown in the zone of the app's main audience, on any machine.
process.env.TZ = "Europe/London";

const ALL_TESTS = "<rootDir>/test/**/*.test.ts?(x)";
// Every screen, and everything that depends on the platform: adapters, controls, links, navigation.
const PLATFORM_TESTS = [
  "**/test/{adapters,ui}/*.test.ts?(x)",
  "**/test/**/{screens,entry,route-guards,warm-links}.test.tsx",
];

const UNCOMPILED_PACKAGES =
  "expo(?!-router/build/)|@expo|@?react-native|@gorhom/|@shopify/|@?tamagui/|standard-navigation/";

const TYPESCRIPT = { syntax: "typescript" };
const TSX = { syntax: "typescript", tsx: true };
const FLOW = { syntax: "flow", jsx: true, components: true, enums: true };

// Like Metro's inline requires, lazy imports skip the modules that a test file never uses.
const LAZY_IMPORTS = { patterns: [".*"] };

// SWC compiles many times faster than the preset's Babel.
function createSwcTransform(parser, lazy = false) {
  return [
    "@swc/jest",
    {
      jsc: {
        parser,
        target: "es2022",
        transform: { react: { runtime: "automatic" }, useDefineForClassFields: false },
      },
      module: { type: "commonjs", lazy },
      // The default, an inline map, would be parsed with the module in every test file.
      sourceMaps: true,
    },
  ];
}

function createProject(displayName, platform, testMatch) {
  const { watchPlugins: _watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    displayName,
    testMatch,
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
      "/mobile/test/.+\\.tsx?$": createSwcTransform(TSX),
      "\\.ts$": createSwcTransform(TYPESCRIPT, LAZY_IMPORTS),
      "\\.tsx$": createSwcTransform(TSX, LAZY_IMPORTS),
      "\\.js$": createSwcTransform(FLOW, LAZY_IMPORTS),
      ...preset.transform,
    },
    transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED_PACKAGES})`],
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
  projects: [
    createProject("ios", "ios", [ALL_TESTS]),
    createProject("android", "android", PLATFORM_TESTS),
    // `npm test` leaves this project to CI.
    createProject("android-extended", "android", [
      ALL_TESTS,
      ...PLATFORM_TESTS.map((pattern) => `!${pattern}`),
    ]),
  ],
  // The first test in a file also pays for transforming the modules of its route.
  testTimeout: 120_000,
};
