import { Children, isValidElement, type PropsWithChildren } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { radius } from "../theme/metrics";
import { useColors } from "../theme/scopes";

export const ROW_INSET = 14;

export function Divider({ inset = 0 }: { inset?: number }) {
  const colors = useColors();
  return <View style={{ height: 1, marginHorizontal: inset, backgroundColor: colors.border }} />;
}

interface ListGroupItemProps {
  isFirst: boolean;
  isLast: boolean;
}

/** One row's slice of a grouped list, so that a virtualised list can render it alone. */
export function ListGroupItem({
  isFirst,
  isLast,
  children,
}: PropsWithChildren<ListGroupItemProps>) {
  const colors = useColors();
  return (
    <View
      style={[
        styles.item,
        isFirst && styles.first,
        isLast && styles.last,
        { backgroundColor: colors.card, borderColor: colors.border },
      ]}
    >
      {!isFirst && <Divider inset={ROW_INSET} />}
      {children}
    </View>
  );
}

export function ListGroup({
  children,
  ...props
}: Pick<ViewProps, "children" | "role" | "aria-label" | "testID">) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View {...props}>
      {rows.map((row, index) => (
        <ListGroupItem key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </ListGroupItem>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { borderLeftWidth: 1, borderRightWidth: 1, overflow: "hidden" },
  first: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
});
