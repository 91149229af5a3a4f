import { Card, IconCircle, Text, XStack, YStack } from "@stillin/ui";
import type { IconComponent, Tone } from "@stillin/ui";
import type { PropsWithChildren } from "react";

interface NoticeCardProps {
  icon: IconComponent;
  tone: Tone;
  title: string;
  message: string;
}

/** A card with an explanation, above a row of buttons given as `children`. */
export function NoticeCard({
  icon,
  tone,
  title,
  message,
  children,
}: PropsWithChildren<NoticeCardProps>) {
  return (
    <Card>
      <XStack gap="$3" alignItems="center">
        <IconCircle icon={icon} tone={tone} />
        <Text role="heading" variant="heading" flex={1}>
          {title}
        </Text>
      </XStack>
      <Text color="$muted">{message}</Text>
      <YStack gap="$2">{children}</YStack>
    </Card>
  );
}
