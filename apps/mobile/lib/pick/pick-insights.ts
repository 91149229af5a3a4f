import { useLeagueTable, useUpcomingFixtures } from "@stillin/api-client/insights";
import { useMemo } from "react";

import { getWinProbability } from "../football/forecast";
import type { WinChanceLookup } from "./team-choices";

export interface PickInsights {
  hasWinChances: boolean;
  getWinChance: WinChanceLookup;
  getForm: (teamId: number) => string | undefined;
}

/** Win chances and form for the Pick sheet. Each lookup gives undefined while it has no data. */
export function usePickInsights(seasonId: number): PickInsights {
  const table = useLeagueTable(seasonId).data;
  const upcoming = useUpcomingFixtures(seasonId).data;

  return useMemo<PickInsights>(() => {
    // Without any result the forecast only reflects home advantage, which would mislead.
    const fixtures = upcoming?.resultCount ? upcoming.items : [];

    return {
      hasWinChances: fixtures.length > 0,
      getWinChance: (teamId, fixture) => {
        const upcomingFixture = fixtures.find(({ id }) => id === fixture?.id);
        return upcomingFixture && getWinProbability(upcomingFixture, teamId);
      },
      getForm: (teamId) => table?.items.find((each) => each.teamId === teamId)?.form,
    };
  }, [table, upcoming]);
}
