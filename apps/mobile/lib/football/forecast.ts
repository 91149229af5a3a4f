import type { UpcomingFixture } from "@stillin/api-client/insights";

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
