import type { Fixture } from "@stillin/api-client/season";
import { Badge, ListRow, RadioMark, Shirt, Text, useIsCompact, YStack } from "@stillin/ui";
import { memo } from "react";
import { useTranslation } from "react-i18next";

import { TeamForm } from "@/components/insights/team-form";
import { describeOpponent } from "@/lib/football/fixture-text";
import { formatProbability } from "@/lib/football/forecast";
import type { TeamLookup } from "@/lib/football/teams";
import type { PickInsights } from "@/lib/pick/pick-insights";
import type { TeamChoice } from "@/lib/pick/team-choices";
import { formatWeekdayTime } from "@/lib/time/format";

interface RowProps {
  choice: TeamChoice;
  getTeam: TeamLookup;
}

interface SelectableRowProps extends RowProps {
  insights: PickInsights;
  isSelected: boolean;
  onPress: () => void;
}

function formatPercent(probability: number | undefined): string | undefined {
  return probability === undefined ? undefined : formatProbability(probability);
}

export function AvailableTeamRow({
  choice: { team, fixture, fixtures },
  getTeam,
  insights,
  isSelected,
  onPress,
  hasKickoff,
  tag,
}: SelectableRowProps & { hasKickoff: boolean; tag?: string }) {
  const { t } = useTranslation("pick");
  const isCompact = useIsCompact();
  const percent = formatPercent(insights.getWinChance(team.id, fixture));
  const form = insights.getForm(team.id);
  const formStrip = form ? <TeamForm form={form} /> : null;
  const opponent = fixture && describeOpponent(fixture, team.id, getTeam);
  const kickoff = hasKickoff && fixture && formatWeekdayTime(fixture.kickoff);
  const subtitle = [opponent, kickoff].filter(Boolean).join("\n");
  const note = [tag, fixtures.length > 1 && t("playsTwice")].filter(Boolean).join(" · ");
  const labelParts = [team.name, opponent, kickoff, note, percent && t("winChance", { percent })];

  return (
    <ListRow
      role="radio"
      aria-label={labelParts.filter(Boolean).join(", ")}
      isSelected={isSelected}
      onPress={onPress}
      title={team.name}
      subtitle={subtitle}
      leading={<Shirt shirt={team.shirt} />}
      trailing={
        <>
          <YStack alignItems="flex-end" gap="$1">
            {percent && <Text variant="strong">{percent}</Text>}
            {!isCompact && formStrip}
          </YStack>
          <RadioMark isSelected={isSelected} />
        </>
      }
    >
      {(note !== "" || (isCompact && formStrip)) && (
        <YStack gap="$1">
          {note !== "" && (
            <Text variant="micro" color="$info">
              {note}
            </Text>
          )}
          {isCompact && formStrip}
        </YStack>
      )}
    </ListRow>
  );
}

/** One of the fixtures of a team that plays more than once in the gameweek. */
export function FixtureChoiceRow({
  choice: { teamId },
  fixture,
  getTeam,
  insights,
  isSelected,
  onPress,
}: SelectableRowProps & { fixture: Fixture }) {
  return (
    <ListRow
      role="radio"
      isSelected={isSelected}
      onPress={onPress}
      title={describeOpponent(fixture, teamId, getTeam)}
      subtitle={formatWeekdayTime(fixture.kickoff)}
      value={formatPercent(insights.getWinChance(teamId, fixture))}
      trailing={<RadioMark isSelected={isSelected} />}
    />
  );
}

export const UnavailableTeamRow = memo(function UnavailableTeamRow({
  choice: { team, fixture, ineligibility },
  getTeam,
}: RowProps) {
  const { t } = useTranslation("pick");
  const reason = t(`ineligibility.${ineligibility ?? "noFixture"}`);
  return (
    <YStack
      accessible
      role="radio"
      aria-checked={false}
      aria-disabled
      aria-label={`${team.name}, ${reason}`}
    >
      <ListRow
        disabled
        title={team.name}
        subtitle={fixture && describeOpponent(fixture, team.id, getTeam)}
        leading={<Shirt shirt={team.shirt} isGreyed />}
        trailing={
          <Badge label={reason} tone={ineligibility === "postponed" ? "warning" : "neutral"} />
        }
      />
    </YStack>
  );
});
