import type { Game } from "@stillin/api-client/games";
import type { Member } from "@stillin/api-client/members";

export interface PickEntry {
  member: Member;
  gameweek: number;
  isRepick: boolean;
}

/** The open pick windows in which the organiser may act for `member` (rule 6.5), repick first. */
export function listPickEntries(game: Game, member: Member): PickEntry[] {
  const isDelegated = member.isGuest || member.allowsOrganiserPicks;
  if (!isDelegated || member.status !== "alive" || member.id === game.me.memberId) return [];
  const { latestRound, nextRound } = game;
  return [
    member.needsRepick && latestRound
      ? { member, gameweek: latestRound.gameweek, isRepick: true }
      : null,
    nextRound && { member, gameweek: nextRound.gameweek, isRepick: false },
  ].filter((entry) => entry !== null);
}

/** The picks that only the organiser can make and that are still missing. */
export function listMissingGuestPicks(game: Game, members: Member[]): PickEntry[] {
  return members
    .filter(({ isGuest }) => isGuest)
    .flatMap((member) => listPickEntries(game, member))
    .filter(({ member, isRepick }) => isRepick || !member.hasPicked);
}
