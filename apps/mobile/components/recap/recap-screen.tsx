import { hasErrorCode, isAccessDenied } from "@stillin/api-client";
import { useGame } from "@stillin/api-client/games";
import { useRecap } from "@stillin/api-client/recaps";
import type { Recap } from "@stillin/api-client/recaps";
import { useTeams } from "@stillin/api-client/season";
import { Button, EmptyState, Screen, Skeleton, space, useColors } from "@stillin/ui";
import CalendarOff from "lucide-react-native/icons/calendar-off";
import Share from "lucide-react-native/icons/share";
import { useRef } from "react";
import type { RefObject } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { BackHeader } from "@/components/common/back-header";
import { QueryState } from "@/components/common/query-state";
import { TeamsState } from "@/components/football/teams-state";
import { useTeamLookup } from "@/lib/football/teams";
import type { TeamLookup } from "@/lib/football/teams";
import { buildRecapMessage } from "@/lib/recap/recap-text";
import { useShare } from "@/lib/share";

import { RecapCard } from "./recap-card";

const SKELETON = <Skeleton height={440} radius={22} />;

interface ShareButtonsProps {
  recap: Recap;
  getTeam: TeamLookup;
  cardRef: RefObject<View | null>;
}

function ShareButtons({ recap, getTeam, cardRef }: ShareButtonsProps) {
  const { t } = useTranslation("recap");
  const image = useShare((sharing) => sharing.shareView(cardRef));
  const text = useShare((sharing) => sharing.shareText(buildRecapMessage(recap, getTeam)));
  return (
    <>
      <Button
        icon={Share}
        label={t("shareImage")}
        loading={image.isSharing}
        onPress={image.startSharing}
      />
      <Button variant="secondary" label={t("shareText")} onPress={text.startSharing} />
    </>
  );
}

export function RecapScreen({ gameId, gameweek }: { gameId: string; gameweek: number }) {
  const { t } = useTranslation("recap");
  const query = useRecap(gameId, gameweek);
  const seasonId = useGame(gameId).data?.seasonId;
  const teamsQuery = useTeams(seasonId);
  const getTeam = useTeamLookup(seasonId);
  const colors = useColors();
  const cardRef = useRef<View>(null);
  const header = <BackHeader title={t("title")} />;

  // A cached recap must not be shown or shared once its round has been voided.
  if (hasErrorCode(query.error, "round_not_settled")) {
    return (
      <Screen header={header}>
        <EmptyState
          icon={CalendarOff}
          tone="neutral"
          title={t("noRecap")}
          message={t("errors.round_not_settled")}
        />
      </Screen>
    );
  }

  const footer = !isAccessDenied(query.error) && query.data && teamsQuery.data && (
    <ShareButtons recap={query.data} getTeam={getTeam} cardRef={cardRef} />
  );

  return (
    <Screen header={header} footer={footer} onRefresh={query.refetch}>
      <QueryState query={query} namespace="recap" skeleton={SKELETON}>
        {(recap) => (
          <TeamsState seasonId={seasonId} skeleton={SKELETON}>
            <View
              ref={cardRef}
              collapsable={false}
              style={[styles.frame, { backgroundColor: colors.background }]}
            >
              <RecapCard recap={recap} getTeam={getTeam} />
            </View>
          </TeamsState>
        )}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // An opaque border for the image, because chat apps paint its transparent corners black.
  frame: { margin: -space[3], padding: space[3] },
});
