import type { Game } from "@stillin/api-client/games";
import { AliveDots, Button, HeroCard, HeroHeader, HeroPanel, Text, YStack } from "@stillin/ui";
import { router } from "expo-router";
import CalendarOff from "lucide-react-native/icons/calendar-off";
import Check from "lucide-react-native/icons/check";
import FastForward from "lucide-react-native/icons/fast-forward";
import HeartCrack from "lucide-react-native/icons/heart-crack";
import Hourglass from "lucide-react-native/icons/hourglass";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";

import { Countdown } from "@/components/common/countdown";
import { END_ICONS } from "@/components/game/end-icons";
import { useTeamLookup } from "@/lib/football/teams";
import type { EndKind, LatestRound, ResultKind } from "@/lib/game/hero-state";
import { getNextWindow } from "@/lib/game/pick-window";
import {
  describeElimination,
  describeEnd,
  describeRoundResult,
  describeWinners,
} from "@/lib/game/status-text";
import { formatRelativeDateTime } from "@/lib/time/format";

import { HeroMessage, LivesLeft, RoundHeader } from "./hero-parts";
import { PickPanel } from "./pick-panel";
import type { PickPanelProps } from "./pick-panel";

const RESULT_ICONS = {
  through: Check,
  bye: FastForward,
  lifeLost: HeartCrack,
  allOut: RotateCcw,
  reinstated: RotateCcw,
  voidRound: CalendarOff,
};

interface ResultHeroProps extends Omit<PickPanelProps, "pickWindow"> {
  round: LatestRound;
  result: ResultKind;
}

/** The last round's result for a member who survived it and has not picked again. */
export function ResultHero({ game, round, result, onPick }: ResultHeroProps) {
  const { t } = useTranslation("game");
  const getTeam = useTeamLookup(game.seasonId);
  const pickWindow = getNextWindow(game);

  return (
    <HeroCard>
      <RoundHeader game={game} title={t("header.gameweek", { gameweek: round.gameweek })} />
      <HeroMessage
        icon={RESULT_ICONS[result]}
        title={t(`roundResult.${result}.title`)}
        detail={describeRoundResult(round, result, getTeam)}
        isPositive={result !== "lifeLost" && result !== "voidRound"}
      />
      <LivesLeft game={game} />
      {pickWindow && (
        <>
          <YStack>
            <Countdown
              isCompact
              target={pickWindow.closesAt}
              variant="strong"
              formatText={(duration) =>
                t("gameweekLocksIn", { gameweek: pickWindow.gameweek, duration })
              }
            />
            <Text variant="caption">
              {t("picksLock", { time: formatRelativeDateTime(pickWindow.closesAt) })}
            </Text>
          </YStack>
          <PickPanel game={game} pickWindow={pickWindow} onPick={onPick} />
        </>
      )}
    </HeroCard>
  );
}

export function OutHero({ game }: { game: Game }) {
  const { t } = useTranslation("game");
  const getTeam = useTeamLookup(game.seasonId);
  const gameweek = game.me.eliminatedGameweek;

  return (
    <HeroCard>
      <RoundHeader game={game} title={gameweek ? t("header.out", { gameweek }) : t("out.label")} />
      <HeroMessage icon={X} title={t("out.title")} detail={describeElimination(game, getTeam)} />
      <AliveDots aliveCount={game.aliveCount} totalCount={game.playerCount} />
      <Text variant="callout">{t("out.following")}</Text>
    </HeroCard>
  );
}

/** An alive member with no round to pick for, such as between fixture announcements. */
export function WaitingHero({ game }: { game: Game }) {
  const { t } = useTranslation("game");
  return (
    <HeroCard>
      <RoundHeader game={game} title={t("waiting.label")} />
      <HeroMessage icon={Hourglass} title={t("waiting.title")} detail={t("waiting.detail")} />
    </HeroCard>
  );
}

export function EndHero({ game, kind }: { game: Game; kind: EndKind }) {
  const { t } = useTranslation("game");
  const getTeam = useTeamLookup(game.seasonId);
  const hasWon = kind === "winner" || kind === "sharedWin";
  const gameweek = game.me.eliminatedGameweek;

  return (
    <HeroCard>
      <HeroHeader title={t(kind === "removed" ? "end.removedLabel" : "end.label")} />
      <HeroMessage
        icon={END_ICONS[kind]}
        title={kind === "finished" ? describeWinners(game) : t(`end.title.${kind}`)}
        detail={describeEnd(game, kind)}
        isPositive={hasWon}
      />
      {kind === "finished" && game.me.status === "eliminated" && (
        <HeroPanel flexDirection="column" alignItems="flex-start" gap={2}>
          <Text variant="label">{gameweek ? t("header.out", { gameweek }) : t("out.label")}</Text>
          <Text variant="callout">{describeElimination(game, getTeam)}</Text>
        </HeroPanel>
      )}
      {kind === "removed" && (
        <>
          <Text variant="callout">{t("end.removedHint")}</Text>
          <Button label={t("end.home")} onPress={() => router.dismissTo("/")} />
        </>
      )}
      {(hasWon || kind === "finished") && (
        <Button
          label={t(hasWon ? "end.celebrate" : "end.seeResult")}
          variant={hasWon ? "primary" : "secondary"}
          onPress={() => router.push(`/games/${game.id}/winner`)}
        />
      )}
    </HeroCard>
  );
}
