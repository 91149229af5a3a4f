import { useGame } from "@stillin/api-client/games";
import type { Game } from "@stillin/api-client/games";
import { EmptyState, Screen } from "@stillin/ui";
import Shield from "lucide-react-native/icons/shield";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { BackHeader } from "@/components/common/back-header";
import { QueryState } from "@/components/common/query-state";
import { GAME_FORM_SKELETON } from "@/components/create/game-form-screen";

interface GameFormLoaderProps {
  gameId: string;
  title: string;
  /** Renders a whole screen. */
  children: (game: Game) => ReactNode;
}

/** Renders `children` once the game has loaded, if the user is its organiser. */
export function GameFormLoader({ gameId, title, children }: GameFormLoaderProps) {
  const { t } = useTranslation("errors");
  const query = useGame(gameId);
  if (query.data?.me.role === "organiser") return children(query.data);
  return (
    <Screen header={<BackHeader title={title} />}>
      <QueryState query={query} skeleton={GAME_FORM_SKELETON}>
        {() => <EmptyState icon={Shield} title={t("organiser_only")} />}
      </QueryState>
    </Screen>
  );
}
