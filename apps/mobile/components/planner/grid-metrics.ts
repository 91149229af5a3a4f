import { useCompactFontScale } from "@stillin/ui";

export const GRID_PADDING = 10;
export const CELL_GAP = 4;
export const ROW_HEIGHT = 48;

const TEAM_COLUMN_WIDTH = 68;
const WEEK_COLUMN_WIDTH = 53;

/** The grid's column widths, which grow with the text scale up to the cap of their text. */
export function useColumnWidths(): { teamWidth: number; weekWidth: number } {
  const scale = useCompactFontScale();
  return {
    teamWidth: Math.round(TEAM_COLUMN_WIDTH * scale),
    weekWidth: Math.round(WEEK_COLUMN_WIDTH * scale),
  };
}
