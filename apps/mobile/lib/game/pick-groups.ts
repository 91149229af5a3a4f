import type { Round, RoundPick } from "@stillin/api-client/rounds";

import { getCurrentOutcome } from "../football/pick-text";
import { groupBy } from "../group-by";

export interface PickGroup {
  key: string;
  /** One of the group's picks. They share a team, a fixture and an outcome. */
  pick: RoundPick;
  playerCount: number;
}

function listEntries({ picks, absences }: Round): RoundPick[] {
  return [...picks, ...absences].filter((pick) => !pick.isReplaced && pick.outcome !== "void");
}

/** Groups the counted picks by team, largest first, followed by byes and missed picks. */
export function groupPicks(round: Round): PickGroup[] {
  return groupBy(listEntries(round), (pick) =>
    [pick.teamId, pick.fixtureId, pick.absence, getCurrentOutcome(pick)].join(":"),
  )
    .map(([key, picks]) => ({ key, pick: picks[0], playerCount: picks.length }))
    .sort(
      (first, second) =>
        Number(first.pick.teamId === null) - Number(second.pick.teamId === null) ||
        second.playerCount - first.playerCount,
    );
}

/** Counts the members of `round` by their settled or provisional verdict. */
export function countVerdicts(round: Round) {
  const entries = listEntries(round);
  const verdicts = entries.map((pick) =>
    pick.isReinstated ? "through" : (pick.verdict ?? pick.provisionalVerdict),
  );
  const totalCount = new Set([...entries.map((pick) => pick.memberId), ...round.hiddenMemberIds])
    .size;
  const decidedCount = verdicts.filter((verdict) => verdict !== null).length;
  const outCount = verdicts.filter((verdict) => verdict === "out").length;
  return {
    totalCount,
    throughCount: decidedCount - outCount,
    pendingCount: totalCount - decidedCount,
  };
}
