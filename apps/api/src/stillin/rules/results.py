"""A finished match of any season, whether it came from the feed or from a history file."""

from dataclasses import dataclass
from datetime import date

from stillin.rules.enums import Outcome


@dataclass(frozen=True, slots=True)
class MatchResult:
    season_start_year: int
    # The date in the United Kingdom.
    played_on: date
    home_team_id: int
    away_team_id: int
    home_goals: int
    away_goals: int

    def get_score(self, team_id: int) -> tuple[int, int]:
        """Return the goals for and against `team_id`."""
        if team_id == self.home_team_id:
            return self.home_goals, self.away_goals
        return self.away_goals, self.home_goals

    def get_outcome(self, team_id: int) -> Outcome:
        return convert_score_to_outcome(*self.get_score(team_id))


def convert_score_to_outcome(goals_for: int, goals_against: int) -> Outcome:
    if goals_for == goals_against:
        return Outcome.DRAW
    return Outcome.WIN if goals_for > goals_against else Outcome.LOSS
