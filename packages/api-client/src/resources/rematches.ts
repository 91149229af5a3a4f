import { useMutation } from "@tanstack/react-query";

import { api } from "../client";
import type { Schemas } from "../operations";
import { invalidateGame } from "../query-client";
import { storeGame } from "./games";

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
  });
}
