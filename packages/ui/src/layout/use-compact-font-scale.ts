import { useWindowDimensions } from "react-native";

import { COMPACT_FONT_SCALE } from "../theme/metrics";

/** The factor by which text that is capped at `COMPACT_FONT_SCALE` grows. */
export function useCompactFontScale(): number {
  return Math.min(Math.max(useWindowDimensions().fontScale, 1), COMPACT_FONT_SCALE);
}
