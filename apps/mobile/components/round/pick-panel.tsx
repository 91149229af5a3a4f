import type { Game } from "@stillin/api-client/games";
import type { OwnPick } from "@stillin/api-client/picks";
import { HeroPanel, Shirt, Text, useIsCompact, YStack } from "@stillin/ui";
import { useTranslation } from "react-i18next";

import { OfflineHint, PickButton } from "@/components/pick/pick-button";
import { describeOpponent } from "@/lib/football/fixture-text";
import { describePickSource } from "@/lib/football/pick-text";
import { useTeamLookup } from "@/lib/football/teams";
import type { PickWindow } from "@/lib/game/pick-window";

export interface PickPanelProps {
  game: Game;
  pickWindow: PickWindow;
  onPick: (gameweek: number) => void;
}

/** The shirt and the text of a pick, for a row. */
function PickSummary({ game, pick, label }: { game: Game; pick: OwnPick; label: string }) {
  const getTeam = useTeamLookup(game.seasonId);
  if (pick.teamId === null) return null;
  const team = getTeam(pick.teamId);
  const source = describePickSource(pick);
  return (
    <>
      <Shirt shirt={team.shirt} size={44} isGreyed={pick.fixture?.status === "postponed"} />
      <YStack flex={1}>
        <Text variant="label">{label}</Text>
        <Text variant="subtitle">{team.name}</Text>
        {pick.fixture && (
          <Text variant="caption">{describeOpponent(pick.fixture, team.id, getTeam)}</Text>
        )}
        {source && <Text variant="caption">{source}</Text>}
      </YStack>
    </>
  );
}

/** The member's pick in an open window, with the button that makes or changes it. */
export function PickPanel({ game, pickWindow, onPick }: PickPanelProps) {
  const { t } = useTranslation("game");
  const { pick, needsPick, isRepick, gameweek } = pickWindow;
  const isButtonInline = !useIsCompact() && !needsPick;
  const button = (
    <PickButton
      pickWindow={pickWindow}
      size={needsPick ? "large" : "small"}
      onPress={() => onPick(gameweek)}
    />
  );

  return (
    <>
      {pick && (
        <HeroPanel>
          <PickSummary
            game={game}
            pick={pick}
            label={needsPick ? t("postponedPick.label") : t("yourPick")}
          />
          {isButtonInline && button}
        </HeroPanel>
      )}
      {pick && needsPick && (
        <Text variant="callout" color="$warning">
          {t(`postponedPick.${isRepick ? "window" : game.postponeRule}`)}
        </Text>
      )}
      {!isButtonInline && button}
      <OfflineHint />
    </>
  );
}
