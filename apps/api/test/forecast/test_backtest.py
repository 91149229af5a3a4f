from dataclasses import replace
from datetime import date

import pytest
from click.testing import CliRunner

from stillin.forecast.accuracy import compute_ranked_probability_score, score_model
from stillin.forecast.backtest import run_backtest
from stillin.forecast.model import DEFAULT_PARAMETERS, Forecast
from stillin.forecast.survival import measure_survival
from stillin.history.parser import read_seasons
from stillin.rules.results import MatchResult
from test.support.history_files import build_history, write_history


@pytest.fixture
def history_directory(tmp_path):
    for start_year in (2021, 2022, 2023):
        write_history(tmp_path, start_year)
    return tmp_path


def invoke_backtest(history_directory, *options):
    return CliRunner().invoke(run_backtest, [str(history_directory), *options])


@pytest.mark.parametrize(("score", "expected"), [((1, 0), 0.145), ((1, 1), 0.145), ((0, 1), 0.445)])
def test_ranked_probability_score(score, expected):
    result = MatchResult(2024, date(2024, 8, 20), 1, 2, *score)

    assert compute_ranked_probability_score(Forecast(0.5, 0.3, 0.2), result) == pytest.approx(
        expected
    )


def test_a_match_is_forecast_without_the_results_of_its_own_date(history_directory):
    *earlier, season = read_seasons([history_directory])
    before = score_model([*earlier, season], season, DEFAULT_PARAMETERS)
    first_round = season.results_by_round["Matchday 1"]
    first_round[0] = replace(first_round[0], home_goals=9)

    after = score_model([*earlier, season], season, DEFAULT_PARAMETERS)

    assert after[:2] == before[:2]
    assert after[2] != before[2]


def test_suggest_survives_until_only_losing_teams_are_left(history_directory):
    seasons = read_seasons([history_directory])

    figures = measure_survival(seasons, seasons[-1], DEFAULT_PARAMETERS)

    assert figures.suggested[0] == 3
    assert figures.random[-1] == pytest.approx(0.5, abs=0.1)


def test_the_report_scores_held_out_seasons_and_plays_all(history_directory):
    accuracy, survival = invoke_backtest(history_directory).output.split("Mean rounds survived")

    assert "2023-24" in accuracy
    assert "2022-23" not in accuracy
    assert "2021-22 to 2023-24" in survival


def test_tuning_ignores_the_held_out_seasons(history_directory):
    before = invoke_backtest(history_directory, "--tune").output.splitlines()[:2]
    all_draws = build_history(2023)
    for match in all_draws["matches"]:
        match["score"] = [0, 0]
    write_history(history_directory, 2023, all_draws)

    assert before[0].startswith("Score on 2022-23")
    assert invoke_backtest(history_directory, "--tune").output.splitlines()[:2] == before


def test_a_directory_without_held_out_seasons_is_refused(history_directory):
    result = invoke_backtest(history_directory, "--first-test-year", "2024")

    assert result.exit_code == 1
    assert "found 3 and 0" in result.output
