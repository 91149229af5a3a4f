import { useCreateRematch } from "@stillin/api-client/rematches";
import { SectionLabel, Text, useToast } from "@stillin/ui";
import { useTranslation } from "react-i18next";

import { GameFormScreen } from "@/components/create/game-form-screen";
import { GameFormLoader } from "@/components/organiser/game-form-loader";
import { RuleList } from "@/components/rules/rule-list";
import { openOverHome } from "@/lib/navigation";

export function PlayAgainScreen({ gameId }: { gameId: string }) {
  const { t } = useTranslation("organiser");
  const { showToast } = useToast();
  const createRematch = useCreateRematch(gameId);
  const title = t("rematch.offer.action");
  return (
    <GameFormLoader gameId={gameId} title={title}>
      {(game) => (
        <GameFormScreen
          title={title}
          submitLabel={t("rematch.submit")}
          errorNamespace="organiser"
          initialValues={{ name: game.name }}
          fixedRules={
            <>
              <Text variant="caption">{t("rematch.explanation")}</Text>
              <SectionLabel>{t("rematch.sameRules")}</SectionLabel>
              <RuleList game={game} />
            </>
          }
          onSubmit={({ name, joinDeadline, startGameweek }) =>
            createRematch.mutateAsync({ name, joinDeadline, startGameweek })
          }
          onSaved={({ id }) => {
            showToast(t("rematch.created"));
            openOverHome(`/games/${id}`);
          }}
        />
      )}
    </GameFormLoader>
  );
}
