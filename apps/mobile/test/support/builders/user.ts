import type { User } from "@stillin/api-client/me";

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    id: "user-1",
    email: "sam@example.com",
    displayName: "Sam",
    createdAt: "2026-11-01T12:00:00Z",
    timeZone: "Europe/London",
    shareUsage: false,
    pushToken: null,
    notifyByEmail: true,
    notifyGameStart: true,
    notifyLockReminder: true,
    notifyResults: true,
    ...overrides,
  };
}
