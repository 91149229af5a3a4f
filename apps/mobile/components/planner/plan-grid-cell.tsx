import type { UpcomingFixture } from "@stillin/api-client/insights";
import type { MemberPlan, PlannerWeek } from "@stillin/api-client/plans";
import type { Team } from "@stillin/api-client/season";
import { COMPACT_FONT_SCALE, fontFamilies, Touchable, useColors } from "@stillin/ui";
import type { ColorName } from "@stillin/ui";
import { memo } from "react";
import { StyleSheet, Text } from "react-native";

import type { TeamLookup } from "@/lib/football/teams";
import { buildGridCell } from "@/lib/planner/plan-grid";
import type { GridCell } from "@/lib/planner/plan-grid";
import { describeGridCell } from "@/lib/planner/plan-grid-text";
import type { CellAppearance } from "@/lib/planner/plan-grid-text";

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

/** Each must keep its identity between renders, or every cell re-renders. */
export interface SharedCellProps {
  plan: MemberPlan;
  fixtures: UpcomingFixture[];
  getTeam: TeamLookup;
  disabled: boolean;
  onCellPress: (cell: GridCell) => void;
}

interface PlanGridCellProps extends SharedCellProps {
  week: PlannerWeek;
  team: Team;
}

/**
 * Memoised, so that a scroll renders only the cells that it mounts. Uses React Native's `Text`,
 * which is cheaper than the themed one.
 */
export const PlanGridCell = memo(function PlanGridCell(props: PlanGridCellProps) {
  const { plan, week, team, fixtures, getTeam, disabled, onCellPress } = props;
  const cell = buildGridCell(plan, week, team, fixtures);
  const { title, detail, label, appearance } = describeGridCell(cell, getTeam);
  const colors = useColors();
  const { fill, content } = CELL_COLORS[appearance];
  const textProps = {
    maxFontSizeMultiplier: COMPACT_FONT_SCALE,
    style: [styles.text, appearance === "used" && styles.usedText, { color: colors[content] }],
  };

  return (
    <Touchable
      disabled={disabled}
      onPress={() => onCellPress(cell)}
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
});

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
