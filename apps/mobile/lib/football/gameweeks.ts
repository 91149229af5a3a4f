import type { Gameweek } from "@stillin/api-client/season";

export type GameweekStatus = "upcoming" | "empty" | "inPlay" | "overdue" | "finished" | "void";

export function getGameweekStatus(gameweek: Gameweek): GameweekStatus {
  if (gameweek.isVoid) return "void";
  if (!gameweek.isLocked) return gameweek.firstKickoff === null ? "empty" : "upcoming";
  if (gameweek.settled) return "finished";
  return gameweek.isOverdue ? "overdue" : "inPlay";
}

/** The last locked gameweek until it settles, then the next to lock, then the season's last. */
export function findCurrentGameweek(gameweeks: Gameweek[]): Gameweek | undefined {
  const lastLocked = gameweeks.filter(({ isLocked, isVoid }) => isLocked && !isVoid).at(-1);
  if (lastLocked && !lastLocked.settled) return lastLocked;
  return gameweeks.find((each) => getGameweekStatus(each) === "upcoming") ?? gameweeks.at(-1);
}
