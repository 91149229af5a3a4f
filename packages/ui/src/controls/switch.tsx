import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { Touchable } from "../primitives/touchable";
import { ListRow } from "../surfaces/list-row";
import { DISABLED_OPACITY, radius } from "../theme/metrics";
import { useColors } from "../theme/scopes";

const THUMB_TRAVEL = 18;

interface SwitchState {
  value: boolean;
  disabled?: boolean;
}

interface SwitchControlProps extends SwitchState {
  onValueChange: (value: boolean) => void;
  testID?: string;
}

function SwitchTrack({ value, disabled }: SwitchState) {
  const colors = useColors();
  const thumbStyle = useAnimatedStyle(
    () => ({
      transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 150 }) }],
    }),
    [value],
  );
  return (
    <View
      style={[
        styles.track,
        { backgroundColor: value ? colors.accent : colors.outline },
        disabled && styles.disabled,
      ]}
    >
      <Animated.View
        style={[
          styles.thumb,
          { backgroundColor: value ? colors.onAccent : colors.card },
          thumbStyle,
        ]}
      />
    </View>
  );
}

export function Switch({
  label,
  value,
  onValueChange,
  disabled,
  testID,
}: SwitchControlProps & { label: string }) {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onValueChange(!value)}
      testID={testID}
      style={styles.target}
    >
      <SwitchTrack value={value} disabled={disabled} />
    </Touchable>
  );
}

interface SwitchRowProps extends SwitchControlProps {
  title: string;
  subtitle?: string;
}

export function SwitchRow({ value, onValueChange, ...props }: SwitchRowProps) {
  return (
    <ListRow
      {...props}
      role="switch"
      variant="setting"
      isSelected={value}
      onPress={() => onValueChange(!value)}
      trailing={<SwitchTrack value={value} disabled={props.disabled} />}
    />
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: "center" },
  track: { width: 46, padding: 3, borderRadius: radius.round },
  thumb: { width: 22, height: 22, borderRadius: radius.round },
  disabled: { opacity: DISABLED_OPACITY },
});
