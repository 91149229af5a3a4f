import { useId, type PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Defs, Line, LinearGradient, Rect, Stop } from "react-native-svg";

import { pitchColors } from "../theme/palettes";
import { HeroTheme } from "../theme/scopes";

export const PITCH_LINE_PROPS = { stroke: pitchColors.line, strokeWidth: 2, fill: "none" };

/**
 * Fills its parent with the gradient. It is a stretched unit square, because the native renderers
 * cache a shape that is sized in percentages and do not recompute it when the parent resizes.
 */
export function PitchGradient() {
  const gradientId = useId();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.gradient]}>
      <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1="0.2" y1="0" x2="0.8" y2="1">
            <Stop offset="0" stopColor={pitchColors.gradientStart} />
            <Stop offset="1" stopColor={pitchColors.gradientEnd} />
          </LinearGradient>
        </Defs>
        <Rect width={1} height={1} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

interface PitchBackgroundProps {
  variant?: "centreCircle" | "plain";
}

export function PitchBackground({
  variant = "centreCircle",
  children,
}: PropsWithChildren<PitchBackgroundProps>) {
  return (
    <View style={styles.background}>
      <PitchGradient />
      {variant === "centreCircle" && (
        <View aria-hidden style={[StyleSheet.absoluteFill, styles.gradient]}>
          <Svg width="100%" height="100%">
            <Circle cx="50%" cy="28.5%" r={219} {...PITCH_LINE_PROPS} />
            <Line x1="0" x2="100%" y1="28.5%" y2="28.5%" {...PITCH_LINE_PROPS} />
          </Svg>
        </View>
      )}
      <HeroTheme>{children}</HeroTheme>
    </View>
  );
}

const styles = StyleSheet.create({
  background: { flex: 1, backgroundColor: pitchColors.gradientEnd },
  gradient: { pointerEvents: "none" },
});
