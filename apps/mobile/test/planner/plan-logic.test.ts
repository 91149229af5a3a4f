import { buildGridCell, findDirectOption, listGridRows } from "@/lib/planner/plan-grid";
import { describeGridCell } from "@/lib/planner/plan-grid-text";
import {
  findOption,
  listCycleClashes,
  listTeamOptions,
  listWeekOptions,
} from "@/lib/planner/plan-options";
import { findWeekToOffer, getUnavailableReason } from "@/lib/planner/plan-status";

import { buildGame, buildNextRound } from "../support/builders/game";
import { buildUpcomingFixture } from "../support/builders/insights";
import { buildMemberPlan, buildPlannerWeek } from "../support/builders/plan";
import { getTestTeam, TEAM_IDS } from "../support/builders/season";

const { arsenal, chelsea, hull } = TEAM_IDS;
const ARSENAL_CHOICE = { teamId: arsenal, fixtureId: 1 };
const USED_ARSENAL = [{ teamId: arsenal, gameweek: 18 }];
const FIXTURE = buildUpcomingFixture();
const SECOND_FIXTURE = buildUpcomingFixture({ id: 2, homeTeamId: arsenal, awayTeamId: chelsea });

function buildArsenalCell({ week = {}, plan = {}, fixtures = [FIXTURE] } = {}) {
  const plannerWeek = buildPlannerWeek(21, week);
  const memberPlan = buildMemberPlan({ items: [plannerWeek], ...plan });
  return buildGridCell(memberPlan, plannerWeek, getTestTeam(arsenal), fixtures);
}

describe("listCycleClashes", () => {
  const plan = buildMemberPlan({
    teamUses: [{ teamId: arsenal, gameweek: 23, cycleIndex: 0, clashKind: "duplicate" }],
  });

  it("reports a use of the team in another gameweek", () => {
    expect(listCycleClashes(plan, buildPlannerWeek(22), arsenal)).toEqual([
      { kind: "duplicate", otherGameweek: 23 },
    ]);
  });

  it.each([
    ["another team", buildPlannerWeek(22), hull],
    ["another cycle", buildPlannerWeek(22, { cycleIndex: 1 }), arsenal],
    ["the same gameweek", buildPlannerWeek(23), arsenal],
  ])("ignores a use in %s", (_, week, teamId) => {
    expect(listCycleClashes(plan, week, teamId)).toEqual([]);
  });
});

it("orders teams with equal chances by name, in the grid and the editor", () => {
  const teams = [hull, arsenal, chelsea].map(getTestTeam);
  const rows = listGridRows(buildMemberPlan(), teams, []);
  const options = listWeekOptions(buildMemberPlan(), buildPlannerWeek(21), teams, []);

  expect(rows.map(({ team }) => team.id)).toEqual([arsenal, chelsea, hull]);
  expect(options.map(({ teamId }) => teamId)).toEqual([arsenal, chelsea, hull]);
});

describe("the grid", () => {
  it("orders teams by win probability, with used teams last", () => {
    const teams = [chelsea, hull, arsenal].map(getTestTeam);
    const rows = listGridRows(buildMemberPlan({ usedTeams: USED_ARSENAL }), teams, [FIXTURE]);
    expect(rows.map(({ team }) => team.name)).toEqual(["Hull", "Chelsea", "Arsenal"]);
  });

  it.each([
    ["a favourite", {}, ["HUL A", "71%", "success"]],
    ["a blank", { fixtures: [] }, ["Blank", null, "blank"]],
    ["a double", { fixtures: [FIXTURE, SECOND_FIXTURE] }, ["Double", "71%", "info"]],
    ["a used team", { plan: { usedTeams: USED_ARSENAL } }, ["HUL A", "used", "used"]],
    ["a plan", { week: { plan: ARSENAL_CHOICE } }, ["HUL A", "71%", "chosen"]],
    ["a pick", { week: { pick: ARSENAL_CHOICE } }, ["HUL A", "picked", "chosen"]],
    [
      "the planned fixture of a double",
      { week: { plan: { teamId: arsenal, fixtureId: 2 } }, fixtures: [FIXTURE, SECOND_FIXTURE] },
      ["Double", "11%", "chosen"],
    ],
    [
      "a plan with a clash",
      { week: { plan: ARSENAL_CHOICE, clashes: [{ kind: "duplicate", otherGameweek: 22 }] } },
      ["HUL A", "clash", "clash"],
    ],
  ])("marks %s", (_, input, expected) => {
    const { title, detail, appearance } = describeGridCell(buildArsenalCell(input), getTestTeam);
    expect([title, detail, appearance]).toEqual(expected);
  });

  it.each([
    ["a blank", { fixtures: [] }],
    ["a double", { fixtures: [FIXTURE, SECOND_FIXTURE] }],
    ["a used team", { plan: { usedTeams: USED_ARSENAL } }],
    ["the planned team", { week: { plan: ARSENAL_CHOICE } }],
    ["a week with a pick", { week: { pick: { teamId: hull, fixtureId: 1 } } }],
  ])("does not save %s without the editor", (_, input) => {
    expect(findDirectOption(buildArsenalCell(input))).toBeNull();
  });
});

it("findOption selects the chosen fixture of a double", () => {
  const fixtures = [FIXTURE, SECOND_FIXTURE];
  const options = listTeamOptions(buildMemberPlan(), buildPlannerWeek(21), arsenal, fixtures);
  expect(findOption(options, { teamId: arsenal, fixtureId: 2 })?.fixture).toBe(SECOND_FIXTURE);
});

describe("findWeekToOffer", () => {
  it.each([
    ["locks seven days later", {}, 22],
    ["locks more than seven days later", { lockAt: "2027-01-23T11:31:00Z" }, undefined],
    ["is planned", { plan: ARSENAL_CHOICE }, undefined],
    ["has no playable fixture", { isPlayable: false }, undefined],
  ])("when the next gameweek %s", (_, overrides, expected) => {
    const items = [buildPlannerWeek(21), buildPlannerWeek(22, overrides)];
    expect(findWeekToOffer(buildMemberPlan({ items }), buildNextRound())?.gameweek).toBe(expected);
  });
});

it.each([
  [{ state: "open" }, null],
  [{ state: "cancelled" }, "ended"],
  [{ state: "finished", me: { status: "winner" } }, "ended"],
  [{ me: { isPlaying: false } }, "notPlaying"],
  [{ me: { status: "eliminated" } }, "eliminated"],
] as const)("getUnavailableReason of %j is %s", (overrides, expected) => {
  expect(getUnavailableReason(buildGame(overrides))).toBe(expected);
});
