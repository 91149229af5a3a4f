import { useGame } from "@stillin/api-client/games";
import { Screen, SectionLabel, Text, YStack } from "@stillin/ui";
import { useTranslation } from "react-i18next";

import { BackHeader } from "@/components/common/back-header";
import { QueryState } from "@/components/common/query-state";

import { HowToPlay } from "./how-to-play";
import { LeaveGame } from "./leave-game";
import { OrganiserPicksSwitch } from "./organiser-picks-switch";
import { RuleList } from "./rule-list";

export function RulesScreen({ gameId }: { gameId: string }) {
  const { t } = useTranslation("rules");
  const query = useGame(gameId);
  return (
    <Screen header={<BackHeader title={t("title")} />} onRefresh={query.refetch}>
      <QueryState query={query}>
        {(game) => (
          <>
            <YStack gap={2}>
              <Text role="heading" variant="headline">
                {game.name}
              </Text>
              <Text variant="caption">
                {t("summary", { organiser: game.organiserName, gameweek: game.startGameweek })}
              </Text>
            </YStack>
            <SectionLabel>{t("chosen")}</SectionLabel>
            <RuleList game={game} />
            <OrganiserPicksSwitch game={game} />
            <HowToPlay />
            <LeaveGame game={game} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
