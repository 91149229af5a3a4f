import type { TeamOption } from "@stillin/api-client/picks";
import type { Fixture, Team } from "@stillin/api-client/season";

import { compareTeamNames } from "../football/teams";
import type { TeamLookup } from "../football/teams";

export type SortOrder = "winChance" | "name" | "kickoff";

export interface Selection {
  teamId: number;
  fixtureId?: number | null;
}

export interface TeamChoice extends TeamOption {
  team: Team;
  /** The fixture that a pick of this team would name. */
  fixture: Fixture | undefined;
}

export type WinChanceLookup = (teamId: number, fixture: Fixture | undefined) => number | undefined;

/** The first of `candidates` whose team can be picked, with a fixture that can be picked. */
export function resolveSelection(options: TeamOption[], candidates: (Selection | null)[]) {
  for (const candidate of candidates) {
    const option = options.find((each) => each.teamId === candidate?.teamId && !each.ineligibility);
    const fixture =
      option?.fixtures.find(({ id }) => id === candidate?.fixtureId) ?? option?.fixtures[0];
    if (option && fixture) return { teamId: option.teamId, fixtureId: fixture.id };
  }
  return null;
}

function getKickoffTime({ fixture }: TeamChoice): number {
  return fixture ? Date.parse(fixture.kickoff) : 0;
}

/** Moves the choices of `teamIds` to the front, in that order. */
export function moveTeamsFirst(choices: TeamChoice[], teamIds: (number | null | undefined)[]) {
  const leadingChoices = teamIds.flatMap((id) => choices.filter(({ teamId }) => teamId === id));
  return [...new Set([...leadingChoices, ...choices])];
}

/** Splits `options` into available teams in `sortOrder`, and unavailable teams by name. */
export function listTeamChoices(
  options: TeamOption[],
  sortOrder: SortOrder,
  getTeam: TeamLookup,
  getWinChance: WinChanceLookup,
) {
  const choices = options
    .map((option) => ({ ...option, team: getTeam(option.teamId), fixture: option.fixtures[0] }))
    .sort((first, second) => compareTeamNames(first.team, second.team));
  const getSortKey = {
    name: () => 0,
    kickoff: getKickoffTime,
    winChance: (choice: TeamChoice) => -(getWinChance(choice.teamId, choice.fixture) ?? 0),
  }[sortOrder];

  return {
    available: choices
      .filter((choice) => !choice.ineligibility)
      .sort((first, second) => getSortKey(first) - getSortKey(second)),
    unavailable: choices.filter((choice) => choice.ineligibility),
  };
}
