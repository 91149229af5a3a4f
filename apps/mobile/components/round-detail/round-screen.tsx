import { useGame } from "@stillin/api-client/games";
import { useRound } from "@stillin/api-client/rounds";
import { IconButton, Screen, Skeleton, SkeletonRows } from "@stillin/ui";
import { router } from "expo-router";
import Share from "lucide-react-native/icons/share";
import { useTranslation } from "react-i18next";

import { BackHeader } from "@/components/common/back-header";
import { QueryState } from "@/components/common/query-state";
import { StaleDataBanner, useIsStale } from "@/components/common/stale-data-banner";
import { TeamsState } from "@/components/football/teams-state";

import { RoundDetail } from "./round-detail";

const STATE_PROPS = {
  namespace: "history",
  variant: "fixed",
  skeleton: (
    <>
      <Skeleton height={160} radius={22} />
      <SkeletonRows count={6} />
    </>
  ),
} as const;

export function RoundScreen({ gameId, gameweek }: { gameId: string; gameweek: number }) {
  const { t } = useTranslation("history");
  const gameQuery = useGame(gameId);
  const roundQuery = useRound(gameId, gameweek);
  const isStale = useIsStale(roundQuery);
  const shareButton = roundQuery.data?.state === "settled" && (
    <IconButton
      icon={Share}
      label={t("shareRecap")}
      onPress={() => router.push(`/games/${gameId}/recap/${gameweek}`)}
    />
  );

  return (
    <Screen
      variant="fixed"
      header={
        <BackHeader title={t("gameweek", { gameweek })} actions={shareButton}>
          {isStale && <StaleDataBanner query={roundQuery} />}
        </BackHeader>
      }
    >
      <QueryState query={gameQuery} {...STATE_PROPS}>
        {(game) => (
          <QueryState query={roundQuery} {...STATE_PROPS}>
            {(round) => (
              <TeamsState seasonId={game.seasonId} {...STATE_PROPS}>
                <RoundDetail round={round} game={game} />
              </TeamsState>
            )}
          </QueryState>
        )}
      </QueryState>
    </Screen>
  );
}
