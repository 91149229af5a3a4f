import { useInfiniteQuery } from "@tanstack/react-query";
import type { InfiniteData } from "@tanstack/react-query";

import { api } from "../client";
import type { Schemas } from "../operations";
import { queryKeys } from "../query-keys";

export type AuditEntry = Schemas["AuditEntry"];

const PAGE_SIZE = 20;

function flattenPages({ pages }: InfiniteData<Schemas["AuditPage"]>): AuditEntry[] {
  return pages.flatMap((page) => page.items);
}

/** The audit log, newest first. A ruling is an entry that changes the state of play. */
export function useAuditEntries(gameId: string, { isRulingsOnly = false } = {}) {
  return useInfiniteQuery({
    queryKey: [...queryKeys.game(gameId), "audit", { isRulingsOnly }],
    queryFn: ({ pageParam }) =>
      api.get("/games/{game_id}/audit", {
        path: { game_id: gameId },
        query: { cursor: pageParam || undefined, limit: PAGE_SIZE, rulingsOnly: isRulingsOnly },
      }),
    initialPageParam: "",
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
  });
}

export type AuditQuery = ReturnType<typeof useAuditEntries>;
