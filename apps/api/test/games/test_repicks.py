"""docs/rules.md, rules 4.3 to 4.5.

Gameweek 1 locks at 11:30. A v F kicks off at 12:30, B v E at 15:00 and C v D at 17:30.
"""

from datetime import UTC, datetime, timedelta

import pytest

from test.support.api_user import get_refusal
from test.support.season_driver import A, B, C, D, E, F


def create_time(hour, minute=0):
    return datetime(2026, 8, 15, hour, minute, tzinfo=UTC)


def find_close_time(game, name="Ann"):
    repick = game.get_view(name)["repick"]
    return repick and datetime.fromisoformat(repick["closesAt"])


@pytest.fixture
def game(create_game):
    game = create_game("Ann", "Bob", "Cat", postponeRule="repick")
    game.save_picks(1, Ann=A, Bob=B, Cat=C)
    return game


def test_4_3_window_opens_at_the_lock_for_an_earlier_postponement(game, season):
    season.postpone(1, B)
    assert find_close_time(game, "Bob") is None

    season.lock(1)

    assert find_close_time(game, "Bob") == create_time(16, 30)
    assert game.list_notice_types("Bob") == ["pickPostponed", "gameStarted", "repickNeeded"]


@pytest.mark.parametrize(
    ("imported_at", "closes_at"),
    [
        (create_time(13), create_time(14)),
        (create_time(13, 1), create_time(16, 30)),
        (create_time(15, 30), create_time(16, 30)),
        (create_time(15, 31), None),
    ],
)
def test_4_3_window_lasts_an_hour_or_more(game, season, imported_at, closes_at):
    season.advance_to(imported_at)

    season.postpone(1, A)

    assert find_close_time(game) == closes_at


def test_4_3_window_passes_over_a_fixture_of_used_teams(game, season, feed):
    game.save_picks(1, Ann=C)
    season.play(1)
    game.save_picks(2, Ann=F, Bob=F, Cat=F)
    season.play(2, winners=[F])
    game.save_picks(3, Ann=A)
    # C v F returns in gameweek 7. It is brought forward to between A v C and D v B.
    brought_forward = feed.get_fixture(7, C)
    brought_forward.gameweek = 3
    brought_forward.kickoff = feed.get_fixture(3, A).kickoff + timedelta(hours=1.5)
    season.run_job()
    season.lock(3)

    season.postpone(3, A)

    assert find_close_time(game) == feed.get_fixture(3, D).kickoff - timedelta(hours=1)


def test_4_3_member_survives_if_no_fixture_is_left(game, season):
    season.advance_to(create_time(16))
    season.postpone(1, C)

    assert get_refusal(game.put_pick("Cat", 1, E)) == (409, "pick_locked")
    season.play(1)
    assert game.find_pick("Cat", 1)["verdict"] == "through"


def test_4_4_repick_needs_a_kickoff_more_than_an_hour_away(game, season):
    season.advance_to(create_time(13, 30))
    season.postpone(1, A)

    season.advance_to(create_time(13, 59))
    assert game.get_options("Ann", 1)[E]["ineligibility"] is None
    season.advance_to(create_time(14))
    assert game.get_options("Ann", 1)[E]["ineligibility"] == "kickoffTooSoon"
    assert get_refusal(game.put_pick("Ann", 1, E)) == (409, "team_unavailable")


def test_4_4_only_the_affected_member_can_repick(game, season):
    season.lock(1)
    season.postpone(1, A)

    assert get_refusal(game.put_pick("Bob", 1, D)) == (409, "pick_locked")


def test_4_4_repick_can_change_until_the_window_closes(game, season, clock):
    season.advance_to(create_time(13, 30))
    season.postpone(1, A)
    game.save_picks(1, Ann=E)

    clock.set_time(create_time(16, 29))
    assert game.put_pick("Ann", 1, D).json["source"] == "repick"
    clock.set_time(create_time(16, 30))
    assert get_refusal(game.put_pick("Ann", 1, C)) == (409, "pick_locked")


def test_4_4_repick_is_hidden_until_the_window_closes(game, season):
    season.lock(1)
    season.postpone(1, A)
    game.save_picks(1, Ann=D)

    def list_visible_picks():
        picks = game.get_round(1, "Bob")["picks"]
        return [(each["teamId"], each["outcome"]) for each in picks if each["displayName"] == "Ann"]

    assert list_visible_picks() == [(A, "void")]
    assert game.get_members("Bob")["Ann"]["teamIds"] == []
    season.advance_to(create_time(14))
    assert list_visible_picks() == [(D, "pending"), (A, "void")]


def test_4_4_repick_is_used_and_frees_the_replaced_team(game, season):
    season.lock(1)
    season.postpone(1, A)
    game.save_picks(1, Ann=C)

    season.play(1)

    options = game.get_options("Ann", 2)
    assert (options[C]["ineligibility"], options[A]["ineligibility"]) == ("used", None)


def test_4_4_postponed_repick_opens_another_window(game, season):
    season.lock(1)
    season.postpone(1, A)
    game.save_picks(1, Ann=E)
    season.advance_to(create_time(14, 30))

    season.postpone(1, E)

    assert find_close_time(game) == create_time(16, 30)
    game.save_picks(1, Ann=D)
    season.play(1)
    assert game.get_statuses()["Ann"] == "eliminated"


def test_4_4_team_of_a_later_locked_pick_cannot_be_repicked(game, season, feed):
    season.lock(1)
    game.save_picks(2, Ann=C)
    feed.get_fixture(1, C).kickoff += timedelta(days=9)
    season.lock(2)

    season.postpone(1, A)

    assert get_refusal(game.put_pick("Ann", 1, C)) == (409, "team_used")


def test_4_5_unused_window_assigns_the_first_team_still_available(game, season):
    season.advance_to(create_time(13, 30))
    season.postpone(1, A)

    season.play(1, winners=[D])

    pick = game.find_pick("Ann", 1)
    assert (pick["teamId"], pick["source"], pick["verdict"]) == (C, "auto", "out")
    assert "pickAssigned" in game.list_notice_types("Ann")


def test_4_5_member_survives_if_no_team_is_left_at_the_close(game, season):
    season.advance_to(create_time(13, 30))
    season.postpone(1, A)
    season.postpone(1, C)

    season.play(1)

    pick = game.find_pick("Ann", 1)
    assert (pick["teamId"], pick["outcome"], pick["verdict"]) == (A, "postponed", "through")


def test_5_1_open_window_delays_settlement(game, season, feed):
    feed.get_fixture(1, C).kickoff = create_time(22)
    season.advance_to(create_time(13, 30))
    season.postpone(1, A)
    season.postpone(1, C)
    season.set_result(1, B, 1, 0)

    season.advance_to(create_time(20, 59))
    assert game.get_round(1)["state"] == "locked"
    season.advance_to(create_time(21))
    assert game.get_round(1)["state"] == "settled"
