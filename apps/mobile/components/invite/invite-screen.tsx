import { invalidateGame } from "@stillin/api-client";
import { useGame } from "@stillin/api-client/games";
import type { Game } from "@stillin/api-client/games";
import { Button, EmptyState, Screen, Skeleton } from "@stillin/ui";
import { router } from "expo-router";
import DoorClosed from "lucide-react-native/icons/door-closed";
import { useTranslation } from "react-i18next";

import { BackHeader } from "@/components/common/back-header";
import { QueryState } from "@/components/common/query-state";
import { useHasPassed } from "@/lib/time/clock";
import { formatDateTime } from "@/lib/time/format";

import { InviteCard } from "./invite-card";
import { JoinedPlayers } from "./joined-players";

function ClosedInvite({ game }: { game: Game }) {
  const { t } = useTranslation("invite");
  const deadline = formatDateTime(game.joinDeadline);
  const reason = game.state === "cancelled" ? "cancelled" : "deadline";
  return (
    <EmptyState
      icon={DoorClosed}
      tone="neutral"
      title={t("closed.title")}
      message={t(`closed.${reason}`, { name: game.name, deadline })}
    >
      <Button
        variant="secondary"
        label={t("closed.action")}
        onPress={() => router.dismissTo(`/games/${game.id}`)}
      />
    </EmptyState>
  );
}

function InviteContent({ game }: { game: Game }) {
  const { t } = useTranslation("errors");
  const hasDeadlinePassed = useHasPassed(game.joinDeadline);
  if (game.joinCode === null)
    return <EmptyState icon={DoorClosed} tone="neutral" title={t("member_removed")} />;
  if (game.state !== "open" || hasDeadlinePassed) return <ClosedInvite game={game} />;
  return (
    <>
      <InviteCard game={game} code={game.joinCode} />
      <JoinedPlayers game={game} />
    </>
  );
}

export function InviteScreen({ gameId }: { gameId: string }) {
  const { t } = useTranslation("invite");
  const query = useGame(gameId);
  return (
    <Screen header={<BackHeader title={t("title")} />} onRefresh={() => invalidateGame(gameId)}>
      <QueryState
        query={query}
        skeleton={
          <>
            <Skeleton height={376} radius={22} />
            <Skeleton height={50} radius={25} />
            <Skeleton height={50} radius={25} />
          </>
        }
      >
        {(game) => <InviteContent game={game} />}
      </QueryState>
    </Screen>
  );
}
