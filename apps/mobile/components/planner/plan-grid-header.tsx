import type { PlannerWeek } from "@stillin/api-client/plans";
import { radius, XStack, YStack } from "@stillin/ui";
import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import type { SharedValue } from "react-native-reanimated";

import { GameweekLabel } from "./gameweek-label";
import { GRID_PADDING, useColumnWidths } from "./grid-metrics";

interface PlanGridHeaderProps {
  weeks: PlannerWeek[];
  /** The horizontal scroll offset of `PlanGridBody`. */
  scrollOffset: SharedValue<number>;
}

export function PlanGridHeader({ weeks, scrollOffset }: PlanGridHeaderProps) {
  const { teamWidth, weekWidth } = useColumnWidths();
  const offsetStyle = useAnimatedStyle(
    () => ({ transform: [{ translateX: -scrollOffset.get() }] }),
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
          <Animated.View style={[styles.labels, { width: weeks.length * weekWidth }, offsetStyle]}>
            {weeks.map(({ gameweek }) => (
              <GameweekLabel key={gameweek} gameweek={gameweek} width={weekWidth} />
            ))}
          </Animated.View>
        </XStack>
      </YStack>
    </YStack>
  );
}

const styles = StyleSheet.create({ labels: { flexDirection: "row" } });
