import { invalidateGame } from "@stillin/api-client";
import { useMembers } from "@stillin/api-client/members";
import { Button, EmptyState, Skeleton, SkeletonRows } from "@stillin/ui";
import { router } from "expo-router";
import UserRoundPlus from "lucide-react-native/icons/user-round-plus";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { QueryState } from "@/components/common/query-state";
import { SectionedList } from "@/components/common/sectioned-list";
import { useCurrentGame } from "@/components/game/game-context";
import { useTeamLookup } from "@/lib/football/teams";
import { usePickPolling } from "@/lib/game/pick-polling";
import { groupMembers } from "@/lib/game/standings";

import { MemberRow } from "./member-row";
import { MemberSheet } from "./member-sheet";
import { PlayersSummary } from "./players-summary";

export function PlayersTab() {
  const { t } = useTranslation("players");
  const game = useCurrentGame();
  const query = useMembers(game.id, usePickPolling(game));
  const getTeam = useTeamLookup(game.seasonId);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const inviteButton = game.state === "open" && (
    <Button
      variant={game.playerCount === 0 ? "primary" : "secondary"}
      icon={UserRoundPlus}
      label={t("invite")}
      onPress={() => router.push(`/games/${game.id}/invite`)}
    />
  );

  return (
    <QueryState
      query={query}
      variant="fixed"
      skeleton={
        <>
          <Skeleton height={86} radius={18} />
          <SkeletonRows count={7} />
        </>
      }
    >
      {(members) => (
        <>
          <SectionedList
            header={members.length > 0 && <PlayersSummary game={game} />}
            sections={groupMembers(members, game.me.memberId).map((group) => ({
              key: group.status,
              title: t(`sections.${group.status}`, { count: group.members.length }),
              rows: group.members,
            }))}
            renderRow={(member) => (
              <MemberRow
                member={member}
                game={game}
                getTeam={getTeam}
                onPress={() => setSelectedId(member.id)}
              />
            )}
            footer={
              members.length === 0 ? (
                <EmptyState icon={UserRoundPlus} title={t("empty.title")} message={t("empty.body")}>
                  {inviteButton}
                </EmptyState>
              ) : (
                inviteButton
              )
            }
            onRefresh={() => invalidateGame(game.id)}
          />
          <MemberSheet
            member={members.find(({ id }) => id === selectedId)}
            game={game}
            getTeam={getTeam}
            onClose={() => setSelectedId(null)}
          />
        </>
      )}
    </QueryState>
  );
}
