import type { Game } from "@stillin/api-client/games";
import type { Member } from "@stillin/api-client/members";
import type { OwnPick } from "@stillin/api-client/picks";

export interface PickEntry {
  member: Member;
  gameweek: number;
  isRepick: boolean;
  /** The pick that the organiser has already entered in this window. */
  enteredPick?: OwnPick;
}

/**
 * The open pick windows in which the organiser may act for `member` (rule 6.5), repick first.
 * Without the member's visible `picks`, a repick window is listed only until it has been used.
 */
export function listPickEntries(game: Game, member: Member, picks: OwnPick[] = []): PickEntry[] {
  const isDelegated = member.isGuest || member.allowsOrganiserPicks;
  if (!isDelegated || member.status !== "alive" || member.id === game.me.memberId) return [];
  const { latestRound, nextRound } = game;
  const countedPicks = picks.filter(({ outcome }) => outcome !== "void");
  const windowPick = countedPicks.find(({ repickClosesAt }) => repickClosesAt !== null);
  const repickRound = windowPick ?? (member.needsRepick ? latestRound : null);
  return [
    repickRound && {
      member,
      gameweek: repickRound.gameweek,
      isRepick: true,
      enteredPick: member.needsRepick ? undefined : windowPick,
    },
    nextRound && {
      member,
      gameweek: nextRound.gameweek,
      isRepick: false,
      enteredPick: countedPicks.find(({ gameweek }) => gameweek === nextRound.gameweek),
    },
  ].filter((entry) => entry !== null);
}

/** The picks that only the organiser can make and that are still missing. */
export function listMissingGuestPicks(game: Game, members: Member[]): PickEntry[] {
  return members
    .filter(({ isGuest }) => isGuest)
    .flatMap((member) => listPickEntries(game, member))
    .filter(({ member, isRepick }) => isRepick || !member.hasPicked);
}
