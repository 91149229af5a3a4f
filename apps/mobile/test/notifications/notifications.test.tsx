import { useServerTimeStore } from "@stillin/api-client";
import { act, screen } from "@testing-library/react-native";
import { Text } from "react-native";

import { clearSession } from "@/lib/session";

import { pressButton, waitUntilIdle } from "../support/actions";
import { buildGame, buildNextRound, stubGame } from "../support/builders/game";
import { buildNotification, stubInbox } from "../support/builders/notification";
import { buildOwnPick } from "../support/builders/round";
import { buildUser } from "../support/builders/user";
import { advanceTime, openDeepLink, setAppState } from "../support/device";
import type { FakeAdapters } from "../support/fake-adapters";
import { renderApp } from "../support/render-app";
import { setTestRoute } from "../support/route-context";
import { server } from "../support/stub-server";

const result = buildNotification({ id: "2", type: "roundResult", title: "You're through" });

async function returnToForeground() {
  await setAppState("background");
  await setAppState("active");
  await waitUntilIdle();
}

function resetPermission({ notifications }: FakeAdapters) {
  notifications.state.permission = "undetermined";
}

beforeEach(() => {
  stubGame();
  stubInbox([]);
  server.reply("post", "/notifications/{notification_id}/read", { unreadCount: 0 });
  setTestRoute("(app)/games/[gameId]/rounds/[gameweek].tsx", () => <Text>Round screen</Text>);
});

describe("inbox", () => {
  it("explains an empty inbox", async () => {
    await renderApp("/inbox");

    expect(screen.getByText("Nothing here yet")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Mark all read" })).toBeNull();
  });

  it("groups rows by day", async () => {
    const times = ["15T07:00", "15T00:10", "14T23:50", "09T12:00"];
    stubInbox(
      times.map((time, index) =>
        buildNotification({ id: `${9 - index}`, createdAt: `2027-01-${time}:00Z` }),
      ),
    );
    await renderApp("/inbox");

    expect(screen.getAllByText(/^(Today|Yesterday|Saturday 9 January)$/)).toHaveLength(3);
  });

  it("opens a row's screen and marks the row as read", async () => {
    stubInbox([result]);
    const app = await renderApp("/inbox");
    expect(app.adapters.notifications.state.badgeCount).toBe(1);
    await pressButton(/^Unread\. You're through/);

    expect(screen.getByText("Round screen")).toBeOnTheScreen();
    expect(app.adapters.notifications.state.badgeCount).toBe(0);
  });

  it("marks all rows as read, up to the newest one shown", async () => {
    stubInbox([result, buildNotification()]);
    server.reply("post", "/notifications/read", { unreadCount: 0 });
    await renderApp("/inbox");
    expect(screen.getByLabelText("Inbox, 2 unread")).toBeOnTheScreen();
    await pressButton("Mark all read");

    expect(server.getRequests("post", "/notifications/read")).toMatchObject([
      { body: { upToId: "2" } },
    ]);
    expect(screen.queryByLabelText(/unread/i)).toBeNull();
  });

  it("loads the next page at the end of the list", async () => {
    const firstPage = { items: [result], unreadCount: 2, nextCursor: "2" };
    const lastPage = { items: [buildNotification()], unreadCount: 2, nextCursor: null };
    server.replyWith("get", "/notifications", ({ query }) =>
      JSON.stringify(query) === '{"cursor":"2"}' ? lastPage : firstPage,
    );
    await renderApp("/inbox");

    expect(await screen.findByText("The game has started")).toBeOnTheScreen();
    expect(screen.getByText("You're through")).toBeOnTheScreen();
  });

  it("shows the saved rows after a cold start offline", async () => {
    stubInbox([result]);
    const app = await renderApp("/inbox");
    await app.setOnline(false);
    await app.restart("/inbox");

    expect(screen.getByText("You're through")).toBeOnTheScreen();
    expect(screen.getByText(/Last updated/)).toBeOnTheScreen();
  });
});

describe("alerts", () => {
  it("alerts once for a new row, and never for the rows that existed at sign-in", async () => {
    stubInbox([buildNotification()]);
    const app = await renderApp("/");
    stubInbox([result, buildNotification()]);
    await returnToForeground();
    await returnToForeground();
    await app.restart();

    expect(app.adapters.pushSender.messages).toMatchObject([
      { userId: "user-1", title: "Office League: You're through", body: result.body },
    ]);
  });

  it("opens the target of a tapped alert and marks its row as read", async () => {
    const app = await renderApp("/");
    act(() =>
      app.adapters.notifications.tapAlert({ href: "/games/game-1/rounds/21", notificationId: "2" }),
    );
    await waitUntilIdle();

    expect(screen.getByText("Round screen")).toBeOnTheScreen();
    expect(server.getRequests("post", "/notifications/{notification_id}/read")).toMatchObject([
      { path: { notification_id: "2" } },
    ]);
  });

  it("opens the target of the alert that launched the app", async () => {
    await renderApp("/", {
      prepareAdapters: ({ notifications }) => {
        notifications.state.launchTarget = { href: "/games/game-1/rounds/21" };
      },
    });

    expect(screen.getByText("Round screen")).toBeOnTheScreen();
  });
});

describe("while another game is on screen", () => {
  beforeEach(() => {
    server.replyWith("get", "/games/{game_id}", ({ path }) =>
      path.game_id === "game-2" ? buildGame({ id: "game-2", name: "Family Cup" }) : buildGame(),
    );
  });

  it.each([
    ["/games/game-2", "Family Cup"],
    ["/inbox", "Inbox"],
    ["/", "My games"],
  ])("a tapped alert opens %s", async (href, name) => {
    const app = await renderApp("/games/game-1");
    act(() => app.adapters.notifications.tapAlert({ href }));
    await waitUntilIdle();

    expect(screen.getByRole("heading", { name })).toBeOnTheScreen();
  });

  it("the https link in an e-mail opens its own game", async () => {
    await renderApp("/games/game-1");
    await openDeepLink("https://api.test/games/game-2");
    await waitUntilIdle();

    expect(screen.getByRole("heading", { name: "Family Cup" })).toBeOnTheScreen();
  });
});

describe("lock reminders", () => {
  it("moves them with the lock", async () => {
    const { state } = (await renderApp("/")).adapters.notifications;
    stubGame(buildGame({ nextRound: buildNextRound({ lockAt: "2027-01-15T19:00:00Z" }) }));
    await returnToForeground();

    const expected = Date.parse("2027-01-15T17:00:00Z") - useServerTimeStore.getState().offsetMs;
    expect(state.schedule).toMatchObject([{ triggerAt: expected }]);
  });

  it("cancels them once the user has picked", async () => {
    const { state } = (await renderApp("/")).adapters.notifications;
    expect(state.schedule).toHaveLength(2);
    stubGame(buildGame({ nextRound: buildNextRound({ myPick: buildOwnPick() }) }));
    await returnToForeground();

    expect(state.schedule).toEqual([]);
  });

  it("schedules none while the switch is off", async () => {
    const app = await renderApp("/", { user: buildUser({ notifyLockReminder: false }) });

    expect(app.adapters.notifications.state.schedule).toEqual([]);
  });

  it("keeps them when the app closes", async () => {
    const app = await renderApp("/");
    screen.unmount();
    await advanceTime(0);

    expect(app.adapters.notifications.state.schedule).toHaveLength(2);
  });

  it("cancels them when the session ends", async () => {
    const { adapters } = await renderApp("/");
    await act(() => clearSession(adapters.tokenStorage));
    await waitUntilIdle();

    expect(adapters.notifications.state.schedule).toEqual([]);
  });
});

describe("permission", () => {
  it("is not asked for before the first game", async () => {
    server.reply("get", "/games", { items: [] });
    await renderApp("/", { prepareAdapters: resetPermission });

    expect(screen.queryByText("Never miss a pick")).toBeNull();
  });

  it("is not asked for in a game that the user is out of", async () => {
    stubGame(buildGame({ me: { status: "eliminated", eliminatedGameweek: 20 } }));
    await renderApp("/games/game-1", { prepareAdapters: resetPermission });

    expect(screen.getByText("You're out")).toBeOnTheScreen();
    expect(screen.queryByText("Never miss a pick")).toBeNull();
  });

  it("is requested only after the explanation, and then starts the reminders", async () => {
    const { notifications } = (
      await renderApp("/games/game-1", { prepareAdapters: resetPermission })
    ).adapters;
    expect(notifications.requestPermission).not.toHaveBeenCalled();
    await pressButton("Turn on reminders");

    expect(notifications.state.schedule).toHaveLength(2);
    expect(screen.queryByText("Never miss a pick")).toBeNull();
  });

  it("is not asked for again after Not now", async () => {
    const app = await renderApp("/", { prepareAdapters: resetPermission });
    await pressButton("Not now");
    await app.restart();

    expect(screen.queryByText("Never miss a pick")).toBeNull();
  });

  it("counts a refusal as final although Android would prompt again", async () => {
    const app = await renderApp("/settings", { prepareAdapters: resetPermission });
    app.adapters.notifications.state.promptResult = "undetermined";
    await pressButton("Turn on reminders");

    expect(screen.getByText("Reminders are off on this phone")).toBeOnTheScreen();
  });

  it("stops reminders and alerts once it is withdrawn", async () => {
    const { adapters } = await renderApp("/");
    adapters.notifications.state.permission = "denied";
    stubInbox([result]);
    await returnToForeground();

    expect(adapters.notifications.state.schedule).toEqual([]);
    expect(adapters.pushSender.messages).toEqual([]);
  });
});
