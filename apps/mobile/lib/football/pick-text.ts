import type { Schemas } from "@stillin/api-client";
import type { OwnPick } from "@stillin/api-client/picks";
import type { Fixture } from "@stillin/api-client/season";
import type { IconComponent, Tone } from "@stillin/ui";
import Check from "lucide-react-native/icons/check";

import { i18n } from "../i18n";
import { formatWeekdayTime } from "../time/format";
import type { TeamLookup } from "./teams";

type AnyPick = Omit<OwnPick, "fixture">;
type OptionalFixture = Fixture | null | undefined;

export interface OutcomeBadge {
  label: string;
  tone: Tone;
  icon?: IconComponent;
}

const RESULT_TONES = {
  win: "success",
  draw: "warning",
  loss: "danger",
  winning: "success",
  drawing: "warning",
  losing: "danger",
  postponed: "warning",
  void: "neutral",
  pending: "neutral",
  bye: "info",
  missed: "danger",
} as const satisfies Record<string, Tone>;

const LIVE_RESULTS = { win: "winning", draw: "drawing", loss: "losing" } as const;

/** The settled outcome or, before settlement, the outcome as it stands. */
export function getCurrentOutcome(pick: AnyPick): Schemas["Outcome"] {
  const isSettled = pick.verdict !== null || pick.outcome === "void";
  return (isSettled ? pick.outcome : (pick.provisionalOutcome ?? pick.outcome)) ?? "pending";
}

function getResult(pick: AnyPick, fixture: OptionalFixture): keyof typeof RESULT_TONES {
  const outcome = getCurrentOutcome(pick);
  if (pick.absence === "bye") return "bye";
  if (pick.absence && !pick.isOverridden && outcome !== "void") return "missed";
  const hasScore = outcome === "win" || outcome === "draw" || outcome === "loss";
  const isLive = fixture?.status === "live" && pick.verdict === null;
  return hasScore && isLive ? LIVE_RESULTS[outcome] : outcome;
}

/** The score with the goals of `teamId` first. */
function formatTeamScore({ homeTeamId, homeGoals, awayGoals }: Fixture, teamId: number | null) {
  if (homeGoals === null || awayGoals === null) return "";
  return homeTeamId === teamId ? `${homeGoals}–${awayGoals}` : `${awayGoals}–${homeGoals}`;
}

/** True if the score of `fixture` was corrected after `pick` settled, and gives another outcome. */
function isScoreContradictory({ teamId, outcome }: AnyPick, fixture: Fixture): boolean {
  const { homeTeamId, homeGoals, awayGoals } = fixture;
  if (outcome !== "win" && outcome !== "draw" && outcome !== "loss") return false;
  if (homeGoals === null || awayGoals === null) return false;
  const margin = homeTeamId === teamId ? homeGoals - awayGoals : awayGoals - homeGoals;
  return Math.sign(margin) !== { win: 1, draw: 0, loss: -1 }[outcome];
}

/** Words what became of a pick, without a full stop: `Arsenal drew 1–1`. */
export function describePickResult(
  pick: AnyPick,
  fixture: OptionalFixture,
  getTeam: TeamLookup,
): string {
  const result = getResult(pick, fixture);
  if (pick.isOverridden) return i18n.t(`game:override.${getCurrentOutcome(pick)}`);
  if (pick.teamId === null && result === "void") return i18n.t("game:result.voidAbsence");

  const team = pick.teamId === null ? "" : getTeam(pick.teamId).name;
  if (result === "pending" && fixture?.status === "scheduled" && !fixture.isOverdue) {
    return i18n.t("game:result.scheduled", { team, time: formatWeekdayTime(fixture.kickoff) });
  }
  if (fixture && pick.verdict !== null && isScoreContradictory(pick, fixture)) {
    return i18n.t("game:result.corrected", { team });
  }
  const score = fixture ? formatTeamScore(fixture, pick.teamId) : "";
  return i18n.t(`game:result.${result}`, { team, score }).trim();
}

export function getOutcomeBadge(pick: AnyPick, fixture?: OptionalFixture): OutcomeBadge {
  const result = getResult(pick, fixture);
  return {
    label: i18n.t(`game:outcome.${result}`),
    tone: RESULT_TONES[result],
    icon: result === "win" ? Check : undefined,
  };
}

/** Says how the pick was made. Null for an ordinary pick by the member. */
export function describePickSource(pick: AnyPick): string | null {
  if (pick.isEnteredByOrganiser) return i18n.t("game:source.organiser");
  return pick.source && pick.source !== "user" ? i18n.t(`game:source.${pick.source}`) : null;
}
