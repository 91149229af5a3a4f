import { describeScheduleChange } from "@/lib/football/fixture-text";
import { describePickResult, getOutcomeBadge } from "@/lib/football/pick-text";
import { applyDeadlines } from "@/lib/game/deadlines";
import { splitGames } from "@/lib/game/game-order";
import { getHeroState, getProvisionalVerdict } from "@/lib/game/hero-state";
import { describeLockChange } from "@/lib/game/lock-change";
import { countVerdicts, groupPicks } from "@/lib/game/pick-groups";
import { describeElimination, describeEnd, describeWinners } from "@/lib/game/status-text";
import { resolveSelection } from "@/lib/pick/team-choices";

import { buildGame, buildNextRound } from "../support/builders/game";
import { buildOwnPick, buildRound, buildRoundPick } from "../support/builders/round";
import { buildFixture, getTestTeam, LOCK_AT, TEAM_IDS } from "../support/builders/season";
import { SERVER_NOW } from "../support/stub-server";
import {
  buildEliminatedGame,
  buildFinishedGame,
  buildLockedGame,
  buildRepickGame,
  buildScore,
  buildSettledGame,
  DISTANT_LOCK_AT,
  NO_TEAM,
} from "./scenarios";

const NOW = Date.parse(SERVER_NOW);
const POSTPONED_FIXTURE = buildFixture({ status: "postponed" });

beforeEach(() => jest.setSystemTime(NOW));

describe("describePickResult", () => {
  test.each<[string, string, Parameters<typeof buildOwnPick>[0]]>([
    ["Arsenal won 10–2", "Won", { outcome: "win", verdict: "through", fixture: buildScore(10, 2) }],
    [
      "Hull lost 2–10",
      "Lost",
      { teamId: TEAM_IDS.hull, outcome: "loss", verdict: "out", fixture: buildScore(10, 2) },
    ],
    ["Arsenal drew 1–1", "Drew", { provisionalOutcome: "draw", fixture: buildScore(1, 1) }],
    [
      "Arsenal are losing 0–1",
      "Losing",
      { provisionalOutcome: "loss", fixture: buildScore(0, 1, "live") },
    ],
    [
      "The Arsenal match was postponed",
      "Postponed",
      { outcome: "postponed", fixture: POSTPONED_FIXTURE },
    ],
    ["Waiting for the Arsenal result", "To play", { fixture: buildFixture({ isOverdue: true }) }],
    ["The Arsenal pick didn't count", "Void", { outcome: "void", fixture: buildScore(1, 0) }],
    [
      "The organiser ruled it a win",
      "Won",
      { outcome: "win", verdict: "through", isOverridden: true, fixture: buildScore(0, 1) },
    ],
    [
      "The Arsenal score has since been corrected",
      "Won",
      { outcome: "win", verdict: "through", fixture: buildScore(0, 1) },
    ],
    ["A bye, with no team used", "Bye", { ...NO_TEAM, absence: "bye" }],
    ["No pick was made", "No pick", { ...NO_TEAM, absence: "missed" }],
  ])("returns %j with the badge %j", (expectedText, expectedLabel, overrides) => {
    const pick = buildOwnPick(overrides);
    expect(describePickResult(pick, pick.fixture, getTestTeam)).toBe(expectedText);
    expect(getOutcomeBadge(pick, pick.fixture).label).toBe(expectedLabel);
  });
});

describe("describeElimination", () => {
  test.each([
    ["Arsenal lost 0–2.", buildEliminatedGame({ outcome: "loss", fixture: buildScore(0, 2) })],
    ["You didn't make a pick.", buildEliminatedGame({ ...NO_TEAM, absence: "missed" })],
    [
      "The Arsenal match was postponed. That counts as a defeat in this game.",
      buildEliminatedGame({ outcome: "postponed", fixture: POSTPONED_FIXTURE }),
    ],
    [
      "The organiser put you out. Reason: “Asked to leave”",
      buildGame({
        me: { status: "eliminated", isOutByOrganiser: true, statusReason: "Asked to leave" },
      }),
    ],
  ])("returns %j", (expectedText, game) => {
    expect(describeElimination(game, getTestTeam)).toBe(expectedText);
  });
});

describe("the end of a game", () => {
  test.each([
    ["Priya won", ["Priya"]],
    ["Priya, Dan and Jo shared the win", ["Priya", "Dan", "Jo"]],
    ["4 players shared the win", ["Priya", "Dan", "Jo", "Lee"]],
  ])("describeWinners returns %j", (expectedText, names) => {
    expect(describeWinners(buildFinishedGame(names))).toBe(expectedText);
  });

  test.each([
    ["Last one standing. Everyone else has left the game.", "winner", { playerCount: 1 }],
    ["The season had no gameweek left to start in.", "cancelled", { endReason: "seasonEnd" }],
  ] as const)("describeEnd returns %j", (expectedText, kind, overrides) => {
    expect(describeEnd(buildFinishedGame(["Sam"], overrides), kind)).toBe(expectedText);
  });

  test("a cancellation quotes the organiser's reason", () => {
    const game = buildGame({ state: "cancelled", endReason: "organiser", endNote: "Wrong rules" });
    expect(describeEnd(game, "cancelled")).toBe(
      "The organiser cancelled it. Reason: “Wrong rules”",
    );
  });
});

describe("getHeroState", () => {
  const nearRound = buildNextRound({ gameweek: 22 });

  test("a missing pick replaces the last result two days before the lock", () => {
    const game = buildSettledGame({ outcome: "win", verdict: "through" });
    const warningTime = Date.parse("2027-01-21T11:30:00Z");
    expect(getHeroState(game, warningTime - 1).kind).toBe("result");
    expect(getHeroState(game, warningTime).kind).toBe("pick");
  });

  test("a missing pick near its lock precedes an unsettled round", () => {
    const game = buildLockedGame({ fixture: buildScore(1, 0) }, { nextRound: nearRound });
    expect(getHeroState(game, NOW)).toMatchObject({ kind: "pick", pickWindow: { gameweek: 22 } });
  });

  test("the member's live match precedes a missing pick", () => {
    const game = buildLockedGame({ fixture: buildScore(1, 0, "live") }, { nextRound: nearRound });
    expect(getHeroState(game, NOW).kind).toBe("locked");
  });

  test("a cached game is locked from the instant of its lock", () => {
    const lockTime = Date.parse(LOCK_AT);
    expect(getHeroState(applyDeadlines(buildGame(), lockTime - 1), lockTime - 1).kind).toBe("pick");
    expect(getHeroState(applyDeadlines(buildGame(), lockTime), lockTime).kind).toBe("locked");
  });

  test("an expired repick window is not offered", () => {
    const now = Date.parse("2027-01-16T16:30:00Z");
    expect(getHeroState(applyDeadlines(buildRepickGame(), now), now).kind).toBe("locked");
  });
});

describe("getProvisionalVerdict", () => {
  const pick = buildOwnPick({ provisionalVerdict: "out" });

  test("applies the everyone-out rule", () => {
    const round = buildRound({ picks: [buildRoundPick({ provisionalVerdict: "allOut" })] });
    expect(getProvisionalVerdict(buildLockedGame(), pick, round)).toBe("allOut");
  });

  test("is unknown while an earlier round is unsettled", () => {
    const game = buildLockedGame({}, { unsettledGameweeks: [20, 21] });
    expect(getProvisionalVerdict(game, pick, buildRound())).toBeNull();
  });
});

describe("splitGames", () => {
  test("orders repick, missing picks by lock, picked, then eliminated", () => {
    const { hero, ongoing } = splitGames([
      buildEliminatedGame({}, { id: "eliminated" }),
      buildGame({ id: "picked", nextRound: buildNextRound({ myPick: buildOwnPick() }) }),
      buildGame({ id: "late lock", nextRound: buildNextRound({ lockAt: DISTANT_LOCK_AT }) }),
      buildGame({ id: "early lock" }),
      buildRepickGame({ id: "repick" }),
    ]);
    expect(hero?.id).toBe("repick");
    expect(ongoing.map(({ id }) => id)).toEqual([
      "early lock",
      "late lock",
      "picked",
      "eliminated",
    ]);
  });

  test("has no hero if no game takes a pick from the member", () => {
    const sections = splitGames([
      buildEliminatedGame({}),
      buildGame({ me: { status: "removed" } }),
    ]);
    expect(sections).toMatchObject({ hero: null, ongoing: [{}], finished: [{}] });
  });
});

describe("schedule changes", () => {
  test("a postponed fixture states its old and new date", () => {
    const movedTo = { gameweek: 25, kickoff: "2027-02-10T19:45:00Z" };
    expect(describeScheduleChange({ ...POSTPONED_FIXTURE, movedTo })).toBe(
      "Was Sat 12:30, now Wed 10 Feb, 19:45 (GW25)",
    );
  });

  test("a later lock names the postponed opening fixture", () => {
    const game = buildGame({
      nextRound: buildNextRound({ lockAt: "2027-01-16T14:00:00Z", previousLockAt: LOCK_AT }),
    });
    expect(describeLockChange(game, [POSTPONED_FIXTURE], getTestTeam)).toBe(
      "Hull v Arsenal was postponed, so picks now lock later: Sat 14:00, not Sat 11:30.",
    );
  });
});

describe("a round's picks", () => {
  const round = buildRound({
    picks: [
      buildRoundPick({ memberId: "a", teamId: TEAM_IDS.hull, provisionalVerdict: "out" }),
      buildRoundPick({ memberId: "b", provisionalVerdict: "through" }),
      buildRoundPick({ memberId: "c", provisionalVerdict: "through" }),
      buildRoundPick({ memberId: "d", teamId: TEAM_IDS.leeds, outcome: "void", isReplaced: true }),
    ],
    hiddenMemberIds: ["d"],
  });

  test("are grouped by popularity, without replaced picks", () => {
    expect(groupPicks(round)).toMatchObject([
      { pick: { teamId: TEAM_IDS.arsenal }, playerCount: 2 },
      { pick: { teamId: TEAM_IDS.hull }, playerCount: 1 },
    ]);
  });

  test("count a hidden repick as pending", () => {
    expect(countVerdicts(round)).toEqual({ totalCount: 4, throughCount: 2, pendingCount: 1 });
  });
});

test("resolveSelection skips a candidate that cannot be picked", () => {
  const fixtures = [buildFixture()];
  const options = [
    { teamId: TEAM_IDS.arsenal, ineligibility: "used" as const, fixtures },
    { teamId: TEAM_IDS.hull, ineligibility: null, fixtures },
  ];
  expect(resolveSelection(options, options)).toEqual({ teamId: TEAM_IDS.hull, fixtureId: 1 });
});
