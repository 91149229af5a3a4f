import { useGames } from "@stillin/api-client/games";
import { Button } from "@stillin/ui";
import BellRing from "lucide-react-native/icons/bell-ring";
import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";

import { useAdapters } from "@/lib/adapters/context";
import {
  dismissExplanation,
  requestPermission,
  useNotificationPermission,
} from "@/lib/notifications/permission";
import { useNotificationStore } from "@/lib/notifications/store";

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

/** Shown from the user's first game until it is answered. Inline, so it blocks no other task. */
export function PermissionCard() {
  const { t } = useTranslation("settings");
  const hasGame = Boolean(useGames().data?.length);
  const permission = useNotificationPermission();
  const isAnswered = useNotificationStore((state) => state.explanationAnswer !== null);
  if (!hasGame || isAnswered || permission !== "undetermined") return null;

  return (
    <PermissionExplanation>
      <Button
        variant="ghost"
        size="small"
        label={t("permission.dismiss")}
        onPress={dismissExplanation}
      />
    </PermissionExplanation>
  );
}
