import type { Game } from "@stillin/api-client/games";

import { describeWinners } from "../game/status-text";
import { i18n } from "../i18n";
import { formatList } from "../name-list";

const MAX_NAME_COUNT = 6;

/** The Winner screen's text. `isPersonal` addresses a winner; otherwise it suits any reader. */
export function describeWin(game: Game, roundCount: number, isPersonal: boolean) {
  const { name, winnerNames, playerCount } = game;
  const rounds = i18n.t("recap:winner.rounds", { count: roundCount });
  const names = formatList(winnerNames, MAX_NAME_COUNT);
  const isShared = winnerNames.length > 1;
  const ownTitle = i18n.t(isShared ? "recap:winner.sharedTitle" : "recap:winner.title");
  const title = isPersonal ? ownTitle : describeWinners(game);

  if (isShared) return { title, detail: i18n.t("recap:winner.shared", { names, name, rounds }) };
  const detail = i18n.t("recap:winner.outlasted", {
    winner: isPersonal ? i18n.t("recap:winner.you") : names,
    count: playerCount - 1,
    rounds,
    name,
  });
  return { title, detail };
}
