import { screen } from "@testing-library/react-native";

import { pressButton } from "../support/actions";
import { buildGame, buildMember, buildNextRound, stubGame } from "../support/builders/game";
import { buildOverview, stubConsole } from "../support/builders/organiser";
import { LOCK_AT } from "../support/builders/season";
import { advanceTime, setAppState } from "../support/device";
import { renderApp } from "../support/render-app";
import { server } from "../support/stub-server";

const INTERVAL_MS = 60_000;
const MEMBERS_PATH = "/games/{game_id}/members";

async function renderPlayers(game = buildGame()) {
  stubGame(game);
  server.reply("get", MEMBERS_PATH, { items: [buildMember()] });
  return renderApp("/games/game-1/players");
}

async function countPolls() {
  const initialCount = server.getRequests("get", MEMBERS_PATH).length;
  await advanceTime(INTERVAL_MS);
  return server.getRequests("get", MEMBERS_PATH).length - initialCount;
}

it("updates the number who have picked on This round", async () => {
  stubGame();
  await renderApp("/games/game-1");
  stubGame(buildGame({ nextRound: buildNextRound({ pickedCount: 8 }) }));
  await advanceTime(INTERVAL_MS);

  expect(screen.getByText("8 of 9 have picked")).toBeOnTheScreen();
});

it("updates the console's list of who has not picked", async () => {
  stubConsole();
  await renderApp("/games/game-1/organiser");
  const pickProgress = { gameweek: 21, lockAt: LOCK_AT, unpickedMembers: [] };
  server.reply("get", "/games/{game_id}/console", buildOverview({ pickProgress }));
  await advanceTime(INTERVAL_MS / 3);

  expect(screen.getByText("Everyone has picked")).toBeOnTheScreen();
});

describe("Players", () => {
  it("polls once a minute", async () => {
    await renderPlayers();

    expect(await countPolls()).toBe(1);
  });

  it("does not poll while no picks are taken", async () => {
    await renderPlayers(buildGame({ nextRound: null }));

    expect(await countPolls()).toBe(0);
  });

  it("does not poll under another screen", async () => {
    await renderPlayers();
    await pressButton("Rules");

    expect(await countPolls()).toBe(0);
  });

  it("catches up when the screen regains focus", async () => {
    await renderPlayers();
    await pressButton("Rules");
    server.reply("get", MEMBERS_PATH, { items: [buildMember({ hasPicked: true })] });
    await advanceTime(INTERVAL_MS);
    await pressButton("Back");

    expect(screen.getByText("Picked")).toBeOnTheScreen();
  });

  it("does not poll while the device is offline", async () => {
    const app = await renderPlayers();
    await app.setOnline(false);
    // The stub server records only the requests that reach it.
    server.isReachable = true;

    expect(await countPolls()).toBe(0);
  });

  it("does not poll in the background", async () => {
    await renderPlayers();
    await setAppState("background");
    const pollCount = await countPolls();
    await setAppState("active");

    expect(pollCount).toBe(0);
  });
});
