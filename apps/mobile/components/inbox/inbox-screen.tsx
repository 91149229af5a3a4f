import { useIsConnected } from "@stillin/api-client";
import { useInbox, useMarkAllNotificationsRead } from "@stillin/api-client/notifications";
import { Button, Header, Screen, XStack } from "@stillin/ui";
import { useTranslation } from "react-i18next";

import { QueryState } from "@/components/common/query-state";
import { StaleDataBanner, useIsStale } from "@/components/common/stale-data-banner";
import { useErrorToast } from "@/lib/use-error-toast";

import { InboxList } from "./inbox-list";

function MarkAllReadButton({ newestId }: { newestId: string }) {
  const { t } = useTranslation("inbox");
  const isConnected = useIsConnected();
  const markRead = useMarkAllNotificationsRead();
  const onError = useErrorToast();
  return (
    <XStack paddingRight={7}>
      <Button
        variant="ghost"
        size="small"
        label={t("markAllRead")}
        disabled={!isConnected}
        loading={markRead.isPending}
        onPress={() => markRead.mutate(newestId, { onError })}
      />
    </XStack>
  );
}

export function InboxScreen() {
  const { t } = useTranslation();
  const query = useInbox();
  const newestId = query.data?.unreadCount ? query.data.items[0]?.id : undefined;
  const isStale = useIsStale(query);

  return (
    <Screen
      variant="fixed"
      hasTabBar
      header={
        <Header
          variant="large"
          title={t("tabs.inbox")}
          actions={newestId && <MarkAllReadButton newestId={newestId} />}
        >
          {isStale && <StaleDataBanner query={query} />}
        </Header>
      }
    >
      <QueryState query={query} variant="fixed">
        {({ items }) => <InboxList items={items} query={query} />}
      </QueryState>
    </Screen>
  );
}
