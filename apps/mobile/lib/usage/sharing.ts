import { useIsConnected } from "@stillin/api-client";
import { updateMe, useMe } from "@stillin/api-client/me";
import { useCallback, useEffect } from "react";

import { createPersistedStore } from "../persisted-store";
import { useForegroundEffect } from "../use-foreground-effect";

/** `isPending`: the choice was made on this device and the server has yet to confirm it. */
export const useUsageSharingStore = createPersistedStore("usage-sharing", {
  isEnabled: false,
  isPending: false,
});

/** Takes effect on the device at once, so that sharing can be stopped offline. */
export function setUsageSharing(isEnabled: boolean): void {
  useUsageSharingStore.setState({ isEnabled, isPending: true });
}

async function saveChoice(shareUsage: boolean): Promise<void> {
  await updateMe({ shareUsage });
  useUsageSharingStore.setState(({ isEnabled }) => ({ isPending: isEnabled !== shareUsage }));
}

/** Sends a pending choice to the server; with none pending, adopts the server's value. */
export function useUsageSharingSync(): void {
  const { isEnabled, isPending } = useUsageSharingStore();
  const isConnected = useIsConnected();
  const serverValue = useMe().data?.shareUsage;

  useForegroundEffect(
    useCallback(() => {
      // After a failure the choice stays pending, and the next run repeats the request.
      if (isPending && isConnected) void Promise.allSettled([saveChoice(isEnabled)]);
    }, [isEnabled, isPending, isConnected]),
  );

  useEffect(() => {
    if (serverValue === undefined || useUsageSharingStore.getState().isPending) return;
    useUsageSharingStore.setState({ isEnabled: serverValue });
  }, [serverValue]);
}
