import { isGameOver, useGames } from "@stillin/api-client/games";
import type { Game } from "@stillin/api-client/games";
import { useJoinRematch } from "@stillin/api-client/rematches";
import { Banner, Button, Card, IconCircle, Text, useToast, XStack, YStack } from "@stillin/ui";
import { router } from "expo-router";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import { useTranslation } from "react-i18next";

import { getErrorMessage } from "@/lib/error-messages";
import { openOverHome } from "@/lib/navigation";

/** `rematch` is the new game, if the user is a member of it. */
function getRematchState(game: Game, rematch: Game | undefined) {
  if (rematch && rematch.state !== "cancelled") return "member";
  if (game.rematchGameId !== null && !rematch) return "invite";
  return game.me.role === "organiser" ? "offer" : null;
}

function RematchPrompt({ game }: { game: Game }) {
  const { t } = useTranslation("organiser");
  const { showToast } = useToast();
  const joinRematch = useJoinRematch(game.id);
  const rematch = useGames().data?.find(({ id }) => id === game.rematchGameId);
  const state = getRematchState(game, rematch);
  if (state === null) return null;

  const actions = {
    offer: () => router.push(`/games/${game.id}/organiser/play-again`),
    member: () => openOverHome(`/games/${game.rematchGameId}`),
    invite: () =>
      joinRematch.mutate(undefined, {
        onSuccess: ({ id, name }) => {
          showToast(t("rematch.joined", { name }));
          openOverHome(`/games/${id}`);
        },
      }),
  };

  return (
    <Card>
      <XStack gap="$3" alignItems="center">
        <IconCircle icon={RotateCcw} tone="success" />
        <YStack flex={1} gap={2}>
          <Text role="heading" variant="heading">
            {t(`rematch.${state}.title`)}
          </Text>
          <Text variant="caption">{t(`rematch.${state}.body`, { name: game.organiserName })}</Text>
        </YStack>
      </XStack>
      {joinRematch.isError && (
        <Banner tone="danger" message={getErrorMessage(joinRematch.error, "organiser")} />
      )}
      <Button
        size="small"
        variant={state === "member" ? "secondary" : "primary"}
        label={t(`rematch.${state}.action`)}
        loading={joinRematch.isPending}
        onPress={actions[state]}
      />
    </Card>
  );
}

/** "Play again" for the organiser of a game that is over, and the invite for its other members. */
export function RematchCard({ game }: { game: Game }) {
  return isGameOver(game) && <RematchPrompt game={game} />;
}
