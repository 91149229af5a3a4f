import type { Game } from "@stillin/api-client/games";
import { AliveDots, Card, SplitRow, Text } from "@stillin/ui";
import { useTranslation } from "react-i18next";

import { i18n } from "@/lib/i18n";
import { formatWeekdayTime } from "@/lib/time/format";

function describeProgress({ state, nextRound, unsettledGameweeks }: Game): string | null {
  if (state === "finished" || state === "cancelled") return i18n.t(`players:summary.${state}`);
  if (nextRound === null) return null;
  // While a round is in play, the badges refer to the gameweek after it.
  const key = unsettledGameweeks.length > 0 ? "hiddenNext" : "hidden";
  return i18n.t(`players:summary.${key}`, {
    gameweek: nextRound.gameweek,
    time: formatWeekdayTime(nextRound.lockAt),
  });
}

export function PlayersSummary({ game }: { game: Game }) {
  const { t } = useTranslation("players");
  const { aliveCount, playerCount } = game;
  return (
    <Card>
      <SplitRow>
        <Text color="$muted" fontSize={13} lineHeight={34}>
          <Text variant="title">{aliveCount}</Text> {t("summary.alive", { playerCount })}
        </Text>
        <Text variant="caption" flexShrink={1}>
          {describeProgress(game)}
        </Text>
      </SplitRow>
      {playerCount > 0 && <AliveDots aliveCount={aliveCount} totalCount={playerCount} />}
    </Card>
  );
}
