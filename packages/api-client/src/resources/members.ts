import { useQuery } from "@tanstack/react-query";

import { api } from "../client";
import type { Schemas } from "../operations";
import { queryKeys } from "../query-keys";

export type Member = Schemas["MemberView"];

export function useMembers(gameId: string) {
  return useQuery({
    queryKey: [...queryKeys.game(gameId), "members"],
    queryFn: async () =>
      (await api.get("/games/{game_id}/members", { path: { game_id: gameId } })).items,
  });
}
