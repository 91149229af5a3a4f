import type { useMembers } from "@stillin/api-client/members";
import type { RoundSummary } from "@stillin/api-client/rounds";
import { Card, SectionHeading, Skeleton } from "@stillin/ui";
import { useTranslation } from "react-i18next";

import { QueryState } from "@/components/common/query-state";
import { countPlayersLeft } from "@/lib/game/standings";

import { PlayersLeftChart } from "./players-left-chart";
import { ShareRecapLink } from "./share-recap-link";

interface PlayersLeftCardProps {
  gameId: string;
  /** Newest first. */
  rounds: RoundSummary[];
  membersQuery: ReturnType<typeof useMembers>;
}

/** Shown once a round has settled. */
export function PlayersLeftCard({ gameId, rounds, membersQuery }: PlayersLeftCardProps) {
  const { t } = useTranslation("history");
  const latest = rounds.find(({ state }) => state === "settled");
  if (!latest) return null;

  return (
    <Card>
      <SectionHeading
        title={t("chart.title")}
        trailing={<ShareRecapLink gameId={gameId} gameweek={latest.gameweek} />}
      />
      <QueryState query={membersQuery} hasBanner={false} skeleton={<Skeleton height={126} />}>
        {(members) => <PlayersLeftChart points={countPlayersLeft(members, rounds)} />}
      </QueryState>
    </Card>
  );
}
