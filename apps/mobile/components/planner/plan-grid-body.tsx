import { COMPACT_FONT_SCALE, radius, Shirt, Text, XStack, YStack } from "@stillin/ui";
import { memo } from "react";
import { View } from "react-native";
import Animated from "react-native-reanimated";
import type { AnimatedRef } from "react-native-reanimated";

import type { GridRow } from "@/lib/planner/plan-grid";
import type { IndexRange } from "@/lib/planner/use-visible-range";

import { GRID_PADDING, ROW_HEIGHT, useColumnWidths } from "./grid-metrics";
import { PlanGridCell } from "./plan-grid-cell";
import type { SharedCellProps } from "./plan-grid-cell";

export interface GridContent extends SharedCellProps {
  rows: GridRow[];
}

interface PlanGridBodyProps extends GridContent {
  rowRange: IndexRange;
  columnRange: IndexRange;
  scrollRef: AnimatedRef<Animated.ScrollView>;
  onScroll: (offset: number) => void;
}

const TeamLabel = memo(function TeamLabel({ team, isUsed }: GridRow) {
  return (
    <XStack height={ROW_HEIGHT} alignItems="center" gap={5}>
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
  );
});

/** A fixed column of teams beside the gameweeks. Padding takes the place of unmounted cells. */
export function PlanGridBody(props: PlanGridBodyProps) {
  const { rows, rowRange, columnRange, scrollRef, onScroll, ...cellProps } = props;
  const { teamWidth, weekWidth } = useColumnWidths();
  const weeks = cellProps.plan.items;
  const mountedRows = rows.slice(rowRange.start, rowRange.end);
  const paddingTop = rowRange.start * ROW_HEIGHT;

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
      <YStack
        aria-hidden
        width={teamWidth}
        height={rows.length * ROW_HEIGHT}
        paddingTop={paddingTop}
      >
        {mountedRows.map(({ team, isUsed }) => (
          <TeamLabel key={team.id} team={team} isUsed={isUsed} />
        ))}
      </YStack>
      <Animated.ScrollView
        ref={scrollRef}
        testID="plan-grid"
        horizontal
        snapToInterval={weekWidth}
        onScroll={({ nativeEvent }) => onScroll(nativeEvent.contentOffset.x)}
        scrollEventThrottle={16}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={{
          width: weeks.length * weekWidth + GRID_PADDING,
          paddingTop,
          paddingLeft: columnRange.start * weekWidth,
        }}
      >
        {weeks.slice(columnRange.start, columnRange.end).map((week) => (
          <View key={week.gameweek} style={{ width: weekWidth }}>
            {mountedRows.map(({ team }) => (
              <PlanGridCell key={team.id} {...cellProps} week={week} team={team} />
            ))}
          </View>
        ))}
      </Animated.ScrollView>
    </XStack>
  );
}
