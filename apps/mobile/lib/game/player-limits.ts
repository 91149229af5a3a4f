import type { Game } from "@stillin/api-client/games";

const MIN_PLAYER_COUNT = 2;
const MAX_PLAYER_COUNT = 100;

/** The number of players that an open game still needs in order to start. */
export function countMissingPlayers({ playerCount }: Game): number {
  return Math.max(0, MIN_PLAYER_COUNT - playerCount);
}

export function isGameFull({ playerCount }: Game): boolean {
  return playerCount >= MAX_PLAYER_COUNT;
}
