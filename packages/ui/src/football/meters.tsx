import { StyleSheet, View } from "react-native";

import { useIsCompact } from "../layout/use-is-compact";
import { radius } from "../theme/metrics";
import { useColors } from "../theme/scopes";

/** Above this count the dots shrink, so that 100 of them take three rows. */
const MAX_LARGE_DOT_COUNT = 48;

/** Decorative: the count is always shown as text beside it. */
export function AliveDots({ aliveCount, totalCount }: { aliveCount: number; totalCount: number }) {
  const colors = useColors();
  const largeSize = useIsCompact() ? 7 : 9;
  const size = totalCount > MAX_LARGE_DOT_COUNT ? 6 : largeSize;
  const dot = { width: size, height: size, borderRadius: radius.round };
  const aliveStyle = { ...dot, backgroundColor: colors.accent };
  const eliminatedStyle = { ...dot, backgroundColor: colors.border };
  return (
    <View aria-hidden style={[styles.dots, { gap: Math.floor(size / 2) }]}>
      {Array.from({ length: totalCount }, (_, index) => (
        <View key={index} style={index < aliveCount ? aliveStyle : eliminatedStyle} />
      ))}
    </View>
  );
}

/** `value` is a fraction from 0 to 1. */
export function ProgressBar({ value, label }: { value: number; label: string }) {
  const colors = useColors();
  const percentage = Math.round(Math.min(Math.max(value || 0, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.progress, { backgroundColor: colors.sunken }]}
    >
      <View
        style={[styles.progress, { width: `${percentage}%`, backgroundColor: colors.accent }]}
      />
    </View>
  );
}

interface ProbabilityBarProps {
  home: number;
  draw: number;
  away: number;
  label: string;
}

export function ProbabilityBar({ home, draw, away, label }: ProbabilityBarProps) {
  const colors = useColors();
  return (
    <View accessible role="img" aria-label={label} style={styles.probabilities}>
      <View
        style={[styles.probability, { flexGrow: home * 100, backgroundColor: colors.accent }]}
      />
      <View
        style={[styles.probability, { flexGrow: draw * 100, backgroundColor: colors.outline }]}
      />
      <View
        style={[styles.probability, { flexGrow: away * 100, backgroundColor: colors.warning }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  dots: { flexDirection: "row", flexWrap: "wrap" },
  progress: { height: 6, borderRadius: radius.round },
  probabilities: { flexDirection: "row", gap: 3 },
  probability: { height: 10, borderRadius: radius.round },
});
