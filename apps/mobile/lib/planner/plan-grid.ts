import type { UpcomingFixture } from "@stillin/api-client/insights";
import type { MemberPlan, PlannerWeek } from "@stillin/api-client/plans";
import type { Team } from "@stillin/api-client/season";

import { filterTeamFixtures, getMeanWinProbability } from "../football/forecast";
import { compareTeamNames } from "../football/teams";
import { listTeamOptions } from "./plan-options";
import type { PlanOption } from "./plan-options";

const RANKING_WEEK_COUNT = 5;

export interface GridRow {
  team: Team;
  isUsed: boolean;
}

export interface GridCell {
  week: PlannerWeek;
  team: Team;
  /** Null if the member has neither used nor chosen the team. */
  state: "picked" | "planned" | "clash" | "used" | null;
  options: PlanOption[];
}

/** Orders the unused teams first, then by mean win probability over the nearest weeks and name. */
export function listGridRows(
  plan: MemberPlan,
  teams: Team[],
  fixtures: UpcomingFixture[],
): GridRow[] {
  const gameweeks = new Set(plan.items.slice(0, RANKING_WEEK_COUNT).map((week) => week.gameweek));
  const nearestFixtures = fixtures.filter(({ gameweek }) => gameweeks.has(gameweek));
  return teams
    .map((team) => ({
      team,
      isUsed: plan.usedTeams.some(({ teamId }) => teamId === team.id),
      // Rounded, because the order of a floating-point sum would otherwise break a tie.
      rank: Math.round(
        1000 * getMeanWinProbability(filterTeamFixtures(nearestFixtures, team.id), team.id),
      ),
    }))
    .sort(
      (first, second) =>
        Number(first.isUsed) - Number(second.isUsed) ||
        second.rank - first.rank ||
        compareTeamNames(first.team, second.team),
    );
}

export function buildGridCell(
  plan: MemberPlan,
  week: PlannerWeek,
  team: Team,
  fixtures: UpcomingFixture[],
): GridCell {
  const options = listTeamOptions(plan, week, team.id, fixtures);
  const cell = { week, team, options };
  if (week.pick?.teamId === team.id) return { ...cell, state: "picked" };
  if (!week.pick && week.plan?.teamId === team.id) {
    return { ...cell, state: week.clashes.length > 0 ? "clash" : "planned" };
  }
  const isUsed = options.some(({ clashes }) => clashes.some(({ kind }) => kind === "used"));
  return { ...cell, state: isUsed ? "used" : null };
}

/** Returns the option that a tap saves at once, or null if the editor must warn or ask first. */
export function findDirectOption({ week, state, options }: GridCell): PlanOption | null {
  const [option, ...otherOptions] = options;
  if (!option || otherOptions.length > 0 || state !== null || week.pick) return null;
  return option.clashes.length === 0 ? option : null;
}
