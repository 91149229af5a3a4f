import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Svg, { Circle, Line } from "react-native-svg";
import { styled, XStack, YStack } from "tamagui";

import { PITCH_LINE_PROPS, PitchGradient } from "../brand/pitch-background";
import { SplitRow } from "../layout/section";
import { Icon, type IconComponent } from "../primitives/icon";
import { Text } from "../primitives/text";
import type { ColorName } from "../theme/palettes";
import { HeroTheme } from "../theme/scopes";

const MARKINGS_WIDTH = 156;
/** Longer than any card. The native renderers do not recompute a percentage after a resize. */
const LINE_LENGTH = 4000;
const MIN_TITLE_WIDTH = 104;

export function HeroCard({ testID, children }: PropsWithChildren<{ testID?: string }>) {
  return (
    <HeroTheme>
      <YStack testID={testID} borderRadius="$hero" backgroundColor="$background" overflow="hidden">
        <PitchGradient />
        <View aria-hidden style={styles.markings}>
          <Svg width={MARKINGS_WIDTH} height="100%">
            <Circle cx={116} cy={50} r={113} {...PITCH_LINE_PROPS} />
            <Line x1={116} x2={116} y1={0} y2={LINE_LENGTH} {...PITCH_LINE_PROPS} />
          </Svg>
        </View>
        <YStack gap="$3" padding={18}>
          {children}
        </YStack>
      </YStack>
    </HeroTheme>
  );
}

interface HeroHeaderProps {
  title: string;
  variant?: "label" | "title";
  trailing?: ReactNode;
}

export function HeroHeader({ title, variant = "label", trailing }: HeroHeaderProps) {
  const { fontScale } = useWindowDimensions();
  return (
    <SplitRow>
      <Text
        role="heading"
        variant={variant === "title" ? "subtitle" : "label"}
        flexGrow={1}
        flexShrink={1}
        flexBasis={MIN_TITLE_WIDTH * fontScale}
        {...(variant === "title" && { fontSize: 18 })}
      >
        {title}
      </Text>
      {trailing}
    </SplitRow>
  );
}

export const HeroPanel = styled(XStack, {
  alignItems: "center",
  gap: "$3",
  paddingHorizontal: "$3",
  paddingVertical: 10,
  borderRadius: "$input",
  backgroundColor: "$card",
});

const STATUS_COLORS = {
  positive: { fill: "accent", content: "onAccent" },
  neutral: { fill: "sunken", content: "text" },
  urgent: { fill: "warning", content: "warningTint" },
} satisfies Record<string, { fill: ColorName; content: ColorName }>;

interface HeroStatusProps {
  label: string;
  icon?: IconComponent;
  variant?: keyof typeof STATUS_COLORS;
}

export function HeroStatus({ label, icon, variant = "positive" }: HeroStatusProps) {
  const { fill, content } = STATUS_COLORS[variant];
  return (
    <HeroPanel justifyContent="center" gap={10} backgroundColor={`$${fill}`}>
      {icon && <Icon icon={icon} size={18} color={content} />}
      <Text variant="strong" fontSize={13} color={`$${content}`} textAlign="center" flexShrink={1}>
        {label}
      </Text>
    </HeroPanel>
  );
}

const styles = StyleSheet.create({
  markings: { position: "absolute", top: 0, right: 0, bottom: 0, pointerEvents: "none" },
});
