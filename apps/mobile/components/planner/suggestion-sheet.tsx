import { useIsConnected } from "@stillin/api-client";
import type { Game } from "@stillin/api-client/games";
import { useUpcomingFixtures } from "@stillin/api-client/insights";
import { useAcceptSuggestion } from "@stillin/api-client/plans";
import type { MemberPlan, PlanSuggestion, SuggestedWeek } from "@stillin/api-client/plans";
import {
  Badge,
  Button,
  HeroCard,
  HeroHeader,
  ListGroup,
  ListRow,
  Sheet,
  Shirt,
  Text,
  useIsCompact,
  XStack,
  YStack,
} from "@stillin/ui";
import { useTranslation } from "react-i18next";

import { PlanningAidBadge } from "@/components/insights/planning-aid";
import { describeOpponent } from "@/lib/football/fixture-text";
import { formatProbability } from "@/lib/football/forecast";
import { useTeamLookup } from "@/lib/football/teams";
import { useErrorToast } from "@/lib/use-error-toast";

import { GameweekLabel } from "./gameweek-label";
import { usePlanFeedback } from "./use-plan-feedback";

interface SuggestionProps {
  game: Game;
  suggestion: PlanSuggestion;
}

function SurvivalHero({ game, suggestion }: SuggestionProps) {
  const { t } = useTranslation("planner");
  const { survivalProbability, items } = suggestion;
  const { livesLeft } = game.me;
  const notes = [
    t(`suggestion.drawRule.${game.drawRule}`),
    livesLeft > 0 && t("suggestion.lives", { count: livesLeft }),
  ];

  return (
    <HeroCard>
      <HeroHeader title={t("suggestion.survival")} trailing={<PlanningAidBadge />} />
      {survivalProbability === null ? (
        <Text>{t("suggestion.unplayable")}</Text>
      ) : (
        <YStack gap="$1">
          <XStack flexWrap="wrap" alignItems="baseline" columnGap="$2">
            <Text variant="countdown">{formatProbability(survivalProbability)}</Text>
            <Text>{t("suggestion.through", { gameweek: items.at(-1)?.gameweek })}</Text>
          </XStack>
          <Text variant="caption">{notes.filter(Boolean).join(" ")}</Text>
        </YStack>
      )}
    </HeroCard>
  );
}

function WeekRow({ week, seasonId }: { week: SuggestedWeek; seasonId: number }) {
  const { t } = useTranslation("planner");
  const getTeam = useTeamLookup(seasonId);
  const isCompact = useIsCompact();
  const fixtures = useUpcomingFixtures(seasonId).data?.items;
  const { gameweek, survivalProbability } = week;
  const choice = week.pick ?? week.plan;
  const label = <GameweekLabel gameweek={gameweek} width={50} />;
  if (!choice) return <ListRow leading={label} variant="setting" title={t("suggestion.bye")} />;

  const team = getTeam(choice.teamId);
  const fixture = fixtures?.find(({ id }) => id === choice.fixtureId);
  return (
    <ListRow
      title={team.name}
      subtitle={fixture && describeOpponent(fixture, team.id, getTeam)}
      leading={
        <XStack
          flexDirection={isCompact ? "column" : "row"}
          alignItems="center"
          columnGap={6}
          marginLeft={-4}
        >
          {label}
          <Shirt shirt={team.shirt} size={32} />
        </XStack>
      }
      trailing={
        survivalProbability === null ? (
          <Badge tone="warning" label={t("clash")} />
        ) : (
          <YStack alignItems="flex-end">
            <Text variant="strong">{formatProbability(survivalProbability)}</Text>
            <Text variant="micro" color={week.isSuggested ? "$accent" : "$muted"}>
              {week.isSuggested
                ? t("suggestion.suggested")
                : t(week.pick ? "suggestion.picked" : "suggestion.planned")}
            </Text>
          </YStack>
        )
      }
    />
  );
}

export function SuggestionSheet(
  props: SuggestionProps & { plan: MemberPlan; onClose: () => void },
) {
  const { game, plan, suggestion, onClose } = props;
  const { t } = useTranslation(["planner", "common"]);
  const isConnected = useIsConnected();
  const showError = useErrorToast("planner");
  const accept = useAcceptSuggestion(game.id);
  const { confirmSave, fallbackDialog } = usePlanFeedback(game.id, plan, onClose);

  function acceptSuggestion(): void {
    accept.mutateAsync(suggestion).then(() => confirmSave(t("suggestion.accepted")), showError);
  }

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t("suggestion.title")}
      subtitle={t("suggestion.subtitle")}
      closeLabel={t("common:actions.close")}
      dialog={fallbackDialog}
      footer={
        <>
          <XStack gap="$2">
            <Button grow variant="secondary" label={t("suggestion.discard")} onPress={onClose} />
            <Button
              grow
              label={t("suggestion.accept")}
              disabled={!isConnected}
              loading={accept.isPending}
              onPress={acceptSuggestion}
            />
          </XStack>
          {!isConnected && (
            <Text variant="caption" textAlign="center">
              {t("common:connectToPick")}
            </Text>
          )}
        </>
      }
    >
      <SurvivalHero game={game} suggestion={suggestion} />
      <ListGroup>
        {suggestion.items.map((week) => (
          <WeekRow key={week.gameweek} week={week} seasonId={game.seasonId} />
        ))}
      </ListGroup>
    </Sheet>
  );
}
