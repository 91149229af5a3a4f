import ChevronLeft from "lucide-react-native/icons/chevron-left";
import type { PropsWithChildren, ReactNode } from "react";
import { useWindowDimensions } from "react-native";
import { XStack, YStack } from "tamagui";

import { IconButton } from "../controls/button";
import { Text } from "../primitives/text";
import { COMPACT_FONT_SCALE } from "../theme/metrics";
import { useCompactFontScale } from "./use-compact-font-scale";

/** A longer title is set smaller. */
const MAX_TITLE_LENGTH = 22;
/** The back button, three actions and the margins. */
const MAX_BUTTONS_WIDTH = 188;
/** The width that each character needs for a long title to fit on two lines. */
const TWO_LINE_CHARACTER_WIDTH = 6.5;

/** True if `title` would take over two lines between the buttons, so it goes below them. */
function useIsTooLong(title: string): boolean {
  const { width } = useWindowDimensions();
  const scale = useCompactFontScale();
  return title.length * TWO_LINE_CHARACTER_WIDTH * scale > width - MAX_BUTTONS_WIDTH;
}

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
  const isStacked = useIsTooLong(title) && Boolean(actions);
  const heading = (
    <Text
      role="heading"
      variant={isLarge ? "title" : "subtitle"}
      maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      {...(title.length > MAX_TITLE_LENGTH && { variant: "strong" })}
    >
      {title}
    </Text>
  );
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
          {!isStacked && heading}
        </YStack>
        {actions}
      </XStack>
      {isStacked && (
        <YStack paddingHorizontal="$4" paddingBottom="$2">
          {heading}
        </YStack>
      )}
      {children ? (
        <YStack gap="$3" paddingHorizontal="$4" paddingBottom="$3">
          {children}
        </YStack>
      ) : null}
    </YStack>
  );
}
