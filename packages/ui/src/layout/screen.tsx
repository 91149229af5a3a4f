import type { PropsWithChildren, ReactNode } from "react";
import { KeyboardAvoidingView, Platform, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { YStack } from "tamagui";

import { useColors } from "../theme/scopes";
import { BottomInsetContext, ScreenScroll, type ScreenScrollProps } from "./screen-scroll";
import { StickyFooter } from "./sticky-footer";

interface ScreenProps extends ScreenScrollProps {
  header?: ReactNode;
  footer?: ReactNode;
  /** `fixed` leaves scrolling and margins to the children, such as a virtualised list. */
  variant?: "scroll" | "fixed";
  /** The tab bar already covers the bottom safe area. */
  hasTabBar?: boolean;
  testID?: string;
}

export function Screen({
  header,
  footer,
  variant = "scroll",
  hasTabBar = false,
  onRefresh,
  testID,
  children,
}: PropsWithChildren<ScreenProps>) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const bottomInset = hasTabBar ? 0 : insets.bottom;
  // On iOS only the scroll view's own adjustment also scrolls a multi-line field into view.
  const hasKeyboardInsets = Platform.OS === "ios" && variant === "scroll" && !footer;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={!hasKeyboardInsets}
      // The keyboard covers the bottom safe area, which the content already pads.
      keyboardVerticalOffset={-bottomInset}
      testID={testID}
      style={[styles.screen, { backgroundColor: colors.background }]}
    >
      <YStack
        flex={1}
        paddingTop={insets.top}
        paddingLeft={insets.left}
        paddingRight={insets.right}
      >
        {header}
        <BottomInsetContext value={footer ? 0 : bottomInset}>
          {variant === "scroll" ? (
            <ScreenScroll onRefresh={onRefresh} hasKeyboardInsets={hasKeyboardInsets}>
              {children}
            </ScreenScroll>
          ) : (
            <YStack flex={1}>{children}</YStack>
          )}
        </BottomInsetContext>
        {footer ? <StickyFooter hasTabBar={hasTabBar}>{footer}</StickyFooter> : null}
      </YStack>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
