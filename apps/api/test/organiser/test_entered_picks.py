"""Picks and repicks that the organiser enters (rule 6.5)."""

import pytest

from test.support.api_user import get_refusal
from test.support.season_driver import A, B, C, D

with_repick_rule = pytest.mark.parametrize("game_input", [{"postponeRule": "repick"}])


@pytest.fixture
def repick_window(game, console, season):
    """Open a repick window for Bob, who lets the organiser pick for him."""
    console.allow_picks("Bob")
    game.save_picks(1, Ann=C, Bob=A)
    season.lock(1)
    season.postpone(1, A)


def test_entered_pick_is_marked_and_hidden_from_other_players(game, console):
    console.add_guest("Grandad")

    console.enter_pick("Grandad", 1, A)

    [pick] = game.get_round(1)["picks"]
    assert (pick["teamId"], pick["isEnteredByOrganiser"]) == (A, True)
    assert game.get_round(1, "Bob")["picks"] == []
    assert console.list_audit_details()[-1] == "Ann entered a pick for Grandad in gameweek 1."


def test_member_must_have_allowed_it(console):
    console.allow_picks("Bob")
    console.allow_picks("Bob", is_allowed=False)

    for response in (console.enter_pick("Bob", 1, A), console.request_options("Bob", 1)):
        assert get_refusal(response) == (409, "organiser_picks_not_allowed")


def test_member_is_told_and_their_change_is_hidden_and_final(game, console):
    console.allow_picks("Bob")
    console.enter_pick("Bob", 1, A)
    assert game.list_notice_types("Bob") == ["pickEntered"]

    game.save_picks(1, Bob=B)

    assert game.get_round(1)["picks"] == []
    assert get_refusal(console.enter_pick("Bob", 1, A)) == (409, "member_has_picked")


def test_organiser_can_change_an_entered_pick_until_the_lock(console, season, clock):
    console.add_guest("Grandad")
    console.enter_pick("Grandad", 1, A)
    assert console.enter_pick("Grandad", 1, B).json["teamId"] == B

    clock.set_time(season.get_lock_time(1))

    assert get_refusal(console.enter_pick("Grandad", 1, C)) == (409, "pick_locked")


def test_member_history_holds_entered_picks_and_no_hidden_ones(game, console, first_round):
    console.allow_picks("Bob")
    console.enter_pick("Bob", 2, A)
    path = f"/members/{console.get_member_id('Bob')}/picks"
    assert [pick["teamId"] for pick in console.request_json("GET", path)["items"]] == [A, B]

    game.save_picks(2, Bob=C)

    assert [pick["teamId"] for pick in console.request_json("GET", path)["items"]] == [B]


def test_options_are_those_of_the_member(console, first_round):
    console.allow_picks("Bob")

    items = console.request_options("Bob", 2).json["items"]

    assert [item["teamId"] for item in items if item["ineligibility"]] == [B]
    assert get_refusal(console.enter_pick("Bob", 2, B)) == (409, "team_used")


@with_repick_rule
def test_organiser_enters_a_repick(game, console, repick_window):
    assert console.request_options("Bob", 1).json["isRepick"]

    pick = console.enter_pick("Bob", 1, B).json

    assert (pick["source"], pick["isEnteredByOrganiser"]) == ("repick", True)
    assert game.get_round(1, "Cat")["hiddenMemberIds"] == [pick["memberId"]]
    assert console.list_audit_details() == ["Ann entered a repick for Bob in gameweek 1."]


@with_repick_rule
def test_refusals_do_not_depend_on_a_hidden_repick(game, console, repick_window):
    game.save_picks(1, Bob=D)

    for gameweek, code in ((1, "member_has_picked"), (2, "repick_hidden")):
        assert get_refusal(console.request_options("Bob", gameweek)) == (409, code)
        for team_id in (C, D):
            assert get_refusal(console.enter_pick("Bob", gameweek, team_id)) == (409, code)
