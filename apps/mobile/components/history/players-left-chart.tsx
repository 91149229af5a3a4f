import { COMPACT_FONT_SCALE, Text, useCompactFontScale, YStack } from "@stillin/ui";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import type { PlayersLeftPoint } from "@/lib/game/standings";

const MAX_BAR_HEIGHT = 84;
const MIN_BAR_HEIGHT = 4;
const MIN_BAR_WIDTH = 40;

/** A bar per point. Bars that do not fit scroll sideways, starting at the latest. */
export function PlayersLeftChart({ points }: { points: PlayersLeftPoint[] }) {
  const { t } = useTranslation("history");
  const fontScale = useCompactFontScale();
  const scrollRef = useRef<ScrollView>(null);
  const maxCount = Math.max(1, ...points.map(({ count }) => count));

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      alwaysBounceHorizontal={false}
      contentContainerStyle={styles.bars}
      onContentSizeChange={() => scrollRef.current?.scrollToEnd({ animated: false })}
    >
      {points.map(({ gameweek, count }, index) => (
        <YStack
          key={gameweek ?? "start"}
          accessible
          role="img"
          aria-label={t(gameweek === null ? "chart.startBar" : "chart.bar", { gameweek, count })}
          flexGrow={1}
          width={MIN_BAR_WIDTH * fontScale}
          gap="$1"
        >
          <Text
            variant="strong"
            fontSize={13}
            textAlign="center"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {count}
          </Text>
          <YStack
            height={Math.max(MIN_BAR_HEIGHT, (count / maxCount) * MAX_BAR_HEIGHT)}
            borderTopLeftRadius={9}
            borderTopRightRadius={9}
            borderBottomLeftRadius={4}
            borderBottomRightRadius={4}
            backgroundColor={index === points.length - 1 ? "$accent" : "$successTint"}
          />
          <Text
            variant="caption"
            fontSize={11}
            textAlign="center"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {gameweek === null ? t("chart.start") : t("chart.gameweek", { gameweek })}
          </Text>
        </YStack>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ bars: { flexGrow: 1, alignItems: "flex-end", gap: 10 } });
