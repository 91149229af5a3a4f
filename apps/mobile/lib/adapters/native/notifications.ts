import * as Notifications from "expo-notifications";
import { Linking, Platform } from "react-native";
import * as z from "zod";

import { i18n } from "../../i18n";
import type { Alert, NotificationPermission, NotificationsAdapter, ScheduledAlert } from "../types";

const CHANNEL_IDS = ["reminders", "updates"] as const;

const targetSchema = z.object({
  href: z.string().startsWith("/"),
  notificationId: z.string().optional(),
});

// Without a handler, an alert that is due while the app is in the foreground is not shown.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    // Android shows no banner for a silent alert.
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Idempotent. Android 13 shows its permission prompt only once a channel exists. */
async function createChannels(): Promise<void> {
  if (Platform.OS !== "android") return;
  await Promise.all(
    CHANNEL_IDS.map((id) =>
      Notifications.setNotificationChannelAsync(id, {
        name: i18n.t(`inbox:channels.${id}`),
        importance: Notifications.AndroidImportance.HIGH,
      }),
    ),
  );
}

// `status` is not used: Android 13 reports `denied` before the first prompt.
function convertPermission({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (granted) return "granted";
  return canAskAgain ? "undetermined" : "denied";
}

function createContent({ title, body, target }: Alert): Notifications.NotificationContentInput {
  return { title, body, sound: true, data: { ...target } };
}

/** Scheduling an existing identifier replaces it, so an alert that stays is never absent. */
async function applySchedule(alerts: ScheduledAlert[]): Promise<void> {
  const pendingRequests = await Notifications.getAllScheduledNotificationsAsync();
  await Promise.all(
    pendingRequests
      .filter(({ identifier }) => !alerts.some(({ id }) => id === identifier))
      .map(({ identifier }) => Notifications.cancelScheduledNotificationAsync(identifier)),
  );
  await createChannels();
  await Promise.all(
    alerts.map((alert) =>
      Notifications.scheduleNotificationAsync({
        identifier: alert.id,
        content: createContent(alert),
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: alert.triggerAt,
          channelId: "reminders",
        },
      }),
    ),
  );
}

let latestUpdate = Promise.resolve();

function replaceSchedule(alerts: ScheduledAlert[]): Promise<void> {
  latestUpdate = Promise.allSettled([latestUpdate]).then(() => applySchedule(alerts));
  return latestUpdate;
}

async function setBadgeCount(count: number): Promise<void> {
  // Android derives its badge from delivered alerts, and a count of 0 would dismiss them all.
  if (Platform.OS === "ios") await Notifications.setBadgeCountAsync(count);
}

export const notifications: NotificationsAdapter = {
  getPermission: async () => convertPermission(await Notifications.getPermissionsAsync()),
  requestPermission: async () => {
    await createChannels();
    return convertPermission(await Notifications.requestPermissionsAsync());
  },
  openSystemSettings: () => Linking.openSettings(),
  presentAlert: async (alert) => {
    await createChannels();
    await Notifications.scheduleNotificationAsync({
      content: createContent(alert),
      trigger: Platform.OS === "android" ? { channelId: "updates" } : null,
    });
  },
  replaceSchedule,
  setBadgeCount,
  clearAll: async () => {
    Notifications.clearLastNotificationResponse();
    await Promise.all([
      replaceSchedule([]),
      Notifications.dismissAllNotificationsAsync(),
      setBadgeCount(0),
    ]);
  },
  subscribeToTaps: (listener) => {
    function handleResponse({ notification }: Notifications.NotificationResponse): void {
      Notifications.clearLastNotificationResponse();
      const target = targetSchema.safeParse(notification.request.content.data);
      if (target.success) listener(target.data);
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    return () => subscription.remove();
  },
};
