import type { UpcomingFixture } from "@stillin/api-client/insights";
import type { Tone } from "@stillin/ui";

const FAVOURITE_MIN_PERCENTAGE = 55;
const OUTSIDER_MAX_PERCENTAGE = 29;

/** The probability that `teamId`, one of the two teams of `fixture`, wins it. */
export function getWinProbability(fixture: UpcomingFixture, teamId: number): number {
  const { homeWinProbability, awayWinProbability } = fixture.forecast;
  return fixture.homeTeamId === teamId ? homeWinProbability : awayWinProbability;
}

/** Formats 0.714 as "71%". A positive `probability` that rounds to zero is "<1%". */
export function formatProbability(probability: number): string {
  const percentage = Math.round(probability * 100);
  return percentage === 0 && probability > 0 ? "<1%" : `${percentage}%`;
}

/** Classifies the rounded percentage, so that equal labels always have equal tones. */
export function getProbabilityTone(probability: number): Tone {
  const percentage = Math.round(probability * 100);
  if (percentage >= FAVOURITE_MIN_PERCENTAGE) return "success";
  return percentage <= OUTSIDER_MAX_PERCENTAGE ? "danger" : "neutral";
}

export function filterTeamFixtures(fixtures: UpcomingFixture[], teamId: number): UpcomingFixture[] {
  return fixtures.filter((each) => each.homeTeamId === teamId || each.awayTeamId === teamId);
}

/** Returns 0 if `teamFixtures` is empty. */
export function getMeanWinProbability(teamFixtures: UpcomingFixture[], teamId: number): number {
  const total = teamFixtures.reduce((sum, each) => sum + getWinProbability(each, teamId), 0);
  return total / Math.max(teamFixtures.length, 1);
}
