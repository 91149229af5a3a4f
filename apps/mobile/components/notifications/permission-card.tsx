import { useGames } from "@stillin/api-client/games";
import { Button } from "@stillin/ui";
import { useTranslation } from "react-i18next";

import { dismissExplanation, useNotificationPermission } from "@/lib/notifications/permission";
import { useNotificationStore } from "@/lib/notifications/store";

import { PermissionExplanation } from "./permission-explanation";

/** Shown from the user's first game until it is answered. Inline, so it blocks no other task. */
export function PermissionCard() {
  const { t } = useTranslation("settings");
  const hasGame = Boolean(useGames().data?.length);
  const permission = useNotificationPermission();
  const isAnswered = useNotificationStore((state) => state.explanationAnswer !== null);
  if (!hasGame || isAnswered || permission !== "undetermined") return null;

  return (
    <PermissionExplanation>
      <Button
        variant="ghost"
        size="small"
        label={t("permission.dismiss")}
        onPress={dismissExplanation}
      />
    </PermissionExplanation>
  );
}
