import type { TeamStatistics } from "@stillin/api-client/insights";

export const SIDES = ["left", "right"] as const;

export type Side = (typeof SIDES)[number];
export type TeamIdPair = Record<Side, number>;

/** Resolves `teamIds` to two distinct teams. An unknown id selects the highest team left. */
export function selectComparedTeams(
  table: TeamStatistics[],
  teamIds: TeamIdPair,
): Record<Side, TeamStatistics> {
  const left = table.find(({ teamId }) => teamId === teamIds.left) ?? table[0];
  const others = table.filter((each) => each !== left);
  const right = others.find(({ teamId }) => teamId === teamIds.right) ?? others[0];
  if (!left || !right) throw new RangeError(`table has ${table.length} teams; 2 are required.`);
  return { left, right };
}

/** Sets `side` to `teamId`. The sides swap if `teamId` is already on the other side. */
export function replaceComparedTeam(teamIds: TeamIdPair, side: Side, teamId: number): TeamIdPair {
  const otherSide = side === "left" ? "right" : "left";
  if (teamIds[otherSide] === teamId) return { left: teamIds.right, right: teamIds.left };
  return { ...teamIds, [side]: teamId };
}
