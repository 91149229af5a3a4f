"""Overrides (rule 6.2) and late corrections (rule 5.6)."""

import pytest

from test.support.api_user import get_refusal
from test.support.console_driver import list_names
from test.support.season_driver import A, B, C, D, E, F


@pytest.fixture
def second_round(game, season, first_round):
    game.save_picks(2, Ann=C, Bob=A, Cat=D)
    season.play(2)


@pytest.fixture
def late_correction(season, second_round):
    """Cat's win with C in gameweek 1 turns out to have been a loss."""
    season.set_result(1, C, 0, 1)
    season.run_job()


def test_override_to_a_win_brings_the_member_back_with_byes(game, console, second_round):
    console.override_outcome("Dan", 1, "win")

    pick = game.find_pick("Dan", 1)
    assert (pick["outcome"], pick["isOverridden"]) == ("win", True)
    assert game.get_statuses()["Dan"] == "alive"
    assert console.list_audit_details() == [
        "Ann changed Dan’s gameweek 1 result to a win. Dan is in, with 1 bye."
    ]
    assert game.list_notice_types("Dan")[-1] == "outcomeOverridden"


def test_override_that_eliminates_voids_later_picks(game, console, second_round):
    game.save_picks(3, Bob=D)

    console.override_outcome("Bob", 1, "loss")

    assert game.get_members()["Bob"]["eliminatedGameweek"] == 1
    assert [game.find_pick("Bob", number)["outcome"] for number in (2, 3)] == ["void", "void"]


def test_reversed_override_restores_later_picks(game, console, second_round):
    console.override_outcome("Bob", 1, "loss")
    console.override_outcome("Bob", 1, "win")

    assert game.get_members()["Bob"]["teamIds"] == [B, A]
    assert game.find_pick("Bob", 2)["outcome"] == "win"


def test_named_team_replaces_a_missing_pick_and_counts_as_used(game, console, season):
    game.save_picks(1, Ann=A, Bob=B)
    season.play(1)

    console.override_outcome("Cat", 1, "win", teamId=C)

    assert game.get_options("Cat", 2)[C]["ineligibility"] == "used"
    assert "result to a win with Team C." in console.list_audit_details()[0]


def test_named_team_clears_an_unlocked_pick_of_that_team(game, console, first_round):
    game.save_picks(2, Bob=A)

    console.override_outcome("Bob", 1, "win", teamId=A)

    assert game.find_pick("Bob", 2) is None
    assert game.list_notice_types("Bob")[-1] == "pickCleared"
    assert game.get_options("Bob", 2)[B]["ineligibility"] is None


def test_named_team_must_be_unused_and_known(console, second_round):
    assert get_refusal(console.override_outcome("Bob", 2, "win", teamId=B)) == (409, "team_used")
    assert get_refusal(console.override_outcome("Bob", 2, "win", teamId=9)) == (422, "unknown_team")


def test_override_to_void_is_a_bye_that_frees_the_team(game, console, first_round):
    console.override_outcome("Dan", 1, "void")

    assert game.find_pick("Dan", 1)["absence"] == "bye"
    assert game.get_options("Dan", 2)[F]["ineligibility"] is None


@pytest.mark.parametrize("game_input", [{"extraLives": 1}])
def test_override_takes_and_returns_extra_lives(game, console, first_round):
    console.override_outcome("Dan", 1, "win")
    console.override_outcome("Bob", 1, "draw")

    members = game.get_members()
    assert (members["Dan"]["livesLeft"], members["Bob"]["livesLeft"]) == (1, 0)
    assert members["Bob"]["status"] == "alive"


def test_override_reopens_a_finished_game(game, console, finished_game):
    console.override_outcome("Bob", 1, "win")

    assert game.get_view()["state"] == "active"
    assert game.list_notice_types("Cat")[-1] == "gameReopened"


def test_override_of_the_only_winner_to_a_loss_is_refused(console, finished_game):
    assert get_refusal(console.override_outcome("Ann", 1, "loss")) == (409, "nobody_alive")


def test_override_of_own_outcome_is_marked(console, first_round):
    console.override_outcome("Ann", 1, "postponed")

    [entry] = console.list_audit_entries()
    assert entry["affectsActor"]
    assert entry["detail"].startswith("Ann changed their own gameweek 1 result to postponed.")


def test_override_needs_a_settled_round_that_the_member_played(console, season, second_round):
    season.lock(3)

    assert get_refusal(console.override_outcome("Bob", 3, "win")) == (409, "round_not_settled")
    assert get_refusal(console.override_outcome("Dan", 2, "win")) == (409, "member_not_in_round")


def test_override_survives_an_automatic_correction(game, console, season):
    game.save_picks(1, Ann=A, Bob=B, Cat=E, Dan=E)
    season.play(1)
    console.override_outcome("Dan", 1, "win")

    season.set_result(1, B, 1, 1)
    season.run_job()

    assert game.get_statuses() == {
        "Ann": "alive",
        "Bob": "eliminated",
        "Cat": "eliminated",
        "Dan": "alive",
    }
    assert console.list_audit_details()[-1] == (
        "A result was corrected (Team B 1–1 Team E), so gameweek 1 was settled again."
        " It affects Bob and Cat."
    )


def test_late_correction_changes_nothing_until_it_is_applied(game, console, late_correction):
    assert game.get_statuses()["Cat"] == "alive"
    assert console.get_view()["pendingCorrectionGameweeks"] == [1]
    assert list_names(console.preview_ruling("correction", gameweek=1)["membersOut"]) == ["Cat"]

    console.request_json("POST", "/rounds/1/correction", {})

    assert game.get_members()["Cat"]["eliminatedGameweek"] == 1
    assert game.list_notice_types("Bob")[-1] == "resultCorrected"
    assert console.list_audit_details() == [
        "Ann applied a corrected result (Team C 0–1 Team D) to gameweek 1. It affects Cat."
    ]
    assert get_refusal(console.post_ruling("/rounds/1/correction")) == (409, "no_correction")


def test_override_of_the_affected_member_resolves_a_correction(console, late_correction):
    console.override_outcome("Cat", 1, "win")

    assert console.get_view()["pendingCorrectionGameweeks"] == []


def test_removal_of_the_affected_member_resolves_a_correction(console, late_correction):
    console.set_status("Cat", "removed")

    assert console.get_view()["pendingCorrectionGameweeks"] == []


def test_correction_that_ends_the_game_sooner_voids_later_picks(game, console, late_correction):
    console.set_status("Bob", "removed")

    view = console.request_json("POST", "/rounds/1/correction", {})

    assert view["winnerNames"] == ["Ann"]
    members = game.get_members()
    assert (members["Ann"]["teamIds"], members["Bob"]["teamIds"]) == ([A], [B])
