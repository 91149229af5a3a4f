import { useMutation, useQuery } from "@tanstack/react-query";

import { api } from "../client";
import type { Schemas } from "../operations";
import { invalidateGame, queryClient } from "../query-client";
import { storeGame } from "./games";

export type Claim = Schemas["ClaimView"];

const getClaimKey = (token: string) => ["claims", token];

export function useClaim(token: string) {
  return useQuery({
    queryKey: getClaimKey(token),
    queryFn: () => api.get("/claims/{token}", { path: { token } }),
    staleTime: 0,
    gcTime: 0,
  });
}

export function useAcceptClaim(token: string) {
  return useMutation({
    mutationFn: () => api.post("/claims/{token}/accept", { path: { token } }),
    onSuccess: storeGame,
    onError: () => void queryClient.invalidateQueries({ queryKey: getClaimKey(token) }),
  });
}

/** Resolves to the guest's current link, which is created unless one is still valid. */
export function useCreateClaimLink(gameId: string, memberId: string) {
  return useMutation({
    mutationFn: () =>
      api.post("/games/{game_id}/members/{member_id}/claim-link", {
        path: { game_id: gameId, member_id: memberId },
      }),
    onSuccess: () => void invalidateGame(gameId),
  });
}

export function useRevokeClaimLink(gameId: string, memberId: string) {
  return useMutation({
    mutationFn: () =>
      api.delete("/games/{game_id}/members/{member_id}/claim-link", {
        path: { game_id: gameId, member_id: memberId },
      }),
    onSuccess: () => void invalidateGame(gameId),
  });
}
