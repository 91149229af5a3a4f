import type { Game } from "@stillin/api-client/games";
import { Button } from "@stillin/ui";
import { useTranslation } from "react-i18next";

import { canPlay } from "@/lib/game/pick-window";
import { dismissExplanation, useNotificationPermission } from "@/lib/notifications/permission";
import { useNotificationStore } from "@/lib/notifications/store";

import { PermissionExplanation } from "./permission-explanation";

/** Shown until it is answered, if the user picks in one of `games`. It blocks no other task. */
export function PermissionCard({ games }: { games: Game[] }) {
  const { t } = useTranslation("settings");
  const permission = useNotificationPermission();
  const isAnswered = useNotificationStore((state) => state.explanationAnswer !== null);
  if (!games.some(canPlay) || isAnswered || permission !== "undetermined") return null;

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
