import type { Fixture } from "@stillin/api-client/season";
import type { Tone } from "@stillin/ui";

import { i18n } from "../i18n";
import { formatDateTime, formatTime, formatWeekdayTime } from "../time/format";
import type { TeamLookup } from "./teams";

interface FixtureMark {
  label: string;
  tone: Tone;
}

/** `Hull v Arsenal` */
export function describeMatch(
  fixture: Pick<Fixture, "homeTeamId" | "awayTeamId">,
  getTeam: TeamLookup,
): string {
  return i18n.t("game:fixture.match", {
    home: getTeam(fixture.homeTeamId).name,
    away: getTeam(fixture.awayTeamId).name,
  });
}

/** `Home v Hull` or `Away at Hull`, from the side of `teamId`. */
export function describeOpponent(
  fixture: Pick<Fixture, "homeTeamId" | "awayTeamId">,
  teamId: number,
  getTeam: TeamLookup,
): string {
  return fixture.homeTeamId === teamId
    ? i18n.t("game:fixture.home", { opponent: getTeam(fixture.awayTeamId).name })
    : i18n.t("game:fixture.away", { opponent: getTeam(fixture.homeTeamId).name });
}

export function formatScore(homeGoals: number, awayGoals: number): string {
  return `${homeGoals} – ${awayGoals}`;
}

/** `2 – 1` once there is a score, `P – P` if postponed, otherwise the kickoff time. */
export function formatScoreOrTime({ status, kickoff, homeGoals, awayGoals }: Fixture): string {
  if (status === "postponed") return i18n.t("game:fixture.postponedScore");
  if (status === "scheduled" || homeGoals === null || awayGoals === null) {
    return formatTime(kickoff);
  }
  return formatScore(homeGoals, awayGoals);
}

export function getFixtureMark(fixture: Fixture, isPicked: boolean): FixtureMark | null {
  const { status } = fixture;
  if (status === "postponed") return { label: i18n.t("game:fixture.postponed"), tone: "warning" };
  if (status === "finished") return { label: i18n.t("game:fixture.fullTime"), tone: "neutral" };
  if (fixture.isOverdue) return { label: i18n.t("game:fixture.overdue"), tone: "warning" };
  if (status === "live") return { label: i18n.t("game:fixture.live"), tone: "success" };
  if (fixture.previousKickoff) return { label: i18n.t("game:fixture.moved"), tone: "info" };
  return isPicked ? { label: i18n.t("game:yourPick"), tone: "success" } : null;
}

/** The old and new kickoff of a moved or postponed fixture; null for any other fixture. */
export function describeScheduleChange(fixture: Fixture): string | null {
  const { status, kickoff, previousKickoff, movedTo } = fixture;
  if (status === "postponed") {
    const previous = formatWeekdayTime(kickoff);
    if (!movedTo) return i18n.t("game:fixture.awaitingDate", { previous });
    return i18n.t("game:fixture.newGameweek", {
      previous,
      current: formatDateTime(movedTo.kickoff),
      gameweek: movedTo.gameweek,
    });
  }
  if (status !== "scheduled" || !previousKickoff) return null;
  return i18n.t("game:fixture.newKickoff", {
    previous: formatWeekdayTime(previousKickoff),
    current: formatWeekdayTime(kickoff),
  });
}
