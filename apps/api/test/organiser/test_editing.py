"""Edits, the join code, announcements and reminders."""

from datetime import timedelta

import pytest

from test.support.api_user import get_refusal
from test.support.season_driver import A, B


def test_edit_is_saved_logged_and_told_to_the_members(game, console):
    view = console.request_json("PATCH", "", {"name": "Family Cup", "drawRule": "survive"})

    assert (view["name"], view["drawRule"], view["extraLives"]) == ("Family Cup", "survive", 0)
    assert console.list_audit_details() == ["Ann changed the name and the draw rule."]
    assert (game.list_notice_types("Bob"), game.list_notice_types("Ann")) == (["gameEdited"], [])


def test_game_starts_at_its_new_deadline(game, console, season):
    deadline = game.deadline - timedelta(days=1)
    console.request_json("PATCH", "", {"joinDeadline": deadline.isoformat()})

    season.advance_to(deadline)

    assert game.list_notice_types("Bob")[-1] == "gameStarted"


def test_later_first_gameweek_voids_the_picks_made_so_far(game, console, season):
    game.save_picks(1, Bob=A)
    body = {"joinDeadline": (game.deadline + timedelta(weeks=1)).isoformat()}
    assert get_refusal(console.request("PATCH", "", body)) == (422, "deadline_after_lock")

    view = console.request_json("PATCH", "", {**body, "startGameweek": 2})

    assert (view["startGameweek"], view["nextRound"]["gameweek"]) == (2, 2)
    assert game.get_options("Bob", 2)[A]["ineligibility"] is None
    assert "startMoved" in game.list_notice_types("Bob")


def test_edit_is_refused_from_the_deadline_even_before_the_job_runs(game, console, clock):
    clock.set_time(game.deadline)

    response = console.request("PATCH", "", {"drawRule": "survive"})

    assert get_refusal(response) == (409, "game_not_open")


def test_organiser_who_stops_playing_leaves_the_players_and_loses_their_pick(game, console):
    game.save_picks(1, Ann=A)

    view = console.request_json("PATCH", "", {"isOrganiserPlaying": False})

    assert (view["playerCount"], view["nextRound"]["pickedCount"]) == (3, 0)


@pytest.mark.parametrize("game_input", [{"isOrganiserPlaying": False}])
def test_organiser_cannot_start_playing_in_a_full_game(console, add_guests):
    add_guests(97)

    response = console.request("PATCH", "", {"isOrganiserPlaying": True})

    assert get_refusal(response) == (409, "game_full")


def test_reset_retires_the_old_join_code(game, console, create_user):
    view = console.request_json("POST", "/join-code/reset", {"joinCode": game.join_code})

    visitor = create_user("Eve")
    assert visitor.request("GET", f"/invites/{game.join_code}").status_code == 404
    assert visitor.request("GET", f"/invites/{view['joinCode']}").status_code == 200


def test_announcement_is_shown_until_it_is_taken_down(game, console):
    console.request_json("PUT", "/announcement", {"text": "Picks by Friday\r\nplease"})
    assert game.get_view("Bob")["announcement"] == "Picks by Friday\nplease"

    console.request_json("DELETE", "/announcement")

    assert game.get_view("Bob")["announcement"] is None
    assert game.list_notice_types("Bob") == ["announcement"]
    assert console.list_audit_details() == [
        "Ann posted an announcement.",
        "Ann took the announcement down.",
    ]


def test_announcements_are_rate_limited(console):
    for index in range(20):
        console.request_json("PUT", "/announcement", {"text": f"Message {index}"})

    response = console.request("PUT", "/announcement", {"text": "One more"})

    assert get_refusal(response) == (429, "rate_limited")


def test_reminder_reaches_only_other_users_who_have_not_picked(game, console):
    console.add_guest("Grandad")
    game.save_picks(1, Bob=A)
    console.set_status("Cat", "removed")

    members = console.request_json("POST", "/reminders")["pickProgress"]["unpickedMembers"]

    reminded = {member["displayName"]: member["isReminded"] for member in members}
    assert reminded == {"Ann": False, "Dan": True, "Grandad": False}
    assert not any(member["canRemind"] for member in members)
    assert game.list_notice_types("Dan") == ["organiserReminder"]
    assert console.list_audit_details()[-1] == "Ann reminded Dan to pick for gameweek 1."


def test_member_is_reminded_once_per_round(game, console, season):
    console.request_json("POST", "/reminders")
    console.request_json("POST", "/reminders")
    game.save_picks(1, Ann=A, Bob=B)
    season.play(1)

    console.request_json("POST", "/reminders")

    assert game.list_notice_types("Bob").count("organiserReminder") == 2
    assert game.list_notice_types("Cat").count("organiserReminder") == 1
