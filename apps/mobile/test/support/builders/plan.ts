import type { MemberPlan, PlannerWeek } from "@stillin/api-client/plans";
import { addWeeks } from "date-fns/addWeeks";

import { LOCK_AT } from "./season";

/** Gameweek 21 locks at `LOCK_AT`, and the others at intervals of seven days. */
export function buildPlannerWeek(gameweek: number, overrides: Partial<PlannerWeek> = {}) {
  const week: PlannerWeek = {
    gameweek,
    lockAt: addWeeks(LOCK_AT, gameweek - 21).toISOString(),
    isPlayable: true,
    cycleIndex: 0,
    pick: null,
    plan: null,
    clashes: [],
  };
  return { ...week, ...overrides };
}

export function buildMemberPlan(overrides: Partial<MemberPlan> = {}): MemberPlan {
  return {
    seasonId: 1,
    canPlan: true,
    hasPlanned: true,
    usesPlanFallback: false,
    cycleIndex: 0,
    usedTeams: [],
    teamUses: (overrides.usedTeams ?? []).map((each) => ({
      ...each,
      cycleIndex: 0,
      clashKind: "used",
    })),
    items: [buildPlannerWeek(21), buildPlannerWeek(22)],
    ...overrides,
  };
}
