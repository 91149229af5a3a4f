import type { OwnPick } from "@stillin/api-client/picks";
import type { Fixture } from "@stillin/api-client/season";

import { buildGame, buildLatestRound, buildNextRound } from "../support/builders/game";
import type { GameOverrides } from "../support/builders/game";
import { buildOwnPick } from "../support/builders/round";
import { buildFixture } from "../support/builders/season";

export const DISTANT_LOCK_AT = "2027-01-23T11:30:00Z";
export const NO_TEAM = {
  teamId: null,
  fixtureId: null,
  fixture: null,
  source: null,
  outcome: null,
};

/** Arsenal's fixture at Hull, with Arsenal's goals first. */
export function buildScore(
  awayGoals: number,
  homeGoals: number,
  status: Fixture["status"] = "finished",
) {
  return buildFixture({ status, homeGoals, awayGoals });
}

/** A game whose gameweek 20 has settled, a week before the next lock. */
export function buildSettledGame(pick: Partial<OwnPick>, overrides: GameOverrides = {}) {
  return buildGame({
    latestRound: buildLatestRound({ myPick: buildOwnPick({ gameweek: 20, ...pick }) }),
    nextRound: buildNextRound({ lockAt: DISTANT_LOCK_AT }),
    ...overrides,
  });
}

/** A game whose gameweek 21 is locked and unsettled, while gameweek 22 takes picks. */
export function buildLockedGame(pick: Partial<OwnPick> = {}, overrides: GameOverrides = {}) {
  return buildGame({
    latestRound: buildLatestRound({ gameweek: 21, state: "locked", myPick: buildOwnPick(pick) }),
    nextRound: buildNextRound({ gameweek: 22, lockAt: DISTANT_LOCK_AT }),
    unsettledGameweeks: [21],
    ...overrides,
  });
}

export function buildRepickGame(overrides: GameOverrides = {}) {
  const myPick = buildOwnPick({
    outcome: "postponed",
    fixture: buildFixture({ status: "postponed" }),
  });
  const repick = { gameweek: 21, closesAt: "2027-01-16T16:30:00Z", hasRepicked: false, myPick };
  return buildLockedGame(myPick, { postponeRule: "repick", repick, ...overrides });
}

export function buildEliminatedGame(pick: Partial<OwnPick>, overrides: GameOverrides = {}) {
  const eliminationPick = buildOwnPick({ gameweek: 20, verdict: "out", ...pick });
  return buildGame({
    me: { status: "eliminated", eliminatedGameweek: 20, eliminationPick },
    ...overrides,
  });
}

export function buildFinishedGame(winnerNames: string[], overrides: GameOverrides = {}) {
  return buildGame({
    state: "finished",
    endReason: "lastStanding",
    winnerNames,
    winnerIds: winnerNames,
    nextRound: null,
    latestRound: buildLatestRound(),
    me: { status: "winner" },
    ...overrides,
  });
}
