import { useMutation, useQuery } from "@tanstack/react-query";

import { api } from "../client";
import type { Schemas } from "../operations";
import { invalidateGame, queryClient } from "../query-client";
import { queryKeys } from "../query-keys";
import { storeGame } from "./games";

/** The invite to the new game that follows `gameId`. The data is null if there is none. */
export function useRematchInvite(gameId: string) {
  return useQuery({
    queryKey: [...queryKeys.game(gameId), "rematch"],
    queryFn: async () =>
      (await api.get("/games/{game_id}/rematch", { path: { game_id: gameId } })).invite,
    // A change to the new game sends no event to the members of the old one.
    refetchOnMount: "always",
  });
}

/** Takes the id of the game that is over, and resolves to the new game. */
export function useCreateRematch(gameId: string) {
  return useMutation({
    mutationFn: (body: Schemas["RematchInput"]) =>
      api.post("/games/{game_id}/rematch", { path: { game_id: gameId }, body }),
    onSuccess: (rematch) => {
      storeGame(rematch);
      void invalidateGame(gameId);
    },
  });
}

/** Takes the id of the game that is over, and resolves to the new game. */
export function useJoinRematch(gameId: string) {
  return useMutation({
    mutationFn: () => api.post("/games/{game_id}/rematch/accept", { path: { game_id: gameId } }),
    onSuccess: storeGame,
    onSettled: () => {
      void invalidateGame(gameId);
      void queryClient.invalidateQueries({ queryKey: queryKeys.notifications });
    },
  });
}
