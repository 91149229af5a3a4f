import type { Game, Schemas, ServerClient, User } from "../../support/server-driver";

/** Hides the card that asks for the notification permission. */
export const DEVICE = { notificationPermission: "granted" } as const;

export async function findMemberId(server: ServerClient, game: Game, user: User): Promise<string> {
  const { me } = await server.sendRequest<Game>("GET", `/api/v1/games/${game.id}`, user);
  return me.memberId;
}

export async function setMemberStatus(
  server: ServerClient,
  game: Game,
  organiser: User,
  player: User,
  change: { status: Schemas["MemberView"]["status"]; reason: string },
): Promise<void> {
  const path = `/api/v1/games/${game.id}/members/${await findMemberId(server, game, player)}`;
  await server.sendRequest("PATCH", path, organiser, change);
}
