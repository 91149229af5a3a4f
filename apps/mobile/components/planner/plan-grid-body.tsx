import type { UpcomingFixture } from "@stillin/api-client/insights";
import type { MemberPlan, PlannerWeek } from "@stillin/api-client/plans";
import { COMPACT_FONT_SCALE, radius, Shirt, Text, XStack, YStack } from "@stillin/ui";
import { memo, useState } from "react";
import { useWindowDimensions, View } from "react-native";
import Animated, { useAnimatedScrollHandler } from "react-native-reanimated";
import type { SharedValue } from "react-native-reanimated";

import { useTeamLookup } from "@/lib/football/teams";
import { buildGridCell } from "@/lib/planner/plan-grid";
import type { GridCell, GridRow } from "@/lib/planner/plan-grid";
import { describeGridCell } from "@/lib/planner/plan-grid-text";
import { useStableCallback } from "@/lib/use-stable-callback";

import { GRID_PADDING, ROW_HEIGHT, useColumnWidths } from "./grid-metrics";
import { PlanGridCell } from "./plan-grid-cell";

interface GridProps {
  plan: MemberPlan;
  rows: GridRow[];
  fixtures: UpcomingFixture[];
  seasonId: number;
  disabled: boolean;
  onCellPress: (cell: GridCell) => void;
}

const WeekColumn = memo(function WeekColumn(props: GridProps & { week: PlannerWeek }) {
  const { plan, week, rows, fixtures, seasonId, disabled, onCellPress } = props;
  const getTeam = useTeamLookup(seasonId);
  const { weekWidth } = useColumnWidths();
  const weekFixtures = fixtures.filter(({ gameweek }) => gameweek === week.gameweek);

  return (
    <View style={{ width: weekWidth }}>
      {rows.map(({ team }) => {
        const cell = buildGridCell(plan, week, team, weekFixtures);
        return (
          <PlanGridCell
            key={team.id}
            {...describeGridCell(cell, getTeam)}
            disabled={disabled}
            onPress={() => onCellPress(cell)}
          />
        );
      })}
    </View>
  );
});

const TeamColumn = memo(function TeamColumn({ rows }: { rows: GridRow[] }) {
  const { teamWidth } = useColumnWidths();
  return (
    <YStack aria-hidden width={teamWidth}>
      {rows.map(({ team, isUsed }) => (
        <XStack key={team.id} height={ROW_HEIGHT} alignItems="center" gap={5}>
          <Shirt shirt={team.shirt} size={26} isGreyed={isUsed} />
          <Text
            variant="micro"
            fontSize={11}
            color={isUsed ? "$muted" : "$text"}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {team.shortName}
          </Text>
        </XStack>
      ))}
    </YStack>
  );
});

/** A fixed column of teams beside a virtualised horizontal list of gameweek columns. */
export function PlanGridBody(props: GridProps & { scrollOffset: SharedValue<number> }) {
  const { scrollOffset, onCellPress, ...gridProps } = props;
  const { width } = useWindowDimensions();
  const { teamWidth, weekWidth } = useColumnWidths();
  const [isMeasured, setIsMeasured] = useState(false);
  const handleScroll = useAnimatedScrollHandler(
    (event) => scrollOffset.set(event.contentOffset.x),
    [scrollOffset],
  );

  // A stable callback keeps the columns memoised while the editor or a request changes state.
  const handleCellPress = useStableCallback(onCellPress);

  return (
    <XStack
      paddingLeft={GRID_PADDING}
      paddingBottom={GRID_PADDING}
      backgroundColor="$card"
      borderColor="$border"
      borderWidth={1}
      borderTopWidth={0}
      borderBottomLeftRadius={radius.card}
      borderBottomRightRadius={radius.card}
    >
      <TeamColumn rows={gridProps.rows} />
      <Animated.FlatList
        testID="plan-grid"
        horizontal
        data={gridProps.plan.items}
        keyExtractor={({ gameweek }) => String(gameweek)}
        renderItem={({ item }) => (
          <WeekColumn {...gridProps} week={item} onCellPress={handleCellPress} />
        )}
        getItemLayout={(_, index) => ({ index, length: weekWidth, offset: index * weekWidth })}
        // FlatList never unmounts its initial items, so they stop counting as such after layout.
        initialNumToRender={isMeasured ? 0 : Math.floor((width - teamWidth) / weekWidth)}
        onLayout={() => setIsMeasured(true)}
        maxToRenderPerBatch={3}
        windowSize={2}
        snapToInterval={weekWidth}
        onScroll={handleScroll}
        scrollEventThrottle={16}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={{ paddingRight: GRID_PADDING }}
      />
    </XStack>
  );
}
