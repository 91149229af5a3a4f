import type { InboxNotification } from "@stillin/api-client/notifications";

/** The route for `notification`. A request for a pick opens the Pick sheet if `isPickNeeded`. */
export function getNotificationHref(
  { type, gameId, gameweek, joinCode }: InboxNotification,
  isPickNeeded: boolean,
): string {
  const gameHref = `/games/${gameId}`;
  switch (type) {
    case "lockReminder":
    case "organiserReminder":
    case "pickCleared":
    case "repickNeeded":
      return isPickNeeded ? `${gameHref}?pick=1` : gameHref;
    case "roundResult":
    case "roundVoid":
    case "resultCorrected":
    case "correctionPending":
    case "outcomeOverridden":
      return gameweek === null ? gameHref : `${gameHref}/rounds/${gameweek}`;
    case "gameEdited":
      return `${gameHref}/rules`;
    case "gameFinished":
      return `${gameHref}/winner`;
    case "rematchInvite":
      return joinCode === null ? gameHref : `/join/${joinCode}`;
    default:
      return gameHref;
  }
}
