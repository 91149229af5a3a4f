import { fireEvent, screen } from "@testing-library/react-native";

import { enterText, pressButton, waitUntilIdle } from "../support/actions";
import {
  buildConsequence,
  buildOverview,
  DAN,
  GRANDAD,
  stubConsole,
  ZOE,
} from "../support/builders/organiser";
import { buildOwnPick, buildTeamOptions } from "../support/builders/round";
import { LOCK_AT, TEAM_IDS } from "../support/builders/season";
import { renderApp } from "../support/render-app";
import { server } from "../support/stub-server";

const CONSOLE_HREF = "/games/game-1/organiser";
const MEMBER_PATH = "/games/{game_id}/members/{member_id}";
const OPEN_GAME = {
  game: { state: "open", startGameweek: 21, joinDeadline: "2027-01-15T18:00:00Z" },
  overview: { canEdit: true, guestRefusal: null },
} as const;

async function pressControl(role: "tab" | "radio", name: string | RegExp) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await waitUntilIdle();
}

describe("the console", () => {
  test("refuses a player", async () => {
    stubConsole({ game: { me: { role: "player" } } });
    server.fail("get", "/games/{game_id}/console", 403, "organiser_only");
    await renderApp(CONSOLE_HREF);
    expect(screen.getByText("Only the game's organiser can do this.")).toBeOnTheScreen();
  });

  test("does not say that everyone has picked in a game without players", async () => {
    stubConsole({
      game: { ...OPEN_GAME.game, aliveCount: 0, playerCount: 0 },
      overview: { pickProgress: { gameweek: 21, lockAt: LOCK_AT, unpickedMembers: [] } },
    });
    await renderApp(CONSOLE_HREF);
    expect(screen.getByText("Waiting for players")).toBeOnTheScreen();
  });

  test("replaces Remind once the reminders are sent", async () => {
    stubConsole();
    await renderApp(CONSOLE_HREF);
    const unpickedMembers = [{ ...DAN, isReminded: true, canRemind: false }];
    const overview = buildOverview({
      pickProgress: { gameweek: 21, lockAt: LOCK_AT, unpickedMembers },
    });
    server.reply("post", "/games/{game_id}/reminders", overview);
    server.reply("get", "/games/{game_id}/console", overview);
    await pressButton("Remind");
    expect(screen.getByText("Reminder sent to 1 player")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Remind" })).toBeNull();
  });

  test("shares a message that names those who have not picked", async () => {
    stubConsole();
    const { adapters } = await renderApp(CONSOLE_HREF);
    await pressButton(/Message the group chat/);
    expect(adapters.sharing.shareText).toHaveBeenCalledWith(
      "Office League: gameweek 21 picks lock Sat 16 Jan, 11:30. Still to pick: Dan and Grandad.",
    );
  });

  test("filters the members by the search text", async () => {
    stubConsole();
    await renderApp(CONSOLE_HREF);
    await enterText("Search names and notes", "zoe");
    expect(screen.getByText("Out GW20")).toBeOnTheScreen();
    expect(screen.queryByText("Paying Friday")).toBeNull();
  });

  test("exports a CSV file that starts with a byte order mark", async () => {
    stubConsole();
    server.reply("get", "/games/{game_id}/export", "Name\r\nZoë\r\n");
    const { adapters } = await renderApp(CONSOLE_HREF);
    await pressButton("Export as a spreadsheet");
    expect(adapters.sharing.shareFile).toHaveBeenCalledWith({
      name: "Office League.csv",
      mimeType: "text/csv",
      content: "\uFEFFName\r\nZoë\r\n",
    });
  });

  test("enters a guest's pick", async () => {
    const pickPath = "/games/{game_id}/members/{member_id}/picks/{gameweek}";
    stubConsole();
    server.reply("get", `${pickPath}/options`, buildTeamOptions());
    await renderApp(CONSOLE_HREF);
    await pressButton("Enter pick for Grandad");
    await pressControl("radio", /^Arsenal/);
    await pressButton(/Confirm/);
    expect(server.getRequests("put", pickPath)).toMatchObject([
      { path: { member_id: GRANDAD.id, gameweek: "21" }, body: { teamId: TEAM_IDS.arsenal } },
    ]);
  });

  test("keeps a guest's name when the server refuses it", async () => {
    stubConsole(OPEN_GAME);
    server.fail("post", "/games/{game_id}/guests", 422, "guest_name_taken");
    await renderApp(CONSOLE_HREF);
    await pressButton("Add a player without the app");
    await enterText("Name", "Dan");
    await pressButton("Add player");
    expect(screen.getByText(/Someone already has that name/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue("Dan")).toBeOnTheScreen();
  });

  test("requires a reason to void a round", async () => {
    const voidPath = "/games/{game_id}/rounds/{gameweek}/void";
    server.reply("post", voidPath, stubConsole());
    await renderApp(CONSOLE_HREF);
    await pressControl("tab", "Rules");
    await pressButton(/Void gameweek 20/);
    await pressButton("Void round");
    expect(screen.getByText("Give a reason, in up to 200 characters.")).toBeOnTheScreen();
    await enterText("Reason", " Snow ");
    await pressButton("Void round");
    expect(server.getRequests("post", voidPath)).toMatchObject([{ body: { reason: "Snow" } }]);
  });

  test("applies a correction without a reason, after naming the winner", async () => {
    const correctionPath = "/games/{game_id}/rounds/{gameweek}/correction";
    const game = stubConsole({ overview: { pendingCorrectionGameweeks: [19] } });
    server.reply("post", correctionPath, game);
    server.reply("post", "/games/{game_id}/preview", buildConsequence({ winners: [DAN] }));
    await renderApp(CONSOLE_HREF);
    await pressButton("Review");
    expect(screen.getByText(/Dan will be the winner/)).toBeOnTheScreen();
    await pressButton("Apply correction");
    expect(server.getRequests("post", correctionPath)).toMatchObject([
      { path: { gameweek: "19" }, body: { reason: null } },
    ]);
  });

  test("posts an announcement", async () => {
    server.reply("put", "/games/{game_id}/announcement", stubConsole());
    await renderApp(CONSOLE_HREF);
    await pressControl("tab", "Rules");
    await pressButton(/Post an announcement/);
    await enterText("Message", "Pub on Friday");
    await pressButton("Post");
    expect(server.getRequests("put", "/games/{game_id}/announcement")).toMatchObject([
      { body: { text: "Pub on Friday" } },
    ]);
  });

  test("resets the join code", async () => {
    const game = stubConsole(OPEN_GAME);
    server.reply("post", "/games/{game_id}/join-code/reset", { ...game, joinCode: "AC3479" });
    await renderApp(CONSOLE_HREF);
    await pressControl("tab", "Rules");
    await pressButton(/Reset the join code/);
    await pressButton("Reset code");
    expect(screen.getByText("The new code is AC3479")).toBeOnTheScreen();
  });

  test("sends only the changed fields of an edit", async () => {
    server.reply("patch", "/games/{game_id}", stubConsole(OPEN_GAME));
    await renderApp(`${CONSOLE_HREF}/edit`);
    fireEvent.changeText(screen.getByDisplayValue("Office League"), "Office Cup");
    await pressButton("Save changes");
    expect(server.getRequests("patch", "/games/{game_id}").map(({ body }) => body)).toEqual([
      { name: "Office Cup" },
    ]);
  });
});

describe("a member's page", () => {
  test("puts an eliminated member back in, after naming the byes", async () => {
    stubConsole();
    const preview = buildConsequence({ status: "alive", membersBackIn: [ZOE], byeCount: 2 });
    server.reply("post", "/games/{game_id}/preview", preview);
    await renderApp(`${CONSOLE_HREF}/members/zoe`);
    await pressControl("radio", "Alive");
    expect(screen.getByText(/They get 2 byes/)).toBeOnTheScreen();

    const reinstated = { ...ZOE, status: "alive", eliminatedGameweek: null } as const;
    server.reply("patch", MEMBER_PATH, reinstated);
    server.reply("get", "/games/{game_id}/members", { items: [reinstated] });
    await enterText("Reason", "Picked in time");
    await pressButton("Put back in");
    expect(server.getRequests("patch", MEMBER_PATH)).toMatchObject([
      { body: { status: "alive", reason: "Picked in time" } },
    ]);
    expect(screen.getByRole("radio", { name: "Alive" })).toBeChecked();
  });

  test("shows the preview's refusal and disables the confirmation", async () => {
    stubConsole();
    server.reply("post", "/games/{game_id}/preview", buildConsequence({ refusal: "nobody_alive" }));
    await renderApp(`${CONSOLE_HREF}/members/dan`);
    await pressControl("radio", "Eliminated");
    expect(screen.getByText(/would leave nobody in the game/)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Mark as out" })).toBeDisabled();
  });

  test("keeps a note whose save failed, and saves it on retry", async () => {
    stubConsole();
    server.fail("patch", MEMBER_PATH, 429, "rate_limited");
    await renderApp(`${CONSOLE_HREF}/members/dan`);
    await enterText("Private note", "Paid");
    await pressButton("Save note");
    expect(screen.getByText(/Too many tries/)).toBeOnTheScreen();

    const saved = { ...DAN, organiserNote: "Paid" };
    server.reply("patch", MEMBER_PATH, saved);
    server.reply("get", "/games/{game_id}/members", { items: [saved] });
    await pressButton("Save note");
    expect(screen.getByDisplayValue("Paid")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Save note" })).toBeNull();
  });

  test("overrides a round with a named team", async () => {
    const overridePath = "/games/{game_id}/rounds/{gameweek}/overrides/{member_id}";
    server.reply("put", overridePath, stubConsole());
    const pick = buildOwnPick({ memberId: "zoe", gameweek: 20, outcome: "loss", verdict: "out" });
    server.reply("get", "/games/{game_id}/members/{member_id}/picks", { items: [pick] });
    await renderApp(`${CONSOLE_HREF}/members/zoe`);
    await pressButton("Override gameweek 20");
    await pressControl("radio", "Chelsea");
    await pressButton("Continue");
    await enterText("Reason", "Wrong team saved");
    await pressButton("Override result");
    expect(server.getRequests("put", overridePath)).toMatchObject([
      {
        path: { gameweek: "20", member_id: "zoe" },
        body: { outcome: "win", teamId: TEAM_IDS.chelsea, reason: "Wrong team saved" },
      },
    ]);
  });

  test("shares a guest's claim link", async () => {
    stubConsole();
    const url = "https://api.test/claim/token-1";
    server.reply("post", `${MEMBER_PATH}/claim-link`, {
      url,
      token: "token-1",
      expiresAt: LOCK_AT,
    });
    const { adapters } = await renderApp(`${CONSOLE_HREF}/members/grandad`);
    await pressButton(/Send a link to take over/);
    expect(adapters.sharing.shareText).toHaveBeenCalledWith(expect.stringContaining(url));
  });

  test("leaves the console after a handover, without refetching it", async () => {
    const game = stubConsole();
    await renderApp(`${CONSOLE_HREF}/members/dan`);
    const handedOver = { ...game, me: { ...game.me, role: "player" as const } };
    server.reply("put", "/games/{game_id}/organiser", handedOver);
    server.reply("get", "/games/{game_id}", handedOver);
    await pressButton(/Hand the game over/);
    await pressButton("Hand over");
    expect(screen.getByRole("tab", { name: "This round" })).toBeOnTheScreen();
    expect(server.getRequests("get", "/games/{game_id}/console")).toHaveLength(1);
  });
});
