import type { Team } from "@stillin/api-client/season";
import { COMPACT_FONT_SCALE, Shirt, Text, YStack } from "@stillin/ui";
import type { PropsWithChildren } from "react";

/** One side of a hero card that shows two teams. */
export function HeroTeam({ team, children }: PropsWithChildren<{ team: Team }>) {
  return (
    <YStack flex={1} alignItems="center" gap={6}>
      <Shirt shirt={team.shirt} size={64} />
      <Text
        variant="strong"
        textAlign="center"
        flexGrow={1}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {team.name}
      </Text>
      {children}
    </YStack>
  );
}
