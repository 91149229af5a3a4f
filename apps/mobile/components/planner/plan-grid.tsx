import { space, useContentPadding, useRefreshControl } from "@stillin/ui";
import { useState } from "react";
import type { ReactNode } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { useAnimatedRef, useScrollOffset } from "react-native-reanimated";
import type Animated from "react-native-reanimated";

import { useVisibleRange } from "@/lib/planner/use-visible-range";

import { GRID_PADDING, ROW_HEIGHT, useColumnWidths } from "./grid-metrics";
import { PlanGridBody } from "./plan-grid-body";
import type { GridContent } from "./plan-grid-body";
import { PlanGridHeader } from "./plan-grid-header";

/** The index of `PlanGridHeader` among the scroll view's children. */
const STICKY_HEADER_INDICES = [1];
const OVERSCAN_ROW_COUNT = 4;
const OVERSCAN_COLUMN_COUNT = 3;

interface PlanGridProps extends GridContent {
  header: ReactNode;
  footer: ReactNode;
  onRefresh: () => Promise<unknown>;
}

/**
 * A page that scrolls vertically, with `header` above the grid and `footer` below it. Neither
 * FlatList nor FlashList virtualises two axes, so this tracks the rows and the columns in view.
 */
export function PlanGrid({ header, footer, onRefresh, ...content }: PlanGridProps) {
  const padding = useContentPadding();
  const refreshControl = useRefreshControl(onRefresh);
  const { width } = useWindowDimensions();
  const { teamWidth, weekWidth } = useColumnWidths();
  const [viewportHeight, setViewportHeight] = useState(0);
  const [headerHeight, setHeaderHeight] = useState(0);
  const columnScrollRef = useAnimatedRef<Animated.ScrollView>();
  const columnScrollOffset = useScrollOffset(columnScrollRef);

  const rows = useVisibleRange({
    itemSize: ROW_HEIGHT,
    viewportSize: viewportHeight,
    leadingSize: headerHeight,
    overscanCount: OVERSCAN_ROW_COUNT,
  });
  const columns = useVisibleRange({
    itemSize: weekWidth,
    viewportSize: width - 2 * space[4] - GRID_PADDING - teamWidth,
    overscanCount: OVERSCAN_COLUMN_COUNT,
  });

  return (
    <ScrollView
      testID="planner-page"
      refreshControl={refreshControl}
      stickyHeaderIndices={STICKY_HEADER_INDICES}
      contentContainerStyle={padding}
      onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
      onScroll={({ nativeEvent }) => rows.setScrollOffset(nativeEvent.contentOffset.y)}
      scrollEventThrottle={16}
    >
      <View onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}>
        {header}
      </View>
      <PlanGridHeader
        weeks={content.plan.items}
        columnRange={columns.range}
        scrollOffset={columnScrollOffset}
      />
      <PlanGridBody
        {...content}
        rowRange={rows.range}
        columnRange={columns.range}
        scrollRef={columnScrollRef}
        onScroll={columns.setScrollOffset}
      />
      {footer}
    </ScrollView>
  );
}
