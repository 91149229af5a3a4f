import { useState } from "react";

/** Item indices from `start` up to, but not including, `end`. */
export interface IndexRange {
  start: number;
  end: number;
}

interface AxisLayout {
  itemSize: number;
  viewportSize: number;
  /** The size of the scrolled content that precedes the first item. */
  leadingSize?: number;
  /** The number of items to add on each side, so that they mount before they come into view. */
  overscanCount: number;
}

/**
 * The items to mount along one axis of a scroll view. The caller re-renders only when the offset
 * given to `setScrollOffset` has moved by a whole item. `end` can exceed the number of items.
 */
export function useVisibleRange(layout: AxisLayout) {
  const { itemSize, viewportSize, leadingSize = 0, overscanCount } = layout;
  const [scrolledCount, setScrolledCount] = useState(0);
  const position = Math.max(0, scrolledCount) - leadingSize / itemSize;
  const range: IndexRange = {
    start: Math.max(0, Math.floor(position) - overscanCount),
    // The first items stay mounted below the viewport, so that a screen reader can reach them.
    end: Math.max(0, Math.ceil(position + viewportSize / itemSize)) + overscanCount,
  };
  const setScrollOffset = (offset: number) => setScrolledCount(Math.round(offset / itemSize));
  return { range, setScrollOffset };
}
