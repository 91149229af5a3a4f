import { useSetPlanFallback } from "@stillin/api-client/plans";
import type { MemberPlan } from "@stillin/api-client/plans";
import { ConfirmDialog, useToast } from "@stillin/ui";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useAdapters } from "@/lib/adapters/context";
import { getErrorMessage } from "@/lib/error-messages";

/**
 * Confirms a saved plan, then calls `onDone`. After the member's first plan it asks, in
 * `fallbackDialog`, whether to enable the plan fallback, and calls `onDone` on the answer.
 */
export function usePlanFeedback(gameId: string, plan: MemberPlan, onDone?: () => void) {
  const { t } = useTranslation("planner");
  const { showToast } = useToast();
  const { haptics } = useAdapters();
  const setFallback = useSetPlanFallback(gameId);
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  /** Must be the instance from the render before the save, where `plan.hasPlanned` is false. */
  function confirmSave(message: string): void {
    haptics.playSelection();
    showToast(message);
    if (plan.hasPlanned || plan.usesPlanFallback) onDone?.();
    else setIsDialogOpen(true);
  }

  function closeDialog(): void {
    setIsDialogOpen(false);
    onDone?.();
  }

  const fallbackDialog = (
    <ConfirmDialog
      isOpen={isDialogOpen}
      title={t("fallback.question")}
      message={t("fallback.explanation")}
      confirmLabel={t("fallback.confirm")}
      cancelLabel={t("fallback.decline")}
      loading={setFallback.isPending}
      error={setFallback.error ? getErrorMessage(setFallback.error, "planner") : undefined}
      onConfirm={() => setFallback.mutate(true, { onSuccess: closeDialog })}
      onCancel={closeDialog}
    />
  );
  return { confirmSave, fallbackDialog };
}
