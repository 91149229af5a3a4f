import { COMPACT_FONT_SCALE, fontFamilies, Touchable, useColors } from "@stillin/ui";
import type { ColorName } from "@stillin/ui";
import { StyleSheet, Text } from "react-native";

import type { CellAppearance, CellDescription } from "@/lib/planner/plan-grid-text";

import { CELL_GAP, ROW_HEIGHT } from "./grid-metrics";

const CELL_COLORS: Record<CellAppearance, { fill: ColorName; content: ColorName }> = {
  chosen: { fill: "accent", content: "onAccent" },
  clash: { fill: "warning", content: "warningTint" },
  used: { fill: "background", content: "muted" },
  blank: { fill: "card", content: "muted" },
  success: { fill: "successTint", content: "success" },
  neutral: { fill: "neutralTint", content: "neutral" },
  warning: { fill: "warningTint", content: "warning" },
  danger: { fill: "dangerTint", content: "danger" },
  info: { fill: "infoTint", content: "info" },
};

interface PlanGridCellProps extends CellDescription {
  disabled: boolean;
  onPress: () => void;
}

/** Uses React Native's `Text`, which is cheaper than the themed one: the grid mounts hundreds. */
export function PlanGridCell({ title, detail, label, appearance, ...props }: PlanGridCellProps) {
  const colors = useColors();
  const { fill, content } = CELL_COLORS[appearance];
  const textProps = {
    maxFontSizeMultiplier: COMPACT_FONT_SCALE,
    style: [styles.text, appearance === "used" && styles.usedText, { color: colors[content] }],
  };

  return (
    <Touchable
      {...props}
      aria-label={label}
      style={[
        styles.cell,
        appearance === "blank" && styles.blank,
        { backgroundColor: colors[fill], borderColor: colors.outline },
      ]}
    >
      <Text {...textProps}>{title}</Text>
      {detail && <Text {...textProps}>{detail}</Text>}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: {
    height: ROW_HEIGHT - CELL_GAP,
    margin: CELL_GAP / 2,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 10,
  },
  blank: { borderWidth: 1, borderStyle: "dashed" },
  text: { fontFamily: fontFamilies.bold, fontSize: 10.5, lineHeight: 14 },
  usedText: { fontFamily: fontFamilies.medium },
});
