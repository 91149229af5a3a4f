import type { Game } from "@stillin/api-client/games";
import type { Member } from "@stillin/api-client/members";
import { Avatar, Badge, ListRow, ShirtTag, useIsCompact, XStack } from "@stillin/ui";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";

import type { TeamLookup } from "@/lib/football/teams";
import { describeMember, getMemberBadge } from "@/lib/game/member-text";

const TRAIL_LENGTH = 4;
/** On a narrower screen one shirt fewer fits between the name and the badge. */
const FULL_TRAIL_MIN_WIDTH = 384;
/** A longer name leaves no room for the shirts beside it, so they go below it. */
const MAX_INLINE_NAME_LENGTH = 8;
const BADGE_COLUMN_WIDTH = 74;

interface MemberRowProps {
  member: Member;
  game: Game;
  getTeam: TeamLookup;
  onPress: () => void;
}

export function MemberRow({ member, game, getTeam, onPress }: MemberRowProps) {
  const { t } = useTranslation("players");
  const isStacked = useIsCompact() || member.displayName.length > MAX_INLINE_NAME_LENGTH;
  const { width } = useWindowDimensions();
  const subtitle = describeMember(member, game);
  const badge = getMemberBadge(member, game);
  const trailLength = isStacked || width >= FULL_TRAIL_MIN_WIDTH ? TRAIL_LENGTH : TRAIL_LENGTH - 1;
  const teams = member.teamIds.slice(-trailLength).map(getTeam);
  const teamNames = teams.map(({ name }) => name).join(", ");
  const trail = teams.length > 0 && (
    <XStack gap={isStacked ? "$1" : 1}>
      {teams.map((team, index) => (
        <ShirtTag key={index} shirt={team.shirt} label={team.shortName} />
      ))}
    </XStack>
  );

  return (
    <ListRow
      title={member.displayName}
      subtitle={subtitle}
      aria-label={[
        member.displayName,
        subtitle,
        badge?.label,
        teamNames && t("trail", { teamNames }),
      ]
        .filter(Boolean)
        .join(". ")}
      leading={<Avatar name={member.displayName} />}
      trailing={
        <XStack gap={6} alignItems="center">
          {!isStacked && trail}
          {badge && (
            <XStack minWidth={BADGE_COLUMN_WIDTH} justifyContent="flex-end">
              <Badge {...badge} />
            </XStack>
          )}
        </XStack>
      }
      onPress={onPress}
    >
      {isStacked && trail}
    </ListRow>
  );
}
