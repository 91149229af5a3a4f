import { StyleSheet, View } from "react-native";

import { useIsCompact } from "../layout/use-is-compact";
import { Text } from "../primitives/text";
import { Touchable } from "../primitives/touchable";
import { COMPACT_FONT_SCALE, space } from "../theme/metrics";
import type { Tone } from "../theme/palettes";
import { Shirt, type ShirtDesign } from "./shirt";

const TEXT_ALIGNMENTS = { home: "right", away: "left", stacked: "center" } as const;

interface FixtureSide {
  name: string;
  shirt: ShirtDesign | null;
}

interface FixtureRowProps {
  home: FixtureSide;
  away: FixtureSide;
  centreText: string;
  caption?: string;
  captionTone?: Tone;
  onPress?: () => void;
  "aria-label"?: string;
  testID?: string;
}

function Side({ name, shirt, layout }: FixtureSide & { layout: keyof typeof TEXT_ALIGNMENTS }) {
  return (
    <View style={[styles.side, styles[layout]]}>
      <Shirt shirt={shirt} size={25} />
      <Text
        variant="callout"
        fontSize={12}
        flexShrink={1}
        textAlign={TEXT_ALIGNMENTS[layout]}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {name}
      </Text>
    </View>
  );
}

export function FixtureRow({
  home,
  away,
  centreText,
  caption,
  captionTone = "neutral",
  onPress,
  ...props
}: FixtureRowProps) {
  const isStacked = useIsCompact();
  const content = (
    <>
      <Side {...home} layout={isStacked ? "stacked" : "home"} />
      <View style={styles.centre}>
        <Text variant="strong" textAlign="center">
          {centreText}
        </Text>
        {caption ? (
          <Text
            variant="micro"
            color={`$${captionTone}`}
            textAlign="center"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {caption}
          </Text>
        ) : null}
      </View>
      <Side {...away} layout={isStacked ? "stacked" : "away"} />
    </>
  );
  return onPress ? (
    <Touchable onPress={() => onPress()} style={styles.row} {...props}>
      {content}
    </Touchable>
  ) : (
    <View accessible role="group" style={styles.row} {...props}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 3,
    minHeight: 46,
    paddingHorizontal: space[1],
    paddingVertical: 10,
  },
  side: { flex: 1, alignItems: "center" },
  home: { flexDirection: "row-reverse", gap: 5 },
  away: { flexDirection: "row", gap: 5 },
  stacked: { gap: 2 },
  centre: { minWidth: 66, maxWidth: "28%" },
});
