import type { Game } from "@stillin/api-client/games";
import type { Fixture } from "@stillin/api-client/season";
import { millisecondsInHour } from "date-fns/constants";

import { describeMatch } from "../football/fixture-text";
import type { TeamLookup } from "../football/teams";
import { i18n } from "../i18n";
import { formatWeekdayTime } from "../time/format";

const LOCK_LEAD_TIME_MS = millisecondsInHour;

function isKickoffOfLock(kickoff: string | null, lockAt: string): boolean {
  return kickoff !== null && Date.parse(kickoff) - Date.parse(lockAt) === LOCK_LEAD_TIME_MS;
}

/** Says how the next lock has moved and, if one of `fixtures` caused it, which. */
export function describeLockChange(
  { nextRound }: Game,
  fixtures: Fixture[],
  getTeam: TeamLookup,
): string | null {
  if (!nextRound?.previousLockAt) return null;
  const { lockAt, previousLockAt } = nextRound;
  const direction = Date.parse(lockAt) < Date.parse(previousLockAt) ? "earlier" : "later";

  const fixture = fixtures.find(({ status, kickoff, previousKickoff }) => {
    if (status === "postponed") {
      return direction === "later" && isKickoffOfLock(kickoff, previousLockAt);
    }
    return direction === "later"
      ? isKickoffOfLock(previousKickoff, previousLockAt)
      : previousKickoff !== null && isKickoffOfLock(kickoff, lockAt);
  });
  const cause = fixture
    ? i18n.t(`game:lockChange.${fixture.status === "postponed" ? "postponed" : "moved"}`, {
        match: describeMatch(fixture, getTeam),
        time: formatWeekdayTime(fixture.kickoff),
      })
    : i18n.t("game:lockChange.fixtures", { gameweek: nextRound.gameweek });

  return i18n.t(`game:lockChange.${direction}`, {
    cause,
    current: formatWeekdayTime(lockAt),
    previous: formatWeekdayTime(previousLockAt),
  });
}
