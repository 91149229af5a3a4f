import { expect } from "@playwright/test";

import { getFeedTeam } from "../support/feed-file";
import {
  getButton,
  getHeading,
  getTeamOption,
  openRoute,
  openTab,
  pressButton,
} from "../support/screen";
import { test } from "../support/test";
import { TIMES } from "../support/times";
import { captureOverlay, captureRoute, captureState } from "./support/capture";
import { DEVICE, setMemberStatus } from "./support/scenario";

test("double-gameweek", async ({ server, users: { sam, priya }, openApp }) => {
  const game = await server.createActiveGame([sam, priya]);
  const text = "Welcome, all. The final is at the Red Lion, and the winner picks the table.";
  await server.sendRequest("PUT", `/api/v1/games/${game.id}/announcement`, sam, { text });
  server.feed.updateFixture(2, "Arsenal", { event: 1, kickoff_time: "2026-08-26T19:00:00Z" });
  server.feed.postponeFixture(1, "Everton");
  await server.runJobAt("2026-08-22T09:48:00Z");

  const page = await openApp(priya, `/games/${game.id}`, DEVICE);
  await captureState(page, "double-gameweek-last-hour");
  await pressButton(page, "Make pick");
  await getTeamOption(page, "Arsenal").click();
  await captureState(page, "double-gameweek-chooser");
  await page.route("**/picks/1", async (route) => {
    await server.setClock(TIMES.oneMinuteAfterLock);
    await route.continue();
  });
  await pressButton(page, "Confirm Arsenal");
  await captureState(page, "double-gameweek-refused");
});

test("first-round", async ({ server, users: { sam, priya, dan }, openApp }) => {
  const game = await server.createActiveGame([sam, priya, dan]);
  const route = `/games/${game.id}`;
  const page = await openApp(sam, route, DEVICE);
  await captureState(page, "first-round-pick-needed");

  await server.pickForFirstGameweek(game, sam, "Everton");
  await server.pickForFirstGameweek(game, priya, "Man City");
  await server.sendRequest("PATCH", `/api/v1${route}/plans`, dan, { usesPlanFallback: true });
  await server.sendRequest("PUT", `/api/v1${route}/plans/1`, dan, {
    teamId: getFeedTeam("Liverpool").code,
  });
  await server.runJobAt(TIMES.oneMinuteAfterLock);
  await page.reload();
  await captureState(page, "first-round-locked");
  await captureRoute(page, "first-round-insights", "/fixtures/1");

  await server.runJobAt(TIMES.afterLastFixture);
  await page.goto(route);
  await captureState(page, "first-round-overdue");

  server.feed.finishFixtures(1);
  await server.runJobAt(TIMES.afterLastFixture);
  await page.getByText("You're through").first().waitFor();
  await captureState(page, "first-round-through");

  await server.runJobAt("2026-08-29T10:31:00Z");
  server.feed.updateFixture(1, "Man City", { team_h_score: 0 });
  await server.runJobAt("2026-08-29T10:40:00Z");
  await page.reload();
  await captureState(page, "first-round-correction");
  await captureRoute(page, "first-round-correction-round", `${route}/rounds/1`);
  await captureRoute(page, "first-round-correction-console", `${route}/organiser`);
  await captureOverlay(page, "first-round-correction-dialog", "Review");
});

test("void-gameweek", async ({ server, users: { sam }, openApp }) => {
  server.feed.postponeFixtures(1);
  await server.runJobAt(TIMES.start);
  await server.runJobAt(TIMES.afterLastFixture);
  const page = await openApp(sam, "/fixtures", DEVICE);
  await page.getByLabel(/^Gameweek 1$/).click();
  await captureState(page, "void-gameweek-fixtures");
});

test("plan-clash", async ({ server, users: { sam, priya }, openApp }) => {
  const game = await server.createActiveGame([sam, priya]);
  for (const [index, teamName] of ["Man City", "Arsenal", "Chelsea", "Arsenal"].entries()) {
    const path = `/api/v1/games/${game.id}/plans/${index + 1}`;
    await server.sendRequest("PUT", path, sam, { teamId: getFeedTeam(teamName).code });
  }
  const page = await openApp(sam, `/games/${game.id}/planner`, DEVICE);
  await captureState(page, "plan-clash-grid");
  await captureOverlay(page, "plan-clash-editor", /^Gameweek 4: /);
});

test("plan-fallback", async ({ server, users: { sam, priya }, openApp }) => {
  const game = await server.createActiveGame([sam, priya]);
  const page = await openApp(sam, `/games/${game.id}/planner`, DEVICE);
  await pressButton(page, "Suggest");
  await pressButton(page, "Accept plan");
  await expect(getHeading(page, "Use your plan if you forget to pick?")).toBeVisible();
  await captureState(page, "plan-fallback-dialog");
  await pressButton(page, "Use my plan");
  await captureState(page, "plan-fallback-on");
});

test("removed-player", async ({ server, users: { sam, priya, dan }, openApp }) => {
  const game = await server.createActiveGame([sam, priya, dan]);
  await setMemberStatus(server, game, sam, dan, { status: "removed", reason: "Joined twice" });
  const page = await openApp(sam, `/games/${game.id}/players`, DEVICE);
  await captureState(page, "removed-player-players");
  await captureRoute(page, "removed-player-history", `/games/${game.id}/history`);
  await captureRoute(page, "removed-player-console", `/games/${game.id}/organiser`, {
    isScrolledToEnd: true,
  });
});

test("rematch", async ({ server, users: { sam, priya }, openApp }) => {
  const game = await server.createActiveGame([sam, priya]);
  await server.pickForFirstGameweek(game, sam, "Man City");
  await server.playFirstGameweek();
  const joinDeadline = "2026-08-28T17:00:00Z";
  await server.sendRequest("POST", `/api/v1/games/${game.id}/rematch`, sam, { joinDeadline });
  const page = await openApp(priya, "/inbox", DEVICE);
  await expect(getButton(page, "Join the new game")).toBeVisible();
  await captureState(page, "rematch-inbox");
  await captureRoute(page, "rematch-invite", `/games/${game.id}`);
  await captureRoute(page, "rematch-result", `/games/${game.id}/winner`);
});

test("empty", async ({ server, users: { sam, priya }, openApp }) => {
  const game = await server.createGame([sam], { isOrganiserPlaying: false });
  const route = `/games/${game.id}`;
  const page = await openApp(sam, route, DEVICE);
  await captureState(page, "empty-game");
  await captureRoute(page, "empty-players", `${route}/players`);
  await captureRoute(page, "empty-invite", `${route}/invite`, { isScrolledToEnd: true });
  await captureRoute(page, "empty-winner", `${route}/winner`);
  await captureRoute(page, "empty-console", `${route}/organiser`);
  await openTab(page, "Audit log");
  await captureState(page, "empty-audit-log");
  await openRoute(page, "/fixtures");
  await openTab(page, "Table");
  await captureState(page, "empty-table");

  const outsiderPage = await openApp(priya, route, DEVICE);
  await captureState(outsiderPage, "empty-not-a-member");
});
