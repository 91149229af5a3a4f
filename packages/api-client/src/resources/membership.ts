import { useMutation } from "@tanstack/react-query";

import { api } from "../client";
import type { RequestBody } from "../operations";
import { queryClient } from "../query-client";
import { queryKeys } from "../query-keys";
import { storeGame } from "./games";
import type { Game } from "./games";
import { expireInvites } from "./invites";

/** Creates a game with the user as its organiser. */
export function useCreateGame() {
  return useMutation({
    mutationFn: (body: RequestBody<"post", "/games">) => api.post("/games", { body }),
    onSuccess: storeGame,
  });
}

/** `onLeft` runs even if the caller has unmounted because the game is no longer accessible. */
export function useLeaveGame(gameId: string, onLeft: () => void) {
  return useMutation({
    mutationFn: () => api.delete("/games/{game_id}/membership", { path: { game_id: gameId } }),
    onSuccess: () => {
      onLeft();
      queryClient.setQueryData<Game[]>(queryKeys.gameList, (games) =>
        games?.filter(({ id }) => id !== gameId),
      );
      queryClient.removeQueries({ queryKey: queryKeys.game(gameId) });
      expireInvites();
    },
  });
}

/** Sets whether the organiser may enter picks for the user. */
export function useAllowOrganiserPicks(gameId: string) {
  return useMutation({
    mutationFn: (isAllowed: boolean) =>
      api.put("/games/{game_id}/membership/organiser-picks", {
        path: { game_id: gameId },
        body: { isAllowed },
      }),
    onSuccess: storeGame,
  });
}
