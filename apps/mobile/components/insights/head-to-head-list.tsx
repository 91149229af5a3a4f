import type { FixtureInsights, PastMatch } from "@stillin/api-client/insights";
import { Button, Card, FixtureRow, ListGroup, SectionHeading, Text } from "@stillin/ui";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { describeMatch, formatScore } from "@/lib/football/fixture-text";
import type { TeamLookup } from "@/lib/football/teams";

const COLLAPSED_MATCH_COUNT = 3;

function MeetingRow({ match, getTeam }: { match: PastMatch; getTeam: TeamLookup }) {
  const score = formatScore(match.homeGoals, match.awayGoals);
  const month = format(parseISO(match.playedOn), "MMM yyyy");
  return (
    <FixtureRow
      home={getTeam(match.homeTeamId)}
      away={getTeam(match.awayTeamId)}
      centreText={score}
      caption={month}
      aria-label={[describeMatch(match, getTeam), score, month].join(", ")}
    />
  );
}

type HeadToHeadListProps = Pick<FixtureInsights, "fixture" | "headToHead"> & {
  getTeam: TeamLookup;
};

export function HeadToHeadList({ fixture, headToHead, getTeam }: HeadToHeadListProps) {
  const { t } = useTranslation("insights");
  const [isExpanded, setIsExpanded] = useState(false);
  const { matches, homeTeamWinCount, drawCount, awayTeamWinCount } = headToHead;

  if (matches.length === 0) {
    return (
      <>
        <SectionHeading title={t("headToHead.title")} />
        <Card>
          <Text color="$muted">{t("headToHead.none")}</Text>
        </Card>
      </>
    );
  }

  const visibleMatches = isExpanded ? matches : matches.slice(0, COLLAPSED_MATCH_COUNT);
  const totals = [
    t("headToHead.wins", { count: homeTeamWinCount, team: getTeam(fixture.homeTeamId).shortName }),
    t("headToHead.draws", { count: drawCount }),
    t("headToHead.wins", { count: awayTeamWinCount, team: getTeam(fixture.awayTeamId).shortName }),
  ];
  return (
    <>
      <SectionHeading title={t("headToHead.title")} caption={totals.join(" · ")} />
      <ListGroup>
        {visibleMatches.map((match) => (
          <MeetingRow key={match.playedOn} match={match} getTeam={getTeam} />
        ))}
        {visibleMatches.length < matches.length && (
          <Button
            variant="ghost"
            size="small"
            label={t("headToHead.showAll", { count: matches.length })}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </ListGroup>
    </>
  );
}
