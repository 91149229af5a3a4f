import type { Game } from "@stillin/api-client/games";
import { createContext, use } from "react";

export const GameContext = createContext<Game | null>(null);

/** The game of the enclosing `GameHub`. */
export function useCurrentGame(): Game {
  const game = use(GameContext);
  if (!game) throw new Error("useCurrentGame requires a GameHub ancestor.");
  return game;
}
