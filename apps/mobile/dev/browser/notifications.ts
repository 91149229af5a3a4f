import type { NotificationPermission, NotificationsAdapter } from "@/lib/adapters/types";

/** Set this `localStorage` item to `denied` to preview a refusal. */
const PERMISSION_KEY = "notification-permission";

async function getPermission(): Promise<NotificationPermission> {
  const value = localStorage.getItem(PERMISSION_KEY);
  return value === "granted" || value === "denied" ? value : "undetermined";
}

/** Grants permission on request, and writes alerts and the schedule to the console. */
export const browserNotifications: NotificationsAdapter = {
  getPermission,
  requestPermission: async () => {
    localStorage.setItem(PERMISSION_KEY, "granted");
    return "granted";
  },
  openSystemSettings: async () => console.debug("notifications: open system settings"),
  presentAlert: async (alert) => console.debug("notifications: alert", alert),
  replaceSchedule: async (alerts) => console.debug("notifications: schedule", alerts),
  setBadgeCount: async (count) => console.debug("notifications: badge", count),
  clearAll: async () => console.debug("notifications: cleared"),
  subscribeToTaps: () => () => undefined,
};
