import type { TeamStatistics } from "@stillin/api-client/insights";
import {
  Banner,
  COMPACT_FONT_SCALE,
  ListGroup,
  Text,
  useCompactFontScale,
  XStack,
} from "@stillin/ui";
import { useTranslation } from "react-i18next";

import { formatPosition } from "@/lib/football/table-text";

import { TeamForm } from "./team-form";

const METRICS = ["position", "form", "homeRecord", "awayRecord"] as const;
const MIN_VALUE_WIDTH = 84;

interface MetricValueProps {
  metric: (typeof METRICS)[number];
  statistics: TeamStatistics;
}

function MetricValue({ metric, statistics }: MetricValueProps) {
  const { t } = useTranslation("insights");
  const hasPlayed = statistics.played > 0;
  if (hasPlayed && metric === "form") return <TeamForm form={statistics.form} />;

  const value = metric === "position" ? formatPosition(statistics.position) : statistics[metric];
  return (
    <Text variant="strong" fontSize={13} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
      {hasPlayed ? value : t("statistics.none")}
    </Text>
  );
}

export function StatisticsComparison({ left, right }: Record<"left" | "right", TeamStatistics>) {
  const { t } = useTranslation("insights");
  const minValueWidth = MIN_VALUE_WIDTH * useCompactFontScale();
  if (left.played === 0 && right.played === 0) {
    return <Banner message={t("statistics.notStarted")} />;
  }

  return (
    <ListGroup>
      {METRICS.map((metric) => (
        <XStack
          key={metric}
          alignItems="center"
          minHeight={40}
          paddingHorizontal={14}
          paddingVertical="$1"
        >
          <XStack flex={1} flexBasis={0} minWidth={minValueWidth}>
            <MetricValue metric={metric} statistics={left} />
          </XStack>
          <Text
            variant="caption"
            flexShrink={1}
            textAlign="center"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {t(`statistics.${metric}`)}
          </Text>
          <XStack flex={1} flexBasis={0} minWidth={minValueWidth} justifyContent="flex-end">
            <MetricValue metric={metric} statistics={right} />
          </XStack>
        </XStack>
      ))}
    </ListGroup>
  );
}
