import type { Game } from "@stillin/api-client/games";
import type { Member } from "@stillin/api-client/members";
import { Badge, Card, SectionHeading, Sheet, ShirtTag, Text, XStack, YStack } from "@stillin/ui";
import { useTranslation } from "react-i18next";

import type { TeamLookup } from "@/lib/football/teams";
import { describeMember, getMemberBadge } from "@/lib/game/member-text";
import { splitIntoCycles } from "@/lib/game/standings";

interface MemberSheetProps {
  /** The sheet is closed while this is undefined. */
  member: Member | undefined;
  game: Game;
  getTeam: TeamLookup;
  onClose: () => void;
}

function MemberTeams({
  member,
  game,
  getTeam,
}: Omit<MemberSheetProps, "onClose"> & { member: Member }) {
  const { t } = useTranslation("players");
  const badge = getMemberBadge(member, game);
  const cycles = splitIntoCycles(member.teamIds);
  return (
    <>
      <SectionHeading
        title={t("sheet.teams", { count: member.teamIds.length })}
        trailing={badge && <Badge {...badge} />}
      />
      {cycles.map((teamIds, cycleIndex) => (
        <Card key={cycleIndex}>
          {cycles.length > 1 && (
            <Text variant="label">{t("sheet.cycle", { number: cycleIndex + 1 })}</Text>
          )}
          <XStack flexWrap="wrap" rowGap="$3">
            {teamIds.map(getTeam).map((team, index) => (
              <YStack key={index} width="20%" accessible role="img" aria-label={team.name}>
                <ShirtTag shirt={team.shirt} label={team.shortName} size={40} />
              </YStack>
            ))}
          </XStack>
        </Card>
      ))}
      <Text variant="caption">{t(cycles.length > 0 ? "sheet.order" : "sheet.empty")}</Text>
    </>
  );
}

export function MemberSheet({ member, game, getTeam, onClose }: MemberSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet
      isOpen={member !== undefined}
      title={member?.displayName ?? ""}
      subtitle={member && describeMember(member, game)}
      closeLabel={t("actions.close")}
      onClose={onClose}
    >
      {member && <MemberTeams member={member} game={game} getTeam={getTeam} />}
    </Sheet>
  );
}
