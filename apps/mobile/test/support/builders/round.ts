import type { OwnPick, TeamOptionList } from "@stillin/api-client/picks";
import type { Round, RoundPick, RoundSummary } from "@stillin/api-client/rounds";

import { buildFixture, LOCK_AT, TEAM_IDS } from "./season";

const PENDING_PICK: Omit<OwnPick, "fixture"> = {
  id: "member-1-21",
  memberId: "member-1",
  gameweek: 21,
  teamId: TEAM_IDS.arsenal,
  fixtureId: 1,
  source: "user",
  absence: null,
  outcome: "pending",
  verdict: null,
  provisionalOutcome: null,
  provisionalVerdict: null,
  lockedAt: null,
  repickClosesAt: null,
  isEnteredByOrganiser: false,
  isOverridden: false,
  isReinstated: false,
};

const ROUND_FLAGS = { isAllOut: false, isOverdue: false, hasPendingCorrection: false };

export function buildOwnPick(overrides: Partial<OwnPick> = {}): OwnPick {
  return { ...PENDING_PICK, fixture: buildFixture(), ...overrides };
}

export function buildRoundPick(overrides: Partial<RoundPick> = {}): RoundPick {
  return {
    ...PENDING_PICK,
    displayName: "Sam",
    isReplaced: false,
    correctedOutcome: null,
    ...overrides,
  };
}

export function buildRound(overrides: Partial<Round> = {}): Round {
  return {
    ...ROUND_FLAGS,
    gameweek: 21,
    state: "locked",
    lockAt: LOCK_AT,
    fixtures: [buildFixture()],
    picks: [],
    absences: [],
    hiddenMemberIds: [],
    ...overrides,
  };
}

export function buildRoundSummary(overrides: Partial<RoundSummary> = {}): RoundSummary {
  return {
    ...ROUND_FLAGS,
    gameweek: 21,
    state: "settled",
    lockedAt: LOCK_AT,
    enteredCount: 12,
    outCount: 3,
    myPick: null,
    ...overrides,
  };
}

export function buildTeamOptions(overrides: Partial<TeamOptionList> = {}): TeamOptionList {
  return {
    items: [TEAM_IDS.arsenal, TEAM_IDS.hull].map((teamId) => ({
      teamId,
      ineligibility: null,
      fixtures: [buildFixture()],
    })),
    closesAt: LOCK_AT,
    isRepick: false,
    plannedTeamId: null,
    plannedFixtureId: null,
    ...overrides,
  };
}
