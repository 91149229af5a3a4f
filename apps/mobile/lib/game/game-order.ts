import { hasGameAccess, isGameOver } from "@stillin/api-client/games";
import type { Game } from "@stillin/api-client/games";

import { canPlay, getPrimaryWindow, isPlayer } from "./pick-window";

interface HomeSections {
  hero: Game | null;
  ongoing: Game[];
  finished: Game[];
}

export function isOngoing(game: Game): boolean {
  return !isGameOver(game) && hasGameAccess(game);
}

/** Lower is more urgent. */
function getPriority(game: Game): number {
  const pickWindow = getPrimaryWindow(game);
  if (pickWindow?.needsPick) return pickWindow.isRepick ? 0 : 1;
  if (canPlay(game)) return 2;
  return isPlayer(game) ? 4 : 3;
}

function getDeadline(game: Game): number {
  const deadline = getPrimaryWindow(game)?.closesAt ?? game.nextRound?.lockAt;
  return deadline ? Date.parse(deadline) : Number.MAX_SAFE_INTEGER;
}

function hasLivePick({ latestRound }: Game): boolean {
  return latestRound?.myPick?.fixture?.status === "live";
}

function compareUrgency(first: Game, second: Game): number {
  return (
    getPriority(first) - getPriority(second) ||
    getDeadline(first) - getDeadline(second) ||
    Number(hasLivePick(second)) - Number(hasLivePick(first)) ||
    Number(first.state === "open") - Number(second.state === "open") ||
    second.playerCount - first.playerCount
  );
}

/** Puts the game that needs the member first in `hero`, if any game takes a pick from them. */
export function splitGames(games: Game[]): HomeSections {
  const ongoing = games.filter(isOngoing).sort(compareUrgency);
  const hero = ongoing.find((game) => getPrimaryWindow(game) !== null) ?? null;
  return {
    hero,
    ongoing: ongoing.filter((game) => game !== hero),
    finished: games.filter((game) => !isOngoing(game)),
  };
}
