import { useMutation, useQuery } from "@tanstack/react-query";

import { api } from "../client";
import type { Schemas } from "../operations";
import { invalidateGame, queryClient } from "../query-client";
import { queryKeys } from "../query-keys";
import { gameKeys, storeGame } from "./games";
import type { Game } from "./games";

export type OwnPick = Schemas["OwnPickView"];
export type TeamOption = Schemas["TeamOptionView"];
export type TeamOptionList = Schemas["TeamOptionList"];

interface PickTarget {
  gameId: string;
  gameweek: number;
  /** The member for whom the organiser enters the pick. Omitted for the caller's own pick. */
  memberId?: string;
}

function fetchOptions({ gameId, gameweek, memberId }: PickTarget) {
  const path = { game_id: gameId, gameweek };
  if (!memberId) return api.get("/games/{game_id}/picks/{gameweek}/options", { path });
  return api.get("/games/{game_id}/members/{member_id}/picks/{gameweek}/options", {
    path: { ...path, member_id: memberId },
  });
}

function putPick({ gameId, gameweek, memberId }: PickTarget, body: Schemas["PickInput"]) {
  const path = { game_id: gameId, gameweek };
  if (!memberId) return api.put("/games/{game_id}/picks/{gameweek}", { path, body });
  return api.put("/games/{game_id}/members/{member_id}/picks/{gameweek}", {
    path: { ...path, member_id: memberId },
    body,
  });
}

function applySavedPick(game: Game, myPick: OwnPick): Game {
  const { nextRound, repick } = game;
  if (myPick.memberId !== game.me.memberId) return game;
  if (repick?.gameweek === myPick.gameweek) {
    return { ...game, repick: { ...repick, hasRepicked: true, myPick } };
  }
  if (nextRound?.gameweek === myPick.gameweek) {
    return { ...game, nextRound: { ...nextRound, myPick } };
  }
  return game;
}

export function usePickOptions(target: PickTarget, { enabled = true } = {}) {
  return useQuery({
    queryKey: [...queryKeys.game(target.gameId), "options", target.gameweek, target.memberId],
    queryFn: () => fetchOptions(target),
    enabled,
  });
}

/** The picks of `memberId` that the organiser may see, newest first. */
export function useMemberPicks(gameId: string, memberId: string) {
  const path = { game_id: gameId, member_id: memberId };
  return useQuery({
    queryKey: [...queryKeys.organiserOnly(gameId), "member-picks", memberId],
    queryFn: async () =>
      (await api.get("/games/{game_id}/members/{member_id}/picks", { path })).items,
    refetchOnMount: "always",
  });
}

/** The cache changes only after the server has saved the pick. */
export function useSavePick(target: PickTarget) {
  return useMutation({
    mutationFn: (body: Schemas["PickInput"]) => putPick(target, body),
    onSuccess: (pick) => {
      const game = queryClient.getQueryData<Game>(gameKeys.detail(target.gameId));
      if (game) storeGame(applySavedPick(game, pick));
    },
    // A refusal means that the cached game or options are out of date.
    onError: () => void invalidateGame(target.gameId),
  });
}
