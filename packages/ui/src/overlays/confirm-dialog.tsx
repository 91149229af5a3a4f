import {
  createContext,
  use,
  useCallback,
  useImperativeHandle,
  type Ref,
  type PropsWithChildren,
} from "react";
import { Keyboard, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { YStack } from "tamagui";

import { Button } from "../controls/button";
import { Banner } from "../feedback/banner";
import { Text } from "../primitives/text";
import { space } from "../theme/metrics";
import { ModalLayer, Scrim } from "./modal-layer";

/** The sheet calls `cancel` for the back button while its dialog is open. */
export interface DialogHandle {
  cancel: () => void;
}

/** Set in a `Sheet`'s `dialog` slot, where a dialog shares the sheet's native modal. */
export const DialogSlotContext = createContext<Ref<DialogHandle>>(null);

interface ConfirmDialogProps {
  isOpen: boolean;
  title: string;
  /** Names the consequence of confirming. */
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm: () => void;
  onCancel: () => void;
  variant?: "default" | "destructive";
  loading?: boolean;
  confirmDisabled?: boolean;
  error?: string;
  testID?: string;
}

function OpenDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
  variant = "default",
  loading = false,
  confirmDisabled,
  error,
  testID,
  children,
}: PropsWithChildren<ConfirmDialogProps>) {
  const insets = useSafeAreaInsets();
  const slotRef = use(DialogSlotContext);

  const requestCancel = useCallback(() => {
    if (!loading) {
      onCancel();
    }
  }, [loading, onCancel]);

  useImperativeHandle(slotRef, () => ({ cancel: requestCancel }), [requestCancel]);

  const dialog = (
    <View
      style={[
        StyleSheet.absoluteFill,
        styles.overlay,
        { paddingTop: insets.top + space[4], paddingBottom: insets.bottom + space[4] },
      ]}
    >
      {/* People tap outside a field to close the keyboard, which must not discard their text. */}
      <Scrim onPress={children ? Keyboard.dismiss : requestCancel} />
      <YStack
        role="alertdialog"
        zIndex={1}
        aria-label={title}
        testID={testID}
        flexShrink={1}
        width="100%"
        maxWidth={400}
        borderRadius="$hero"
        borderWidth={1}
        borderColor="$border"
        backgroundColor="$card"
        overflow="hidden"
      >
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}
        >
          <YStack gap="$2">
            <Text role="heading" variant="headline">
              {title}
            </Text>
            <Text color="$muted">{message}</Text>
          </YStack>
          {children}
          {error ? <Banner tone="danger" message={error} /> : null}
          <YStack gap="$2" paddingTop="$1">
            <Button
              label={confirmLabel}
              variant={variant === "destructive" ? "destructive" : "primary"}
              onPress={onConfirm}
              loading={loading}
              disabled={confirmDisabled}
            />
            <Button label={cancelLabel} variant="secondary" onPress={onCancel} disabled={loading} />
          </YStack>
        </ScrollView>
      </YStack>
    </View>
  );
  return slotRef ? (
    dialog
  ) : (
    <ModalLayer label={title} onRequestClose={requestCancel}>
      {dialog}
    </ModalLayer>
  );
}

export function ConfirmDialog(props: PropsWithChildren<ConfirmDialogProps>) {
  return props.isOpen ? <OpenDialog {...props} /> : null;
}

const styles = StyleSheet.create({
  overlay: { alignItems: "center", justifyContent: "center", paddingHorizontal: space[5] },
  content: { gap: space[4], padding: space[5] },
});
