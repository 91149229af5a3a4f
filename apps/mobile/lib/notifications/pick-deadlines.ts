import type { Game } from "@stillin/api-client/games";
import type { Gameweek } from "@stillin/api-client/season";

import { getNextWindow, listPickWindows } from "../game/pick-window";

export interface PickDeadline {
  game: Game;
  /**
   * `repick`: the picked fixture is postponed. `following`: the gameweek after the one picked for,
   * which counts only if the user survives.
   */
  kind: "pick" | "repick" | "following";
  gameweek: number;
  closesAt: string;
}

/** The deadlines in `game` that the user has yet to pick for. `gameweeks` is the game's season. */
export function getPickDeadlines(game: Game, gameweeks: Gameweek[] = []): PickDeadline[] {
  const deadlines = listPickWindows(game)
    .filter(({ needsPick }) => needsPick)
    .map(({ gameweek, closesAt, pick }): PickDeadline => ({
      game,
      kind: pick ? "repick" : "pick",
      gameweek,
      closesAt,
    }));

  const nextWindow = getNextWindow(game);
  if (!nextWindow || nextWindow.needsPick) return deadlines;
  // The app may stay closed until after the following lock, with no other chance to schedule it.
  const following = gameweeks.find(({ number, isVoid }) => number > nextWindow.gameweek && !isVoid);
  if (!following?.lockAt) return deadlines;
  return [
    ...deadlines,
    { game, kind: "following", gameweek: following.number, closesAt: following.lockAt },
  ];
}
