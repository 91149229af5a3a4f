import type { Schemas } from "@stillin/api-client";
import type { Game } from "@stillin/api-client/games";
import { useFixtures } from "@stillin/api-client/season";
import { Banner, Card, IconCircle, Text, XStack, YStack } from "@stillin/ui";
import { router } from "expo-router";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import Megaphone from "lucide-react-native/icons/megaphone";
import { useTranslation } from "react-i18next";

import { useTeamLookup } from "@/lib/football/teams";
import { describeLockChange } from "@/lib/game/lock-change";
import { formatRelativeDateTime } from "@/lib/time/format";

function LockChangeBanner({ game, round }: { game: Game; round: Schemas["NextRoundView"] }) {
  const getTeam = useTeamLookup(game.seasonId);
  const fixtures = useFixtures(round.gameweek, game.seasonId).data ?? [];
  const message = describeLockChange(game, fixtures, getTeam);
  return message && <Banner icon={CalendarClock} message={message} />;
}

function Announcement({ game }: { game: Game }) {
  const { t } = useTranslation("game");
  return (
    <Card>
      <XStack gap="$3">
        <IconCircle icon={Megaphone} tone="info" />
        <YStack flex={1} gap={2}>
          <Text variant="label">{t("announcement", { name: game.organiserName })}</Text>
          <Text>{game.announcement}</Text>
          {game.announcedAt && (
            <Text variant="caption">
              {t("posted", { time: formatRelativeDateTime(game.announcedAt) })}
            </Text>
          )}
        </YStack>
      </XStack>
    </Card>
  );
}

/** What has changed or is delayed in the game, and the organiser's announcement. */
export function RoundNotices({ game }: { game: Game }) {
  const { t } = useTranslation("game");
  const { nextRound, latestRound } = game;
  return (
    <>
      {nextRound?.previousLockAt && <LockChangeBanner game={game} round={nextRound} />}
      {latestRound?.isOverdue && <Banner tone="warning" message={t("overdue")} />}
      {game.pendingCorrectionGameweeks.map((gameweek) => (
        <Banner
          key={gameweek}
          tone="warning"
          message={t("correction.message", { gameweek })}
          action={{
            label: t("correction.action"),
            onPress: () => router.push(`/games/${game.id}/rounds/${gameweek}`),
          }}
        />
      ))}
      {game.announcement && <Announcement game={game} />}
    </>
  );
}
