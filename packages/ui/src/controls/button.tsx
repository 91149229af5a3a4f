import { ActivityIndicator, StyleSheet } from "react-native";

import { Icon, type IconComponent } from "../primitives/icon";
import { Text } from "../primitives/text";
import { Touchable } from "../primitives/touchable";
import { DISABLED_OPACITY, radius, space } from "../theme/metrics";
import type { ColorName } from "../theme/palettes";
import { useColors } from "../theme/scopes";

type ButtonVariant = "primary" | "secondary" | "destructive" | "ghost" | "ghostDestructive";

const VARIANT_COLORS: Record<ButtonVariant, { fill?: ColorName; content: ColorName }> = {
  primary: { fill: "accent", content: "onAccent" },
  secondary: { fill: "sunken", content: "text" },
  destructive: { fill: "danger", content: "background" },
  ghost: { content: "accent" },
  ghostDestructive: { content: "danger" },
};

const SIZE_METRICS = {
  large: { fontSize: 15, iconSize: 18 },
  small: { fontSize: 13, iconSize: 17 },
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: keyof typeof SIZE_METRICS;
  icon?: IconComponent;
  trailingIcon?: IconComponent;
  disabled?: boolean;
  loading?: boolean;
  /** Shares the width of a row with its siblings. */
  grow?: boolean;
  "aria-label"?: string;
  testID?: string;
}

export function Button({
  label,
  onPress,
  variant = "primary",
  size = "large",
  icon,
  trailingIcon,
  disabled = false,
  loading = false,
  grow = false,
  "aria-label": accessibleName = label,
  testID,
}: ButtonProps) {
  const colors = useColors();
  const { fill, content } =
    VARIANT_COLORS[disabled && VARIANT_COLORS[variant].fill ? "secondary" : variant];
  const { fontSize, iconSize } = SIZE_METRICS[size];
  return (
    <Touchable
      aria-label={accessibleName}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      testID={testID}
      style={[
        styles.button,
        styles[size],
        fill ? { backgroundColor: colors[fill] } : styles.ghost,
        grow && styles.grow,
        disabled && styles.disabled,
      ]}
    >
      {loading && <ActivityIndicator aria-hidden color={colors[content]} />}
      {icon && !loading && <Icon icon={icon} size={iconSize} color={content} />}
      <Text
        weight="bold"
        fontSize={fontSize}
        color={`$${content}`}
        textAlign="center"
        flexShrink={1}
      >
        {label}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} size={iconSize} color={content} />}
    </Touchable>
  );
}

interface IconButtonProps extends Pick<ButtonProps, "label" | "onPress" | "disabled" | "testID"> {
  icon: IconComponent;
}

export function IconButton({ icon, label, onPress, disabled, testID }: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      testID={testID}
      style={[styles.button, disabled && styles.disabled]}
    >
      <Icon icon={icon} size={23} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 7,
    maxWidth: "100%",
    paddingVertical: space[2],
    borderRadius: radius.round,
  },
  large: { minHeight: 50, paddingHorizontal: space[3] },
  small: { paddingHorizontal: space[4] },
  ghost: { paddingHorizontal: space[1] },
  grow: { flex: 1, paddingHorizontal: space[2] },
  disabled: { opacity: DISABLED_OPACITY },
});
