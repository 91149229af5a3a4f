import { useLeagueTable, useUpcomingFixtures } from "@stillin/api-client/insights";
import type { LeagueTable, UpcomingFixtureList } from "@stillin/api-client/insights";
import { Button, HeroCard, HeroHeader, Screen, SectionHeading, XStack } from "@stillin/ui";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { BackHeader } from "@/components/common/back-header";
import { QueryState } from "@/components/common/query-state";
import { TeamsState } from "@/components/football/teams-state";
import { replaceComparedTeam, selectComparedTeams, SIDES } from "@/lib/football/comparison";
import type { Side, TeamIdPair } from "@/lib/football/comparison";
import { useTeamLookup } from "@/lib/football/teams";

import { HeroTeam } from "./hero-team";
import { InsightsSkeleton } from "./insights-skeleton";
import { NextFixtures } from "./next-fixtures";
import { ForecastBasis, PlanningAidBadge } from "./planning-aid";
import { StatisticsComparison } from "./statistics-comparison";
import { TeamSelectSheet } from "./team-select-sheet";

interface CompareScreenProps {
  initialTeamIds: TeamIdPair;
  seasonId?: number;
}

interface ComparisonProps extends CompareScreenProps {
  table: LeagueTable;
  upcoming: UpcomingFixtureList;
}

function Comparison({ initialTeamIds, seasonId, table, upcoming }: ComparisonProps) {
  const { t } = useTranslation("insights");
  const getTeam = useTeamLookup(seasonId);
  const [requestedIds, setRequestedIds] = useState(initialTeamIds);
  const [editedSide, setEditedSide] = useState<Side | null>(null);
  const statistics = selectComparedTeams(table.items, requestedIds);
  const teamIds = { left: statistics.left.teamId, right: statistics.right.teamId };

  return (
    <>
      <HeroCard>
        <HeroHeader title={t("compare.sideBySide")} trailing={<PlanningAidBadge />} />
        <XStack gap="$3">
          {SIDES.map((side) => (
            <HeroTeam key={side} team={getTeam(teamIds[side])}>
              <Button
                variant="secondary"
                size="small"
                label={t("compare.change")}
                trailingIcon={ChevronDown}
                aria-label={t("compare.changeTeam", { team: getTeam(teamIds[side]).name })}
                onPress={() => setEditedSide(side)}
              />
            </HeroTeam>
          ))}
        </XStack>
      </HeroCard>
      <SectionHeading title={t("compare.heading")} caption={t("compare.caption")} />
      <NextFixtures teamIds={teamIds} fixtures={upcoming.items} getTeam={getTeam} />
      <StatisticsComparison {...statistics} />
      <ForecastBasis source={upcoming} />
      <TeamSelectSheet
        teams={table.items.map(({ teamId }) => getTeam(teamId))}
        selectedTeamId={editedSide && teamIds[editedSide]}
        onClose={() => setEditedSide(null)}
        onSelect={(teamId) => {
          if (editedSide) setRequestedIds(replaceComparedTeam(teamIds, editedSide, teamId));
          setEditedSide(null);
        }}
      />
    </>
  );
}

export function CompareScreen(props: CompareScreenProps) {
  const { t } = useTranslation("insights");
  const tableQuery = useLeagueTable(props.seasonId);
  const upcomingQuery = useUpcomingFixtures(props.seasonId);
  const stateProps = { namespace: "insights", skeleton: <InsightsSkeleton /> } as const;

  return (
    <Screen
      header={<BackHeader title={t("compare.title")} />}
      onRefresh={() => Promise.all([tableQuery.refetch(), upcomingQuery.refetch()])}
    >
      <QueryState query={upcomingQuery} {...stateProps}>
        {(upcoming) => (
          <QueryState query={tableQuery} hasBanner={false} {...stateProps}>
            {(table) => (
              <TeamsState seasonId={props.seasonId} {...stateProps}>
                <Comparison {...props} table={table} upcoming={upcoming} />
              </TeamsState>
            )}
          </QueryState>
        )}
      </QueryState>
    </Screen>
  );
}
