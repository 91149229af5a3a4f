import { expect } from "@playwright/test";
import type { Page } from "@playwright/test";

import {
  getButton,
  getHeading,
  getTeamOption,
  getText,
  openTab,
  pressButton,
} from "../support/screen";
import type { Game } from "../support/server-driver";
import { test } from "../support/test";
import { TIMES } from "../support/times";

const AFTER_SECOND_LOCK = "2026-08-29T10:31:00Z";

async function confirmRuling(page: Page, consequence: RegExp, label: string): Promise<void> {
  const dialog = page.getByRole("alertdialog");
  await expect(getText(dialog, consequence)).toBeVisible();
  await dialog.getByRole("textbox", { name: /^Reason/ }).fill("Agreed in the group chat");
  await pressButton(dialog, label);
  await expect(dialog).toBeHidden();
}

async function confirmTeam(page: Page, teamName: string): Promise<void> {
  await getTeamOption(page, teamName).click();
  await pressButton(page, `Confirm ${teamName}`);
  await expect(getButton(page, `Confirm ${teamName}`)).toBeHidden();
}

test("the organiser edits an open game, its join code and its announcement", async ({
  server,
  users: { sam, priya },
  openApp,
}) => {
  const game = await server.createGame([sam, priya]);
  const page = await openApp(sam, `/games/${game.id}/organiser`);
  await openTab(page, "Rules");

  await pressButton(page, /^Edit name, deadline and rules/);
  await page.getByRole("textbox", { name: "Game name" }).fill("The Autumn Cup");
  await pressButton(page, "Save changes");
  await pressButton(page, /^Reset the join code/);
  await pressButton(page, "Reset code");
  await pressButton(page, /^Post an announcement/);
  await page.getByRole("textbox", { name: "Message" }).fill("Good luck");
  await pressButton(page, "Post");
  await pressButton(page, /^Edit the announcement/);
  await pressButton(page, "Take it down");

  await expect(getButton(page, /^Post an announcement/)).toBeVisible();
  const saved = await server.sendRequest<Game>("GET", `/api/v1/games/${game.id}`, priya);
  expect(saved).toMatchObject({ name: "The Autumn Cup", announcement: null });
  expect(saved.joinCode).not.toBe(game.joinCode);
});

test("the organiser enters a guest's repick and changes it", async ({
  server,
  users: { sam, priya },
  openApp,
}) => {
  const game = await server.createActiveGame([sam, priya], { postponeRule: "repick" });
  await server.sendRequest("POST", `/api/v1/games/${game.id}/guests`, sam, { displayName: "Nan" });
  const page = await openApp(sam, `/games/${game.id}/organiser`);
  await pressButton(page, "Enter pick for Nan");
  await confirmTeam(page, "Everton");
  await server.runJobAt(TIMES.oneMinuteAfterLock);
  server.feed.postponeFixture(1, "Everton");
  await server.runJobAt(TIMES.oneMinuteAfterLock);

  await pressButton(page, "Enter repick for Nan");
  await confirmTeam(page, "Liverpool");
  await pressButton(page, /^Nan/);
  await pressButton(page, /^Change repick/);
  await confirmTeam(page, "Tottenham");

  await expect(getText(page, "Gameweek 1 · Tottenham")).toBeVisible();
});

test("the organiser applies a late correction, then voids the next round", async ({
  server,
  users: { sam, priya, dan },
  openApp,
}) => {
  const game = await server.createActiveGame([sam, priya, dan]);
  await server.pickForFirstGameweek(game, sam, "Man City");
  await server.pickForFirstGameweek(game, dan, "Liverpool");
  await server.pickForFirstGameweek(game, priya, "Fulham");
  await server.playFirstGameweek();
  await server.runJobAt(AFTER_SECOND_LOCK);
  server.feed.updateFixture(1, "Everton", { team_a_score: 3 });
  await server.runJobAt(AFTER_SECOND_LOCK);
  const page = await openApp(sam, `/games/${game.id}/organiser`);

  await pressButton(page, "Review");
  await confirmRuling(page, /Priya will be back in/, "Apply correction");
  await openTab(page, "Rules");
  await pressButton(page, /^Void gameweek 2/);
  await confirmRuling(page, /Nobody goes out/, "Void round");

  await expect(getHeading(await openApp(priya, `/games/${game.id}`), "Round void")).toBeVisible();
});

test("an old member joins the new game from the inbox with one tap", async ({
  server,
  users: { sam, priya },
  openApp,
}) => {
  const game = await server.createActiveGame([sam, priya]);
  const path = `/api/v1/games/${game.id}`;
  await server.sendRequest("POST", `${path}/cancel`, sam, { reason: "Wrong rules" });
  const rematch = { name: "The Second Cup", joinDeadline: "2026-08-20T09:00:00Z" };
  await server.sendRequest("POST", `${path}/rematch`, sam, rematch);
  const page = await openApp(priya, "/inbox");

  await pressButton(page, "Join the new game");

  await expect(getHeading(page, "The Second Cup")).toBeVisible();
  await expect(getText(page, "2 joined")).toBeVisible();
});
