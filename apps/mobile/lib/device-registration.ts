import { useIsConnected } from "@stillin/api-client";
import { getCachedUser, updateMe, useMe } from "@stillin/api-client/me";
import { randomUUID } from "expo-crypto";
import { useCallback } from "react";

import { useAdapters } from "./adapters/context";
import type { PushSender } from "./adapters/types";
import { useNotificationStore } from "./notifications/store";
import { useForegroundEffect } from "./use-foreground-effect";

async function registerInstallation(pushSender: PushSender): Promise<void> {
  const installationToken = useNotificationStore.getState().installationToken ?? randomUUID();
  useNotificationStore.setState({ installationToken });
  if (getCachedUser()?.pushToken !== installationToken)
    await pushSender.register(installationToken);
}

async function reportTimeZone(): Promise<void> {
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  if (getCachedUser()?.timeZone !== timeZone) await updateMe({ timeZone });
}

/**
 * Keeps the user's `pushToken` and `timeZone` equal to this device's. A failed update is repeated
 * when the connection returns or the app next comes to the foreground.
 */
export function useDeviceRegistration(): void {
  const { pushSender } = useAdapters();
  const isConnected = useIsConnected();
  const isUserLoaded = useMe().data !== undefined;
  useForegroundEffect(
    useCallback(() => {
      if (!isConnected || !isUserLoaded) return;
      void Promise.allSettled([registerInstallation(pushSender), reportTimeZone()]);
    }, [isConnected, isUserLoaded, pushSender]),
  );
}
