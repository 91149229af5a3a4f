import { expect } from "@playwright/test";

import { getButton, getPlayerRow, getText, openTab, pressButton } from "../support/screen";
import { test } from "../support/test";
import { TIMES } from "../support/times";

test("a 2-1 home win settles the game on both players' untouched screens", async ({
  server,
  users: { sam, priya },
  openApp,
}) => {
  const game = await server.createActiveGame([sam, priya]);
  await server.pickForFirstGameweek(game, sam, "Man City");
  await server.pickForFirstGameweek(game, priya, "Crystal Palace");
  const homePicker = await openApp(sam, `/games/${game.id}`);
  const awayPicker = await openApp(priya, `/games/${game.id}`);
  await expect(getButton(homePicker, "Change")).toBeVisible();
  await expect(getButton(awayPicker, "Change")).toBeVisible();

  await server.playFirstGameweek();

  await expect(getText(homePicker, "Last one standing")).toBeVisible();
  await pressButton(homePicker, "Close");
  await expect(getText(homePicker, "You won!")).toBeVisible();
  await expect(getText(awayPicker, "Sam won")).toBeVisible();
  await expect(getText(awayPicker, /^Crystal Palace lost 1–\u20602/)).toBeVisible();
  await openTab(awayPicker, "Players");
  await expect(getPlayerRow(awayPicker, "Sam")).toHaveAccessibleName(/Winner/);
  await expect(getPlayerRow(awayPicker, "Priya")).toHaveAccessibleName(/Out GW1/);
});

test("a postponed pick survives under the survive rule", async ({
  server,
  users: { sam, priya },
  openApp,
}) => {
  const game = await server.createActiveGame([sam, priya], { postponeRule: "survive" });
  await server.pickForFirstGameweek(game, sam, "Everton");
  await server.pickForFirstGameweek(game, priya, "Man City");
  await server.runJobAt(TIMES.oneMinuteAfterLock);

  server.feed.postponeFixture(1, "Everton");
  await server.playFirstGameweek();

  const page = await openApp(sam, `/games/${game.id}`);
  await expect(getText(page, "You're through")).toBeVisible();
  await openTab(page, "History");
  await pressButton(page, /^Gameweek 1/);
  await expect(getText(page, /^The Everton match was postponed\s+Home v/)).toBeVisible();
  await expect(getText(page, "A postponement is enough in this game")).toBeVisible();
});

test("a player with no pick is eliminated under the eliminate rule", async ({
  server,
  users: { sam, priya, dan },
  openApp,
}) => {
  const game = await server.createActiveGame([sam, priya, dan], { noPickRule: "eliminate" });
  await server.pickForFirstGameweek(game, sam, "Man City");
  await server.pickForFirstGameweek(game, priya, "Everton");

  await server.playFirstGameweek();

  const page = await openApp(dan, `/games/${game.id}`);
  await expect(getText(page, "You're out")).toBeVisible();
  await expect(getText(page, "You didn't make a pick.")).toBeVisible();
  await openTab(page, "Players");
  await expect(getPlayerRow(page, "Dan")).toHaveAccessibleName(/Out GW1/);
});
