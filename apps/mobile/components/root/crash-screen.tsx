import { clearCache } from "@stillin/api-client";
import { ErrorState, Screen } from "@stillin/ui";
import type { ErrorBoundaryProps } from "expo-router";
import { useTranslation } from "react-i18next";

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  return (
    <Screen>
      <ErrorState
        title={t("crash.title")}
        message={t("crash.body")}
        retryLabel={t("actions.retry")}
        // Persisted data that caused the error would cause it again on every start.
        onRetry={() => void clearCache().then(retry)}
      />
    </Screen>
  );
}
