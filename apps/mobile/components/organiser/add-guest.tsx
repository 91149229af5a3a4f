import { zodResolver } from "@hookform/resolvers/zod";
import { useAddGuest } from "@stillin/api-client/organiser";
import { Button, Text, useToast } from "@stillin/ui";
import UserPlus from "lucide-react-native/icons/user-plus";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FormDialog } from "@/components/common/form-dialog";
import { FormTextField } from "@/components/common/form-text-field";
import { displayNameFormSchema } from "@/lib/auth-schemas";
import { getErrorMessage } from "@/lib/error-messages";

/** `refusal` is the error code that adding a guest would give now. */
export function AddGuest({ gameId, refusal }: { gameId: string; refusal: string | null }) {
  const { t } = useTranslation(["organiser", "common"]);
  const { showToast } = useToast();
  const [isOpen, setIsOpen] = useState(false);
  const addGuest = useAddGuest(gameId);
  const { control, formState, handleSubmit, reset } = useForm({
    resolver: zodResolver(displayNameFormSchema),
    defaultValues: { displayName: "" },
  });

  function closeDialog() {
    setIsOpen(false);
    reset();
    addGuest.reset();
  }

  const submit = handleSubmit(({ displayName }) => {
    if (addGuest.isPending) return;
    addGuest.mutate(displayName, {
      onSuccess: (guest) => {
        closeDialog();
        showToast(t("guest.added", { name: guest.displayName }));
      },
    });
  });

  return (
    <>
      {refusal === null && (
        <Button
          variant="secondary"
          icon={UserPlus}
          label={t("guest.action")}
          onPress={() => setIsOpen(true)}
        />
      )}
      {(refusal === "game_full" || refusal === "first_round_locked") && (
        <Text variant="caption" textAlign="center">
          {t(`errors.${refusal}`)}
        </Text>
      )}
      <FormDialog
        isOpen={isOpen}
        isDirty={formState.isDirty}
        title={t("guest.title")}
        message={t("guest.message")}
        confirmLabel={t("guest.confirm")}
        cancelLabel={t("common:actions.cancel")}
        loading={addGuest.isPending}
        onConfirm={() => void submit()}
        onCancel={closeDialog}
      >
        <FormTextField
          control={control}
          name="displayName"
          label={t("guest.name")}
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType="done"
          error={addGuest.isError ? getErrorMessage(addGuest.error, "organiser") : undefined}
          onChangeText={() => addGuest.isError && addGuest.reset()}
          onSubmitEditing={() => void submit()}
        />
      </FormDialog>
    </>
  );
}
