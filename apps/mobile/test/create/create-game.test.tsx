import { fireEvent, screen } from "@testing-library/react-native";

import { enterText, pressButton, waitUntilIdle } from "../support/actions";
import { stubGame } from "../support/builders/game";
import { buildOpenGame } from "../support/builders/invite";
import { buildGameweek } from "../support/builders/season";
import { renderApp } from "../support/render-app";
import { server } from "../support/stub-server";

async function renderForm() {
  const game = stubGame(buildOpenGame({ me: { role: "organiser" } }));
  const items = [buildGameweek(), buildGameweek({ number: 22, lockAt: "2027-01-23T11:30:00Z" })];
  server.reply("get", "/gameweeks", { items });
  server.reply("post", "/games", game);
  await renderApp("/games/new");
}

async function chooseDeadline(instant: string) {
  await pressButton(/Joining closes/);
  fireEvent.changeText(screen.getByTestId("date-time-picker"), instant);
  await pressButton("Done");
}

async function chooseOption(name: string | RegExp) {
  fireEvent.press(screen.getByRole("radio", { name }));
  await waitUntilIdle();
}

function getSubmittedBodies() {
  return server.getRequests("post", "/games").map(({ body }) => body);
}

test("a name alone creates a game with the default rules, and leads to Invite", async () => {
  await renderForm();
  await enterText("Game name", "  Family Cup ");
  await pressButton("Create game");

  expect(getSubmittedBodies()).toEqual([
    {
      name: "Family Cup",
      startGameweek: 21,
      joinDeadline: "2027-01-15T18:00:00.000Z",
      isOrganiserPlaying: true,
      drawRule: "eliminate",
      noPickRule: "eliminate",
      postponeRule: "survive",
      allOutRule: "reinstateAll",
      extraLives: 0,
    },
  ]);
  expect(screen.getByLabelText("Join code K 7 M 4 Q X")).toBeOnTheScreen();
  await pressButton("Back");
  expect(screen.getByRole("tab", { name: "This round" })).toBeOnTheScreen();
});

test("the chosen rules are sent", async () => {
  await renderForm();
  await enterText("Game name", "Family Cup");
  fireEvent.press(screen.getByRole("switch", { name: /I'm playing too/ }));
  for (const name of ["You survive", "First team A–Z", "Pick again", "Share the win", "2 lives"]) {
    await chooseOption(name);
  }
  await pressButton("Create game");

  expect(getSubmittedBodies()).toMatchObject([
    {
      isOrganiserPlaying: false,
      drawRule: "survive",
      noPickRule: "autoAssignFirstAvailable",
      postponeRule: "repick",
      allOutRule: "sharedWin",
      extraLives: 2,
    },
  ]);
});

test("a short name is refused without a request", async () => {
  await renderForm();
  await enterText("Game name", " FC ");
  await pressButton("Create game");

  expect(screen.getByRole("alert")).toHaveTextContent(/3 to 40 characters/);
  expect(getSubmittedBodies()).toEqual([]);
});

test("a deadline past the next lock offers the later first gameweek", async () => {
  await renderForm();
  await enterText("Game name", "Family Cup");
  await chooseDeadline("2027-01-18T12:00:00Z");
  await pressButton("Start in GW22");
  await pressButton("Create game");

  expect(getSubmittedBodies()).toMatchObject([
    { startGameweek: 22, joinDeadline: "2027-01-18T12:00:00.000Z" },
  ]);
});

test("a refused deadline is explained until it is changed", async () => {
  await renderForm();
  server.fail("post", "/games", 422, "deadline_after_lock", { joinDeadline: "Too late." });
  await enterText("Game name", "Family Cup");
  await chooseDeadline("2027-01-18T12:00:00Z");
  await pressButton("Create game");
  expect(screen.getByRole("alert")).toHaveTextContent(/must close before picks lock/);

  await chooseDeadline("2027-01-15T20:00:00Z");
  expect(screen.queryByRole("alert")).toBeNull();
});

test("a later first gameweek moves the deadline with it", async () => {
  await renderForm();
  await pressButton(/First gameweek/);
  await chooseOption(/Gameweek 22/);

  expect(screen.getByText("Fri 22 Jan, 18:00")).toBeOnTheScreen();
});

test.each([
  ["start_gameweek_unavailable", 422, { startGameweek: "Locked." }, /can't start in that gameweek/],
  ["too_many_games", 409, {}, /as many games as you can/],
])("the refusal %s is shown and keeps the input", async (code, status, fields, expected) => {
  await renderForm();
  server.fail("post", "/games", status, code, fields);
  await enterText("Game name", "Family Cup");
  await pressButton("Create game");

  expect(screen.getByRole("alert")).toHaveTextContent(expected);
  expect(screen.getByLabelText("Game name")).toHaveDisplayValue("Family Cup");
});

test("leaving with typed input asks first", async () => {
  await renderForm();
  await enterText("Game name", "Family Cup");
  await pressButton("Back");
  await pressButton("Keep editing");
  expect(screen.getByLabelText("Game name")).toHaveDisplayValue("Family Cup");

  await pressButton("Back");
  await pressButton("Discard");
  expect(screen.queryByLabelText("Game name")).toBeNull();
});

test("with no gameweek ahead the form says so", async () => {
  server.reply("get", "/gameweeks", { items: [] });
  await renderApp("/games/new");

  expect(screen.getByText("No gameweeks to come")).toBeOnTheScreen();
});
