import { screen } from "@testing-library/react-native";

import { buildGame, stubGame } from "../support/builders/game";
import { stubSeason } from "../support/builders/season";
import { renderApp } from "../support/render-app";
import { server } from "../support/stub-server";

const GAME_HREF = "/games/game-1";

test("a game that the user is not in offers Home instead of a retry", async () => {
  server.fail("get", "/games/{game_id}", 404, "game_not_found");
  await renderApp(GAME_HREF);
  expect(screen.getByRole("button", { name: "Go to my games" })).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Try again" })).not.toBeOnTheScreen();
});

test("an open game offers no invite once its join deadline has passed", async () => {
  stubSeason();
  stubGame(buildGame({ state: "open", joinDeadline: "2027-01-15T07:00:00Z" }));
  await renderApp(GAME_HREF);
  expect(screen.getByText("Joining has closed")).toBeOnTheScreen();
  expect(screen.queryByText("Bring in more players")).not.toBeOnTheScreen();
});
