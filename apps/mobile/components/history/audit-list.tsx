import type { AuditQuery } from "@stillin/api-client/audit";
import { Button, Card, FieldMessage, ListGroup, SkeletonRows, Text } from "@stillin/ui";
import { useTranslation } from "react-i18next";

import { QueryState } from "@/components/common/query-state";
import { getErrorMessage } from "@/lib/error-messages";

import { AuditRow } from "./audit-row";

export function AuditList({ query, emptyMessage }: { query: AuditQuery; emptyMessage: string }) {
  const { t } = useTranslation("history");
  return (
    <QueryState query={query} hasBanner={false} skeleton={<SkeletonRows count={1} />}>
      {(entries) =>
        entries.length === 0 ? (
          <Card>
            <Text color="$muted">{emptyMessage}</Text>
          </Card>
        ) : (
          <>
            <ListGroup>
              {entries.map((entry) => (
                <AuditRow key={entry.id} entry={entry} />
              ))}
            </ListGroup>
            {query.isFetchNextPageError && <FieldMessage error={getErrorMessage(query.error)} />}
            {query.hasNextPage && (
              <Button
                variant="secondary"
                size="small"
                label={t("audit.showEarlier")}
                loading={query.isFetchingNextPage}
                onPress={() => void query.fetchNextPage()}
              />
            )}
          </>
        )
      }
    </QueryState>
  );
}
