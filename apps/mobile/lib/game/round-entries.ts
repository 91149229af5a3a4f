import type { Game } from "@stillin/api-client/games";
import type { Member } from "@stillin/api-client/members";
import type { Round, RoundPick } from "@stillin/api-client/rounds";

import { compareNames } from "../compare-names";
import { getCurrentOutcome } from "../football/pick-text";
import { i18n } from "../i18n";
import { formatWeekdayTime } from "../time/format";

const GROUP_ORDER = ["out", "lifeLost", "allOut", "through", "waiting", "hidden", "void"] as const;

export type EntryGroup = (typeof GROUP_ORDER)[number];

/** One row of a round. `pick` is null if the viewer may not see it. */
export interface RoundEntry {
  id: string;
  memberId: string;
  displayName: string;
  pick: RoundPick | null;
}

function getGroup({ pick }: RoundEntry): EntryGroup {
  if (pick === null) return "hidden";
  if (pick.isReinstated) return "through";
  const verdict = pick.verdict ?? pick.provisionalVerdict;
  if (pick.outcome === "void" && !pick.isOverridden) return "void";
  return verdict ?? "waiting";
}

/** Groups the entries by what the round does to them. In a group: the viewer, then A to Z. */
export function groupRoundEntries(round: Round, members: Member[], viewerId: string) {
  const visible = [...round.picks, ...round.absences].map((pick): RoundEntry => ({
    id: pick.id,
    memberId: pick.memberId,
    displayName: pick.displayName,
    pick,
  }));
  const hidden = round.hiddenMemberIds.map((id): RoundEntry => ({
    id,
    memberId: id,
    displayName:
      members.find((member) => member.id === id)?.displayName ?? i18n.t("history:detail.player"),
    pick: null,
  }));
  const entries = [...visible, ...hidden].sort(
    (first, second) =>
      Number(second.memberId === viewerId) - Number(first.memberId === viewerId) ||
      compareNames(first.displayName, second.displayName),
  );
  return GROUP_ORDER.map((group) => ({
    group,
    entries: entries.filter((entry) => getGroup(entry) === group),
  }));
}

/** Names the rule or ruling behind an outcome. Null where the result speaks for itself. */
export function explainVerdict(pick: RoundPick, game: Pick<Game, "allOutRule">): string | null {
  if (pick.isReplaced) return i18n.t("history:reason.replaced");
  if (pick.isReinstated) return i18n.t("history:reason.reinstated");
  if (pick.repickClosesAt !== null) {
    return i18n.t("history:reason.repick", { time: formatWeekdayTime(pick.repickClosesAt) });
  }
  const verdict = pick.verdict ?? pick.provisionalVerdict;
  if (verdict === null) return null;
  if (verdict === "allOut") return i18n.t(`history:reason.${game.allOutRule}`);

  const isMissed = pick.absence === "missed" && !pick.isOverridden;
  const cause = isMissed ? "missed" : getCurrentOutcome(pick);
  if (cause !== "draw" && cause !== "postponed" && cause !== "missed") return null;
  return i18n.t(`history:reason.${verdict}`, { cause: i18n.t(`history:cause.${cause}`) });
}
