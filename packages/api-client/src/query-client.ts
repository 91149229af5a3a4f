import AsyncStorage from "@react-native-async-storage/async-storage";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import { QueryClient } from "@tanstack/react-query";
import { removeOldestQuery } from "@tanstack/react-query-persist-client";
import type { PersistedClient } from "@tanstack/react-query-persist-client";

import { isTransientError } from "./api-error";
import { queryKeys } from "./query-keys";

/** The options of `useQuery` by which a screen keeps a query current without socket events. */
export interface PollingOptions {
  refetchInterval?: number | false;
  subscribed?: boolean;
}

const STALE_TIME_MS = 30_000;

/** Android's AsyncStorage writes a value of more than 2 MB but cannot read it back. */
const MAX_PERSISTED_LENGTH = 1_500_000;

// With networkMode "always" an offline request fails at once, so a mutation is never queued.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: "always",
      staleTime: STALE_TIME_MS,
      gcTime: Infinity,
      refetchOnReconnect: "always",
      refetchOnWindowFocus: "always",
      retry: (failureCount, error) => failureCount < 1 && isTransientError(error),
    },
    mutations: { networkMode: "always", gcTime: 0 },
  },
});

function serializeCache(client: PersistedClient): string {
  const json = JSON.stringify(client);
  if (json.length > MAX_PERSISTED_LENGTH) {
    throw new RangeError(`Cache length ${json.length} exceeds ${MAX_PERSISTED_LENGTH}.`);
  }
  return json;
}

export const cachePersister = createAsyncStoragePersister({
  storage: AsyncStorage,
  key: "query-cache",
  serialize: serializeCache,
  retry: removeOldestQuery,
});

/** Removes every query from memory and from storage. */
export async function clearCache(): Promise<void> {
  queryClient.clear();
  await cachePersister.removeClient();
}

/** Refetches the visible queries of one game and the game list, and marks the others stale. */
export async function invalidateGame(gameId: string): Promise<void> {
  await Promise.all([
    queryClient.invalidateQueries({ queryKey: queryKeys.game(gameId) }),
    queryClient.invalidateQueries({ queryKey: queryKeys.gameList }),
  ]);
}
