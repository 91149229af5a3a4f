import { useIsConnected } from "@stillin/api-client";
import type { Game } from "@stillin/api-client/games";
import type { UpcomingFixtureList } from "@stillin/api-client/insights";
import type { MemberPlan } from "@stillin/api-client/plans";
import type { TeamsById } from "@stillin/api-client/season";
import { SectionHeading, Text, useContentPadding, useRefreshControl, YStack } from "@stillin/ui";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { useSharedValue } from "react-native-reanimated";

import { findDirectOption, listGridRows } from "@/lib/planner/plan-grid";
import type { GridCell } from "@/lib/planner/plan-grid";

import { ForecastBasis, PlanningAidBadge } from "../insights/planning-aid";
import { PlanCard } from "./plan-card";
import { usePlanEditor } from "./plan-editor";
import { PlanGridBody } from "./plan-grid-body";
import { PlanGridHeader } from "./plan-grid-header";
import { useSaveOption } from "./use-save-option";

/** The index of `PlanGridHeader` among the scroll view's children. */
const STICKY_HEADER_INDICES = [1];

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
  const padding = useContentPadding();
  const refreshControl = useRefreshControl(onRefresh);
  const scrollOffset = useSharedValue(0);
  const { openEditor, editor } = usePlanEditor(game, plan);
  const { saveOption, fallbackDialog } = useSaveOption(game, plan);
  const rows = useMemo(
    () => listGridRows(plan, Object.values(teams), upcoming.items),
    [plan, teams, upcoming.items],
  );

  function handleCellPress(cell: GridCell): void {
    const option = findDirectOption(cell);
    if (option) saveOption(cell.week.gameweek, option);
    else openEditor(cell.week.gameweek, cell.team.id);
  }

  return (
    <>
      <ScrollView
        refreshControl={refreshControl}
        stickyHeaderIndices={STICKY_HEADER_INDICES}
        contentContainerStyle={padding}
      >
        <YStack gap="$3" paddingBottom="$3">
          <PlanCard game={game} plan={plan} onEditWeek={openEditor} />
          <SectionHeading title={t("grid.title")} trailing={<PlanningAidBadge />} />
        </YStack>
        <PlanGridHeader weeks={plan.items} scrollOffset={scrollOffset} />
        <PlanGridBody
          plan={plan}
          rows={rows}
          fixtures={upcoming.items}
          seasonId={game.seasonId}
          scrollOffset={scrollOffset}
          disabled={!isConnected}
          onCellPress={handleCellPress}
        />
        <YStack gap="$2" paddingTop="$3">
          <Text variant="caption" textAlign="center">
            {t("grid.legend")}
          </Text>
          <ForecastBasis source={upcoming} />
        </YStack>
      </ScrollView>
      {editor}
      {fallbackDialog}
    </>
  );
}
