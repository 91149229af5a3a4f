import { useIsConnected } from "@stillin/api-client";
import type { Game } from "@stillin/api-client/games";
import { useIsFocused } from "expo-router";

import { useHasPassed } from "../time/clock";

/** A game has one organiser and up to 100 players, so the organiser can poll more often. */
const REFETCH_INTERVALS_MS = { organiser: 20_000, player: 60_000 };

/**
 * The `refetchInterval` of a query that shows who has picked, since a saved pick sends no socket
 * event. False unless the screen is focused, the server is reachable and `game` takes picks.
 * React Query itself pauses the interval while the app is in the background.
 */
export function usePickRefetchInterval(game: Game | undefined): number | false {
  const isFocused = useIsFocused();
  const isConnected = useIsConnected();
  const isLocked = useHasPassed(game?.nextRound?.lockAt);
  if (!game?.nextRound || isLocked || !isFocused || !isConnected) return false;
  return REFETCH_INTERVALS_MS[game.me.role];
}
