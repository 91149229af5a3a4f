import { useWindowDimensions } from "react-native";

const MIN_REGULAR_WIDTH = 356;

/** True on a narrow phone or at a large text scale, where a dense row should stack or drop detail. */
export function useIsCompact(minWidth = MIN_REGULAR_WIDTH): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < minWidth;
}
