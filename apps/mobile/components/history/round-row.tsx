import type { RoundSummary } from "@stillin/api-client/rounds";
import { Badge, IconCircle, ListRow, Shirt, Text } from "@stillin/ui";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import { useTranslation } from "react-i18next";

import { describePickResult } from "@/lib/football/pick-text";
import type { OutcomeBadge } from "@/lib/football/pick-text";
import type { TeamLookup } from "@/lib/football/teams";
import { i18n } from "@/lib/i18n";

const LEADING_SIZE = 32;

function getRoundBadge(round: RoundSummary): OutcomeBadge {
  if (round.state === "void") return { label: i18n.t("history:state.void"), tone: "neutral" };
  if (round.isOverdue) return { label: i18n.t("history:state.overdue"), tone: "warning" };
  if (round.state !== "settled") return { label: i18n.t("history:state.locked"), tone: "info" };
  if (round.isAllOut) return { label: i18n.t("history:state.allOut"), tone: "warning" };
  return round.outCount === 0
    ? { label: i18n.t("history:state.noneOut"), tone: "success" }
    : { label: i18n.t("history:state.out", { outCount: round.outCount }), tone: "danger" };
}

function describeRound({ state, myPick, enteredCount }: RoundSummary, getTeam: TeamLookup) {
  if (state === "void") return i18n.t("history:rounds.void");
  if (myPick === null) return i18n.t("history:rounds.entered", { count: enteredCount });
  return describePickResult(myPick, myPick.fixture, getTeam);
}

interface RoundRowProps {
  round: RoundSummary;
  getTeam: TeamLookup;
  onPress: () => void;
}

export function RoundRow({ round, getTeam, onPress }: RoundRowProps) {
  const { t } = useTranslation("history");
  const teamId = round.myPick?.teamId ?? null;
  return (
    <ListRow
      title={t("gameweek", { gameweek: round.gameweek })}
      subtitle={describeRound(round, getTeam)}
      leading={
        teamId === null ? (
          <IconCircle icon={CalendarDays} size={LEADING_SIZE} />
        ) : (
          <Shirt
            shirt={getTeam(teamId).shirt}
            size={LEADING_SIZE}
            isGreyed={round.state === "void"}
          />
        )
      }
      trailing={<Badge {...getRoundBadge(round)} />}
      hasChevron
      onPress={onPress}
    >
      {round.hasPendingCorrection && (
        <Text variant="caption" weight="bold" color="$warning">
          {t("rounds.corrected")}
        </Text>
      )}
    </ListRow>
  );
}
