import ChevronLeft from "lucide-react-native/icons/chevron-left";
import type { PropsWithChildren, ReactNode } from "react";
import { XStack, YStack } from "tamagui";

import { IconButton } from "../controls/button";
import { Text } from "../primitives/text";
import { COMPACT_FONT_SCALE } from "../theme/metrics";
import { useIsCompact } from "./use-is-compact";

/** A longer title is set smaller and, on a compact screen, on its own line below the buttons. */
const MAX_TITLE_LENGTH = 22;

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
  const isLong = title.length > MAX_TITLE_LENGTH;
  const isStacked = useIsCompact() && isLong && Boolean(actions);
  const inlineVariant = isLong ? "strong" : "subtitle";
  return (
    <YStack>
      <XStack
        alignItems="center"
        minHeight={isLarge ? 52 : 48}
        paddingLeft={back ? 7 : "$4"}
        paddingRight={actions ? 5 : "$4"}
      >
        {back && <IconButton icon={ChevronLeft} label={back.label} onPress={back.onPress} />}
        <YStack flex={1} paddingVertical="$1">
          {!isStacked && (
            <Text
              role="heading"
              variant={isLarge ? "title" : inlineVariant}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            >
              {title}
            </Text>
          )}
        </YStack>
        {actions}
      </XStack>
      {isStacked && (
        <Text role="heading" variant="strong" paddingHorizontal="$4" paddingBottom="$2">
          {title}
        </Text>
      )}
      {children ? (
        <YStack gap="$3" paddingHorizontal="$4" paddingBottom="$3">
          {children}
        </YStack>
      ) : null}
    </YStack>
  );
}
