import { StyleSheet } from "react-native";
import { XStack } from "tamagui";

import { Icon, type IconComponent } from "../primitives/icon";
import { Text } from "../primitives/text";
import { Touchable } from "../primitives/touchable";
import type { Tone } from "../theme/palettes";
import { TONE_ICONS } from "./tone-icons";
import { useAnnouncement } from "./use-announcement";

interface BannerProps {
  message: string;
  tone?: Tone;
  icon?: IconComponent;
  action?: { label: string; onPress: () => void };
  testID?: string;
}

export function Banner({
  message,
  tone = "info",
  icon = TONE_ICONS[tone],
  action,
  testID,
}: BannerProps) {
  const isError = tone === "danger";
  useAnnouncement(isError ? message : undefined);
  return (
    <XStack
      testID={testID}
      alignItems="center"
      gap={10}
      paddingHorizontal={13}
      borderRadius="$input"
      backgroundColor={`$${tone}Tint`}
    >
      <Icon icon={icon} size={18} color={tone} />
      <Text
        role={isError ? "alert" : undefined}
        variant="callout"
        color={`$${tone}`}
        flex={1}
        paddingVertical={11}
      >
        {message}
      </Text>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <Text
            variant="callout"
            weight="bold"
            color={`$${tone}`}
            textAlign="center"
            textDecorationLine="underline"
          >
            {action.label}
          </Text>
        </Touchable>
      )}
    </XStack>
  );
}

const styles = StyleSheet.create({ action: { justifyContent: "center", maxWidth: "40%" } });
