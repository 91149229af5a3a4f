import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { expect, test as baseTest } from "@playwright/test";
import type { BrowserContext, Page } from "@playwright/test";

import { FeedFile, TEAMS_PATH } from "./feed-file";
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
}

interface TestFixtures {
  /** An empty server at `TIMES.start`, with the sample season imported. */
  server: ServerDriver;
  users: Record<"sam" | "priya" | "dan", User>;
  /** Launches the app on a new device, signed in as `user` unless that is null. */
  openApp: (user: User | null, route?: string, options?: DeviceOptions) => Promise<Page>;
}

interface WorkerFixtures {
  servers: { apiUrl: string; previewUrl: string; feedPath: string };
}

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  servers: [
    // Playwright requires a destructuring pattern here, and an empty one fails lint.
    async ({ browser: _browser }, provide) => {
      const feedDirectory = mkdtempSync(path.join(tmpdir(), "stillin-feed-"));
      const feedPath = path.join(feedDirectory, "fixtures.json");
      const preview = await startPreviewServer();
      const api = await startApiServer({
        DEV_NOW: TIMES.start,
        FEED_FIXTURES_URL: feedPath,
        FEED_TEAMS_URL: TEAMS_PATH,
      });
      await provide({ apiUrl: api.url, previewUrl: preview.url, feedPath });
      await Promise.all([api.stop(), preview.stop()]);
      rmSync(feedDirectory, { recursive: true });
    },
    { scope: "worker", timeout: STARTUP_TIMEOUT_MS },
  ],

  server: async ({ servers }, provide) => {
    const server = new ServerDriver(servers.apiUrl, new FeedFile(servers.feedPath));
    await server.resetData();
    await provide(server);
  },

  users: async ({ server }, provide) => {
    await provide({
      sam: await server.createUser("Sam"),
      priya: await server.createUser("Priya"),
      dan: await server.createUser("Dan"),
    });
  },

  openApp: async ({ browser, server, servers: { previewUrl } }, provide) => {
    const contexts: BrowserContext[] = [];
    const uncaughtErrors: Error[] = [];

    await provide(async (user, route = "/", { timeZone, deviceTime, hasDevPanel } = {}) => {
      const localStorage = [
        { name: "dev-api-url", value: server.url },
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
      page.on("pageerror", (error) => uncaughtErrors.push(error));
      await page.goto(route);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(uncaughtErrors).toEqual([]);
  },
});
