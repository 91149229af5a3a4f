import { useGame } from "@stillin/api-client/games";
import type { Game } from "@stillin/api-client/games";
import { router, useLocalSearchParams } from "expo-router";
import { useEffect, useState } from "react";

import { getPrimaryWindow } from "@/lib/game/pick-window";

/**
 * The state of the Pick sheet, which the `pick` route parameter also opens. The gameweek is fixed
 * at opening, so that a lock cannot redirect a pick in progress to the following gameweek.
 */
export function usePickSheet(game: Game) {
  const { pick } = useLocalSearchParams<{ pick?: string }>();
  const { isFetching } = useGame(game.id);
  const [sheet, setSheet] = useState<{ gameweek: number; isOpen: boolean } | null>(null);

  // While a round is unsettled, the cached game may lack the repick window that the link is for.
  const mayLackRepick = isFetching && !game.repick && game.latestRound?.state === "locked";
  const isRequested = Boolean(pick) && !mayLackRepick;
  const [wasRequested, setWasRequested] = useState(false);
  if (isRequested !== wasRequested) {
    setWasRequested(isRequested);
    const pickWindow = isRequested ? getPrimaryWindow(game) : null;
    if (pickWindow && !sheet?.isOpen) setSheet({ gameweek: pickWindow.gameweek, isOpen: true });
  }

  useEffect(() => {
    if (isRequested) router.setParams({ pick: undefined });
  }, [isRequested]);

  return {
    sheet,
    openSheet: (gameweek: number) => setSheet({ gameweek, isOpen: true }),
    closeSheet: () => setSheet((current) => current && { ...current, isOpen: false }),
  };
}
