import { StyleSheet, View } from "react-native";

import { Icon, type IconComponent } from "../primitives/icon";
import { Text } from "../primitives/text";
import { COMPACT_FONT_SCALE, radius, space } from "../theme/metrics";
import type { Tone } from "../theme/palettes";
import { useColors } from "../theme/scopes";

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconComponent;
  testID?: string;
}

export function Badge({ label, tone = "neutral", icon, testID }: BadgeProps) {
  const colors = useColors();
  return (
    <View testID={testID} style={[styles.badge, { backgroundColor: colors[`${tone}Tint`] }]}>
      {icon && <Icon icon={icon} size={13} color={tone} />}
      <Text
        variant="micro"
        fontSize={11}
        lineHeight={14}
        color={`$${tone}`}
        flexShrink={1}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: "row",
    alignItems: "center",
    gap: space[1],
    maxWidth: "100%",
    paddingHorizontal: 9,
    paddingVertical: 5,
    borderRadius: radius.round,
  },
});
