import { isAccessDenied } from "@stillin/api-client";
import { hasGameAccess, useGame } from "@stillin/api-client/games";
import { Screen, Skeleton, SkeletonRows } from "@stillin/ui";
import { useTranslation } from "react-i18next";

import { BackHeader } from "../common/back-header";
import { QueryState } from "../common/query-state";
import { StaleDataBanner } from "../common/stale-data-banner";
import { GameActions } from "./game-actions";
import { GameContext } from "./game-context";
import { GameTabs } from "./game-tabs";

/** Loads a game and provides it to its tabs. */
export function GameHub({ gameId }: { gameId: string }) {
  const { t } = useTranslation("game");
  const query = useGame(gameId);
  const visibleGame = isAccessDenied(query.error) ? undefined : query.data;
  const hasActions = visibleGame && hasGameAccess(visibleGame);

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
      <QueryState
        query={query}
        hasBanner={false}
        hasMargins
        skeleton={
          <>
            <Skeleton height={40} radius={14} />
            <Skeleton height={210} radius={22} />
            <SkeletonRows count={5} />
          </>
        }
      >
        {(game) => (
          <GameContext value={game}>
            <GameTabs game={game} banner={<StaleDataBanner query={query} />} />
          </GameContext>
        )}
      </QueryState>
    </Screen>
  );
}
