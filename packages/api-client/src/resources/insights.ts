import { useQuery } from "@tanstack/react-query";

import { api } from "../client";
import type { Schemas } from "../operations";
import { queryKeys } from "../query-keys";

export type FixtureInsights = Schemas["FixtureInsights"];
export type LeagueTable = Schemas["LeagueTable"];
export type MatchForecast = Schemas["MatchForecast"];
export type PastMatch = Schemas["PastMatch"];
export type TeamStatistics = Schemas["TeamStatistics"];
export type UpcomingFixture = Schemas["UpcomingFixture"];
export type UpcomingFixtureList = Schemas["UpcomingFixtureList"];

const insightKeys = {
  table: (seasonId?: number) => [...queryKeys.season, "table", seasonId ?? null] as const,
  upcoming: (seasonId?: number) => [...queryKeys.season, "upcoming", seasonId ?? null] as const,
  fixture: (fixtureId: number) => [...queryKeys.season, "insights", fixtureId] as const,
};

/** Every team's position, form and records. `seasonId` defaults to the current season. */
export function useLeagueTable(seasonId?: number) {
  return useQuery({
    queryKey: insightKeys.table(seasonId),
    queryFn: () => api.get("/table", { query: { seasonId } }),
  });
}

/** Every dated fixture that has not started, with its forecast, in kickoff order. */
export function useUpcomingFixtures(seasonId?: number) {
  return useQuery({
    queryKey: insightKeys.upcoming(seasonId),
    queryFn: () => api.get("/fixtures/upcoming", { query: { seasonId } }),
  });
}

export function useFixtureInsights(fixtureId: number) {
  return useQuery({
    queryKey: insightKeys.fixture(fixtureId),
    queryFn: () => api.get("/fixtures/{fixture_id}/insights", { path: { fixture_id: fixtureId } }),
  });
}
