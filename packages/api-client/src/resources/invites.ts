import { queryOptions, useMutation, useQuery } from "@tanstack/react-query";

import { isTransientError } from "../api-error";
import { api } from "../client";
import type { Schemas } from "../operations";
import { queryClient } from "../query-client";
import { storeGame } from "./games";

export type Invite = Schemas["InviteView"];

const INVITES_KEY = ["invites"] as const;

function getInviteOptions(code: string) {
  return queryOptions({
    queryKey: [...INVITES_KEY, code],
    queryFn: () => api.get("/invites/{code}", { path: { code } }),
    // Each request for an unknown code counts towards the server's limit on guesses.
    refetchOnWindowFocus: (query) => query.state.error === null,
  });
}

/** Marks the cached previews stale after a change of membership, without refetching them. */
export function expireInvites(): void {
  void queryClient.invalidateQueries({ queryKey: INVITES_KEY, refetchType: "none" });
}

export function useInvite(code: string) {
  return useQuery(getInviteOptions(code));
}

/** Fetches a preview on demand, into the cache that `useInvite` reads. */
export function useFindInvite() {
  return useMutation({
    mutationFn: (code: string) =>
      queryClient.fetchQuery({ ...getInviteOptions(code), staleTime: 0 }),
  });
}

export function useAcceptInvite(code: string) {
  return useMutation({
    mutationFn: () => api.post("/invites/{code}/accept", { path: { code } }),
    onSuccess: (game) => {
      storeGame(game);
      expireInvites();
    },
    // A refusal means that the preview is out of date.
    onError: async (error) => {
      if (!isTransientError(error)) await queryClient.invalidateQueries(getInviteOptions(code));
    },
  });
}
