import { useState, type Ref } from "react";
import { StyleSheet, TextInput, type TextInputProps } from "react-native";
import { XStack, YStack } from "tamagui";

import { Text } from "../primitives/text";
import { COMPACT_FONT_SCALE } from "../theme/metrics";
import { FieldMessage } from "./field-message";

type CodeVariant = "digits" | "alphanumeric";

const VARIANT_SETTINGS: Record<
  CodeVariant,
  { invalidCharacters: RegExp; inputProps: TextInputProps }
> = {
  digits: {
    invalidCharacters: /\D/g,
    inputProps: { inputMode: "numeric", autoComplete: "one-time-code" },
  },
  alphanumeric: {
    invalidCharacters: /[^A-Z\d]/g,
    inputProps: { autoCapitalize: "characters", autoComplete: "off" },
  },
};

interface CodeInputProps extends Pick<
  TextInputProps,
  "autoFocus" | "editable" | "onSubmitEditing" | "testID"
> {
  label: string;
  value: string;
  onChangeText: (code: string) => void;
  onComplete?: (code: string) => void;
  /** Runs on the raw text first, for example to extract the code from a pasted message. */
  transformText?: (text: string) => string;
  variant?: CodeVariant;
  length?: number;
  error?: string;
  ref?: Ref<TextInput>;
}

/** One transparent input covers the cells, so paste, autofill and screen readers see one field. */
export function CodeInput({
  label,
  value,
  onChangeText,
  onComplete,
  transformText = (text) => text,
  variant = "digits",
  length = 6,
  error,
  ...props
}: CodeInputProps) {
  const [isFocused, setIsFocused] = useState(false);
  const { invalidCharacters, inputProps } = VARIANT_SETTINGS[variant];
  const activeIndex = isFocused ? Math.min(value.length, length - 1) : null;
  const inactiveBorderColor = error ? "$danger" : "$border";

  function handleChangeText(text: string) {
    const code = transformText(text).toUpperCase().replace(invalidCharacters, "").slice(0, length);
    onChangeText(code);
    if (code.length === length && code !== value) {
      onComplete?.(code);
    }
  }

  return (
    <YStack gap="$2">
      <YStack>
        <XStack aria-hidden gap="$2">
          {Array.from({ length }, (_, index) => (
            <YStack
              key={index}
              flex={1}
              height={56}
              alignItems="center"
              justifyContent="center"
              backgroundColor="$card"
              borderRadius="$input"
              borderWidth={index === activeIndex ? 2 : 1}
              borderColor={index === activeIndex && !error ? "$accent" : inactiveBorderColor}
            >
              <Text
                variant="headline"
                weight="extrabold"
                fontSize={24}
                lineHeight={30}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              >
                {value[index]}
              </Text>
            </YStack>
          ))}
        </XStack>
        <TextInput
          aria-label={label}
          value={value}
          onChangeText={handleChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoCorrect={false}
          caretHidden
          style={[StyleSheet.absoluteFill, styles.input]}
          {...inputProps}
          {...props}
        />
      </YStack>
      <FieldMessage error={error} />
    </YStack>
  );
}

const styles = StyleSheet.create({
  // iOS does not deliver touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: "transparent", fontSize: 16 },
});
