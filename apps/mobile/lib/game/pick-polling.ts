import { useIsConnected } from "@stillin/api-client";
import type { PollingOptions } from "@stillin/api-client";
import type { Game } from "@stillin/api-client/games";
import { useIsFocused } from "expo-router";

import { useHasPassed } from "../time/clock";

/** A game has one organiser and up to 100 players, so the organiser can poll more often. */
const REFETCH_INTERVALS_MS = { organiser: 20_000, player: 60_000 };

/**
 * The options of a query that shows who has picked, since a saved pick sends no socket event. It
 * polls while the screen is focused, the server is reachable and `game` takes picks, and refetches
 * stale data when the screen regains focus. React Query pauses polling in the background.
 */
export function usePickPolling(game: Game | undefined): PollingOptions {
  const isFocused = useIsFocused();
  const isConnected = useIsConnected();
  const isLocked = useHasPassed(game?.nextRound?.lockAt);
  const isPolling = game?.nextRound && !isLocked && isConnected;
  return {
    subscribed: isFocused,
    refetchInterval: isPolling ? REFETCH_INTERVALS_MS[game.me.role] : false,
  };
}
