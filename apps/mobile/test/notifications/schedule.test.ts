import type { Game } from "@stillin/api-client/games";
import type { InboxNotification } from "@stillin/api-client/notifications";

import { buildInboxAlerts } from "@/lib/notifications/inbox-alerts";
import { getNotificationHref } from "@/lib/notifications/notification-href";
import { getPickDeadlines } from "@/lib/notifications/pick-deadlines";
import { buildReminderSchedule } from "@/lib/notifications/reminder-schedule";

import { buildGame, buildNextRound } from "../support/builders/game";
import type { GameOverrides } from "../support/builders/game";
import { buildNotification } from "../support/builders/notification";
import { buildOwnPick } from "../support/builders/round";
import { buildGameweek } from "../support/builders/season";
import { SERVER_NOW } from "../support/stub-server";

const pickedRound = buildNextRound({ myPick: buildOwnPick() });
const repick = {
  gameweek: 20,
  closesAt: "2027-01-15T19:00:00Z",
  hasRepicked: false,
  myPick: buildOwnPick(),
};

function buildSchedule(games: Game[], offsetMs = 0) {
  const deadlines = games.flatMap((game) => getPickDeadlines(game));
  return buildReminderSchedule(deadlines, { serverNow: Date.parse(SERVER_NOW), offsetMs });
}

describe("reminder schedule", () => {
  it("reminds 24 hours and 2 hours before the lock", () => {
    expect(buildSchedule([buildGame()])).toMatchObject([
      {
        triggerAt: Date.parse("2027-01-15T11:30:00Z"),
        title: "Make your pick in Office League",
        body: "Gameweek 21 locks tomorrow, 11:30, and you haven't picked yet.",
        target: { href: "/games/game-1?pick=1" },
      },
      {
        triggerAt: Date.parse("2027-01-16T09:30:00Z"),
        body: "Gameweek 21 locks today, 11:30, and you haven't picked yet.",
      },
    ]);
  });

  it("converts trigger times to a device clock that is ten minutes slow", () => {
    const [alert] = buildSchedule([buildGame()], 600_000);

    expect(alert?.triggerAt).toBe(Date.parse("2027-01-15T11:20:00Z"));
  });

  it("reminds of a repick window, omitting the lead time that has passed", () => {
    expect(buildSchedule([buildGame({ repick, nextRound: pickedRound })])).toMatchObject([
      { triggerAt: Date.parse("2027-01-15T17:00:00Z"), title: "Pick again in Office League" },
    ]);
  });

  it.each<[string, GameOverrides]>([
    ["has picked", { nextRound: pickedRound }],
    ["has repicked", { nextRound: null, repick: { ...repick, hasRepicked: true } }],
    ["is eliminated", { me: { status: "eliminated" } }],
    ["is removed", { me: { status: "removed" } }],
    ["only organises", { me: { isPlaying: false } }],
    ["is in a cancelled game", { state: "cancelled" }],
  ])("is empty for a user who %s", (_description, overrides) => {
    expect(buildSchedule([buildGame(overrides)])).toEqual([]);
  });

  it("moves on to the next playable gameweek once the user has picked", () => {
    const gameweeks = [
      buildGameweek(),
      buildGameweek({ number: 22, isVoid: true }),
      buildGameweek({ number: 23, lockAt: "2027-01-30T11:30:00Z" }),
    ];

    expect(getPickDeadlines(buildGame({ nextRound: pickedRound }), gameweeks)).toMatchObject([
      { kind: "following", gameweek: 23, closesAt: "2027-01-30T11:30:00Z" },
    ]);
  });

  it("shares one pair of alerts between games with the same lock", () => {
    const expected = { title: "Make your pick in 2 games", target: { href: "/" } };

    expect(buildSchedule([buildGame(), buildGame({ id: "game-2" })])).toMatchObject([
      expected,
      expected,
    ]);
  });

  it("keeps the earliest 64 alerts", () => {
    const games = Array.from({ length: 40 }, (_, index) => {
      const lockAt = new Date(Date.UTC(2027, 2, 40 - index, 12)).toISOString();
      return buildGame({ id: `game-${index}`, nextRound: buildNextRound({ lockAt }) });
    });
    const schedule = buildSchedule(games);

    expect(new Set(schedule.map(({ id }) => id)).size).toBe(64);
    expect(schedule.at(-1)?.triggerAt).toBe(Date.UTC(2027, 2, 32, 10));
  });
});

describe("inbox alerts", () => {
  it("compares ids as numbers and returns the oldest alert first", () => {
    const items = ["11", "10", "9"].map((id) => buildNotification({ id }));

    expect(buildInboxAlerts(items, "9").map(({ target }) => target.notificationId)).toEqual([
      "10",
      "11",
    ]);
  });

  it.each<Partial<InboxNotification>>([
    { isRead: true },
    { isAlertAllowed: false },
    { type: "lockReminder" },
  ])("raises none for a row with %j", (overrides) => {
    expect(buildInboxAlerts([buildNotification(overrides)], "0")).toEqual([]);
  });

  it("summarises a backlog", () => {
    const items = ["4", "3", "2", "1"].map((id) => buildNotification({ id }));

    expect(buildInboxAlerts(items, "0")).toMatchObject([
      { title: "4 updates from your games", target: { href: "/inbox" } },
    ]);
  });
});

describe("notification routes", () => {
  it.each<[Partial<InboxNotification>, string]>([
    [{ type: "gameStarted" }, "/games/game-1"],
    [{ type: "repickNeeded" }, "/games/game-1?pick=1"],
    [{ type: "roundResult", gameweek: 20 }, "/games/game-1/rounds/20"],
    [{ type: "gameFinished" }, "/games/game-1/winner"],
    [{ type: "gameEdited" }, "/games/game-1/rules"],
    [{ type: "correctionPending" }, "/games/game-1/rounds/21"],
    [{ type: "rematchInvite", joinCode: "K7M4QX" }, "/join/K7M4QX"],
  ])("routes %j to %s", (overrides, expected) => {
    expect(getNotificationHref(buildNotification(overrides), true)).toBe(expected);
  });

  it("does not open the Pick sheet for a reminder that no longer applies", () => {
    expect(getNotificationHref(buildNotification({ type: "lockReminder" }), false)).toBe(
      "/games/game-1",
    );
  });
});
