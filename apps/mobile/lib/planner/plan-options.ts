import type { UpcomingFixture } from "@stillin/api-client/insights";
import type { MemberPlan, PlanClash, PlannerWeek, TeamChoice } from "@stillin/api-client/plans";
import type { Team } from "@stillin/api-client/season";

import { filterTeamFixtures, getWinProbability } from "../football/forecast";
import { compareTeamNames } from "../football/teams";

export interface PlanOption {
  teamId: number;
  /** Null if the team has no fixture in the gameweek. */
  fixture: UpcomingFixture | null;
  winProbability: number;
  clashes: PlanClash[];
}

/** The clashes that the server lists for `teamId` in the other gameweeks of the cycle of `week`. */
export function listCycleClashes(plan: MemberPlan, week: PlannerWeek, teamId: number): PlanClash[] {
  return plan.teamUses
    .filter((use) => use.teamId === teamId && use.cycleIndex === week.cycleIndex)
    .filter(({ gameweek }) => gameweek !== week.gameweek)
    .map(({ clashKind, gameweek }) => ({ kind: clashKind, otherGameweek: gameweek }));
}

/** One option per fixture of the team in `week`, in kickoff order, or one without a fixture. */
export function listTeamOptions(
  plan: MemberPlan,
  week: PlannerWeek,
  teamId: number,
  fixtures: UpcomingFixture[],
): PlanOption[] {
  const clashes = listCycleClashes(plan, week, teamId);
  const options = filterTeamFixtures(fixtures, teamId)
    .filter(({ gameweek }) => gameweek === week.gameweek)
    .map((fixture) => ({
      teamId,
      fixture,
      winProbability: getWinProbability(fixture, teamId),
      clashes,
    }));
  if (options.length > 0) return options;

  const blankClash: PlanClash = { kind: "noFixture", otherGameweek: null };
  return [{ teamId, fixture: null, winProbability: 0, clashes: [...clashes, blankClash] }];
}

/** Every team's options in `week`, by descending win probability and then by name. */
export function listWeekOptions(
  plan: MemberPlan,
  week: PlannerWeek,
  teams: Team[],
  fixtures: UpcomingFixture[],
): PlanOption[] {
  return [...teams]
    .sort(compareTeamNames)
    .flatMap((team) => listTeamOptions(plan, week, team.id, fixtures))
    .sort((first, second) => second.winProbability - first.winProbability);
}

/** Returns the option for `choice`, or its team's first option if none has `choice.fixtureId`. */
export function findOption(options: PlanOption[], choice: TeamChoice): PlanOption | null {
  const teamOptions = options.filter(({ teamId }) => teamId === choice.teamId);
  const exactOption = teamOptions.find(({ fixture }) => fixture?.id === choice.fixtureId);
  return exactOption ?? teamOptions[0] ?? null;
}
