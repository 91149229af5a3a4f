import { Button } from "@stillin/ui";
import BellRing from "lucide-react-native/icons/bell-ring";
import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";

import { useAdapters } from "@/lib/adapters/context";
import { requestPermission } from "@/lib/notifications/permission";

import { NoticeCard } from "./notice-card";

/** Explains notifications; its button opens the system's prompt. `children` are further buttons. */
export function PermissionExplanation({ children }: PropsWithChildren) {
  const { t } = useTranslation("settings");
  const { notifications } = useAdapters();
  return (
    <NoticeCard
      icon={BellRing}
      tone="success"
      title={t("permission.title")}
      message={t("permission.message")}
    >
      <Button
        size="small"
        label={t("permission.accept")}
        onPress={() => void requestPermission(notifications)}
      />
      {children}
    </NoticeCard>
  );
}
