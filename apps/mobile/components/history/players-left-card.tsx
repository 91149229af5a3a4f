import { useMembers } from "@stillin/api-client/members";
import type { RoundSummary } from "@stillin/api-client/rounds";
import { Card, SectionHeading, Skeleton } from "@stillin/ui";
import { useTranslation } from "react-i18next";

import { QueryState } from "@/components/common/query-state";
import { countPlayersLeft } from "@/lib/game/standings";

import { PlayersLeftChart } from "./players-left-chart";
import { ShareRecapLink } from "./share-recap-link";

/** Shown once a round has settled. `rounds` is newest first. */
export function PlayersLeftCard({ gameId, rounds }: { gameId: string; rounds: RoundSummary[] }) {
  const { t } = useTranslation("history");
  const query = useMembers(gameId);
  const latest = rounds.find(({ state }) => state === "settled");
  if (!latest) return null;

  return (
    <Card>
      <SectionHeading
        title={t("chart.title")}
        trailing={<ShareRecapLink gameId={gameId} gameweek={latest.gameweek} />}
      />
      <QueryState query={query} hasBanner={false} skeleton={<Skeleton height={126} />}>
        {(members) => <PlayersLeftChart points={countPlayersLeft(members, rounds)} />}
      </QueryState>
    </Card>
  );
}
