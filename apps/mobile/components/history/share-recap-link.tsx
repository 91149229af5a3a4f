import { Icon, Text, Touchable } from "@stillin/ui";
import { router } from "expo-router";
import Share from "lucide-react-native/icons/share";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

export function ShareRecapLink({ gameId, gameweek }: { gameId: string; gameweek: number }) {
  const { t } = useTranslation("history");
  return (
    <Touchable
      style={styles.link}
      onPress={() => router.push(`/games/${gameId}/recap/${gameweek}`)}
    >
      <Icon icon={Share} size={16} color="accent" />
      <Text variant="callout" weight="bold" color="$accent">
        {t("shareRecap")}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The negative margin keeps the full touch target without heightening the heading's row.
  link: { flexDirection: "row", alignItems: "center", gap: 6, marginVertical: -12 },
});
