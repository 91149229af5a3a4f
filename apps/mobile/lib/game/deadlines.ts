import { invalidateGame } from "@stillin/api-client";
import type { Game } from "@stillin/api-client/games";
import { millisecondsInHour } from "date-fns/constants";
import { useEffect } from "react";

import { useServerTime } from "../time/clock";

/** From this long before a lock, a missing pick takes precedence over the previous round. */
const LOCK_WARNING_MS = 48 * millisecondsInHour;
const REFETCH_INTERVAL_MS = 15_000;
const MAX_REFETCH_JITTER_MS = 3000;

/** The instants at which the server changes `game`, in milliseconds since the epoch. */
function listDeadlines({ state, joinDeadline, nextRound, repick }: Game): number[] {
  return [state === "open" ? joinDeadline : undefined, nextRound?.lockAt, repick?.closesAt]
    .filter((instant) => instant !== undefined)
    .map((instant) => Date.parse(instant));
}

export function isLockNear(lockAt: string, now: number): boolean {
  return now >= Date.parse(lockAt) - LOCK_WARNING_MS;
}

/** Closes the pick windows that have expired at `now`, for data fetched before they expired. */
export function applyDeadlines(game: Game, now: number): Game {
  const { nextRound } = game;
  const repick = game.repick && now < Date.parse(game.repick.closesAt) ? game.repick : null;
  if (!nextRound || now < Date.parse(nextRound.lockAt)) return { ...game, repick };

  const { gameweek, roundNumber, myPick } = nextRound;
  const latestRound = { gameweek, roundNumber, myPick, state: "locked", isOverdue: false } as const;
  return { ...game, repick, nextRound: null, latestRound };
}

/**
 * Returns the server time rounded down to the last deadline or lock warning of `games`, so that
 * the caller re-renders only when one passes. A game with an expired deadline is refetched until
 * the server has advanced it.
 */
export function useDeadlineTime(games: Game[]): number {
  const thresholds = games.flatMap(listDeadlines).flatMap((time) => [time, time - LOCK_WARNING_MS]);
  const now = useServerTime((time) => Math.max(0, ...thresholds.filter((each) => each <= time)));
  const expiredGameId = games.find((game) => listDeadlines(game).some((time) => time <= now))?.id;

  useEffect(() => {
    if (!expiredGameId) return undefined;
    const refetchGame = () => void invalidateGame(expiredGameId);
    // Every member's device reaches a deadline in the same second.
    const timeout = setTimeout(refetchGame, Math.random() * MAX_REFETCH_JITTER_MS);
    const interval = setInterval(refetchGame, REFETCH_INTERVAL_MS);
    return () => {
      clearTimeout(timeout);
      clearInterval(interval);
    };
  }, [expiredGameId]);

  return now;
}
