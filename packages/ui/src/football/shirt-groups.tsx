import type { ComponentProps } from "react";
import { StyleSheet, View } from "react-native";
import { XStack, YStack } from "tamagui";

import { Text } from "../primitives/text";
import { COMPACT_FONT_SCALE } from "../theme/metrics";
import { Shirt, type ShirtDesign } from "./shirt";

/** A shirt above its club's short name. The label grows with `size`. */
export function ShirtTag({
  label,
  size = 24,
  ...props
}: ComponentProps<typeof Shirt> & { label: string }) {
  const isSmall = size < 32;
  return (
    <View style={styles.tag}>
      <Shirt size={size} {...props} />
      <Text
        variant="micro"
        fontSize={isSmall ? 9 : 11}
        letterSpacing={isSmall ? -0.4 : 0}
        color={isSmall || props.isGreyed ? "$muted" : "$text"}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {label}
      </Text>
    </View>
  );
}

const WHITE = "#FFFFFF";
const LEFT_SHIRT: ShirtDesign = {
  pattern: "stripes",
  primary: "#262626",
  secondary: WHITE,
  trim: WHITE,
};
const CENTRE_SHIRT: ShirtDesign = {
  pattern: "sleeves",
  primary: "#E3202B",
  secondary: WHITE,
  trim: WHITE,
};
const RIGHT_SHIRT: ShirtDesign = {
  pattern: "plain",
  primary: "#85BAE8",
  secondary: WHITE,
  trim: WHITE,
};

/** The illustration of an empty state. */
export function ShirtTrio() {
  return (
    <XStack alignItems="flex-end" gap="$1">
      <YStack rotate="-14deg">
        <Shirt shirt={LEFT_SHIRT} size={70} />
      </YStack>
      <Shirt shirt={CENTRE_SHIRT} size={102} />
      <YStack rotate="14deg">
        <Shirt shirt={RIGHT_SHIRT} size={70} />
      </YStack>
    </XStack>
  );
}

const styles = StyleSheet.create({ tag: { alignItems: "center", gap: 1 } });
