import { getFeedTeam } from "../support/feed-file";
import { getTeamOption, openTab, pressButton } from "../support/screen";
import type { Game, Schemas, ServerDriver, User } from "../support/server-driver";
import { test } from "../support/test";
import { TIMES } from "../support/times";
import { captureOverlay, captureRoute, captureState } from "./support/capture";

const DEVICE = { notificationPermission: "granted" } as const;
const LONGEST_GAME_NAME = "Wigglesworth & Montgomery Warehouse 2027";
const LONGEST_DISPLAY_NAME = "Maximiliana Featherstone";
const HOUR_MS = 60 * 60 * 1000;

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

/** Each player takes their first eligible team. With `reinstateAll`, equal picks never end a game. */
async function playSeason(server: ServerDriver, game: Game, players: [User, ...User[]]) {
  const [first] = players;
  const { items } = await server.sendRequest<Schemas["GameweekList"]>(
    "GET",
    "/api/v1/gameweeks",
    first,
  );
  for (const { number, lockAt } of items) {
    const path = `/api/v1/games/${game.id}/picks/${number}/options`;
    const options = await server.sendRequest<Schemas["TeamOptionList"]>("GET", path, first);
    const team = options.items.find(({ ineligibility }) => !ineligibility);
    if (!team || !lockAt) throw new Error(`Gameweek ${number} has no eligible team or no lock.`);
    for (const player of players) await server.savePick(game, player, number, team.teamId);
    server.feed.finishFixtures(number);
    await server.runJobAt(new Date(Date.parse(lockAt) + 60 * HOUR_MS).toISOString());
  }
}

test("38-rounds", async ({ server, openApp }) => {
  const player = await server.createUser(LONGEST_DISPLAY_NAME);
  const organiser = await server.createUser("Sam");
  const game = await server.createActiveGame([organiser, player], { name: LONGEST_GAME_NAME });
  await playSeason(server, game, [organiser, player]);

  const page = await openApp(organiser, `/games/${game.id}`, DEVICE);
  await page.waitForURL(/\/winner/);
  await captureState(page, "38-rounds-winner");
  await pressButton(page, "Close");
  await captureState(page, "38-rounds-hero");
  await openTab(page, "History");
  await captureState(page, "38-rounds-history");
  await openTab(page, "Players");
  await captureState(page, "38-rounds-players");
  await captureOverlay(page, "38-rounds-player-sheet", new RegExp(`^${LONGEST_DISPLAY_NAME}`));
  await captureRoute(page, "38-rounds-home", "/");
});
