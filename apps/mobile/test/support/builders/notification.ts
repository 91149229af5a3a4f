import type { InboxNotification } from "@stillin/api-client/notifications";

import { server } from "../stub-server";

export function buildNotification(overrides: Partial<InboxNotification> = {}): InboxNotification {
  return {
    id: "1",
    type: "gameStarted",
    category: "gameStart",
    title: "The game has started",
    body: "24 players are in.",
    gameId: "game-1",
    gameName: "Office League",
    gameweek: 21,
    joinCode: null,
    createdAt: "2027-01-15T07:00:00Z",
    isRead: false,
    isAlertAllowed: true,
    ...overrides,
  };
}

/** Stubs a single-page inbox. `items` are newest first. */
export function stubInbox(items: InboxNotification[]) {
  const unreadCount = items.filter(({ isRead }) => !isRead).length;
  server.reply("get", "/notifications", { items, unreadCount, nextCursor: null });
}
