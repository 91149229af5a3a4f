import type { Game } from "@stillin/api-client/games";
import {
  AliveDots,
  Card,
  Divider,
  IconCircle,
  SectionHeading,
  Shirt,
  SplitRow,
  Text,
  XStack,
  YStack,
} from "@stillin/ui";
import { router } from "expo-router";
import Clock from "lucide-react-native/icons/clock";
import Lock from "lucide-react-native/icons/lock";
import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";

import { Countdown } from "@/components/common/countdown";
import { describePickResult } from "@/lib/football/pick-text";
import { useTeamLookup } from "@/lib/football/teams";
import type { TeamLookup } from "@/lib/football/teams";
import { canPlay, getPrimaryWindow } from "@/lib/game/pick-window";
import { i18n } from "@/lib/i18n";
import { formatWeekdayTime } from "@/lib/time/format";

import { PlayerCount, StatusBadge } from "./game-facts";

const MIN_SUMMARY_WIDTH = 190;

interface CardSummary {
  title?: string;
  teamId?: number | null;
  needsPick?: boolean;
  /** Set if the summary is about a locked round, and not about the next deadline. */
  lockedGameweek?: number;
}

function getSummary(game: Game, getTeam: TeamLookup): CardSummary {
  const { me, latestRound } = game;
  if (!canPlay(game)) {
    const gameweek = me.eliminatedGameweek;
    return { title: gameweek ? i18n.t("game:header.out", { gameweek }) : undefined };
  }
  const pickWindow = getPrimaryWindow(game);
  if (pickWindow?.needsPick && pickWindow.pick) {
    return { title: i18n.t("home:repickNeeded"), needsPick: true };
  }
  const lockedPick = latestRound?.state === "locked" ? latestRound.myPick : null;
  if (lockedPick) {
    return {
      title: describePickResult(lockedPick, lockedPick.fixture, getTeam),
      teamId: lockedPick.teamId,
      lockedGameweek: lockedPick.gameweek,
    };
  }
  const teamId = pickWindow?.pick?.teamId;
  if (teamId) return { title: getTeam(teamId).name, teamId };
  return pickWindow ? { title: i18n.t("home:pickNeeded"), needsPick: true } : {};
}

function DeadlineLine({ game }: { game: Game }) {
  const { t } = useTranslation("home");
  const pickWindow = getPrimaryWindow(game);
  const gameweek = pickWindow?.gameweek ?? game.nextRound?.gameweek;
  const closesAt = pickWindow?.closesAt ?? game.nextRound?.lockAt;
  // The title is about the locked round, so this line has to mention the missing pick.
  const isNextPickMissing = pickWindow?.pick === null && game.latestRound?.state === "locked";
  const textKey = isNextPickMissing ? "pickWithin" : "locksIn";
  if (closesAt) {
    return (
      <Countdown
        target={closesAt}
        isCompact
        variant="caption"
        formatText={(duration) => t(textKey, { gameweek, duration })}
      />
    );
  }
  return (
    <Text variant="caption">
      {game.latestRound?.state === "locked"
        ? t("locked", { gameweek: game.latestRound.gameweek })
        : t("awaitingFixtures")}
    </Text>
  );
}

export function GameCard({ game }: { game: Game }) {
  const { t } = useTranslation("game");
  const getTeam = useTeamLookup(game.seasonId);
  const { fontScale } = useWindowDimensions();
  const { title, teamId, needsPick, lockedGameweek } = getSummary(game, getTeam);

  return (
    <Card onPress={() => router.push(`/games/${game.id}`)}>
      <SectionHeading title={game.name} trailing={<StatusBadge game={game} />} />
      <SplitRow>
        <XStack alignItems="center" gap={10} flexGrow={1} flexBasis={MIN_SUMMARY_WIDTH * fontScale}>
          {teamId ? <Shirt shirt={getTeam(teamId).shirt} /> : null}
          {game.me.status === "eliminated" && title ? <IconCircle icon={X} tone="danger" /> : null}
          {needsPick && <IconCircle icon={Clock} tone="warning" />}
          {lockedGameweek && !teamId ? <IconCircle icon={Lock} tone="neutral" /> : null}
          <YStack flex={1}>
            {title && <Text variant="strong">{title}</Text>}
            {lockedGameweek ? (
              <Text variant="caption">{t("header.gameweek", { gameweek: lockedGameweek })}</Text>
            ) : (
              <DeadlineLine game={game} />
            )}
          </YStack>
        </XStack>
        <PlayerCount game={game} variant="caption" />
      </SplitRow>
      {game.state === "open" ? (
        <Text variant="caption">
          {t("joiningCloses", { time: formatWeekdayTime(game.joinDeadline) })}
        </Text>
      ) : (
        <AliveDots aliveCount={game.aliveCount} totalCount={game.playerCount} />
      )}
      {lockedGameweek && game.nextRound ? (
        <>
          <Divider />
          <DeadlineLine game={game} />
        </>
      ) : null}
    </Card>
  );
}
