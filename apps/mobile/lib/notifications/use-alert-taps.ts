import { useMarkNotificationRead } from "@stillin/api-client/notifications";
import { useEffect } from "react";

import { useAdapters } from "../adapters/context";
import { openOverHome } from "../navigation";

/** Opens the target of a tapped alert, and marks its inbox row as read. */
export function useAlertTaps(): void {
  const { notifications } = useAdapters();
  const { mutate: markRead } = useMarkNotificationRead();
  useEffect(
    () =>
      notifications.subscribeToTaps(({ href, notificationId }) => {
        if (notificationId) markRead(notificationId);
        openOverHome(href);
      }),
    [notifications, markRead],
  );
}
