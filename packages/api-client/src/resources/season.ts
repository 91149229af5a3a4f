import { useQuery } from "@tanstack/react-query";

import { api } from "../client";
import type { Schemas } from "../operations";
import { queryKeys } from "../query-keys";

export type Team = Schemas["TeamView"];
export type TeamsById = Record<number, Team>;
export type Fixture = Schemas["FixtureView"];
export type Gameweek = Schemas["GameweekView"];

const TEAMS_STALE_TIME_MS = 60 * 60 * 1000;

/** In each hook of this module, an omitted `seasonId` selects the current season. */
function getSeasonKey(seasonId: number | undefined, ...parts: (string | number)[]) {
  return [...queryKeys.season, seasonId ?? "current", ...parts] as const;
}

export function useTeams(seasonId?: number) {
  return useQuery({
    queryKey: getSeasonKey(seasonId, "teams"),
    queryFn: async (): Promise<TeamsById> => {
      const { items } = await api.get("/teams", { query: { seasonId } });
      return Object.fromEntries(items.map((team) => [team.id, team]));
    },
    staleTime: TEAMS_STALE_TIME_MS,
  });
}

export function useGameweeks(seasonId?: number) {
  return useQuery({
    queryKey: getSeasonKey(seasonId, "gameweeks"),
    queryFn: () => api.get("/gameweeks", { query: { seasonId } }),
  });
}

export function useFixtures(gameweek: number, seasonId?: number) {
  return useQuery({
    queryKey: getSeasonKey(seasonId, "fixtures", gameweek),
    queryFn: async () => (await api.get("/fixtures", { query: { seasonId, gameweek } })).items,
  });
}
