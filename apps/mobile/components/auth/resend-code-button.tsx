import { getServerNow } from "@stillin/api-client";
import { useRequestCode } from "@stillin/api-client/auth";
import { Button, useToast } from "@stillin/ui";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useServerTime } from "@/lib/time/clock";
import { useErrorToast } from "@/lib/use-error-toast";

/** The server sends one code per address per minute. */
const RESEND_INTERVAL_SECONDS = 60;

interface ResendCodeButtonProps {
  email: string;
  onSent: () => void;
}

export function ResendCodeButton({ email, onSent }: ResendCodeButtonProps) {
  const { t } = useTranslation("auth");
  const { showToast } = useToast();
  const showError = useErrorToast("auth");
  const requestCode = useRequestCode();
  const [sentAt, setSentAt] = useState(getServerNow);
  const seconds = useServerTime((now) => {
    const elapsedSeconds = Math.max(0, Math.floor((now - sentAt) / 1000));
    return Math.max(0, RESEND_INTERVAL_SECONDS - elapsedSeconds);
  });

  function resendCode() {
    requestCode.mutate(
      { email },
      {
        onSuccess: () => {
          setSentAt(getServerNow());
          showToast(t("code.resent"));
          onSent();
        },
        onError: showError,
      },
    );
  }

  return (
    <Button
      variant="secondary"
      size="small"
      label={seconds > 0 ? t("code.resendIn", { seconds }) : t("code.resend")}
      disabled={seconds > 0}
      loading={requestCode.isPending}
      onPress={resendCode}
    />
  );
}
