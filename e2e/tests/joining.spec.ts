import { expect } from "@playwright/test";

import { getButton, getPlayerRow, getText, openTab, pressButton } from "../support/screen";
import { GAME_NAME } from "../support/server-driver";
import { test } from "../support/test";
import { TIMES } from "../support/times";

test("a created game has a 6-character code and is open on Home", async ({
  users: { sam },
  openApp,
}) => {
  const page = await openApp(sam);
  await pressButton(page, "Create game");

  await page.getByRole("textbox", { name: "Game name" }).fill(GAME_NAME);
  await pressButton(page, /Joining closes/);
  await page.getByTestId("date-time-picker").fill("2026-08-18T18:00");
  await pressButton(page, "Done");
  await pressButton(page, "Create game");

  await expect(page.getByLabel(/^Join code( [A-Z0-9]){6}$/)).toBeVisible();
  await expect(getText(page, "Joining closes Tue 18 Aug, 18:00")).toBeVisible();
  await page.goto("/");
  await expect(getText(getButton(page, new RegExp(GAME_NAME)), "Open")).toBeVisible();
});

test("a player who joins by code is on the Players tab", async ({
  server,
  users: { sam, priya },
  openApp,
}) => {
  const game = await server.createGame([sam]);
  const page = await openApp(priya);

  await pressButton(page, "Join game");
  await page.getByRole("textbox", { name: "Join code" }).fill(String(game.joinCode).toLowerCase());
  await expect(getText(page, /Run by Sam/)).toBeVisible();
  await pressButton(page, "Confirm");

  await openTab(page, "Players");
  await expect(getPlayerRow(page, "Priya")).toHaveAccessibleName(/You\. Not yet/);
});

test("a game with two players starts at the deadline and notifies them", async ({
  server,
  users: { sam, priya },
  openApp,
}) => {
  await server.createGame([sam, priya]);
  const page = await openApp(priya);
  await expect(getText(page, "2 joined")).toBeVisible();

  await server.runJobAt(TIMES.joinDeadline);

  await expect(getText(page, "2 of 2 alive")).toBeVisible();
  await openTab(page, /Inbox/);
  await expect(getButton(page, /^Unread\..*start/i)).toBeVisible();
});

test("a game with one player is cancelled at the deadline", async ({
  server,
  users: { sam },
  openApp,
}) => {
  const game = await server.createGame([sam]);

  await server.runJobAt(TIMES.joinDeadline);

  const page = await openApp(sam, `/games/${game.id}`);
  await expect(getText(page, "Game cancelled")).toBeVisible();
  await expect(getText(page, /There weren't enough players/)).toBeVisible();
});
