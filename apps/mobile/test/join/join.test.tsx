import { fireEvent, screen } from "@testing-library/react-native";

import { enterText, pressButton, waitUntilIdle } from "../support/actions";
import { buildGame, buildMember, stubGame } from "../support/builders/game";
import { buildInvite, buildOpenGame } from "../support/builders/invite";
import { openDeepLink } from "../support/device";
import { renderApp } from "../support/render-app";
import { server } from "../support/stub-server";

beforeEach(() => {
  const game = stubGame(buildOpenGame());
  server.reply("get", "/invites/{code}", buildInvite());
  server.reply("post", "/invites/{code}/accept", game);
});

describe("Invite", () => {
  test("Share link shares the code and the link to the invite page", async () => {
    const app = await renderApp("/games/game-1/invite");
    await pressButton("Share link");

    expect(app.adapters.sharing.shareText).toHaveBeenCalledWith(
      expect.stringMatching(/Family Cup.*Code: K7M4QX.*https?:\/\/[^/]+\/join\/K7M4QX$/s),
    );
  });

  test("Copy code copies only the code", async () => {
    const app = await renderApp("/games/game-1/invite");
    await pressButton("Copy code");

    expect(app.adapters.clipboard.copyText).toHaveBeenCalledWith("K7M4QX");
    expect(screen.getByText("Code copied")).toBeOnTheScreen();
  });

  test("the count of players who have joined leads to the Players tab", async () => {
    server.reply("get", "/games/{game_id}/members", { items: [buildMember()] });
    await renderApp("/games/game-1");
    await openDeepLink("/games/game-1/invite");
    await pressButton(/7 joined/);

    expect(screen.getByRole("tab", { name: "Players" })).toBeSelected();
  });

  test("after the deadline it says that joining has closed, even before the job has run", async () => {
    server.setTime("2027-01-15T18:00:00Z");
    await renderApp("/games/game-1/invite");

    expect(screen.getByText("Joining has closed")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Share link" })).toBeNull();
  });
});

describe("Join", () => {
  test("a pasted message leads to the preview, and Confirm to the game", async () => {
    await renderApp("/join");
    await enterText("Join code", "Join us! https://still.example/join/K7M4QX");
    expect(screen.getByText("Run by Priya")).toBeOnTheScreen();
    expect(screen.getByText("You're out. Only a win will do.")).toBeOnTheScreen();
    await pressButton("Confirm");

    expect(server.getRequests("post", "/invites/{code}/accept")).toMatchObject([
      { path: { code: "K7M4QX" } },
    ]);
    expect(screen.getByRole("tab", { name: "This round" })).toBeOnTheScreen();
  });

  test.each([
    [404, "unknown_code", /No game has that code/],
    [429, "rate_limited", /Too many wrong codes/],
  ])("status %d is explained beside the typed code", async (status, code, expected) => {
    server.fail("get", "/invites/{code}", status, code);
    await renderApp("/join");
    await enterText("Join code", "k7m4qx");

    expect(screen.getByRole("alert")).toHaveTextContent(expected);
    expect(screen.getByLabelText("Join code")).toHaveDisplayValue("K7M4QX");
  });

  test.each(["app://join/K7M4QX", "https://still.example/join/K7M4QX"])(
    "%s opens the preview",
    async (url) => {
      await renderApp("/");
      await openDeepLink(url);
      await waitUntilIdle();

      expect(screen.getByRole("button", { name: "Confirm" })).toBeOnTheScreen();
    },
  );

  test("a link with an unknown code offers to enter another", async () => {
    server.fail("get", "/invites/{code}", 404, "unknown_code");
    await renderApp("/join/AAAAAA");
    await pressButton("Enter another code");

    expect(screen.getByLabelText("Join code")).toBeOnTheScreen();
  });

  test.each([
    ["deadline_passed", /Joining has closed/],
    ["game_cancelled", /was cancelled/],
    ["member_removed", /organiser removed you/],
  ] as const)("the refusal %s replaces Confirm", async (refusal, expected) => {
    server.reply("get", "/invites/{code}", buildInvite({ refusal }));
    await renderApp("/join/K7M4QX");

    expect(screen.getByRole("alert")).toHaveTextContent(expected);
    expect(screen.queryByRole("button", { name: "Confirm" })).toBeNull();
  });

  test("a game that fills before Confirm is refused", async () => {
    await renderApp("/join/K7M4QX");
    server.fail("post", "/invites/{code}/accept", 409, "game_full");
    server.reply("get", "/invites/{code}", buildInvite({ refusal: "game_full" }));
    await pressButton("Confirm");

    expect(screen.getByRole("alert")).toHaveTextContent(/This game is full/);
    expect(screen.queryByRole("button", { name: "Confirm" })).toBeNull();
  });

  test("a member can open the game", async () => {
    server.reply(
      "get",
      "/invites/{code}",
      buildInvite({ refusal: "already_member", gameId: "game-1" }),
    );
    await renderApp("/join/K7M4QX");
    await pressButton("Open game");

    expect(screen.getByRole("tab", { name: "This round" })).toBeOnTheScreen();
  });
});

describe("Rules", () => {
  test("a player leaves an open game after a confirmation", async () => {
    server.replyRaw("delete", "/games/{game_id}/membership", 204, "");
    await renderApp("/games/game-1/rules");
    await pressButton("Leave game");
    expect(server.getRequests("delete", "/games/{game_id}/membership")).toHaveLength(0);
    await pressButton("Leave");

    expect(screen.getByText("You've left Family Cup")).toBeOnTheScreen();
    expect(screen.getByText("No games yet")).toBeOnTheScreen();
  });

  test("a started game cannot be left", async () => {
    stubGame(buildGame({ extraLives: 2 }));
    await renderApp("/games/game-1/rules");

    expect(screen.getByText(/You have 2 extra lives/)).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Leave game" })).toBeNull();
  });

  test("a player can let the organiser enter their picks", async () => {
    await renderApp("/games/game-1/rules");
    const game = stubGame(buildOpenGame({ me: { allowsOrganiserPicks: true } }));
    server.reply("put", "/games/{game_id}/membership/organiser-picks", game);
    fireEvent.press(screen.getByRole("switch", { name: /Let Priya enter picks/ }));
    await waitUntilIdle();

    expect(server.getRequests("put", "/games/{game_id}/membership/organiser-picks")).toMatchObject([
      { body: { isAllowed: true } },
    ]);
    expect(screen.getByRole("switch")).toBeChecked();
  });
});
