"""Walk-forward scoring of the forecast, and the search that chooses its parameters."""

from collections.abc import Sequence
from dataclasses import replace
from datetime import timedelta
from functools import cache
from statistics import fmean

from stillin.forecast.model import Forecast, Parameters, SeasonModel, collect_team_ids
from stillin.history.parser import HistorySeason
from stillin.rules.results import MatchResult

SEARCH_START = Parameters(180, 1095, 4, 1, 0.75, 1.25)


def create_model(
    seasons: Sequence[HistorySeason], season: HistorySeason, parameters: Parameters
) -> SeasonModel:
    results = [
        result
        for each in seasons
        if each.start_year <= season.start_year
        for result in each.results
    ]
    return SeasonModel(results, season.start_year, collect_team_ids(season.results), parameters)


def compute_ranked_probability_score(forecast: Forecast, result: MatchResult) -> float:
    """Return the mean squared error of the cumulative probabilities: 0 is perfect, 1 is worst."""
    home_error = forecast.home_win_probability - (result.home_goals > result.away_goals)
    away_error = forecast.away_win_probability - (result.home_goals < result.away_goals)
    return (home_error**2 + away_error**2) / 2


def score_model(
    seasons: Sequence[HistorySeason], season: HistorySeason, parameters: Parameters
) -> list[float]:
    """Score each match of `season` with ratings fitted to the results of earlier dates."""
    fit_ratings = cache(create_model(seasons, season, parameters).fit_ratings)
    scores = []
    for result in season.results:
        ratings = fit_ratings(result.played_on - timedelta(days=1))
        forecast = ratings.predict_match(result.home_team_id, result.away_team_id)
        scores.append(compute_ranked_probability_score(forecast, result))
    return scores


def score_base_rates(seasons: Sequence[HistorySeason], season: HistorySeason) -> list[float]:
    """Score each match of `season` with the outcome frequencies of the earlier seasons."""
    earlier = [
        result for each in seasons if each.start_year < season.start_year for result in each.results
    ]
    forecast = Forecast(
        home_win_probability=fmean(each.home_goals > each.away_goals for each in earlier),
        draw_probability=fmean(each.home_goals == each.away_goals for each in earlier),
        away_win_probability=fmean(each.home_goals < each.away_goals for each in earlier),
    )
    return [compute_ranked_probability_score(forecast, result) for result in season.results]


def tune_parameters(seasons: Sequence[HistorySeason]) -> tuple[Parameters, float]:
    """Return the parameters that score best on `seasons` after the first, and their mean score.

    The search changes one parameter at a time until no change improves the score.
    """

    @cache
    def compute_mean_score(parameters: Parameters) -> float:
        return fmean(
            score for season in seasons[1:] for score in score_model(seasons, season, parameters)
        )

    best = SEARCH_START
    while (candidate := min(_list_neighbours(best), key=compute_mean_score)) != best:
        best = candidate
    return best, compute_mean_score(best)


def _list_neighbours(current: Parameters) -> list[Parameters]:
    return [
        current,
        *(replace(current, half_life_days=value) for value in (180, 270, 365)),
        *(replace(current, history_days=value) for value in (1095, 1825)),
        *(replace(current, prior_match_count=value) for value in (2, 4, 6)),
        *(replace(current, promoted_season_count=value) for value in (1, 2)),
        *(replace(current, promoted_attack=value) for value in (0.65, 0.75, 0.85)),
        *(replace(current, promoted_defence=value) for value in (1.15, 1.25, 1.35)),
    ]
