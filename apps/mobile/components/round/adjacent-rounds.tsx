import type { Game } from "@stillin/api-client/games";
import {
  Card,
  IconCircle,
  ListGroup,
  ListRow,
  Shirt,
  SplitRow,
  Text,
  XStack,
  YStack,
} from "@stillin/ui";
import { router } from "expo-router";
import ListChecks from "lucide-react-native/icons/list-checks";
import { useTranslation } from "react-i18next";

import { Countdown } from "@/components/common/countdown";
import { OfflineHint, PickButton } from "@/components/pick/pick-button";
import { useTeamLookup } from "@/lib/football/teams";
import { getResultKind } from "@/lib/game/hero-state";
import type { LatestRound } from "@/lib/game/hero-state";
import { canPlay } from "@/lib/game/pick-window";
import { describeOwnPick } from "@/lib/game/status-text";

import type { PickPanelProps } from "./pick-panel";

const MIN_SUMMARY_WIDTH = 120;

/** The next gameweek's pick, while the hero shows a round that has not settled. */
export function NextRoundCard({ game, pickWindow, onPick }: PickPanelProps) {
  const { t } = useTranslation("game");
  const getTeam = useTeamLookup(game.seasonId);
  const { gameweek, closesAt, pick, needsPick } = pickWindow;
  const team = pick?.teamId ? getTeam(pick.teamId) : null;
  const pickedTitle = t(needsPick ? "next.postponed" : "next.picked", {
    gameweek,
    team: team?.name,
  });

  return (
    <Card>
      <SplitRow>
        <XStack alignItems="center" gap={10} flexGrow={1} flexBasis={MIN_SUMMARY_WIDTH}>
          {team && <Shirt shirt={team.shirt} />}
          <YStack flex={1}>
            <Text variant="strong">{team ? pickedTitle : t("next.open", { gameweek })}</Text>
            <Countdown
              target={closesAt}
              isCompact
              variant="caption"
              formatText={(duration) => t("next.locksIn", { duration })}
            />
          </YStack>
        </XStack>
        <PickButton
          size="small"
          variant={needsPick && !game.repick ? "primary" : "secondary"}
          pickWindow={pickWindow}
          onPress={() => onPick(gameweek)}
        />
      </SplitRow>
      <OfflineHint />
    </Card>
  );
}

interface LatestRoundLinkProps {
  game: Game;
  round: LatestRound;
  /** False if the hero already states the member's result. */
  hasResult: boolean;
}

/** Links to the last locked round, while the screen is about the next one. */
export function LatestRoundLink({ game, round, hasResult }: LatestRoundLinkProps) {
  const { t } = useTranslation("game");
  const getTeam = useTeamLookup(game.seasonId);
  const { gameweek, myPick, state } = round;
  const isPersonal = hasResult && canPlay(game);
  const result = isPersonal ? getResultKind(round) : null;
  const title = result
    ? t("latest.result", { gameweek, result: t(`roundResult.${result}.title`) })
    : t(state === "locked" ? "latest.unsettled" : "latest.settled", { gameweek });

  return (
    <ListGroup>
      <ListRow
        title={title}
        subtitle={isPersonal && myPick ? describeOwnPick(myPick, getTeam) : t("latest.hint")}
        leading={
          <IconCircle icon={ListChecks} tone={result === "lifeLost" ? "warning" : "success"} />
        }
        hasChevron
        onPress={() => router.push(`/games/${game.id}/rounds/${gameweek}`)}
      />
    </ListGroup>
  );
}
