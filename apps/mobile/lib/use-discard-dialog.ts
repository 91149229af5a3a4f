import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

/** Asks before unsaved input is lost. The caller passes `dialogProps` to a `ConfirmDialog`. */
export function useDiscardDialog(isDirty: boolean) {
  const { t } = useTranslation();
  const [request, setRequest] = useState<{ onDiscard: () => void } | null>(null);

  /** Calls `onDiscard` at once unless `isDirty`, and otherwise when the user confirms. */
  function requestDiscard(onDiscard: () => void): void {
    if (!isDirty) {
      onDiscard();
      return;
    }
    Keyboard.dismiss();
    setRequest({ onDiscard });
  }

  const dialogProps = {
    isOpen: request !== null,
    variant: "destructive",
    title: t("discard.title"),
    message: t("discard.message"),
    confirmLabel: t("discard.confirm"),
    cancelLabel: t("discard.cancel"),
    onConfirm: () => {
      setRequest(null);
      request?.onDiscard();
    },
    onCancel: () => setRequest(null),
  } as const;

  return { requestDiscard, dialogProps };
}
