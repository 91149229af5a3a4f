import type { Method, Path } from "@stillin/api-client";

type Operation = { [M in Method]: `${M} ${Path<M>}` }[Method];

const ACTIONS: [Operation, string][] = [
  ["post /games", "createGame"],
  ["patch /games/{game_id}", "editGame"],
  ["post /games/{game_id}/cancel", "cancelGame"],
  ["post /invites/{code}/accept", "joinGame"],
  ["post /claims/{token}/accept", "claimEntry"],
  ["delete /games/{game_id}/membership", "leaveGame"],
  ["put /games/{game_id}/picks/{gameweek}", "savePick"],
  ["put /games/{game_id}/plans/{gameweek}", "savePlan"],
  ["post /games/{game_id}/plans/suggestion/accept", "acceptSuggestion"],
  ["post /games/{game_id}/guests", "addGuest"],
  ["patch /games/{game_id}/members/{member_id}", "editMember"],
  ["put /games/{game_id}/members/{member_id}/picks/{gameweek}", "enterMemberPick"],
  ["put /games/{game_id}/announcement", "postAnnouncement"],
  ["post /games/{game_id}/reminders", "sendReminders"],
  ["get /games/{game_id}/export", "exportGame"],
  ["post /games/{game_id}/rematch", "createRematch"],
  ["post /notifications/{notification_id}/read", "openNotification"],
];

const ACTION_NAMES = new Map<string, string>(ACTIONS);

/** The usage name of a successful request, or undefined if the request is not counted. */
export function getActionName(method: Method, template: string): string | undefined {
  return ACTION_NAMES.get(`${method} ${template}`);
}
