import type { Game } from "@stillin/api-client/games";
import { IconButton } from "@stillin/ui";
import { router } from "expo-router";
import BookOpen from "lucide-react-native/icons/book-open";
import Share from "lucide-react-native/icons/share";
import Shield from "lucide-react-native/icons/shield";
import { useTranslation } from "react-i18next";

/** The invite while the game is open, the result once it has one, otherwise nothing. */
function getSharePath({ state, latestRound }: Game): string | null {
  if (state === "open") return "invite";
  if (state === "finished") return "winner";
  return latestRound?.state === "settled" ? `recap/${latestRound.gameweek}` : null;
}

export function GameActions({ game }: { game: Game }) {
  const { t } = useTranslation("game");
  const sharePath = getSharePath(game);
  const openPath = (path: string) => router.push(`/games/${game.id}/${path}`);

  return (
    <>
      {sharePath && (
        <IconButton
          icon={Share}
          label={t(game.state === "open" ? "actions.invite" : "actions.share")}
          onPress={() => openPath(sharePath)}
        />
      )}
      <IconButton icon={BookOpen} label={t("actions.rules")} onPress={() => openPath("rules")} />
      {game.me.role === "organiser" && (
        <IconButton
          icon={Shield}
          label={t("actions.organiser")}
          onPress={() => openPath("organiser")}
        />
      )}
    </>
  );
}
