import { useEffect, type PropsWithChildren } from "react";
import { StyleSheet, View, type DimensionValue } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
  useReducedMotion,
} from "react-native-reanimated";
import { XStack, YStack } from "tamagui";

import { ListGroup } from "../surfaces/list-group";
import { radius as radii, space } from "../theme/metrics";
import { useColors } from "../theme/scopes";

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
  radius?: number;
}

export function Skeleton({ height, width = "100%", radius = radii.card }: SkeletonProps) {
  const colors = useColors();
  return <View style={{ height, width, borderRadius: radius, backgroundColor: colors.border }} />;
}

/** Pulses its children together and exposes them as one progress indicator named `label`. */
export function SkeletonGroup({ label, children }: PropsWithChildren<{ label: string }>) {
  const isMotionReduced = useReducedMotion();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }), [opacity]);

  useEffect(() => {
    if (!isMotionReduced) {
      opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true));
    }
  }, [isMotionReduced, opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={label}
      aria-busy
      style={[styles.group, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

const ROW_SHAPES = {
  /** A picture, two lines of text and a badge. */
  list: (
    <>
      <Skeleton height={36} width={36} />
      <YStack flex={1} gap="$2">
        <Skeleton height={12} width="55%" />
        <Skeleton height={10} width="35%" />
      </YStack>
      <Skeleton height={24} width={56} />
    </>
  ),
  /** Two teams on either side of a time or a score. */
  fixture: (
    <>
      <Skeleton height={12} width="20%" />
      <Skeleton height={26} width={26} />
      <Skeleton height={14} width={44} />
      <Skeleton height={26} width={26} />
      <Skeleton height={12} width="20%" />
    </>
  ),
};

interface SkeletonRowsProps {
  count: number;
  shape?: keyof typeof ROW_SHAPES;
}

export function SkeletonRows({ count, shape = "list" }: SkeletonRowsProps) {
  return (
    <ListGroup>
      {Array.from({ length: count }, (_, index) => (
        <XStack
          key={index}
          alignItems="center"
          justifyContent="center"
          gap={10}
          paddingHorizontal={14}
          paddingVertical={10}
        >
          {ROW_SHAPES[shape]}
        </XStack>
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({ group: { gap: space[3] } });
