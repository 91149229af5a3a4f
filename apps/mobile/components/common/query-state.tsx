import { isAccessDenied, useConnectionState } from "@stillin/api-client";
import { ErrorState, SkeletonGroup, SkeletonRows, YStack } from "@stillin/ui";
import type { UseQueryResult } from "@tanstack/react-query";
import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { getErrorMessage } from "@/lib/error-messages";
import type { Namespace } from "@/lib/i18n";

import { StaleDataBanner } from "./stale-data-banner";

interface QueryStateProps<Data> {
  query: UseQueryResult<Data>;
  /** `Skeleton` elements in the shape of the content. */
  skeleton?: ReactNode;
  /** The namespace whose `errors` take precedence for this query's error codes. */
  namespace?: Namespace;
  /** False if the screen shows a `StaleDataBanner` elsewhere. */
  hasBanner?: boolean;
  /**
   * `fixed` is for the body of a `Screen` of that variant. The skeleton and the error get the
   * screen margins, and the banner is left to the screen.
   */
  variant?: "scroll" | "fixed";
  children: (data: Data) => ReactNode;
}

/** Renders a query's data, even if stale; without data, a skeleton or an error with a retry. */
export function QueryState<Data>({
  query,
  skeleton = <SkeletonRows count={5} />,
  namespace,
  variant = "scroll",
  hasBanner = variant === "scroll",
  children,
}: QueryStateProps<Data>) {
  const { t } = useTranslation();
  const connection = useConnectionState();

  if (query.data !== undefined && !isAccessDenied(query.error)) {
    return (
      <>
        {hasBanner && <StaleDataBanner query={query} />}
        {children(query.data)}
      </>
    );
  }

  const isConnected = connection === "connected";
  return (
    <YStack flexGrow={1} paddingHorizontal={variant === "fixed" ? "$4" : 0}>
      {isConnected && !query.isError ? (
        <SkeletonGroup label={t("loading")}>{skeleton}</SkeletonGroup>
      ) : (
        <ErrorState
          title={isConnected ? t("loadFailed") : t(`connection.${connection}`)}
          message={
            isConnected ? getErrorMessage(query.error, namespace) : t("connection.notCached")
          }
          {...(!isConnected && { icon: WifiOff, tone: "warning" })}
          retryLabel={t("actions.retry")}
          isRetrying={query.isFetching}
          onRetry={() => void query.refetch()}
        />
      )}
    </YStack>
  );
}
