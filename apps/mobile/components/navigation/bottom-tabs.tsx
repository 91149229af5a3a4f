import { useInbox } from "@stillin/api-client/notifications";
import { fontFamilies, useColors } from "@stillin/ui";
import type { IconComponent } from "@stillin/ui";
import { Tabs } from "expo-router/js-tabs";
import Bell from "lucide-react-native/icons/bell";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import Settings from "lucide-react-native/icons/settings";
import Trophy from "lucide-react-native/icons/trophy";
import { useTranslation } from "react-i18next";
import type { ColorValue } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { renderScreenLayout } from "./screen-layout";

const TAB_BAR_HEIGHT = 58;
const MAX_BADGE_COUNT = 99;

function getTabOptions(title: string, TabIcon: IconComponent) {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ color }: { color: ColorValue }) => <TabIcon color={color} size={23} />,
  };
}

export function BottomTabs() {
  const { t } = useTranslation(["common", "inbox"]);
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const unreadCount = useInbox().data?.unreadCount ?? 0;
  const badgeOptions = unreadCount > 0 && {
    tabBarBadge: unreadCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : unreadCount,
    tabBarAccessibilityLabel: t("inbox:tabLabel", { count: unreadCount }),
  };

  return (
    <Tabs
      screenLayout={renderScreenLayout}
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.accent,
        tabBarInactiveTintColor: colors.muted,
        tabBarLabelPosition: "below-icon",
        tabBarLabelStyle: {
          fontFamily: fontFamilies.semibold,
          fontWeight: "normal",
          fontSize: 11,
          lineHeight: 14,
        },
        tabBarBadgeStyle: {
          backgroundColor: colors.accent,
          color: colors.onAccent,
          fontFamily: fontFamilies.bold,
          fontWeight: "normal",
          fontSize: 10,
        },
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, paddingTop: 2, elevation: 0 },
      }}
    >
      <Tabs.Screen name="index" options={getTabOptions(t("tabs.games"), Trophy)} />
      <Tabs.Screen name="fixtures" options={getTabOptions(t("tabs.fixtures"), CalendarDays)} />
      <Tabs.Screen
        name="inbox"
        options={{ ...getTabOptions(t("tabs.inbox"), Bell), ...badgeOptions }}
      />
      <Tabs.Screen name="settings" options={getTabOptions(t("tabs.settings"), Settings)} />
    </Tabs>
  );
}
