import type { Game } from "@stillin/api-client/games";
import { useMembers } from "@stillin/api-client/members";
import { AvatarStack, ListGroup, ListRow } from "@stillin/ui";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { countMissingPlayers, isGameFull } from "@/lib/game/player-limits";

export function JoinedPlayers({ game }: { game: Game }) {
  const { t } = useTranslation("invite");
  const members = useMembers(game.id).data ?? [];
  const names = members
    .filter(({ status }) => status !== "removed")
    .map((each) => each.displayName);
  const missingCount = countMissingPlayers(game);
  const capacity = isGameFull(game) ? "full" : "enough";
  return (
    <ListGroup>
      <ListRow
        leading={names.length > 0 && <AvatarStack names={names} />}
        title={t("joined.count", { playerCount: game.playerCount })}
        subtitle={
          missingCount > 0 ? t("joined.needed", { count: missingCount }) : t(`joined.${capacity}`)
        }
        hasChevron
        onPress={() => router.dismissTo(`/games/${game.id}/players`)}
      />
    </ListGroup>
  );
}
