import { useIsConnected } from "@stillin/api-client";
import type { Game } from "@stillin/api-client/games";
import { usePlan } from "@stillin/api-client/plans";
import type { MemberPlan } from "@stillin/api-client/plans";
import { IconCircle, ListGroup, ListRow } from "@stillin/ui";
import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import { useTranslation } from "react-i18next";

import { findWeekToOffer, getUnavailableReason } from "@/lib/planner/plan-status";
import { formatDateTime } from "@/lib/time/format";

import { usePlanEditor } from "./plan-editor";

interface OfferProps {
  game: Game;
  round: NonNullable<Game["nextRound"]>;
}

function OfferRow({ game, round, plan }: OfferProps & { plan: MemberPlan }) {
  const { t } = useTranslation("planner");
  const isConnected = useIsConnected();
  const { openEditor, editor } = usePlanEditor(game, plan);
  const week = findWeekToOffer(plan, round);

  return (
    <>
      {week && isConnected && (
        <ListGroup>
          <ListRow
            title={t("offer.title", { gameweek: week.gameweek })}
            subtitle={t("editor.subtitle", { time: formatDateTime(week.lockAt) })}
            leading={<IconCircle icon={CalendarPlus} tone="info" />}
            hasChevron
            onPress={() => openEditor(week.gameweek)}
          />
        </ListGroup>
      )}
      {editor}
    </>
  );
}

function OfferLoader(props: OfferProps) {
  const plan = usePlan(props.game.id).data;
  return plan ? <OfferRow {...props} plan={plan} /> : null;
}

/** Once the member has picked, offers to plan the next gameweek if it locks within a week. */
export function PlanAheadOffer({ game }: { game: Game }) {
  const round = game.nextRound;
  if (!round?.myPick || getUnavailableReason(game)) return null;
  return <OfferLoader game={game} round={round} />;
}
