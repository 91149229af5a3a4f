import { Button, ConfirmDialog, Sheet, useToast, YStack } from "@stillin/ui";
import { useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { DisplayNameField, useDisplayNameForm } from "@/components/auth/display-name-form";
import { useDiscardDialog } from "@/lib/use-discard-dialog";

interface DisplayNameSheetProps {
  displayName: string;
  onClose: () => void;
}

/** Open on mount. It stays open during a save, because a refusal is shown in it. */
export function DisplayNameSheet({ displayName, onClose }: DisplayNameSheetProps) {
  const { t } = useTranslation(["settings", "common"]);
  const { showToast } = useToast();
  const form = useDisplayNameForm(displayName, () => {
    onClose();
    showToast(t("profile.saved"));
  });
  const { isDirty } = useFormState({ control: form.control });
  const { requestDiscard, dialogProps } = useDiscardDialog(isDirty);

  return (
    <Sheet
      isOpen
      onClose={() => !form.isSaving && requestDiscard(onClose)}
      title={t("profile.title")}
      closeLabel={t("common:actions.close")}
      dialog={<ConfirmDialog {...dialogProps} />}
    >
      <YStack gap="$4">
        <DisplayNameField form={form} label={t("profile.displayName")} hint={t("profile.hint")} />
        <Button
          label={t("common:actions.save")}
          loading={form.isSaving}
          onPress={form.submitName}
        />
      </YStack>
    </Sheet>
  );
}
