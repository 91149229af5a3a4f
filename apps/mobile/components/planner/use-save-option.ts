import type { Game } from "@stillin/api-client/games";
import { useSavePlan } from "@stillin/api-client/plans";
import type { MemberPlan } from "@stillin/api-client/plans";
import { useTranslation } from "react-i18next";

import { useTeamLookup } from "@/lib/football/teams";
import type { PlanOption } from "@/lib/planner/plan-options";
import { useErrorToast } from "@/lib/use-error-toast";

import { usePlanFeedback } from "./use-plan-feedback";

/** Saves one gameweek's plan and reports the outcome. The caller renders `fallbackDialog`. */
export function useSaveOption(game: Game, plan: MemberPlan, onDone?: () => void) {
  const { t } = useTranslation("planner");
  const getTeam = useTeamLookup(game.seasonId);
  const savePlan = useSavePlan(game.id);
  const showError = useErrorToast("planner");
  const { confirmSave, fallbackDialog } = usePlanFeedback(game.id, plan, onDone);

  function saveOption(gameweek: number, { teamId, fixture }: PlanOption): void {
    // Unlike the callbacks of mutate(), the promise also settles after a later call has started.
    savePlan
      .mutateAsync({ gameweek, teamId, fixtureId: fixture?.id ?? null })
      .then(() => confirmSave(t("saved", { team: getTeam(teamId).name, gameweek })), showError);
  }

  return { saveOption, isSaving: savePlan.isPending, fallbackDialog };
}
