import { invalidateGame } from "@stillin/api-client";
import type { Game } from "@stillin/api-client/games";
import { useMembers } from "@stillin/api-client/members";
import { useRounds } from "@stillin/api-client/rounds";
import { EmptyState, Skeleton, SkeletonRows } from "@stillin/ui";
import { router } from "expo-router";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import { useTranslation } from "react-i18next";

import { QueryState } from "@/components/common/query-state";
import { SectionedList } from "@/components/common/sectioned-list";
import { useCurrentGame } from "@/components/game/game-context";
import { useTeamLookup } from "@/lib/football/teams";
import { formatDateTime } from "@/lib/time/format";

import { OrganiserChanges } from "./organiser-changes";
import { PlayersLeftCard } from "./players-left-card";
import { RoundRow } from "./round-row";

function NoRounds({ game: { nextRound } }: { game: Game }) {
  const { t } = useTranslation("history");
  const message = nextRound
    ? t("empty.upcoming", { gameweek: nextRound.gameweek, time: formatDateTime(nextRound.lockAt) })
    : t("empty.none");
  return <EmptyState icon={CalendarClock} title={t("empty.title")} message={message} />;
}

export function HistoryTab() {
  const { t } = useTranslation("history");
  const game = useCurrentGame();
  const query = useRounds(game.id);
  const membersQuery = useMembers(game.id);
  const getTeam = useTeamLookup(game.seasonId);

  return (
    <QueryState
      query={query}
      variant="fixed"
      skeleton={
        <>
          <Skeleton height={190} radius={18} />
          <SkeletonRows count={4} />
        </>
      }
    >
      {(rounds) => (
        <SectionedList
          header={
            rounds.length === 0 ? (
              <NoRounds game={game} />
            ) : (
              <PlayersLeftCard gameId={game.id} rounds={rounds} membersQuery={membersQuery} />
            )
          }
          sections={[
            {
              key: "rounds",
              title: t("rounds.title"),
              rows: rounds.map((round) => ({ id: String(round.gameweek), round })),
            },
          ]}
          renderRow={({ round }) => (
            <RoundRow
              round={round}
              getTeam={getTeam}
              onPress={() => router.push(`/games/${game.id}/rounds/${round.gameweek}`)}
            />
          )}
          footer={<OrganiserChanges gameId={game.id} />}
          onRefresh={() => invalidateGame(game.id)}
        />
      )}
    </QueryState>
  );
}
