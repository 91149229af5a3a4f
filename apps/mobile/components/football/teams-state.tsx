import { useTeams } from "@stillin/api-client/season";
import type { ComponentProps, PropsWithChildren } from "react";

import { QueryState } from "@/components/common/query-state";

interface TeamsStateProps extends Pick<ComponentProps<typeof QueryState>, "skeleton" | "variant"> {
  /** Defaults to the current season. */
  seasonId?: number;
}

/** Renders `children` once the season's teams are cached; until then, a skeleton or an error. */
export function TeamsState({ seasonId, children, ...props }: PropsWithChildren<TeamsStateProps>) {
  return (
    <QueryState {...props} query={useTeams(seasonId)} hasBanner={false}>
      {() => children}
    </QueryState>
  );
}
