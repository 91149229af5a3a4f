import { useTeams } from "@stillin/api-client/season";
import type { Team } from "@stillin/api-client/season";
import { useCallback } from "react";

import { compareNames } from "../compare-names";

export type TeamLookup = (teamId: number) => Team;

const PLACEHOLDER_NAME = "…";

/** Returns a lookup of the season's teams. Render its results inside a `TeamsState`. */
export function useTeamLookup(seasonId?: number): TeamLookup {
  const teams = useTeams(seasonId).data;
  return useCallback(
    (id) => teams?.[id] ?? { id, name: PLACEHOLDER_NAME, shortName: PLACEHOLDER_NAME, shirt: null },
    [teams],
  );
}

export function compareTeamNames(first: Team, second: Team): number {
  return compareNames(first.name, second.name);
}
