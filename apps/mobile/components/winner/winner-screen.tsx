import { isGameOver, useGame } from "@stillin/api-client/games";
import type { Game } from "@stillin/api-client/games";
import { useRounds } from "@stillin/api-client/rounds";
import { useTeams } from "@stillin/api-client/season";
import { Button, EmptyState, Screen, Skeleton } from "@stillin/ui";
import { router } from "expo-router";
import Trophy from "lucide-react-native/icons/trophy";
import { useTranslation } from "react-i18next";

import { BackHeader } from "@/components/common/back-header";
import { QueryState } from "@/components/common/query-state";
import { TeamsState } from "@/components/football/teams-state";

import { WinnerView } from "./winner-view";

const SKELETON = <Skeleton height={420} radius={22} />;

function NoWinner({ game }: { game: Game }) {
  const { t } = useTranslation("recap");
  const { id, name } = game;
  return (
    <EmptyState
      icon={Trophy}
      title={t("winner.none.title")}
      message={t(isGameOver(game) ? "winner.none.over" : "winner.none.ongoing", { name })}
    >
      <Button label={t("winner.none.action")} onPress={() => router.dismissTo(`/games/${id}`)} />
    </EmptyState>
  );
}

export function WinnerScreen({ gameId }: { gameId: string }) {
  const { t } = useTranslation("recap");
  const gameQuery = useGame(gameId);
  const roundsQuery = useRounds(gameId);
  const game = gameQuery.data;
  const teamsQuery = useTeams(game?.seasonId);
  const hasWinner = game !== undefined && game.winnerNames.length > 0;

  if (hasWinner && roundsQuery.data && teamsQuery.data) {
    const roundCount = roundsQuery.data.filter(({ state }) => state === "settled").length;
    return <WinnerView game={game} roundCount={roundCount} />;
  }
  return (
    <Screen header={<BackHeader title={t("winner.screenTitle")} />}>
      {hasWinner ? (
        <QueryState query={roundsQuery} skeleton={SKELETON}>
          {() => <TeamsState seasonId={game.seasonId} skeleton={SKELETON} />}
        </QueryState>
      ) : (
        <QueryState query={gameQuery} skeleton={SKELETON}>
          {(loadedGame) => <NoWinner game={loadedGame} />}
        </QueryState>
      )}
    </Screen>
  );
}
