import { zodResolver } from "@hookform/resolvers/zod";
import type { Member } from "@stillin/api-client/members";
import { useSaveNote } from "@stillin/api-client/organiser";
import { Button, useToast } from "@stillin/ui";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { DiscardGuard } from "@/components/common/discard-guard";
import { FormTextField } from "@/components/common/form-text-field";
import { getErrorMessage } from "@/lib/error-messages";
import { noteSchema } from "@/lib/organiser/schemas";

export function NoteForm({ gameId, member }: { gameId: string; member: Member }) {
  const { t } = useTranslation("organiser");
  const { showToast } = useToast();
  const saveNote = useSaveNote(gameId, member.id);
  const { control, formState, handleSubmit, reset } = useForm({
    resolver: zodResolver(noteSchema),
    values: { note: member.organiserNote ?? "" },
    resetOptions: { keepDirtyValues: true },
  });

  const submit = handleSubmit(({ note }) =>
    saveNote.mutate(note, {
      onSuccess: ({ organiserNote }) => {
        reset({ note: organiserNote ?? "" }, { keepDirtyValues: false });
        Keyboard.dismiss();
        showToast(t("member.note.saved"));
      },
    }),
  );

  return (
    <>
      <FormTextField
        control={control}
        name="note"
        label={t("member.note.label")}
        placeholder={t("member.note.placeholder")}
        hint={t("member.note.hint")}
        error={saveNote.isError ? getErrorMessage(saveNote.error, "organiser") : undefined}
        editable={!saveNote.isPending}
        multiline
      />
      {formState.isDirty && (
        <Button
          size="small"
          label={t("member.note.save")}
          loading={saveNote.isPending}
          onPress={() => void submit()}
        />
      )}
      <DiscardGuard isActive={formState.isDirty} />
    </>
  );
}
