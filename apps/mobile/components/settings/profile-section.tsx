import { zodResolver } from "@hookform/resolvers/zod";
import { useUpdateMe } from "@stillin/api-client/me";
import type { User } from "@stillin/api-client/me";
import { Avatar, Button, ListGroup, ListRow, Sheet, useToast, YStack } from "@stillin/ui";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FormTextField } from "@/components/common/form-text-field";
import { displayNameFormSchema } from "@/lib/auth-schemas";
import { getErrorMessage } from "@/lib/error-messages";

function DisplayNameForm({ displayName, onSaved }: { displayName: string; onSaved: () => void }) {
  const { t } = useTranslation(["settings", "common"]);
  const { showToast } = useToast();
  const updateMe = useUpdateMe();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(displayNameFormSchema),
    defaultValues: { displayName },
  });

  const submitName = handleSubmit((values) =>
    updateMe.mutate(values, {
      onSuccess: () => {
        onSaved();
        showToast(t("profile.saved"));
      },
    }),
  );

  return (
    <YStack gap="$4">
      <FormTextField
        control={control}
        name="displayName"
        label={t("profile.displayName")}
        hint={t("profile.hint")}
        autoFocus
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={() => void submitName()}
        error={updateMe.isError ? getErrorMessage(updateMe.error, "auth") : undefined}
      />
      <Button
        label={t("common:actions.save")}
        loading={updateMe.isPending}
        onPress={() => void submitName()}
      />
    </YStack>
  );
}

export function ProfileSection({ user }: { user: User }) {
  const { t } = useTranslation(["settings", "common"]);
  const [isEditing, setIsEditing] = useState(false);
  const displayName = user.displayName ?? "";
  const closeSheet = () => setIsEditing(false);

  return (
    <YStack>
      <ListGroup>
        <ListRow
          leading={<Avatar name={displayName} size={48} />}
          title={displayName}
          subtitle={user.email}
          aria-label={t("profile.rowLabel", { displayName, email: user.email })}
          hasChevron
          onPress={() => setIsEditing(true)}
        />
      </ListGroup>
      <Sheet
        isOpen={isEditing}
        onClose={closeSheet}
        title={t("profile.title")}
        closeLabel={t("common:actions.close")}
      >
        <DisplayNameForm displayName={displayName} onSaved={closeSheet} />
      </Sheet>
    </YStack>
  );
}
