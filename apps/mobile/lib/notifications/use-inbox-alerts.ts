import { useMe } from "@stillin/api-client/me";
import { isNewerId, useInbox } from "@stillin/api-client/notifications";
import { useEffect } from "react";

import { useAdapters } from "../adapters/context";
import { buildInboxAlerts } from "./inbox-alerts";
import { useNotificationPermission } from "./permission";
import { useNotificationStore } from "./store";

/** Precedes every notification id. */
const EMPTY_INBOX_ID = "0";

/** Raises one alert for each new inbox row. Rows that exist at sign-in raise none. */
export function useInboxAlerts(): void {
  const { pushSender } = useAdapters();
  const permission = useNotificationPermission();
  const userId = useMe().data?.id;
  const items = useInbox().data?.items;

  useEffect(() => {
    if (!items || !userId || permission === null) return;
    const { lastSeenId } = useNotificationStore.getState();
    const newestId = items[0]?.id ?? EMPTY_INBOX_ID;
    if (lastSeenId !== null && !isNewerId(newestId, lastSeenId)) return;
    useNotificationStore.setState({ lastSeenId: newestId });
    if (lastSeenId === null || permission !== "granted") return;
    for (const { title, body, target } of buildInboxAlerts(items, lastSeenId)) {
      void pushSender.send(userId, title, body, target);
    }
  }, [items, userId, permission, pushSender]);
}
