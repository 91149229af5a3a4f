import {
  findStartGameweek,
  getDefaultSchedule,
  listUpcomingGameweeks,
} from "@/lib/game-form/schedule";
import { getChangedValues, getFormValues } from "@/lib/game-form/values";

import { buildOpenGame } from "../support/builders/invite";
import { buildGameweek, LOCK_AT } from "../support/builders/season";
import { SERVER_NOW } from "../support/stub-server";

const NOW = Date.parse(SERVER_NOW);
const GAMEWEEKS = [buildGameweek(), buildGameweek({ number: 22, lockAt: "2027-01-23T11:30:00Z" })];

test("upcoming gameweeks exclude those that are past their lock or have no fixtures", () => {
  const gameweeks = [
    ...GAMEWEEKS,
    buildGameweek({ number: 23, lockAt: "2027-01-30T11:30:00Z", firstKickoff: null }),
  ];
  expect(listUpcomingGameweeks(gameweeks, Date.parse(LOCK_AT))).toMatchObject([{ number: 22 }]);
});

test.each([
  [SERVER_NOW, 21, "2027-01-15T18:00:00.000Z"],
  ["2027-01-15T17:00:00Z", 21, "2027-01-16T11:15:00.000Z"],
  ["2027-01-16T10:00:00Z", 22, "2027-01-22T18:00:00.000Z"],
])("at %s the default is gameweek %d, closing at %s", (now, startGameweek, joinDeadline) => {
  expect(getDefaultSchedule(GAMEWEEKS, Date.parse(now))).toEqual({ startGameweek, joinDeadline });
});

test("the default schedule is valid at every time of the week, also between close locks", () => {
  const gameweeks = [
    buildGameweek(),
    buildGameweek({ number: 22, lockAt: "2027-01-17T01:30:00Z" }),
  ];
  for (let now = NOW; now < Date.parse("2027-01-17T01:28:00Z"); now += 7 * 60_000) {
    const upcoming = listUpcomingGameweeks(gameweeks, now);
    const schedule = getDefaultSchedule(upcoming, now);
    const { startGameweek, joinDeadline = "" } = schedule ?? {};
    expect(Date.parse(joinDeadline)).toBeGreaterThan(now);
    expect(findStartGameweek(upcoming, joinDeadline)?.number).toBe(startGameweek);
  }
});

describe("changed values", () => {
  const initial = getFormValues(buildOpenGame());

  test("hold only the fields that differ", () => {
    expect(getChangedValues(initial, { ...initial, extraLives: 1 })).toEqual({ extraLives: 1 });
  });

  test("hold both schedule fields if either differs", () => {
    const joinDeadline = "2027-01-15T20:00:00.000Z";
    expect(getChangedValues(initial, { ...initial, joinDeadline })).toEqual({
      joinDeadline,
      startGameweek: 21,
    });
  });
});
