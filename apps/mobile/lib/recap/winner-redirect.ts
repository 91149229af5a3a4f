import AsyncStorage from "@react-native-async-storage/async-storage";
import type { Game } from "@stillin/api-client/games";
import { router, useFocusEffect } from "expo-router";
import { useCallback } from "react";

const getStorageKey = (memberId: string) => `win-seen/${memberId}`;

export function markWinSeen(memberId: string): Promise<void> {
  return AsyncStorage.setItem(getStorageKey(memberId), "true");
}

/** Opens the Winner screen from the focused screen, unless this device has shown the win. */
export function useWinnerRedirect({ id, me: { memberId, status } }: Game): void {
  useFocusEffect(
    useCallback(() => {
      let isFocused = true;
      async function openUnseenWin() {
        const isSeen = (await AsyncStorage.getItem(getStorageKey(memberId))) !== null;
        if (isSeen || !isFocused) return;
        // Marked first, so that a failed write cannot reopen the screen on every return.
        await markWinSeen(memberId);
        router.push(`/games/${id}/winner`);
      }
      if (status === "winner") void openUnseenWin();
      return () => {
        isFocused = false;
      };
    }, [id, memberId, status]),
  );
}
