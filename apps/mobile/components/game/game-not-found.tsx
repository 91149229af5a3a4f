import { Button, EmptyState } from "@stillin/ui";
import { router } from "expo-router";
import DoorClosed from "lucide-react-native/icons/door-closed";
import { useTranslation } from "react-i18next";

export function GameNotFound() {
  const { t } = useTranslation("game");
  return (
    <EmptyState
      icon={DoorClosed}
      tone="neutral"
      title={t("notFound.title")}
      message={t("notFound.body")}
    >
      <Button label={t("end.home")} onPress={() => router.dismissTo("/")} />
    </EmptyState>
  );
}
