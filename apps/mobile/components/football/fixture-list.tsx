import type { Fixture } from "@stillin/api-client/season";
import {
  FixtureRow,
  ListGroup,
  SectionLabel,
  Skeleton,
  SkeletonRows,
  Text,
  YStack,
} from "@stillin/ui";
import { router } from "expo-router";
import { Fragment } from "react";

import {
  describeMatch,
  describeScheduleChange,
  formatScoreOrTime,
  getFixtureMark,
} from "@/lib/football/fixture-text";
import { useTeamLookup } from "@/lib/football/teams";
import type { TeamLookup } from "@/lib/football/teams";
import { groupBy } from "@/lib/group-by";
import { formatLongDate } from "@/lib/time/format";

interface FixtureListProps {
  fixtures: Fixture[];
  seasonId?: number;
  pickedFixtureId?: number | null;
}

interface FixtureItemProps {
  fixture: Fixture;
  isPicked: boolean;
  getTeam: TeamLookup;
}

function groupByDay(fixtures: Fixture[]): [string, Fixture[]][] {
  const sortedFixtures = [...fixtures];
  sortedFixtures.sort((first, second) => Date.parse(first.kickoff) - Date.parse(second.kickoff));
  return groupBy(sortedFixtures, ({ kickoff }) => formatLongDate(kickoff));
}

function FixtureItem({ fixture, isPicked, getTeam }: FixtureItemProps) {
  const centreText = formatScoreOrTime(fixture);
  const mark = getFixtureMark(fixture, isPicked);
  const scheduleChange = describeScheduleChange(fixture);
  const labelParts = [describeMatch(fixture, getTeam), centreText, mark?.label];

  return (
    <YStack>
      <FixtureRow
        home={getTeam(fixture.homeTeamId)}
        away={getTeam(fixture.awayTeamId)}
        centreText={centreText}
        caption={mark?.label}
        captionTone={mark?.tone}
        aria-label={labelParts.filter(Boolean).join(", ")}
        onPress={() => router.push(`/fixtures/${fixture.id}`)}
      />
      {scheduleChange && (
        <Text variant="caption" textAlign="center" marginTop={-6} paddingBottom="$2">
          {scheduleChange}
        </Text>
      )}
    </YStack>
  );
}

export function FixtureListSkeleton() {
  return (
    <>
      <Skeleton height={14} width={150} />
      <SkeletonRows count={7} shape="fixture" />
    </>
  );
}

/** Fixtures in kickoff order, grouped by day. A row opens the fixture's insights. */
export function FixtureList({ fixtures, seasonId, pickedFixtureId }: FixtureListProps) {
  const getTeam = useTeamLookup(seasonId);
  return groupByDay(fixtures).map(([day, dayFixtures]) => (
    <Fragment key={day}>
      <SectionLabel>{day}</SectionLabel>
      <ListGroup>
        {dayFixtures.map((fixture) => (
          <FixtureItem
            key={fixture.id}
            fixture={fixture}
            isPicked={fixture.id === pickedFixtureId}
            getTeam={getTeam}
          />
        ))}
      </ListGroup>
    </Fragment>
  ));
}
