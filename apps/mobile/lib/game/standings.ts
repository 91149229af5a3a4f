import type { Game } from "@stillin/api-client/games";
import type { Member } from "@stillin/api-client/members";
import type { RoundSummary } from "@stillin/api-client/rounds";

import { compareNames } from "../compare-names";

export interface PlayersLeftPoint {
  /** Null for the start of the game. */
  gameweek: number | null;
  count: number;
}

export const STATUS_ORDER = ["winner", "alive", "eliminated", "removed"] as const;
const CYCLE_LENGTH = 20;

/** Groups by status. In a group: latest elimination first, then the viewer, the organiser and A to Z. */
export function groupMembers(members: Member[], viewerId: Game["me"]["memberId"]) {
  const sorted = [...members].sort(
    (first, second) =>
      (second.eliminatedGameweek ?? 0) - (first.eliminatedGameweek ?? 0) ||
      Number(second.id === viewerId) - Number(first.id === viewerId) ||
      Number(second.role === "organiser") - Number(first.role === "organiser") ||
      compareNames(first.displayName, second.displayName),
  );
  return STATUS_ORDER.map((status) => ({
    status,
    members: sorted.filter((member) => member.status === status),
  }));
}

/** Splits a member's teams into cycles (rule 3.1). */
export function splitIntoCycles(teamIds: number[]): number[][] {
  return Array.from({ length: Math.ceil(teamIds.length / CYCLE_LENGTH) }, (_, index) =>
    teamIds.slice(index * CYCLE_LENGTH, (index + 1) * CYCLE_LENGTH),
  );
}

/**
 * The number of players in at the start and after each settled round, oldest first. It is derived
 * from the members' statuses, so it includes the organiser's changes and ends at the alive count.
 */
export function countPlayersLeft(members: Member[], rounds: RoundSummary[]): PlayersLeftPoint[] {
  const players = members.filter(({ status }) => status !== "removed");
  const eliminated = players.filter(({ status }) => status === "eliminated");
  const gameweeks = rounds
    .filter(({ state }) => state === "settled")
    .map(({ gameweek }) => gameweek)
    .sort((first, second) => first - second);
  const points = gameweeks.map((gameweek, index) => {
    const isLatest = index === gameweeks.length - 1;
    const out = eliminated.filter(
      ({ eliminatedGameweek }) => isLatest || (eliminatedGameweek ?? Infinity) <= gameweek,
    );
    return { gameweek, count: players.length - out.length };
  });
  return [{ gameweek: null, count: players.length }, ...points];
}
