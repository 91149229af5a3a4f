import { expect } from "@playwright/test";

import { getButton, getText, openTab, pressButton, readPersistedCache } from "../support/screen";
import { GAME_NAME } from "../support/server-driver";
import { test } from "../support/test";

test("a cold start offline shows the cached game and disables Make pick", async ({
  server,
  users: { sam, priya },
  openApp,
}) => {
  const game = await server.createActiveGame([sam, priya]);
  const page = await openApp(sam, `/games/${game.id}`);
  await expect(getButton(page, "Make pick")).toBeEnabled();
  await expect(getText(page, "Crystal Palace")).toBeVisible();
  // The cache is written at intervals. These strings come from the game, fixtures and teams.
  for (const text of [GAME_NAME, "homeTeamId", "Crystal Palace"]) {
    await expect.poll(() => readPersistedCache(page)).toContain(text);
  }

  // A phone has its bundle installed, so the preview's own files bypass the offline network.
  const previewOrigin = new URL(page.url()).origin;
  await page.route(`${previewOrigin}/**`, async (route) =>
    route.fulfill({ response: await route.fetch() }),
  );
  await page.context().setOffline(true);
  await page.goto("/");
  await pressButton(page, new RegExp(GAME_NAME));

  await expect(page).toHaveURL(`/games/${game.id}`);
  await expect(getText(page, "Crystal Palace")).toBeVisible();
  await expect(getText(page, /Last updated/)).toBeVisible();
  await expect(getButton(page, "Make pick")).toBeDisabled();
  await expect(getText(page, "Connect to make picks")).toBeVisible();
});

test("usage sharing is off by default and stays on after a restart", async ({
  users: { sam },
  openApp,
}) => {
  const page = await openApp(sam);
  const usageSwitch = page.getByRole("switch", { name: /Share usage data/ });
  await openTab(page, "Settings");
  await expect(usageSwitch).not.toBeChecked();

  const save = page.waitForResponse(
    (response) => response.request().postData()?.includes('"shareUsage":true') === true,
  );
  await usageSwitch.click();
  expect((await save).status()).toBe(200);
  await page.goto("/");

  await openTab(page, "Settings");
  await expect(usageSwitch).toBeChecked();
});
