import type { Game } from "@stillin/api-client/games";
import { IconCircle, ListGroup, ListRow } from "@stillin/ui";
import { router } from "expo-router";
import UserPlus from "lucide-react-native/icons/user-plus";
import { useTranslation } from "react-i18next";

import { countMissingPlayers } from "@/lib/game/player-limits";
import { useHasPassed } from "@/lib/time/clock";

export function InviteLink({ game }: { game: Game }) {
  const { t } = useTranslation("game");
  const missingCount = countMissingPlayers(game);
  const hasJoiningClosed = useHasPassed(game.joinDeadline);
  if (hasJoiningClosed) return null;
  return (
    <ListGroup>
      <ListRow
        title={t("open.invite")}
        subtitle={
          missingCount > 0
            ? t("open.needsPlayers", { count: missingCount })
            : t("open.code", { code: game.joinCode })
        }
        leading={<IconCircle icon={UserPlus} tone={missingCount > 0 ? "warning" : "info"} />}
        hasChevron
        onPress={() => router.push(`/games/${game.id}/invite`)}
      />
    </ListGroup>
  );
}
