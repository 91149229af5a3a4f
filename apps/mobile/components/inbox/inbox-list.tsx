import { useGames } from "@stillin/api-client/games";
import { useMarkNotificationRead } from "@stillin/api-client/notifications";
import type { InboxNotification, useInbox } from "@stillin/api-client/notifications";
import { Button, EmptyState, ScreenScroll, YStack } from "@stillin/ui";
import { startOfDay } from "date-fns/startOfDay";
import { router } from "expo-router";
import Bell from "lucide-react-native/icons/bell";
import { useTranslation } from "react-i18next";

import { SectionedList } from "@/components/common/sectioned-list";
import { JoinRematchButton } from "@/components/rematch/join-rematch-button";
import { groupByDay } from "@/lib/notifications/inbox-days";
import { getNotificationHref } from "@/lib/notifications/notification-href";
import { getPickDeadlines } from "@/lib/notifications/pick-deadlines";
import { useServerTime } from "@/lib/time/clock";

import { NotificationRow } from "./notification-row";

interface InboxListProps {
  items: InboxNotification[];
  query: ReturnType<typeof useInbox>;
}

export function InboxList({ items, query }: InboxListProps) {
  const { t } = useTranslation("inbox");
  const { data: games } = useGames();
  const { mutate: markRead } = useMarkNotificationRead();
  const today = useServerTime((now) => startOfDay(now).getTime());

  function openNotification(notification: InboxNotification): void {
    const game = games?.find(({ id }) => id === notification.gameId);
    const deadlines = game ? getPickDeadlines(game) : [];
    const isPickNeeded = deadlines.some(({ gameweek }) => gameweek === notification.gameweek);
    if (!notification.isRead) markRead(notification.id);
    router.push(getNotificationHref(notification, isPickNeeded));
  }

  function isOpenInvite({ joinCode }: InboxNotification): boolean {
    return joinCode !== null && !games?.some((game) => game.joinCode === joinCode);
  }

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  }

  if (items.length === 0) {
    return (
      <ScreenScroll onRefresh={query.refetch}>
        <EmptyState icon={Bell} title={t("empty.title")} message={t("empty.message")} />
      </ScreenScroll>
    );
  }

  return (
    <SectionedList
      sections={groupByDay(items, today)}
      renderRow={(row) => (
        <>
          <NotificationRow notification={row} onPress={() => openNotification(row)} />
          {isOpenInvite(row) && (
            <YStack paddingHorizontal={14} paddingBottom="$3">
              <JoinRematchButton key={row.id} gameId={row.gameId} />
            </YStack>
          )}
        </>
      )}
      footer={
        query.hasNextPage && (
          <Button
            variant="ghost"
            size="small"
            label={t("showOlder")}
            loading={query.isFetchingNextPage}
            onPress={loadNextPage}
          />
        )
      }
      onRefresh={query.refetch}
      onEndReached={loadNextPage}
    />
  );
}
