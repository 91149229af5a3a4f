import type {
  FixtureInsights,
  TeamStatistics,
  UpcomingFixture,
} from "@stillin/api-client/insights";

import { server } from "../stub-server";
import { buildFixture, TEAM_IDS } from "./season";

export const INSIGHTS_METADATA = {
  seasonId: 1,
  fetchedAt: "2027-01-15T07:00:00Z",
  resultCount: 200,
};

export function buildTeamStatistics(overrides: Partial<TeamStatistics> = {}): TeamStatistics {
  return {
    teamId: TEAM_IDS.arsenal,
    position: 1,
    played: 20,
    points: 45,
    goalsFor: 40,
    goalsAgainst: 15,
    goalDifference: 25,
    overall: { won: 14, drawn: 3, lost: 3 },
    home: { won: 8, drawn: 1, lost: 1 },
    away: { won: 6, drawn: 2, lost: 2 },
    homeRecord: "8W 1D 1L",
    awayRecord: "6W 2D 2L",
    form: "WWDLW",
    recentResults: [],
    ...overrides,
  };
}

/** The forecast of `buildFixture()`: Hull 11%, draw 18%, Arsenal 71%. */
export function buildUpcomingFixture(overrides: Partial<UpcomingFixture> = {}): UpcomingFixture {
  return {
    id: 1,
    gameweek: 21,
    kickoff: "2027-01-16T12:30:00Z",
    homeTeamId: TEAM_IDS.hull,
    awayTeamId: TEAM_IDS.arsenal,
    forecast: { homeWinProbability: 0.11, drawProbability: 0.18, awayWinProbability: 0.71 },
    ...overrides,
  };
}

export function stubInsights(
  fixtures = [buildUpcomingFixture()],
  statistics = [buildTeamStatistics()],
): void {
  server.reply("get", "/fixtures/upcoming", { ...INSIGHTS_METADATA, items: fixtures });
  server.reply("get", "/table", { ...INSIGHTS_METADATA, items: statistics });
}

export const NO_MEETINGS = { homeTeamWinCount: 0, drawCount: 0, awayTeamWinCount: 0, matches: [] };
export const HULL_STATISTICS = buildTeamStatistics({
  teamId: TEAM_IDS.hull,
  position: 13,
  homeRecord: "4W 2D 4L",
});

export function stubFixtureInsights(overrides: Partial<FixtureInsights> = {}) {
  server.reply("get", "/fixtures/{fixture_id}/insights", {
    ...INSIGHTS_METADATA,
    fixture: buildFixture(),
    forecast: buildUpcomingFixture().forecast,
    home: HULL_STATISTICS,
    away: buildTeamStatistics(),
    headToHead: NO_MEETINGS,
    ...overrides,
  });
}
