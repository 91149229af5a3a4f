import { useQuery } from "@tanstack/react-query";

import { api } from "../client";
import type { Schemas } from "../operations";
import { queryKeys } from "../query-keys";

export type Round = Schemas["RoundView"];
export type RoundSummary = Schemas["RoundSummary"];
export type RoundPick = Schemas["RoundPickView"];

/** The rounds that have locked, newest first. */
export function useRounds(gameId: string) {
  return useQuery({
    queryKey: [...queryKeys.game(gameId), "rounds"],
    queryFn: async () =>
      (await api.get("/games/{game_id}/rounds", { path: { game_id: gameId } })).items,
  });
}

export function useRound(gameId: string, gameweek: number) {
  return useQuery({
    queryKey: [...queryKeys.game(gameId), "rounds", gameweek],
    queryFn: () =>
      api.get("/games/{game_id}/rounds/{gameweek}", { path: { game_id: gameId, gameweek } }),
  });
}
