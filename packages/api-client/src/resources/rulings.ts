import { useMutation, useQuery } from "@tanstack/react-query";

import { api } from "../client";
import type { Schemas } from "../operations";
import { invalidateGame } from "../query-client";
import { queryKeys } from "../query-keys";
import { storeGame } from "./games";
import type { Game } from "./games";
import { storeMember } from "./members";

export type Consequence = Schemas["ConsequenceView"];
export type RulingStatus = NonNullable<Schemas["MemberUpdate"]["status"]>;
export type RulingOutcome = Schemas["OverrideInput"]["outcome"];

/** A change by the organiser to the state of play, without its reason. */
export type Ruling =
  | { type: "status"; memberId: string; status: RulingStatus }
  | {
      type: "override";
      memberId: string;
      gameweek: number;
      outcome: RulingOutcome;
      teamId: number | null;
    }
  | { type: "correction"; gameweek: number }
  | { type: "voidRound"; gameweek: number }
  | { type: "sharedWin" }
  | { type: "cancellation" };

/** What `ruling` would do. Dropped from the cache on unmount, so an old preview is never shown. */
export function useRulingPreview(gameId: string, ruling: Ruling) {
  return useQuery({
    queryKey: [...queryKeys.game(gameId), "preview", ruling],
    queryFn: () =>
      api.post("/games/{game_id}/preview", { path: { game_id: gameId }, body: ruling }),
    staleTime: 0,
    gcTime: 0,
  });
}

function sendGameRuling(
  gameId: string,
  ruling: Exclude<Ruling, { type: "status" }>,
  reason: string,
): Promise<Game> {
  const path = { game_id: gameId };
  const body = { reason };
  if (ruling.type === "sharedWin") return api.post("/games/{game_id}/shared-win", { path, body });
  if (ruling.type === "cancellation") return api.post("/games/{game_id}/cancel", { path, body });

  const roundPath = { ...path, gameweek: ruling.gameweek };
  if (ruling.type === "voidRound") {
    return api.post("/games/{game_id}/rounds/{gameweek}/void", { path: roundPath, body });
  }
  if (ruling.type === "correction") {
    return api.post("/games/{game_id}/rounds/{gameweek}/correction", {
      path: roundPath,
      body: { reason: reason || null },
    });
  }
  return api.put("/games/{game_id}/rounds/{gameweek}/overrides/{member_id}", {
    path: { ...roundPath, member_id: ruling.memberId },
    body: { reason, outcome: ruling.outcome, teamId: ruling.teamId },
  });
}

async function applyRuling(gameId: string, ruling: Ruling, reason: string): Promise<void> {
  if (ruling.type !== "status") {
    storeGame(await sendGameRuling(gameId, ruling, reason));
    return;
  }
  const member = await api.patch("/games/{game_id}/members/{member_id}", {
    path: { game_id: gameId, member_id: ruling.memberId },
    body: { status: ruling.status, reason },
  });
  storeMember(gameId, member);
}

/** The mutation's variable is the reason. */
export function useApplyRuling(gameId: string, ruling: Ruling) {
  return useMutation({
    mutationFn: (reason: string) => applyRuling(gameId, ruling, reason),
    // A refusal means that the preview is out of date.
    onError: () => void invalidateGame(gameId),
  });
}
