import type { User } from "@stillin/api-client/me";
import { ListGroup, SectionLabel, SwitchRow } from "@stillin/ui";
import { useTranslation } from "react-i18next";

import { PermissionExplanation } from "@/components/notifications/permission-explanation";
import { useNotificationPermission } from "@/lib/notifications/permission";

import { PermissionDeniedCard } from "./permission-denied-card";
import { useNotificationSwitch } from "./use-notification-switch";
import type { NotificationField } from "./use-notification-switch";

const CATEGORY_FIELDS = ["notifyLockReminder", "notifyResults", "notifyGameStart"] as const;

interface NotificationSwitchProps {
  user: User;
  field: NotificationField;
  /** Shows the switch as off and disabled, without changing the saved value. */
  isUnavailable?: boolean;
}

function NotificationSwitch({ user, field, isUnavailable = false }: NotificationSwitchProps) {
  const { t } = useTranslation("settings");
  const { value, disabled, onValueChange } = useNotificationSwitch(user, field);
  return (
    <SwitchRow
      title={t(`notifications.${field}.title`)}
      subtitle={t(`notifications.${field}.subtitle`)}
      value={value && !isUnavailable}
      disabled={disabled || isUnavailable}
      onValueChange={onValueChange}
    />
  );
}

export function NotificationSection({ user }: { user: User }) {
  const { t } = useTranslation("settings");
  const permission = useNotificationPermission();
  const hasNoChannel = permission === "denied" && !user.notifyByEmail;

  return (
    <>
      <SectionLabel>{t("notifications.heading")}</SectionLabel>
      {permission === "undetermined" && <PermissionExplanation />}
      {permission === "denied" && <PermissionDeniedCard user={user} />}
      <ListGroup>
        {CATEGORY_FIELDS.map((field) => (
          <NotificationSwitch key={field} user={user} field={field} isUnavailable={hasNoChannel} />
        ))}
        <NotificationSwitch user={user} field="notifyByEmail" />
      </ListGroup>
    </>
  );
}
