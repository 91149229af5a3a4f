import { useJoinRematch } from "@stillin/api-client/rematches";
import { Button, useToast } from "@stillin/ui";
import { useTranslation } from "react-i18next";

import { openOverHome } from "@/lib/navigation";
import { useErrorToast } from "@/lib/use-error-toast";

/** Joins and opens the game that follows the ended game `gameId`, in one tap (rule 6.8). */
export function JoinRematchButton({ gameId }: { gameId: string }) {
  const { t } = useTranslation("organiser");
  const { showToast } = useToast();
  const showError = useErrorToast("organiser");
  const joinRematch = useJoinRematch(gameId);

  function joinGame() {
    // Unlike the callbacks of mutate(), the promise also settles after a refetch unmounts this.
    joinRematch.mutateAsync().then(({ id, name }) => {
      showToast(t("rematch.joined", { name }));
      openOverHome(`/games/${id}`);
    }, showError);
  }

  return (
    <Button
      size="small"
      label={t("rematch.invite.action")}
      loading={joinRematch.isPending}
      onPress={joinGame}
    />
  );
}
