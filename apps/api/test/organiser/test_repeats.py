"""A repeated action and a preview write nothing."""

import pytest

from test.support.database_dump import dump_tables
from test.support.season_driver import A, C

SETUP_ACTIONS = {
    "edit": lambda console: console.request("PATCH", "", {"name": "Family Cup"}),
    "join code": lambda console: console.request(
        "POST", "/join-code/reset", {"joinCode": console.game.join_code}
    ),
    "announcement": lambda console: console.request("PUT", "/announcement", {"text": "Hello"}),
    "reminders": lambda console: console.request("POST", "/reminders"),
    "note": lambda console: console.patch_member("Bob", organiserNote="Paid"),
    "guest": lambda console: console.add_guest("Grandad"),
    "pick": lambda console: console.enter_pick("Grandad", 1, A),
    "claim link": lambda console: console.request(
        "POST", f"/members/{console.get_member_id('Grandad')}/claim-link"
    ),
}
RULINGS = {
    "status": lambda console: console.set_status("Dan", "alive"),
    "override": lambda console: console.override_outcome("Dan", 1, "win", teamId=C),
    "bye": lambda console: console.override_outcome("Dan", 1, "void"),
    "void round": lambda console: console.post_ruling("/rounds/1/void"),
    "shared win": lambda console: console.post_ruling("/shared-win"),
    "cancellation": lambda console: console.post_ruling("/cancel"),
}


def assert_logged_once(action, console, runtime):
    entry_count = len(console.list_audit_entries())
    first = action(console)
    tables = dump_tables(runtime)

    second = action(console)

    assert first.status_code < 300
    assert (second.status_code, second.json) == (first.status_code, first.json)
    assert dump_tables(runtime) == tables
    assert len(console.list_audit_entries()) == entry_count + 1


def test_repeated_setup_action_is_logged_once(console, runtime):
    for action in SETUP_ACTIONS.values():
        assert_logged_once(action, console, runtime)


@pytest.mark.parametrize("name", RULINGS)
def test_repeated_ruling_is_logged_once(name, console, runtime, first_round):
    assert_logged_once(RULINGS[name], console, runtime)


def test_preview_writes_nothing(console, runtime, first_round):
    # The first request after a pause updates the session's `last_used_at`.
    console.get_view()
    tables = dump_tables(runtime)

    previews = [
        console.preview_ruling("status", "Dan", status="alive"),
        console.preview_ruling("override", "Bob", gameweek=1, outcome="loss"),
        console.preview_ruling("voidRound", gameweek=1),
        console.preview_ruling("sharedWin"),
        console.preview_ruling("cancellation"),
    ]

    assert all(preview["hasChanged"] for preview in previews)
    assert dump_tables(runtime) == tables


def test_preview_names_a_missing_field(console):
    response = console.request("POST", "/preview", {"type": "voidRound"})

    assert (response.status_code, list(response.json["error"]["fields"])) == (422, ["gameweek"])
