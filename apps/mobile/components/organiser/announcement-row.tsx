import { zodResolver } from "@hookform/resolvers/zod";
import type { Game } from "@stillin/api-client/games";
import { useSaveAnnouncement } from "@stillin/api-client/organiser";
import { Button, useToast } from "@stillin/ui";
import Megaphone from "lucide-react-native/icons/megaphone";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FormDialog } from "@/components/common/form-dialog";
import { FormTextField } from "@/components/common/form-text-field";
import { getErrorMessage } from "@/lib/error-messages";
import { announcementSchema } from "@/lib/organiser/schemas";

import { ActionRow } from "./action-row";

export function AnnouncementRow({ game: { id, announcement } }: { game: Game }) {
  const { t } = useTranslation(["organiser", "common"]);
  const { showToast } = useToast();
  const [isOpen, setIsOpen] = useState(false);
  const saveAnnouncement = useSaveAnnouncement(id);
  const { control, formState, handleSubmit, reset } = useForm({
    resolver: zodResolver(announcementSchema),
    defaultValues: { text: "" },
  });
  const { error, isPending } = saveAnnouncement;

  function openDialog() {
    reset({ text: announcement ?? "" });
    saveAnnouncement.reset();
    setIsOpen(true);
  }

  function saveText(text: string | null) {
    saveAnnouncement.mutate(text, {
      onSuccess: () => {
        setIsOpen(false);
        showToast(t(text === null ? "announcement.removed" : "announcement.posted"));
      },
    });
  }

  return (
    <>
      <ActionRow
        icon={Megaphone}
        title={t(announcement ? "announcement.edit" : "announcement.action")}
        subtitle={announcement ?? t("announcement.hint")}
        onPress={openDialog}
      />
      <FormDialog
        isOpen={isOpen}
        isDirty={formState.isDirty}
        title={t("announcement.title")}
        message={t("announcement.message")}
        confirmLabel={t("announcement.confirm")}
        cancelLabel={t("common:actions.cancel")}
        loading={isPending}
        error={error ? getErrorMessage(error, "organiser") : undefined}
        onConfirm={() => void handleSubmit(({ text }) => saveText(text))()}
        onCancel={() => setIsOpen(false)}
      >
        <FormTextField control={control} name="text" label={t("announcement.label")} multiline />
        {announcement ? (
          <Button
            variant="ghostDestructive"
            size="small"
            label={t("announcement.remove")}
            disabled={isPending}
            onPress={() => saveText(null)}
          />
        ) : null}
      </FormDialog>
    </>
  );
}
