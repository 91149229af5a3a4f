import type { Game } from "@stillin/api-client/games";
import type { OwnPick } from "@stillin/api-client/picks";
import { useRound } from "@stillin/api-client/rounds";
import type { Fixture, Team } from "@stillin/api-client/season";
import {
  Badge,
  HeroCard,
  HeroHeader,
  HeroStatus,
  Shirt,
  Text,
  useIsCompact,
  XStack,
  YStack,
} from "@stillin/ui";
import Check from "lucide-react-native/icons/check";
import Clock from "lucide-react-native/icons/clock";
import Lock from "lucide-react-native/icons/lock";
import Radio from "lucide-react-native/icons/radio";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useTranslation } from "react-i18next";

import { formatScoreOrTime, getFixtureMark } from "@/lib/football/fixture-text";
import { describePickSource } from "@/lib/football/pick-text";
import { useTeamLookup } from "@/lib/football/teams";
import { getProvisionalVerdict } from "@/lib/game/hero-state";
import type { LatestRound } from "@/lib/game/hero-state";
import { describeOwnPick } from "@/lib/game/status-text";

import { HeroMessage, LivesLeft } from "./hero-parts";

function Side({ team, isPicked }: { team: Team; isPicked: boolean }) {
  const { t } = useTranslation("game");
  return (
    <YStack flex={1} flexBasis={0} alignItems="center" gap="$1">
      <Shirt shirt={team.shirt} size={56} />
      <Text
        weight={isPicked ? "bold" : "medium"}
        fontSize={13}
        textAlign="center"
        maxFontSizeMultiplier={1.2}
      >
        {team.name}
      </Text>
      {isPicked && (
        <Text variant="micro" color="$accent">
          {t("yourPick")}
        </Text>
      )}
    </YStack>
  );
}

export function Scoreboard({
  game,
  fixture,
  teamId,
}: {
  game: Game;
  fixture: Fixture;
  teamId: number | null;
}) {
  const getTeam = useTeamLookup(game.seasonId);
  const isCompact = useIsCompact();
  return (
    <XStack gap="$1" paddingTop="$1" marginHorizontal={-8}>
      <Side team={getTeam(fixture.homeTeamId)} isPicked={teamId === fixture.homeTeamId} />
      <Text
        variant={isCompact ? "headline" : "countdown"}
        paddingTop="$3"
        maxFontSizeMultiplier={1}
      >
        {formatScoreOrTime(fixture)}
      </Text>
      <Side team={getTeam(fixture.awayTeamId)} isPicked={teamId === fixture.awayTeamId} />
    </XStack>
  );
}

export function ProvisionalStatus({ game, pick }: { game: Game; pick: OwnPick }) {
  const { t } = useTranslation("game");
  const getTeam = useTeamLookup(game.seasonId);
  const verdict = getProvisionalVerdict(game, pick, useRound(game.id, pick.gameweek).data);
  if (!verdict)
    return <HeroStatus variant="neutral" icon={Clock} label={describeOwnPick(pick, getTeam)} />;

  const isSafe = verdict === "through" || verdict === "allOut";
  return (
    <HeroStatus
      variant={isSafe ? "positive" : "urgent"}
      icon={isSafe ? Check : TriangleAlert}
      label={t(`asItStands.${verdict === "allOut" ? game.allOutRule : verdict}`)}
    />
  );
}

/** A round between its lock and its settlement: before, during and after the member's match. */
export function LockedHero({
  game,
  round: { gameweek, myPick },
}: {
  game: Game;
  round: LatestRound;
}) {
  const { t } = useTranslation("game");
  const fixture = myPick?.fixture;
  const mark = fixture && getFixtureMark(fixture, false);
  const source = myPick && describePickSource(myPick);

  return (
    <HeroCard>
      <HeroHeader
        title={t("header.locked", { gameweek })}
        trailing={
          mark ? (
            <Badge label={mark.label} icon={fixture.status === "live" ? Radio : undefined} />
          ) : (
            <Badge label={t("aliveCount", { alive: game.aliveCount, total: game.playerCount })} />
          )
        }
      />
      {fixture ? (
        <Scoreboard game={game} fixture={fixture} teamId={myPick.teamId} />
      ) : (
        <HeroMessage icon={Lock} title={t("locked.title")} detail={t("locked.noPick")} />
      )}
      {myPick && <ProvisionalStatus game={game} pick={myPick} />}
      {source && (
        <Text variant="caption" textAlign="center">
          {source}
        </Text>
      )}
      <LivesLeft game={game} />
    </HeroCard>
  );
}
