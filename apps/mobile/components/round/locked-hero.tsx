import type { Game } from "@stillin/api-client/games";
import { Badge, HeroCard, HeroHeader, Text } from "@stillin/ui";
import Lock from "lucide-react-native/icons/lock";
import Radio from "lucide-react-native/icons/radio";
import { useTranslation } from "react-i18next";

import { getFixtureMark } from "@/lib/football/fixture-text";
import { describePickSource } from "@/lib/football/pick-text";
import type { LatestRound } from "@/lib/game/hero-state";

import { HeroMessage, LivesLeft } from "./hero-parts";
import { ProvisionalStatus } from "./provisional-status";
import { Scoreboard } from "./scoreboard";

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
