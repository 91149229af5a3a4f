"""Void rounds, shared wins, cancellations, handovers and rematches (rules 6.6 to 6.8)."""

from datetime import timedelta

import pytest

from test.support.api_user import get_refusal
from test.support.console_driver import REASON, list_names
from test.support.season_driver import A, B, C, F


@pytest.fixture
def request_rematch(console, season):
    body = {"joinDeadline": (season.get_lock_time(2) - timedelta(days=1)).isoformat()}
    return lambda: console.request("POST", "/rematch", body)


def test_void_round_undoes_eliminations_and_frees_teams(game, console, first_round):
    assert list_names(console.preview_ruling("voidRound", gameweek=1)["membersBackIn"]) == ["Dan"]

    console.post_ruling("/rounds/1/void")

    assert set(game.get_statuses().values()) == {"alive"}
    assert {pick["outcome"] for pick in game.get_round(1)["picks"]} == {"void"}
    assert game.get_options("Ann", 2)[A]["ineligibility"] is None
    assert game.list_notice_types("Bob")[-1] == "roundVoid"
    assert console.list_audit_details() == ["Ann voided gameweek 1."]


@pytest.mark.parametrize("game_input", [{"extraLives": 1}])
def test_void_round_returns_lost_lives_even_to_a_removed_member(game, console, first_round):
    console.set_status("Dan", "removed")

    console.post_ruling("/rounds/1/void")

    member = game.get_members()["Dan"]
    assert (member["status"], member["livesLeft"]) == ("removed", 1)


def test_void_round_erases_the_elimination_of_a_removed_member(game, console, first_round):
    console.set_status("Dan", "removed")

    console.post_ruling("/rounds/1/void")

    assert game.get_members()["Dan"]["eliminatedGameweek"] is None


def test_round_voided_before_settlement_eliminates_nobody(game, console, season):
    game.save_picks(1, Ann=A, Bob=F)
    season.lock(1)

    console.post_ruling("/rounds/1/void")
    season.play(1)

    assert set(game.get_statuses().values()) == {"alive"}


def test_void_final_round_reopens_the_game(game, console, finished_game):
    assert console.post_ruling("/rounds/1/void").json["state"] == "active"
    assert game.get_view()["aliveCount"] == 4


def test_round_cannot_be_voided_after_the_next_lock(console, season, finished_game):
    assert console.get_view()["voidableGameweek"] == 1
    season.lock(2)

    assert console.get_view()["voidableGameweek"] is None
    assert get_refusal(console.post_ruling("/rounds/1/void")) == (409, "round_not_voidable")


def test_shared_win_goes_to_those_alive(console, first_round):
    assert len(console.preview_ruling("sharedWin")["winners"]) == 3

    view = console.post_ruling("/shared-win").json

    assert (sorted(view["winnerNames"]), view["endNote"]) == (["Ann", "Bob", "Cat"], REASON)


def test_shared_win_needs_an_active_game_with_no_unsettled_round(game, console, season):
    assert get_refusal(console.post_ruling("/shared-win")) == (409, "game_not_active")
    game.save_picks(1, Ann=A, Bob=B, Cat=C)
    season.lock(1)

    assert console.get_view()["sharedWinRefusal"] == "round_unsettled"
    assert get_refusal(console.post_ruling("/shared-win")) == (409, "round_unsettled")


def test_cancelled_game_tells_members_and_takes_no_more_rulings(game, console, first_round):
    assert console.post_ruling("/cancel").json["state"] == "cancelled"

    assert game.list_notice_types("Bob")[-1] == "gameCancelled"
    assert get_refusal(console.set_status("Dan", "alive")) == (409, "game_over")
    assert get_refusal(console.override_outcome("Dan", 1, "win")) == (409, "game_over")
    assert get_refusal(console.post_ruling("/rounds/1/void")) == (409, "round_not_voidable")


def test_finished_game_cannot_be_cancelled(console, finished_game):
    assert get_refusal(console.post_ruling("/cancel")) == (409, "game_over")


def test_ruling_without_a_reason_is_refused(console, first_round):
    for path in ("/rounds/1/void", "/shared-win", "/cancel"):
        assert console.request("POST", path, {}).status_code == 422
    assert console.override_outcome("Dan", 1, "win", reason="").status_code == 422


def test_handover_swaps_the_roles_and_passes_on_the_notes(game, console):
    console.patch_member("Cat", organiserNote="Paid")

    view = console.hand_over("Bob").json

    assert (view["organiserName"], view["me"]["role"]) == ("Bob", "player")
    assert game.get_members("Bob")["Cat"]["organiserNote"] == "Paid"
    assert game.get_members("Ann")["Cat"]["organiserNote"] is None
    assert game.list_notice_types("Bob") == ["organiserChanged"]
    assert console.list_audit_details()[-1] == "Ann handed the game to Bob."


def test_handover_to_a_guest_or_a_removed_member_is_refused(game, console):
    console.add_guest("Grandad")
    console.set_status("Bob", "removed")

    for name in ("Grandad", "Bob"):
        assert get_refusal(console.hand_over(name)) == (409, "member_cannot_organise")
    expected_ids = {console.get_member_id(name) for name in ("Cat", "Dan")}
    assert set(console.get_view()["handoverMemberIds"]) == expected_ids


@pytest.mark.parametrize("game_input", [{"extraLives": 2, "drawRule": "survive"}])
def test_rematch_copies_the_rules_and_guests(game, console, season, request_rematch):
    console.add_guest("Grandad")
    console.add_guest("Removed guest")
    console.set_status("Removed guest", "removed")
    console.post_ruling("/cancel")
    season.lock(1)

    view = request_rematch().json

    assert (view["state"], view["extraLives"], view["drawRule"]) == ("open", 2, "survive")
    members = game.organiser.get_json(f"/games/{view['id']}/members")["items"]
    assert sorted(list_names(members)) == ["Ann", "Grandad"]


def test_old_member_is_invited_and_joins_with_one_call(game, finished_game, request_rematch):
    rematch_id = request_rematch().json["id"]

    views = [game.users["Bob"].request_json("POST", f"{game.path}/rematch/accept") for _ in "12"]

    assert [(view["id"], view["playerCount"]) for view in views] == [(rematch_id, 2)] * 2
    assert game.list_notice_types("Bob")[-1] == "rematchInvite"


def test_repeated_rematch_returns_the_same_game(game, finished_game, request_rematch):
    assert request_rematch().json["id"] == request_rematch().json["id"]
    assert game.list_notice_types("Bob").count("rematchInvite") == 1


def test_cancelled_rematch_can_be_replaced(game, console, finished_game, request_rematch):
    first_id = request_rematch().json["id"]
    assert not console.get_view()["canPlayAgain"]
    game.organiser.request_json("POST", f"/games/{first_id}/cancel", {"reason": REASON})

    assert request_rematch().json["id"] != first_id


def test_cancelled_rematch_is_not_offered(game, finished_game, request_rematch):
    bob, rematch_id = game.users["Bob"], request_rematch().json["id"]
    assert bob.get_json(f"{game.path}/rematch")["invite"]["refusal"] is None

    game.organiser.request_json("POST", f"/games/{rematch_id}/cancel", {"reason": REASON})

    assert bob.get_json(f"{game.path}/rematch") == {"invite": None}
    assert not any(item["joinCode"] for item in bob.get_json("/notifications")["items"])


def test_live_game_has_no_rematch(first_round, request_rematch):
    assert get_refusal(request_rematch()) == (409, "game_not_over")
