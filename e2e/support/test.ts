import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { expect, test as baseTest } from "@playwright/test";
import type { BrowserContext, Page } from "@playwright/test";

import { FeedFile, TEAMS_PATH } from "./feed-file";
import { trackRequests } from "./idle";
import { startApiServer, startPreviewServer } from "./processes";
import { ServerDriver } from "./server-driver";
import type { User } from "./server-driver";
import { TIMES } from "./times";

const STARTUP_TIMEOUT_MS = 300_000;

interface DeviceOptions {
  timeZone?: string;
  /** The device's clock at launch. It then runs at the real rate. */
  deviceTime?: Date;
  hasDevPanel?: boolean;
  notificationPermission?: "undetermined" | "granted" | "denied";
}

interface TestFixtures {
  /** An empty server at `TIMES.start`, with the sample season imported. */
  server: ServerDriver;
  /** The server that `openApp` connects the app to. */
  apiUrl: string;
  users: Record<"sam" | "priya" | "dan", User>;
  /** Launches the app on a new device, signed in as `user` unless that is null. */
  openApp: (user: User | null, route?: string, options?: DeviceOptions) => Promise<Page>;
}

interface WorkerFixtures {
  previewUrl: string;
  apiProcess: { url: string; feedPath: string };
}

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  previewUrl: [
    // Playwright requires a destructuring pattern here, and an empty one fails lint.
    async ({ browser: _browser }, provide) => {
      const preview = await startPreviewServer();
      await provide(preview.url);
      await preview.stop();
    },
    { scope: "worker" },
  ],

  apiProcess: [
    async ({ browser: _browser }, provide) => {
      const feedDirectory = mkdtempSync(path.join(tmpdir(), "stillin-feed-"));
      const feedPath = path.join(feedDirectory, "fixtures.json");
      const api = await startApiServer({
        DEV_NOW: TIMES.start,
        FEED_FIXTURES_URL: feedPath,
        FEED_TEAMS_URL: TEAMS_PATH,
      });
      await provide({ url: api.url, feedPath });
      await api.stop();
      rmSync(feedDirectory, { recursive: true });
    },
    { scope: "worker", timeout: STARTUP_TIMEOUT_MS },
  ],

  server: async ({ apiProcess }, provide) => {
    const server = new ServerDriver(apiProcess.url, new FeedFile(apiProcess.feedPath));
    await server.resetData();
    await provide(server);
  },

  apiUrl: ({ server }, provide) => provide(server.url),

  users: async ({ server }, provide) => {
    await provide({
      sam: await server.createUser("Sam"),
      priya: await server.createUser("Priya"),
      dan: await server.createUser("Dan"),
    });
  },

  openApp: async ({ browser, apiUrl, previewUrl }, provide) => {
    const contexts: BrowserContext[] = [];
    const uncaughtErrors: Error[] = [];

    await provide(async (user, route = "/", options = {}) => {
      const {
        timeZone,
        deviceTime,
        hasDevPanel,
        notificationPermission = "undetermined",
      } = options;
      const localStorage = [
        { name: "dev-api-url", value: apiUrl },
        { name: "notification-permission", value: notificationPermission },
        { name: "dev-panel", value: hasDevPanel ? "shown" : "hidden" },
        ...(user ? [{ name: "session-token", value: user.token }] : []),
      ];
      const context = await browser.newContext({
        baseURL: previewUrl,
        storageState: { cookies: [], origins: [{ origin: previewUrl, localStorage }] },
        ...(timeZone && { timezoneId: timeZone }),
      });
      contexts.push(context);
      if (deviceTime) await context.clock.setSystemTime(deviceTime);
      const page = await context.newPage();
      trackRequests(page);
      page.on("pageerror", (error) => uncaughtErrors.push(error));
      await page.goto(route);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(uncaughtErrors).toEqual([]);
  },
});
