import type { Member } from "@stillin/api-client/members";
import type { ConsoleOverview } from "@stillin/api-client/organiser";
import type { Recap, RecapEntry } from "@stillin/api-client/recaps";
import type { Consequence } from "@stillin/api-client/rulings";

import { server } from "../stub-server";
import { buildGame, buildMember, stubGame } from "./game";
import type { GameOverrides } from "./game";
import { LOCK_AT, TEAM_IDS } from "./season";

export const DAN = buildMember({ id: "dan", displayName: "Dan", organiserNote: "Paying Friday" });
export const ZOE = buildMember({
  id: "zoe",
  displayName: "Zoë",
  status: "eliminated",
  eliminatedGameweek: 20,
});
export const GRANDAD = buildMember({
  id: "grandad",
  userId: null,
  displayName: "Grandad",
  isGuest: true,
});

export function buildOverview(overrides: Partial<ConsoleOverview> = {}): ConsoleOverview {
  const unpicked = { isGuest: false, isReminded: false, canRemind: true };
  return {
    canCancel: true,
    canChangeStatus: true,
    canEdit: false,
    canPlayAgain: false,
    guestRefusal: "first_round_locked",
    sharedWinRefusal: null,
    handoverMemberIds: [DAN.id, ZOE.id],
    overridableGameweeks: [20],
    pendingCorrectionGameweeks: [],
    voidableGameweek: 20,
    pickProgress: {
      gameweek: 21,
      lockAt: LOCK_AT,
      unpickedMembers: [
        { ...unpicked, id: DAN.id, displayName: "Dan" },
        { ...unpicked, id: GRANDAD.id, displayName: "Grandad", isGuest: true, canRemind: false },
      ],
    },
    ...overrides,
  };
}

export function buildConsequence(overrides: Partial<Consequence> = {}): Consequence {
  return { refusal: null, state: "active", hasChanged: true, ...overrides };
}

export function buildRecapEntry(overrides: Partial<RecapEntry> = {}): RecapEntry {
  return {
    id: ZOE.id,
    displayName: "Zoë",
    teamId: TEAM_IDS.arsenal,
    opponentId: TEAM_IDS.hull,
    goalsFor: 1,
    goalsAgainst: 1,
    outcome: "draw",
    absence: null,
    isOverridden: false,
    isOutByOrganiser: false,
    ...overrides,
  };
}

export function buildRecap(overrides: Partial<Recap> = {}): Recap {
  return {
    gameName: "Office League",
    gameweek: 20,
    roundNumber: 4,
    isAllOut: false,
    playerCount: 3,
    membersOut: [buildRecapEntry()],
    livesLost: [],
    membersLeft: [DAN, GRANDAD],
    popularPick: { teamId: TEAM_IDS.chelsea, pickCount: 2 },
    winners: [],
    nextGameweek: 21,
    nextLockAt: LOCK_AT,
    ...overrides,
  };
}

interface ConsoleStub {
  game?: GameOverrides;
  overview?: Partial<ConsoleOverview>;
  members?: Member[];
}

/** Stubs a game that the signed-in user organises, and returns it. */
export function stubConsole({ game, overview, members = [DAN, ZOE, GRANDAD] }: ConsoleStub = {}) {
  server.reply("get", "/games/{game_id}/console", buildOverview(overview));
  server.reply("get", "/games/{game_id}/members", { items: members });
  server.reply("get", "/games/{game_id}/members/{member_id}/picks", { items: [] });
  server.reply("post", "/games/{game_id}/preview", buildConsequence());
  return stubGame(buildGame({ ...game, me: { role: "organiser", ...game?.me } }));
}
