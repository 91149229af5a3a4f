import { hasErrorCode, isAccessDenied } from "@stillin/api-client";
import { hasGameAccess, useGame } from "@stillin/api-client/games";
import { Screen, Skeleton } from "@stillin/ui";
import { useTranslation } from "react-i18next";

import { BackHeader } from "@/components/common/back-header";
import { QueryState } from "@/components/common/query-state";
import { StaleDataBanner } from "@/components/common/stale-data-banner";
import { FixtureListSkeleton } from "@/components/football/fixture-list";
import { TeamsState } from "@/components/football/teams-state";

import { GameActions } from "./game-actions";
import { GameContext } from "./game-context";
import { GameNotFound } from "./game-not-found";
import { GameTabs } from "./game-tabs";

const SKELETON = (
  <>
    <Skeleton height={40} radius={14} />
    <Skeleton height={210} radius={22} />
    <FixtureListSkeleton />
  </>
);

/** Loads a game and provides it to its tabs. */
export function GameHub({ gameId }: { gameId: string }) {
  const { t } = useTranslation("game");
  const query = useGame(gameId);
  const visibleGame = isAccessDenied(query.error) ? undefined : query.data;
  const hasActions = visibleGame && hasGameAccess(visibleGame);

  if (hasErrorCode(query.error, "game_not_found")) {
    return (
      <Screen header={<BackHeader title={t("title")} />}>
        <GameNotFound />
      </Screen>
    );
  }
  return (
    <Screen
      variant="fixed"
      header={
        <BackHeader
          title={visibleGame?.name ?? t("title")}
          actions={hasActions && <GameActions game={visibleGame} />}
        />
      }
    >
      <QueryState query={query} variant="fixed" skeleton={SKELETON}>
        {(game) => (
          <TeamsState seasonId={game.seasonId} variant="fixed" skeleton={SKELETON}>
            <GameContext value={game}>
              <GameTabs game={game} banner={<StaleDataBanner query={query} />} />
            </GameContext>
          </TeamsState>
        )}
      </QueryState>
    </Screen>
  );
}
