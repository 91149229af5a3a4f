import { StyleSheet, View } from "react-native";

import { Text } from "../primitives/text";
import { useColors } from "../theme/scopes";

const OUTCOME_TONES = { win: "success", draw: "neutral", loss: "danger" } as const;

interface FormResult {
  outcome: keyof typeof OUTCOME_TONES;
  letter: string;
}

export function FormStrip({ results, label }: { results: readonly FormResult[]; label: string }) {
  const colors = useColors();
  return (
    <View accessible role="img" aria-label={label} style={styles.strip}>
      {results.map(({ outcome, letter }, index) => {
        const tone = OUTCOME_TONES[outcome];
        return (
          <View key={index} style={[styles.tile, { backgroundColor: colors[`${tone}Tint`] }]}>
            <Text variant="micro" fontSize={9.5} color={`$${tone}`} maxFontSizeMultiplier={1}>
              {letter}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: "row", gap: 3 },
  tile: { width: 17, height: 17, alignItems: "center", justifyContent: "center", borderRadius: 5 },
});
