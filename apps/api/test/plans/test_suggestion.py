import pytest

from stillin.jobs.update_forecasts import update_forecasts
from test.plans.plan_driver import PlanDriver
from test.support.api_user import get_refusal
from test.support.season_driver import A, B, C, F


@pytest.fixture
def forecast(season, runtime, create_user):
    """The forecast that every fixture has before any result."""
    update_forecasts(runtime)
    return create_user("Tom").get_json("/fixtures/upcoming")["items"][0]["forecast"]


def test_suggest_proposes_the_next_weeks_and_saves_nothing(plan, forecast):
    suggestion = plan.get_suggestion(2)

    assert [(week["gameweek"], week["isSuggested"]) for week in suggestion["items"]] == [
        (1, True),
        (2, True),
    ]
    assert suggestion["survivalProbability"] == pytest.approx(forecast["homeWinProbability"] ** 2)
    assert plan.get_planned_teams() == {}


def test_suggest_prefers_the_team_with_the_best_results(create_game, season, runtime):
    season.set_result(1, C, 6, 0)
    season.play(1)
    update_forecasts(runtime)
    plan = PlanDriver(create_game("Sam", startGameweek=2), "Sam")

    assert plan.get_suggestion(1)["items"][0]["plan"]["teamId"] == C


def test_suggest_keeps_the_pick_and_the_weeks_that_the_member_set(game, plan, forecast):
    game.save_picks(1, Sam=F)
    plan.save(2, A)

    first, second, third = plan.get_suggestion(1)["items"]

    assert [week["isSuggested"] for week in (first, second, third)] == [False, False, True]
    assert first["survivalProbability"] == forecast["awayWinProbability"]
    assert second["plan"]["teamId"] == A
    assert third["plan"]["teamId"] not in (A, F)


def test_a_draw_counts_as_survival_under_that_rule(create_game, forecast):
    plan = PlanDriver(create_game("Sam", drawRule="survive"), "Sam")

    expected = 1 - forecast["awayWinProbability"]
    assert plan.get_suggestion(1)["survivalProbability"] == pytest.approx(expected)


def test_an_extra_life_absorbs_one_defeat(create_game, forecast):
    plan = PlanDriver(create_game("Sam", extraLives=1), "Sam")

    expected = 1 - (1 - forecast["homeWinProbability"]) ** 2
    assert plan.get_suggestion(2)["survivalProbability"] == pytest.approx(expected)


def test_a_lost_life_absorbs_nothing(create_game, season, forecast):
    plan = PlanDriver(create_game("Sam", "Dan", extraLives=1), "Sam")
    season.play(1)

    expected = forecast["homeWinProbability"]
    assert plan.get_suggestion(1)["survivalProbability"] == pytest.approx(expected)


def test_a_plan_with_an_unplayable_week_has_no_survival_chance(plan, forecast):
    plan.save(1, A)
    plan.save(2, A)

    assert plan.get_suggestion(1)["survivalProbability"] is None


def test_accepting_fills_only_the_empty_weeks(plan):
    plan.save(2, C)

    response = plan.accept((1, A), (2, B))

    assert response.json == plan.get_view()
    assert plan.get_planned_teams() == {1: A, 2: C}


def test_accepting_saves_nothing_if_one_week_has_locked(season, plan):
    season.lock(1)

    assert get_refusal(plan.accept((2, B), (1, A))) == (409, "plan_locked")
    assert plan.get_planned_teams() == {}


def test_accepting_refuses_a_repeated_gameweek(plan):
    assert get_refusal(plan.accept((2, A), (2, B))) == (422, "invalid_input")
