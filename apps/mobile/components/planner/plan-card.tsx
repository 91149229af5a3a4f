import { useIsConnected } from "@stillin/api-client";
import type { Game } from "@stillin/api-client/games";
import { useSetPlanFallback } from "@stillin/api-client/plans";
import type { MemberPlan } from "@stillin/api-client/plans";
import {
  Banner,
  Button,
  ListGroup,
  SectionHeading,
  SplitRow,
  SwitchRow,
  Text,
  YStack,
} from "@stillin/ui";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";

import { Countdown } from "@/components/common/countdown";
import { useTeamLookup } from "@/lib/football/teams";
import { formatList } from "@/lib/name-list";
import { useHasPassed } from "@/lib/time/clock";
import { useErrorToast } from "@/lib/use-error-toast";

import { PlanStrip } from "./plan-strip";
import { SuggestButton } from "./suggest-button";

const MIN_SUMMARY_WIDTH = 130;

interface PlanCardProps {
  game: Game;
  plan: MemberPlan;
  onEditWeek: (gameweek: number) => void;
}

function CurrentRoundRow({ game, round }: { game: Game; round: NonNullable<Game["nextRound"]> }) {
  const { t } = useTranslation("planner");
  const isConnected = useIsConnected();
  const getTeam = useTeamLookup(game.seasonId);
  const { fontScale } = useWindowDimensions();
  const teamId = round.myPick?.teamId;

  return (
    <SplitRow paddingHorizontal={14} paddingVertical={10}>
      <YStack flexGrow={1} flexShrink={1} flexBasis={MIN_SUMMARY_WIDTH * fontScale}>
        <Text variant="strong">
          {teamId ? t("round.picked", { team: getTeam(teamId).name }) : t("round.notPicked")}
        </Text>
        <Countdown
          target={round.lockAt}
          isCompact
          variant="caption"
          formatText={(duration) => t("round.locksIn", { gameweek: round.gameweek, duration })}
        />
      </YStack>
      {!teamId && (
        <Button
          size="small"
          label={t("round.makePick")}
          disabled={!isConnected}
          onPress={() => router.navigate(`/games/${game.id}?pick=1`)}
        />
      )}
    </SplitRow>
  );
}

function FallbackSwitch({ game, plan }: Omit<PlanCardProps, "onEditWeek">) {
  const { t } = useTranslation("planner");
  const isConnected = useIsConnected();
  const showError = useErrorToast("planner");
  const setFallback = useSetPlanFallback(game.id);
  return (
    <SwitchRow
      title={t("fallback.label")}
      subtitle={t("fallback.hint")}
      value={setFallback.isPending ? setFallback.variables : plan.usesPlanFallback}
      disabled={!isConnected}
      onValueChange={(value) => {
        if (!setFallback.isPending) setFallback.mutate(value, { onError: showError });
      }}
    />
  );
}

export function PlanCard({ game, plan, onEditWeek }: PlanCardProps) {
  const { t } = useTranslation(["planner", "common"]);
  const isConnected = useIsConnected();
  const isRoundLocked = useHasPassed(game.nextRound?.lockAt);
  const clashGameweeks = plan.items
    .filter(({ clashes }) => clashes.length > 0)
    .map(({ gameweek }) => gameweek);
  const [firstClashGameweek] = clashGameweeks;

  return (
    <>
      <ListGroup>
        <YStack gap="$2" paddingVertical="$3">
          <YStack paddingHorizontal={14}>
            <SectionHeading
              title={t("title")}
              trailing={<SuggestButton game={game} plan={plan} />}
            />
          </YStack>
          <PlanStrip
            weeks={plan.items}
            seasonId={game.seasonId}
            disabled={!isConnected}
            onPress={onEditWeek}
          />
          {!isConnected && (
            <Text variant="callout" color="$warning" textAlign="center">
              {t("common:connectToPick")}
            </Text>
          )}
        </YStack>
        {game.nextRound && !isRoundLocked && <CurrentRoundRow game={game} round={game.nextRound} />}
        <FallbackSwitch game={game} plan={plan} />
      </ListGroup>
      {firstClashGameweek !== undefined && (
        <Banner
          tone="warning"
          message={t("clashes.summary", {
            count: clashGameweeks.length,
            gameweeks: formatList(clashGameweeks.map(String)),
          })}
          action={{ label: t("clashes.review"), onPress: () => onEditWeek(firstClashGameweek) }}
        />
      )}
    </>
  );
}
