import { useFindInvite } from "@stillin/api-client/invites";
import { Button, CodeInput, Screen, Text } from "@stillin/ui";
import { router } from "expo-router";
import Ticket from "lucide-react-native/icons/ticket";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { BackHeader } from "@/components/common/back-header";
import { StepHeading } from "@/components/common/step-heading";
import { getErrorMessage } from "@/lib/error-messages";
import { extractJoinCode, JOIN_CODE_LENGTH } from "@/lib/invite-link";

export function JoinCodeScreen() {
  const { t } = useTranslation(["join", "common"]);
  const findInvite = useFindInvite();
  const [code, setCode] = useState("");
  const [error, setError] = useState<string>();

  function readCode(text: string): string {
    const extracted = extractJoinCode(text);
    setError(extracted === null ? t("entry.noCodeFound") : undefined);
    return extracted ?? code;
  }

  function submitCode(value: string) {
    if (findInvite.isPending) return;
    if (value.length < JOIN_CODE_LENGTH) {
      setError(t("entry.incomplete"));
      return;
    }
    findInvite.mutate(value, {
      onSuccess: () => router.replace(`/join/${value}`),
      onError: (cause) => setError(getErrorMessage(cause, "join")),
    });
  }

  return (
    <Screen
      header={<BackHeader title={t("title")} />}
      footer={
        <Button
          label={t("common:actions.continue")}
          loading={findInvite.isPending}
          onPress={() => submitCode(code)}
        />
      }
    >
      <StepHeading icon={Ticket} title={t("entry.title")}>
        {t("entry.body")}
      </StepHeading>
      <CodeInput
        variant="alphanumeric"
        label={t("entry.label")}
        value={code}
        error={error}
        autoFocus
        transformText={readCode}
        onChangeText={setCode}
        onComplete={submitCode}
        onSubmitEditing={() => submitCode(code)}
      />
      <Text variant="caption" lineHeight={18}>
        {t("entry.hint")}
      </Text>
    </Screen>
  );
}
