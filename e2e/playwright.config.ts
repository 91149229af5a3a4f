import { defineConfig } from "@playwright/test";

import { findChromium } from "../scripts/find-chromium.mjs";
import { CHROMIUM_ARGUMENTS } from "./support/chromium-arguments";

export default defineConfig({
  testDir: "tests",
  fullyParallel: true,
  forbidOnly: true,
  // Each worker runs its own server and browser.
  workers: 2,
  reporter: "list",
  // Every wait is on a condition, so long timeouts cost time only when a test fails.
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    launchOptions: { executablePath: findChromium(), args: CHROMIUM_ARGUMENTS },
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    locale: "en-GB",
    timezoneId: "Europe/London",
    screenshot: "only-on-failure",
  },
});
