import { expect } from "@playwright/test";

import {
  enterCode,
  getHeading,
  getPlayerRow,
  getText,
  openTab,
  pressButton,
  readPersistedCache,
  requestCode,
  signUp,
} from "../support/screen";
import { GAME_NAME } from "../support/server-driver";
import { test } from "../support/test";

test("a new user signs in with the mailed code and stays signed in after a restart", async ({
  server,
  openApp,
}) => {
  const page = await openApp(null);

  await signUp(page, server, "Alex");
  await expect(getText(page, "No games yet")).toBeVisible();

  await page.reload();
  await expect(getText(page, "No games yet")).toBeVisible();
});

test("an invite opened while signed out survives sign-in and the name step", async ({
  server,
  users: { sam },
  openApp,
}) => {
  const game = await server.createGame([sam]);
  const page = await openApp(null, `/join/${game.joinCode}`);

  await signUp(page, server, "Alex");
  await expect(getText(page, GAME_NAME)).toBeVisible();
  await pressButton(page, "Confirm");

  await openTab(page, "Players");
  await expect(getPlayerRow(page, "Alex")).toBeVisible();
});

test("a 401 returns to Welcome and clears the cache", async ({
  server,
  users: { sam },
  openApp,
}) => {
  await server.createGame([sam]);
  const page = await openApp(sam);
  await expect.poll(() => readPersistedCache(page)).toContain(GAME_NAME);
  await page.goto("about:blank");

  await server.sendRequest("DELETE", "/api/v1/auth/sessions/current", sam);
  await page.goto("/");

  await expect(getHeading(page, "Sign in or get started")).toBeVisible();
  await expect.poll(() => readPersistedCache(page)).not.toContain(GAME_NAME);
});

test("the dev panel shows the mailed code", async ({ openApp }) => {
  const page = await openApp(null, "/", { hasDevPanel: true });
  await requestCode(page, "alex@example.com");

  await pressButton(page, "Logins and mail");
  await openTab(page, "Mail");
  const subject = await getText(page, /^\d{6} is your Still In code$/).innerText();
  await page.keyboard.press("Escape");
  await enterCode(page, subject.slice(0, 6));

  await expect(getHeading(page, "What should we call you?")).toBeVisible();
});

test("the dev panel signs in with a test login", async ({ openApp }) => {
  const page = await openApp(null, "/", { hasDevPanel: true });

  await pressButton(page, "Logins and mail");
  await pressButton(page, /Priya/);

  await expect(getHeading(page, "My games")).toBeVisible();
});
