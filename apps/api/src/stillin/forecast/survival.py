"""Plays past seasons from every start gameweek, where a draw eliminates and there is one life."""

import random
from collections.abc import Callable, Sequence
from dataclasses import dataclass
from datetime import timedelta
from statistics import fmean

from stillin.forecast.accuracy import create_model
from stillin.forecast.model import Parameters, SeasonModel
from stillin.history.parser import HistorySeason
from stillin.rules.enums import Outcome
from stillin.rules.plans import (
    Candidate,
    Planner,
    PlanWeek,
    SurvivalProbabilities,
    project_weeks,
    suggest_plan,
)
from stillin.rules.results import MatchResult

RANDOM_RUN_COUNT = 200


@dataclass(frozen=True)
class _Gameweek:
    week: PlanWeek
    win_probabilities: SurvivalProbabilities
    winner_ids: set[int]


@dataclass(frozen=True)
class SurvivalFigures:
    """Rounds survived from each start gameweek. A random figure is the mean of its runs."""

    suggested: list[float]
    random: list[float]


Strategy = Callable[[Planner, _Gameweek], int | None]


def measure_survival(
    seasons: Sequence[HistorySeason], season: HistorySeason, parameters: Parameters
) -> SurvivalFigures:
    model = create_model(seasons, season, parameters)
    gameweeks = [
        _create_gameweek(model, index + 1, results)
        for index, results in enumerate(season.results_by_round.values())
    ]
    generator = random.Random(season.start_year)

    def choose_random_team(planner: Planner, _gameweek: _Gameweek) -> int | None:
        candidates = project_weeks(planner)[0].available_candidates
        return generator.choice(candidates).team_id if candidates else None

    runs = [gameweeks[start_index:] for start_index in range(len(gameweeks))]
    return SurvivalFigures(
        suggested=[_count_rounds_survived(run, _choose_suggested_team) for run in runs],
        random=[
            fmean(_count_rounds_survived(run, choose_random_team) for _ in range(RANDOM_RUN_COUNT))
            for run in runs
        ],
    )


def _create_gameweek(model: SeasonModel, number: int, results: list[MatchResult]) -> _Gameweek:
    ratings = model.fit_ratings(min(each.played_on for each in results) - timedelta(days=1))
    win_probabilities = {}
    for index, result in enumerate(results):
        forecast = ratings.predict_match(result.home_team_id, result.away_team_id)
        win_probabilities[Candidate(result.home_team_id, index)] = forecast.home_win_probability
        win_probabilities[Candidate(result.away_team_id, index)] = forecast.away_win_probability
    winner_ids = {
        each.team_id
        for each in win_probabilities
        if results[each.fixture_id].get_outcome(each.team_id) is Outcome.WIN
    }
    return _Gameweek(PlanWeek(number, tuple(win_probabilities)), win_probabilities, winner_ids)


def _choose_suggested_team(planner: Planner, gameweek: _Gameweek) -> int | None:
    planned = suggest_plan(planner, gameweek.win_probabilities, week_count=1).weeks[0].planned
    return planned.team_id if planned else None


def _count_rounds_survived(gameweeks: Sequence[_Gameweek], choose_team: Strategy) -> int:
    counted_picks: tuple[tuple[int, int], ...] = ()
    for round_count, gameweek in enumerate(gameweeks):
        team_id = choose_team(Planner((gameweek.week,), counted_picks), gameweek)
        if team_id is None:
            continue
        if team_id not in gameweek.winner_ids:
            return round_count
        counted_picks += ((gameweek.week.gameweek, team_id),)
    return len(gameweeks)
