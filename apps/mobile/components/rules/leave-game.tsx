import type { Game } from "@stillin/api-client/games";
import { useLeaveGame } from "@stillin/api-client/membership";
import { Button, ConfirmDialog, useToast } from "@stillin/ui";
import { router } from "expo-router";
import LogOut from "lucide-react-native/icons/log-out";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { getErrorMessage } from "@/lib/error-messages";
import { useHasPassed } from "@/lib/time/clock";
import { formatDateTime } from "@/lib/time/format";

/** Offered to a player while the game is open (rule 1.5). */
export function LeaveGame({ game }: { game: Game }) {
  const { t } = useTranslation("rules");
  const { showToast } = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const leaveGame = useLeaveGame(game.id, () => {
    setIsConfirming(false);
    router.dismissTo("/");
    showToast(t("leave.done", { name: game.name }));
  });
  const hasDeadlinePassed = useHasPassed(game.joinDeadline);
  const isPlayer = game.me.role === "player" && game.me.status !== "removed";
  if (!isPlayer || game.state !== "open" || hasDeadlinePassed) return null;

  return (
    <>
      <Button
        variant="ghostDestructive"
        icon={LogOut}
        label={t("leave.action")}
        onPress={() => {
          leaveGame.reset();
          setIsConfirming(true);
        }}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        variant="destructive"
        title={t("leave.title", { name: game.name })}
        message={t("leave.message", { deadline: formatDateTime(game.joinDeadline) })}
        confirmLabel={t("leave.confirm")}
        cancelLabel={t("leave.cancel")}
        loading={leaveGame.isPending}
        error={leaveGame.isError ? getErrorMessage(leaveGame.error, "rules") : undefined}
        onConfirm={() => leaveGame.mutate()}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
