import type { Game } from "@stillin/api-client/games";
import { AliveDots, Button, HeroCard, Text } from "@stillin/ui";
import { router } from "expo-router";
import Hourglass from "lucide-react-native/icons/hourglass";
import { useTranslation } from "react-i18next";

import { getNextWindow } from "@/lib/game/pick-window";
import { useHasPassed } from "@/lib/time/clock";
import { formatRelativeDateTime } from "@/lib/time/format";

import { HeroCountdown, HeroMessage, LivesLeft, RoundHeader } from "./hero-parts";
import { PickPanel } from "./pick-panel";
import type { PickPanelProps } from "./pick-panel";

export function PickHero(props: PickPanelProps) {
  const { t } = useTranslation("game");
  const { game, pickWindow } = props;
  const { gameweek, closesAt, isRepick } = pickWindow;
  const time = formatRelativeDateTime(closesAt);
  const title = isRepick
    ? t("header.repick", { gameweek })
    : t("header.round", { gameweek, round: game.nextRound?.roundNumber });

  return (
    <HeroCard>
      <RoundHeader game={game} title={title} />
      <HeroCountdown
        target={closesAt}
        caption={t(isRepick ? "repickCloses" : "picksLock", { time })}
      />
      <LivesLeft game={game} />
      <PickPanel {...props} />
    </HeroCard>
  );
}

export function OpenHero({ game, onPick }: Omit<PickPanelProps, "pickWindow">) {
  const { t } = useTranslation("game");
  const hasClosed = useHasPassed(game.joinDeadline);
  const pickWindow = getNextWindow(game);

  return (
    <HeroCard>
      <RoundHeader game={game} title={t("header.open", { gameweek: game.startGameweek })} />
      {hasClosed ? (
        <HeroMessage
          icon={Hourglass}
          title={t("open.closedTitle")}
          detail={t("open.closedDetail")}
        />
      ) : (
        <HeroCountdown
          target={game.joinDeadline}
          caption={t("joiningCloses", { time: formatRelativeDateTime(game.joinDeadline) })}
        />
      )}
      {pickWindow && (
        <>
          <Text variant="callout">
            {t("open.pickNow", { time: formatRelativeDateTime(pickWindow.closesAt) })}
          </Text>
          <PickPanel game={game} pickWindow={pickWindow} onPick={onPick} />
        </>
      )}
      {!game.me.isPlaying && <Text variant="callout">{t("organiser.notPlaying")}</Text>}
    </HeroCard>
  );
}

export function OrganiserHero({ game }: { game: Game }) {
  const { t } = useTranslation("game");
  const { nextRound } = game;

  return (
    <HeroCard>
      <RoundHeader game={game} title={t("header.organising")} />
      {nextRound && (
        <HeroCountdown
          target={nextRound.lockAt}
          caption={t("gameweekLocks", {
            gameweek: nextRound.gameweek,
            time: formatRelativeDateTime(nextRound.lockAt),
          })}
        />
      )}
      <AliveDots aliveCount={game.aliveCount} totalCount={game.playerCount} />
      <Text variant="callout">{t("organiser.notPlaying")}</Text>
      <Button
        label={t("organiser.action")}
        onPress={() => router.push(`/games/${game.id}/organiser`)}
      />
    </HeroCard>
  );
}
