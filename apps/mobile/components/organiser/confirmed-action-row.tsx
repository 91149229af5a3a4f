import { ConfirmDialog } from "@stillin/ui";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import type { ComponentProps } from "react";
import { useTranslation } from "react-i18next";

import { getErrorMessage } from "@/lib/error-messages";

import { ActionRow } from "./action-row";

interface ConfirmedActionRowProps<Result> extends Omit<
  ComponentProps<typeof ActionRow>,
  "onPress"
> {
  dialog: { title: string; message: string; confirmLabel: string };
  onConfirm: () => Promise<Result>;
  /** Called as the dialog closes. */
  onDone: (result: Result) => void;
}

/** An action that needs a confirmation but no reason. A refusal is shown in the dialog. */
export function ConfirmedActionRow<Result>({
  dialog,
  onConfirm,
  onDone,
  ...row
}: ConfirmedActionRowProps<Result>) {
  const { t } = useTranslation("organiser");
  const [isOpen, setIsOpen] = useState(false);
  const action = useMutation({
    mutationFn: onConfirm,
    onSuccess: (result) => {
      setIsOpen(false);
      onDone(result);
    },
  });

  function openDialog() {
    action.reset();
    setIsOpen(true);
  }

  return (
    <>
      <ActionRow {...row} onPress={openDialog} />
      <ConfirmDialog
        {...dialog}
        isOpen={isOpen}
        variant="destructive"
        cancelLabel={t("ruling.dismiss")}
        loading={action.isPending}
        error={action.isError ? getErrorMessage(action.error, "organiser") : undefined}
        onConfirm={() => action.mutate()}
        onCancel={() => setIsOpen(false)}
      />
    </>
  );
}
