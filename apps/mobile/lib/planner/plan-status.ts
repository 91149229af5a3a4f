import { isGameOver } from "@stillin/api-client/games";
import type { Game } from "@stillin/api-client/games";
import type { MemberPlan, PlannerWeek } from "@stillin/api-client/plans";
import { millisecondsInWeek } from "date-fns/constants";

import { isPlayer } from "../game/pick-window";

const OFFER_WINDOW_MS = millisecondsInWeek;

export type UnavailableReason = "ended" | "notPlaying" | "eliminated" | "noGameweeks";

/** Returns null if the member can plan in `game`. */
export function getUnavailableReason(game: Game): UnavailableReason | null {
  if (isGameOver(game)) return "ended";
  if (!isPlayer(game)) return "notPlaying";
  return game.me.status === "alive" ? null : "eliminated";
}

/** The playable week after `round`, if it is unplanned and locks within a week of `round`. */
export function findWeekToOffer(
  plan: MemberPlan,
  round: Pick<PlannerWeek, "gameweek" | "lockAt">,
): PlannerWeek | null {
  const week = plan.items.find((each) => each.gameweek > round.gameweek && each.isPlayable);
  if (!week || week.plan) return null;
  return Date.parse(week.lockAt) - Date.parse(round.lockAt) <= OFFER_WINDOW_MS ? week : null;
}
