import { useQuery } from "@tanstack/react-query";

import { api } from "../client";
import type { Schemas } from "../operations";
import { queryKeys } from "../query-keys";

export type Recap = Schemas["RecapView"];
export type RecapEntry = Schemas["RecapEntry"];

export function useRecap(gameId: string, gameweek: number) {
  return useQuery({
    queryKey: [...queryKeys.game(gameId), "recap", gameweek],
    queryFn: () =>
      api.get("/games/{game_id}/rounds/{gameweek}/recap", { path: { game_id: gameId, gameweek } }),
  });
}
