import type { PropsWithChildren } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { YStack } from "tamagui";

import { space } from "../theme/metrics";

export function StickyFooter({
  hasTabBar = false,
  children,
}: PropsWithChildren<{ hasTabBar?: boolean }>) {
  const insets = useSafeAreaInsets();
  return (
    <YStack
      gap="$2"
      paddingTop="$3"
      paddingHorizontal="$4"
      paddingBottom={space[3] + (hasTabBar ? 0 : insets.bottom)}
      backgroundColor="$card"
      borderTopWidth={1}
      borderColor="$border"
    >
      {children}
    </YStack>
  );
}
