import { useGame } from "@stillin/api-client/games";
import type { Game } from "@stillin/api-client/games";
import { useMembers } from "@stillin/api-client/members";
import type { Member } from "@stillin/api-client/members";
import { useConsoleOverview } from "@stillin/api-client/organiser";
import type { ConsoleOverview } from "@stillin/api-client/organiser";
import type { Ruling } from "@stillin/api-client/rulings";
import { Skeleton, SkeletonRows } from "@stillin/ui";
import type { ReactNode } from "react";

import { QueryState } from "@/components/common/query-state";
import { usePickPolling } from "@/lib/game/pick-polling";

export interface ConsoleProps {
  game: Game;
  overview: ConsoleOverview;
  members: Member[];
}

export interface ConsoleSectionProps extends ConsoleProps {
  /** Opens the confirmation of `ruling`. */
  onRuling: (ruling: Ruling) => void;
}

const STATE_PROPS = {
  namespace: "organiser",
  variant: "fixed",
  skeleton: (
    <>
      <Skeleton height={84} radius={22} />
      <Skeleton height={44} radius={14} />
      <SkeletonRows count={6} />
    </>
  ),
} as const;

interface ConsoleDataProps {
  gameId: string;
  children: (props: ConsoleProps) => ReactNode;
}

/** Loads what the organiser's screens share, as the body of a `Screen` of variant `fixed`. */
export function ConsoleData({ gameId, children }: ConsoleDataProps) {
  const gameQuery = useGame(gameId);
  const overviewQuery = useConsoleOverview(gameId, usePickPolling(gameQuery.data));
  const membersQuery = useMembers(gameId);
  return (
    <QueryState query={overviewQuery} {...STATE_PROPS}>
      {(overview) => (
        <QueryState query={gameQuery} {...STATE_PROPS}>
          {(game) => (
            <QueryState query={membersQuery} {...STATE_PROPS}>
              {(members) => children({ game, overview, members })}
            </QueryState>
          )}
        </QueryState>
      )}
    </QueryState>
  );
}
