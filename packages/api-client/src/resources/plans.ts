import { useMutation, useQuery } from "@tanstack/react-query";

import { api } from "../client";
import type { Schemas } from "../operations";
import { invalidateGame, queryClient } from "../query-client";
import { queryKeys } from "../query-keys";

export type MemberPlan = Schemas["MemberPlan"];
export type PlanClash = Schemas["PlanClash"];
export type PlannerWeek = Schemas["PlannerWeek"];
export type PlanSuggestion = Schemas["PlanSuggestion"];
export type SuggestedWeek = Schemas["SuggestedWeek"];
export type TeamChoice = Schemas["TeamChoice"];
type GameweekPlan = TeamChoice & { gameweek: number };

const planKeys = {
  detail: (gameId: string) => [...queryKeys.game(gameId), "plan"] as const,
};

export function usePlan(gameId: string) {
  return useQuery({
    queryKey: planKeys.detail(gameId),
    queryFn: () => api.get("/games/{game_id}/plans", { path: { game_id: gameId } }),
  });
}

/** Caches the plan that `mutationFn` returns. A refusal also refetches: the cache may be stale. */
function usePlanMutation<Variables>(
  gameId: string,
  mutationFn: (variables: Variables) => Promise<MemberPlan>,
) {
  return useMutation({
    mutationFn,
    onSuccess: (plan) => queryClient.setQueryData(planKeys.detail(gameId), plan),
    onSettled: () => void invalidateGame(gameId),
  });
}

export function useSavePlan(gameId: string) {
  return usePlanMutation(gameId, async ({ gameweek, ...body }: GameweekPlan) => {
    const path = { game_id: gameId, gameweek };
    return (await api.put("/games/{game_id}/plans/{gameweek}", { path, body })).memberPlan;
  });
}

export function useDeletePlan(gameId: string) {
  return usePlanMutation(gameId, (gameweek: number) =>
    api.delete("/games/{game_id}/plans/{gameweek}", { path: { game_id: gameId, gameweek } }),
  );
}

export function useSetPlanFallback(gameId: string) {
  return usePlanMutation(gameId, (usesPlanFallback: boolean) =>
    api.patch("/games/{game_id}/plans", { path: { game_id: gameId }, body: { usesPlanFallback } }),
  );
}

/** A mutation, so that a suggestion is neither persisted nor replaced while it is on screen. */
export function useRequestSuggestion(gameId: string) {
  return useMutation({
    mutationFn: (weekCount: number) =>
      api.get("/games/{game_id}/plans/suggestion", {
        path: { game_id: gameId },
        query: { weekCount },
      }),
  });
}

export function useAcceptSuggestion(gameId: string) {
  return usePlanMutation(gameId, (suggestion: PlanSuggestion) => {
    const items = suggestion.items.flatMap(({ gameweek, plan, isSuggested }) =>
      isSuggested && plan ? [{ gameweek, ...plan }] : [],
    );
    return api.post("/games/{game_id}/plans/suggestion/accept", {
      path: { game_id: gameId },
      body: { items },
    });
  });
}
