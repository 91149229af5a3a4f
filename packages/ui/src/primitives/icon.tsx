import type { LucideIcon } from "lucide-react-native";
import { View } from "react-native";
import { YStack } from "tamagui";

import type { ColorName, Tone } from "../theme/palettes";
import { useColors } from "../theme/scopes";

export type IconComponent = LucideIcon;

interface IconProps {
  icon: IconComponent;
  size?: number;
  color?: ColorName;
}

export function Icon({ icon: Glyph, size = 20, color = "text" }: IconProps) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} />
    </View>
  );
}

interface IconCircleProps {
  icon: IconComponent;
  tone?: Tone;
  size?: number;
}

export function IconCircle({ icon, tone = "neutral", size = 36 }: IconCircleProps) {
  return (
    <YStack
      width={size}
      height={size}
      borderRadius="$round"
      backgroundColor={`$${tone}Tint`}
      alignItems="center"
      justifyContent="center"
    >
      <Icon icon={icon} size={size / 2} color={tone} />
    </YStack>
  );
}
