import type { InboxNotification } from "@stillin/api-client/notifications";
import { IconCircle, Text, Touchable, XStack, YStack } from "@stillin/ui";
import { useTranslation } from "react-i18next";

import { formatTime } from "@/lib/time/format";

import { NOTIFICATION_ICONS } from "./notification-icons";

interface NotificationRowProps {
  notification: InboxNotification;
  onPress: () => void;
}

export function NotificationRow({ notification, onPress }: NotificationRowProps) {
  const { t } = useTranslation("inbox");
  const { type, gameName, title, body, createdAt, isRead } = notification;
  const time = formatTime(createdAt);
  const label = t(isRead ? "row.read" : "row.unread", { gameName, title, body, time });

  return (
    <Touchable aria-label={label} onPress={() => onPress()}>
      <XStack gap="$3" paddingHorizontal={14} paddingVertical="$3" alignItems="flex-start">
        <IconCircle {...NOTIFICATION_ICONS[type]} />
        <YStack flex={1} gap={2}>
          <XStack gap="$2" alignItems="flex-start">
            <Text variant="caption" weight="semibold" flex={1}>
              {gameName}
            </Text>
            <XStack gap="$2" alignItems="center">
              <Text variant="caption">{time}</Text>
              {!isRead && (
                <YStack width={9} height={9} borderRadius="$round" backgroundColor="$accent" />
              )}
            </XStack>
          </XStack>
          <Text variant="strong" weight={isRead ? "semibold" : "bold"}>
            {title}
          </Text>
          <Text color={isRead ? "$muted" : "$text"}>{body}</Text>
        </YStack>
      </XStack>
    </Touchable>
  );
}
