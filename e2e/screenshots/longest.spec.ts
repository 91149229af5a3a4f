import { openTab, pressButton } from "../support/screen";
import type { Game, Schemas, ServerDriver, User } from "../support/server-driver";
import { test } from "../support/test";
import { captureOverlay, captureRoute, captureState } from "./support/capture";
import { demoTest } from "./support/demo-test";
import { DEVICE, findMemberId } from "./support/scenario";

const LONGEST_GAME_NAME = "Wigglesworth & Montgomery Warehouse 2027";
const LONGEST_DISPLAY_NAME = "Maximiliana Featherstone";
const LONGEST_GUEST_NAME = "Bartholomew Wolstenholme";
const HOUR_MS = 60 * 60 * 1000;

demoTest("large-game", async ({ openDemo }) => {
  const { page, getGameRoute } = await openDemo("Priya");
  const route = await getGameRoute("Wigglesworth");
  for (const path of ["players", "history", "planner", "rounds/20", "recap/20", "organiser"]) {
    await captureRoute(page, `large-game-${path.replace("/", "-")}`, `${route}/${path}`);
  }
});

test("long-names", async ({ server, users: { sam }, openApp }) => {
  const organiser = await server.createUser(LONGEST_DISPLAY_NAME);
  const game = await server.createGame([organiser], { name: LONGEST_GAME_NAME });
  const claimToken = await server.createClaimToken(game, organiser, LONGEST_GUEST_NAME);
  const route = `/games/${game.id}`;

  const invitedPage = await openApp(sam, `/join/${game.joinCode}`, DEVICE);
  await captureState(invitedPage, "long-names-join");
  await captureRoute(invitedPage, "long-names-claim", `/claim/${claimToken}`);

  const page = await openApp(organiser, "/", DEVICE);
  await captureState(page, "long-names-home");
  await captureRoute(page, "long-names-settings", "/settings");
  for (const path of ["invite", "rules", "players", "organiser"]) {
    await captureRoute(page, `long-names-${path}`, `${route}/${path}`);
  }
  await captureOverlay(page, "long-names-pick-entry", `Enter pick for ${LONGEST_GUEST_NAME}`);
  await pressButton(page, new RegExp(`^${LONGEST_GUEST_NAME}`));
  await captureState(page, "long-names-member");
  await page.getByRole("radio", { name: "Removed" }).click();
  await captureState(page, "long-names-remove-dialog");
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
  await captureRoute(page, "38-rounds-inbox", "/inbox");
  await captureRoute(page, "38-rounds-recap", `/games/${game.id}/recap/38`);
  const memberId = await findMemberId(server, game, player);
  await captureRoute(page, "38-rounds-member", `/games/${game.id}/organiser/members/${memberId}`);
});
