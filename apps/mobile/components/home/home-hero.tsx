import type { Game } from "@stillin/api-client/games";
import {
  AliveDots,
  Button,
  HeroCard,
  HeroHeader,
  SplitRow,
  Text,
  Touchable,
  YStack,
} from "@stillin/ui";
import { router } from "expo-router";
import ArrowRight from "lucide-react-native/icons/arrow-right";
import { useTranslation } from "react-i18next";

import { Countdown } from "@/components/common/countdown";
import { OfflineHint, PickButton } from "@/components/pick/pick-button";
import { ProvisionalStatus } from "@/components/round/provisional-status";
import { Scoreboard } from "@/components/round/scoreboard";
import { useTeamLookup } from "@/lib/football/teams";
import { getHeroState } from "@/lib/game/hero-state";
import { getPrimaryWindow } from "@/lib/game/pick-window";
import type { PickWindow } from "@/lib/game/pick-window";
import { describeOwnPick } from "@/lib/game/status-text";
import { usePickInsights } from "@/lib/pick/pick-insights";
import { formatWeekdayTime } from "@/lib/time/format";

import { PlayerCount, StatusBadge } from "./game-facts";

const MIN_FACTS_WIDTH = 96;

function DeadlineSummary({ game, pickWindow }: { game: Game; pickWindow: PickWindow }) {
  const { t } = useTranslation(["home", "game"]);
  const getTeam = useTeamLookup(game.seasonId);
  const { gameweek, closesAt, isRepick, needsPick, pick } = pickWindow;
  const lockedPick =
    game.latestRound?.state === "locked" && !isRepick ? game.latestRound.myPick : null;
  const details = [
    game.state === "open" &&
      t("game:joiningCloses", { time: formatWeekdayTime(game.joinDeadline) }),
    lockedPick &&
      t("lockedPick", {
        gameweek: lockedPick.gameweek,
        result: describeOwnPick(lockedPick, getTeam),
      }),
    pick?.teamId &&
      (needsPick ? t("pickPostponed") : t("yourPick", { team: getTeam(pick.teamId).name })),
  ].filter(Boolean);

  return (
    <>
      <YStack>
        <Text variant="label">{t(isRepick ? "repickClosesIn" : "picksLockIn", { gameweek })}</Text>
        <Countdown target={closesAt} />
        {details.length > 0 && <Text color="$muted">{details.join("\n")}</Text>}
      </YStack>
      <AliveDots aliveCount={game.aliveCount} totalCount={game.playerCount} />
    </>
  );
}

/** Leads with the member's match while This round does, and otherwise with the next deadline. */
export function HomeHero({ game, now }: { game: Game; now: number }) {
  const { t } = useTranslation("home");
  // Loaded here so that the Pick sheet opens in its final order.
  usePickInsights(game.seasonId);
  const pickWindow = getPrimaryWindow(game);
  if (!pickWindow) return null;

  const { gameweek, closesAt, needsPick } = pickWindow;
  const state = getHeroState(game, now);
  const lockedPick = state.kind === "locked" ? state.round.myPick : null;
  const fixture = lockedPick?.fixture;
  const openGame = () => router.push(`/games/${game.id}`);

  return (
    <HeroCard>
      <Touchable onPress={openGame}>
        <YStack gap="$3">
          <HeroHeader
            variant="title"
            title={game.name}
            trailing={<StatusBadge game={game} isOnHero />}
          />
          {fixture ? (
            <>
              <Scoreboard game={game} fixture={fixture} teamId={lockedPick.teamId} />
              <ProvisionalStatus game={game} pick={lockedPick} />
            </>
          ) : (
            <DeadlineSummary game={game} pickWindow={pickWindow} />
          )}
        </YStack>
      </Touchable>
      <SplitRow>
        <YStack flexGrow={1} flexShrink={1} flexBasis={MIN_FACTS_WIDTH}>
          <PlayerCount game={game} variant="body" />
          {fixture && (
            <Countdown
              target={closesAt}
              isCompact
              variant="caption"
              formatText={(duration) => t("locksIn", { gameweek, duration })}
            />
          )}
        </YStack>
        {needsPick ? (
          <PickButton
            pickWindow={pickWindow}
            size="small"
            variant={fixture ? "secondary" : "primary"}
            trailingIcon={ArrowRight}
            onPress={() => router.push(`/games/${game.id}?pick=1`)}
          />
        ) : (
          <Button
            size="small"
            variant="secondary"
            label={t("viewGame")}
            trailingIcon={ArrowRight}
            onPress={openGame}
          />
        )}
      </SplitRow>
      {needsPick && <OfflineHint />}
    </HeroCard>
  );
}
