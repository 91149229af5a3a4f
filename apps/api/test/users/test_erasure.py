import pytest
from sqlalchemy import select

from stillin.audit.models import AuditEntryRecord
from stillin.games.models import GameRecord, MemberRecord
from stillin.notifications.writer import NewNotification, write_notifications
from stillin.plans.models import PlanRecord
from stillin.rules.events import AuditAction, Details, NoticeType
from test.support.database_dump import count_rows, list_tables_containing
from test.support.season_driver import A, B, C
from test.support.sign_in import SignInClient

NAME = "Zoë O’Neill"


def write_free_text(runtime, game, text):
    """Put `text` into every column that holds what an organiser typed."""
    with runtime.begin() as context:
        record = context.db.get_one(GameRecord, game.id)
        record.name = record.announcement = record.end_note = text
        members = context.db.scalars(select(MemberRecord).filter_by(game_id=game.id)).all()
        details = Details(text=text)
        for member in members:
            member.organiser_note = member.status_reason = text
            context.db.add(
                AuditEntryRecord(
                    game_id=game.id,
                    action=AuditAction.STATUS_CHANGED,
                    details=details,
                    target_member_id=member.id,
                    affects_actor=False,
                    at=context.clock.now(),
                )
            )
        write_notifications(
            context,
            [
                NewNotification(each.user_id, game.id, NoticeType.ANNOUNCEMENT, details)
                for each in members
            ],
        )


def get_member(context, user):
    return context.db.scalars(select(MemberRecord).filter_by(user_id=user.id)).one()


@pytest.fixture
def game(create_game, season):
    game = create_game("Priya", NAME, "Dan")
    game.save_picks(1, **{"Priya": A, NAME: B, "Dan": C})
    season.play(1)
    return game


@pytest.fixture
def user(game):
    return game.users[NAME]


def test_no_table_holds_the_address_name_or_id_afterwards(app, mailer, runtime, game, user):
    write_free_text(runtime, game, f"Ask {NAME} at {user.email.upper()}")
    user.request_json("PATCH", "/me", {"shareUsage": True, "pushToken": "installation-1"})
    event = {"kind": "screen", "name": "home", "occurredAt": "2026-08-10T09:00:00Z"}
    user.request_json("POST", "/usage/events", {"events": [event]})
    SignInClient(app, mailer).receive_code(user.email)
    assert len(list_tables_containing(runtime, NAME)) == 5

    user.request_json("DELETE", "/me")

    for value in (NAME, user.email, user.id, "installation-1"):
        assert list_tables_containing(runtime, value) == []
    assert count_rows(runtime, "sign_in_codes") == 0


def test_rest_of_the_free_text_is_kept(runtime, game, user):
    write_free_text(runtime, game, "ZOË O'NEILL owes Dan a pint")

    user.request_json("DELETE", "/me")

    assert game.get_view()["name"] == "Former player owes Dan a pint"


def test_first_name_is_redacted_from_reasons_about_the_user(runtime, game, user):
    write_free_text(runtime, game, "Zoë picked late")
    member_id = game.get_members()[NAME]["id"]

    user.request_json("DELETE", "/me")

    with runtime.begin() as context:
        entry = context.db.scalars(
            select(AuditEntryRecord).filter_by(
                target_member_id=member_id, action=AuditAction.STATUS_CHANGED
            )
        ).one()
        assert entry.details.text == "Former player picked late"
        assert context.db.get_one(MemberRecord, member_id).status_reason == entry.details.text


def test_name_is_redacted_from_a_game_that_the_user_left(runtime, create_game):
    game = create_game("Priya", NAME)
    write_free_text(runtime, game, f"Welcome, {NAME}")
    with runtime.begin() as context:
        context.db.delete(get_member(context, game.users[NAME]))

    game.users[NAME].request_json("DELETE", "/me")

    assert list_tables_containing(runtime, NAME) == []


def test_name_is_redacted_from_a_rematch_that_the_user_did_not_join(runtime, create_game):
    game = create_game("Priya", NAME, name=f"{NAME}’s Cup")
    game.organiser.request_json("POST", f"{game.path}/cancel", {"reason": "Wrong rules"})
    body = {"joinDeadline": game.deadline.isoformat()}
    game.organiser.request_json("POST", f"{game.path}/rematch", body)

    game.users[NAME].request_json("DELETE", "/me")

    assert list_tables_containing(runtime, NAME) == []


def test_game_name_that_would_grow_too_long_becomes_generic(create_game):
    game = create_game("Priya", "Jo", name="Jo’s Saturday Afternoon Survivors’ Cup")

    game.users["Jo"].request_json("DELETE", "/me")

    assert game.get_view()["name"] == "Last Man Standing"


def test_audit_log_tells_of_a_deleted_organiser_without_their_name(create_game, season):
    game = create_game(NAME, "Dan")
    game.organiser.request_json("POST", f"{game.path}/guests", {"displayName": "Grandad"})
    season.advance_to(game.deadline)

    game.organiser.request_json("DELETE", "/me")

    entries = game.users["Dan"].get_json(f"{game.path}/audit")["items"]
    assert [entry["detail"] for entry in entries] == [
        "Dan took over as organiser.",
        "A player deleted their account.",
        "Former player added Grandad as a guest.",
    ]


def test_unrelated_game_keeps_the_same_name(runtime, create_game, create_user):
    game = create_game("Priya", "Maya", name="Maya’s Cup")

    create_user("Maya").request_json("DELETE", "/me")

    assert game.get_view()["name"] == "Maya’s Cup"


def test_plans_and_the_organisers_note_are_erased(runtime, game, user):
    with runtime.begin() as context:
        member = get_member(context, user)
        member.organiser_note = "Paid in cash"
        context.db.add(PlanRecord(member_id=member.id, gameweek=3, team_id=A))

    user.request_json("DELETE", "/me")

    assert count_rows(runtime, "plans") == 0
    assert list_tables_containing(runtime, "Paid in cash") == []


def test_signing_in_again_creates_a_new_account(app, mailer, user):
    user.request_json("DELETE", "/me")

    new_user = SignInClient(app, mailer).sign_in(user.email)["user"]

    assert new_user["id"] != user.id
    assert new_user["displayName"] is None
