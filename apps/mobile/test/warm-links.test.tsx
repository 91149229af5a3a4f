import { screen } from "@testing-library/react-native";

import { pressButton, waitUntilIdle } from "./support/actions";
import { buildGame, stubGame } from "./support/builders/game";
import { advanceTime, openDeepLink } from "./support/device";
import { renderApp } from "./support/render-app";
import { server } from "./support/stub-server";

const HIDDEN = { includeHiddenElements: true };

beforeEach(() => {
  stubGame();
  server.replyWith("get", "/games/{game_id}", ({ path }) =>
    buildGame({ id: path.game_id, name: `Name of ${path.game_id}` }),
  );
});

it("opens the linked game while another game is on screen", async () => {
  await renderApp("/games/game-1");
  await openDeepLink("https://api.test/games/game-2");
  await waitUntilIdle();

  expect(screen.getByRole("heading", { name: "Name of game-2" })).toBeOnTheScreen();
});

it("replaces one game's open Pick sheet with the linked game's", async () => {
  await renderApp("/games/game-1?pick=1");
  await openDeepLink("/games/game-2?pick=1");
  await waitUntilIdle();
  await advanceTime(1000);

  expect(screen.getByRole("heading", { name: "Name of game-2" })).toBeOnTheScreen();
  expect(screen.getAllByRole("button", { name: "Close", ...HIDDEN })).toHaveLength(1);
});

it.each(["/join/K7M4QX", "/inbox"])("hides an open dialog when a link opens %s", async (href) => {
  await renderApp("/settings");
  await pressButton("Sign out");
  await openDeepLink(href);
  await waitUntilIdle();

  expect(screen.queryByText("Yes, sign out", HIDDEN)).toBeNull();
});
