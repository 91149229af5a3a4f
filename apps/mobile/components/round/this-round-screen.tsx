import { invalidateGame, queryClient, queryKeys } from "@stillin/api-client";
import { ScreenScroll } from "@stillin/ui";

import { useCurrentGame } from "@/components/game/game-context";
import { PermissionCard } from "@/components/notifications/permission-card";
import { PickSheet } from "@/components/pick/pick-sheet";
import { PlanAheadOffer } from "@/components/planner/plan-ahead-offer";
import { RematchCard } from "@/components/rematch/rematch-card";
import { applyDeadlines, useDeadlineTime } from "@/lib/game/deadlines";
import { getFixtureGameweek, getHeroState } from "@/lib/game/hero-state";
import { getNextWindow, listPickWindows } from "@/lib/game/pick-window";
import { useWinnerRedirect } from "@/lib/recap/winner-redirect";

import { LatestRoundLink, NextRoundCard } from "./adjacent-rounds";
import { InviteLink } from "./invite-link";
import { PickDistribution } from "./pick-distribution";
import { RoundFixtures } from "./round-fixtures";
import { RoundHero } from "./round-hero";
import type { RoundHeroProps } from "./round-hero";
import { RoundNotices } from "./round-notices";
import { usePickSheet } from "./use-pick-sheet";

function refreshRound(gameId: string) {
  return Promise.all([
    invalidateGame(gameId),
    queryClient.invalidateQueries({ queryKey: queryKeys.season }),
  ]);
}

function RoundDetails({ game, hero, onPick }: RoundHeroProps) {
  const { latestRound } = game;
  const gameweek = getFixtureGameweek(game, hero);
  const nextWindow = getNextWindow(game);
  const isHeroLocked = hero.kind === "locked" || (hero.kind === "pick" && hero.pickWindow.isRepick);
  const hasDistribution = latestRound?.gameweek === gameweek && latestRound?.state !== "void";

  return (
    <>
      {game.state === "open" && <InviteLink game={game} />}
      <RematchCard game={game} />
      <RoundNotices game={game} />
      <PermissionCard games={[game]} />
      {isHeroLocked && nextWindow && (
        <NextRoundCard game={game} pickWindow={nextWindow} onPick={onPick} />
      )}
      <PlanAheadOffer game={game} />
      {latestRound &&
        (hasDistribution ? (
          <PickDistribution game={game} gameweek={latestRound.gameweek} />
        ) : (
          <LatestRoundLink game={game} round={latestRound} hasResult={hero.kind !== "result"} />
        ))}
      {gameweek !== undefined && <RoundFixtures game={game} gameweek={gameweek} />}
    </>
  );
}

export function ThisRoundScreen() {
  const fetchedGame = useCurrentGame();
  const now = useDeadlineTime([fetchedGame]);
  const game = applyDeadlines(fetchedGame, now);
  const hero = getHeroState(game, now);
  const { sheet, openSheet, closeSheet } = usePickSheet(game);
  useWinnerRedirect(game);

  return (
    <>
      <ScreenScroll onRefresh={() => refreshRound(game.id)}>
        <RoundHero game={game} hero={hero} onPick={openSheet} />
        {hero.kind !== "removed" && <RoundDetails game={game} hero={hero} onPick={openSheet} />}
      </ScreenScroll>
      {sheet && (
        <PickSheet
          {...sheet}
          game={game}
          currentPick={
            listPickWindows(game).find(({ gameweek }) => gameweek === sheet.gameweek)?.pick
          }
          onClose={closeSheet}
        />
      )}
    </>
  );
}
