import { useCreateGame } from "@stillin/api-client/membership";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { GameFormScreen } from "./game-form-screen";

export function CreateGameScreen() {
  const { t } = useTranslation("create");
  const createGame = useCreateGame();
  return (
    <GameFormScreen
      title={t("title")}
      submitLabel={t("submit")}
      onSubmit={(values) => createGame.mutateAsync(values)}
      onSaved={({ id }) => {
        // The game goes under Invite, so that Back leads to it.
        router.replace(`/games/${id}`);
        router.push(`/games/${id}/invite`);
      }}
    />
  );
}
