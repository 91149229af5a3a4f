/**
 * The key prefixes that resource files extend. Invalidating a prefix refetches everything under
 * it, so a write or a socket event needs to know only the game, not each query about it.
 */
export const queryKeys = {
  all: [] as const,
  me: ["me"] as const,
  notifications: ["notifications"] as const,
  games: ["games"] as const,
  gameList: ["games", "list"] as const,
  game: (gameId: string) => ["games", gameId] as const,
  season: ["season"] as const,
};
