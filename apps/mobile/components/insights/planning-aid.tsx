import type { LeagueTable } from "@stillin/api-client/insights";
import { Badge, Text } from "@stillin/ui";
import Info from "lucide-react-native/icons/info";
import { useTranslation } from "react-i18next";

import { formatRelativeDateTime } from "@/lib/time/format";

export function PlanningAidBadge() {
  const { t } = useTranslation("insights");
  return <Badge label={t("planningAid")} icon={Info} />;
}

/** States what the forecasts are computed from, and when. */
export function ForecastBasis({ source }: { source: Omit<LeagueTable, "items"> }) {
  const { t } = useTranslation("insights");
  const { resultCount, fetchedAt } = source;
  return (
    <Text variant="caption" textAlign="center">
      {resultCount === 0
        ? t("homeAdvantageOnly")
        : t("basis", { count: resultCount, time: formatRelativeDateTime(fetchedAt) })}
    </Text>
  );
}
