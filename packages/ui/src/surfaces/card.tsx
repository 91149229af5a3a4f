import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";

import { Touchable } from "../primitives/touchable";
import { radius, space } from "../theme/metrics";
import { useColors } from "../theme/scopes";

interface CardProps {
  /** Makes the card one button. Such a card must not contain other controls. */
  onPress?: () => void;
  "aria-label"?: string;
  testID?: string;
}

export function Card({ onPress, ...props }: PropsWithChildren<CardProps>) {
  const colors = useColors();
  const style = [styles.card, { backgroundColor: colors.card, borderColor: colors.border }];
  return onPress ? (
    <Touchable onPress={() => onPress()} style={style} {...props} />
  ) : (
    <View style={style} {...props} />
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, padding: space[4], borderWidth: 1, borderRadius: radius.card },
});
