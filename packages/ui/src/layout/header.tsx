import ChevronLeft from "lucide-react-native/icons/chevron-left";
import type { PropsWithChildren, ReactNode } from "react";
import { XStack, YStack } from "tamagui";

import { IconButton } from "../controls/button";
import { Text } from "../primitives/text";

interface HeaderProps {
  title: string;
  variant?: "default" | "large";
  back?: { label: string; onPress: () => void };
  actions?: ReactNode;
}

export function Header({
  title,
  variant = "default",
  back,
  actions,
  children,
}: PropsWithChildren<HeaderProps>) {
  const isLarge = variant === "large";
  return (
    <YStack>
      <XStack
        alignItems="center"
        minHeight={isLarge ? 52 : 48}
        paddingLeft={back ? 7 : "$4"}
        paddingRight={actions ? 5 : "$4"}
      >
        {back && <IconButton icon={ChevronLeft} label={back.label} onPress={back.onPress} />}
        <Text role="heading" variant={isLarge ? "title" : "subtitle"} flex={1} paddingVertical="$1">
          {title}
        </Text>
        {actions}
      </XStack>
      {children ? (
        <YStack gap="$3" paddingHorizontal="$4" paddingBottom="$3">
          {children}
        </YStack>
      ) : null}
    </YStack>
  );
}
