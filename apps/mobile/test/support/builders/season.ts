import type { Fixture, Gameweek, Team } from "@stillin/api-client/season";

import { server } from "../stub-server";

const TEAM_NAMES = [
  "Arsenal",
  "Aston Villa",
  "Bournemouth",
  "Brentford",
  "Brighton",
  "Chelsea",
  "Coventry",
  "Crystal Palace",
  "Everton",
  "Fulham",
  "Hull",
  "Ipswich",
  "Leeds",
  "Liverpool",
  "Man City",
  "Man Utd",
  "Newcastle",
  "Nott'm Forest",
  "Sunderland",
  "Tottenham",
];

export const TEAM_IDS = {
  arsenal: 1,
  astonVilla: 2,
  bournemouth: 3,
  chelsea: 6,
  everton: 9,
  fulham: 10,
  hull: 11,
  leeds: 13,
  liverpool: 14,
  manCity: 15,
};

const TEAMS: Team[] = TEAM_NAMES.map((name, index) => ({
  id: index + 1,
  name,
  shortName: name.slice(0, 3).toUpperCase(),
  shirt: null,
}));

export const LOCK_AT = "2027-01-16T11:30:00Z";

export function getTestTeam(teamId: number): Team {
  const team = TEAMS[teamId - 1];
  if (!team) throw new RangeError(`TEAMS has no team with id ${teamId}.`);
  return team;
}

export function buildFixture(overrides: Partial<Fixture> = {}): Fixture {
  return {
    id: 1,
    gameweek: 21,
    kickoff: "2027-01-16T12:30:00Z",
    previousKickoff: null,
    homeTeamId: TEAM_IDS.hull,
    awayTeamId: TEAM_IDS.arsenal,
    status: "scheduled",
    homeGoals: null,
    awayGoals: null,
    updatedAt: "2027-01-10T12:00:00Z",
    isOverdue: false,
    movedTo: null,
    ...overrides,
  };
}

export function buildGameweek(overrides: Partial<Gameweek> = {}): Gameweek {
  return {
    number: 21,
    lockAt: LOCK_AT,
    previousLockAt: null,
    firstKickoff: "2027-01-16T12:30:00Z",
    settled: false,
    isLocked: false,
    isVoid: false,
    isOverdue: false,
    ...overrides,
  };
}

export function stubSeason(fixtures = [buildFixture()]) {
  server.reply("get", "/teams", { items: TEAMS });
  server.reply("get", "/gameweeks", { items: [buildGameweek()], seasonId: 1, isSample: false });
  server.reply("get", "/fixtures", { items: fixtures });
}
