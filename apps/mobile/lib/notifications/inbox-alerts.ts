import { isNewerId } from "@stillin/api-client/notifications";
import type { InboxNotification } from "@stillin/api-client/notifications";

import type { Alert } from "../adapters/types";
import { i18n } from "../i18n";
import { getNotificationHref } from "./notification-href";

const MAX_SEPARATE_ALERT_COUNT = 3;

function createAlert(notification: InboxNotification): Alert {
  const { id, gameName, title, body } = notification;
  return {
    title: i18n.t("inbox:alert.title", { gameName, title }),
    body,
    target: { href: getNotificationHref(notification, true), notificationId: id },
  };
}

/** The alerts, oldest first, for the rows after `lastSeenId`. A backlog becomes one summary. */
export function buildInboxAlerts(items: InboxNotification[], lastSeenId: string): Alert[] {
  const newItems = items.filter(
    ({ id, type, isRead, isAlertAllowed }) =>
      // The device's own schedule raises lock reminders, so the server's row must not repeat them.
      type !== "lockReminder" && isAlertAllowed && !isRead && isNewerId(id, lastSeenId),
  );
  if (newItems.length <= MAX_SEPARATE_ALERT_COUNT) return newItems.map(createAlert).reverse();
  return [
    {
      title: i18n.t("inbox:alert.summaryTitle", { count: newItems.length }),
      body: i18n.t("inbox:alert.summaryBody"),
      target: { href: "/inbox" },
    },
  ];
}
