import { useMe } from "@stillin/api-client/me";
import {
  Header,
  ListGroup,
  Screen,
  SectionLabel,
  SegmentedControl,
  Skeleton,
  SkeletonRows,
  SwitchRow,
  Text,
} from "@stillin/ui";
import Constants from "expo-constants";
import { useTranslation } from "react-i18next";

import { QueryState } from "@/components/common/query-state";
import { setThemePreference, useThemePreference } from "@/lib/theme-preference";
import { setUsageSharing, useUsageSharingStore } from "@/lib/usage/sharing";

import { AccountSection } from "./account-section";
import { NotificationSection } from "./notification-section";
import { ProfileSection } from "./profile-section";

const THEME_PREFERENCES = ["system", "light", "dark"] as const;
const SKELETON = (
  <>
    <SkeletonRows count={1} />
    <Skeleton height={14} width={110} />
    <SkeletonRows count={4} />
  </>
);

export function SettingsScreen() {
  const { t } = useTranslation(["settings", "common"]);
  const query = useMe();
  const themePreference = useThemePreference();
  const isSharingUsage = useUsageSharingStore((state) => state.isEnabled);

  return (
    <Screen
      hasTabBar
      header={<Header variant="large" title={t("common:tabs.settings")} />}
      onRefresh={query.refetch}
    >
      <QueryState query={query} skeleton={SKELETON}>
        {(user) => (
          <>
            <ProfileSection user={user} />
            <NotificationSection user={user} />
          </>
        )}
      </QueryState>

      <SectionLabel>{t("theme.label")}</SectionLabel>
      <SegmentedControl
        variant="radio"
        isLabelHidden
        label={t("theme.label")}
        options={THEME_PREFERENCES.map((value) => ({ value, label: t(`theme.${value}`) }))}
        value={themePreference}
        onChange={setThemePreference}
      />

      <SectionLabel>{t("privacy")}</SectionLabel>
      <ListGroup>
        <SwitchRow
          title={t("usage.title")}
          subtitle={t("usage.subtitle")}
          value={isSharingUsage}
          onValueChange={setUsageSharing}
        />
      </ListGroup>

      <AccountSection />
      <Text variant="caption" textAlign="center">
        {t("version", { version: Constants.expoConfig?.version })}
      </Text>
    </Screen>
  );
}
