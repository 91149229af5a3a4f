import { StyleSheet, View } from "react-native";
import { XStack, YStack } from "tamagui";

import { Text } from "../primitives/text";
import { radius } from "../theme/metrics";
import type { Tone } from "../theme/palettes";
import { useColors } from "../theme/scopes";

const AVATAR_TONES: Tone[] = ["success", "warning", "info"];

function getAvatarTone(name: string): Tone {
  const hash = Array.from(name).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return AVATAR_TONES[hash % AVATAR_TONES.length] ?? "neutral";
}

/** Decorative: the name is always shown beside it. */
export function Avatar({ name, size = 36 }: { name: string; size?: number }) {
  const colors = useColors();
  const tone = getAvatarTone(name);
  const [initial = ""] = name.trim();
  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: size, height: size, backgroundColor: colors[`${tone}Tint`] }]}
    >
      <Text
        weight="bold"
        fontSize={size * 0.36}
        lineHeight={size / 2}
        color={`$${tone}`}
        maxFontSizeMultiplier={1}
      >
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}

export function AvatarStack({
  names,
  maxCount = 4,
}: {
  names: readonly string[];
  maxCount?: number;
}) {
  return (
    <XStack>
      {names.slice(0, maxCount).map((name, index) => (
        <YStack
          key={index}
          marginLeft={index === 0 ? 0 : -9}
          padding={2}
          borderRadius="$round"
          backgroundColor="$card"
        >
          <Avatar name={name} />
        </YStack>
      ))}
    </XStack>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: "center", justifyContent: "center", borderRadius: radius.round },
});
