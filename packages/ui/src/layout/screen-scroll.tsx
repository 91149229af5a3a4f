import { createContext, use, useState, type PropsWithChildren, type ReactElement } from "react";
import { RefreshControl, ScrollView, StyleSheet, type RefreshControlProps } from "react-native";

import { space } from "../theme/metrics";
import { useColors } from "../theme/scopes";

/** The part of the bottom safe area that neither a footer nor the tab bar covers. */
export const BottomInsetContext = createContext(0);

export interface ScreenScrollProps {
  onRefresh?: () => Promise<unknown>;
}

/** Returns the `contentContainerStyle` padding for a list inside a `Screen`. */
export function useContentPadding() {
  return { paddingHorizontal: space[4], paddingBottom: space[4] + use(BottomInsetContext) };
}

/** Returns a `refreshControl` that spins only for a pull, never for a background refetch. */
export function useRefreshControl(
  onRefresh: ScreenScrollProps["onRefresh"],
): ReactElement<RefreshControlProps> | undefined {
  const colors = useColors();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) {
    return undefined;
  }
  const stopRefreshing = () => setIsRefreshing(false);
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={() => {
        setIsRefreshing(true);
        onRefresh().then(stopRefreshing, stopRefreshing);
      }}
      tintColor={colors.muted}
      colors={[colors.accent]}
      progressBackgroundColor={colors.card}
    />
  );
}

export function ScreenScroll({
  onRefresh,
  hasKeyboardInsets,
  children,
}: PropsWithChildren<ScreenScrollProps & { hasKeyboardInsets?: boolean }>) {
  const padding = useContentPadding();
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <ScrollView
      automaticallyAdjustKeyboardInsets={hasKeyboardInsets}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={[styles.content, padding]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, gap: space[3] } });
