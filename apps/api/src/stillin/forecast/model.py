"""A Poisson model of goals with an attack and a defence multiplier per team (docs/forecast.md)."""

import math
from collections.abc import Collection, Mapping, Sequence
from dataclasses import dataclass
from datetime import date

import numpy as np
from numpy.typing import NDArray

from stillin.rules.results import MatchResult

FloatArray = NDArray[np.float64]

# Goals per match between two average teams, before any result is known.
PRIOR_HOME_GOALS = 1.55
PRIOR_AWAY_GOALS = 1.2
PRIOR_LEAGUE_MATCH_COUNT = 20
FIT_ITERATION_COUNT = 30
GOAL_COUNTS = np.arange(16)
FACTORIALS = np.array([math.factorial(goal_count) for goal_count in GOAL_COUNTS], dtype=float)


@dataclass(frozen=True)
class Parameters:
    """The defaults are the output of `backtest --tune`."""

    half_life_days: int = 270
    history_days: int = 1825
    # The weight of a team's prior multipliers, in matches.
    prior_match_count: int = 6
    # A promoted team is one that missed any of this many preceding seasons.
    promoted_season_count: int = 2
    promoted_attack: float = 0.85
    promoted_defence: float = 1.35


DEFAULT_PARAMETERS = Parameters()


@dataclass(frozen=True, slots=True)
class Forecast:
    home_win_probability: float
    draw_probability: float
    away_win_probability: float


@dataclass(frozen=True)
class Ratings:
    # Goals per match between two average teams.
    home_goals: float
    away_goals: float
    # Keyed by team id. Multipliers of goals scored and of goals conceded: 1 is average.
    attack: Mapping[int, float]
    defence: Mapping[int, float]

    def predict_match(self, home_team_id: int, away_team_id: int) -> Forecast:
        home_mean = self.home_goals * self.attack[home_team_id] * self.defence[away_team_id]
        away_mean = self.away_goals * self.attack[away_team_id] * self.defence[home_team_id]
        # scores[h, a] is the probability of h home goals and a away goals.
        scores = np.outer(home_mean**GOAL_COUNTS / FACTORIALS, away_mean**GOAL_COUNTS / FACTORIALS)
        scores /= scores.sum()
        return Forecast(
            home_win_probability=float(np.tril(scores, -1).sum()),
            draw_probability=float(np.trace(scores)),
            away_win_probability=float(np.triu(scores, 1).sum()),
        )


class SeasonModel:
    """Fits the ratings of one season's teams, as of any date, to `results`."""

    def __init__(
        self,
        results: Sequence[MatchResult],
        start_year: int,
        team_ids: Collection[int],
        parameters: Parameters = DEFAULT_PARAMETERS,
    ) -> None:
        self._parameters = parameters
        self._team_ids = sorted({*team_ids, *collect_team_ids(results)})
        self._home = np.searchsorted(self._team_ids, [each.home_team_id for each in results])
        self._away = np.searchsorted(self._team_ids, [each.away_team_id for each in results])
        self._home_goals = np.array([each.home_goals for each in results], dtype=float)
        self._away_goals = np.array([each.away_goals for each in results], dtype=float)
        self._days = np.array([each.played_on.toordinal() for each in results], dtype=float)

        is_promoted = np.zeros(len(self._team_ids), dtype=bool)
        for year in range(start_year - parameters.promoted_season_count, start_year):
            # A season with no stored results says nothing about who played in it.
            if season_results := [each for each in results if each.season_start_year == year]:
                is_promoted |= ~np.isin(self._team_ids, list(collect_team_ids(season_results)))
        self._prior_attack = np.where(is_promoted, parameters.promoted_attack, 1.0)
        self._prior_defence = np.where(is_promoted, parameters.promoted_defence, 1.0)

    def fit_ratings(self, last_date: date) -> Ratings:
        """Fit to the results up to and including `last_date`.

        Each step sets a multiplier to actual goals over expected goals, with its prior added to
        both. That is coordinate ascent on the weighted Poisson likelihood with gamma priors.
        """
        age_days = last_date.toordinal() - self._days
        is_in_window = (age_days >= 0) & (age_days < self._parameters.history_days)
        weights = np.where(is_in_window, 0.5 ** (age_days / self._parameters.half_life_days), 0)
        matches = self._sum_by_pairing(weights)
        home_goals = self._sum_by_pairing(weights * self._home_goals)
        away_goals = self._sum_by_pairing(weights * self._away_goals)
        # goals[i, j] is what team i scored against team j, at either ground.
        goals = home_goals + away_goals.T

        prior_goals = self._parameters.prior_match_count * (PRIOR_HOME_GOALS + PRIOR_AWAY_GOALS) / 2
        scored = goals.sum(axis=1) + prior_goals * self._prior_attack
        conceded = goals.sum(axis=0) + prior_goals * self._prior_defence
        home_total = home_goals.sum() + PRIOR_LEAGUE_MATCH_COUNT * PRIOR_HOME_GOALS
        away_total = away_goals.sum() + PRIOR_LEAGUE_MATCH_COUNT * PRIOR_AWAY_GOALS

        attack, defence = self._prior_attack, self._prior_defence
        for _ in range(FIT_ITERATION_COUNT):
            home_mean = home_total / (attack @ matches @ defence + PRIOR_LEAGUE_MATCH_COUNT)
            away_mean = away_total / (defence @ matches @ attack + PRIOR_LEAGUE_MATCH_COUNT)
            average_goals = home_mean * matches + away_mean * matches.T
            attack = scored / (average_goals @ defence + prior_goals)
            defence = conceded / (attack @ average_goals + prior_goals)
        return Ratings(
            home_goals=float(home_mean),
            away_goals=float(away_mean),
            attack=dict(zip(self._team_ids, attack.tolist(), strict=True)),
            defence=dict(zip(self._team_ids, defence.tolist(), strict=True)),
        )

    def _sum_by_pairing(self, values: FloatArray) -> FloatArray:
        """Return the per-match `values` summed into a matrix indexed by [home, away]."""
        totals = np.zeros((len(self._team_ids), len(self._team_ids)))
        np.add.at(totals, (self._home, self._away), values)
        return totals


def collect_team_ids(results: Sequence[MatchResult]) -> set[int]:
    return {team_id for each in results for team_id in (each.home_team_id, each.away_team_id)}
