import { useCallback } from "react";
import { create } from "zustand";

import { useAdapters } from "../adapters/context";
import type { NotificationPermission, NotificationsAdapter } from "../adapters/types";
import { useForegroundEffect } from "../use-foreground-effect";
import { useNotificationStore } from "./store";

const usePermissionStore = create<{ permission: NotificationPermission | null }>(() => ({
  permission: null,
}));

/** Reads the permission on mount and after each visit to another app, such as system settings. */
export function usePermissionSync(): void {
  const { notifications } = useAdapters();
  useForegroundEffect(
    useCallback(() => {
      void notifications
        .getPermission()
        .then((permission) => usePermissionStore.setState({ permission }));
    }, [notifications]),
  );
}

/** Null until it has been read. The app prompts once, although Android allows a second prompt. */
export function useNotificationPermission(): NotificationPermission | null {
  const permission = usePermissionStore((state) => state.permission);
  const hasPrompted = useNotificationStore((state) => state.explanationAnswer === "accepted");
  return permission === "undetermined" && hasPrompted ? "denied" : permission;
}

export async function requestPermission(notifications: NotificationsAdapter): Promise<void> {
  usePermissionStore.setState({ permission: await notifications.requestPermission() });
  useNotificationStore.setState({ explanationAnswer: "accepted" });
}

export function dismissExplanation(): void {
  useNotificationStore.setState({ explanationAnswer: "dismissed" });
}
