import type { Claim } from "@stillin/api-client/claims";

export function buildClaim(overrides: Partial<Claim> = {}): Claim {
  return {
    gameId: null,
    gameName: "Office League",
    guestName: "Grandad",
    organiserName: "Priya",
    refusal: null,
    ...overrides,
  };
}
