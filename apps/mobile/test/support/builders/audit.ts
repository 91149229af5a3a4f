import type { AuditEntry } from "@stillin/api-client/audit";

export function buildAuditEntry(overrides: Partial<AuditEntry> = {}): AuditEntry {
  return {
    id: "1",
    gameId: "game-1",
    action: "statusChanged",
    at: "2027-01-04T09:12:00Z",
    detail: "Priya put Dan back in",
    segments: [
      { text: "Priya", isName: true },
      { text: " put ", isName: false },
      { text: "Dan", isName: true },
      { text: " back in", isName: false },
    ],
    reason: "Sent his pick to me before the lock",
    gameweek: null,
    actorId: "user-2",
    actorName: "Priya",
    targetMemberId: "member-3",
    targetName: "Dan",
    affectsActor: false,
    ...overrides,
  };
}
