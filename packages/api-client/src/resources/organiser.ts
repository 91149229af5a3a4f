import { partialMatchKey, useMutation, useQuery } from "@tanstack/react-query";

import { api } from "../client";
import type { Schemas } from "../operations";
import { invalidateGame, queryClient } from "../query-client";
import type { PollingOptions } from "../query-client";
import { queryKeys } from "../query-keys";
import { setCachedGame, storeGame } from "./games";
import { storeMember } from "./members";

export type ConsoleOverview = Schemas["ConsoleView"];
export type PickProgress = Schemas["PickProgress"];

const BYTE_ORDER_MARK = "\uFEFF";

const getOverviewKey = (gameId: string) => [...queryKeys.organiserOnly(gameId), "console"];

/** What the organiser can do now, and who has not picked. */
export function useConsoleOverview(gameId: string, polling?: PollingOptions) {
  return useQuery({
    queryKey: getOverviewKey(gameId),
    queryFn: () => api.get("/games/{game_id}/console", { path: { game_id: gameId } }),
    refetchOnMount: "always",
    ...polling,
  });
}

export function useSendReminders(gameId: string) {
  return useMutation({
    mutationFn: () => api.post("/games/{game_id}/reminders", { path: { game_id: gameId } }),
    onSuccess: (overview) => queryClient.setQueryData(getOverviewKey(gameId), overview),
    onSettled: () => void invalidateGame(gameId),
  });
}

export function useUpdateGame(gameId: string) {
  return useMutation({
    mutationFn: (body: Schemas["GameUpdate"]) =>
      api.patch("/games/{game_id}", { path: { game_id: gameId }, body }),
    onSuccess: storeGame,
  });
}

/** Takes the code to retire, so that a repeated request does not retire its replacement. */
export function useResetJoinCode(gameId: string) {
  return useMutation({
    mutationFn: (joinCode: string) =>
      api.post("/games/{game_id}/join-code/reset", {
        path: { game_id: gameId },
        body: { joinCode },
      }),
    onSuccess: storeGame,
  });
}

export function useHandOverGame(gameId: string) {
  return useMutation({
    mutationFn: (memberId: string) =>
      api.put("/games/{game_id}/organiser", { path: { game_id: gameId }, body: { memberId } }),
    onSuccess: (game) => {
      setCachedGame(game);
      // The organiser's screens are still mounted, and a refetch of their queries would get a 403.
      void queryClient.invalidateQueries({
        queryKey: queryKeys.game(gameId),
        predicate: ({ queryKey }) => !partialMatchKey(queryKey, queryKeys.organiserOnly(gameId)),
      });
    },
  });
}

/** Null removes the announcement. */
export function useSaveAnnouncement(gameId: string) {
  const path = { game_id: gameId };
  return useMutation({
    mutationFn: (text: string | null) =>
      text === null
        ? api.delete("/games/{game_id}/announcement", { path })
        : api.put("/games/{game_id}/announcement", { path, body: { text } }),
    onSuccess: storeGame,
  });
}

export function useAddGuest(gameId: string) {
  return useMutation({
    mutationFn: (displayName: string) =>
      api.post("/games/{game_id}/guests", { path: { game_id: gameId }, body: { displayName } }),
    onSuccess: () => invalidateGame(gameId),
  });
}

/** An empty string erases the note. */
export function useSaveNote(gameId: string, memberId: string) {
  return useMutation({
    mutationFn: (organiserNote: string) =>
      api.patch("/games/{game_id}/members/{member_id}", {
        path: { game_id: gameId, member_id: memberId },
        body: { organiserNote },
      }),
    onSuccess: (member) => storeMember(gameId, member),
  });
}

/** The game as CSV text, starting with the byte order mark by which spreadsheets detect UTF-8. */
export async function fetchGameExport(gameId: string): Promise<string> {
  const text = await api.get("/games/{game_id}/export", { path: { game_id: gameId } });
  // Text decoders remove the mark that the server sends.
  return text.startsWith(BYTE_ORDER_MARK) ? text : BYTE_ORDER_MARK + text;
}
