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
  /** The queries of a game that the server refuses to anyone but its organiser. */
  organiserOnly: (gameId: string) => ["games", gameId, "organiser"] as const,
  season: ["season"] as const,
};
