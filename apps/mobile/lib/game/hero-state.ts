import type { Schemas } from "@stillin/api-client";
import { hasGameAccess } from "@stillin/api-client/games";
import type { Game } from "@stillin/api-client/games";
import type { OwnPick } from "@stillin/api-client/picks";
import type { Round } from "@stillin/api-client/rounds";

import { isLockNear } from "./deadlines";
import { getNextWindow, getRepickWindow, isPlayer } from "./pick-window";
import type { PickWindow } from "./pick-window";

export type LatestRound = Schemas["LatestRoundView"];
export type ResultKind = "through" | "bye" | "lifeLost" | "allOut" | "reinstated" | "voidRound";
export type EndKind = "winner" | "sharedWin" | "finished" | "cancelled" | "removed";

export type HeroState =
  | { kind: EndKind | "open" | "nonPlayer" | "out" | "waiting" }
  | { kind: "pick"; pickWindow: PickWindow }
  | { kind: "locked"; round: LatestRound }
  | { kind: "result"; round: LatestRound; result: ResultKind };

export function getEndKind(game: Game): EndKind | null {
  const { state, me, winnerIds } = game;
  if (!hasGameAccess(game)) return "removed";
  if (state === "cancelled") return "cancelled";
  if (state !== "finished") return null;
  if (me.status !== "winner") return "finished";
  return winnerIds.length > 1 ? "sharedWin" : "winner";
}

/** What `round` meant for a member who is still alive. Null while that is undecided. */
export function getResultKind({ state, myPick }: LatestRound): ResultKind | null {
  if (state === "void") return "voidRound";
  if (myPick?.absence === "bye") return "bye";
  if (!myPick?.verdict) return null;
  return myPick.verdict === "out" ? "reinstated" : myPick.verdict;
}

/** How the member stands in the locked round of `pick`. Null while that is unknown. */
export function getProvisionalVerdict(game: Game, pick: OwnPick, round: Round | undefined) {
  // The member may yet go out in an earlier round.
  if (game.unsettledGameweeks.some((gameweek) => gameweek < pick.gameweek)) return null;
  // Only the whole round tells whether the everyone-out rule applies.
  const isAllOut =
    round &&
    [...round.picks, ...round.absences].some((each) => each.provisionalVerdict === "allOut");
  return isAllOut && pick.provisionalVerdict === "out" ? "allOut" : pick.provisionalVerdict;
}

function getAliveState(game: Game, now: number): HeroState {
  const repickWindow = getRepickWindow(game);
  if (repickWindow) return { kind: "pick", pickWindow: repickWindow };

  const round = game.latestRound;
  const pickWindow = getNextWindow(game);
  const isPickUrgent = pickWindow?.needsPick && isLockNear(pickWindow.closesAt, now);
  const result = round && getResultKind(round);

  if (round?.state === "locked" && !result) {
    const isLive = round.myPick?.fixture?.status === "live";
    if (isLive || !isPickUrgent) return { kind: "locked", round };
  }
  if (round && result && !isPickUrgent && !pickWindow?.pick) {
    return { kind: "result", round, result };
  }
  return pickWindow ? { kind: "pick", pickWindow } : { kind: "waiting" };
}

/** Chooses the one hero that This round shows. */
export function getHeroState(game: Game, now: number): HeroState {
  const endKind = getEndKind(game);
  if (endKind) return { kind: endKind };
  if (game.me.isPlaying && game.me.status === "eliminated") return { kind: "out" };
  if (game.state === "open") return { kind: "open" };
  return isPlayer(game) ? getAliveState(game, now) : { kind: "nonPlayer" };
}

/** The gameweek in play: the locked one until it settles, then the one that takes picks. */
function getCurrentGameweek({ latestRound, nextRound }: Game): number | undefined {
  return (latestRound?.state === "locked" ? latestRound : (nextRound ?? latestRound))?.gameweek;
}

/** The gameweek whose fixtures belong under `hero`. */
export function getFixtureGameweek(game: Game, hero: HeroState): number | undefined {
  if (hero.kind === "removed" || hero.kind === "cancelled") return undefined;
  return hero.kind === "pick" ? hero.pickWindow.gameweek : getCurrentGameweek(game);
}
