import { isGameOver } from "@stillin/api-client/games";
import type { Game } from "@stillin/api-client/games";
import type { OwnPick } from "@stillin/api-client/picks";

export interface PickWindow {
  gameweek: number;
  closesAt: string;
  isRepick: boolean;
  pick: OwnPick | null;
  /** True with no pick, and with a pick whose fixture is postponed. */
  needsPick: boolean;
}

/** False for a present or former organiser who opted out of play, and for a removed member. */
export function isPlayer({ me }: Game): boolean {
  return me.isPlaying && me.status !== "removed";
}

export function canPlay(game: Game): boolean {
  return !isGameOver(game) && game.me.isPlaying && game.me.status === "alive";
}

export function getRepickWindow(game: Game): PickWindow | null {
  if (!game.repick || !canPlay(game)) return null;
  const { gameweek, closesAt, myPick, hasRepicked } = game.repick;
  return { gameweek, closesAt, isRepick: true, pick: myPick, needsPick: !hasRepicked };
}

export function getNextWindow(game: Game): PickWindow | null {
  if (!game.nextRound || !canPlay(game)) return null;
  const { gameweek, lockAt, myPick } = game.nextRound;
  const pick = myPick?.outcome === "void" ? null : myPick;
  const needsPick = !pick || pick.fixture?.status === "postponed";
  return { gameweek, closesAt: lockAt, isRepick: false, pick, needsPick };
}

/** The member's open windows, the repick first. */
export function listPickWindows(game: Game): PickWindow[] {
  return [getRepickWindow(game), getNextWindow(game)].filter((each) => each !== null);
}

/** The first window that needs a pick or, if none does, the first window. */
export function getPrimaryWindow(game: Game): PickWindow | null {
  const windows = listPickWindows(game);
  return windows.find(({ needsPick }) => needsPick) ?? windows[0] ?? null;
}
