"""The status switch and the note (rules 6.1, 6.3 and 6.4)."""

import pytest

from test.support.api_user import get_refusal
from test.support.console_driver import REASON, list_names
from test.support.season_driver import A, B, C, D, E


def test_eliminated_player_is_put_back_in_and_the_log_shows_it(game, console, first_round):
    response = console.set_status("Dan", "alive")

    assert (response.json["status"], response.json["eliminatedGameweek"]) == ("alive", None)
    [entry] = console.list_audit_entries(viewer="Bob")
    assert entry["detail"] == f"Ann put Dan back in. Reason: “{REASON}”"
    assert entry["reason"] == REASON
    assert (entry["actorId"], entry["affectsActor"]) == (game.organiser.id, False)
    assert [each["text"] for each in entry["segments"] if each["isName"]] == ["Ann", "Dan"]
    assert game.list_notice_types("Dan")[-1] == "statusChanged"
    assert game.get_view("Dan")["me"]["statusReason"] == REASON


def test_finished_game_reopens_for_a_reinstated_player(game, console, season, finished_game):
    preview = console.preview_ruling("status", "Bob", status="alive")
    assert (preview["isReopening"], list_names(preview["membersBackIn"])) == (True, ["Bob"])

    console.set_status("Bob", "alive")

    view = game.get_view()
    assert (view["state"], view["winnerIds"], view["nextRound"]["gameweek"]) == ("active", [], 2)
    assert console.list_audit_details() == ["Ann put Bob back in."]
    game.save_picks(2, Ann=E, Bob=C)
    season.play(2)
    assert game.get_view()["winnerNames"] == ["Bob"]


def test_reopened_game_skips_gameweeks_that_locked_meanwhile(game, console, season, finished_game):
    season.play(2)
    season.lock(3)

    console.set_status("Bob", "alive")

    assert game.get_view()["nextRound"]["gameweek"] == 4
    assert game.get_view()["aliveCount"] == 2


def test_rounds_that_locked_while_out_are_counted_as_byes(game, console, season, first_round):
    game.save_picks(2, Ann=C, Bob=A, Cat=D)
    season.play(2)
    game.save_picks(3, Ann=D, Bob=D, Cat=A)
    season.lock(3)

    assert console.preview_ruling("status", "Dan", status="alive")["byeCount"] == 2
    console.set_status("Dan", "alive")
    season.play(3)

    assert console.list_audit_details() == ["Ann put Dan back in, with 2 byes."]
    assert [game.find_pick("Dan", number)["absence"] for number in (2, 3)] == ["bye", "bye"]
    assert game.get_statuses()["Dan"] == "alive"


def test_reinstating_restores_an_unlocked_void_pick(game, console, first_round):
    game.save_picks(2, Bob=A)
    console.set_status("Bob", "eliminated")
    assert game.find_pick("Bob", 2)["outcome"] == "void"

    console.set_status("Bob", "alive")

    assert game.find_pick("Bob", 2)["outcome"] == "pending"


def test_elimination_and_reinstatement_do_not_undo_a_locked_pick(game, console, season):
    game.save_picks(1, Ann=A, Bob=B, Cat=C, Dan=D)
    season.lock(1)

    console.set_status("Dan", "eliminated")
    console.set_status("Dan", "alive")
    season.play(1)

    assert game.get_statuses()["Dan"] == "eliminated"


def test_last_member_alive_wins(game, console, first_round):
    console.set_status("Ann", "eliminated")
    preview = console.preview_ruling("status", "Bob", status="removed")

    console.set_status("Bob", "removed")

    assert (preview["state"], list_names(preview["winners"])) == ("finished", ["Cat"])
    assert game.get_view()["winnerNames"] == ["Cat"]
    assert console.list_audit_details() == [
        "Ann marked themselves as out.",
        "Ann removed Bob from the game. Cat wins.",
    ]


def test_change_that_makes_the_organiser_the_winner_is_marked(console, first_round):
    console.set_status("Bob", "eliminated")
    console.set_status("Cat", "eliminated")

    assert [entry["affectsActor"] for entry in console.list_audit_entries()] == [False, True]


def test_change_that_leaves_nobody_alive_is_refused(game, console, finished_game):
    assert console.preview_ruling("status", "Ann", status="removed")["refusal"] == "nobody_alive"
    assert get_refusal(console.set_status("Ann", "eliminated")) == (409, "nobody_alive")
    assert (game.get_statuses()["Ann"], console.list_audit_entries()) == ("winner", [])


def test_removing_an_eliminated_player_leaves_the_game_finished(game, console, finished_game):
    console.set_status("Bob", "removed")

    assert game.get_view()["winnerNames"] == ["Ann"]
    assert game.list_notice_types("Cat").count("gameFinished") == 1


def test_winner_set_to_alive_is_unchanged(game, console, finished_game):
    assert console.set_status("Ann", "alive").json["status"] == "winner"
    assert console.list_audit_entries() == []


def test_removed_member_is_told_and_cannot_rejoin(game, console):
    console.set_status("Bob", "removed")

    response = game.users["Bob"].request("POST", f"/invites/{game.join_code}/accept")
    assert get_refusal(response) == (409, "member_removed")
    assert game.list_notice_types("Bob") == ["statusChanged"]


def test_removed_member_cannot_return_to_a_full_game(console, add_guests):
    console.set_status("Bob", "removed")
    add_guests(97)

    assert get_refusal(console.set_status("Bob", "alive")) == (409, "game_full")


def test_member_of_an_open_game_cannot_be_eliminated(console):
    assert get_refusal(console.set_status("Bob", "eliminated")) == (409, "game_not_started")


def test_deleted_account_cannot_be_reinstated_or_noted(game, console, first_round):
    game.users["Dan"].request_json("DELETE", "/me")

    for response in (
        console.set_status("Former player", "alive"),
        console.override_outcome("Former player", 1, "win"),
        console.patch_member("Former player", organiserNote="This was Dan"),
    ):
        assert get_refusal(response) == (409, "account_deleted")


def test_invalid_update_names_its_field(console):
    for body, field in (
        ({"status": "removed"}, "reason"),
        ({"status": "removed", "reason": " \t"}, "reason"),
        ({"status": "winner", "reason": REASON}, "status"),
        ({}, "status"),
        ({"organiserNote": "x" * 501}, "organiserNote"),
        ({"organiserNote": "\0"}, "organiserNote"),
    ):
        response = console.patch_member("Bob", **body)
        assert (response.status_code, list(response.json["error"]["fields"])) == (422, [field])


def test_member_of_another_game_is_not_found(console, create_game):
    member_id = create_game("Eve").get_members()["Eve"]["id"]

    response = console.request("PATCH", f"/members/{member_id}", {"organiserNote": "Paid"})

    assert get_refusal(response) == (404, "member_not_found")


def test_note_is_private_and_logged_without_its_text(game, console):
    assert console.patch_member("Bob", organiserNote=" Paid ").json["organiserNote"] == "Paid"

    assert game.get_members("Bob")["Bob"]["organiserNote"] is None
    [entry] = console.list_audit_entries()
    assert (entry["detail"], entry["reason"]) == ("Ann edited the private note on Bob.", None)


@pytest.mark.parametrize("empty_note", [None, ""])
def test_empty_note_erases_it(console, empty_note):
    console.patch_member("Bob", organiserNote="Paid")

    assert console.patch_member("Bob", organiserNote=empty_note).json["organiserNote"] is None


@pytest.mark.parametrize("game_input", [{"isOrganiserPlaying": False}])
def test_organiser_who_does_not_play_runs_the_game_and_hands_it_over(game, console, season):
    game.save_picks(1, Bob=B, Cat=E, Dan=E)
    season.play(1)

    console.set_status("Cat", "alive")
    view = console.hand_over("Bob").json

    assert (view["state"], view["aliveCount"], view["me"]["isPlaying"]) == ("active", 2, False)
    assert console.list_audit_details() == ["Ann put Cat back in.", "Ann handed the game to Bob."]
