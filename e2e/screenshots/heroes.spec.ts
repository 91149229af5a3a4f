import { expect } from "@playwright/test";

import { waitUntilLoaded } from "../support/idle";
import { getHeading, getText, openRoute, openTab, pressButton } from "../support/screen";
import { test } from "../support/test";
import { TIMES } from "../support/times";
import { captureRoute, captureState } from "./support/capture";
import { demoTest } from "./support/demo-test";
import { DEVICE, findMemberId, setMemberStatus } from "./support/scenario";

const HERO_GAMES = {
  Sam: { open: "Family Cup", through: "Office League", picked: "Sunday" },
  Priya: { organiser: "Wigglesworth", bye: "Parkrun", void: "School Gates", finished: "Autumn" },
  Dan: { out: "Pub Quiz", "life-lost": "Second Chance", removed: "Night Shift", cancelled: "Book" },
};

for (const [loginName, games] of Object.entries(HERO_GAMES)) {
  demoTest(`hero ${Object.keys(games).join(", ")}`, async ({ openDemo }) => {
    const { page, getGameRoute } = await openDemo(loginName);
    for (const [name, gameName] of Object.entries(games)) {
      await captureRoute(page, `hero-${name}`, await getGameRoute(gameName));
    }
  });
}

for (const [name, loginName, gameName] of [
  ["winner", "Sam", "Autumn Run"],
  ["shared-win", "Dan", "The Neighbours"],
] as const) {
  demoTest(`hero-${name}`, async ({ openDemo }) => {
    const { page, getGameRoute } = await openDemo(loginName);
    await openRoute(page, await getGameRoute(gameName));
    await page.waitForURL(/\/winner/);
    await captureState(page, `hero-${name}-screen`);
    await pressButton(page, "Close");
    await captureState(page, `hero-${name}`);
  });
}

demoTest("hero-back-in", async ({ openDemo }) => {
  const { page, getGameRoute } = await openDemo("Dan");
  await openRoute(page, await getGameRoute("Office League"));
  await expect(getHeading(page, "You're back in")).toBeVisible();
  await captureState(page, "hero-back-in");
});

test("hero-all-back-in", async ({ server, users: { sam, priya }, openApp }) => {
  const game = await server.createActiveGame([sam, priya]);
  await server.pickForFirstGameweek(game, sam, "Arsenal");
  await server.pickForFirstGameweek(game, priya, "Chelsea");
  await server.playFirstGameweek();
  const page = await openApp(priya, `/games/${game.id}`, DEVICE);
  await expect(getHeading(page, "Everyone's back in")).toBeVisible();
  await captureState(page, "hero-all-back-in");
  await captureRoute(page, "hero-all-back-in-round", `/games/${game.id}/rounds/1`);
  await captureRoute(page, "hero-all-back-in-recap", `/games/${game.id}/recap/1`);
});

test("hero-put-out", async ({ server, users: { sam, priya, dan }, openApp }) => {
  const game = await server.createActiveGame([sam, priya, dan]);
  const reason = "Asked to sit this one out";
  await setMemberStatus(server, game, sam, dan, { status: "eliminated", reason });
  const page = await openApp(dan, `/games/${game.id}`, DEVICE);
  await expect(getText(page, /^The organiser put you out/)).toBeVisible();
  await captureState(page, "hero-put-out");
});

test("hero-between-rounds", async ({ server, openApp }) => {
  // The game starts in the last gameweek, whose fixtures then lose their dates.
  const joinDeadline = "2027-05-07T09:00:00Z";
  await server.runJobAt("2027-05-06T09:00:00Z");
  const priya = await server.createUser("Priya");
  const game = await server.createGame([await server.createUser("Sam"), priya], { joinDeadline });
  await server.runJobAt(joinDeadline);
  server.feed.postponeFixtures(38);
  await server.runJobAt(joinDeadline);
  const page = await openApp(priya, `/games/${game.id}`, DEVICE);
  await expect(getHeading(page, "Between rounds")).toBeVisible();
  await captureState(page, "hero-between-rounds");
  await openTab(page, "Planner");
  await captureState(page, "hero-between-rounds-planner");
  await captureRoute(page, "hero-between-rounds-home", "/");
});

test("hero-following", async ({ server, users: { sam, priya, dan }, openApp }) => {
  const game = await server.createActiveGame([sam, priya, dan], { isOrganiserPlaying: false });
  const memberId = await findMemberId(server, game, priya);
  await server.sendRequest("PUT", `/api/v1/games/${game.id}/organiser`, sam, { memberId });
  const page = await openApp(sam, `/games/${game.id}`, DEVICE);
  await expect(getHeading(page, "Following")).toBeVisible();
  await captureState(page, "hero-following");
});

test("hero-joining-closed", async ({ server, users: { sam, priya }, openApp }) => {
  const game = await server.createGame([sam, priya]);
  const page = await openApp(priya, `/games/${game.id}`, DEVICE);
  await waitUntilLoaded(page);
  // The server starts the game at the first request after the deadline, so the device is offline.
  await page.context().setOffline(true);
  await page.clock.setSystemTime(
    Date.now() + Date.parse(TIMES.joinDeadline) - Date.parse(TIMES.start),
  );
  await expect(getHeading(page, "Joining has closed")).toBeVisible();
  await captureState(page, "hero-joining-closed");
});

test("hero-losing", async ({ server, users: { sam, priya }, openApp }) => {
  const game = await server.createActiveGame([sam, priya]);
  await server.pickForFirstGameweek(game, sam, "Man City");
  await server.pickForFirstGameweek(game, priya, "Crystal Palace");
  server.feed.updateFixture(1, "Man City", { started: true, team_h_score: 2, team_a_score: 1 });
  await server.runJobAt("2026-08-22T12:45:00Z");
  const page = await openApp(priya, `/games/${game.id}`, DEVICE);
  await expect(getText(page, "As it stands, you're out")).toBeVisible();
  await captureState(page, "hero-losing");
});
