import { useGame } from "@stillin/api-client/games";
import type { Game } from "@stillin/api-client/games";
import { useFixtures } from "@stillin/api-client/season";
import { Banner, SectionHeading } from "@stillin/ui";
import { useTranslation } from "react-i18next";

import { QueryState } from "@/components/common/query-state";
import { FixtureList, FixtureListSkeleton } from "@/components/football/fixture-list";
import { usePickPolling } from "@/lib/game/pick-polling";

export function RoundFixtures({ game, gameweek }: { game: Game; gameweek: number }) {
  const { t } = useTranslation("game");
  const query = useFixtures(gameweek, game.seasonId);
  const { repick, nextRound, latestRound } = game;
  const hasPickedCount = nextRound?.gameweek === gameweek;
  useGame(game.id, usePickPolling(hasPickedCount ? game : undefined));
  const myPick = [repick, nextRound, latestRound].find(
    (round) => round?.gameweek === gameweek,
  )?.myPick;
  const caption =
    hasPickedCount && game.aliveCount > 0
      ? t("fixtures.pickedCount", { picked: nextRound.pickedCount, total: game.aliveCount })
      : t("header.gameweek", { gameweek });

  return (
    <>
      <SectionHeading title={t("fixtures.title")} caption={caption} />
      <QueryState query={query} hasBanner={false} skeleton={<FixtureListSkeleton />}>
        {(fixtures) =>
          fixtures.length === 0 ? (
            <Banner message={t("fixtures.empty")} />
          ) : (
            <FixtureList
              fixtures={fixtures}
              seasonId={game.seasonId}
              pickedFixtureId={myPick?.outcome === "void" ? null : myPick?.fixtureId}
            />
          )
        }
      </QueryState>
      {game.isSampleSeason && <Banner tone="neutral" message={t("fixtures.sample")} />}
    </>
  );
}
