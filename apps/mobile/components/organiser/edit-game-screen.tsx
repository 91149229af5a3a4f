import { useUpdateGame } from "@stillin/api-client/organiser";
import { useToast } from "@stillin/ui";
import { useTranslation } from "react-i18next";

import { GameFormScreen } from "@/components/create/game-form-screen";
import { goBack } from "@/lib/navigation";

import { GameFormLoader } from "./game-form-loader";

export function EditGameScreen({ gameId }: { gameId: string }) {
  const { t } = useTranslation("organiser");
  const { showToast } = useToast();
  const updateGame = useUpdateGame(gameId);
  return (
    <GameFormLoader gameId={gameId} title={t("edit.title")}>
      {(game) => (
        <GameFormScreen
          game={game}
          title={t("edit.title")}
          submitLabel={t("edit.submit")}
          errorNamespace="organiser"
          onSubmit={async (_values, changedValues) => {
            if (Object.keys(changedValues).length === 0) return game;
            const savedGame = await updateGame.mutateAsync(changedValues);
            showToast(t("edit.saved"));
            return savedGame;
          }}
          onSaved={goBack}
        />
      )}
    </GameFormLoader>
  );
}
