import { useConnectionState, useIsConnected, useServerTimeStore } from "@stillin/api-client";
import { Banner } from "@stillin/ui";
import type { UseQueryResult } from "@tanstack/react-query";
import { startOfDay } from "date-fns/startOfDay";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { useTranslation } from "react-i18next";

import { useServerTime } from "@/lib/time/clock";
import { formatRelativeDateTime } from "@/lib/time/format";

interface StaleDataBannerProps {
  query: Pick<UseQueryResult, "dataUpdatedAt" | "isError" | "refetch">;
}

/** True while `query` has data, and there is no connection or its refetch has failed. */
export function useIsStale(query: StaleDataBannerProps["query"]): boolean {
  const isConnected = useIsConnected();
  // Read last: React Query re-renders the owner of `query` for each property that has been read.
  return (!isConnected || query.isError) && query.dataUpdatedAt !== 0;
}

/** Shows when `query` was last fetched, while it is stale. */
export function StaleDataBanner({ query }: StaleDataBannerProps) {
  const { t } = useTranslation();
  const connection = useConnectionState();
  const offsetMs = useServerTimeStore((state) => state.offsetMs);
  const today = useServerTime((now) => startOfDay(now).getTime());
  const isStale = useIsStale(query);
  if (!isStale) return null;

  const time = formatRelativeDateTime(query.dataUpdatedAt + offsetMs, today);
  const reason = t(`connection.${connection === "connected" ? "refreshFailed" : connection}`);
  const message = t("connection.lastUpdated", { reason, time });

  if (connection !== "connected") return <Banner tone="warning" icon={WifiOff} message={message} />;
  return (
    <Banner
      tone="warning"
      message={message}
      action={{ label: t("actions.retry"), onPress: () => void query.refetch() }}
    />
  );
}
