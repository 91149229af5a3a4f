import { createContext, use, type PropsWithChildren } from "react";
import {
  KeyboardAvoidingView,
  Modal,
  Platform,
  StyleSheet,
  View,
  type ModalProps,
} from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import Animated, { FadeIn } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ModalToastViewport } from "../feedback/toast";
import { SCRIM_COLOR } from "../theme/palettes";
import { AppTheme } from "../theme/scopes";
import { useModalQueue } from "./modal-queue";

const IOS_FADE_DURATION_MS = 400;

/** False under a screen that another covers. Its modals would otherwise stay over the new screen. */
export const ScreenFocusContext = createContext(true);

interface ModalLayerProps extends Pick<ModalProps, "visible" | "animationType" | "onRequestClose"> {
  label: string;
}

/**
 * A native modal, unlike a portal, keeps its content's React context, confines screen readers and
 * receives Android's back button. It is a separate window, so it needs its own gesture root.
 */
export function ModalLayer({
  label,
  visible = true,
  children,
  ...props
}: PropsWithChildren<ModalLayerProps>) {
  const insets = useSafeAreaInsets();
  const isScreenFocused = use(ScreenFocusContext);
  const hasBlockingExit = Platform.OS === "ios" && props.animationType === "fade";
  const isVisible = useModalQueue(
    visible && isScreenFocused,
    hasBlockingExit ? IOS_FADE_DURATION_MS : 0,
  );
  return (
    <Modal
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      {...props}
    >
      <AppTheme>
        <GestureHandlerRootView style={styles.fill}>
          <KeyboardAvoidingView
            behavior="padding"
            keyboardVerticalOffset={-insets.bottom}
            style={styles.fill}
          >
            <View style={styles.fill}>{children}</View>
          </KeyboardAvoidingView>
          <ModalToastViewport />
        </GestureHandlerRootView>
      </AppTheme>
    </Modal>
  );
}

/** Dims what lies behind it. Screen readers skip it and use the overlay's own close button. */
export function Scrim({ onPress }: { onPress: () => void }) {
  return (
    <Animated.View
      aria-hidden
      testID="scrim"
      entering={FadeIn.duration(160)}
      onStartShouldSetResponder={() => true}
      onResponderRelease={() => onPress()}
      style={[StyleSheet.absoluteFill, styles.scrim]}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrim: { backgroundColor: SCRIM_COLOR },
});
