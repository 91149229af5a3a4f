import { useAuditEntries } from "@stillin/api-client/audit";
import { Button, SectionLabel } from "@stillin/ui";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { AuditList } from "./audit-list";

/** The rulings, with the rest of the audit log one tap away. */
export function OrganiserChanges({ gameId }: { gameId: string }) {
  const { t } = useTranslation("history");
  const [isRulingsOnly, setIsRulingsOnly] = useState(true);
  const query = useAuditEntries(gameId, { isRulingsOnly });
  const scope = isRulingsOnly ? "rulings" : "all";
  return (
    <>
      <SectionLabel>{t("audit.title")}</SectionLabel>
      <AuditList query={query} emptyMessage={t(`audit.${scope}.empty`)} />
      <Button
        variant="ghost"
        size="small"
        label={t(`audit.${scope}.toggle`)}
        onPress={() => setIsRulingsOnly(!isRulingsOnly)}
      />
    </>
  );
}
