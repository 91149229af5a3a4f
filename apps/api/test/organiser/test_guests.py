"""Guests and their claim links (rule 6.5)."""

from datetime import timedelta

import pytest

from test.support.api_user import get_refusal
from test.support.database_dump import list_tables_containing
from test.support.season_driver import A, B, C


@pytest.fixture
def token(console):
    """The claim token of a guest called Grandad."""
    console.add_guest("Grandad")
    return console.create_claim_link("Grandad")["token"]


def test_latecomer_can_be_added_until_the_first_lock(game, console, season):
    season.advance_to(game.deadline)
    assert console.add_guest("Grandad").json["isGuest"]
    season.lock(1)

    assert get_refusal(console.add_guest("Granny")) == (409, "first_round_locked")
    assert console.get_view()["guestRefusal"] == "first_round_locked"


def test_guest_can_be_the_100th_player(console, add_guests):
    add_guests(95)

    assert console.add_guest("Grandad").status_code == 201
    assert get_refusal(console.add_guest("Granny")) == (409, "game_full")


def test_second_guest_needs_a_different_name(console, clock):
    console.add_guest("Grandad")
    clock.set_time(clock.now() + timedelta(hours=1))

    assert get_refusal(console.add_guest(" grandad")) == (422, "guest_name_taken")


def test_claim_keeps_the_history(game, console, season, create_user, token):
    console.enter_pick("Grandad", 1, C)
    game.save_picks(1, Ann=A, Bob=B)
    season.play(1)
    user = game.users["George"] = create_user("George")
    preview = user.get_json(f"/claims/{token}")
    assert (preview["guestName"], preview["refusal"], preview["gameId"]) == ("Grandad", None, None)

    user.request_json("POST", f"/claims/{token}/accept")

    member = game.get_members()["George"]
    assert (member["userId"], member["isGuest"], member["teamIds"]) == (user.id, False, [C])
    assert game.get_options("George", 2)[C]["ineligibility"] == "used"
    assert get_refusal(console.enter_pick("George", 2, A)) == (409, "organiser_picks_not_allowed")
    assert console.list_audit_details()[-1] == "George claimed their guest entry."


def test_link_works_for_one_user_who_may_repeat_the_request(console, create_user, token):
    first, second, path = create_user("George"), create_user("Eve"), f"/claims/{token}/accept"
    first.request_json("POST", path)

    assert get_refusal(second.request("POST", path)) == (409, "claim_used")
    assert first.request("POST", path).status_code == 200
    assert [each["action"] for each in console.list_audit_entries()].count("guestClaimed") == 1


def test_member_cannot_claim_a_second_entry(game, console, token):
    console.set_status("Cat", "removed")
    path = f"/claims/{token}/accept"

    assert get_refusal(game.users["Bob"].request("POST", path)) == (409, "already_member")
    assert get_refusal(game.users["Cat"].request("POST", path)) == (409, "member_removed")


def test_expired_link_is_refused_and_can_be_replaced(game, console, clock, create_user, token):
    clock.set_time(clock.now() + timedelta(days=14))
    user = create_user("George")
    assert get_refusal(user.request("POST", f"/claims/{token}/accept")) == (409, "claim_expired")

    new_token = console.create_claim_link("Grandad")["token"]

    assert user.request("POST", f"/claims/{new_token}/accept").status_code == 200


def test_revoked_link_is_unknown(console, create_user, token):
    console.request_json("DELETE", f"/members/{console.get_member_id('Grandad')}/claim-link")

    assert console.create_claim_link("Grandad")["token"] != token
    response = create_user("Eve").request("POST", f"/claims/{token}/accept")
    assert get_refusal(response) == (404, "unknown_claim")


def test_only_a_guest_gets_a_link(console):
    response = console.request("POST", f"/members/{console.get_member_id('Bob')}/claim-link")

    assert get_refusal(response) == (409, "member_not_guest")


def test_token_is_not_stored(runtime, token):
    assert list_tables_containing(runtime, token) == []


def test_page_opens_the_app_and_escapes_names(app, console):
    console.add_guest("<b>Gran</b>")
    link = console.create_claim_link("<b>Gran</b>")

    page = app.test_client().get(link["url"]).text

    assert f'href="app://claim/{link["token"]}"' in page
    assert "&lt;b&gt;Gran" in page
    assert "<b>" not in page


def test_page_of_a_used_or_unknown_link_names_nothing(app, create_user, token):
    create_user("George").request_json("POST", f"/claims/{token}/accept")

    for path, status in ((f"/claim/{token}", 410), ("/claim/%00%ff", 404)):
        response = app.test_client().get(path)
        assert (response.status_code, response.mimetype) == (status, "text/html")
        assert "Office League" not in response.text
