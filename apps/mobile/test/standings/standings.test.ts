import type { RoundPick } from "@stillin/api-client/rounds";

import { explainVerdict, groupRoundEntries } from "@/lib/game/round-entries";
import { countPlayersLeft, groupMembers, splitIntoCycles } from "@/lib/game/standings";

import { buildGame, buildMember } from "../support/builders/game";
import { buildRound, buildRoundPick, buildRoundSummary } from "../support/builders/round";

const MEMBERS = [
  buildMember({ id: "aoife", displayName: "Aoife" }),
  buildMember({ id: "jo", status: "eliminated", eliminatedGameweek: 19 }),
  buildMember({ id: "tom", status: "eliminated", eliminatedGameweek: 21 }),
  buildMember({ id: "lee", status: "removed" }),
  buildMember({ id: "priya", displayName: "Priya", role: "organiser" }),
  buildMember({ id: "sam" }),
];

test("members are grouped by status, with the viewer and the latest eliminations first", () => {
  const ids = groupMembers(MEMBERS, "sam").map(({ members }) => members.map(({ id }) => id));
  expect(ids).toEqual([[], ["sam", "priya", "aoife"], ["tom", "jo"], ["lee"]]);
});

test("the 21st team starts a new cycle", () => {
  const cycles = splitIntoCycles(Array.from({ length: 21 }, (_, index) => index));
  expect(cycles.map(({ length }) => length)).toEqual([20, 1]);
});

test("players left covers settled rounds only, and ends at the alive count", () => {
  const rounds = [
    buildRoundSummary({ gameweek: 21, state: "locked" }),
    buildRoundSummary({ gameweek: 20 }),
    buildRoundSummary({ gameweek: 19 }),
    buildRoundSummary({ gameweek: 18, state: "void" }),
  ];
  expect(countPlayersLeft(MEMBERS, rounds)).toEqual([
    { gameweek: null, count: 5 },
    { gameweek: 19, count: 4 },
    { gameweek: 20, count: 3 },
  ]);
});

test.each<[Partial<RoundPick>, string]>([
  [{ outcome: "loss", verdict: "out" }, "out"],
  [{ outcome: "loss", verdict: "out", isReinstated: true }, "through"],
  [{ provisionalOutcome: "loss", provisionalVerdict: "lifeLost" }, "lifeLost"],
  [{ outcome: "void", isReplaced: true }, "void"],
  [{ outcome: "void", verdict: "through", isOverridden: true }, "through"],
  [{}, "waiting"],
])("a pick with %j is in the group %s", (overrides, expected) => {
  const groups = groupRoundEntries(buildRound({ picks: [buildRoundPick(overrides)] }), [], "sam");
  expect(groups.find(({ entries }) => entries.length > 0)?.group).toBe(expected);
});

test.each<[Partial<RoundPick>, string | null]>([
  [{ outcome: "win", verdict: "through" }, null],
  [{ outcome: "draw", verdict: "out" }, "A draw means out in this game"],
  [{ outcome: "postponed", verdict: "through" }, "A postponement is enough in this game"],
  [{ absence: "missed", outcome: null, verdict: "lifeLost" }, "No pick costs a life in this game"],
  [{ outcome: "loss", verdict: "allOut" }, "Back in, as everyone went out"],
  [{ outcome: "loss", verdict: "out", isReinstated: true }, "Put back in by the organiser"],
  [{ outcome: "void", isReplaced: true }, "Replaced by another pick"],
])("a pick with %j is explained as %s", (overrides, expected) => {
  expect(explainVerdict(buildRoundPick(overrides), buildGame())).toBe(expected);
});
