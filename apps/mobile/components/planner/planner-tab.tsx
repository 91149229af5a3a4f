import type { Game } from "@stillin/api-client/games";
import { useUpcomingFixtures } from "@stillin/api-client/insights";
import { usePlan } from "@stillin/api-client/plans";
import { useTeams } from "@stillin/api-client/season";
import { radius, Skeleton, YStack } from "@stillin/ui";

import { QueryState } from "@/components/common/query-state";
import { useCurrentGame } from "@/components/game/game-context";
import { getUnavailableReason } from "@/lib/planner/plan-status";

import { PlannerBoard } from "./planner-board";
import { PlannerUnavailable } from "./planner-unavailable";

const QUERY_STATE_PROPS = {
  namespace: "planner",
  variant: "fixed",
  skeleton: (
    <YStack gap="$3">
      <Skeleton height={250} radius={radius.card} />
      <Skeleton height={24} width={140} />
      <Skeleton height={300} radius={radius.card} />
    </YStack>
  ),
} as const;

function PlannerLoader({ game }: { game: Game }) {
  const planQuery = usePlan(game.id);
  const upcomingQuery = useUpcomingFixtures(game.seasonId);
  const teamsQuery = useTeams(game.seasonId);
  if (planQuery.data?.items.length === 0) return <PlannerUnavailable reason="noGameweeks" />;

  return (
    <QueryState query={planQuery} {...QUERY_STATE_PROPS}>
      {(plan) => (
        <QueryState query={upcomingQuery} {...QUERY_STATE_PROPS}>
          {(upcoming) => (
            <QueryState query={teamsQuery} {...QUERY_STATE_PROPS}>
              {(teams) => (
                <PlannerBoard
                  game={game}
                  plan={plan}
                  upcoming={upcoming}
                  teams={teams}
                  onRefresh={() => Promise.all([planQuery.refetch(), upcomingQuery.refetch()])}
                />
              )}
            </QueryState>
          )}
        </QueryState>
      )}
    </QueryState>
  );
}

export function PlannerTab() {
  const game = useCurrentGame();
  const reason = getUnavailableReason(game);
  return reason ? <PlannerUnavailable reason={reason} /> : <PlannerLoader game={game} />;
}
