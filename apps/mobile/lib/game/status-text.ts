import type { Game } from "@stillin/api-client/games";
import type { OwnPick } from "@stillin/api-client/picks";

import { describePickResult } from "../football/pick-text";
import type { TeamLookup } from "../football/teams";
import { i18n } from "../i18n";
import { formatList } from "../name-list";
import type { EndKind, LatestRound, ResultKind } from "./hero-state";

const MAX_LISTED_WINNERS = 3;

export function describeOwnPick(pick: OwnPick, getTeam: TeamLookup): string {
  if (pick.absence === "missed" && !pick.isOverridden) return i18n.t("game:reason.missed");
  return `${describePickResult(pick, pick.fixture, getTeam)}.`;
}

/** Why the member is out: the pick's result, and the game's rule where a rule decided it. */
export function describeElimination({ me }: Game, getTeam: TeamLookup): string {
  const pick = me.eliminationPick;
  if (me.isOutByOrganiser || !pick) {
    return joinSentences(i18n.t("game:reason.organiser"), quoteReason(me.statusReason));
  }
  const rule = pick.outcome === "draw" || pick.outcome === "postponed" ? pick.outcome : null;
  return joinSentences(describeOwnPick(pick, getTeam), rule && i18n.t(`game:reason.${rule}`));
}

export function describeRoundResult(
  { myPick, state }: LatestRound,
  result: ResultKind,
  getTeam: TeamLookup,
): string {
  if (result === "voidRound" || result === "bye")
    return i18n.t(`game:roundResult.${result}.detail`);
  const pickText = myPick && state === "settled" ? describeOwnPick(myPick, getTeam) : null;
  if (result !== "through") {
    return joinSentences(pickText, i18n.t(`game:roundResult.${result}.detail`));
  }
  const rule =
    myPick?.outcome === "draw" || myPick?.outcome === "postponed" ? myPick.outcome : null;
  return joinSentences(pickText, rule && i18n.t(`game:survival.${rule}`));
}

/** `Priya won`, `Priya and Dan shared the win` or `5 players shared the win`. */
export function describeWinners({ winnerNames }: Game): string {
  const count = winnerNames.length;
  if (count === 0) return i18n.t("game:end.noWinner");
  if (count > MAX_LISTED_WINNERS) return i18n.t("game:end.manyWinners", { count });
  return i18n.t("game:end.winners", { count, names: formatList(winnerNames) });
}

export function describeEnd(game: Game, kind: EndKind): string {
  if (kind === "removed") {
    return joinSentences(i18n.t("game:end.removedDetail"), quoteReason(game.me.statusReason));
  }
  if (kind === "winner" && game.endReason === "lastStanding") {
    return i18n.t("game:end.outlasted", { count: game.playerCount - 1 });
  }
  const { endReason } = game;
  const isCancellation =
    kind === "cancelled" && (endReason === "organiser" || endReason === "seasonEnd");
  return joinSentences(
    kind === "sharedWin" ? `${describeWinners(game)}.` : null,
    isCancellation
      ? i18n.t(`game:end.cancellation.${endReason}`)
      : endReason && i18n.t(`game:end.reason.${endReason}`),
    quoteReason(game.endNote),
  );
}

function quoteReason(reason: string | null): string | null {
  return reason && i18n.t("game:reason.quote", { reason });
}

function joinSentences(...sentences: (string | null)[]): string {
  return sentences.filter(Boolean).join(" ");
}
