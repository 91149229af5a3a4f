import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { ListRow } from "../surfaces/list-row";
import { DISABLED_OPACITY, radius } from "../theme/metrics";
import { useColors } from "../theme/scopes";

const THUMB_TRAVEL = 18;

interface SwitchState {
  value: boolean;
  disabled?: boolean;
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

interface SwitchRowProps extends SwitchState {
  title: string;
  subtitle?: string;
  onValueChange: (value: boolean) => void;
  testID?: string;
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
  track: { width: 46, padding: 3, borderRadius: radius.round },
  thumb: { width: 22, height: 22, borderRadius: radius.round },
  disabled: { opacity: DISABLED_OPACITY },
});
