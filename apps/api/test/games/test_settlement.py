"""docs/rules.md, rules 5.1 to 5.5."""

from datetime import timedelta

import pytest

from test.support.season_driver import A, B, C, D, E, F


def test_5_1_round_waits_for_every_fixture(create_game, season):
    game = create_game("Ann", "Bob")
    game.save_picks(1, Ann=A, Bob=F)
    season.lock(1)
    season.set_result(1, A, 1, 0)
    season.set_result(1, B, 1, 0)

    season.advance_to(season.get_lock_time(1) + timedelta(days=3))

    assert game.get_statuses() == {"Ann": "alive", "Bob": "alive"}
    assert game.get_round(1)["isOverdue"] is True


def test_5_1_round_waits_for_the_earlier_round(create_game, season):
    game = create_game("Ann", "Bob")
    game.save_picks(1, Ann=A, Bob=F)
    season.lock(1)
    game.save_picks(2, Ann=E, Bob=C)

    season.play(2)
    assert game.get_view()["unsettledGameweeks"] == [1, 2]
    season.play(1)
    assert game.get_statuses() == {"Ann": "winner", "Bob": "eliminated"}


@pytest.mark.parametrize(("rule", "status"), [("survive", "alive"), ("eliminate", "eliminated")])
def test_5_1_draw_follows_the_draw_rule(create_game, season, rule, status):
    game = create_game("Ann", "Bob", "Cat", drawRule=rule)
    game.save_picks(1, Ann=A, Bob=B, Cat=C)

    season.play(1, draws=[A])

    assert game.get_statuses()["Ann"] == status


def test_5_2_live_score_shows_as_it_stands_and_changes_no_status(create_game, season, feed):
    game = create_game("Ann", "Bob")
    game.save_picks(1, Ann=A, Bob=B)
    fixture = feed.get_fixture(1, A)
    fixture.score = (0, 1)

    season.advance_to(fixture.kickoff + timedelta(minutes=30))

    names = ("outcome", "verdict", "provisionalOutcome", "provisionalVerdict")
    assert [[each[name] for name in names] for each in game.get_round(1)["picks"]] == [
        ["pending", None, "loss", "out"],
        ["pending", None, "pending", None],
    ]
    assert game.get_statuses()["Ann"] == "alive"


def test_5_2_nobody_is_provisionally_out_when_everyone_is_losing(create_game, season, feed):
    game = create_game("Ann", "Bob")
    game.save_picks(1, Ann=A, Bob=A)
    fixture = feed.get_fixture(1, A)
    fixture.score = (0, 1)

    season.advance_to(fixture.kickoff + timedelta(minutes=30))

    assert [each["provisionalVerdict"] for each in game.get_round(1)["picks"]] == ["allOut"] * 2


def test_5_3_reinstated_members_keep_their_used_teams(create_game, season):
    game = create_game("Ann", "Bob")
    game.save_picks(1, Ann=F, Bob=E)

    season.play(1)

    assert game.get_statuses() == {"Ann": "alive", "Bob": "alive"}
    assert game.get_options("Ann", 2)[F]["ineligibility"] == "used"


def test_5_3_shared_win_goes_to_those_who_entered_the_round(create_game, season):
    game = create_game("Ann", "Bob", "Cat", allOutRule="sharedWin")
    game.save_picks(1, Ann=A, Bob=B, Cat=D)
    season.play(1)
    game.save_picks(2, Ann=F)

    season.play(2)

    assert game.get_statuses() == {"Ann": "winner", "Bob": "winner", "Cat": "eliminated"}
    assert game.get_view()["endReason"] == "allOut"


def test_5_4_members_alive_at_the_end_of_the_season_share_the_win(create_game, season):
    game = create_game("Ann", "Bob", startGameweek=10)
    game.save_picks(10, Ann=A, Bob=A)

    season.play(10, winners=[A])

    assert game.get_statuses() == {"Ann": "winner", "Bob": "winner"}
    assert game.get_view()["endReason"] == "seasonEnd"


def test_5_4_season_waits_for_an_undated_fixture(create_game, season, clock):
    game = create_game("Ann", "Bob", startGameweek=10)
    fixture = season.postpone(9, A)
    season.play(10)
    season.advance_to(clock.now() + timedelta(days=15))
    assert game.get_view()["state"] == "active"
    fixture.gameweek, fixture.kickoff = 11, clock.now() + timedelta(days=2)

    season.run_job()

    assert game.get_view()["nextRound"]["gameweek"] == 11


def test_5_4_season_ends_14_days_after_gameweek_38(create_game, season, feed, clock):
    for fixture in feed.list_fixtures(10):
        fixture.gameweek = 38
    season.postpone(9, A)
    game = create_game("Ann", "Bob", startGameweek=38)
    season.play(38)
    end_time = clock.now() + timedelta(days=14)

    season.advance_to(end_time - timedelta(minutes=1))
    assert game.get_view()["state"] == "active"
    season.advance_to(end_time)
    assert game.get_view()["endReason"] == "seasonEnd"


def test_5_5_each_kind_of_failure_takes_a_life(create_game, season):
    game = create_game("Ann", "Bob", "Cat", "Dan", "Eve", extraLives=1, postponeRule="eliminate")
    game.save_picks(1, Ann=A, Bob=F, Cat=B, Dan=C)
    season.postpone(1, C)

    season.play(1, draws=[B])

    members = game.get_members().values()
    assert [member["livesLeft"] for member in members] == [1, 0, 0, 0, 0]
    assert {member["status"] for member in members} == {"alive"}


def test_5_5_member_with_a_life_outlasts_one_without(create_game, season):
    game = create_game("Ann", "Bob", extraLives=1)
    game.save_picks(1, Ann=A, Bob=F)
    season.play(1)

    season.play(2)

    assert game.get_statuses() == {"Ann": "winner", "Bob": "eliminated"}
