import type { Game } from "@stillin/api-client/games";
import { Badge, Strong, Text } from "@stillin/ui";
import type { IconComponent, Tone } from "@stillin/ui";
import Check from "lucide-react-native/icons/check";
import Eye from "lucide-react-native/icons/eye";
import Shield from "lucide-react-native/icons/shield";
import UserPlus from "lucide-react-native/icons/user-plus";
import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";

import { isPlayer } from "@/lib/game/pick-window";

const STATUS_STYLES = {
  open: { tone: "info", icon: UserPlus },
  organising: { tone: "neutral", icon: Shield },
  following: { tone: "neutral", icon: Eye },
  out: { tone: "danger", icon: X },
  alive: { tone: "success", icon: Check },
} satisfies Record<string, { tone: Tone; icon: IconComponent }>;

function getStatus(game: Game): keyof typeof STATUS_STYLES {
  const { state, me } = game;
  if (state === "open") return "open";
  if (!isPlayer(game)) return me.role === "organiser" ? "organising" : "following";
  return me.status === "eliminated" ? "out" : "alive";
}

export function StatusBadge({ game, isOnHero = false }: { game: Game; isOnHero?: boolean }) {
  const { t } = useTranslation("home");
  const status = getStatus(game);
  const { tone, icon } = STATUS_STYLES[status];
  return <Badge label={t(`status.${status}`)} tone={isOnHero ? "neutral" : tone} icon={icon} />;
}

/** `9 of 24 alive`, or `7 joined` while the game is open. */
export function PlayerCount({ game, variant }: { game: Game; variant: "body" | "caption" }) {
  const { t } = useTranslation("home");
  const isOpen = game.state === "open";
  return (
    <Text variant={variant}>
      <Strong>{isOpen ? game.playerCount : game.aliveCount}</Strong>{" "}
      {isOpen ? t("joined") : t("ofAlive", { total: game.playerCount })}
    </Text>
  );
}
