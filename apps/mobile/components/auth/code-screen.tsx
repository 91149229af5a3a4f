import { zodResolver } from "@hookform/resolvers/zod";
import { useCreateSession } from "@stillin/api-client/auth";
import { Button, CodeInput, Screen, Strong, Text } from "@stillin/ui";
import MailCheck from "lucide-react-native/icons/mail-check";
import { Controller, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { BackHeader } from "@/components/common/back-header";
import { StepHeading } from "@/components/common/step-heading";
import { useAdapters } from "@/lib/adapters/context";
import { codeFormSchema, SIGN_IN_CODE_LENGTH } from "@/lib/auth-schemas";
import { getErrorMessage, getFieldErrorMessage } from "@/lib/error-messages";
import { startSession } from "@/lib/session";

import { ResendCodeButton } from "./resend-code-button";

export function CodeScreen({ email }: { email: string }) {
  const { t } = useTranslation("auth");
  const { tokenStorage } = useAdapters();
  const createSession = useCreateSession((session) => startSession(tokenStorage, session));
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(codeFormSchema),
    defaultValues: { code: "" },
    reValidateMode: "onSubmit",
  });

  const submitCode = handleSubmit(({ code }) => {
    if (!createSession.isPending) createSession.mutate({ email, code });
  });

  function clearCode() {
    reset();
    createSession.reset();
  }

  const serverError = createSession.isError
    ? getErrorMessage(createSession.error, "auth")
    : undefined;

  return (
    <Screen
      header={<BackHeader title={t("code.header")} />}
      footer={
        <Button
          label={t("code.submit")}
          loading={createSession.isPending}
          onPress={() => void submitCode()}
        />
      }
    >
      <StepHeading icon={MailCheck} title={t("code.title")}>
        {t("code.body")} <Strong>{email}</Strong>
      </StepHeading>
      <Controller
        control={control}
        name="code"
        render={({ field, fieldState }) => (
          <CodeInput
            ref={field.ref}
            label={t("code.label")}
            length={SIGN_IN_CODE_LENGTH}
            autoFocus
            value={field.value}
            onChangeText={field.onChange}
            onComplete={() => void submitCode()}
            error={getFieldErrorMessage(fieldState.error) ?? serverError}
          />
        )}
      />
      <Text variant="caption">{t("code.hint")}</Text>
      <ResendCodeButton email={email} onSent={clearCode} />
    </Screen>
  );
}
