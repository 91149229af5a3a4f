import { useDeleteMe } from "@stillin/api-client/me";
import {
  ConfirmDialog,
  Icon,
  ListGroup,
  ListRow,
  SectionLabel,
  useToast,
  YStack,
} from "@stillin/ui";
import LogOut from "lucide-react-native/icons/log-out";
import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useAdapters } from "@/lib/adapters/context";
import { getErrorMessage } from "@/lib/error-messages";
import { signOut, signOutLocally } from "@/lib/session";

export function AccountSection() {
  const { t } = useTranslation(["settings", "common"]);
  const { tokenStorage } = useAdapters();
  const { showToast } = useToast();
  const [openDialog, setOpenDialog] = useState<"signOut" | "delete" | null>(null);
  const deleteMe = useDeleteMe(async () => {
    showToast(t("delete.done"));
    await signOutLocally(tokenStorage);
  });

  function closeDialog(): void {
    setOpenDialog(null);
    deleteMe.reset();
  }

  return (
    <>
      <SectionLabel>{t("account")}</SectionLabel>
      <YStack>
        <ListGroup>
          <ListRow
            variant="setting"
            leading={<Icon icon={LogOut} />}
            title={t("signOut.action")}
            onPress={() => setOpenDialog("signOut")}
          />
          <ListRow
            variant="destructive"
            leading={<Icon icon={Trash} color="danger" />}
            title={t("delete.action")}
            onPress={() => setOpenDialog("delete")}
          />
        </ListGroup>
        <ConfirmDialog
          isOpen={openDialog === "signOut"}
          title={t("signOut.title")}
          message={t("signOut.message")}
          confirmLabel={t("signOut.confirm")}
          cancelLabel={t("common:actions.cancel")}
          onConfirm={() => void signOut(tokenStorage)}
          onCancel={closeDialog}
        />
        <ConfirmDialog
          isOpen={openDialog === "delete"}
          variant="destructive"
          title={t("delete.title")}
          message={t("delete.message")}
          confirmLabel={t("delete.confirm")}
          cancelLabel={t("delete.cancel")}
          loading={deleteMe.isPending}
          error={deleteMe.isError ? getErrorMessage(deleteMe.error) : undefined}
          onConfirm={() => deleteMe.mutate()}
          onCancel={closeDialog}
        />
      </YStack>
    </>
  );
}
