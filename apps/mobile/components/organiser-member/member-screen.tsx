import { invalidateGame } from "@stillin/api-client";
import { useGame } from "@stillin/api-client/games";
import type { Member } from "@stillin/api-client/members";
import { useMemberPicks } from "@stillin/api-client/picks";
import type { RulingStatus } from "@stillin/api-client/rulings";
import {
  Avatar,
  Badge,
  EmptyState,
  Screen,
  ScreenScroll,
  SegmentedControl,
  SkeletonRows,
  SplitRow,
  Text,
  XStack,
  YStack,
} from "@stillin/ui";
import UserX from "lucide-react-native/icons/user-x";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { BackHeader } from "@/components/common/back-header";
import { QueryState } from "@/components/common/query-state";
import { StaleDataBanner } from "@/components/common/stale-data-banner";
import { TeamsState } from "@/components/football/teams-state";
import { ConsoleData } from "@/components/organiser/console-data";
import type { ConsoleProps } from "@/components/organiser/console-data";
import { RulingDialog } from "@/components/organiser/ruling-dialog";
import { describeMember, getStatusBadge } from "@/lib/game/member-text";
import { formatDate } from "@/lib/time/format";

import { MemberActions } from "./member-actions";
import { MemberPicks } from "./member-picks";
import { MemberRounds } from "./member-rounds";
import { NoteForm } from "./note-form";

const STATUSES = ["alive", "eliminated", "removed"] as const;
const PICKS_SKELETON = <SkeletonRows count={2} />;

type MemberProps = ConsoleProps & { member: Member };

function MemberHeading({ game, member }: MemberProps) {
  const { t } = useTranslation("organiser");
  const joinedText = t("member.joined", { date: formatDate(member.joinedAt) });
  return (
    <XStack gap="$3" alignItems="center" paddingVertical="$1">
      <Avatar name={member.displayName} size={56} />
      <YStack flex={1} gap={2}>
        <SplitRow>
          <Text role="heading" variant="headline" maxWidth="100%">
            {member.displayName}
          </Text>
          <Badge {...getStatusBadge(member, game)} />
        </SplitRow>
        <Text variant="caption">
          {[describeMember(member, game), joinedText].filter(Boolean).join(" · ")}
        </Text>
      </YStack>
    </XStack>
  );
}

/** The switch moves only once the server has applied the change. */
function StatusSwitch({ game, overview, member }: MemberProps) {
  const { t } = useTranslation("organiser");
  const [requestedStatus, setRequestedStatus] = useState<RulingStatus | null>(null);
  const status = member.status === "winner" ? "alive" : member.status;
  return (
    <>
      <SegmentedControl
        variant="radio"
        label={t("member.status.label")}
        options={STATUSES.map((value) => ({ value, label: t(`member.status.${value}`) }))}
        value={status}
        disabled={!overview.canChangeStatus}
        onChange={(value) => setRequestedStatus(value === status ? null : value)}
      />
      {requestedStatus && (
        <RulingDialog
          game={game}
          ruling={{ type: "status", memberId: member.id, status: requestedStatus }}
          memberName={member.displayName}
          onClose={() => setRequestedStatus(null)}
        />
      )}
    </>
  );
}

function MemberDetails(props: MemberProps) {
  const { game, overview, member } = props;
  const gameQuery = useGame(game.id);
  const picksQuery = useMemberPicks(game.id, member.id);
  return (
    <ScreenScroll onRefresh={() => invalidateGame(game.id)}>
      <StaleDataBanner query={gameQuery} />
      <MemberHeading {...props} />
      <StatusSwitch {...props} />
      <NoteForm gameId={game.id} member={member} />
      <QueryState query={picksQuery} hasBanner={false} skeleton={PICKS_SKELETON}>
        {(picks) => (
          <TeamsState seasonId={game.seasonId} skeleton={PICKS_SKELETON}>
            <MemberPicks game={game} member={member} picks={picks} />
            <MemberRounds
              game={game}
              member={member}
              picks={picks}
              gameweeks={overview.overridableGameweeks}
            />
          </TeamsState>
        )}
      </QueryState>
      <MemberActions
        game={game}
        member={member}
        canHandOver={overview.handoverMemberIds.includes(member.id)}
      />
    </ScreenScroll>
  );
}

export function MemberScreen({ gameId, memberId }: { gameId: string; memberId: string }) {
  const { t } = useTranslation("organiser");
  return (
    <Screen variant="fixed" header={<BackHeader title={t("member.title")} />}>
      <ConsoleData gameId={gameId}>
        {(props) => {
          const member = props.members.find(({ id }) => id === memberId);
          return member ? (
            <MemberDetails {...props} member={member} />
          ) : (
            <EmptyState
              icon={UserX}
              tone="neutral"
              title={t("member.missing.title")}
              message={t("member.missing.body")}
            />
          );
        }}
      </ConsoleData>
    </Screen>
  );
}
