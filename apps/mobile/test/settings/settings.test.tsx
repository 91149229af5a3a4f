import AsyncStorage from "@react-native-async-storage/async-storage";
import type { User } from "@stillin/api-client/me";
import { fireEvent, screen } from "@testing-library/react-native";

import { enterText, pressButton, waitUntilIdle } from "../support/actions";
import { stubGame } from "../support/builders/game";
import { buildNotification, stubInbox } from "../support/builders/notification";
import { buildUser } from "../support/builders/user";
import { advanceTime, openDeepLink } from "../support/device";
import type { FakeAdapters } from "../support/fake-adapters";
import { renderApp } from "../support/render-app";
import { server } from "../support/stub-server";

jest.mock("expo-crypto", () => jest.requireActual("node:crypto"));

const FLUSH_INTERVAL_MS = 15_000;
const USAGE_SWITCH = /Share usage data/;

/** Renders Settings against a `/me` that remembers updates. */
function renderSettings(
  overrides: Partial<User> = {},
  prepareAdapters?: (adapters: FakeAdapters) => void,
) {
  const user = buildUser(overrides);
  return renderApp("/settings", {
    user,
    prepareAdapters: (adapters) => {
      server.replyWith("get", "/me", () => ({ ...user }));
      server.replyWith("patch", "/me", ({ body }) => ({ ...Object.assign(user, body) }));
      prepareAdapters?.(adapters);
    },
  });
}

function denyPermission({ notifications }: FakeAdapters) {
  notifications.state.permission = "denied";
}

function getSwitch(name: RegExp) {
  return screen.getByRole("switch", { name });
}

async function toggleSwitch(name: RegExp) {
  fireEvent.press(getSwitch(name));
  await waitUntilIdle();
}

function getUpdates() {
  return server.getRequests("patch", "/me").map(({ body }) => body);
}

beforeEach(() => {
  stubGame();
  stubInbox([]);
});

describe("profile and device", () => {
  it("saves a trimmed display name", async () => {
    await renderSettings();
    await pressButton(/^Display name: Sam/);
    await enterText("Display name", " Samira ");
    await pressButton("Save");

    expect(screen.getByRole("button", { name: /^Display name: Samira\./ })).toBeOnTheScreen();
  });

  it("does not send a display name that is too short", async () => {
    await renderSettings();
    await pressButton(/^Display name: Sam/);
    await enterText("Display name", "S");
    await pressButton("Save");

    expect(getUpdates()).toEqual([]);
  });

  it("sends the device's time zone if the server has another", async () => {
    await renderSettings({ timeZone: "Asia/Tokyo" });

    expect(getUpdates()).toEqual([{ timeZone: "Europe/London" }]);
  });

  it("registers the same installation token after a restart", async () => {
    const app = await renderSettings();
    await app.restart();

    expect([...new Set(app.adapters.pushSender.tokens)]).toEqual([
      expect.stringMatching(/^[\da-f-]{36}$/),
    ]);
  });

  it("applies the chosen theme", async () => {
    const app = await renderSettings();
    fireEvent.press(screen.getByRole("radio", { name: "Dark" }));
    await waitUntilIdle();

    expect(app.adapters.appearance.setColorScheme).toHaveBeenLastCalledWith("dark");
  });
});

describe("notification switches", () => {
  it("saves each switch", async () => {
    await renderSettings();
    for (const name of [/^Lock reminder/, /^Results/, /^Game start/, /^E-mail/])
      await toggleSwitch(name);

    expect(getUpdates()).toEqual([
      { notifyLockReminder: false },
      { notifyResults: false },
      { notifyGameStart: false },
      { notifyByEmail: false },
    ]);
  });

  it("restores a switch that could not be saved, and says so", async () => {
    await renderSettings();
    server.fail("patch", "/me", 500, "internal_error");
    await toggleSwitch(/^Results/);

    expect(getSwitch(/^Results/)).toBeChecked();
    expect(screen.getByText("Something went wrong. Please try again.")).toBeOnTheScreen();
  });

  it("opens the system settings when permission is denied", async () => {
    const app = await renderSettings({}, denyPermission);
    await pressButton("Open phone settings");

    expect(app.adapters.notifications.openSystemSettings).toHaveBeenCalledTimes(1);
  });

  it("shows reminders as off when permission is denied, until e-mail is chosen", async () => {
    await renderSettings({ notifyByEmail: false }, denyPermission);
    expect(getSwitch(/^Lock reminder/)).not.toBeChecked();
    await pressButton("E-mail me instead");

    expect(getUpdates()).toEqual([{ notifyByEmail: true }]);
    expect(getSwitch(/^Lock reminder/)).toBeChecked();
  });
});

describe("usage sharing", () => {
  it("is off by default, and sends nothing", async () => {
    await renderSettings();
    expect(getSwitch(USAGE_SWITCH)).not.toBeChecked();
    await openDeepLink("/games/game-1");
    await advanceTime(FLUSH_INTERVAL_MS);

    expect(server.getRequests("post", "/usage/events")).toEqual([]);
  });

  it("is still on after a restart without the query cache or a connection", async () => {
    const app = await renderSettings();
    await toggleSwitch(USAGE_SWITCH);
    await app.setOnline(false);
    await advanceTime(2000);
    await AsyncStorage.removeItem("query-cache");
    await app.restart("/settings");

    expect(getUpdates()).toEqual([{ shareUsage: true }]);
    expect(getSwitch(USAGE_SWITCH)).toBeChecked();
  });

  it("sends screen patterns and action names, without ids", async () => {
    stubInbox([buildNotification()]);
    server.reply("post", "/notifications/{notification_id}/read", { unreadCount: 0 });
    await renderSettings({ shareUsage: true });
    await openDeepLink("/inbox");
    await pressButton(/The game has started/);
    await advanceTime(FLUSH_INTERVAL_MS);

    const occurredAt = expect.any(String);
    expect(server.getRequests("post", "/usage/events")[0]?.body).toEqual({
      events: expect.arrayContaining([
        { kind: "screen", name: "/inbox", occurredAt },
        { kind: "screen", name: "/games/[gameId]", occurredAt },
        { kind: "action", name: "openNotification", occurredAt },
      ]),
    });
  });

  it("stops at once offline, discards unsent events and tells the server later", async () => {
    const app = await renderSettings({ shareUsage: true });
    await app.setOnline(false);
    await toggleSwitch(USAGE_SWITCH);
    await app.setOnline(true);
    await advanceTime(FLUSH_INTERVAL_MS);

    expect(getUpdates()).toEqual([{ shareUsage: false }]);
    expect(server.getRequests("post", "/usage/events")).toEqual([]);
  });
});

describe("account", () => {
  it("signs out after a confirmation", async () => {
    const app = await renderSettings();
    await pressButton("Sign out");
    await pressButton("Yes, sign out");

    expect(screen.getByRole("heading", { name: "Still In" })).toBeOnTheScreen();
    expect(await app.adapters.tokenStorage.getToken()).toBeNull();
  });

  it("names the consequences, then deletes the account", async () => {
    server.reply("delete", "/me", buildUser());
    await renderSettings();
    await pressButton("Delete account");
    expect(screen.getByText(/Former player[^]*can't be undone/)).toBeOnTheScreen();
    expect(server.getRequests("delete", "/me")).toEqual([]);
    await pressButton("Delete my account");

    expect(server.getRequests("delete", "/me")).toHaveLength(1);
    expect(server.getRequests("delete", "/auth/sessions/current")).toEqual([]);
    expect(screen.getByRole("heading", { name: "Still In" })).toBeOnTheScreen();
  });

  it("stays signed in and shows the error if deletion fails", async () => {
    server.fail("delete", "/me", 500, "internal_error");
    const app = await renderSettings();
    await pressButton("Delete account");
    await pressButton("Delete my account");

    expect(screen.getByText("Something went wrong. Please try again.")).toBeOnTheScreen();
    expect(await app.adapters.tokenStorage.getToken()).not.toBeNull();
  });
});
