import { screen } from "@testing-library/react-native";

import { pressButton } from "../support/actions";
import { buildClaim } from "../support/builders/claim";
import { buildGame, buildMember, stubGame } from "../support/builders/game";
import type { GameOverrides } from "../support/builders/game";
import { buildInvite } from "../support/builders/invite";
import { buildNotification, stubInbox } from "../support/builders/notification";
import { buildRecap } from "../support/builders/organiser";
import { buildRoundSummary } from "../support/builders/round";
import { TEAM_IDS } from "../support/builders/season";
import { setAppState } from "../support/device";
import { renderApp } from "../support/render-app";
import { server } from "../support/stub-server";

function stubFinishedGame(overrides: GameOverrides) {
  const rounds = [buildRoundSummary(), buildRoundSummary({ gameweek: 20, state: "void" })];
  const winner = buildMember({ status: "winner", teamIds: [TEAM_IDS.arsenal] });
  server.reply("get", "/games/{game_id}/rounds", { items: rounds });
  server.reply("get", "/games/{game_id}/members", { items: [winner] });
  const finished = { state: "finished", endReason: "lastStanding", nextRound: null } as const;
  return stubGame(buildGame({ ...finished, winnerNames: ["Sam"], ...overrides }));
}

describe("claiming an entry", () => {
  test("opens the game after the confirmation", async () => {
    server.reply("get", "/claims/{token}", buildClaim());
    server.reply("post", "/claims/{token}/accept", stubGame());
    await renderApp("/claim/token-1");
    expect(screen.getByText("Priya has been picking for Grandad")).toBeOnTheScreen();
    await pressButton("Confirm");
    expect(screen.getByRole("tab", { name: "This round" })).toBeOnTheScreen();
  });

  test("shows the refusal when the link is used after the preview", async () => {
    server.reply("get", "/claims/{token}", buildClaim());
    await renderApp("/claim/token-1");
    server.fail("post", "/claims/{token}/accept", 409, "claim_used");
    server.reply("get", "/claims/{token}", buildClaim({ guestName: null, refusal: "claim_used" }));
    await pressButton("Confirm");
    expect(screen.getByText(/already been used/)).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Confirm" })).toBeNull();
  });

  test("explains an unknown link", async () => {
    server.fail("get", "/claims/{token}", 404, "unknown_claim");
    await renderApp("/claim/token-1");
    expect(screen.getByText("That link doesn't work")).toBeOnTheScreen();
  });
});

test("the recap is shared as an image or as text", async () => {
  stubGame();
  server.reply("get", "/games/{game_id}/rounds/{gameweek}/recap", buildRecap());
  const { sharing } = (await renderApp("/games/game-1/recap/20")).adapters;
  await pressButton("Share image");
  await pressButton("Share as text");
  expect(sharing.shareView).toHaveBeenCalledTimes(1);
  expect(sharing.shareText).toHaveBeenCalledWith(expect.stringContaining("Zoë: Arsenal drew 1–1"));
});

test("a cached recap is withdrawn once its round is void", async () => {
  const recapPath = "/games/{game_id}/rounds/{gameweek}/recap";
  stubGame();
  server.reply("get", recapPath, buildRecap());
  await renderApp("/games/game-1/recap/20");
  server.fail("get", recapPath, 409, "round_not_settled");
  await setAppState("background");
  await setAppState("active");
  expect(await screen.findByText("No recap for this round")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Share image" })).toBeNull();
});

describe("the Winner screen", () => {
  test("opens automatically once for a winner", async () => {
    const detail = "You outlasted 23 players over 1 round of Office League.";
    stubFinishedGame({ me: { status: "winner" } });
    const app = await renderApp("/games/game-1");
    expect(await screen.findByText(detail)).toBeOnTheScreen();
    await app.restart("/games/game-1");
    expect(screen.queryByText(detail)).toBeNull();
  });

  test("shares the result under the winner's name", async () => {
    stubFinishedGame({ me: { status: "winner" } });
    const { adapters } = await renderApp("/games/game-1/winner");
    await pressButton("Share");
    expect(adapters.sharing.shareText).toHaveBeenCalledWith(
      "🏆 Sam outlasted 23 players over 1 round of Office League.",
    );
  });

  test("shows no winner for a game that has reopened", async () => {
    stubGame();
    await renderApp("/games/game-1/winner");
    expect(screen.getByText("Office League is still being played.")).toBeOnTheScreen();
  });
});

describe("playing again", () => {
  const rematch = buildGame({ id: "game-2", name: "Spring Cup", state: "open" });

  test("the organiser creates the new game from This round", async () => {
    stubFinishedGame({ me: { role: "organiser", status: "eliminated" } });
    server.reply("get", "/games/{game_id}/rematch", { invite: null });
    server.reply("post", "/games/{game_id}/rematch", rematch);
    await renderApp("/games/game-1");
    await pressButton("Play again");
    await pressButton("Create and invite everyone");
    expect(server.getRequests("post", "/games/{game_id}/rematch")).toMatchObject([
      { path: { game_id: "game-1" }, body: { name: "Office League", startGameweek: 21 } },
    ]);
  });

  test("the invite goes once joining has closed", async () => {
    stubFinishedGame({ rematchGameId: "game-2", me: { status: "eliminated" } });
    server.reply("get", "/games/{game_id}/rematch", {
      invite: buildInvite({ refusal: "deadline_passed" }),
    });
    await renderApp("/games/game-1");
    expect(server.getRequests("get", "/games/{game_id}/rematch")).not.toEqual([]);
    expect(screen.queryByRole("button", { name: "Join the new game" })).toBeNull();
  });

  test("one tap in the inbox joins the new game", async () => {
    stubFinishedGame({ rematchGameId: "game-2", me: { status: "eliminated" } });
    stubInbox([buildNotification({ type: "rematchInvite", joinCode: "W3D8HN" })]);
    server.reply("post", "/games/{game_id}/rematch/accept", rematch);
    server.reply("get", "/games/{game_id}", rematch);
    await renderApp("/inbox");
    await pressButton("Join the new game");
    expect(screen.getByRole("heading", { name: "Spring Cup" })).toBeOnTheScreen();
  });

  test("one tap joins the new game and opens it", async () => {
    stubFinishedGame({ rematchGameId: "game-2", me: { status: "eliminated" } });
    server.reply("get", "/games/{game_id}/rematch", { invite: buildInvite() });
    server.reply("post", "/games/{game_id}/rematch/accept", rematch);
    await renderApp("/games/game-1");
    server.reply("get", "/games/{game_id}", rematch);
    await pressButton("Join the new game");
    expect(server.getRequests("get", "/games/{game_id}").at(-1)?.path).toEqual({
      game_id: "game-2",
    });
    expect(screen.getByRole("heading", { name: "Spring Cup" })).toBeOnTheScreen();
  });
});
