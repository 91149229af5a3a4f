import type { User } from "@stillin/api-client/me";
import { Button } from "@stillin/ui";
import BellOff from "lucide-react-native/icons/bell-off";
import { useTranslation } from "react-i18next";

import { NoticeCard } from "@/components/notifications/notice-card";
import { useAdapters } from "@/lib/adapters/context";

import { useNotificationSwitch } from "./use-notification-switch";

export function PermissionDeniedCard({ user }: { user: User }) {
  const { t } = useTranslation("settings");
  const { notifications } = useAdapters();
  const emailSwitch = useNotificationSwitch(user, "notifyByEmail");

  return (
    <NoticeCard
      icon={BellOff}
      tone="warning"
      title={t("denied.title")}
      message={t(emailSwitch.value ? "denied.messageWithEmail" : "denied.message")}
    >
      <Button
        size="small"
        label={t("denied.openSettings")}
        onPress={() => void notifications.openSystemSettings()}
      />
      {!emailSwitch.value && (
        <Button
          variant="secondary"
          size="small"
          label={t("denied.useEmail")}
          disabled={emailSwitch.disabled}
          onPress={() => emailSwitch.onValueChange(true)}
        />
      )}
    </NoticeCard>
  );
}
