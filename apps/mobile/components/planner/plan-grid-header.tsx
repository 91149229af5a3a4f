import type { PlannerWeek } from "@stillin/api-client/plans";
import { radius, XStack, YStack } from "@stillin/ui";
import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import type { SharedValue } from "react-native-reanimated";

import type { IndexRange } from "@/lib/planner/use-visible-range";

import { GameweekLabel } from "./gameweek-label";
import { GRID_PADDING, useColumnWidths } from "./grid-metrics";

interface PlanGridHeaderProps {
  weeks: PlannerWeek[];
  columnRange: IndexRange;
  /** The horizontal scroll offset of `PlanGridBody`. */
  scrollOffset: SharedValue<number>;
}

export function PlanGridHeader({ weeks, columnRange, scrollOffset }: PlanGridHeaderProps) {
  const { teamWidth, weekWidth } = useColumnWidths();
  const layoutStyle = {
    width: weeks.length * weekWidth,
    paddingLeft: columnRange.start * weekWidth,
  };
  const offsetStyle = useAnimatedStyle(
    () => ({ transform: [{ translateX: -scrollOffset.value }] }),
    [scrollOffset],
  );

  return (
    <YStack aria-hidden backgroundColor="$background">
      <YStack
        paddingLeft={GRID_PADDING + teamWidth}
        paddingTop={GRID_PADDING}
        paddingBottom="$1"
        backgroundColor="$card"
        borderColor="$border"
        borderWidth={1}
        borderBottomWidth={0}
        borderTopLeftRadius={radius.card}
        borderTopRightRadius={radius.card}
      >
        <XStack overflow="hidden">
          <Animated.View style={[styles.labels, layoutStyle, offsetStyle]}>
            {weeks.slice(columnRange.start, columnRange.end).map(({ gameweek }) => (
              <GameweekLabel key={gameweek} gameweek={gameweek} width={weekWidth} />
            ))}
          </Animated.View>
        </XStack>
      </YStack>
    </YStack>
  );
}

const styles = StyleSheet.create({ labels: { flexDirection: "row" } });
