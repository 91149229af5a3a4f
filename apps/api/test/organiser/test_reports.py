"""The recap, the export and the audit log's pages."""

import csv
import io

import pytest

from stillin.audit.wording import TEMPLATE_BY_ACTION
from stillin.organiser.export import escape_formula
from stillin.rules.events import AuditAction
from test.support.api_user import get_refusal
from test.support.console_driver import list_names
from test.support.season_driver import A, C, D, F


def read_export(console):
    text = console.request("GET", "/export").data.decode("utf-8-sig")
    return {row["Name"]: row for row in csv.DictReader(io.StringIO(text, newline=""))}


def test_recap_says_who_went_out_and_why(game, season):
    game.save_picks(1, Ann=C, Bob=C, Cat=F)
    season.play(1)

    recap = game.users["Cat"].get_json(f"{game.path}/rounds/1/recap")

    cat, dan = recap["membersOut"]
    assert (cat["teamId"], cat["opponentId"], cat["goalsFor"], cat["goalsAgainst"]) == (F, A, 1, 2)
    assert (dan["displayName"], dan["absence"]) == ("Dan", "missed")
    assert recap["popularPick"] == {"teamId": C, "pickCount": 2}
    assert list_names(recap["membersLeft"]) == ["Ann", "Bob"]
    assert (recap["nextGameweek"], recap["winners"]) == (2, [])


def test_earlier_recap_is_unchanged_by_later_rounds(game, console, season, first_round):
    game.save_picks(2, Ann=D)
    season.play(2)

    first, last = (console.request_json("GET", f"/rounds/{number}/recap") for number in (1, 2))

    assert (list_names(first["membersLeft"]), first["winners"]) == (["Ann", "Bob", "Cat"], [])
    assert (list_names(last["winners"]), last["roundNumber"]) == (["Ann"], 2)


@pytest.mark.parametrize("game_input", [{"extraLives": 1}])
def test_recap_lists_lost_lives(console, first_round):
    recap = console.request_json("GET", "/rounds/1/recap")

    assert (list_names(recap["livesLost"]), recap["membersOut"]) == (["Dan"], [])


def test_unsettled_round_has_no_recap(console, season):
    season.lock(1)

    assert get_refusal(console.request("GET", "/rounds/1/recap")) == (409, "round_not_settled")


def test_export_holds_notes_picks_and_outcomes(game, console, first_round):
    console.patch_member("Dan", organiserNote='Paid, "cash"\non Friday')
    game.save_picks(2, Ann=C, Bob=A)

    rows = read_export(console)

    assert rows["Dan"] == {
        "Name": "Dan",
        "Role": "Player",
        "Status": "Eliminated",
        "Out in gameweek": "1",
        "Extra lives left": "0",
        "Note": 'Paid, "cash"\non Friday',
        "GW1 pick": "Team F",
        "GW1 outcome": "Loss",
        "GW2 pick": "",
        "GW2 outcome": "",
    }
    assert (rows["Ann"]["GW2 pick"], rows["Bob"]["GW2 pick"]) == ("Hidden", "Hidden")


@pytest.mark.parametrize("game_input", [{"name": 'Zoë’s "Cup" / 2'}])
def test_export_keeps_accents_and_keeps_formulas_as_text(console):
    console.add_guest("=1+1")
    console.add_guest("Siân")
    console.patch_member("Siân", organiserNote="@SUM(A1)")

    response, rows = console.request("GET", "/export"), read_export(console)

    assert response.data.startswith(b"\xef\xbb\xbf")
    assert response.content_type == "text/csv; charset=utf-8"
    assert "filename=zoe-s-cup-2.csv" in response.headers["Content-Disposition"]
    assert (rows["'=1+1"]["Role"], rows["Siân"]["Note"]) == ("Guest", "'@SUM(A1)")


@pytest.mark.parametrize("cell", ["=1", "+1", "-1", "@a", "\t=1", "\uff1d1"])
def test_every_formula_prefix_is_escaped(cell):
    assert escape_formula(cell) == f"'{cell}"


def test_every_audit_action_has_a_sentence():
    assert set(TEMPLATE_BY_ACTION) == set(AuditAction)


def test_audit_log_is_paged_newest_first(console):
    for name in ("Bob", "Cat", "Dan"):
        console.patch_member(name, organiserNote="Paid")

    first = console.request_json("GET", "/audit?limit=2")
    second = console.request_json("GET", f"/audit?limit=2&cursor={first['nextCursor']}")

    entries = first["items"] + second["items"]
    assert [entry["targetName"] for entry in entries] == ["Dan", "Cat", "Bob"]
    assert second["nextCursor"] is None
    assert console.request("GET", "/audit?cursor=x").status_code == 422


def test_audit_log_can_be_limited_to_rulings(console):
    console.patch_member("Bob", organiserNote="Joined twice", status="removed", reason="Duplicate")

    [entry] = console.request_json("GET", "/audit?rulingsOnly=true")["items"]

    assert entry["action"] == "statusChanged"


def test_audit_log_keeps_no_name_of_a_member_who_left(game, console):
    console.patch_member("Bob", organiserNote="Paid")
    game.users["Bob"].request_json("DELETE", f"{game.path}/membership")

    assert console.list_audit_details() == ["Ann edited the private note on Former player."]


def test_name_that_looks_like_a_placeholder_stays_text(console):
    console.add_guest("{actor} {")

    assert console.list_audit_details() == ["Ann added {actor} { as a guest."]


def test_recap_does_not_blame_the_organiser_for_a_deleted_accounts_loss(game, console, first_round):
    game.users["Dan"].request_json("DELETE", "/me")

    [entry] = console.request_json("GET", "/rounds/1/recap")["membersOut"]

    assert (entry["outcome"], entry["isOutByOrganiser"]) == ("loss", False)
