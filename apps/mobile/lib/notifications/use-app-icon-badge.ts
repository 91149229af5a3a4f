import { useInbox } from "@stillin/api-client/notifications";
import { useEffect } from "react";

import { useAdapters } from "../adapters/context";
import { useNotificationPermission } from "./permission";

export function useAppIconBadge(): void {
  const { notifications } = useAdapters();
  const isGranted = useNotificationPermission() === "granted";
  const unreadCount = useInbox().data?.unreadCount;
  useEffect(() => {
    if (isGranted && unreadCount !== undefined) void notifications.setBadgeCount(unreadCount);
  }, [notifications, isGranted, unreadCount]);
}
