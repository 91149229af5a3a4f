import { screen } from "@testing-library/react-native";
import { useLocalSearchParams } from "expo-router";
import { Text } from "react-native";

import { pressButton } from "../support/actions";
import { buildAuditEntry } from "../support/builders/audit";
import { buildGame, buildMember, stubGame } from "../support/builders/game";
import {
  buildOwnPick,
  buildRound,
  buildRoundPick,
  buildRoundSummary,
} from "../support/builders/round";
import { buildFixture, TEAM_IDS } from "../support/builders/season";
import { advanceTime } from "../support/device";
import { renderApp } from "../support/render-app";
import { setTestRoute } from "../support/route-context";
import { server } from "../support/stub-server";

const DRAW = buildFixture({ status: "finished", homeGoals: 1, awayGoals: 1 });
const MEMBERS = [
  buildMember({ hasPicked: true, teamIds: [1, 2, 3, 6, 9] }),
  buildMember({ id: "member-2", displayName: "Grandad", isGuest: true, livesLeft: 1 }),
  buildMember({ id: "member-3", displayName: "Dan", status: "eliminated", eliminatedGameweek: 20 }),
];

beforeEach(() => {
  stubGame();
  server.reply("get", "/games/{game_id}/members", { items: MEMBERS });
  server.reply("get", "/games/{game_id}/rounds", { items: [] });
  server.reply("get", "/games/{game_id}/audit", { items: [], nextCursor: null });
});

describe("Players", () => {
  test("each row says where the member stands", async () => {
    stubGame(buildGame({ extraLives: 1 }));
    await renderApp("/games/game-1/players");

    expect(screen.getByText("Picks are hidden until Sat 11:30")).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Sam\. You · Last life\. Picked/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Grandad. No app · 1 extra life. Not yet")).toBeOnTheScreen();
    expect(screen.getByLabelText("Dan. Out GW20")).toBeOnTheScreen();
  });

  test("a tap shows the teams that the row has no room for", async () => {
    await renderApp("/games/game-1/players");
    expect(screen.queryByText("ARS")).toBeNull();
    await pressButton(/^Sam/);

    expect(screen.getByText("5 teams used")).toBeOnTheScreen();
    expect(screen.getByLabelText("Arsenal")).toBeOnTheScreen();
  });

  test("a failed load can be retried", async () => {
    server.fail("get", "/games/{game_id}/members", 500, "internal_error");
    await renderApp("/games/game-1/players");
    await advanceTime(2000);
    server.reply("get", "/games/{game_id}/members", { items: MEMBERS });
    await pressButton("Try again");

    expect(screen.getByText("Grandad")).toBeOnTheScreen();
  });
});

function RecapRoute() {
  return <Text>Recap of {useLocalSearchParams().gameweek}</Text>;
}

describe("History", () => {
  const myPick = buildOwnPick({ outcome: "draw", verdict: "through", fixture: DRAW });
  const rounds = [
    buildRoundSummary({ gameweek: 21, state: "locked", isOverdue: true }),
    buildRoundSummary({ gameweek: 20, outCount: 1, myPick }),
    buildRoundSummary({ gameweek: 19, state: "void" }),
  ];

  test("before the first lock it says when picks will show", async () => {
    await renderApp("/games/game-1/history");

    expect(screen.getByText(/when gameweek 21 locks on Sat 16 Jan, 11:30/)).toBeOnTheScreen();
  });

  test("it shows the players left and each round's state", async () => {
    server.reply("get", "/games/{game_id}/rounds", { items: rounds });
    await renderApp("/games/game-1/history");

    expect(screen.getByLabelText("2 left after gameweek 20")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: /Gameweek 21/ })).toHaveTextContent(/Results late/);
    expect(screen.getByRole("button", { name: /Gameweek 20/ })).toHaveTextContent(
      /Arsenal drew 1–\u20601.*1 out/,
    );
    expect(screen.getByRole("button", { name: /Gameweek 19/ })).toHaveTextContent(/Void/);
  });

  test("Share recap opens the latest settled round's recap", async () => {
    setTestRoute("(app)/games/[gameId]/recap/[gameweek].tsx", RecapRoute);
    server.reply("get", "/games/{game_id}/rounds", { items: rounds });
    await renderApp("/games/game-1/history");
    await pressButton("Share recap");

    expect(screen.getByText("Recap of 20")).toBeOnTheScreen();
  });

  test("the organiser's changes show with their reasons, a page at a time", async () => {
    server.reply("get", "/games/{game_id}/audit", { items: [buildAuditEntry()], nextCursor: "1" });
    await renderApp("/games/game-1/history");
    const earlier = buildAuditEntry({ id: "0", reason: "Wrong team saved" });
    server.reply("get", "/games/{game_id}/audit", { items: [earlier], nextCursor: null });
    await pressButton("Show earlier");

    expect(screen.getAllByText("Priya put Dan back in")).toHaveLength(2);
    expect(screen.getByText("“Wrong team saved”")).toBeOnTheScreen();
    expect(server.getRequests("get", "/games/{game_id}/audit").at(-1)?.query).toMatchObject({
      cursor: "1",
    });
  });
});

async function renderRound(overrides: Parameters<typeof buildRound>[0]) {
  server.reply("get", "/games/{game_id}/rounds/{gameweek}", buildRound(overrides));
  await renderApp("/games/game-1/rounds/21");
}

describe("a round's detail", () => {
  test("a settled pick shows its score, reason and source", async () => {
    const picks = [buildRoundPick({ outcome: "draw", verdict: "out", source: "auto" })];
    await renderRound({ state: "settled", fixtures: [DRAW], picks });

    expect(screen.getByText("Arsenal drew 1–\u20601 Away at Hull")).toBeOnTheScreen();
    expect(
      screen.getByText("A draw means out in this game · Picked automatically"),
    ).toBeOnTheScreen();
  });

  test("an unsettled round is marked as it stands, and keeps a repick hidden", async () => {
    await renderRound({
      fixtures: [buildFixture({ status: "live", homeGoals: 0, awayGoals: 2 })],
      picks: [
        buildRoundPick({
          teamId: TEAM_IDS.hull,
          provisionalOutcome: "loss",
          provisionalVerdict: "out",
        }),
      ],
      hiddenMemberIds: ["member-2"],
    });

    expect(screen.getByText("Out, as it stands")).toBeOnTheScreen();
    expect(screen.getByText(/Hull are losing 0–\u20602/)).toBeOnTheScreen();
    expect(screen.getByText("Grandad")).toBeOnTheScreen();
    expect(screen.getByText(/Shown when the repick closes/)).toBeOnTheScreen();
  });

  test("a pending correction names who is affected", async () => {
    const picks = [buildRoundPick({ outcome: "draw", verdict: "out", correctedOutcome: "win" })];
    await renderRound({ state: "settled", hasPendingCorrection: true, picks });

    expect(screen.getByText(/unless Priya applies it/)).toBeOnTheScreen();
    expect(screen.getByText("Arsenal: was a draw, now a win")).toBeOnTheScreen();
  });
});
