import type { Game } from "@stillin/api-client/games";
import { useMembers } from "@stillin/api-client/members";
import {
  Button,
  Confetti,
  Icon,
  IconButton,
  PitchBackground,
  ShirtTag,
  Text,
  useIsCompact,
  XStack,
  YStack,
} from "@stillin/ui";
import { router } from "expo-router";
import Share from "lucide-react-native/icons/share";
import Trophy from "lucide-react-native/icons/trophy";
import X from "lucide-react-native/icons/x";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { LightStatusBar } from "@/components/common/light-status-bar";
import { useTeamLookup } from "@/lib/football/teams";
import { goBack } from "@/lib/navigation";
import { markWinSeen } from "@/lib/recap/winner-redirect";
import { describeWin } from "@/lib/recap/winner-text";
import { useShare } from "@/lib/share";

/** Above this count the shirts shrink, so that the picks of a whole season fit on the screen. */
const MAX_LARGE_SHIRT_COUNT = 21;

function TrophyMedal() {
  const isCompact = useIsCompact();
  return (
    <YStack padding={isCompact ? "$2" : "$4"}>
      <YStack
        position="absolute"
        inset={0}
        borderRadius="$round"
        backgroundColor="$accent"
        opacity={0.16}
      />
      <YStack padding={isCompact ? "$4" : "$8"} borderRadius="$round" backgroundColor="$accent">
        <Icon icon={Trophy} size={isCompact ? 48 : 68} color="onAccent" />
      </YStack>
    </YStack>
  );
}

/** The viewer's picks if they won, otherwise those of a sole winner. */
function WinningPicks({ game }: { game: Game }) {
  const { t } = useTranslation("recap");
  const isCompact = useIsCompact();
  const getTeam = useTeamLookup(game.seasonId);
  const winners = useMembers(game.id).data?.filter(({ status }) => status === "winner") ?? [];
  const winner =
    winners.length === 1 ? winners[0] : winners.find(({ id }) => id === game.me.memberId);
  const teams = winner?.teamIds.map(getTeam) ?? [];
  if (teams.length === 0) return null;
  return (
    <XStack
      accessible
      role="img"
      aria-label={t("winner.teams", { teamNames: teams.map(({ name }) => name).join(", ") })}
      flexWrap="wrap"
      justifyContent="center"
      columnGap={6}
      rowGap="$2"
    >
      {teams.map((team, index) => (
        <ShirtTag
          key={index}
          shirt={team.shirt}
          label={team.shortName}
          size={isCompact || teams.length > MAX_LARGE_SHIRT_COUNT ? 28 : 40}
        />
      ))}
    </XStack>
  );
}

export function WinnerView({ game, roundCount }: { game: Game; roundCount: number }) {
  const { t } = useTranslation(["recap", "common"]);
  const { memberId, status } = game.me;
  const hasWon = status === "winner";
  const { title, detail } = describeWin(game, roundCount, hasWon);
  const { startSharing } = useShare((sharing) =>
    sharing.shareText(t("winner.message", describeWin(game, roundCount, false))),
  );

  useEffect(() => {
    if (hasWon) void markWinSeen(memberId);
  }, [hasWon, memberId]);

  return (
    <PitchBackground variant="plain">
      <LightStatusBar />
      {hasWon && <Confetti />}
      <SafeAreaView style={styles.screen}>
        <XStack paddingHorizontal="$1">
          <IconButton icon={X} label={t("common:actions.close")} onPress={goBack} />
        </XStack>
        <ScrollView contentContainerStyle={styles.content} alwaysBounceVertical={false}>
          <TrophyMedal />
          <YStack gap="$3" alignItems="center" maxWidth={300}>
            <Text role="heading" variant="countdown" textAlign="center">
              {title}
            </Text>
            <Text variant="lead" color="$muted" textAlign="center">
              {detail}
            </Text>
          </YStack>
          <WinningPicks game={game} />
        </ScrollView>
        <YStack gap={10} padding="$5" paddingTop="$3">
          <Button icon={Share} label={t("winner.share")} onPress={startSharing} />
          <Button
            variant="secondary"
            label={t("winner.history")}
            onPress={() => router.dismissTo(`/games/${game.id}/history`)}
          />
        </YStack>
      </SafeAreaView>
    </PitchBackground>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: 20,
    paddingHorizontal: 20,
  },
});
