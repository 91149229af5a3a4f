import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";

import { MIN_TARGET_SIZE } from "../theme/metrics";

interface TouchableProps extends Omit<PressableProps, "style"> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, a minimum target size and pressed feedback. */
export function Touchable({ role = "button", style, ...props }: TouchableProps) {
  return (
    <Pressable
      role={role}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TARGET_SIZE, minWidth: MIN_TARGET_SIZE },
  pressed: { opacity: 0.65 },
});
