import { useInfiniteQuery, useMutation } from "@tanstack/react-query";
import type { InfiniteData } from "@tanstack/react-query";

import { api } from "../client";
import type { Schemas } from "../operations";
import { queryClient } from "../query-client";
import { queryKeys } from "../query-keys";

export type InboxNotification = Schemas["Notification"];
type NotificationPage = Schemas["NotificationPage"];

interface Inbox {
  /** Newest first. */
  items: InboxNotification[];
  unreadCount: number;
}

/** True if the notification `id` was written after `otherId`. Ids are increasing integers. */
export function isNewerId(id: string, otherId: string): boolean {
  return BigInt(id) > BigInt(otherId);
}

function mergePages({ pages }: InfiniteData<NotificationPage>): Inbox {
  return { items: pages.flatMap(({ items }) => items), unreadCount: pages[0]?.unreadCount ?? 0 };
}

export function useInbox() {
  return useInfiniteQuery({
    queryKey: queryKeys.notifications,
    queryFn: ({ pageParam }) =>
      api.get("/notifications", { query: { cursor: pageParam || undefined } }),
    initialPageParam: "",
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: mergePages,
  });
}

function storeReadState(unreadCount: number, isMarked: (id: string) => boolean): void {
  const queryKey = queryKeys.notifications;
  queryClient.setQueryData<InfiniteData<NotificationPage>>(
    queryKey,
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page) => ({
          ...page,
          unreadCount,
          items: page.items.map((item) => (isMarked(item.id) ? { ...item, isRead: true } : item)),
        })),
      },
  );
  // A fetch that started before the write would restore the previous state.
  void queryClient.invalidateQueries({ queryKey, fetchStatus: "fetching" });
}

export function useMarkNotificationRead() {
  return useMutation({
    mutationFn: (id: string) =>
      api.post("/notifications/{notification_id}/read", { path: { notification_id: id } }),
    onSuccess: ({ unreadCount }, markedId) => storeReadState(unreadCount, (id) => id === markedId),
  });
}

/** Marks the notification `upToId` and all older ones. */
export function useMarkAllNotificationsRead() {
  return useMutation({
    mutationFn: (upToId: string) => api.post("/notifications/read", { body: { upToId } }),
    onSuccess: ({ unreadCount }, upToId) =>
      storeReadState(unreadCount, (id) => !isNewerId(id, upToId)),
  });
}
