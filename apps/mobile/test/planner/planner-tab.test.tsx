import type { MemberPlan } from "@stillin/api-client/plans";
import { fireEvent, screen } from "@testing-library/react-native";

import { pressButton, waitUntilIdle } from "../support/actions";
import { buildGame, buildNextRound, stubGame } from "../support/builders/game";
import { buildUpcomingFixture, stubInsights } from "../support/builders/insights";
import { buildMemberPlan, buildPlannerWeek } from "../support/builders/plan";
import { buildOwnPick } from "../support/builders/round";
import { getTestTeam, TEAM_IDS } from "../support/builders/season";
import { renderApp } from "../support/render-app";
import { server } from "../support/stub-server";

const { arsenal, chelsea, hull } = TEAM_IDS;
const PLANNER_URL = "/games/game-1/planner";
const PLAN_PATH = "/games/{game_id}/plans";
const WEEK_PATH = "/games/{game_id}/plans/{gameweek}";
const ACCEPT_PATH = "/games/{game_id}/plans/suggestion/accept";
const ARSENAL_CELL = /^Arsenal, gameweek 21/;
const ARSENAL_CHOICE = { teamId: arsenal, fixtureId: 1 };
const SAVED_PLAN = buildMemberPlan({
  items: [buildPlannerWeek(21, { plan: ARSENAL_CHOICE }), buildPlannerWeek(22)],
});

/** Serves `initialPlan` until a write, and `savedPlan` from then on. */
function stubPlanner(initialPlan: MemberPlan, savedPlan = SAVED_PLAN, game = buildGame()) {
  let plan = initialPlan;
  const save = () => (plan = savedPlan);
  stubGame(game);
  stubInsights([
    buildUpcomingFixture(),
    buildUpcomingFixture({ id: 2, gameweek: 22, homeTeamId: hull, awayTeamId: chelsea }),
  ]);
  server.reply("get", "/teams", { items: [arsenal, chelsea, hull].map(getTestTeam) });
  server.replyWith("get", PLAN_PATH, () => plan);
  server.replyWith("patch", PLAN_PATH, () => (plan = { ...plan, usesPlanFallback: true }));
  server.replyWith("delete", WEEK_PATH, save);
  server.replyWith("post", ACCEPT_PATH, save);
  server.replyWith("put", WEEK_PATH, () => ({
    ...ARSENAL_CHOICE,
    gameweek: 21,
    clashes: [],
    memberPlan: save(),
  }));
}

function stubSuggestion() {
  const suggestedPlan = { teamId: chelsea, fixtureId: 2 };
  const probabilities = { survivalProbability: 0.71, cumulativeSurvivalProbability: 0.5 };
  server.reply("get", "/games/{game_id}/plans/suggestion", {
    survivalProbability: 0.5,
    items: [
      { ...buildPlannerWeek(21, { plan: ARSENAL_CHOICE }), ...probabilities, isSuggested: false },
      { ...buildPlannerWeek(22, { plan: suggestedPlan }), ...probabilities, isSuggested: true },
    ],
  });
}

describe("the grid", () => {
  it("plans a team with one tap", async () => {
    stubPlanner(buildMemberPlan());
    await renderApp(PLANNER_URL);
    await pressButton(ARSENAL_CELL);

    expect(server.getRequests("put", WEEK_PATH)).toMatchObject([
      { path: { gameweek: "21" }, body: ARSENAL_CHOICE },
    ]);
    expect(screen.getByRole("button", { name: "Gameweek 21: Arsenal planned" })).toBeOnTheScreen();
    expect(screen.queryByText("Use your plan if you forget to pick?")).toBeNull();
  });

  it("shows a refusal and leaves the plan unchanged", async () => {
    stubPlanner(buildMemberPlan());
    server.fail("put", WEEK_PATH, 409, "plan_locked");
    await renderApp(PLANNER_URL);
    await pressButton(ARSENAL_CELL);

    expect(screen.getByText(/That gameweek has locked/)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Gameweek 21: add a team" })).toBeOnTheScreen();
  });
});

describe("the editor", () => {
  it("warns of a clash and still saves", async () => {
    stubPlanner(buildMemberPlan({ usedTeams: [{ teamId: arsenal, gameweek: 18 }] }));
    await renderApp(PLANNER_URL);
    await pressButton(ARSENAL_CELL);
    expect(screen.getByText(/already picked Arsenal this cycle, in gameweek 18/)).toBeOnTheScreen();

    await pressButton("Plan Arsenal anyway");
    expect(server.getRequests("put", WEEK_PATH)).toMatchObject([{ body: ARSENAL_CHOICE }]);
    expect(screen.queryByText("Plan gameweek 21")).toBeNull();
  });

  it("saves the chosen fixture of a double", async () => {
    stubPlanner(buildMemberPlan());
    stubInsights([buildUpcomingFixture(), buildUpcomingFixture({ id: 3, homeTeamId: chelsea })]);
    await renderApp(PLANNER_URL);
    await pressButton(ARSENAL_CELL);
    fireEvent.press(screen.getByRole("radio", { name: /^Away at Chelsea/ }));
    await pressButton("Plan Arsenal");

    expect(server.getRequests("put", WEEK_PATH)).toMatchObject([{ body: { fixtureId: 3 } }]);
  });

  it("removes a plan", async () => {
    stubPlanner(SAVED_PLAN, buildMemberPlan());
    await renderApp(PLANNER_URL);
    await pressButton("Gameweek 21: Arsenal planned");
    await pressButton("Remove");

    expect(screen.getByRole("button", { name: "Gameweek 21: add a team" })).toBeOnTheScreen();
  });
});

describe("the plan fallback", () => {
  it("is offered after a first plan, and enabled on confirmation", async () => {
    stubPlanner(buildMemberPlan({ hasPlanned: false }));
    await renderApp(PLANNER_URL);
    await pressButton(ARSENAL_CELL);
    await pressButton("Use my plan");

    expect(screen.getByRole("switch", { name: /Use my plan if I forget to pick/ })).toBeChecked();
  });

  it("stays off if the offer is declined", async () => {
    stubPlanner(buildMemberPlan({ hasPlanned: false }));
    await renderApp(PLANNER_URL);
    await pressButton("Gameweek 21: add a team");
    fireEvent.press(screen.getByRole("radio", { name: /^Arsenal/ }));
    await pressButton("Plan Arsenal");
    await pressButton("Not now");

    expect(server.getRequests("patch", PLAN_PATH)).toEqual([]);
    expect(screen.queryByText("Plan gameweek 21")).toBeNull();
  });

  it("is enabled by its switch", async () => {
    stubPlanner(buildMemberPlan());
    await renderApp(PLANNER_URL);
    fireEvent.press(await screen.findByRole("switch"));
    await waitUntilIdle();

    expect(server.getRequests("patch", PLAN_PATH)).toMatchObject([
      { body: { usesPlanFallback: true } },
    ]);
  });
});

describe("Suggest", () => {
  beforeEach(async () => {
    stubPlanner(SAVED_PLAN);
    stubSuggestion();
    await renderApp(PLANNER_URL);
    await pressButton("Suggest");
  });

  it("shows the survival chance, and saves only the suggested weeks", async () => {
    expect(screen.getByText("50%")).toBeOnTheScreen();
    await pressButton("Accept plan");

    expect(server.getRequests("post", ACCEPT_PATH)).toMatchObject([
      { body: { items: [{ gameweek: 22, teamId: chelsea, fixtureId: 2 }] } },
    ]);
  });

  it("saves nothing when discarded", async () => {
    await pressButton("Discard");

    expect(server.getRequests("post", ACCEPT_PATH)).toEqual([]);
    expect(screen.queryByText("Suggested plan")).toBeNull();
  });
});

it("shows the cached plan offline, with its actions disabled", async () => {
  stubPlanner(SAVED_PLAN);
  const app = await renderApp(PLANNER_URL);
  await waitUntilIdle();
  await app.setOnline(false);
  await app.restart(PLANNER_URL);

  expect(await screen.findByText("Connect to make picks")).toBeOnTheScreen();
  for (const name of ["Suggest", "Gameweek 21: Arsenal planned", ARSENAL_CELL]) {
    expect(screen.getByRole("button", { name })).toBeDisabled();
  }
  expect(screen.getByRole("switch")).toBeDisabled();
});

it("tells a non-playing organiser why there is no plan, without requesting one", async () => {
  stubGame(buildGame({ me: { role: "organiser", isPlaying: false } }));
  await renderApp(PLANNER_URL);

  expect(await screen.findByText("The planner is for players")).toBeOnTheScreen();
  expect(server.getRequests("get", PLAN_PATH)).toEqual([]);
});

describe("the offer on This round", () => {
  it("opens the next gameweek's editor after a pick", async () => {
    const game = buildGame({ nextRound: buildNextRound({ myPick: buildOwnPick() }) });
    stubPlanner(buildMemberPlan(), SAVED_PLAN, game);
    await renderApp("/games/game-1");
    await pressButton(/^Plan ahead/);

    expect(screen.getByText("Plan gameweek 22")).toBeOnTheScreen();
  });

  it("is absent before a pick", async () => {
    stubPlanner(buildMemberPlan());
    await renderApp("/games/game-1");
    await waitUntilIdle();

    expect(screen.getByRole("button", { name: "Make pick" })).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /^Plan ahead/ })).toBeNull();
  });
});
