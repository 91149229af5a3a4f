import { Icon, palettes, Text, Touchable, XStack } from "@stillin/ui";
import FlaskConical from "lucide-react-native/icons/flask-conical";
import { Pressable, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

interface HandleProps {
  onPress: () => void;
}

/** A labelled button in the corner that the sign-in screens leave empty. */
export function SignInHandle({ onPress }: HandleProps) {
  const insets = useSafeAreaInsets();
  return (
    <XStack position="absolute" top={insets.top + 8} right={12}>
      <Touchable onPress={onPress}>
        <XStack
          alignItems="center"
          gap={6}
          paddingVertical="$2"
          paddingHorizontal="$3"
          borderRadius="$round"
          backgroundColor="$infoTint"
        >
          <Icon icon={FlaskConical} size={14} color="info" />
          <Text variant="callout" color="$info">
            Logins and mail
          </Text>
        </XStack>
      </Touchable>
    </XStack>
  );
}

/** A tab that fits in the 16 pt margin, so that it covers no content. */
export function EdgeHandle({ onPress }: HandleProps) {
  return (
    <Pressable
      role="button"
      aria-label="Dev panel"
      hitSlop={{ left: 28 }}
      onPress={onPress}
      style={styles.edgeHandle}
    >
      <Text variant="micro" color={palettes.light.card} style={styles.edgeLabel}>
        DEV
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  edgeHandle: {
    position: "absolute",
    top: "60%",
    right: 0,
    width: 16,
    height: 56,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderTopLeftRadius: 8,
    borderBottomLeftRadius: 8,
    backgroundColor: palettes.light.info,
  },
  edgeLabel: {
    width: 56,
    textAlign: "center",
    letterSpacing: 1,
    transform: [{ rotate: "-90deg" }],
  },
});
