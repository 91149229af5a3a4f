import { FlashList } from "@shopify/flash-list";
import {
  ListGroupItem,
  SectionLabel,
  useContentPadding,
  useRefreshControl,
  YStack,
} from "@stillin/ui";
import type { ReactNode } from "react";

interface ListSection<Row> {
  key: string;
  title?: string;
  rows: Row[];
}

type ListItem<Row> =
  | { type: "title"; key: string; title: string }
  | { type: "row"; key: string; row: Row; isFirst: boolean; isLast: boolean };

interface SectionedListProps<Row> {
  /** A section without rows is omitted. */
  sections: ListSection<Row>[];
  renderRow: (row: Row) => ReactNode;
  header?: ReactNode;
  footer?: ReactNode;
  onRefresh: () => Promise<unknown>;
  onEndReached?: () => void;
}

function flattenSection<Row extends { id: string }>(section: ListSection<Row>): ListItem<Row>[] {
  const { key, title, rows } = section;
  if (rows.length === 0) return [];
  const items = rows.map((row, index) => ({
    type: "row" as const,
    key: `${key}/${row.id}`,
    row,
    isFirst: index === 0,
    isLast: index === rows.length - 1,
  }));
  return title === undefined ? items : [{ type: "title", key, title }, ...items];
}

/** A virtualised list of labelled groups, for a `Screen` of variant `fixed`. */
export function SectionedList<Row extends { id: string }>({
  sections,
  renderRow,
  header,
  footer,
  onRefresh,
  onEndReached,
}: SectionedListProps<Row>) {
  const padding = useContentPadding();
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <FlashList
      data={sections.flatMap(flattenSection)}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      contentContainerStyle={padding}
      refreshControl={refreshControl}
      onEndReached={onEndReached}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={<YStack gap="$3">{header}</YStack>}
      ListFooterComponent={
        <YStack gap="$3" paddingTop="$3">
          {footer}
        </YStack>
      }
      renderItem={({ item }) =>
        item.type === "title" ? (
          <YStack paddingVertical="$3">
            <SectionLabel>{item.title}</SectionLabel>
          </YStack>
        ) : (
          <ListGroupItem isFirst={item.isFirst} isLast={item.isLast}>
            {renderRow(item.row)}
          </ListGroupItem>
        )
      }
    />
  );
}
