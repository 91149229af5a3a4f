import {
  createContext,
  use,
  useEffect,
  useMemo,
  useReducer,
  useState,
  type PropsWithChildren,
} from "react";
import { StyleSheet } from "react-native";
import Animated, { FadeInUp } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { XStack } from "tamagui";

import { IconCircle } from "../primitives/icon";
import { Text } from "../primitives/text";
import { space } from "../theme/metrics";
import type { Tone } from "../theme/palettes";
import { TONE_ICONS } from "./tone-icons";
import { useAnnouncement } from "./use-announcement";

const TOAST_DURATION_MS = 4000;
/** Keeps the toast below the header, so that the title and its buttons stay visible. */
const TOP_OFFSET = 52;

interface Toast {
  message: string;
  tone: Tone;
}

interface ToastController {
  showToast: (message: string, tone?: Tone) => void;
}

const ControllerContext = createContext<ToastController | null>(null);
const ToastContext = createContext<Toast | null>(null);
const ModalCounterContext = createContext<((delta: number) => void) | null>(null);

export function useToast(): ToastController {
  const controller = use(ControllerContext);
  if (!controller) {
    throw new Error("useToast requires a UiProvider ancestor");
  }
  return controller;
}

export function ToastProvider({ children }: PropsWithChildren) {
  const [toast, setToast] = useState<Toast | null>(null);
  const [modalCount, addModalCount] = useReducer(
    (count: number, delta: number) => count + delta,
    0,
  );
  const controller = useMemo<ToastController>(
    () => ({ showToast: (message, tone = "success") => setToast({ message, tone }) }),
    [],
  );
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ControllerContext value={controller}>
      <ModalCounterContext value={addModalCount}>
        <ToastContext value={toast}>
          {children}
          {modalCount === 0 && <ToastViewport />}
        </ToastContext>
      </ModalCounterContext>
    </ControllerContext>
  );
}

/** Replaces the root viewport while mounted, since a native modal covers the root view. */
export function ModalToastViewport() {
  const addModalCount = use(ModalCounterContext);
  useEffect(() => {
    addModalCount?.(1);
    return () => addModalCount?.(-1);
  }, [addModalCount]);
  return <ToastViewport />;
}

function ToastViewport() {
  const toast = use(ToastContext);
  const insets = useSafeAreaInsets();
  if (!toast) {
    return null;
  }
  return (
    <Animated.View
      key={toast.message}
      entering={FadeInUp.duration(180)}
      style={[styles.viewport, { top: insets.top + TOP_OFFSET }]}
    >
      <XStack
        alignItems="center"
        gap={10}
        paddingVertical="$2"
        paddingLeft="$2"
        paddingRight="$5"
        maxWidth="100%"
        borderRadius="$sheet"
        backgroundColor="$text"
        boxShadow="0 6px 20px rgba(0,0,0,0.25)"
      >
        <IconCircle icon={TONE_ICONS[toast.tone]} tone={toast.tone} size={32} />
        <Text role="status" weight="semibold" color="$background" flexShrink={1}>
          {toast.message}
        </Text>
      </XStack>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  viewport: {
    position: "absolute",
    left: space[4],
    right: space[4],
    alignItems: "center",
    pointerEvents: "none",
  },
});
