import { useQuery } from "@tanstack/react-query";

import { api } from "../client";
import type { Schemas } from "../operations";
import { invalidateGame, queryClient } from "../query-client";
import type { PollingOptions } from "../query-client";
import { queryKeys } from "../query-keys";

export type Game = Schemas["GameView"];

export const gameKeys = {
  detail: (gameId: string) => [...queryKeys.game(gameId), "detail"] as const,
};

export function isGameOver({ state }: Game): boolean {
  return state === "finished" || state === "cancelled";
}

/** False for a removed member, unless they organise the game. */
export function hasGameAccess({ me }: Game): boolean {
  return me.status !== "removed" || me.role === "organiser";
}

export function useGames() {
  return useQuery({
    queryKey: queryKeys.gameList,
    queryFn: async () => {
      const { items } = await api.get("/games");
      // A game opened earlier must not reopen with older data than its entry in the list.
      for (const game of items) {
        queryClient.setQueriesData({ queryKey: gameKeys.detail(game.id), type: "inactive" }, game);
      }
      return items;
    },
  });
}

/** Starts from the game's entry in the cached list, so that it shows without a request. */
export function useGame(gameId: string, polling?: PollingOptions) {
  return useQuery({
    queryKey: gameKeys.detail(gameId),
    queryFn: () => api.get("/games/{game_id}", { path: { game_id: gameId } }),
    initialData: () =>
      queryClient.getQueryData<Game[]>(queryKeys.gameList)?.find(({ id }) => id === gameId),
    initialDataUpdatedAt: () => queryClient.getQueryState(queryKeys.gameList)?.dataUpdatedAt,
    refetchOnMount: "always",
    ...polling,
  });
}

/** Caches a game that the server has confirmed, and refetches the queries that depend on it. */
export function storeGame(game: Game): void {
  setCachedGame(game);
  void invalidateGame(game.id);
}

export function setCachedGame(game: Game): void {
  queryClient.setQueryData(gameKeys.detail(game.id), game);
  queryClient.setQueryData<Game[]>(queryKeys.gameList, (games) =>
    games?.map((each) => (each.id === game.id ? game : each)),
  );
}
