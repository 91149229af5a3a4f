import { Button, Header, Screen } from "@stillin/ui";
import UserRound from "lucide-react-native/icons/user-round";
import { useTranslation } from "react-i18next";

import { StepHeading } from "@/components/common/step-heading";
import { useAdapters } from "@/lib/adapters/context";
import { signOut } from "@/lib/session";

import { DisplayNameField, useDisplayNameForm } from "./display-name-form";

export function NameScreen() {
  const { t } = useTranslation(["auth", "common"]);
  const { tokenStorage } = useAdapters();
  const form = useDisplayNameForm("");

  return (
    <Screen
      header={<Header title={t("name.header")} />}
      footer={
        <Button
          label={t("common:actions.continue")}
          loading={form.isSaving}
          onPress={form.submitName}
        />
      }
    >
      <StepHeading icon={UserRound} title={t("name.title")}>
        {t("name.body")}
      </StepHeading>
      <DisplayNameField form={form} label={t("name.label")} />
      <Button
        variant="ghost"
        size="small"
        label={t("name.signOut")}
        onPress={() => void signOut(tokenStorage)}
      />
    </Screen>
  );
}
