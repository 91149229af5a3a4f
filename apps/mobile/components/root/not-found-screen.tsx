import { Button, EmptyState, Screen } from "@stillin/ui";
import { router } from "expo-router";
import Unlink from "lucide-react-native/icons/unlink";
import { useTranslation } from "react-i18next";

export function NotFoundScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon={Unlink}
        tone="warning"
        title={t("notFound.title")}
        message={t("notFound.body")}
      >
        <Button label={t("notFound.action")} onPress={() => router.dismissTo("/")} />
      </EmptyState>
    </Screen>
  );
}
