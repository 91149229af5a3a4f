import type { Game } from "@stillin/api-client/games";
import { Badge, HeroHeader, Icon, Text, useIsCompact, XStack, YStack } from "@stillin/ui";
import type { IconComponent } from "@stillin/ui";
import Heart from "lucide-react-native/icons/heart";
import { useTranslation } from "react-i18next";

import { Countdown } from "@/components/common/countdown";

/** A longer hero title would wrap at the title size. */
const MAX_TITLE_LENGTH = 15;

export function RoundHeader({ game, title }: { game: Game; title: string }) {
  const { t } = useTranslation("game");
  const label =
    game.state === "open"
      ? t("joinedCount", { count: game.playerCount })
      : t("aliveCount", { alive: game.aliveCount, total: game.playerCount });
  return <HeroHeader title={title} trailing={<Badge label={label} />} />;
}

export function HeroCountdown({ target, caption }: { target: string; caption: string }) {
  return (
    <YStack paddingTop="$1">
      <Countdown target={target} />
      <Text color="$muted">{caption}</Text>
    </YStack>
  );
}

interface HeroMessageProps {
  icon: IconComponent;
  title: string;
  detail: string;
  isPositive?: boolean;
}

export function HeroMessage({ icon, title, detail, isPositive = false }: HeroMessageProps) {
  const isCompact = useIsCompact();
  return (
    <YStack gap="$2" paddingVertical="$1">
      <XStack alignItems="center" gap="$3">
        <YStack
          padding={10}
          borderRadius="$round"
          backgroundColor={isPositive ? "$accent" : "$sunken"}
        >
          <Icon icon={icon} size={22} color={isPositive ? "onAccent" : "text"} />
        </YStack>
        <Text
          role="heading"
          variant={isCompact || title.length > MAX_TITLE_LENGTH ? "headline" : "title"}
          flex={1}
        >
          {title}
        </Text>
      </XStack>
      <Text color="$muted">{detail}</Text>
    </YStack>
  );
}

/** Renders nothing in a game without extra lives. */
export function LivesLeft({ game }: { game: Game }) {
  const { t } = useTranslation("game");
  if (game.extraLives === 0) return null;
  const count = game.me.livesLeft;
  return (
    <XStack alignItems="center" gap={6}>
      <Icon icon={Heart} size={15} color={count > 0 ? "accent" : "muted"} />
      <Text variant="callout" flexShrink={1}>
        {count > 0 ? t("livesLeft", { count }) : t("noLivesLeft")}
      </Text>
    </XStack>
  );
}
