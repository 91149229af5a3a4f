import { fireEvent, screen } from "@testing-library/react-native";

import { pressButton, waitUntilIdle } from "../support/actions";
import { buildGame, buildNextRound, stubGame } from "../support/builders/game";
import { buildUpcomingFixture, stubInsights } from "../support/builders/insights";
import { buildOwnPick, buildTeamOptions } from "../support/builders/round";
import { buildFixture, TEAM_IDS } from "../support/builders/season";
import { advanceTime } from "../support/device";
import { renderApp } from "../support/render-app";
import { server } from "../support/stub-server";
import { buildLockedGame, buildRepickGame } from "./scenarios";

const PICK_PATH = "/games/{game_id}/picks/{gameweek}";
const OPTIONS_PATH = "/games/{game_id}/picks/{gameweek}/options";
const SHEET_HREF = "/games/game-1?pick=1";

const EARLY_FIXTURE = buildFixture({
  id: 2,
  kickoff: "2027-01-16T12:00:00Z",
  homeTeamId: TEAM_IDS.leeds,
  awayTeamId: TEAM_IDS.everton,
});

function stubOptions(overrides: Parameters<typeof buildTeamOptions>[0] = {}) {
  const items = [
    ...buildTeamOptions().items,
    { teamId: TEAM_IDS.leeds, ineligibility: null, fixtures: [EARLY_FIXTURE] },
    { teamId: TEAM_IDS.everton, ineligibility: "used" as const, fixtures: [EARLY_FIXTURE] },
  ];
  server.reply("get", OPTIONS_PATH, buildTeamOptions({ items, ...overrides }));
}

async function pressControl(role: "radio" | "tab", name: string | RegExp) {
  fireEvent.press(screen.getByRole(role, { name }));
  await waitUntilIdle();
}

function listTeamNames() {
  return screen
    .getAllByRole("radio", { disabled: false })
    .map((row) => String(row.props.accessibilityLabel).split(",")[0]);
}

beforeEach(() => {
  stubGame();
  stubOptions();
  server.reply("put", PICK_PATH, buildOwnPick());
});

test("saves a pick in three taps from launch", async () => {
  const app = await renderApp();
  await pressButton("Make pick");
  await pressControl("radio", /^Arsenal/);
  server.hang("get", "/games/{game_id}");
  await pressButton("Confirm Arsenal");

  expect(server.getRequests("put", PICK_PATH)).toMatchObject([
    { path: { gameweek: "21" }, body: { teamId: TEAM_IDS.arsenal, fixtureId: 1 } },
  ]);
  expect(app.adapters.haptics.playSuccess).toHaveBeenCalledTimes(1);
  expect(screen.getByText("Pick saved: Arsenal")).toBeOnTheScreen();
  expect(screen.queryByText("Pick your team")).toBeNull();
  expect(screen.getByRole("button", { name: "Change" })).toBeOnTheScreen();
});

test("disables a used team with its reason", async () => {
  await renderApp(SHEET_HREF);
  expect(screen.getByRole("radio", { name: "Everton, Used this cycle" })).toBeDisabled();
});

test("sorts by name without insights, and by kickoff on request", async () => {
  await renderApp(SHEET_HREF);
  expect(listTeamNames()).toEqual(["Arsenal", "Hull", "Leeds"]);
  expect(screen.queryByText(/Win chance/)).toBeNull();

  await pressControl("tab", "Kickoff");
  expect(listTeamNames()).toEqual(["Leeds", "Arsenal", "Hull"]);
});

test("sorts by win chance when there is a forecast", async () => {
  const forecast = { homeWinProbability: 0.4, drawProbability: 0.3, awayWinProbability: 0.3 };
  stubInsights([
    buildUpcomingFixture(),
    buildUpcomingFixture({ id: 2, homeTeamId: TEAM_IDS.leeds, forecast }),
  ]);
  await renderApp(SHEET_HREF);

  expect(listTeamNames()).toEqual(["Arsenal", "Leeds", "Hull"]);
  expect(screen.getByText("71%")).toBeOnTheScreen();
  expect(screen.getByText("Win chances are a planning aid only")).toBeOnTheScreen();
});

test("preselects the planned team", async () => {
  stubOptions({ plannedTeamId: TEAM_IDS.leeds });
  await renderApp(SHEET_HREF);
  expect(screen.getByRole("button", { name: "Confirm Leeds" })).toBeEnabled();
});

test("lists the current pick first", async () => {
  const myPick = buildOwnPick({ teamId: TEAM_IDS.leeds, fixtureId: EARLY_FIXTURE.id });
  stubGame(buildGame({ nextRound: buildNextRound({ myPick }) }));
  await renderApp(SHEET_HREF);
  expect(listTeamNames()).toEqual(["Leeds", "Arsenal", "Hull"]);
});

test("sends the chosen fixture of a double gameweek", async () => {
  const fixtures = [
    buildFixture(),
    buildFixture({ id: 7, homeTeamId: TEAM_IDS.arsenal, awayTeamId: TEAM_IDS.fulham }),
  ];
  stubOptions({ items: [{ teamId: TEAM_IDS.arsenal, ineligibility: null, fixtures }] });
  await renderApp(SHEET_HREF);
  await pressControl("radio", /^Arsenal/);
  await pressControl("radio", /Home v Fulham/);
  await pressButton("Confirm Arsenal");

  expect(server.getRequests("put", PICK_PATH)).toMatchObject([{ body: { fixtureId: 7 } }]);
});

test("shows a 409 and leaves the pick unchanged", async () => {
  stubGame(buildGame({ nextRound: buildNextRound({ myPick: buildOwnPick() }) }));
  server.fail("put", PICK_PATH, 409, "pick_locked");
  const app = await renderApp(SHEET_HREF);
  await pressControl("radio", /^Leeds/);
  await pressButton("Confirm Leeds");

  expect(screen.getByRole("alert")).toHaveTextContent(/Picks are locked/);
  expect(app.adapters.haptics.playSuccess).not.toHaveBeenCalled();
  await pressButton("Close");
  expect(screen.getByText("Away at Hull")).toBeOnTheScreen();
});

test("does not show a pick as saved before the server replies", async () => {
  server.hang("put", PICK_PATH);
  await renderApp(SHEET_HREF);
  await pressControl("radio", /^Arsenal/);
  await pressButton("Confirm Arsenal");

  expect(screen.getByText("Pick your team")).toBeOnTheScreen();
  expect(screen.queryByText(/Pick saved|Your pick/, { includeHiddenElements: true })).toBeNull();
});

test("disables Confirm when the connection drops", async () => {
  const app = await renderApp(SHEET_HREF);
  await pressControl("radio", /^Arsenal/);
  await app.setOnline(false);

  expect(screen.getByRole("button", { name: "Confirm Arsenal" })).toBeDisabled();
});

test("stays on its gameweek and disables Confirm when the lock passes", async () => {
  server.setTime("2027-01-16T11:29:57Z");
  await renderApp(SHEET_HREF);
  await pressControl("radio", /^Arsenal/);
  stubGame(buildLockedGame());
  await advanceTime(4000);
  await advanceTime(4000);

  expect(screen.getByText(/^Gameweek 21 · change it until/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Confirm Arsenal" })).toBeDisabled();
});

test("sends a repick for the locked gameweek, not the next one", async () => {
  stubGame(buildRepickGame());
  stubOptions({ isRepick: true });
  await renderApp(SHEET_HREF);
  expect(screen.getByText(/replaces the postponed pick/)).toBeOnTheScreen();
  await pressControl("radio", /^Leeds/);
  await pressButton("Confirm Leeds");

  expect(server.getRequests("put", PICK_PATH)).toMatchObject([{ path: { gameweek: "21" } }]);
});
