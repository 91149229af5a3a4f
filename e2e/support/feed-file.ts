import { readFileSync, writeFileSync } from "node:fs";
import path from "node:path";

import { SEED_DIRECTORY } from "./processes";

interface FeedTeam {
  id: number;
  code: number;
  name: string;
}

interface FeedFixture {
  event: number | null;
  kickoff_time: string | null;
  team_h: number;
  team_a: number;
  team_h_score: number | null;
  team_a_score: number | null;
  started: boolean | null;
  finished_provisional: boolean;
}

const POSTPONEMENT = { event: null, kickoff_time: null, started: null };

export const TEAMS_PATH = path.join(SEED_DIRECTORY, "teams.json");

const { teams }: { teams: FeedTeam[] } = JSON.parse(readFileSync(TEAMS_PATH, "utf8"));

export function getFeedTeam(name: string): FeedTeam {
  const team = teams.find((each) => each.name === name);
  if (!team) throw new Error(`The sample season has no team named "${name}".`);
  return team;
}

/** An editable copy of the sample season's fixtures. The server reads it at each job run. */
export class FeedFile {
  private readonly fixtures: FeedFixture[] = JSON.parse(
    readFileSync(path.join(SEED_DIRECTORY, "fixtures.json"), "utf8"),
  );

  constructor(private readonly filePath: string) {
    this.writeFile();
  }

  updateFixture(gameweek: number, homeTeamName: string, changes: Partial<FeedFixture>): void {
    const { id } = getFeedTeam(homeTeamName);
    const fixture = this.fixtures.find((each) => each.event === gameweek && each.team_h === id);
    if (!fixture) throw new Error(`${homeTeamName} is not at home in gameweek ${gameweek}.`);
    Object.assign(fixture, changes);
    this.writeFile();
  }

  postponeFixture(gameweek: number, homeTeamName: string): void {
    this.updateFixture(gameweek, homeTeamName, POSTPONEMENT);
  }

  postponeFixtures(gameweek: number): void {
    this.updateFixtures(gameweek, POSTPONEMENT);
  }

  /** Finishes every fixture of `gameweek` as a 2-1 home win. */
  finishFixtures(gameweek: number): void {
    const result = { started: true, finished_provisional: true, team_h_score: 2, team_a_score: 1 };
    this.updateFixtures(gameweek, result);
  }

  private updateFixtures(gameweek: number, changes: Partial<FeedFixture>): void {
    for (const fixture of this.fixtures.filter(({ event }) => event === gameweek)) {
      Object.assign(fixture, changes);
    }
    this.writeFile();
  }

  private writeFile(): void {
    writeFileSync(this.filePath, JSON.stringify(this.fixtures));
  }
}
