import type { Page } from "@playwright/test";

import { waitUntilLoaded } from "../../support/idle";
import type { Game, User } from "../../support/server-driver";
import { test } from "../../support/test";
import { DEMO_URL_VARIABLES, DemoServer } from "./demo-servers";
import type { DemoPhase } from "./demo-servers";

interface DemoSession {
  page: Page;
  user: User;
  /** Returns the route of the user's game whose name starts with `namePrefix`. */
  getGameRoute: (namePrefix: string) => Promise<string>;
  findGame: (namePrefix: string) => Promise<Game>;
}

interface DemoFixtures {
  phase: DemoPhase;
  demo: DemoServer;
  /** Launches the app as a test login. */
  openDemo: (loginName: string) => Promise<DemoSession>;
}

export const demoTest = test.extend<DemoFixtures>({
  phase: ["beforeLock", { option: true }],

  apiUrl: async ({ phase }, provide) => {
    const url = process.env[DEMO_URL_VARIABLES[phase]];
    if (!url) throw new Error(`The global set-up did not set ${DEMO_URL_VARIABLES[phase]}.`);
    await provide(url);
  },

  demo: ({ apiUrl }, provide) => provide(new DemoServer(apiUrl)),

  openDemo: ({ demo, openApp }, provide) =>
    provide(async (loginName) => {
      const user = await demo.signIn(loginName);
      const page = await openApp(user, "/", { notificationPermission: "granted" });
      await waitUntilLoaded(page);
      const findGame = (namePrefix: string) => demo.findGame(user, namePrefix);
      const getGameRoute = async (namePrefix: string) =>
        `/games/${(await findGame(namePrefix)).id}`;
      return { page, user, findGame, getGameRoute };
    }),
});
