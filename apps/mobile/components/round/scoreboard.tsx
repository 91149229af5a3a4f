import type { Game } from "@stillin/api-client/games";
import type { Fixture, Team } from "@stillin/api-client/season";
import { Shirt, Text, useIsCompact, XStack, YStack } from "@stillin/ui";
import { useTranslation } from "react-i18next";

import { formatScoreOrTime } from "@/lib/football/fixture-text";
import { useTeamLookup } from "@/lib/football/teams";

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
