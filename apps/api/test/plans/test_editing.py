from datetime import timedelta

import pytest

from test.plans.plan_driver import PlanDriver
from test.support.api_user import get_refusal
from test.support.season_driver import A, B, C, F


def test_a_new_plan_lists_every_gameweek_with_the_fallback_off(plan):
    view = plan.get_view()

    assert [week["gameweek"] for week in view["items"]] == list(range(1, 11))
    assert (view["canPlan"], view["usesPlanFallback"], view["hasPlanned"]) == (True, False, False)


def test_saving_again_replaces_the_team(plan):
    plan.save(3, A)

    saved = plan.save(3, B)

    assert (saved["gameweek"], saved["teamId"], saved["clashes"]) == (3, B, [])
    assert saved["memberPlan"] == plan.get_view()
    assert plan.get_planned_teams() == {3: B}


def test_deleting_twice_clears_only_that_week(plan):
    plan.save(2, A)
    plan.save(3, B)
    plan.delete(2)

    assert plan.delete(2).json == plan.get_view()
    assert plan.get_planned_teams() == {3: B}


def test_a_team_planned_twice_is_saved_with_a_clash_in_both_weeks(plan):
    plan.save(2, A)

    assert plan.save(4, A)["clashes"] == [{"kind": "duplicate", "otherGameweek": 2}]
    assert plan.get_week(2)["clashes"] == [{"kind": "duplicate", "otherGameweek": 4}]


def test_a_used_team_is_saved_with_a_clash(game, season, plan):
    game.save_picks(1, Priya=A, Sam=A)
    season.play(1)

    assert plan.save(3, A)["clashes"] == [{"kind": "used", "otherGameweek": 1}]
    assert plan.get_view()["usedTeams"] == [{"teamId": A, "gameweek": 1}]
    assert plan.get_view()["teamUses"] == [
        {"teamId": A, "gameweek": 1, "cycleIndex": 0, "clashKind": "used"},
        {"teamId": A, "gameweek": 3, "cycleIndex": 0, "clashKind": "duplicate"},
    ]


def test_an_unlocked_pick_takes_precedence_over_the_plan_for_its_week(game, plan):
    plan.save(1, B)
    game.save_picks(1, Sam=A)

    assert plan.get_week(1)["pick"]["teamId"] == A
    assert plan.save(2, B)["clashes"] == []
    assert plan.save(3, A)["clashes"] == [{"kind": "used", "otherGameweek": 1}]


def test_a_postponement_gives_a_saved_plan_a_clash(season, plan):
    plan.save(3, A)

    season.postpone(3, A)

    assert plan.get_week(3)["clashes"] == [{"kind": "noFixture", "otherGameweek": None}]


def test_rule_2_5_a_plan_is_visible_only_to_its_owner(game, plan, create_user):
    plan.save(2, A)

    assert PlanDriver(game, "Priya").get_planned_teams() == {}
    assert create_user("Tom").request("GET", plan.path).status_code == 404


def test_a_plan_cannot_change_from_the_lock_on_even_if_the_job_has_not_run(season, clock, plan):
    plan.save(1, A)
    clock.set_time(season.get_lock_time(1))

    assert get_refusal(plan.put(1, B)) == (409, "plan_locked")
    assert get_refusal(plan.delete(1)) == (409, "plan_locked")


@pytest.mark.parametrize("gameweek", [0, 1, 11])
def test_a_gameweek_outside_the_game_is_refused(create_game, gameweek):
    plan = PlanDriver(create_game("Sam", startGameweek=2), "Sam")

    assert get_refusal(plan.put(gameweek, A)) == (409, "gameweek_not_open")


def test_an_unknown_team_is_refused(plan):
    assert get_refusal(plan.put(2, 999)) == (422, "unknown_team")


def test_a_fixture_of_another_gameweek_is_refused(plan):
    fixture_id = plan.save(1, A)["fixtureId"]

    assert get_refusal(plan.put(2, A, fixtureId=fixture_id)) == (409, "fixture_unavailable")


def test_an_eliminated_member_cannot_plan(game, season, plan):
    game.save_picks(1, Priya=A, Dan=A, Sam=F)
    season.play(1)

    assert get_refusal(plan.put(2, A)) == (409, "member_not_alive")
    assert (plan.get_view()["canPlan"], plan.get_view()["items"]) == (False, [])


def test_an_organiser_who_does_not_play_has_no_plan(create_game):
    plan = PlanDriver(create_game("Sam", isOrganiserPlaying=False), "Sam")

    assert get_refusal(plan.put(2, A)) == (403, "not_playing")


def test_rule_3_4_the_plan_stands_in_once_the_fallback_is_on(game, season, plan):
    plan.save(1, C)
    assert plan.enable_fallback()["usesPlanFallback"]

    season.lock(1)

    pick = game.find_pick("Sam", 1)
    assert (pick["teamId"], pick["source"]) == (C, "plan")


def test_rule_3_4_turning_the_fallback_on_after_the_lock_is_too_late(game, season, clock, plan):
    plan.save(1, C)
    clock.set_time(season.get_lock_time(1))

    plan.enable_fallback()

    assert game.find_pick("Sam", 1)["absence"] == "missed"


def test_the_planned_fixture_of_a_double_becomes_the_pick(game, season, feed, plan):
    brought_forward = feed.get_fixture(3, A)
    brought_forward.gameweek = 1
    brought_forward.kickoff = season.get_lock_time(2) - timedelta(days=3)
    season.run_job()
    fixture_id = plan.user.get_json("/fixtures?gameweek=1")["items"][-1]["id"]
    plan.save(1, A, fixtureId=fixture_id)
    plan.enable_fallback()

    season.lock(1)

    assert game.find_pick("Sam", 1)["fixtureId"] == fixture_id
