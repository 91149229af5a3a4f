import { configureApi } from "@stillin/api-client";
import { setCachedUser } from "@stillin/api-client/me";
import * as Notifications from "expo-notifications";
import { Linking, Platform } from "react-native";

import { notifications } from "@/lib/adapters/native/notifications";
import { pushSender } from "@/lib/adapters/native/push-sender";

import { buildUser } from "../support/builders/user";
import { server } from "../support/stub-server";

const mockPendingIds = new Set<string>();
const mockGetPermissions = jest.fn();
const mockGetLastResponse = jest.fn();
const mockAddResponseListener = jest.fn();

jest.mock("expo-notifications", () => ({
  ...jest.requireActual<object>("expo-notifications/build/Notifications.types"),
  ...jest.requireActual<object>("expo-notifications/build/NotificationChannelManager.types"),
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: () => mockGetPermissions(),
  requestPermissionsAsync: async () => ({ granted: true }),
  getAllScheduledNotificationsAsync: async () =>
    [...mockPendingIds].map((identifier) => ({ identifier })),
  scheduleNotificationAsync: jest.fn(async ({ identifier }: { identifier?: string }) => {
    if (identifier) mockPendingIds.add(identifier);
  }),
  cancelScheduledNotificationAsync: async (id: string) => mockPendingIds.delete(id),
  dismissAllNotificationsAsync: jest.fn(),
  setBadgeCountAsync: jest.fn(),
  getLastNotificationResponse: () => mockGetLastResponse(),
  clearLastNotificationResponse: () => mockGetLastResponse.mockReturnValue(null),
  addNotificationResponseReceivedListener: (listener: unknown) => {
    mockAddResponseListener(listener);
    return { remove: jest.fn() };
  },
}));

// Read before the first test clears the calls made at import.
const foregroundHandler = jest.mocked(Notifications.setNotificationHandler).mock.lastCall?.[0];
const isAndroid = Platform.OS === "android";
const target = { href: "/games/game-1" };

function buildAlert(id: string) {
  return { id, title: "Title", body: "Body", target, triggerAt: 1_800_000_000_000 };
}

function buildResponse(data: object) {
  return { notification: { request: { content: { data } } } };
}

beforeEach(() => {
  mockPendingIds.clear();
  configureApi({ baseUrl: "https://api.test", getToken: () => "token", onUnauthorized: jest.fn() });
  setCachedUser(buildUser());
});

it.each([
  [{ granted: true, canAskAgain: true, status: "granted" }, "granted"],
  [{ granted: false, canAskAgain: true, status: "denied" }, "undetermined"],
  [{ granted: false, canAskAgain: false, status: "denied" }, "denied"],
])("reads the permission %j as %s", async (status, expected) => {
  mockGetPermissions.mockResolvedValue(status);

  expect(await notifications.getPermission()).toBe(expected);
});

it("creates the Android channels when it requests permission", async () => {
  expect(await notifications.requestPermission()).toBe("granted");

  const channels = jest.mocked(Notifications.setNotificationChannelAsync).mock.calls;
  expect(channels.map(([, { name }]) => name)).toEqual(
    isAndroid ? ["Lock reminders", "Game updates"] : [],
  );
});

it("shows alerts in the foreground", async () => {
  const content = {
    title: "Title",
    subtitle: null,
    body: "Body",
    categoryIdentifier: null,
    sound: null,
  };
  const notification = { date: 0, request: { identifier: "a", content, trigger: null } };

  expect(await foregroundHandler?.handleNotification(notification)).toMatchObject({
    shouldShowBanner: true,
  });
});

it("schedules an alert for its trigger time", async () => {
  await notifications.replaceSchedule([buildAlert("a")]);

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: "a",
    content: { title: "Title", body: "Body", sound: true, data: target },
    trigger: { type: "date", date: 1_800_000_000_000, channelId: "reminders" },
  });
});

it("applies concurrent schedules in order", async () => {
  await Promise.all([
    notifications.replaceSchedule([buildAlert("a"), buildAlert("b")]),
    notifications.replaceSchedule([buildAlert("b"), buildAlert("c")]),
  ]);

  expect([...mockPendingIds]).toEqual(["b", "c"]);
});

it("applies a schedule after an earlier one has failed", async () => {
  jest.mocked(Notifications.scheduleNotificationAsync).mockRejectedValueOnce(new Error("Failed."));
  await expect(notifications.replaceSchedule([buildAlert("a")])).rejects.toThrow("Failed.");
  await notifications.replaceSchedule([buildAlert("b")]);

  expect([...mockPendingIds]).toEqual(["b"]);
});

it("clears pending and delivered alerts, and the iOS badge", async () => {
  await Promise.all([notifications.replaceSchedule([buildAlert("a")]), notifications.clearAll()]);

  expect(mockPendingIds.size).toBe(0);
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
  expect(jest.mocked(Notifications.setBadgeCountAsync).mock.calls).toEqual(isAndroid ? [] : [[0]]);
});

it("reports the tap that launched the app once", () => {
  const listener = jest.fn();
  mockGetLastResponse.mockReturnValue(buildResponse(target));
  notifications.subscribeToTaps(listener)();
  notifications.subscribeToTaps(listener)();

  expect(listener.mock.calls).toEqual([[target]]);
});

it("reports later taps, except those without a route", () => {
  const listener = jest.fn();
  notifications.subscribeToTaps(listener);
  const [handleResponse] = mockAddResponseListener.mock.lastCall;
  handleResponse(buildResponse({}));
  handleResponse(buildResponse(target));

  expect(listener.mock.calls).toEqual([[target]]);
});

it("opens the system settings", async () => {
  const openSettings = jest.spyOn(Linking, "openSettings").mockResolvedValue();
  await notifications.openSystemSettings();

  expect(openSettings).toHaveBeenCalledTimes(1);
});

describe("PushSender", () => {
  it("registers the token as the user's pushToken", async () => {
    server.reply("patch", "/me", buildUser({ pushToken: "installation-1" }));
    await pushSender.register("installation-1");

    expect(server.getRequests("patch", "/me")).toMatchObject([
      { body: { pushToken: "installation-1" } },
    ]);
  });

  it("raises an immediate alert for the signed-in user", async () => {
    await pushSender.send("user-1", "Title", "Body");

    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
      content: { title: "Title", body: "Body", sound: true, data: { href: "/inbox" } },
      trigger: isAndroid ? { channelId: "updates" } : null,
    });
  });

  it("raises nothing for another user", async () => {
    await pushSender.send("user-2", "Title", "Body");

    expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
  });
});
