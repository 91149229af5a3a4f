import type { User } from "@stillin/api-client/me";
import { Avatar, Button, ListGroup, ListRow, Sheet, useToast, YStack } from "@stillin/ui";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { DisplayNameField, useDisplayNameForm } from "@/components/auth/display-name-form";

function DisplayNameForm({ displayName, onSaved }: { displayName: string; onSaved: () => void }) {
  const { t } = useTranslation(["settings", "common"]);
  const { showToast } = useToast();
  const form = useDisplayNameForm(displayName, () => {
    onSaved();
    showToast(t("profile.saved"));
  });

  return (
    <YStack gap="$4">
      <DisplayNameField form={form} label={t("profile.displayName")} hint={t("profile.hint")} />
      <Button label={t("common:actions.save")} loading={form.isSaving} onPress={form.submitName} />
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
