import { zodResolver } from "@hookform/resolvers/zod";
import { hasErrorCode } from "@stillin/api-client";
import { useRequestCode } from "@stillin/api-client/auth";
import { Button, Text, YStack } from "@stillin/ui";
import { router } from "expo-router";
import Mail from "lucide-react-native/icons/mail";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FormTextField } from "@/components/common/form-text-field";
import { emailFormSchema } from "@/lib/auth-schemas";
import { getErrorMessage } from "@/lib/error-messages";
import { useSessionStore } from "@/lib/session";

function openCodeScreen(email: string): void {
  router.navigate({ pathname: "/code", params: { email } });
}

export function EmailForm() {
  const { t } = useTranslation("auth");
  const hasInvite = useSessionStore((state) => state.pendingHref?.startsWith("/join/") === true);
  const requestCode = useRequestCode();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(emailFormSchema),
    defaultValues: { email: "" },
  });

  const submitEmail = handleSubmit(({ email }) => {
    if (requestCode.isPending) return;
    requestCode.mutate({ email }, { onSuccess: () => openCodeScreen(email) });
  });

  return (
    <YStack gap="$3">
      <Text role="heading" variant="subtitle">
        {t(hasInvite ? "welcome.titleWithInvite" : "welcome.title")}
      </Text>
      <FormTextField
        control={control}
        name="email"
        label={t("welcome.email")}
        placeholder={t("welcome.email")}
        isLabelHidden
        icon={Mail}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onChangeText={() => requestCode.isError && requestCode.reset()}
        onSubmitEditing={() => void submitEmail()}
        error={requestCode.isError ? getErrorMessage(requestCode.error, "auth") : undefined}
      />
      <Button
        label={t("welcome.submit")}
        loading={requestCode.isPending}
        onPress={() => void submitEmail()}
      />
      {requestCode.isError && hasErrorCode(requestCode.error, "rate_limited") ? (
        <Button
          variant="ghost"
          size="small"
          label={t("welcome.enterCode")}
          onPress={() => openCodeScreen(requestCode.variables.email)}
        />
      ) : (
        <Text variant="caption" textAlign="center">
          {t("welcome.hint")}
        </Text>
      )}
    </YStack>
  );
}
