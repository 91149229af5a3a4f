import { useState, type ReactNode, type Ref } from "react";
import { StyleSheet, TextInput, type TextInputProps } from "react-native";
import { XStack, YStack } from "tamagui";

import { Icon, type IconComponent } from "../primitives/icon";
import { fontFamilies } from "../theme/fonts";
import { COMPACT_FONT_SCALE, space } from "../theme/metrics";
import { useColors } from "../theme/scopes";
import { FieldLabel, FieldMessage, type FieldMessageProps } from "./field-message";

interface TextFieldProps extends Omit<TextInputProps, "style">, FieldMessageProps {
  label: string;
  /** Keeps `label` as the accessible name only. */
  isLabelHidden?: boolean;
  icon?: IconComponent;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden = false,
  icon,
  trailing,
  error,
  hint,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? "$accent" : "$border";
  return (
    <YStack gap={6}>
      {!isLabelHidden && <FieldLabel>{label}</FieldLabel>}
      <XStack
        alignItems="center"
        gap={10}
        paddingLeft={14}
        borderWidth={1}
        borderRadius="$input"
        borderColor={error ? "$danger" : validBorderColor}
        backgroundColor={inputProps.editable === false ? "$sunken" : "$card"}
      >
        {icon && <Icon icon={icon} color={isFocused ? "text" : "muted"} />}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.muted}
          // An icon leaves too little width for a placeholder at the full text scale.
          maxFontSizeMultiplier={icon && COMPACT_FONT_SCALE}
          cursorColor={colors.accent}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline, { color: colors.text }]}
          {...inputProps}
        />
        {trailing}
      </XStack>
      <FieldMessage error={error} hint={hint} />
    </YStack>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingLeft: 0,
    paddingRight: 14,
    paddingVertical: space[3],
    fontFamily: fontFamilies.medium,
    fontSize: 15,
    // The container's border is the focus indicator.
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, maxHeight: 180, textAlignVertical: "top" },
});
