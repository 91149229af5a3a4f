import type { PropsWithChildren } from "react";
import { KeyboardAvoidingView, Modal, StyleSheet, View, type ModalProps } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import Animated, { FadeIn } from "react-native-reanimated";

import { ModalToastViewport } from "../feedback/toast";
import { SCRIM_COLOR } from "../theme/palettes";
import { AppTheme } from "../theme/scopes";

interface ModalLayerProps extends Pick<ModalProps, "visible" | "animationType" | "onRequestClose"> {
  label: string;
}

/**
 * A native modal, unlike a portal, keeps its content's React context, confines screen readers and
 * receives Android's back button. It is a separate window, so it needs its own gesture root.
 */
export function ModalLayer({ label, children, ...props }: PropsWithChildren<ModalLayerProps>) {
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={label} {...props}>
      <AppTheme>
        <GestureHandlerRootView style={styles.fill}>
          <KeyboardAvoidingView behavior="padding" style={styles.fill}>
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
