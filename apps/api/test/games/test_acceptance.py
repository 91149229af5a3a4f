"""A whole game through the API, from its creation to a winner."""

import re
from datetime import timedelta

from test.support.api_user import get_refusal
from test.support.season_driver import A, B, C, F


def test_created_game_is_open_on_home_with_a_six_character_code(create_game):
    game = create_game("Ann")

    [card] = game.organiser.get_json("/games")["items"]

    assert card["state"] == "open"
    assert re.fullmatch(r"\w{6}", card["joinCode"])


def test_joined_user_is_listed_as_alive(create_game):
    assert create_game("Ann", "Bob").get_statuses() == {"Ann": "alive", "Bob": "alive"}


def test_game_with_two_players_starts_and_notifies_them(create_game, season):
    game = create_game("Ann", "Bob")

    season.advance_to(game.deadline)

    assert game.list_notice_types("Bob") == ["gameStarted"]
    assert game.get_view()["state"] == "active"


def test_game_with_one_player_is_cancelled(create_game, season):
    game = create_game("Ann")

    season.advance_to(game.deadline)

    assert game.list_notice_types("Ann") == ["gameCancelled"]
    assert game.get_view()["state"] == "cancelled"


def test_used_team_is_blocked_in_the_next_gameweek(create_game, season):
    game = create_game("Ann", "Bob")
    game.save_picks(1, Ann=A, Bob=B)
    season.play(1)

    assert game.get_options("Ann", 2)[A]["ineligibility"] == "used"
    assert get_refusal(game.put_pick("Ann", 2, A)) == (409, "team_used")


def test_pick_cannot_change_after_the_lock(create_game, season, clock):
    game = create_game("Ann", "Bob")
    game.save_picks(1, Ann=A)
    clock.set_time(season.get_lock_time(1) + timedelta(minutes=1))

    assert get_refusal(game.put_pick("Ann", 1, B)) == (409, "pick_locked")
    assert game.find_pick("Ann", 1)["teamId"] == A


def test_home_picker_wins_when_the_away_picker_loses(create_game, season):
    game = create_game("Ann", "Bob")
    game.save_picks(1, Ann=A, Bob=F)

    season.play(1, winners=[A])

    view = game.get_view()
    assert game.get_statuses() == {"Ann": "winner", "Bob": "eliminated"}
    assert (view["state"], view["winnerIds"]) == ("finished", [view["me"]["memberId"]])


def test_postponed_pick_survives_by_default(create_game, season):
    game = create_game("Ann", "Bob")
    game.save_picks(1, Ann=B, Bob=C)
    season.postpone(1, B)

    season.play(1)

    assert game.get_statuses()["Ann"] == "alive"
    assert game.find_pick("Ann", 1)["outcome"] == "postponed"


def test_member_with_no_pick_is_eliminated(create_game, season):
    game = create_game("Ann", "Bob", "Cat")
    game.save_picks(1, Ann=A, Bob=B)

    season.play(1)

    member = game.get_members()["Cat"]
    assert (member["status"], member["eliminatedGameweek"]) == ("eliminated", 1)


def test_history_counts_who_entered_and_went_out(create_game, season):
    game = create_game("Ann", "Bob", "Cat")
    game.save_picks(1, Ann=A, Bob=B, Cat=F)
    season.play(1)

    [summary] = game.organiser.get_json(f"{game.path}/rounds")["items"]

    assert (summary["enteredCount"], summary["outCount"]) == (3, 1)
