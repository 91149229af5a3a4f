import { hasGameAccess } from "@stillin/api-client/games";
import type { Game } from "@stillin/api-client/games";
import { SegmentedControl, YStack } from "@stillin/ui";
import { Tabs } from "expo-router/js-tabs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

const TAB_NAMES = ["index", "players", "history", "planner"] as const;

/** The game's four tabs, with `banner` between the tab bar and the content. */
export function GameTabs({ game, banner }: { game: Game; banner: ReactNode }) {
  const { t } = useTranslation("game");
  const options = TAB_NAMES.map((name) => ({ value: name, label: t(`tabs.${name}`) }));

  return (
    <Tabs
      backBehavior="none"
      screenOptions={{ headerShown: false, tabBarPosition: "top" }}
      tabBar={({ state, navigation }) => (
        <YStack gap="$3" paddingHorizontal="$4" paddingBottom="$3">
          {hasGameAccess(game) && (
            <SegmentedControl<string>
              label={t("tabs.label")}
              options={options}
              value={state.routes[state.index]?.name ?? "index"}
              onChange={(name) => navigation.navigate(name, { gameId: game.id })}
            />
          )}
          {banner}
        </YStack>
      )}
    />
  );
}
