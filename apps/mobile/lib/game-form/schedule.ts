import type { Gameweek } from "@stillin/api-client/season";
import { millisecondsInHour, millisecondsInMinute } from "date-fns/constants";
import { set } from "date-fns/set";
import { subDays } from "date-fns/subDays";

export interface Schedule {
  startGameweek: number;
  /** ISO 8601. */
  joinDeadline: string;
}

const DEFAULT_DEADLINE_HOUR = 18;
/** The shortest time that a default deadline leaves for players to join. */
const MIN_JOIN_DURATION_MS = 3 * millisecondsInHour;
const LATE_DEADLINE_LEAD_MS = 15 * millisecondsInMinute;

/** The gameweeks that a game can start in, earliest first. */
export function listUpcomingGameweeks(gameweeks: Gameweek[], now: number): Gameweek[] {
  return gameweeks.filter(
    ({ firstKickoff, isLocked, isVoid, lockAt }) =>
      firstKickoff !== null && !isLocked && !isVoid && Date.parse(lockAt) > now,
  );
}

/** The gameweek that a game with `joinDeadline` starts in: the first to lock after it. */
export function findStartGameweek(upcoming: Gameweek[], joinDeadline: string) {
  return upcoming.find(({ lockAt }) => Date.parse(lockAt) > Date.parse(joinDeadline));
}

/** 18:00 on the day before the lock or, if that is too soon, shortly before the lock. */
export function getDefaultDeadline(upcoming: Gameweek[], gameweek: Gameweek, now: number): string {
  const lockTime = Date.parse(gameweek.lockAt);
  const evening = set(subDays(lockTime, 1), {
    hours: DEFAULT_DEADLINE_HOUR,
    minutes: 0,
    seconds: 0,
    milliseconds: 0,
  });
  const isEveningUsable =
    evening.getTime() - now >= MIN_JOIN_DURATION_MS &&
    findStartGameweek(upcoming, evening.toISOString()) === gameweek;
  if (isEveningUsable) return evening.toISOString();
  const leadMs =
    lockTime - now > LATE_DEADLINE_LEAD_MS ? LATE_DEADLINE_LEAD_MS : millisecondsInMinute;
  return new Date(lockTime - leadMs).toISOString();
}

/** The first gameweek that leaves time to join, with its deadline. Undefined if none is ahead. */
export function getDefaultSchedule(upcoming: Gameweek[], now: number): Schedule | undefined {
  const gameweek =
    upcoming.find(({ lockAt }) => Date.parse(lockAt) - now >= MIN_JOIN_DURATION_MS) ??
    upcoming.at(-1);
  return (
    gameweek && {
      startGameweek: gameweek.number,
      joinDeadline: getDefaultDeadline(upcoming, gameweek, now),
    }
  );
}
