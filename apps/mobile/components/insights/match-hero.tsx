import type { FixtureInsights, MatchForecast } from "@stillin/api-client/insights";
import {
  COMPACT_FONT_SCALE,
  HeroCard,
  HeroHeader,
  ProbabilityBar,
  SplitRow,
  Strong,
  Text,
  XStack,
  YStack,
} from "@stillin/ui";
import { useTranslation } from "react-i18next";

import { formatScore } from "@/lib/football/fixture-text";
import { formatProbability } from "@/lib/football/forecast";
import type { TeamLookup } from "@/lib/football/teams";
import { formatDate, formatTime } from "@/lib/time/format";

import { HeroTeam } from "./hero-team";
import { PlanningAidBadge } from "./planning-aid";

const OUTCOMES = ["home", "draw", "away"] as const;

interface ForecastBarProps {
  forecast: MatchForecast;
  homeTeam: string;
  awayTeam: string;
}

function ForecastBar({ forecast, homeTeam, awayTeam }: ForecastBarProps) {
  const { t } = useTranslation("insights");
  const { homeWinProbability: home, drawProbability: draw, awayWinProbability: away } = forecast;
  const chances = {
    home: formatProbability(home),
    // The remainder of the other two, so that the rounded figures total 100.
    draw: formatProbability(1 - (Math.round(home * 100) + Math.round(away * 100)) / 100),
    away: formatProbability(away),
  };
  return (
    <YStack gap="$2">
      <ProbabilityBar
        home={home}
        draw={draw}
        away={away}
        label={t("match.chances", { ...chances, homeTeam, awayTeam })}
      />
      <SplitRow aria-hidden>
        {OUTCOMES.map((outcome) => (
          <Text
            key={outcome}
            variant="callout"
            weight="medium"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            <Strong>{chances[outcome]}</Strong> {t(`match.${outcome}`)}
          </Text>
        ))}
      </SplitRow>
    </YStack>
  );
}

type MatchHeroProps = Pick<FixtureInsights, "fixture" | "forecast"> & { getTeam: TeamLookup };

export function MatchHero({ fixture, forecast, getTeam }: MatchHeroProps) {
  const { t } = useTranslation("insights");
  const { kickoff, status, homeGoals, awayGoals } = fixture;
  const homeTeam = getTeam(fixture.homeTeamId);
  const awayTeam = getTeam(fixture.awayTeamId);
  const hasStarted = status === "live" || status === "finished";

  return (
    <HeroCard>
      <HeroHeader
        title={kickoff ? `${formatDate(kickoff)} · ${formatTime(kickoff)}` : t("match.undated")}
        trailing={<PlanningAidBadge />}
      />
      <XStack alignItems="flex-start" gap="$1" paddingTop="$1">
        <HeroTeam team={homeTeam} />
        <YStack minWidth={56} minHeight={84} alignItems="center" justifyContent="center">
          {hasStarted && homeGoals !== null && awayGoals !== null ? (
            <Text variant="title">{formatScore(homeGoals, awayGoals)}</Text>
          ) : (
            <Text variant="strong" color="$muted">
              {t("match.versus")}
            </Text>
          )}
          {status !== "scheduled" && (
            <Text variant="micro" color={status === "postponed" ? "$warning" : "$accent"}>
              {t(`match.status.${status}`)}
            </Text>
          )}
        </YStack>
        <HeroTeam team={awayTeam} />
      </XStack>
      {forecast && hasStarted && <Text variant="label">{t("match.beforeKickoff")}</Text>}
      {forecast && (
        <ForecastBar forecast={forecast} homeTeam={homeTeam.name} awayTeam={awayTeam.name} />
      )}
    </HeroCard>
  );
}
