import { partialMatchKey } from "@tanstack/react-query";
import type { QueryKey } from "@tanstack/react-query";

import { queryClient } from "../query-client";

const MIN_DELAY_MS = 250;
const JITTER_MS = 2000;

interface RefetchScheduler {
  /** Adds key prefixes to the pending batch. The empty prefix matches every query. */
  schedule: (...prefixes: QueryKey[]) => void;
  cancel: () => void;
}

/**
 * Invalidates queries in batches, after a random delay. A burst of events therefore costs one
 * request per active query, and the members of a game do not all refetch at the same instant.
 */
export function createRefetchScheduler(): RefetchScheduler {
  let pendingPrefixes: QueryKey[] = [];
  let timer: ReturnType<typeof setTimeout> | undefined;

  function flushBatch(): void {
    const prefixes = pendingPrefixes;
    pendingPrefixes = [];
    timer = undefined;
    void queryClient.invalidateQueries({
      predicate: ({ queryKey }) => prefixes.some((prefix) => partialMatchKey(queryKey, prefix)),
    });
  }

  return {
    schedule: (...prefixes) => {
      pendingPrefixes.push(...prefixes);
      timer ??= setTimeout(flushBatch, MIN_DELAY_MS + Math.random() * JITTER_MS);
    },
    cancel: () => clearTimeout(timer),
  };
}
