import { ConfirmDialog } from "@stillin/ui";
import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import type { NavigationAction } from "expo-router/react-navigation";
import { useState } from "react";
import { useTranslation } from "react-i18next";

/** While `isActive`, asks before the header, a swipe or the back button removes the screen. */
export function DiscardGuard({ isActive }: { isActive: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isActive, ({ data }) => setBlockedAction(data.action));

  function handleConfirm() {
    setBlockedAction(null);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return (
    <ConfirmDialog
      isOpen={blockedAction !== null}
      variant="destructive"
      title={t("discard.title")}
      message={t("discard.message")}
      confirmLabel={t("discard.confirm")}
      cancelLabel={t("discard.cancel")}
      onConfirm={handleConfirm}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
