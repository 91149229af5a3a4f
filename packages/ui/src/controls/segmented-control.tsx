import { StyleSheet, View } from "react-native";
import { YStack } from "tamagui";

import { Text } from "../primitives/text";
import { Touchable } from "../primitives/touchable";
import { COMPACT_FONT_SCALE, DISABLED_OPACITY, radius, space } from "../theme/metrics";
import { useColors } from "../theme/scopes";
import { FieldLabel } from "./field-message";

export interface SegmentOption<Value> {
  value: Value;
  label: string;
  testID?: string;
}

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly SegmentOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** `radio` is a form field and shows `label`; `tabs` uses it as the accessible name only. */
  variant?: "tabs" | "radio";
  /** Keeps the `label` of a `radio` as the accessible name only. */
  isLabelHidden?: boolean;
  disabled?: boolean;
  testID?: string;
}

/** Segments are sized by their labels, and wrap onto a second row rather than truncate. */
export function SegmentedControl<Value extends string | number | boolean>({
  label,
  options,
  value,
  onChange,
  variant = "tabs",
  isLabelHidden = false,
  disabled = false,
  testID,
}: SegmentedControlProps<Value>) {
  const colors = useColors();
  const isRadio = variant === "radio";
  return (
    <YStack gap={6}>
      {isRadio && !isLabelHidden && <FieldLabel>{label}</FieldLabel>}
      <View
        role={isRadio ? "radiogroup" : "tablist"}
        aria-label={label}
        testID={testID}
        style={[styles.track, { backgroundColor: colors.sunken }, disabled && styles.disabled]}
      >
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={String(option.value)}
              role={isRadio ? "radio" : "tab"}
              aria-checked={isRadio ? isSelected : undefined}
              aria-selected={isRadio ? undefined : isSelected}
              disabled={disabled}
              onPress={() => onChange(option.value)}
              testID={option.testID}
              style={[styles.segment, !isRadio && styles.tab]}
            >
              {isSelected && (
                <View style={[styles.indicator, { backgroundColor: colors.raised }]} />
              )}
              <Text
                variant="callout"
                fontSize={12}
                weight={isSelected ? "bold" : "semibold"}
                color={isSelected ? "$text" : "$muted"}
                textAlign="center"
                maxFontSizeMultiplier={isRadio ? undefined : COMPACT_FONT_SCALE}
              >
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </YStack>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: "row", flexWrap: "wrap", borderRadius: radius.input },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: "center",
    paddingHorizontal: space[2],
    paddingVertical: space[1],
  },
  tab: { paddingHorizontal: space[1] },
  indicator: {
    position: "absolute",
    top: 3,
    right: 3,
    bottom: 3,
    left: 3,
    borderRadius: radius.input - 3,
    boxShadow: "0 1px 3px rgba(0,0,0,0.16)",
  },
  disabled: { opacity: DISABLED_OPACITY },
});
