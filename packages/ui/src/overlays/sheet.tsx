import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import X from "lucide-react-native/icons/x";
import {
  useEffect,
  useMemo,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { XStack, YStack } from "tamagui";

import { IconButton } from "../controls/button";
import { StickyFooter } from "../layout/sticky-footer";
import { Text } from "../primitives/text";
import { radius, space } from "../theme/metrics";
import { useColors } from "../theme/scopes";
import { DialogSlotContext, type DialogHandle } from "./confirm-dialog";
import { ModalLayer, Scrim } from "./modal-layer";

const ANIMATION_CONFIG = { duration: 260 };

interface SheetProps {
  isOpen: boolean;
  /** Requests closing. The sheet stays open until `isOpen` is false. */
  onClose: () => void;
  title: string;
  subtitle?: string;
  closeLabel: string;
  /** Stays fixed under the title. */
  header?: ReactNode;
  footer?: ReactNode;
  /** A `ConfirmDialog` to show over the sheet. iOS cannot present sibling native modals. */
  dialog?: ReactNode;
  /** Set to false for content with its own vertical drag, such as a wheel picker. */
  isDraggable?: boolean;
  testID?: string;
}

function SheetHeader({ title, subtitle, closeLabel, onClose, header }: SheetProps) {
  return (
    <YStack gap={10} paddingTop="$2" paddingBottom="$3" paddingHorizontal="$4">
      <YStack
        alignSelf="center"
        width={40}
        height={5}
        borderRadius="$round"
        backgroundColor="$border"
      />
      <XStack alignItems="center" marginRight={-11}>
        <YStack flex={1}>
          <Text role="heading" variant="headline">
            {title}
          </Text>
          {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
        </YStack>
        <IconButton icon={X} label={closeLabel} onPress={onClose} />
      </XStack>
      {header}
    </YStack>
  );
}

function SheetPanel(props: PropsWithChildren<SheetProps & { containerHeight: number }>) {
  const { isOpen, onClose, footer, isDraggable = true, testID, children } = props;
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);
  const [swipeCount, setSwipeCount] = useState(0);

  // The library's dynamic sizing measures only the scroll view, not its fixed siblings.
  const [headerHeight, setHeaderHeight] = useState(1);
  const [bodyHeight, setBodyHeight] = useState(0);
  const [footerHeight, setFooterHeight] = useState(0);
  const topInset = insets.top + space[6];
  // After a container resize the library ignores a move to position 0, so 1 point stays free.
  const maxHeight = Math.max(1, props.containerHeight - topInset - 1);
  const height = Math.min(Math.ceil(headerHeight + bodyHeight + footerHeight), maxHeight);
  const snapPoints = useMemo(() => [height], [height]);

  // Restores the sheet when the owner declines a swipe, for example to ask about unsaved input.
  useEffect(() => {
    if (swipeCount > 0 && isOpen) {
      sheetRef.current?.expand();
    }
  }, [swipeCount, isOpen]);

  return (
    <BottomSheet
      ref={sheetRef}
      snapPoints={snapPoints}
      enableDynamicSizing={false}
      enablePanDownToClose
      enableContentPanningGesture={isDraggable}
      // Over-drag adds padding below the screen, into which a focus change can scroll the sheet.
      overDragResistanceFactor={0}
      onClose={() => {
        setSwipeCount((count) => count + 1);
        onClose();
      }}
      topInset={topInset}
      animationConfigs={ANIMATION_CONFIG}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      handleComponent={null}
      backgroundComponent={null}
      style={[styles.sheet, { backgroundColor: colors.background }]}
    >
      <View testID={testID} style={styles.fill}>
        <View onLayout={(event) => setHeaderHeight(event.nativeEvent.layout.height)}>
          <SheetHeader {...props} />
        </View>
        <BottomSheetScrollView keyboardShouldPersistTaps="handled" style={styles.fill}>
          <View
            onLayout={(event) => setBodyHeight(event.nativeEvent.layout.height)}
            style={[styles.body, { paddingBottom: space[4] + (footer ? 0 : insets.bottom) }]}
          >
            {children}
          </View>
        </BottomSheetScrollView>
        <View onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
          {footer ? <StickyFooter>{footer}</StickyFooter> : null}
        </View>
      </View>
    </BottomSheet>
  );
}

export function Sheet(props: PropsWithChildren<SheetProps>) {
  const [openDialog, setOpenDialog] = useState<DialogHandle | null>(null);
  const [containerHeight, setContainerHeight] = useState(Infinity);
  const handleBack = () => (openDialog?.cancel ?? props.onClose)();
  return (
    <ModalLayer
      label={props.title}
      visible={props.isOpen}
      animationType="fade"
      onRequestClose={handleBack}
    >
      <Scrim onPress={() => props.onClose()} />
      <View
        aria-hidden={openDialog !== null}
        onLayout={(event) => setContainerHeight(event.nativeEvent.layout.height)}
        style={styles.panel}
      >
        <SheetPanel {...props} containerHeight={containerHeight} />
      </View>
      <DialogSlotContext value={setOpenDialog}>{props.dialog}</DialogSlotContext>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  sheet: { borderTopLeftRadius: radius.sheet, borderTopRightRadius: radius.sheet },
  panel: { flex: 1, pointerEvents: "box-none" },
  fill: { flex: 1 },
  body: { gap: space[3], paddingHorizontal: space[4] },
});
