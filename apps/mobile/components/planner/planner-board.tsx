import { useIsConnected } from "@stillin/api-client";
import type { Game } from "@stillin/api-client/games";
import type { UpcomingFixtureList } from "@stillin/api-client/insights";
import type { MemberPlan } from "@stillin/api-client/plans";
import type { TeamsById } from "@stillin/api-client/season";
import { SectionHeading, Text, YStack } from "@stillin/ui";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { ForecastBasis, PlanningAidBadge } from "@/components/insights/planning-aid";
import { useTeamLookup } from "@/lib/football/teams";
import { findDirectOption, listGridRows } from "@/lib/planner/plan-grid";
import type { GridCell } from "@/lib/planner/plan-grid";
import { useStableCallback } from "@/lib/use-stable-callback";

import { PlanCard } from "./plan-card";
import { usePlanEditor } from "./plan-editor";
import { PlanGrid } from "./plan-grid";
import { useSaveOption } from "./use-save-option";

interface PlannerBoardProps {
  game: Game;
  plan: MemberPlan;
  upcoming: UpcomingFixtureList;
  teams: TeamsById;
  onRefresh: () => Promise<unknown>;
}

export function PlannerBoard({ game, plan, upcoming, teams, onRefresh }: PlannerBoardProps) {
  const { t } = useTranslation("planner");
  const isConnected = useIsConnected();
  const getTeam = useTeamLookup(game.seasonId);
  const { openEditor, editor } = usePlanEditor(game, plan);
  const { saveOption, fallbackDialog } = useSaveOption(game, plan);
  const rows = useMemo(
    () => listGridRows(plan, Object.values(teams), upcoming.items),
    [plan, teams, upcoming.items],
  );

  const handleCellPress = useStableCallback((cell: GridCell) => {
    const option = findDirectOption(cell);
    if (option) saveOption(cell.week.gameweek, option);
    else openEditor(cell.week.gameweek, cell.team.id);
  });

  return (
    <>
      <PlanGrid
        plan={plan}
        rows={rows}
        fixtures={upcoming.items}
        getTeam={getTeam}
        disabled={!isConnected}
        onCellPress={handleCellPress}
        onRefresh={onRefresh}
        header={
          <YStack gap="$3" paddingBottom="$3">
            <PlanCard game={game} plan={plan} onEditWeek={openEditor} />
            <SectionHeading title={t("grid.title")} trailing={<PlanningAidBadge />} />
          </YStack>
        }
        footer={
          <YStack gap="$2" paddingTop="$3">
            <Text variant="caption" textAlign="center">
              {t("grid.legend")}
            </Text>
            <ForecastBasis source={upcoming} />
          </YStack>
        }
      />
      {editor}
      {fallbackDialog}
    </>
  );
}
