import type { Schemas } from "@stillin/api-client";
import type { Game } from "@stillin/api-client/games";
import type { Member } from "@stillin/api-client/members";

import { server } from "../stub-server";
import { buildRound } from "./round";
import { LOCK_AT, stubSeason } from "./season";

type NextRound = Schemas["NextRoundView"];
type LatestRound = Schemas["LatestRoundView"];

export type GameOverrides = Partial<Omit<Game, "me">> & { me?: Partial<Game["me"]> };

export function buildNextRound(overrides: Partial<NextRound> = {}): NextRound {
  return {
    gameweek: 21,
    roundNumber: 5,
    lockAt: LOCK_AT,
    previousLockAt: null,
    pickedCount: 6,
    myPick: null,
    ...overrides,
  };
}

export function buildLatestRound(overrides: Partial<LatestRound> = {}): LatestRound {
  return {
    gameweek: 20,
    roundNumber: 4,
    state: "settled",
    isOverdue: false,
    myPick: null,
    ...overrides,
  };
}

export function buildGame({ me, ...overrides }: GameOverrides = {}): Game {
  return {
    id: "game-1",
    name: "Office League",
    state: "active",
    seasonId: 1,
    isSampleSeason: false,
    joinCode: "K7M4QX",
    joinDeadline: "2026-12-18T18:00:00Z",
    createdAt: "2026-12-10T09:00:00Z",
    startGameweek: 17,
    drawRule: "eliminate",
    noPickRule: "eliminate",
    postponeRule: "survive",
    allOutRule: "reinstateAll",
    extraLives: 0,
    organiserId: "user-2",
    organiserName: "Priya",
    isOrganiserPlaying: true,
    playerCount: 24,
    aliveCount: 9,
    endReason: null,
    endNote: null,
    winnerIds: [],
    winnerNames: [],
    announcement: null,
    announcedAt: null,
    rematchGameId: null,
    nextRound: buildNextRound(),
    latestRound: null,
    repick: null,
    unsettledGameweeks: [],
    pendingCorrectionGameweeks: [],
    ...overrides,
    me: {
      memberId: "member-1",
      role: "player",
      isPlaying: true,
      status: "alive",
      statusReason: null,
      isOutByOrganiser: false,
      eliminatedGameweek: null,
      eliminationPick: null,
      livesLeft: 0,
      usesPlanFallback: false,
      allowsOrganiserPicks: false,
      ...me,
    },
  };
}

export function buildMember(overrides: Partial<Member> = {}): Member {
  return {
    id: "member-1",
    userId: "user-1",
    displayName: "Sam",
    role: "player",
    status: "alive",
    eliminatedGameweek: null,
    joinedAt: "2026-12-11T09:00:00Z",
    livesLeft: 0,
    isGuest: false,
    allowsOrganiserPicks: false,
    hasPicked: false,
    needsRepick: false,
    teamIds: [],
    organiserNote: null,
    ...overrides,
  };
}

/** Stubs the requests of Home and of the game's This round tab. */
export function stubGame(game = buildGame()): Game {
  stubSeason();
  server.reply("get", "/games", { items: [game] });
  server.reply("get", "/games/{game_id}", game);
  server.reply("get", "/games/{game_id}/rounds/{gameweek}", buildRound());
  return game;
}
