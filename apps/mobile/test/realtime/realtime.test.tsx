import { act, screen } from "@testing-library/react-native";

import { signOut } from "@/lib/session";

import { waitUntilIdle } from "../support/actions";
import { buildGame, stubGame } from "../support/builders/game";
import { buildNotification, stubInbox } from "../support/builders/notification";
import { advanceTime, setAppState } from "../support/device";
import { renderApp, TEST_TOKEN } from "../support/render-app";
import { emitter } from "../support/scripted-emitter";
import { server } from "../support/stub-server";

const MAX_REFETCH_DELAY_MS = 2250;
const PAYLOAD = { gameId: "game-1" };

async function waitForRefetch() {
  await advanceTime(MAX_REFETCH_DELAY_MS);
  await waitUntilIdle();
}

async function renderConnectedApp() {
  const app = await renderApp("/");
  emitter.acceptConnection();
  await waitForRefetch();
  return app;
}

function countListRequests() {
  return server.getRequests("get", "/games").length;
}

beforeEach(() => {
  stubGame();
  stubInbox([]);
});

afterEach(() => jest.spyOn(Math, "random").mockRestore());

it("connects over a websocket and subscribes to the games that the user is not removed from", async () => {
  const removedGame = buildGame({ id: "game-2", me: { status: "removed" } });
  server.reply("get", "/games", { items: [buildGame(), removedGame] });
  await renderConnectedApp();

  expect(emitter.socket).toMatchObject({
    url: "https://api.test",
    options: { transports: ["websocket"], auth: { token: TEST_TOKEN } },
    subscriptions: [["game-1"]],
  });
});

it.each(["fixture:changed", "round:settled", "game:state", "pick:locked"])(
  "shows the server's new state after %s",
  async (event) => {
    await renderConnectedApp();
    stubGame(buildGame({ name: "Renamed League" }));
    emitter.playScript([event, PAYLOAD]);
    await waitForRefetch();

    expect(screen.getByText("Renamed League")).toBeOnTheScreen();
  },
);

it("coalesces a burst of events into one request after a random delay", async () => {
  await renderConnectedApp();
  const initialCount = countListRequests();
  jest.spyOn(Math, "random").mockReturnValue(0.5);
  emitter.playScript(["round:settled", PAYLOAD], ["game:state", PAYLOAD], ["notification:new"]);

  await advanceTime(1200);
  expect(countListRequests()).toBe(initialCount);
  await waitForRefetch();
  expect(countListRequests()).toBe(initialCount + 1);
});

it("subscribes again when the user's games change", async () => {
  await renderConnectedApp();
  server.reply("get", "/games", { items: [buildGame({ id: "game-2" }), buildGame()] });
  emitter.playScript(["game:state", PAYLOAD]);
  await waitForRefetch();

  expect(emitter.socket.subscriptions).toEqual([["game-1"], ["game-1", "game-2"]]);
});

it("doubles the retry delay after each failure, up to a minute", async () => {
  await renderApp("/");
  jest.spyOn(Math, "random").mockReturnValue(0);

  for (const delayMs of [1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]) {
    const { connectCount } = emitter.socket;
    emitter.refuseConnection("unavailable");
    await advanceTime(delayMs - 1);
    expect(emitter.socket.connectCount).toBe(connectCount);
    await advanceTime(1);
    expect(emitter.socket.connectCount).toBe(connectCount + 1);
  }
});

it("refetches what it missed after a reconnection", async () => {
  await renderConnectedApp();
  emitter.dropConnection();
  stubInbox([buildNotification()]);
  await advanceTime(2000);
  emitter.acceptConnection();
  await waitForRefetch();

  expect(emitter.socket.subscriptions).toHaveLength(2);
  expect(screen.getByLabelText("Inbox, 1 unread")).toBeOnTheScreen();
});

it("retries and refetches at once on returning to the foreground", async () => {
  await renderConnectedApp();
  const initialCount = countListRequests();
  await setAppState("background");
  emitter.dropConnection();
  await setAppState("active");

  expect(emitter.socket.connectCount).toBe(2);
  expect(countListRequests()).toBe(initialCount + 1);
});

it("closes the socket while offline and opens one when the network returns", async () => {
  const app = await renderConnectedApp();
  await app.setOnline(false);
  expect(emitter.socket.connected).toBe(false);

  await app.setOnline(true);
  emitter.acceptConnection();
  expect(emitter.sockets[1]?.subscriptions).toEqual([["game-1"]]);
});

it("signs out when the server refuses the session", async () => {
  await renderApp("/");
  server.fail("get", "/me", 401, "unauthenticated");
  emitter.refuseConnection("unauthenticated");
  await waitForRefetch();

  expect(screen.getByRole("heading", { name: "Still In" })).toBeOnTheScreen();
  expect(emitter.socket.connectCount).toBe(1);
});

it("disconnects at sign-out and does not reconnect", async () => {
  const app = await renderConnectedApp();
  await act(() => signOut(app.adapters.tokenStorage));
  await advanceTime(60_000);

  expect(emitter.sockets).toMatchObject([{ connected: false, connectCount: 1 }]);
});
