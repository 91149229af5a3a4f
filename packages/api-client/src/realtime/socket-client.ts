import type { QueryKey } from "@tanstack/react-query";
import { io } from "socket.io-client";
import type { Socket } from "socket.io-client";

import { getApiConfig } from "../client";
import { queryKeys } from "../query-keys";
import { createRefetchScheduler } from "./refetch-scheduler";

const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 60_000;

type GameEventListener = (payload: { gameId: string }) => void;

interface ServerEvents {
  "fixture:changed": GameEventListener;
  "round:settled": GameEventListener;
  "game:state": GameEventListener;
  "pick:locked": GameEventListener;
  "notification:new": () => void;
}

interface ClientEvents {
  "games:subscribe": (payload: { gameIds: string[] }, acknowledge: () => void) => void;
}

export interface SocketClient {
  /** Replaces the set of games whose events are received. */
  setGameIds: (gameIds: string[]) => void;
  /** Skips the remaining backoff delay, if a retry is pending. */
  retryNow: () => void;
  close: () => void;
}

/** Exponential backoff, randomised to between half of the delay and all of it. */
function getRetryDelayMs(failureCount: number): number {
  const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
  return (delayMs * (1 + Math.random())) / 2;
}

/** Connects with the current session token, and turns server events into query invalidations. */
export function openSocketClient(): SocketClient {
  const { baseUrl, getToken } = getApiConfig();
  const refetches = createRefetchScheduler();
  // The library's own reconnection does not cover a refusal or a disconnection by the server.
  const socket: Socket<ServerEvents, ClientEvents> = io(baseUrl, {
    transports: ["websocket"],
    auth: { token: getToken() },
    reconnection: false,
    forceNew: true,
  });
  let gameIds: string[] = [];
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  /** Refetches `prefix` after the acknowledgement, so that no event falls between the two. */
  function subscribeToGames(prefix: QueryKey): void {
    socket.emit("games:subscribe", { gameIds }, () => {
      failureCount = 0;
      refetches.schedule(prefix);
    });
  }

  function retryNow(): void {
    if (retryTimer === undefined) return;
    clearTimeout(retryTimer);
    retryTimer = undefined;
    socket.connect();
  }

  function scheduleRetry(): void {
    retryTimer ??= setTimeout(retryNow, getRetryDelayMs(failureCount));
    failureCount += 1;
  }

  const refetchGame: GameEventListener = ({ gameId }) =>
    refetches.schedule(queryKeys.game(gameId), queryKeys.gameList);
  const refetchGameAndSeason: GameEventListener = (payload) => {
    refetchGame(payload);
    refetches.schedule(queryKeys.season);
  };

  socket.on("connect", () => subscribeToGames(queryKeys.all));
  socket.on("disconnect", scheduleRetry);
  socket.on("connect_error", ({ message }) => {
    // The request then receives a 401, which signs the user out.
    if (message === "unauthenticated") refetches.schedule(queryKeys.me);
    else scheduleRetry();
  });
  socket.on("fixture:changed", refetchGameAndSeason);
  socket.on("round:settled", refetchGameAndSeason);
  socket.on("game:state", refetchGame);
  socket.on("pick:locked", refetchGame);
  // A notification can concern a game with no subscription, as when a removal is undone.
  socket.on("notification:new", () => refetches.schedule(queryKeys.notifications, queryKeys.games));

  return {
    setGameIds: (ids) => {
      gameIds = ids;
      if (socket.connected) subscribeToGames(queryKeys.games);
    },
    retryNow,
    close: () => {
      socket.removeAllListeners();
      socket.disconnect();
      clearTimeout(retryTimer);
      refetches.cancel();
    },
  };
}
