import type { Game } from "@stillin/api-client/games";
import type { Member } from "@stillin/api-client/members";
import EyeOff from "lucide-react-native/icons/eye-off";
import Trophy from "lucide-react-native/icons/trophy";

import type { OutcomeBadge } from "../football/pick-text";
import { i18n } from "../i18n";

/** `You · Organiser · 1 extra life`; empty for an ordinary player. */
export function describeMember(member: Member, game: Game): string {
  const hasLives = game.extraLives > 0 && member.status === "alive";
  return [
    member.id === game.me.memberId && i18n.t("players:you"),
    member.role === "organiser" && i18n.t("players:organiser"),
    member.isGuest && i18n.t("players:guest"),
    hasLives &&
      (member.livesLeft > 0
        ? i18n.t("players:lives", { count: member.livesLeft })
        : i18n.t("players:noLives")),
  ]
    .filter(Boolean)
    .join(" · ");
}

/** Null for an alive member while no picks are being taken. */
export function getMemberBadge(member: Member, game: Game): OutcomeBadge | null {
  const { status, eliminatedGameweek: gameweek } = member;
  if (status === "winner") {
    return { label: i18n.t("players:badge.winner"), tone: "warning", icon: Trophy };
  }
  if (status === "removed") return { label: i18n.t("players:badge.removed"), tone: "neutral" };
  if (status === "eliminated") {
    const key = gameweek === null ? "players:badge.out" : "players:badge.outInGameweek";
    return { label: i18n.t(key, { gameweek }), tone: "danger" };
  }
  if (member.needsRepick) return { label: i18n.t("players:badge.repick"), tone: "warning" };
  if (game.nextRound === null) return null;
  return member.hasPicked
    ? { label: i18n.t("players:badge.picked"), tone: "success", icon: EyeOff }
    : { label: i18n.t("players:badge.notPicked"), tone: "neutral" };
}

/** The member's status, where the Players tab shows an alive member's pick state. */
export function getStatusBadge(member: Member, game: Game): OutcomeBadge {
  const inactiveBadge = member.status === "alive" ? null : getMemberBadge(member, game);
  return inactiveBadge ?? { label: i18n.t("organiser:members.alive"), tone: "success" };
}
