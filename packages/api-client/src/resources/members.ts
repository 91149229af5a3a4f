import { useQuery } from "@tanstack/react-query";

import { api } from "../client";
import type { Schemas } from "../operations";
import { invalidateGame, queryClient } from "../query-client";
import type { PollingOptions } from "../query-client";
import { queryKeys } from "../query-keys";

export type Member = Schemas["MemberView"];

const getMembersKey = (gameId: string) => [...queryKeys.game(gameId), "members"];

export function useMembers(gameId: string, polling?: PollingOptions) {
  return useQuery({
    queryKey: getMembersKey(gameId),
    queryFn: async () =>
      (await api.get("/games/{game_id}/members", { path: { game_id: gameId } })).items,
    ...polling,
  });
}

/** Caches a member that the server has confirmed, and refetches the game's queries. */
export function storeMember(gameId: string, member: Member): void {
  queryClient.setQueryData<Member[]>(getMembersKey(gameId), (members) =>
    members?.map((each) => (each.id === member.id ? member : each)),
  );
  void invalidateGame(gameId);
}
