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

import { useTeamLookup } from "@/lib/football/teams";
import { getPrimaryWindow } from "@/lib/game/pick-window";
import { describeOwnPick } from "@/lib/game/status-text";
import { usePickInsights } from "@/lib/pick/pick-insights";
import { formatWeekdayTime } from "@/lib/time/format";

import { Countdown } from "../common/countdown";
import { OfflineHint, PickButton } from "../pick/pick-button";
import { PlayerCount, StatusBadge } from "./game-facts";

export function HomeHero({ game }: { game: Game }) {
  const { t } = useTranslation(["home", "game"]);
  const getTeam = useTeamLookup(game.seasonId);
  // Loaded here so that the Pick sheet opens in its final order.
  usePickInsights(game.seasonId);
  const pickWindow = getPrimaryWindow(game);
  if (!pickWindow) return null;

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
          <YStack>
            <Text variant="label">
              {t(isRepick ? "repickClosesIn" : "picksLockIn", { gameweek })}
            </Text>
            <Countdown target={closesAt} />
            {details.length > 0 && <Text color="$muted">{details.join("\n")}</Text>}
          </YStack>
          <AliveDots aliveCount={game.aliveCount} totalCount={game.playerCount} />
        </YStack>
      </Touchable>
      <SplitRow>
        <PlayerCount game={game} variant="body" />
        {needsPick ? (
          <PickButton
            pickWindow={pickWindow}
            size="small"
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
