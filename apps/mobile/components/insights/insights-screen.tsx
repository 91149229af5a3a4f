import { useFixtureInsights } from "@stillin/api-client/insights";
import type { FixtureInsights } from "@stillin/api-client/insights";
import { Button, Screen } from "@stillin/ui";
import { router } from "expo-router";
import Columns2 from "lucide-react-native/icons/columns-2";
import { useTranslation } from "react-i18next";

import { BackHeader } from "@/components/common/back-header";
import { QueryState } from "@/components/common/query-state";
import { TeamsState } from "@/components/football/teams-state";
import { useTeamLookup } from "@/lib/football/teams";

import { HeadToHeadList } from "./head-to-head-list";
import { InsightsSkeleton } from "./insights-skeleton";
import { MatchHero } from "./match-hero";
import { ForecastBasis } from "./planning-aid";
import { StatisticsComparison } from "./statistics-comparison";

function InsightsContent({ insights }: { insights: FixtureInsights }) {
  const { t } = useTranslation("insights");
  const { fixture, forecast, home, away, seasonId } = insights;
  const getTeam = useTeamLookup(seasonId);

  return (
    <>
      <MatchHero fixture={fixture} forecast={forecast} getTeam={getTeam} />
      <StatisticsComparison left={home} right={away} />
      <HeadToHeadList fixture={fixture} headToHead={insights.headToHead} getTeam={getTeam} />
      <Button
        variant="secondary"
        icon={Columns2}
        label={t("compare.open")}
        onPress={() =>
          router.push(`/compare?left=${home.teamId}&right=${away.teamId}&seasonId=${seasonId}`)
        }
      />
      {forecast && <ForecastBasis source={insights} />}
    </>
  );
}

export function InsightsScreen({ fixtureId }: { fixtureId: number }) {
  const { t } = useTranslation("insights");
  const query = useFixtureInsights(fixtureId);
  return (
    <Screen header={<BackHeader title={t("title")} />} onRefresh={query.refetch}>
      <QueryState query={query} namespace="insights" skeleton={<InsightsSkeleton />}>
        {(insights) => (
          <TeamsState seasonId={insights.seasonId} skeleton={<InsightsSkeleton />}>
            <InsightsContent insights={insights} />
          </TeamsState>
        )}
      </QueryState>
    </Screen>
  );
}
