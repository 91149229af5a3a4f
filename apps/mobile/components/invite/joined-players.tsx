import type { Game } from "@stillin/api-client/games";
import { useMembers } from "@stillin/api-client/members";
import { AvatarStack, ListGroup, ListRow } from "@stillin/ui";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

const MIN_PLAYER_COUNT = 2;
const MAX_PLAYER_COUNT = 100;

export function JoinedPlayers({ game }: { game: Game }) {
  const { t } = useTranslation("invite");
  const members = useMembers(game.id).data ?? [];
  const names = members
    .filter(({ status }) => status !== "removed")
    .map((each) => each.displayName);
  const missingCount = MIN_PLAYER_COUNT - game.playerCount;
  const capacity = game.playerCount >= MAX_PLAYER_COUNT ? "full" : "enough";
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
