import { focusManager, onlineManager } from "@tanstack/react-query";
import type { DehydrateOptions } from "@tanstack/react-query";
import { PersistQueryClientProvider } from "@tanstack/react-query-persist-client";
import { useEffect } from "react";
import type { ReactNode } from "react";
import { AppState } from "react-native";

import { isAccessDenied } from "./api-error";
import { useConnectionState, useConnectionStore } from "./connection";
import { cachePersister, queryClient } from "./query-client";

const RECONNECT_INTERVAL_MS = 10_000;

// The default drops a query whose refetch failed, which is every query seen while offline.
const dehydrateOptions: DehydrateOptions = {
  shouldDehydrateQuery: ({ state }) => state.data !== undefined && !isAccessDenied(state.error),
  shouldDehydrateMutation: () => false,
};

interface ApiProviderProps {
  /** A persisted cache written under another version is discarded. */
  cacheVersion: string;
  subscribeToNetwork: (listener: (isOnline: boolean) => void) => () => void;
  children: ReactNode;
}

function handleNetworkChange(isOnline: boolean): void {
  useConnectionStore.setState({ isOnline });
  onlineManager.setOnline(isOnline);
}

function useRefetchOnFocus(): void {
  useEffect(() => {
    const subscription = AppState.addEventListener("change", (state) =>
      focusManager.setFocused(state === "active"),
    );
    return () => subscription.remove();
  }, []);
}

function useRefetchWhileUnreachable(): void {
  const isUnreachable = useConnectionState() === "unreachable";
  useEffect(() => {
    if (!isUnreachable) return undefined;
    const timer = setInterval(
      () => void queryClient.refetchQueries({ type: "active" }, { cancelRefetch: false }),
      RECONNECT_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [isUnreachable]);
}

/** Provides the persisted query cache, and refetches on focus and when the connection returns. */
export function ApiProvider({ cacheVersion, subscribeToNetwork, children }: ApiProviderProps) {
  useEffect(() => subscribeToNetwork(handleNetworkChange), [subscribeToNetwork]);
  useRefetchOnFocus();
  useRefetchWhileUnreachable();

  return (
    <PersistQueryClientProvider
      client={queryClient}
      persistOptions={{
        persister: cachePersister,
        buster: cacheVersion,
        maxAge: Infinity,
        dehydrateOptions,
      }}
      // Restored data may predate a change, however recently it was fetched.
      onSuccess={() => queryClient.invalidateQueries({ refetchType: "none" })}
    >
      {children}
    </PersistQueryClientProvider>
  );
}
