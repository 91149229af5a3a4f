import type { AuditEntry } from "@stillin/api-client/audit";
import { Badge, IconCircle, Strong, Text, XStack, YStack } from "@stillin/ui";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import Shield from "lucide-react-native/icons/shield";
import { useTranslation } from "react-i18next";

import { formatDateTime } from "@/lib/time/format";

export function AuditRow({ entry }: { entry: AuditEntry }) {
  const { t } = useTranslation("history");
  return (
    <XStack gap={10} padding={14} alignItems="flex-start">
      <IconCircle icon={entry.action === "resultCorrected" ? RefreshCw : Shield} tone="info" />
      <YStack flex={1} gap={2} alignItems="flex-start">
        <Text>
          {entry.segments.map(({ text, isName }, index) =>
            isName ? <Strong key={index}>{text}</Strong> : text,
          )}
        </Text>
        {entry.reason ? (
          <Text variant="caption">{t("audit.reason", { reason: entry.reason })}</Text>
        ) : null}
        <Text variant="caption">{formatDateTime(entry.at)}</Text>
        {entry.affectsActor && <Badge tone="warning" label={t("audit.affectsActor")} />}
      </YStack>
    </XStack>
  );
}
