import { useEffect } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from "react-native-reanimated";

import { palettes } from "../theme/palettes";

const PIECE_COUNT = 40;
const FALL_DURATION_MS = 1600;
const COLORS = [palettes.hero.accent, palettes.hero.warning, palettes.hero.outline];

/** Positions are fractions of the screen. The R2 low-discrepancy sequence scatters them evenly. */
const PIECES = Array.from({ length: PIECE_COUNT }, (_, index) => ({
  x: (index * 0.7548776662) % 1,
  y: 0.06 + ((index * 0.569840291) % 1) * 0.2,
  rotation: (index * 137.5) % 360,
  color: COLORS[index % COLORS.length],
}));

function Piece({
  x,
  y,
  rotation,
  color,
  progress,
}: (typeof PIECES)[number] & { progress: SharedValue<number> }) {
  const top = y * useWindowDimensions().height;
  const fallStyle = useAnimatedStyle(
    () => ({
      transform: [
        { translateY: interpolate(progress.get(), [0, 1], [-20 - rotation / 2, top]) },
        { rotate: `${interpolate(progress.get(), [0, 1], [-rotation, rotation])}deg` },
      ],
    }),
    [progress, rotation, top],
  );
  return (
    <Animated.View
      style={[styles.piece, { left: `${x * 100}%`, backgroundColor: color }, fallStyle]}
    />
  );
}

/** Falls once and settles at the top of its parent. With Reduce Motion it starts settled. */
export function Confetti() {
  const progress = useSharedValue(useReducedMotion() ? 1 : 0);
  useEffect(() => {
    progress.set(withTiming(1, { duration: FALL_DURATION_MS, easing: Easing.out(Easing.cubic) }));
  }, [progress]);
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.overlay]}>
      {PIECES.map((piece) => (
        <Piece key={piece.x} {...piece} progress={progress} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { overflow: "hidden", pointerEvents: "none" },
  piece: { position: "absolute", top: 0, width: 7, height: 12, borderRadius: 2 },
});
