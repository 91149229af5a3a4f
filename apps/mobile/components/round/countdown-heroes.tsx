import type { Game } from "@stillin/api-client/games";
import { AliveDots, Button, HeroCard, Text } from "@stillin/ui";
import { router } from "expo-router";
import Hourglass from "lucide-react-native/icons/hourglass";
import { useTranslation } from "react-i18next";

import { getNextWindow, isPlayer } from "@/lib/game/pick-window";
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
      {!isPlayer(game) && <Text variant="callout">{t(`nonPlayer.${game.me.role}.detail`)}</Text>}
    </HeroCard>
  );
}

/** For an organiser who does not play, also after they have handed the game over. */
export function NonPlayerHero({ game }: { game: Game }) {
  const { t } = useTranslation("game");
  const { nextRound, me } = game;

  return (
    <HeroCard>
      <RoundHeader game={game} title={t(`nonPlayer.${me.role}.title`)} />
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
      <Text variant="callout">{t(`nonPlayer.${me.role}.detail`)}</Text>
      {me.role === "organiser" && (
        <Button
          label={t("nonPlayer.organiser.action")}
          onPress={() => router.push(`/games/${game.id}/organiser`)}
        />
      )}
    </HeroCard>
  );
}
