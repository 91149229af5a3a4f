import { zodResolver } from "@hookform/resolvers/zod";
import { useUpdateMe } from "@stillin/api-client/me";
import { Button, Header, Screen } from "@stillin/ui";
import UserRound from "lucide-react-native/icons/user-round";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FormTextField } from "@/components/common/form-text-field";
import { useAdapters } from "@/lib/adapters/context";
import { displayNameFormSchema } from "@/lib/auth-schemas";
import { getErrorMessage } from "@/lib/error-messages";
import { signOut } from "@/lib/session";

import { StepHeading } from "./step-heading";

export function NameScreen() {
  const { t } = useTranslation(["auth", "common"]);
  const { tokenStorage } = useAdapters();
  const updateMe = useUpdateMe();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(displayNameFormSchema),
    defaultValues: { displayName: "" },
  });

  const submitName = handleSubmit((values) => updateMe.mutate(values));

  return (
    <Screen
      header={<Header title={t("name.header")} />}
      footer={
        <Button
          label={t("common:actions.continue")}
          loading={updateMe.isPending}
          onPress={() => void submitName()}
        />
      }
    >
      <StepHeading icon={UserRound} title={t("name.title")}>
        {t("name.body")}
      </StepHeading>
      <FormTextField
        control={control}
        name="displayName"
        label={t("name.label")}
        autoFocus
        autoComplete="given-name"
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={() => void submitName()}
        error={updateMe.isError ? getErrorMessage(updateMe.error, "auth") : undefined}
      />
      <Button
        variant="ghost"
        size="small"
        label={t("name.signOut")}
        onPress={() => void signOut(tokenStorage)}
      />
    </Screen>
  );
}
