import type { Game } from "@stillin/api-client/games";
import type { Member } from "@stillin/api-client/members";

import { getMemberBadge } from "@/components/players/member-text";
import type { OutcomeBadge } from "@/lib/football/pick-text";
import { i18n } from "@/lib/i18n";

/** The member's status, where the Players tab shows an alive member's pick state. */
export function getStatusBadge(member: Member, game: Game): OutcomeBadge {
  const inactiveBadge = member.status === "alive" ? null : getMemberBadge(member, game);
  return inactiveBadge ?? { label: i18n.t("organiser:members.alive"), tone: "success" };
}
