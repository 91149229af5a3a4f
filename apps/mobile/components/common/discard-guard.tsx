import { ConfirmDialog } from "@stillin/ui";
import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";

import { useDiscardDialog } from "@/lib/use-discard-dialog";

/** While `isActive`, asks before the header, a swipe or the back button removes the screen. */
export function DiscardGuard({ isActive }: { isActive: boolean }) {
  const navigation = useNavigation();
  const { requestDiscard, dialogProps } = useDiscardDialog(isActive);
  usePreventRemove(isActive, ({ data }) => requestDiscard(() => navigation.dispatch(data.action)));
  return <ConfirmDialog {...dialogProps} />;
}
