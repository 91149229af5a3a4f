from dataclasses import astuple
from datetime import date, timedelta

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from stillin.forecast.model import SeasonModel
from stillin.rules.results import MatchResult

TODAY = date(2026, 8, 10)
TEAM_IDS = [1, 2, 3, 4]


def create_result(home_team_id, away_team_id, score, age_days=100, start_year=2025):
    played_on = TODAY - timedelta(days=age_days)
    return MatchResult(start_year, played_on, home_team_id, away_team_id, *score)


def fit_ratings(*results):
    return SeasonModel(results, 2026, TEAM_IDS).fit_ratings(TODAY)


def test_with_no_results_the_forecast_is_the_home_advantage_alone():
    forecast = fit_ratings().predict_match(1, 2)

    assert astuple(forecast) == pytest.approx((0.45, 0.25, 0.29), abs=0.01)


def test_a_team_that_won_is_more_likely_to_win():
    ratings = fit_ratings(create_result(1, 2, (3, 0)), create_result(2, 1, (0, 3)))

    forecast = ratings.predict_match(2, 1)
    assert forecast.away_win_probability > forecast.home_win_probability


def test_a_recent_result_outweighs_an_old_one():
    ratings = fit_ratings(create_result(1, 2, (3, 0), 90), create_result(2, 1, (3, 0), 350))

    assert ratings.attack[1] > ratings.attack[2]


def test_a_later_result_does_not_affect_the_fit():
    assert fit_ratings(create_result(1, 2, (5, 0), -1, start_year=2026)) == fit_ratings()


def test_a_team_absent_from_the_previous_season_starts_below_average():
    ratings = fit_ratings(create_result(1, 2, (1, 1)))

    assert ratings.attack[3] < 1 < ratings.defence[3]


def test_the_fit_recovers_the_mean_scores_of_many_matches():
    results = [create_result(1, 2, (3, 1), 1), create_result(2, 1, (1, 3), 1)] * 500

    ratings = fit_ratings(*results)

    assert ratings.home_goals * ratings.attack[1] * ratings.defence[2] == pytest.approx(3, abs=0.05)
    assert ratings.away_goals * ratings.attack[2] * ratings.defence[1] == pytest.approx(1, abs=0.05)


@settings(derandomize=True, max_examples=50, deadline=None)
@given(
    st.lists(
        st.tuples(st.permutations(TEAM_IDS), st.tuples(st.integers(0, 99), st.integers(0, 99))),
        max_size=20,
    )
)
def test_any_results_give_a_probability_distribution(matches):
    ratings = fit_ratings(*(create_result(order[0], order[1], score) for order, score in matches))

    probabilities = astuple(ratings.predict_match(1, 2))

    assert sum(probabilities) == pytest.approx(1)
    assert all(0 <= probability <= 1 for probability in probabilities)
