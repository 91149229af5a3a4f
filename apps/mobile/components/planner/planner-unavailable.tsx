import { Button, EmptyState, ScreenScroll } from "@stillin/ui";
import { router } from "expo-router";
import CalendarOff from "lucide-react-native/icons/calendar-off";
import { useTranslation } from "react-i18next";

import type { UnavailableReason } from "@/lib/planner/plan-status";

export function PlannerUnavailable({ reason }: { reason: UnavailableReason }) {
  const { t } = useTranslation("planner");
  return (
    <ScreenScroll>
      <EmptyState
        icon={CalendarOff}
        title={t(`unavailable.${reason}.title`)}
        message={t(`unavailable.${reason}.message`)}
      >
        <Button
          variant="secondary"
          label={t("unavailable.action")}
          onPress={() => router.dismissTo("/fixtures")}
        />
      </EmptyState>
    </ScreenScroll>
  );
}
