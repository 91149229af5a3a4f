import { focusManager } from "@tanstack/react-query";
import { useEffect, useRef } from "react";

import { useConnectionStore } from "../connection";
import { openSocketClient } from "../realtime/socket-client";
import type { SocketClient } from "../realtime/socket-client";
import { hasGameAccess, isGameOver, useGames } from "./games";
import type { Game } from "./games";

/** The server's limit for one subscription. */
const MAX_GAME_COUNT = 200;

/** The ids to subscribe to, sorted and joined, so that equal sets compare equal. */
function getSubscriptionKey(games: Game[]): string {
  return games
    .filter(hasGameAccess)
    .sort((first, second) => Number(isGameOver(first)) - Number(isGameOver(second)))
    .slice(0, MAX_GAME_COUNT)
    .map(({ id }) => id)
    .sort()
    .join(" ");
}

/** Keeps the cache current over a socket, while the caller is mounted and the device is online. */
export function useRealtime(): void {
  const isOnline = useConnectionStore((state) => state.isOnline);
  const subscriptionKey = getSubscriptionKey(useGames().data ?? []);
  const clientRef = useRef<SocketClient>(null);

  useEffect(() => {
    if (!isOnline) return undefined;
    const client = openSocketClient();
    clientRef.current = client;
    const unsubscribe = focusManager.subscribe((isFocused) => {
      if (isFocused) client.retryNow();
    });
    return () => {
      unsubscribe();
      client.close();
    };
  }, [isOnline]);

  useEffect(() => {
    if (isOnline) clientRef.current?.setGameIds(subscriptionKey.split(" ").filter(Boolean));
  }, [isOnline, subscriptionKey]);
}
