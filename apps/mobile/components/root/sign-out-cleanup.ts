import { useEffect } from "react";

import { useAdapters } from "@/lib/adapters/context";
import { useNotificationStore } from "@/lib/notifications/store";
import { useSessionStore } from "@/lib/session";
import { useUsageSharingStore } from "@/lib/usage/sharing";

/**
 * Removes the previous user's alerts and preferences whenever there is no session. An unmount is
 * not the trigger, because reminders must outlive the app's process.
 */
export function SignOutCleanup() {
  const { notifications } = useAdapters();
  const isSignedOut = useSessionStore((state) => state.token === null);
  useEffect(() => {
    if (!isSignedOut) return;
    void notifications.clearAll();
    useNotificationStore.setState({ installationToken: null, lastSeenId: null });
    useUsageSharingStore.setState(useUsageSharingStore.getInitialState());
  }, [isSignedOut, notifications]);
  return null;
}
