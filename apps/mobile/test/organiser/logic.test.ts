import type { Consequence, Ruling } from "@stillin/api-client/rulings";

import { formatNameList } from "@/lib/name-list";
import { listConsequences } from "@/lib/organiser/consequences";
import { searchMembers } from "@/lib/organiser/member-search";
import { listMissingGuestPicks, listPickEntries } from "@/lib/organiser/pick-entry";
import { buildRecapMessage, getRecapHeadline, groupByCause } from "@/lib/recap/recap-text";
import { describeWin } from "@/lib/recap/winner-text";

import { buildGame, buildLatestRound, buildMember } from "../support/builders/game";
import {
  buildConsequence,
  buildRecap,
  buildRecapEntry,
  DAN,
  GRANDAD,
  ZOE,
} from "../support/builders/organiser";
import { buildOwnPick } from "../support/builders/round";
import { getTestTeam } from "../support/builders/season";

describe("searchMembers", () => {
  const members = [ZOE, GRANDAD, DAN, buildMember({ displayName: "Søren O’Neill" })];

  test.each([
    ["ZOE", ["Zoë"]],
    ["zoe\u0308", ["Zoë"]],
    ["soren o'neill", ["Søren O’Neill"]],
    ["  friday dan ", ["Dan"]],
    [".*", []],
    ["", ["Dan", "Grandad", "Søren O’Neill", "Zoë"]],
  ])("%j matches %j", (searchText, expected) => {
    expect(searchMembers(members, searchText).map((each) => each.displayName)).toEqual(expected);
  });
});

test.each([
  [[DAN], "Dan"],
  [[DAN, ZOE, GRANDAD], "Dan, Zoë and Grandad"],
  [[DAN, ZOE, GRANDAD, DAN], "Dan, Zoë and 2 others"],
])("formatNameList lists at most maxCount names (%#)", (members, expected) => {
  expect(formatNameList(members, 3)).toBe(expected);
});

describe("listConsequences", () => {
  const reinstatement: Ruling = { type: "status", memberId: ZOE.id, status: "alive" };
  const removal: Ruling = { type: "status", memberId: ZOE.id, status: "removed" };
  const override: Ruling = {
    type: "override",
    memberId: ZOE.id,
    gameweek: 20,
    outcome: "draw",
    teamId: null,
  };

  test.each<[string, Ruling, Partial<Consequence>, string]>([
    [
      "a reinstatement that reopens the game",
      reinstatement,
      { status: "alive", membersBackIn: [ZOE], byeCount: 2, isReopening: true },
      "Zoë will be back in. They get 2 byes for the rounds they missed. The game will reopen and take picks again.",
    ],
    [
      "a removal that leaves a winner",
      removal,
      { status: "removed", membersOut: [ZOE], winners: [DAN], state: "finished" },
      "Zoë will be removed from the game. Dan will be the winner. The game will be over.",
    ],
    [
      "an override that keeps the status",
      override,
      { status: "eliminated" },
      "Zoë will still be out.",
    ],
    [
      "a shared win that includes the organiser",
      { type: "sharedWin" },
      { winners: [DAN, ZOE], state: "finished", affectsOrganiser: true },
      "Dan and Zoë will share the win. The game will be over. This affects you, and the log will say so.",
    ],
    [
      "a void round without eliminations",
      { type: "voidRound", gameweek: 20 },
      {},
      "Nobody goes out or comes back in.",
    ],
  ])("describes %s", (_name, ruling, preview, expected) => {
    const context = { name: "Zoë", hasExtraLives: false };
    expect(listConsequences(ruling, buildConsequence(preview), context).join(" ")).toBe(expected);
  });

  test("states the lives left in a game with extra lives", () => {
    const preview = buildConsequence({ status: "alive", livesLeft: 1 });
    expect(listConsequences(override, preview, { name: "Zoë", hasExtraLives: true })).toContain(
      "Zoë will have 1 extra life left.",
    );
  });
});

describe("pick entry", () => {
  const game = buildGame({ latestRound: buildLatestRound({ gameweek: 20 }) });

  test("requires a guest or the member's permission", () => {
    expect(listPickEntries(game, DAN)).toEqual([]);
    expect(listPickEntries(game, { ...DAN, allowsOrganiserPicks: true })).toHaveLength(1);
  });

  test("offers to change an entered repick until its window closes", () => {
    const enteredPick = buildOwnPick({ gameweek: 20, repickClosesAt: "2027-01-15T16:30:00Z" });
    expect(listPickEntries(game, GRANDAD, [enteredPick])[0]).toMatchObject({
      gameweek: 20,
      isRepick: true,
      enteredPick,
    });
  });

  test("lists a guest's repick even when their next pick exists", () => {
    const guest = { ...GRANDAD, needsRepick: true, hasPicked: true };
    expect(listMissingGuestPicks(game, [guest])).toMatchObject([{ gameweek: 20, isRepick: true }]);
  });
});

describe("recap text", () => {
  test("groups eliminations by cause, the largest group first", () => {
    const entries = [
      buildRecapEntry({ teamId: null, absence: "missed", outcome: null }),
      buildRecapEntry(),
      buildRecapEntry(),
      buildRecapEntry({ isOutByOrganiser: true, outcome: "win" }),
    ];
    expect(groupByCause(entries, getTestTeam).map(({ cause }) => cause)).toEqual([
      "Arsenal drew 1–1 with Hull",
      "No pick",
      "The organiser's decision",
    ]);
  });

  test.each([
    [{ winners: [DAN] }, "Dan is the last one standing"],
    [{ winners: [DAN, ZOE] }, "2 players share the win"],
    [{ membersOut: [], isAllOut: true }, "Everyone lost, so everyone stays in"],
    [{ membersOut: [] }, "Nobody went out"],
  ])("chooses the headline (%#)", (overrides, expected) => {
    expect(getRecapHeadline(buildRecap(overrides))).toBe(expected);
  });

  test("the message holds the eliminations, the popular pick, the survivors and the lock", () => {
    expect(buildRecapMessage(buildRecap(), getTestTeam).split("\n\n")).toEqual([
      "Office League, gameweek 20\n1 out, 2 still in",
      "Out this round:\n• Zoë: Arsenal drew 1–1 with Hull",
      "Most popular pick: Chelsea (2)",
      "Still in (2 of 3): Dan and Grandad",
      "Next picks lock Sat 16 Jan, 11:30",
    ]);
  });
});

test("describeWin names every winner of a shared win", () => {
  expect(describeWin(buildGame({ winnerNames: ["Sam", "Dan"] }), 3, true)).toEqual({
    title: "You share the\u00a0win",
    detail: "Sam and Dan shared the win after 3 rounds of Office League.",
  });
});
