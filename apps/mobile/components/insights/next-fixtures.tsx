import type { UpcomingFixture } from "@stillin/api-client/insights";
import {
  Card,
  COMPACT_FONT_SCALE,
  radius,
  SplitRow,
  Text,
  Touchable,
  useColors,
  XStack,
  YStack,
} from "@stillin/ui";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { SIDES } from "@/lib/football/comparison";
import type { TeamIdPair } from "@/lib/football/comparison";
import { describeOpponent } from "@/lib/football/fixture-text";
import {
  filterTeamFixtures,
  formatProbability,
  getMeanWinProbability,
  getProbabilityTone,
  getWinProbability,
} from "@/lib/football/forecast";
import type { TeamLookup } from "@/lib/football/teams";

const FIXTURE_COUNT = 5;

interface FixtureTileProps {
  fixture: UpcomingFixture;
  teamId: number;
  getTeam: TeamLookup;
}

function FixtureTile({ fixture, teamId, getTeam }: FixtureTileProps) {
  const { t } = useTranslation(["insights", "fixtures"]);
  const colors = useColors();
  const { gameweek } = fixture;
  const probability = getWinProbability(fixture, teamId);
  const chance = formatProbability(probability);
  const tone = getProbabilityTone(probability);
  const opponent = describeOpponent(fixture, teamId, getTeam);

  return (
    <Touchable
      aria-label={t("compare.fixture", { team: getTeam(teamId).name, gameweek, opponent, chance })}
      onPress={() => router.push(`/fixtures/${fixture.id}`)}
      style={[styles.tile, { backgroundColor: colors[`${tone}Tint`] }]}
    >
      <SplitRow>
        <Text variant="label" color={`$${tone}`} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {t("fixtures:gameweek.shortName", { gameweek })}
        </Text>
        <Text variant="strong" color={`$${tone}`} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {chance}
        </Text>
      </SplitRow>
      <Text variant="callout" fontSize={11.5} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {opponent}
      </Text>
    </Touchable>
  );
}

interface NextFixturesProps {
  teamIds: TeamIdPair;
  fixtures: UpcomingFixture[];
  getTeam: TeamLookup;
}

/** Each team's next fixtures in a column, with its mean win probability. */
export function NextFixtures({ teamIds, fixtures, getTeam }: NextFixturesProps) {
  const { t } = useTranslation("insights");
  const columns = SIDES.map((side) => ({
    teamId: teamIds[side],
    teamFixtures: filterTeamFixtures(fixtures, teamIds[side]).slice(0, FIXTURE_COUNT),
  }));
  const rowCount = Math.max(...columns.map(({ teamFixtures }) => teamFixtures.length));

  return (
    <Card>
      <YStack gap={6} margin={-6} marginBottom={0}>
        {Array.from({ length: rowCount }, (_, index) => (
          <XStack key={index} gap={6}>
            {columns.map(({ teamId, teamFixtures }) => {
              const fixture = teamFixtures[index];
              return (
                <YStack key={teamId} flex={1} flexBasis={0}>
                  {fixture && <FixtureTile fixture={fixture} teamId={teamId} getTeam={getTeam} />}
                </YStack>
              );
            })}
          </XStack>
        ))}
      </YStack>
      <XStack gap={6}>
        {columns.map(({ teamId, teamFixtures }) => (
          <YStack key={teamId} flex={1} flexBasis={0} alignItems="center">
            {teamFixtures.length > 0 && (
              <Text variant="headline">
                {formatProbability(getMeanWinProbability(teamFixtures, teamId))}
              </Text>
            )}
            <Text variant="caption" textAlign="center">
              {t(teamFixtures.length > 0 ? "compare.average" : "compare.noFixtures")}
            </Text>
          </YStack>
        ))}
      </XStack>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, paddingHorizontal: 10, paddingVertical: 7, borderRadius: radius.tile },
});
