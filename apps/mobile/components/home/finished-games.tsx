import type { Game } from "@stillin/api-client/games";
import { IconCircle, ListGroup, ListRow, SectionLabel } from "@stillin/ui";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { END_ICONS } from "@/components/game/end-icons";
import { getEndKind } from "@/lib/game/hero-state";
import { describeWinners } from "@/lib/game/status-text";

function FinishedGameRow({ game }: { game: Game }) {
  const { t } = useTranslation("home");
  const kind = getEndKind(game) ?? "finished";
  const hasWon = game.me.status === "winner";
  const gameweek = game.latestRound?.gameweek ?? game.startGameweek;
  return (
    <ListRow
      title={game.name}
      subtitle={kind === "finished" ? describeWinners(game) : t(`end.${kind}`, { gameweek })}
      leading={<IconCircle icon={END_ICONS[kind]} tone={hasWon ? "warning" : "neutral"} />}
      hasChevron
      onPress={() => router.push(`/games/${game.id}`)}
    />
  );
}

export function FinishedGames({ games }: { games: Game[] }) {
  const { t } = useTranslation("home");
  return (
    <>
      <SectionLabel>{t("finished")}</SectionLabel>
      <ListGroup>
        {games.map((game) => (
          <FinishedGameRow key={game.id} game={game} />
        ))}
      </ListGroup>
    </>
  );
}
