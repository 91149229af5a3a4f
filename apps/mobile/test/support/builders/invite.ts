import type { Invite } from "@stillin/api-client/invites";

import { buildGame } from "./game";
import type { GameOverrides } from "./game";

export function buildOpenGame(overrides: GameOverrides = {}) {
  return buildGame({
    name: "Family Cup",
    state: "open",
    joinDeadline: "2027-01-15T18:00:00Z",
    startGameweek: 21,
    playerCount: 7,
    aliveCount: 7,
    ...overrides,
  });
}

export function buildInvite(overrides: Partial<Invite> = {}): Invite {
  return { ...buildOpenGame(), joinCode: "K7M4QX", refusal: null, gameId: null, ...overrides };
}
