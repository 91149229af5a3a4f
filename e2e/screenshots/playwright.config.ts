import { defineConfig } from "@playwright/test";

import baseConfig from "../playwright.config";

export default defineConfig(baseConfig, {
  testDir: ".",
  outputDir: "../test-results",
  globalSetup: "./support/demo-servers.ts",
  timeout: 600_000,
  use: {
    contextOptions: { reducedMotion: "reduce" },
  },
});
