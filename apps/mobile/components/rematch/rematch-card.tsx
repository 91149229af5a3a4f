import { isGameOver } from "@stillin/api-client/games";
import type { Game } from "@stillin/api-client/games";
import type { Invite } from "@stillin/api-client/invites";
import { useRematchInvite } from "@stillin/api-client/rematches";
import { Button, Card, IconCircle, Text, XStack, YStack } from "@stillin/ui";
import { router } from "expo-router";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import { useTranslation } from "react-i18next";

import { openOverHome } from "@/lib/navigation";
import { useHasPassed } from "@/lib/time/clock";

import { JoinRematchButton } from "./join-rematch-button";

function getRematchState(game: Game, invite: Invite | null, hasDeadlinePassed: boolean) {
  if (invite === null) return game.me.role === "organiser" ? "offer" : null;
  if (invite.refusal === "already_member") return "member";
  return invite.refusal === null && !hasDeadlinePassed ? "invite" : null;
}

function RematchPrompt({ game }: { game: Game }) {
  const { t } = useTranslation("organiser");
  const invite = useRematchInvite(game.id).data;
  const hasDeadlinePassed = useHasPassed(invite?.joinDeadline);
  const state = invite === undefined ? null : getRematchState(game, invite, hasDeadlinePassed);
  if (state === null) return null;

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
      {state === "invite" && <JoinRematchButton gameId={game.id} />}
      {state === "offer" && (
        <Button
          size="small"
          label={t("rematch.offer.action")}
          onPress={() => router.push(`/games/${game.id}/organiser/play-again`)}
        />
      )}
      {state === "member" && (
        <Button
          size="small"
          variant="secondary"
          label={t("rematch.member.action")}
          onPress={() => openOverHome(`/games/${invite?.gameId}`)}
        />
      )}
    </Card>
  );
}

/** "Play again" for the organiser of a game that is over, and the invite for its other members. */
export function RematchCard({ game }: { game: Game }) {
  return isGameOver(game) && <RematchPrompt game={game} />;
}
