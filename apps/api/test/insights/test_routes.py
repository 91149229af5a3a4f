from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest

from stillin.jobs.update_forecasts import update_forecasts
from test.support.api_user import get_refusal
from test.support.season_driver import A, B, C, D, E, F


@pytest.fixture
def user(create_user):
    return create_user("Sam")


@pytest.fixture
def get_json(season, runtime, user):
    """Return a function that runs the forecast job and then reads a path."""

    def get(path):
        update_forecasts(runtime)
        return user.get_json(path)

    return get


@pytest.fixture
def get_insights(get_json):
    """Return a function that gets the insights of a gameweek's first fixture."""

    def get(gameweek):
        fixture = get_json(f"/fixtures?gameweek={gameweek}")["items"][0]
        return get_json(f"/fixtures/{fixture['id']}/insights")

    return get


def test_every_fixture_has_a_forecast_before_any_result(get_json):
    items = get_json("/fixtures/upcoming")["items"]

    assert [sum(item["forecast"].values()) for item in items] == pytest.approx([1] * 30)


def test_the_table_is_in_name_order_before_any_result(get_json):
    items = get_json("/table")["items"]

    assert [(item["position"], item["teamId"]) for item in items] == list(
        enumerate([A, B, C, D, E, F], start=1)
    )
    assert {(item["played"], item["form"], item["homeRecord"]) for item in items} == {
        (0, "", "0W 0D 0L")
    }


def test_insights_show_both_teams_after_results(season, get_insights):
    season.play(1, winners=[A], draws=[B])

    insights = get_insights(2)

    home, away = insights["home"], insights["away"]
    assert (home["teamId"], home["position"], home["form"], home["points"]) == (A, 1, "W", 3)
    assert (away["teamId"], away["form"], away["homeRecord"]) == (B, "D", "0W 1D 0L")
    assert home["recentResults"] == [
        {"playedOn": "2026-08-15", "homeTeamId": A, "awayTeamId": F, "homeGoals": 2, "awayGoals": 1}
    ]


def test_head_to_head_counts_from_the_view_of_this_fixture(season, get_insights):
    season.play(1, winners=[A])

    assert get_insights(6)["headToHead"]["awayTeamWinCount"] == 1


def test_a_fixture_is_not_part_of_its_own_head_to_head(season, get_insights):
    season.play(1)

    assert get_insights(1)["headToHead"]["matches"] == []


def test_a_live_score_is_not_a_result(season, feed, get_json):
    feed.get_fixture(1, A).score = (3, 0)
    season.advance_to(feed.get_fixture(1, A).kickoff + timedelta(minutes=50))

    assert get_json("/table")["resultCount"] == 0


def test_a_finished_fixture_keeps_its_forecast_from_before_the_result(season, get_insights):
    before = get_insights(1)["forecast"]

    season.play(1)

    assert get_insights(1)["forecast"] == before


def test_a_fixture_that_finished_before_any_forecast_has_none(season, get_insights):
    season.play(1)

    assert get_insights(1)["forecast"] is None


def test_a_postponed_fixture_still_has_insights(season, get_insights):
    season.postpone(2, A)

    insights = get_insights(2)

    assert (insights["fixture"]["status"], insights["fixture"]["kickoff"]) == ("postponed", None)
    assert insights["forecast"] is not None


def test_upcoming_fixtures_leave_out_played_and_postponed_ones(season, get_json):
    season.play(1)
    season.postpone(2, A)

    gameweeks = [item["gameweek"] for item in get_json("/fixtures/upcoming")["items"]]

    assert gameweeks[:3] == [2, 2, 3]


def test_the_cache_is_recomputed_only_after_a_change(season, clock, get_json):
    fetched_at = get_json("/table")["fetchedAt"]
    season.advance_to(clock.now() + timedelta(hours=1))
    assert get_json("/table")["fetchedAt"] == fetched_at

    season.play(1)

    assert get_json("/table")["fetchedAt"] > fetched_at


def test_concurrent_workers_compute_a_new_season_without_conflict(season, runtime, user):
    with ThreadPoolExecutor(max_workers=4) as executor:
        list(executor.map(update_forecasts, [runtime] * 4))

    assert len(user.get_json("/table")["items"]) == 6


def test_insights_are_not_ready_before_any_import(user):
    assert get_refusal(user.request("GET", "/table")) == (409, "insights_not_ready")


def test_a_new_season_has_insights_before_the_job_runs(season, user):
    assert len(user.get_json("/fixtures/upcoming")["items"]) == 30


@pytest.mark.parametrize(
    ("path", "expected_code"),
    [
        ("/fixtures/999999999/insights", "fixture_not_found"),
        ("/table?seasonId=999999999", "season_not_found"),
    ],
)
def test_an_unknown_id_is_not_found(season, user, path, expected_code):
    assert get_refusal(user.request("GET", path)) == (404, expected_code)
