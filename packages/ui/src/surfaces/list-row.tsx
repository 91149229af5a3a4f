import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { Icon } from "../primitives/icon";
import { Text } from "../primitives/text";
import { Touchable } from "../primitives/touchable";
import { MIN_TARGET_SIZE, space } from "../theme/metrics";
import { useColors } from "../theme/scopes";
import { ROW_INSET } from "./list-group";

interface RowContentProps {
  title: string;
  subtitle?: string;
  value?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  hasChevron?: boolean;
  variant?: "default" | "setting" | "destructive";
  disabled?: boolean;
}

interface ListRowProps extends RowContentProps {
  onPress?: () => void;
  role?: "button" | "radio" | "checkbox" | "switch" | "link";
  /** Tints a radio row, and sets the checked state of a radio, checkbox or switch row. */
  isSelected?: boolean;
  "aria-label"?: string;
  testID?: string;
}

const MIN_TITLE_WIDTH = 80;
const TITLE_CHARACTER_WIDTH = 9.5;
const SUBTITLE_CHARACTER_WIDTH = 7.6;

/** Counts an M or a W as one and a half characters. */
function estimateLongestWord(text: string): number {
  const lengths = text
    .split(/\s/)
    .map((word) => word.length + (word.match(/[mw]/gi)?.length ?? 0) / 2);
  return Math.max(...lengths);
}

/** Estimates the width at which no word breaks, at the default text scale. */
function estimateMinWidth(title: string, subtitle = ""): number {
  return Math.max(
    MIN_TITLE_WIDTH,
    estimateLongestWord(title) * TITLE_CHARACTER_WIDTH,
    estimateLongestWord(subtitle) * SUBTITLE_CHARACTER_WIDTH,
  );
}

/** `value` and `trailing` move under the title when they would squeeze it. */
function RowContent({
  title,
  subtitle,
  value,
  leading,
  trailing,
  hasChevron,
  variant = "default",
  disabled,
  children,
}: PropsWithChildren<RowContentProps>) {
  const { fontScale } = useWindowDimensions();
  const flexBasis = value ? "auto" : estimateMinWidth(title, subtitle) * fontScale;
  const enabledColor = variant === "destructive" ? "$danger" : "$text";
  return (
    <>
      {leading}
      <View style={styles.body}>
        <View style={[styles.titles, { flexBasis }]}>
          <Text
            variant="strong"
            weight={variant === "setting" ? "medium" : "bold"}
            color={disabled ? "$muted" : enabledColor}
          >
            {title}
          </Text>
          {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
          {children ? <View style={styles.detail}>{children}</View> : null}
        </View>
        {value ? (
          <Text variant="strong" flexShrink={1}>
            {value}
          </Text>
        ) : null}
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </View>
      {hasChevron && (
        <View style={styles.chevron}>
          <Icon icon={ChevronRight} size={18} />
        </View>
      )}
    </>
  );
}

export function ListRow({
  onPress,
  role = "button",
  isSelected = false,
  "aria-label": accessibleName,
  testID,
  ...content
}: PropsWithChildren<ListRowProps>) {
  const colors = useColors();
  const isTinted = isSelected && role !== "switch";
  const style = [styles.row, isTinted && { backgroundColor: colors.successTint }];
  if (!onPress) {
    return (
      <View
        accessible={accessibleName !== undefined}
        role={accessibleName ? "group" : undefined}
        aria-label={accessibleName}
        testID={testID}
        style={style}
      >
        <RowContent {...content} />
      </View>
    );
  }
  const isCheckable = role !== "button" && role !== "link";
  return (
    <Touchable
      role={role}
      aria-label={accessibleName}
      aria-checked={isCheckable ? isSelected : undefined}
      disabled={content.disabled}
      onPress={() => onPress()}
      testID={testID}
      style={style}
    >
      <RowContent {...content} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: ROW_INSET,
    paddingVertical: 10,
  },
  body: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: space[2],
    rowGap: space[1],
  },
  trailing: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: 10,
    maxWidth: "100%",
  },
  detail: { paddingTop: space[1] },
  chevron: { marginLeft: -5, marginRight: -2 },
  titles: { flexGrow: 1, flexShrink: 1 },
});
