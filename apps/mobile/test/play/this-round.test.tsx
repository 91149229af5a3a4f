import type { Game } from "@stillin/api-client/games";
import { screen } from "@testing-library/react-native";
import { Text } from "react-native";

import { markWinSeen } from "@/lib/recap/winner-redirect";

import { pressButton, waitUntilIdle } from "../support/actions";
import { buildGame, buildLatestRound, buildNextRound, stubGame } from "../support/builders/game";
import { buildOwnPick, buildRound, buildRoundPick } from "../support/builders/round";
import { buildFixture, stubSeason, TEAM_IDS } from "../support/builders/season";
import { advanceTime } from "../support/device";
import { renderApp } from "../support/render-app";
import { setTestRoute } from "../support/route-context";
import { server } from "../support/stub-server";
import {
  buildEliminatedGame,
  buildFinishedGame,
  buildLockedGame,
  buildRepickGame,
  buildScore,
  buildSettledGame,
  DISTANT_LOCK_AT,
  NO_TEAM,
} from "./scenarios";

const GAME_HREF = "/games/game-1";

function buildPickedGame(pick: Parameters<typeof buildOwnPick>[0] = {}) {
  return buildGame({ nextRound: buildNextRound({ myPick: buildOwnPick(pick) }) });
}

describe("the hero", () => {
  test.each<[string, Game, (string | RegExp)[]]>([
    [
      "open",
      buildGame({ state: "open", playerCount: 1, joinDeadline: "2027-01-15T18:00:00Z" }),
      ["Joining closes today, 18:00", "Make pick", "It takes 1 more player to start"],
    ],
    [
      "pick needed",
      buildGame(),
      [
        "Gameweek 21 · Round 5",
        "1d 04h 12m",
        "Picks lock tomorrow, 11:30",
        "9 of 24 alive",
        "Make pick",
      ],
    ],
    [
      "picked",
      buildPickedGame({ isEnteredByOrganiser: true }),
      ["Away at Hull", "Entered by the organiser", "Change"],
    ],
    [
      "locked",
      buildLockedGame({ source: "auto" }),
      ["Arsenal kick off Sat 12:30.", "Picked automatically", "Gameweek 22 is open"],
    ],
    [
      "live",
      buildLockedGame({
        provisionalOutcome: "win",
        provisionalVerdict: "through",
        fixture: buildScore(2, 1, "live"),
      }),
      ["1 – 2", "As it stands, you're through"],
    ],
    [
      "through",
      buildSettledGame({ outcome: "win", verdict: "through", fixture: buildScore(3, 0) }),
      ["You're through", "Arsenal won 3–\u20600.", "Make pick"],
    ],
    [
      "repick needed",
      buildRepickGame(),
      ["You can pick again until tomorrow, 16:30", "Match postponed", "Pick again"],
    ],
    [
      "bye",
      buildSettledGame({ ...NO_TEAM, absence: "bye", verdict: "through" }),
      ["You have a bye"],
    ],
    [
      "life lost",
      buildSettledGame(
        { outcome: "loss", verdict: "lifeLost", fixture: buildScore(0, 1) },
        { extraLives: 2, me: { livesLeft: 1 } },
      ),
      ["You lost a life", /^Arsenal lost 0–\u20601/, "1 extra life left"],
    ],
    [
      "out",
      buildEliminatedGame({ outcome: "draw", fixture: buildScore(1, 1) }),
      ["You're out", /^Arsenal drew 1–\u20601/, "Fixtures"],
    ],
    [
      "void round",
      buildSettledGame({}, { latestRound: buildLatestRound({ state: "void" }) }),
      ["Round void"],
    ],
    ["winner", buildFinishedGame(["Sam"]), ["You won!", /You outlasted 23 players/]],
    [
      "shared win",
      buildFinishedGame(["Sam", "Dan"], { endReason: "allOut" }),
      ["You share the win", /^Sam and Dan shared the win/],
    ],
    [
      "cancelled",
      buildGame({ state: "cancelled", endReason: "tooFewPlayers", nextRound: null }),
      ["Game cancelled", /needs at least two/],
    ],
    [
      "removed",
      buildGame({ nextRound: null, me: { status: "removed", statusReason: "Joined twice" } }),
      ["You were removed", /Joined twice/],
    ],
    [
      "non-playing organiser",
      buildGame({ me: { role: "organiser", isPlaying: false } }),
      [/not playing in it/, "Manage game"],
    ],
  ])("shows the state %s", async (_state, game, expectedTexts) => {
    stubGame(game);
    await markWinSeen(game.me.memberId);
    await renderApp(GAME_HREF);
    for (const text of expectedTexts) expect(screen.getByText(text)).toBeOnTheScreen();
  });
});

describe("This round", () => {
  test("explains a moved fixture and the lock that moved with it", async () => {
    stubGame(buildGame({ nextRound: buildNextRound({ previousLockAt: "2027-01-16T14:00:00Z" }) }));
    stubSeason([buildFixture({ previousKickoff: "2027-01-16T15:00:00Z" })]);
    await renderApp(GAME_HREF);

    expect(
      screen.getByText(/^Hull v Arsenal moved to Sat 12:30, so picks now lock earlier/),
    ).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Hull v Arsenal, 12:30, Moved" })).toBeOnTheScreen();
    expect(screen.getByText("Was Sat 15:00, now Sat 12:30")).toBeOnTheScreen();
  });

  test("shows who picked what after the lock", async () => {
    stubGame(buildLockedGame());
    const picks = [
      buildRoundPick({ provisionalOutcome: "win", provisionalVerdict: "through" }),
      buildRoundPick({
        memberId: "member-2",
        teamId: TEAM_IDS.hull,
        provisionalOutcome: "loss",
        provisionalVerdict: "out",
      }),
    ];
    server.reply(
      "get",
      "/games/{game_id}/rounds/{gameweek}",
      buildRound({ picks, fixtures: [buildScore(1, 0, "live")] }),
    );
    await renderApp(GAME_HREF);

    expect(screen.getByText("As it stands, 1 of 2 go through")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Hull, 1 player, Losing" })).toBeOnTheScreen();
  });

  test("shows the announcement and overdue results", async () => {
    const latestRound = buildLatestRound({ state: "locked", isOverdue: true });
    stubGame(buildGame({ announcement: "Pub on Friday", latestRound }));
    await renderApp(GAME_HREF);

    expect(screen.getByText("Pub on Friday")).toBeOnTheScreen();
    expect(screen.getByText(/results are overdue/)).toBeOnTheScreen();
  });

  test("links a pending correction to its round", async () => {
    stubGame(buildGame({ pendingCorrectionGameweeks: [19] }));
    setTestRoute("(app)/games/[gameId]/rounds/[gameweek].tsx", () => <Text>Round detail</Text>);
    await renderApp(GAME_HREF);
    await pressButton("Review");

    expect(screen.getByText("Round detail")).toBeOnTheScreen();
  });

  test("refetches after the lock until the server has advanced the game", async () => {
    server.setTime("2027-01-16T11:29:57Z");
    stubGame(buildPickedGame());
    await renderApp(GAME_HREF);
    await advanceTime(4000);
    expect(screen.getByText("Gameweek 21 · Locked")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Change" })).toBeNull();

    stubGame(
      buildLockedGame({}, { nextRound: buildNextRound({ gameweek: 22, lockAt: DISTANT_LOCK_AT }) }),
    );
    await advanceTime(15_000);
    await waitUntilIdle();
    expect(screen.getByText("Gameweek 22 is open")).toBeOnTheScreen();
  });

  test("shows cached data and disables Make pick after a cold start offline", async () => {
    stubGame();
    const app = await renderApp(GAME_HREF);
    await app.setOnline(false);
    await app.restart(GAME_HREF);

    expect(screen.getByRole("button", { name: "Make pick" })).toBeDisabled();
    expect(screen.getByText("Connect to make picks")).toBeOnTheScreen();
    expect(screen.getByText(/Last updated/)).toBeOnTheScreen();
    expect(screen.getByText("Hull")).toBeOnTheScreen();
  });
});

describe("Home", () => {
  test("offers both actions when there are no games", async () => {
    server.reply("get", "/games", { items: [] });
    await renderApp();

    for (const text of ["No games yet", "Create game", "Join game"])
      expect(screen.getByText(text)).toBeOnTheScreen();
  });

  test("shows a failed load as an error, not as an empty list", async () => {
    server.fail("get", "/games", 500, "internal");
    await renderApp();
    await advanceTime(2000);

    expect(screen.getByRole("button", { name: "Try again" })).toBeOnTheScreen();
    expect(screen.queryByText("No games yet")).toBeNull();
  });

  test("shows each game's status, gameweek, countdown and alive count", async () => {
    stubSeason();
    const items = [
      { ...buildPickedGame(), id: "game-2", name: "Five-a-side", aliveCount: 3, playerCount: 12 },
      buildFinishedGame(["Sam"], { id: "game-3", name: "Autumn Run", isSampleSeason: true }),
      buildGame(),
    ];
    server.reply("get", "/games", { items });
    await renderApp();

    const card = screen.getByRole("button", { name: /Five-a-side/ });
    expect(card).toHaveTextContent(/Still in.*Arsenal.*GW21 · locks in 1d 04h.*3 of 12 alive/);
    for (const text of ["Gameweek 21 · picks lock in", "You won in gameweek 20", "Sample fixtures"])
      expect(screen.getByText(text)).toBeOnTheScreen();
  });

  test("leads with the live match while the next lock is distant", async () => {
    stubGame(buildLockedGame({ provisionalVerdict: "through", fixture: buildScore(2, 1, "live") }));
    await renderApp();

    for (const text of ["1 – 2", "As it stands, you're through", /^GW22 · locks in/, "Make pick"])
      expect(screen.getByText(text)).toBeOnTheScreen();
  });

  test("opens a game from the list's data before its own request completes", async () => {
    stubGame();
    server.hang("get", "/games/{game_id}");
    await renderApp();
    await pressButton(/Office League/);

    expect(screen.getByText("Gameweek 21 · Round 5")).toBeOnTheScreen();
  });

  test("reopens a game with the list's data if that is newer", async () => {
    stubGame();
    const app = await renderApp(GAME_HREF);
    await pressButton("Back");
    stubGame(buildGame({ aliveCount: 5 }));
    await app.setOnline(false);
    await app.setOnline(true);
    server.hang("get", "/games/{game_id}");
    await pressButton(/Office League/);

    expect(screen.getByText("Gameweek 21 · Round 5")).toBeOnTheScreen();
    expect(screen.getByText("5 of 24 alive")).toBeOnTheScreen();
  });
});

test("an organiser who removed themself still runs the game", async () => {
  stubGame(buildGame({ me: { role: "organiser", status: "removed" } }));
  await renderApp(GAME_HREF);
  expect(screen.getByRole("button", { name: "Manage game" })).toBeOnTheScreen();
  expect(screen.getByRole("tab", { name: "Players" })).toBeOnTheScreen();
});

test("a non-playing organiser only follows the game after a handover", async () => {
  stubGame(buildGame({ me: { role: "player", isPlaying: false } }));
  await renderApp(GAME_HREF);
  expect(screen.getByText("You're following this game, not playing in it.")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Manage game" })).toBeNull();
});
