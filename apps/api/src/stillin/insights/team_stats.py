"""The league table and each team's form and records, from one season's results."""

from collections import Counter
from collections.abc import Iterable, Sequence
from dataclasses import dataclass, replace

from stillin.rules.enums import Outcome
from stillin.rules.results import MatchResult

FORM_LENGTH = 5
POINTS_PER_WIN = 3
FORM_LETTERS = {Outcome.WIN: "W", Outcome.DRAW: "D", Outcome.LOSS: "L"}


@dataclass(frozen=True, slots=True)
class OutcomeCounts:
    won: int
    drawn: int
    lost: int

    def format_record(self) -> str:
        return f"{self.won}W {self.drawn}D {self.lost}L"


@dataclass(frozen=True, slots=True)
class TeamStats:
    team_id: int
    position: int
    overall: OutcomeCounts
    home: OutcomeCounts
    away: OutcomeCounts
    goals_for: int
    goals_against: int
    # Oldest first.
    recent_results: tuple[MatchResult, ...]

    @property
    def played(self) -> int:
        return self.overall.won + self.overall.drawn + self.overall.lost

    @property
    def points(self) -> int:
        return POINTS_PER_WIN * self.overall.won + self.overall.drawn

    @property
    def goal_difference(self) -> int:
        return self.goals_for - self.goals_against

    @property
    def form(self) -> str:
        return "".join(FORM_LETTERS[each.get_outcome(self.team_id)] for each in self.recent_results)

    @property
    def home_record(self) -> str:
        return self.home.format_record()

    @property
    def away_record(self) -> str:
        return self.away.format_record()


def compute_table(team_ids: Iterable[int], results: Sequence[MatchResult]) -> tuple[TeamStats, ...]:
    """Rank by points, goal difference, goals scored, then the order of `team_ids`.

    `results` is sorted oldest first.
    """
    ranked = sorted(
        (_compute_team_stats(team_id, results) for team_id in team_ids),
        key=lambda stats: (-stats.points, -stats.goal_difference, -stats.goals_for),
    )
    return tuple(replace(stats, position=index + 1) for index, stats in enumerate(ranked))


def count_outcomes(team_id: int, results: Iterable[MatchResult]) -> OutcomeCounts:
    counts = Counter(result.get_outcome(team_id) for result in results)
    return OutcomeCounts(counts[Outcome.WIN], counts[Outcome.DRAW], counts[Outcome.LOSS])


def _compute_team_stats(team_id: int, results: Sequence[MatchResult]) -> TeamStats:
    played = [each for each in results if team_id in (each.home_team_id, each.away_team_id)]
    scores = [each.get_score(team_id) for each in played]
    return TeamStats(
        team_id=team_id,
        position=0,
        overall=count_outcomes(team_id, played),
        home=count_outcomes(team_id, (each for each in played if each.home_team_id == team_id)),
        away=count_outcomes(team_id, (each for each in played if each.away_team_id == team_id)),
        goals_for=sum(goals_for for goals_for, _ in scores),
        goals_against=sum(goals_against for _, goals_against in scores),
        recent_results=tuple(played[-FORM_LENGTH:]),
    )
