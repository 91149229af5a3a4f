/** Instants around gameweek 1 of the sample season, whose first kickoff is Saturday at 11:30 UTC. */
export const TIMES = {
  start: "2026-08-17T09:00:00Z",
  joinDeadline: "2026-08-18T09:00:00Z",
  oneMinuteAfterLock: "2026-08-22T10:31:00Z",
  afterLastFixture: "2026-08-25T09:00:00Z",
};
